import { findFigures, type Figure } from './figures';
import { folded } from './words';
import type { Vocabulary } from './vocabulary';

/** A number in digits or in words, with what stands beside it. */
export interface Quantity {
  /** As they are written. A number in words has none. */
  digits?: string;
  /** Only a whole number has one, since "1,5" and "1.5" can't be told apart without trusting the language. */
  value?: number;
  /** What "million" or the like multiplies its digits by. Absent where that can't be told. */
  scale?: number;
  /** All that the unit or currency beside it can mean. A day's month counts as its unit. */
  units: string[];
  /** The places of its first and last word in the text. */
  first: number;
  last: number;
}

/** A text as the comparison sees it. */
export interface Reading {
  text: string;
  vocabulary: Vocabulary;
  /** Folded. */
  words: string[];
  quantities: Quantity[];
  /** Addresses, references and signs. */
  otherFigures: string[];
}

interface Token {
  kind: Figure['kind'] | 'word';
  /** A word is folded. */
  text: string;
  /** What stands between the token before and this one. */
  gap: string;
}

/** Chinese and Japanese leave no spaces, so each of their characters counts as a word. No number's word is longer. */
const WORD = /\p{Script=Han}|(?:(?!\p{Script=Han})[\p{L}\p{M}]){1,80}(?:['’]\p{L}{1,20})?/gu;
const JOINING_GAP = /^[\s-]?$/;
const MOST_WORDS_IN_A_NUMBER = 20;
const DAY = /^\d\d?$/;
const WHOLE_NUMBER = /^(?:\d+|\d{1,3}(?:[.,'’\s]\d{3})+)$/;
/** "2m" may be millions or metres. */
const SCALE_OR_UNIT = /^(?:k|m|mn|b|bn|tn)$/;

export function read(text: string, vocabulary: Vocabulary): Reading {
  const tokens = tokensIn(text);
  const quantities: Quantity[] = [];
  for (let first = 0; first < tokens.length; first++) {
    const number: Found | undefined =
      digitsAt(tokens, first, vocabulary) ?? wordsAt(tokens, first, vocabulary);
    if (!number) continue;
    const units = [
      ...unitsBeside(tokens, first, number.last, vocabulary),
      ...monthsBeside(tokens, first, vocabulary),
    ];
    // "One", "a" and "ein" are mostly no numbers, unless they count a unit.
    if (number.digits || number.value !== 1 || units.length > 0) quantities.push({ ...number, units, first });
    first = number.last;
  }
  const textsOf = (isWanted: (kind: Token['kind']) => boolean): string[] =>
    tokens.filter(({ kind }) => isWanted(kind)).map((token) => token.text);
  return {
    text,
    vocabulary,
    quantities,
    words: textsOf((kind) => kind === 'word'),
    otherFigures: textsOf((kind) => kind !== 'word' && kind !== 'number'),
  };
}

function tokensIn(text: string): Token[] {
  const tokens: Token[] = [];
  let readUpTo = 0;
  function add(kind: Token['kind'], start: number, end: number): void {
    const written = text.slice(start, end);
    tokens.push({
      kind,
      text: kind === 'word' ? folded(written) : written,
      gap: text.slice(readUpTo, start),
    });
    readUpTo = end;
  }
  function addWordsUpTo(end: number): void {
    const start = readUpTo;
    for (const { 0: word, index } of text.slice(start, end).matchAll(WORD))
      add('word', start + index, start + index + word.length);
  }
  for (const { kind, start, end } of findFigures(text)) {
    addWordsUpTo(start);
    add(kind, start, end);
  }
  addWordsUpTo(text.length);
  return tokens;
}

type Found = Omit<Quantity, 'units' | 'first'>;

const isJoined = (token: Token | undefined): token is Token =>
  token !== undefined && JOINING_GAP.test(token.gap);

function digitsAt(tokens: Token[], first: number, vocabulary: Vocabulary): Found | undefined {
  const [token, next] = [tokens[first], tokens[first + 1]];
  if (token?.kind !== 'number') return undefined;
  const digits = token.text;
  const count = WHOLE_NUMBER.test(digits) ? Number(digits.replace(/\D/g, '')) : undefined;

  const scaleWords =
    isJoined(next) && vocabulary.numbers.isScale(next.text) && wordsAt(tokens, first + 1, vocabulary);
  if (scaleWords)
    return {
      digits,
      value: count && count * scaleWords.value,
      scale: scaleWords.value,
      last: scaleWords.last,
    };

  const hasNoScale = vocabulary.numbers.knowsEveryForm && !(isJoined(next) && SCALE_OR_UNIT.test(next.text));
  return { digits, value: count, scale: hasNoScale ? 1 : undefined, last: first };
}

/** The longest run of words from `first` on that is one number. */
function wordsAt(
  tokens: Token[],
  first: number,
  { numbers }: Vocabulary,
): { value: number; last: number } | undefined {
  const words: string[] = [];
  for (const token of tokens.slice(first, first + MOST_WORDS_IN_A_NUMBER)) {
    if (token.kind !== 'word' || !numbers.mayBePartOfNumber(token.text)) break;
    if (words.length > 0 && !isJoined(token)) break;
    words.push(token.text);
  }
  for (let count = words.length; count > 0; count--) {
    // In "one hundred and two hundred", the "two" belongs to what follows.
    if (numbers.isScale(words[count] ?? '')) continue;
    const value = numbers.valueOf(words.slice(0, count).join(' '));
    if (value !== undefined) return { value, last: first + count - 1 };
  }
  return undefined;
}

/** A unit follows its number, and a currency's sign may also lead it. */
function unitsBeside(tokens: Token[], first: number, last: number, { units }: Vocabulary): string[] {
  const [before, after] = [tokens[first - 1], tokens[last + 1]];
  return [
    ...(before?.kind === 'sign' && before.text !== '%' && isJoined(tokens[first]) ? [before] : []),
    ...(isJoined(after) ? [after] : []),
  ].flatMap(({ text }) => units.meaningsOf(text.toLowerCase()));
}

function monthsBeside(tokens: Token[], at: number, { months }: Vocabulary): string[] {
  const [before, day, after] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  if (!day || !DAY.test(day.text)) return [];
  const neighbours = [
    isJoined(day) ? before : undefined,
    /^\.?\s$/.test(after?.gap ?? '') ? after : undefined,
  ];
  return neighbours.flatMap((word) => months.calledBy(word?.text ?? '')).map((month) => `month ${month}`);
}
