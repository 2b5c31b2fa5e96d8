import type { CellError, CellValue } from '../model/values';
import { DIGITS } from './convert';

export type PlainValue = Exclude<CellValue, CellError>;

const collator = new Intl.Collator('en', { sensitivity: 'accent' });
const KIND_ORDER = ['number', 'string', 'boolean'];
const EMPTY_AS: Record<string, PlainValue> = { string: '', boolean: false };

/** Numbers that agree in the digits that Excel keeps are equal. */
export function compareNumbers(a: number, b: number): number {
  const difference = a - b;
  const isClose = difference !== 0 && Math.abs(difference) < Math.abs(a) * 1e-14;
  return isClose && a.toPrecision(DIGITS) === b.toPrecision(DIGITS) ? 0 : difference;
}

/** Excel's order: numbers, then text whatever its case, then FALSE and TRUE. */
export function compare(first: PlainValue, second: PlainValue): number {
  const a = first ?? EMPTY_AS[typeof second] ?? 0;
  const b = second ?? EMPTY_AS[typeof first] ?? 0;
  if (typeof a !== typeof b) return KIND_ORDER.indexOf(typeof a) - KIND_ORDER.indexOf(typeof b);
  if (typeof a !== 'string' || typeof b !== 'string') return compareNumbers(Number(a), Number(b));
  if (a === b || a.toLowerCase() === b.toLowerCase()) return 0;
  return collator.compare(a, b) || (a < b ? -1 : 1);
}

/** Each tells from the result of `compare` whether it holds. */
export const COMPARISONS: Record<string, (order: number) => boolean> = {
  '=': (order) => order === 0,
  '<>': (order) => order !== 0,
  '<': (order) => order < 0,
  '>': (order) => order > 0,
  '<=': (order) => order <= 0,
  '>=': (order) => order >= 0,
};

export function hasWildcards(text: string): boolean {
  return /[*?]|~~/.test(text);
}

/** `*` stands for any text, `?` for one character, and `~` makes them plain. */
export function wildcardTest(pattern: string): (text: string) => boolean {
  const parts = [''];
  for (const token of pattern.match(/~[*?~]|[^]/g) ?? []) {
    if (token === '*') parts.push('');
    else
      parts.push(
        `${parts.pop()}${token === '?' ? '.' : token.slice(-1).replace(/[\\^$.*+?()[\]{}|]/, '\\$&')}`,
      );
  }
  const last = parts.length - 1;
  // Each part is found at its first chance, so that many stars can't make matching take exponential time.
  const searches = parts.map(
    (part, index) => new RegExp(index === last ? `${part}$` : part, index === 0 ? 'isy' : 'isg'),
  );
  return (text) => {
    let from = 0;
    return searches.every((search) => {
      search.lastIndex = from;
      const isFound = search.test(text);
      from = search.lastIndex;
      return isFound;
    });
  };
}
