import { prevailing } from '../../pdf/layout/statistics';
import type { Paragraph, RunLook } from '../flow/model';
import { hex, w } from './markup';

const PLAIN = { font: 'Calibri', size: 11, bold: false, italic: false, color: '#000000' } satisfies RunLook;

/** The look of the body text under 0, and that of each heading under its level. */
export type Styles = Map<number, RunLook>;

/** Styles take the look that most of their text has, so that changing one in Word changes that text. */
export function stylesOf(paragraphs: Paragraph[]): Styles {
  const styles: Styles = new Map([[0, PLAIN]]);
  for (const [level, members] of Map.groupBy(paragraphs, ({ headingLevel = 0 }) => headingLevel)) {
    const runs = members.flatMap((paragraph) => paragraph.runs);
    const usual = <Key extends keyof typeof PLAIN>(key: Key): RunLook[Key] =>
      prevailing(runs, (run) => run[key]) ?? PLAIN[key];
    const emphasis = level > 0 && { bold: usual('bold'), italic: usual('italic'), color: usual('color') };
    styles.set(level, { ...PLAIN, font: usual('font'), size: usual('size'), ...emphasis });
  }
  return styles;
}

export function stylesXml(styles: Styles): string {
  const body = styles.get(0) ?? PLAIN;
  const headings = [...styles]
    .filter(([level]) => level > 0)
    .map(([level, look]) =>
      w(
        'style',
        { type: 'paragraph', styleId: `Heading${level}` },
        w('name', { val: `heading ${level}` }),
        w('basedOn', { val: 'Normal' }),
        w('next', { val: 'Normal' }),
        w('qFormat'),
        w('pPr', {}, w('keepNext'), w('outlineLvl', { val: level - 1 })),
        w('rPr', {}, lookXml(look, body)),
      ),
    );
  return [
    w(
      'docDefaults',
      {},
      w('rPrDefault', {}, w('rPr', {}, lookXml(body, { bold: false, italic: false, color: PLAIN.color }))),
      w('pPrDefault'),
    ),
    w(
      'style',
      { type: 'paragraph', default: 1, styleId: 'Normal' },
      w('name', { val: 'Normal' }),
      w('qFormat'),
    ),
    ...headings,
  ].join('');
}

/** The run properties in which `look` differs from `base`, in the schema's order. */
export function lookXml(look: RunLook, base: RunLook): string {
  const own = <Key extends keyof RunLook>(key: Key): RunLook[Key] =>
    look[key] === base[key] ? undefined : look[key];
  const [font, size, color] = [own('font'), own('size'), own('color')];
  const forAllScripts = (name: string, value: number | boolean | undefined): string =>
    value === undefined ? '' : w(name, { val: Number(value) }) + w(`${name}Cs`, { val: Number(value) });
  return [
    font && w('rFonts', { ascii: font, hAnsi: font, cs: font }),
    forAllScripts('b', own('bold')),
    forAllScripts('i', own('italic')),
    look.strike && w('strike'),
    color && w('color', { val: hex(color) }),
    forAllScripts('sz', size && Math.max(2, Math.round(2 * size))),
    look.underline && w('u', { val: 'single' }),
    look.script && w('vertAlign', { val: look.script }),
  ]
    .filter(Boolean)
    .join('');
}
