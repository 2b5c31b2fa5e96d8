import { FolioError } from '../errors';

/** Pages count from 1, and both ends belong to the range. */
export interface PageRange {
  first: number;
  last: number;
}

const DASH = /\s*(?:[\p{Pd}\u2212]+|\.{2,}|to|bis)\s*/giu;
const SEPARATOR = /[\s,;&+]+|\b(?:and|und)\b/i;
const RANGE = /^(?:(\d+)\.?)?(-)?(?:(\d+)\.?)?$/;

/** Reads ranges as people type them, like "1-3,5", "1 – 3; 5" or "4-". The error names the first wrong one. */
export function parsePageRanges(text: string, pageCount: number): PageRange[] {
  const typed = text.normalize('NFKC').replace(DASH, '-').split(SEPARATOR).filter(Boolean);
  if (typed.length === 0) throw new FolioError('rangeMissing', 'No pages were given.');
  return typed.map((range) => parseRange(range, pageCount));
}

export function isInRanges(page: number, ranges: PageRange[]): boolean {
  return ranges.some(({ first, last }) => page >= first && page <= last);
}

function parseRange(range: string, pageCount: number): PageRange {
  const [, from, dash, to] = RANGE.exec(range) ?? [];
  if (!(from ?? to) || (to && !dash)) {
    throw new FolioError('rangeUnreadable', `"${range}" is not a page or a range.`, { range });
  }
  const first = Number(from ?? 1);
  const last = dash ? Number(to ?? pageCount) : first;
  if (Math.min(first, last) < 1 || Math.max(first, last) > pageCount) {
    throw new FolioError('rangeOutside', `"${range}" is not within pages 1 to ${pageCount}.`, {
      range,
      pageCount,
    });
  }
  if (first > last) throw new FolioError('rangeBackwards', `"${range}" runs backwards.`, { range });
  return { first, last };
}
