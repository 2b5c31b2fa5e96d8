import { childElements, localName, type XmlElement } from '../ooxml/xml';
import { remembering } from '../remembering';
import { parseFragment } from './excerpt';

export type Attributes = Readonly<Record<string, string | undefined>>;

/** Properties by their local names, such as `jc`. One in a group has a name like `pBdr.top`. */
export type Format = Readonly<Record<string, Attributes | undefined>>;

const GROUPS = new Set(['numPr', 'pBdr', 'tblBorders', 'tcBorders', 'tblCellMar', 'tcMar']);
const FRAME_PROPERTIES = new Set(['tblPr', 'trPr', 'tcPr']);

/** A style that sets one attribute of these inherits the others. */
const INHERITED_BY_ATTRIBUTE = ['spacing', 'ind', 'rFonts'];

/** Attributes that say the same thing in two ways, so that setting one ends the other. */
const RIVALS = [
  ['hanging', 'firstLine'],
  ['left', 'start'],
  ['right', 'end'],
  ['ascii', 'asciiTheme'],
];

function attributesOf({ attributes }: XmlElement): Attributes {
  return Object.fromEntries(Object.entries(attributes).map(([name, value]) => [localName({ name }), value]));
}

export function readFormat(properties: XmlElement | undefined): Format {
  const format: Record<string, Attributes | undefined> = {};
  for (const property of childElements(properties)) {
    const name = localName(property);
    if (FRAME_PROPERTIES.has(name)) Object.assign(format, readFormat(property));
    else format[name] = attributesOf(property);
    if (!GROUPS.has(name)) continue;
    for (const member of childElements(property))
      format[`${name}.${localName(member)}`] = attributesOf(member);
  }
  return format;
}

/** Reads the properties of a run, paragraph, table, row or cell. A file repeats few of them very often. */
export const parseFormat = remembering((xml): Format => readFormat(parseFragment(xml)));

function inheritAttributes(base: Attributes, own: Attributes): Attributes {
  const ended = RIVALS.filter((names) => names.some((name) => name in own)).flat();
  return { ...Object.fromEntries(Object.entries(base).filter(([name]) => !ended.includes(name))), ...own };
}

/** Later formats win. */
export function cascade(...formats: Format[]): Format {
  return formats.reduce((base, own) => {
    const merged = { ...base, ...own };
    for (const name of INHERITED_BY_ATTRIBUTE) {
      if (base[name] && own[name]) merged[name] = inheritAttributes(base[name], own[name]);
    }
    return merged;
  }, {});
}

export function isTrue(value: string | undefined): boolean {
  return value === '1' || value === 'true' || value === 'on';
}

/** Whether a property like bold or underline is there and not switched off. */
export function isOn(property: Attributes | undefined): boolean {
  return property !== undefined && !['0', 'false', 'off', 'none'].includes(property.val ?? '');
}

const TWIPS_PER_POINT = 20;
const POINTS_PER_UNIT: Record<string, number> = {
  pt: 1,
  in: 72,
  cm: 72 / 2.54,
  mm: 72 / 25.4,
  pc: 12,
  pi: 12,
  px: 0.75,
};

/** A length in points. A bare number counts `perPoint` to the point; Strict files write units instead. */
export function pointsOf(length: string | undefined, perPoint = TWIPS_PER_POINT): number | undefined {
  const amount = parseFloat(length ?? '');
  if (length === undefined || Number.isNaN(amount)) return undefined;
  const unit = POINTS_PER_UNIT[length.slice(-2)];
  return unit === undefined ? amount / perPoint : amount * unit;
}

/** A length as Word writes it. */
export function twips(points: number): string {
  return String(Math.round(points * TWIPS_PER_POINT));
}
