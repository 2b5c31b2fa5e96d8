// A translator never gets to see what it might change: that is taken out, and something sturdier stands in for it.
import { OBJECT } from '@folio/contract/engine/paragraphs';
import { findFigures, type Figure } from '../numbers/figures';
import { LEADING_UNIT_SYMBOL } from '../numbers/units';
import type { Range } from './sentences';
import type { StyledText } from './styled-text';

/**
 * - `lookalikes`: a plain number stands for an amount, a plain date for a date, and a code like "X1" for the rest.
 *   Small whole numbers stay, since grammar depends on them.
 * - `numbers` and `codes`: one of these stands for every figure, together with its currency or its unit's symbol.
 * - `tags`: a tag like `<x1/>` stands for all but small whole numbers.
 */
export type Protection = 'lookalikes' | 'numbers' | 'codes' | 'tags';

export interface Hidden extends Range {
  standIn: string;
}

interface Candidate extends Range {
  /** A mark clings to the word before it, as that of a footnote does. */
  kind: 'sturdy' | 'number' | 'date' | 'code' | 'mark';
}

const STURDY = /^(?:[1-9]\d{0,3}|0|\d\d?:\d\d|[€$£%]|[A-Z]{3})$/;
const DATE = /^(?:\d\d?[./-]\d\d?[./-]\d{4}|\d{4}-\d\d-\d\d)$/;
const SCALE = /^(?:k|m|bn)\b/;
/** A pack drops letters that its language does not use. */
const NOT_LATIN = /\P{Script=Latin}/u;
const NOT_ENGLISH = /[^a-z]/i;

/** What to take out of a sentence, in order. */
export function hiddenIn(sentence: StyledText, protection: Protection, language: string): Hidden[] {
  const figures = findFigures(sentence.text).map((figure) => ({ ...figure, kind: kindOf(figure, sentence) }));
  const foreign = protection === 'tags' ? [] : foreignWordsIn(sentence.text, language);
  const candidates = [...figures, ...foreign].sort((a, b) => a.start - b.start);
  const hidesAll = protection === 'numbers' || protection === 'codes';
  let count = 0;
  return withNeighboursJoined(sentence.text, candidates)
    .filter(({ kind }) => hidesAll || kind !== 'sturdy')
    .map(({ kind, start, end }) => {
      let standIn;
      do standIn = standInFor(kind, protection, ++count);
      while (sentence.text.includes(standIn));
      const [symbol = ''] = LEADING_UNIT_SYMBOL.exec(sentence.text.slice(end)) ?? [];
      return { start, end: hidesAll && kind !== 'mark' ? end + symbol.length : end, standIn };
    });
}

function foreignWordsIn(text: string, language: string): Candidate[] {
  if (new Intl.Locale(language).maximize().script !== 'Latn') return [];
  const foreignLetter = language === 'en' ? NOT_ENGLISH : NOT_LATIN;
  return Array.from(text.matchAll(/\p{L}+/gu))
    .filter(([word]) => foreignLetter.test(word))
    .map((word) => ({ kind: 'code', start: word.index, end: word.index + word[0].length }));
}

function kindOf({ kind, text, start, end }: Figure, sentence: StyledText): Candidate['kind'] {
  const [before, first, last] = [start - 1, start, end - 1].map((index) => sentence.origins[index]);
  const clings = /[\p{L}.,;)”"]/u.test(sentence.text.charAt(start - 1)) && before?.style !== first?.style;
  if (clings) return 'mark';
  if (text === OBJECT) return /[\p{L}\d]/u.test(first?.text ?? '') ? 'code' : 'mark';
  if (STURDY.test(text) && first?.style === last?.style) return 'sturdy';
  if (DATE.test(text)) return 'date';
  return kind === 'number' ? 'number' : 'code';
}

/** "≤ 5 %", "€224.72", "£2m" and "10–12" each stay in one piece. */
function withNeighboursJoined(text: string, candidates: Candidate[]): Candidate[] {
  const groups: Candidate[] = [];
  for (const { kind, start, end } of candidates) {
    const last = groups.at(-1);
    const isBeside = last && /^[ \u00a0\u202f–-]?$/.test(text.slice(last.end, start));
    if (!isBeside || last.kind === 'mark' || kind === 'mark') {
      groups.push({ kind, start, end });
      continue;
    }
    last.end = Math.max(last.end, end + (SCALE.exec(text.slice(end, end + 3))?.[0].length ?? 0));
    if (last.kind !== kind) last.kind = 'number';
  }
  return groups;
}

function standInFor(kind: Candidate['kind'], protection: Protection, count: number): string {
  if (kind === 'mark' || protection === 'tags') return `<x${count}/>`;
  if (protection === 'codes' || (protection === 'lookalikes' && kind === 'code')) return `X${count}`;
  if (protection === 'lookalikes' && kind === 'date') return `15.11.${2010 + count}`;
  // With two digits it would be read as an age, and with four as a year.
  return String((protection === 'numbers' ? 300 : 600) + 37 * count);
}
