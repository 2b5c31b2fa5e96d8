import {
  format,
  formatColor,
  getFormatFromId,
  getFormatInfo,
  isValidFormat,
  tokenize,
  type FormatInfo,
} from 'numfmt';
import type { NumberFormat } from '../model/style';
import { CellError, type CellValue } from '../model/values';
import { GERMAN_ERRORS, isGerman, localeData, type Conventions } from './locale';

/** In a laid-out text: leave as much room as the next character would take. */
export const GAP = '\uE000';
/** In a laid-out text: the next character stands for all the room that the cell has left. */
export const STRETCH = '\uE001';

interface LocalFormat {
  code: string;
  info: FormatInfo;
}

const localFormats = new Map<string, Map<NumberFormat, LocalFormat>>();

/** A number format as it applies in a locale. */
export function localFormat(numberFormat: NumberFormat, { locale }: Conventions): LocalFormat {
  const known = localFormats.get(locale) ?? new Map<NumberFormat, LocalFormat>();
  const found = known.get(numberFormat);
  if (found) return found;
  const code =
    typeof numberFormat === 'number'
      ? getFormatFromId(numberFormat, locale)
      : localCode(numberFormat, locale);
  const info = getFormatInfo(code, locale);
  const isAmount = !info.isDate && /[€£¥]|(?<!\[)\$|\[\$[^-\]]/.test(code);
  const local: LocalFormat = { code, info: isAmount ? { ...info, type: 'currency' } : info };
  localFormats.set(locale, known.set(numberFormat, local));
  return local;
}

/** In a date format a slash stands for the locale's separator: German Excel stores TT.MM.JJ as dd/mm/yy. */
function localCode(stored: string, locale: string): string {
  const code = withCapitalExponent(stored);
  if (!code || !isValidFormat(code)) return 'General';
  if (!getFormatInfo(code).isDate) return code;
  const separator = `\\${localeData(locale).format?.dateSep ?? '/'}`;
  return tokenize(code)
    .map((token) => (token.raw === '/' ? separator : token.raw))
    .join('');
}

/** Excel takes "0.0e+00" as well, and numfmt does not. */
export function withCapitalExponent(code: string): string {
  return code.replace(/"[^"]*"|\\.|\[[^\]]*\]|e(?=[+-][^dmy]*[0#?])/g, (part) => (part === 'e' ? 'E' : part));
}

function formatted(
  value: CellValue,
  numberFormat: NumberFormat,
  conventions: Conventions,
  options?: Parameters<typeof format>[2],
): string {
  if (value === null) return '';
  if (value instanceof CellError) return (isGerman(conventions) && GERMAN_ERRORS[value.code]) || value.code;
  if (typeof value === 'string' && numberFormat === 0) return value;
  return format(localFormat(numberFormat, conventions).code, value, {
    locale: conventions.locale,
    epoch1904: conventions.uses1904Dates,
    throws: false,
    dateErrorNumber: false,
    dateSpanLarge: false,
    ...options,
  });
}

/** What a cell that is wide enough shows. */
export function shownText(value: CellValue, numberFormat: NumberFormat, conventions: Conventions): string {
  const text = formatted(value, numberFormat, conventions);
  return typeof value === 'string' ? text : text.trim();
}

/** What a cell shows, with `GAP` and `STRETCH` in it. A number without a format takes at most `digits` characters. */
export function laidOutText(
  value: CellValue,
  numberFormat: NumberFormat,
  conventions: Conventions,
  digits: number,
): string {
  return formatted(value, numberFormat, conventions, {
    skipChar: GAP,
    fillChar: STRETCH,
    generalWidth: digits,
  });
}

/** The colour that a format like `[Red]0.00` gives a value. */
export function shownColor(
  value: CellValue,
  numberFormat: NumberFormat,
  conventions: Conventions,
): string | undefined {
  const { code } = localFormat(numberFormat, conventions);
  if (value instanceof CellError || !code.includes('[')) return undefined;
  return formatColor(code, value, { throws: false })?.toString();
}
