import { getFormatFromId, parseBool, parseDate, parseNumber, parseTime } from 'numfmt';
import type { NumberFormat } from '../model/style';
import { DAYS_FROM_1900_TO_1904 } from '../model/values';
import { localeData, type Conventions } from './locale';

/** A value, with the format that its spelling asks for. */
export interface TypedValue {
  value: number | string | boolean;
  numberFormat?: NumberFormat;
}

const CURRENCY_SIGN = /[€$£¥]/;
const WRITTEN_AMOUNT =
  /^-? ?(?<whole>\d+|[1-9]\d{0,2}(?<group>[ .,'’])\d{3}(?:\k<group>\d{3})*)(?:(?<point>[.,])(?<cents>\d\d))?-?$/;
const AMOUNT_FORMAT = 4;
const WHOLE_CURRENCY_FORMAT = 5;
const CURRENCY_FORMAT = 7;

const knownWords = new Map<string, string>();

/** Reads a number, percentage, amount, date, time or truth value as Excel does in the locale. All else is text. */
export function parseTypedValue(text: string, conventions: Conventions): TypedValue {
  return parseTypedNumber(text, conventions) ?? { value: parseBool(text, conventions)?.value ?? text };
}

/** What goes into a cell. Beyond Excel it reads amounts like "12,50 EUR", since as text no sum would count them. */
export function parseCellInput(text: string, conventions: Conventions): TypedValue {
  const typed = parseTypedValue(text, conventions);
  return typeof typed.value === 'string' ? (parseWrittenAmount(text, conventions.locale) ?? typed) : typed;
}

export function parseTypedNumber(
  text: string,
  conventions: Conventions,
): (TypedValue & { value: number }) | undefined {
  const { locale } = conventions;
  if (!couldBeNumber(text, locale)) return undefined;
  const plain = plainSpelling(text, locale);
  const number = parseAmount(plain, locale);
  if (number) return number;

  const time = parseTime(plain, { locale });
  if (time) return { value: time.value, numberFormat: time.formatId };
  // Germans close a day and month with a full stop, as in "7.1.".
  const date = parseDate(plain.replace(/^(\d\d?\.\d\d?)\.$/, '$1'), { locale });
  if (!date) return undefined;
  const value = date.value - (conventions.uses1904Dates ? DAYS_FROM_1900_TO_1904 : 0);
  return value >= 0 ? { value, numberFormat: date.formatId } : undefined;
}

/** Parsing is slow, and SUMIF asks this of every text that it sees. A word can only be a month or a currency. */
function couldBeNumber(text: string, locale: string): boolean {
  if (!/\d/.test(text)) return false;
  const word = /\p{L}{4}/u.exec(text)?.[0].toLowerCase();
  if (!word) return true;
  if (!knownWords.has(locale)) {
    const { mmmm, mmm, currency } = localeData(locale);
    knownWords.set(locale, [...mmmm, ...mmm, currency].join(' ').toLowerCase());
  }
  return knownWords.get(locale)?.includes(word) === true;
}

/** Phones and documents use typographic spaces, dashes and apostrophes. */
function plainSpelling(text: string, locale: string): string {
  const { group, decimal } = localeData(locale);
  return text
    .replace(/[\u00a0\u202f\u2009]/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/['’]/g, group === '’' ? group : "'")
    .replace(/(?<=\d),--?(?= ?€?$)/, decimal === ',' ? ',00' : '$&')
    .trim();
}

function parseAmount(
  text: string,
  locale: string,
): { value: number; numberFormat?: NumberFormat } | undefined {
  const { currency, decimal } = localeData(locale);
  const sign = text.includes(currency) ? currency : CURRENCY_SIGN.exec(text)?.[0];
  const number = parseNumber(sign ? text.split(sign).join(currency) : text, { locale });
  if (!number) return undefined;
  return {
    value: number.value,
    numberFormat: sign ? currencyFormat(locale, sign, text.includes(decimal)) : number.formatId,
  };
}

/** An amount as invoices and bank statements write it, in any country. It needs a currency or cents. */
function parseWrittenAmount(text: string, locale: string): TypedValue | undefined {
  const plain = plainSpelling(text, locale).replace(/^EUR(?=[ \d-])|euro?$/i, '€');
  const sign = /^-?([€$£¥])|([€$£¥])$/.exec(plain)?.findLast(Boolean);
  const bare = sign ? plain.replace(sign, '').trim() : plain;
  const { whole, group, point, cents } = WRITTEN_AMOUNT.exec(bare)?.groups ?? {};
  // Without cents, 1,799 € is a fuel price in one country and a month's rent in another.
  const isClear = cents ? group !== point : sign && group !== localeData(locale).decimal;
  if (!whole || !isClear) return undefined;
  const size = Number(`${whole.replace(/\D/g, '')}.${cents ?? 0}`);
  return {
    value: bare.includes('-') ? -size : size,
    numberFormat: sign ? currencyFormat(locale, sign, cents !== undefined) : AMOUNT_FORMAT,
  };
}

/** Spells the sign out. A built-in format would show the reader's own currency instead. */
export function currencyFormat(locale: string, sign = localeData(locale).currency, hasCents = true): string {
  const code = getFormatFromId(hasCents ? CURRENCY_FORMAT : WHOLE_CURRENCY_FORMAT, locale);
  return code.replaceAll('"', '').split(localeData(locale).currency).join(`"${sign}"`);
}

/** An apostrophe before something keeps it text. Phone keyboards curl it. */
export const TEXT_MARK = /^['‘’‚]/;

/** Where the decimal sign is a comma, Excel reads "12.50" as December 1950 and "1.2345" as 12345. Few mean that. */
export function looksLikeForeignDecimal(text: string, { locale }: Conventions): boolean {
  return (
    localeData(locale).decimal === ',' && /^[-+]?(\d+\.(\d\d?|\d{4,})|0\.\d+)\s*[€%]?$/.test(text.trim())
  );
}
