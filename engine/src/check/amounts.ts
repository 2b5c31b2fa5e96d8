export interface Amount {
  text: string;
  start: number;
  /** "1.234" may be a thousand and more, or one and a bit. `step` is what its last digit is worth. */
  readings: { value: number; step: number }[];
  /** What a word like "million" multiplies it by. */
  scale: number;
  unit?: string;
}

const UNITS: [RegExp, string][] = [
  [/€|\bT?euro?s?\b/i, 'EUR'],
  [/\$|USD|dollar/i, 'USD'],
  [/£|GBP|\bpounds?\b/i, 'GBP'],
  [/CHF|franken/i, 'CHF'],
  [/%|per ?cent|prozent/i, '%'],
];

const SCALES: [RegExp, number][] = [
  [/billion|milliarde|mrd|(?<!\p{L})bn\b/iu, 1e9],
  [/million|\bmio\b|(?<=\d)m\b/i, 1e6],
  [/thousand|tausend|tsd|(?<=\d)k\b|\bT(?:€|EUR)/i, 1e3],
];

/** From two on, since "one" and "ein" are seldom numbers. */
const NUMBER_WORDS = [
  'two zwei',
  'three drei',
  'four vier',
  'five fünf',
  'six sechs',
  'seven sieben',
  'eight acht',
  'nine neun',
  'ten zehn',
  'eleven elf',
  'twelve zwölf',
].map((pair) => pair.split(' '));

const CURRENCY = String.raw`[€$£]|EUR|USD|GBP|CHF`;
const DIGITS = String.raw`\d{1,3}(?:[.,'’\s]\d{3}(?!\d))+(?:[.,]\d+)?|\d+(?:[.,]\d+)?`;
const SCALE = String.raw`(?:\s(?:thousand|million(?:en)?|billion|tausend|milliarden?|bn|tsd\.?|mio\.?|mrd\.?)|k|m|bn)(?!\p{L})`;
const UNIT_AFTER = String.raw`(?:,[-–])?\s?(?:euros?|dollars?|pounds?|franken|per ?cent|prozent|%|T?(?:${CURRENCY}))(?!\p{L})`;
/** Not a part of a date, a time, a range or a code. */
const AMOUNT = new RegExp(
  String.raw`(?:(?:${CURRENCY})\s?|(?<![\p{L}\d]|[\p{L}\d][.,:/–-]))(${DIGITS}|${NUMBER_WORDS.flat().join('|')})(?!\d|[.,:/–-]\d)(?:${SCALE})?(?:${UNIT_AFTER}|(?![\p{L}-]))`,
  'giu',
);

export const unitIn = (text: string): string | undefined =>
  UNITS.find(([pattern]) => pattern.test(text))?.[1];
export const scaleIn = (text: string): number => SCALES.find(([pattern]) => pattern.test(text))?.[1] ?? 1;

function readingsOf(written: string): Amount['readings'] {
  const word = NUMBER_WORDS.findIndex((words) => words.includes(written.toLowerCase()));
  if (word >= 0) return [{ value: word + 2, step: 1 }];

  const whole = { value: Number(written.replace(/\D/g, '')), step: 1 };
  const [, before = '', mark, decimals = ''] = /^(.*)([.,])(\d+)$/.exec(written) ?? [];
  if (!mark || before.includes(mark)) return [whole];
  const step = 10 ** -decimals.length;
  const fraction = { value: whole.value * step, step };
  return decimals.length === 3 && /^[1-9]\d{0,2}$/.test(before) ? [whole, fraction] : [fraction];
}

/** The amounts in a text, whether they are written the English or the German way. */
export function amountsIn(text: string): Amount[] {
  return Array.from(text.matchAll(AMOUNT), ({ 0: whole, 1: written = '', index }) => ({
    text: whole,
    start: index,
    readings: readingsOf(written),
    scale: scaleIn(whole),
    unit: unitIn(whole),
  }));
}

/** Whether `stated` can be `exact`, rounded to the digits that it shows or off by at most the share `slack`. */
export function agrees(stated: Amount, exact: Amount, slack = 0): boolean {
  return stated.readings.some(({ value, step }) =>
    exact.readings.some((other) => {
      const rounding = Math.max(step * stated.scale, exact.scale > 1 ? other.step * exact.scale : 0) / 2;
      const target = other.value * exact.scale;
      return Math.abs(value * stated.scale - target) <= Math.max(rounding * 1.000001, slack * target);
    }),
  );
}
