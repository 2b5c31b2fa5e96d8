// Rewriting the references in a formula's text. All else keeps its spelling.
import { isRange, isReference, parseA1Range, stringifyA1Ref, tokenize, type RangeA1 } from '@borgar/fx/xlsx';
import { COLUMN_COUNT, columnName, ROW_COUNT, WHOLE_SHEET, type Address, type Area } from '../model/address';
import type { Formula } from '../model/cell';

/** A reference's sheet part with its "!", and the rest. */
export function splitPrefix(reference: string): [prefix: string, rest: string] {
  const prefix = /^(?:'(?:[^']|'')*'|(?:\[[^\]]*\])?[^'[!]*)!/.exec(reference)?.[0] ?? '';
  return [prefix, reference.slice(prefix.length)];
}

/** The sheet that a prefix names, or the first and last of several. That of another workbook starts with "[". */
export function sheetNamesIn(prefix: string): string[] {
  if (!prefix) return [];
  return (prefix.startsWith("'") ? prefix.slice(1, -2).replaceAll("''", "'") : prefix.slice(0, -1)).split(
    ':',
  );
}

export function prefixFor(...sheetNames: string[]): string {
  const needsQuotes = (sheetName: string): boolean =>
    !/^\p{L}[\p{L}\d_]*$/u.test(sheetName) || stringifyA1Ref({ sheetName, name: 'x' }).startsWith("'");
  const joined = sheetNames.join(':');
  return sheetNames.some(needsQuotes) ? `'${joined.replaceAll("'", "''")}'!` : `${joined}!`;
}

export function areaOfRange({ top, left, bottom, right }: RangeA1): Area {
  return {
    top: top ?? 0,
    left: left ?? 0,
    bottom: bottom ?? WHOLE_SHEET.bottom,
    right: right ?? WHOLE_SHEET.right,
  };
}

/** Spells an area with the dollar signs of `like`, and like it as whole rows or columns. */
function spell(area: Area, like: RangeA1, hasTwoCorners: boolean): string {
  const column = (index: number, isFixed?: boolean | null): string =>
    like.left === null ? '' : `${isFixed ? '$' : ''}${columnName(index)}`;
  const row = (index: number, isFixed?: boolean | null): string =>
    like.top === null ? '' : `${isFixed ? '$' : ''}${index + 1}`;
  const first = column(area.left, like.$left) + row(area.top, like.$top);
  return hasTwoCorners
    ? `${first}:${column(area.right, like.$right)}${row(area.bottom, like.$bottom)}`
    : first;
}

/** Where a reference should point instead. `undefined` leaves it, and `null` makes it #REF!. */
type Redirect = (
  range: RangeA1,
  sheetNames: string[],
) => { area: Area; sheetName?: string } | null | undefined;

export function redirectReferences(text: string, redirect: Redirect): string {
  const rewritten = tokenize(text).map((token) => {
    if (!isRange(token)) return token.value;
    const [prefix, cells] = splitPrefix(token.value);
    const range = parseA1Range(cells);
    const target = range && redirect(range, sheetNamesIn(prefix));
    if (!range || target === undefined) return token.value;
    if (target === null) return `${prefix}#REF!`;
    return (
      (target.sheetName ? prefixFor(target.sheetName) : prefix) +
      spell(target.area, range, cells.includes(':'))
    );
  });
  return rewritten.join('');
}

/** A formula as it reads when it is copied from one cell to another. */
export function copiedText(text: string, from: Address, to: Address): string {
  const [down, across] = [to.row - from.row, to.column - from.column];
  if (down === 0 && across === 0) return text;
  return redirectReferences(text, (range) => {
    const area = areaOfRange(range);
    if (range.top !== null && !range.$top) area.top += down;
    if (range.top !== null && !range.$bottom) area.bottom += down;
    if (range.left !== null && !range.$left) area.left += across;
    if (range.left !== null && !range.$right) area.right += across;
    const isOnSheet =
      [area.top, area.bottom].every((row) => row >= 0 && row < ROW_COUNT) &&
      [area.left, area.right].every((column) => column >= 0 && column < COLUMN_COUNT);
    return isOnSheet ? { area } : null;
  });
}

/** A formula's text as it reads in its own cell. */
export function ownText(formula: Formula): string {
  return copiedText(formula.text, formula.home, formula);
}

export function withSheetRenamed(text: string, from: string, to: string): string {
  const isRenamed = (name: string): boolean => name.toLowerCase() === from.toLowerCase();
  const renamed = (reference: string): string => {
    const [prefix, rest] = splitPrefix(reference);
    const names = sheetNamesIn(prefix);
    return names.some(isRenamed)
      ? prefixFor(...names.map((name) => (isRenamed(name) ? to : name))) + rest
      : reference;
  };
  const rewritten = tokenize(text).map((token, index, tokens) => {
    // Before #REF!, a sheet's name is a token of its own.
    if (tokens[index + 1]?.value === '!') return renamed(`${token.value}!`).slice(0, -1);
    return isReference(token) ? renamed(token.value) : token.value;
  });
  return rewritten.join('');
}
