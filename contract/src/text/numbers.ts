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
const SIGN =
  /[\p{Sc}\p{Sm}\p{So}§¶%‰†‡]|\b(?:EUR|USD|GBP|CHF|JPY|CNY|CAD|AUD|PLN|CZK|SEK|NOK|DKK|HUF|INR)\b/u;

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

/** Whether two texts hold the same figures, spelled alike and equally often. Their order may differ. */
export function haveSameFigures(one: string, other: string): boolean {
  const listed = (text: string): string =>
    findFigures(text)
      .map((figure) => figure.text)
      .sort()
      .join('\n');
  return listed(one) === listed(other);
}

/** A text and its language, as a BCP 47 tag. */
interface Wording {
  text: string;
  language: string;
}

const monthNamesByLanguage = new Map<string, string[][]>();

/** For each month, its name alone and in a date, long and short, in lower case. */
function monthNames(language: string): string[][] {
  const known = monthNamesByLanguage.get(language);
  if (known) return known;
  const styles = [{ month: 'long' }, { month: 'long', day: 'numeric' }, { month: 'short' }] as const;
  const formats = styles.map((style) => new Intl.DateTimeFormat(language, { ...style, calendar: 'gregory' }));
  const names = Array.from({ length: 12 }, (_, month) =>
    formats.flatMap((format) => wordsIn(format.format(new Date(2001, month, 15)))),
  );
  monthNamesByLanguage.set(language, names);
  return names;
}

function wordsIn(text: string): string[] {
  return text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
}

const WORD_BESIDE_A_NUMBER =
  /(?<=\d(?:\.|st|nd|rd|th)? (?:of |de )?)\p{L}{3,}|(?<!\p{L})\p{L}{3,}(?=\.? \d)/gu;
/** As in "Clause 4 may apply". */
const ENGLISH_VERBS = /\b(?:may|march)\b/g;

/** Whether each month that `before` names in a date, like "5 March", is still named in `after`. */
export function keepsMonths(before: Wording, after: Wording): boolean {
  const dated = wordsIn(before.text.replace(ENGLISH_VERBS, '').match(WORD_BESIDE_A_NUMBER)?.join(' ') ?? '');
  if (dated.length === 0) return true;
  const result = after.text.toLowerCase();
  return monthNames(before.language).every((names, month) => {
    const expected = monthNames(after.language)[month] ?? [];
    const isNamed = names.some((name) => dated.includes(name));
    return !isNamed || expected.length === 0 || expected.some((name) => result.includes(name));
  });
}
