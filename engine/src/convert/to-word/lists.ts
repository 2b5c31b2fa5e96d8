import { isBullet } from '../../pdf/layout/letters';
import type { Paragraph } from '../flow/model';
import { w } from './markup';

interface List {
  format: string;
  /** Like "(%1)", or a bullet. */
  pattern: string;
  start: number;
  items: Paragraph[];
}

/** Word's own lists for the markers that count on, or are bullets. A lone "7." may start a date, and stays text. */
export function listsOf(paragraphs: Paragraph[]): { ids: Map<Paragraph, number>; xml: string } {
  const lists: List[] = [];
  const awaiting = new Map<string, List>();
  for (const paragraph of paragraphs) {
    const kind = paragraph.marker && kindOf(paragraph.marker);
    if (!kind) continue;
    const keyAt = (value: number): string =>
      `${kind.format} ${kind.pattern} ${kind.format === 'bullet' ? 0 : value}`;
    const list = awaiting.get(keyAt(kind.start)) ?? { ...kind, items: [] };
    if (list.items.push(paragraph) === 1) lists.push(list);
    awaiting.delete(keyAt(kind.start));
    awaiting.set(keyAt(kind.start + 1), list);
  }
  const real = lists.filter(({ format, items }) => format === 'bullet' || items.length > 1);
  const instances = real.map((_, index) =>
    w('num', { numId: index + 1 }, w('abstractNumId', { val: index })),
  );
  return {
    ids: new Map(real.flatMap(({ items }, index) => items.map((item) => [item, index + 1]))),
    xml: [...real.map(definitionXml), ...instances].join(''),
  };
}

function kindOf(marker: string): Omit<List, 'items'> | undefined {
  // A check box stays a character, so that it can be changed.
  if (/[☐☒]/.test(marker)) return undefined;
  if (isBullet(marker) || marker === 'o')
    return { format: 'bullet', pattern: marker.replace('o', '◦'), start: 1 };
  const [, before, value = '', after] = /^(\(?)([1-9]\d*|[a-z])([.)])$/i.exec(marker) ?? [];
  if (!after) return undefined;
  const pattern = `${before}%1${after}`;
  if (/\d/.test(value)) return { format: 'decimal', pattern, start: Number(value) };
  return {
    format: /[a-z]/.test(value) ? 'lowerLetter' : 'upperLetter',
    pattern,
    start: parseInt(value, 36) - 9,
  };
}

function definitionXml({ format, pattern, start }: List, abstractNumId: number): string {
  const level = w(
    'lvl',
    { ilvl: 0 },
    w('start', { val: start }),
    w('numFmt', { val: format }),
    w('lvlText', { val: pattern }),
    w('lvlJc', { val: 'left' }),
  );
  return w('abstractNum', { abstractNumId }, w('multiLevelType', { val: 'singleLevel' }), level);
}
