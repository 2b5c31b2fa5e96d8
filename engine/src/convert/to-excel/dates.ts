import { dateToSerial } from 'numfmt';
import type { TypedValue } from '../../sheet/locale/typed-value';

export type DayOrder = 'dayFirst' | 'monthFirst';

const SLASHED = /^(\d\d?)([/-])(\d\d?)\2(\d{4}|(?<=\/)\d\d)$/;
const DOTTED = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|(?<=^\d\d\.\d\d\.)\d\d)$/;
const ISO = /^(\d{4})-(\d\d)-(\d\d)$/;
const DAY_AND_NAME = /^(\d\d?)(\. ?|[ -])(\p{L}{3,})\.?[ -](\d{4})$/u;
const NAME_AND_DAY = /^(\p{L}{3,})\.? (\d\d?), (\d{4})$/u;

const MONTH_NAMES = ['en', 'de'].map((language) => {
  const names = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, month) => names.format(Date.UTC(2000, month)).toLowerCase());
});

/** "13/01/2027" shows that the day comes first. Gives "mixed" if the dates among `texts` disagree. */
export function dayOrderOf(texts: string[]): DayOrder | 'mixed' | undefined {
  const orders = new Set<DayOrder>();
  for (const text of texts) {
    const [, first, , second] = SLASHED.exec(text) ?? [];
    if (Number(first) > 12 && Number(second) <= 12) orders.add('dayFirst');
    if (Number(second) > 12 && Number(first) <= 12) orders.add('monthFirst');
  }
  return orders.size > 1 ? 'mixed' : [...orders][0];
}

/** A date, with a format that shows it much as it was written. Without `order`, "03/04/2027" is none. */
export function readDate(text: string, order: DayOrder | undefined): TypedValue | undefined {
  const iso = ISO.exec(text);
  if (iso) return dateOf(iso[1], iso[2], iso[3], 'yyyy\\-mm\\-dd');
  const dotted = DOTTED.exec(text);
  if (dotted) return dateOf(dotted[3], dotted[2], dotted[1], 'dd\\.mm\\.yyyy');
  const named = DAY_AND_NAME.exec(text);
  if (named)
    return dateOf(
      named[4],
      monthNamed(named[3]),
      named[1],
      named[2]?.startsWith('.') ? 'd\\. mmmm yyyy' : 'd mmm yyyy',
    );
  const american = NAME_AND_DAY.exec(text);
  if (american) return dateOf(american[3], monthNamed(american[1]), american[2], 'mmm d\\, yyyy');

  const [, first, separator, second, year] = SLASHED.exec(text) ?? [];
  const known = dayOrderOf([text]) ?? order ?? (first === second ? 'dayFirst' : undefined);
  if (!year || !known) return undefined;
  const [day, month] = /\b\d\b/.test(text) ? ['d', 'm'] : ['dd', 'mm'];
  const format = (...parts: string[]): string => [...parts, 'y'.repeat(year.length)].join(`\\${separator}`);
  return known === 'dayFirst'
    ? dateOf(year, second, first, format(day, month))
    : dateOf(year, first, second, format(month, day));
}

function monthNamed(name = ''): string {
  return String(
    1 +
      Math.max(
        ...MONTH_NAMES.map((names) => names.findIndex((month) => month.startsWith(name.toLowerCase()))),
      ),
  );
}

function dateOf(yearText = '', monthText = '', dayText = '', numberFormat: string): TypedValue | undefined {
  const [month, day] = [Number(monthText), Number(dayText)];
  // Excel reads 29 as 2029 and 30 as 1930. A due date and a birthday can both end in 35, so later ones stay text.
  if (yearText.length === 2 && Number(yearText) >= 30) return undefined;
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const exists =
    new Date(Date.UTC(year, month - 1, day)).getUTCMonth() === month - 1 && year > 1900 && year < 2200;
  const value = exists ? dateToSerial([year, month, day]) : undefined;
  return typeof value === 'number' ? { value, numberFormat } : undefined;
}
