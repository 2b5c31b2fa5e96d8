/** Something that must come through a translation or a rewording character for character. */
export interface Figure {
  /** A number is an amount, a count, a time or a date in digits. A reference has letters too, as an IBAN has. */
  kind: 'address' | 'reference' | 'number' | 'sign';
  text: string;
  start: number;
  end: number;
}

const WEB_ADDRESS = /(?:https?:\/\/|www\.)[^\s<>"\p{Co}]*[^\s<>".,;:!?)\]“”’»\p{Co}]/u;
const MAIL_ADDRESS = /(?<![\p{L}\d._+-])[\p{L}\d._+-]+@[\p{L}\d-]+(?:\.[\p{L}\d-]+)+/u;
const IBAN = /\b[A-Z]{2}\d{2}(?:[ \u00a0][A-Z\d]{4}){2,7}(?:[ \u00a0]\d{1,3})?\b/u;
/** Capitals and digits, like "INV-2027/014" and "4B". */
const REFERENCE =
  /(?<![\p{L}\d])(?:(?:[A-Z]{1,12}[-/_]){0,3}[A-Z]{1,12}[-/_]?\d|\d+[-/_]?[A-Z])[A-Z\d]*(?:[-/_.][A-Z\d]+)*(?!\p{L})/u;
const CLOCK_TIME = /\b\d\d?(?:[:.]\d\d)? ?(?:[ap]\.m\b\.?|[AP]M\b|pm\b)/u;
/** A dash is a minus only where nothing but a space, a bracket or a currency stands before it. */
const NUMBER = /(?:(?<![^\s(\p{Sc}])-\p{Sc}?)?\p{N}+(?:[.,:/'’\u00a0\u202f]\p{N}+|(?:-\p{N}+){2,})*/u;
export const CURRENCIES = 'EUR USD GBP CHF JPY CNY CAD AUD PLN CZK SEK NOK DKK HUF INR'.split(' ');
const SIGN = new RegExp(String.raw`[\p{Sc}\p{Sm}\p{So}§¶%‰†‡]|\b(?:${CURRENCIES.join('|')})\b`, 'u');

const PATTERNS: [Figure['kind'], RegExp][] = [
  ['address', WEB_ADDRESS],
  ['address', MAIL_ADDRESS],
  ['reference', IBAN],
  ['number', CLOCK_TIME],
  ['reference', REFERENCE],
  ['number', NUMBER],
  ['sign', SIGN],
];
const ANY_FIGURE = new RegExp(PATTERNS.map(([, { source }]) => `(${source})`).join('|'), 'gu');

/** The amounts, dates, IBANs, references, mail and web addresses and signs in a text, in order. */
export function findFigures(text: string): Figure[] {
  return Array.from(text.matchAll(ANY_FIGURE), (match) => ({
    kind: PATTERNS.find((_, index) => match[index + 1] !== undefined)?.[0] ?? 'sign',
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}
