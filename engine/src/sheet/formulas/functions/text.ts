// Text functions that spell or read numbers, which Excel does by the locale.
import { delocalize, format, isValidFormat } from 'numfmt';
import { localFormat, withCapitalExponent } from '../../locale/display';
import { currencyFormat, parseTypedNumber } from '../../locale/typed-value';
import type { CellValue } from '../../model/values';
import { toBoolean, toInteger, toNumber, toPlainValue, toText } from '../convert';
import { CANNOT_COMPUTE, WRONG_VALUE, type Context, type Operand } from '../operands';
import { limitedText } from '../operators';
import { listedValues } from './aggregates';
import type { Functions, PlainFunction } from './function';
import { roundTo } from './numbers';

const OUT_OF_RANGE = '\0';
const MAX_DECIMALS = 127;
/** CHAR and CODE count in Windows-1252, which has these from 128 on and is Unicode elsewhere. */
const WINDOWS_SIGNS = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';
const WINDOWS_CHARACTERS = Array.from(
  { length: 256 },
  (_, code) => WINDOWS_SIGNS[code - 128] ?? String.fromCharCode(code),
);

function formatted(pattern: string, value: number | string | boolean, { book }: Context): CellValue {
  const { locale, uses1904Dates } = book.conventions;
  const code = withCapitalExponent(pattern);
  if (!isValidFormat(code)) return WRONG_VALUE;
  const options = {
    locale,
    epoch1904: uses1904Dates,
    overflow: OUT_OF_RANGE,
    dateErrorNumber: false,
    dateSpanLarge: false,
  };
  const text = format(code, value, options);
  if (text.includes(OUT_OF_RANGE)) return WRONG_VALUE;
  return code === pattern || typeof value !== 'number' ? text : text.replace(/E(?=[^E]*\d)/, 'e');
}

/** The pattern is in the user's language, like "TT.MM.JJJJ". */
function text([given, pattern]: Operand[], context: Context): CellValue {
  const { conventions } = context.book;
  const value = toPlainValue(given, context) ?? 0;
  const localCode = toText(pattern, context);
  const number = typeof value === 'string' ? parseTypedNumber(value, conventions)?.value : undefined;
  if (localCode === '') return typeof (number ?? value) === 'number' ? '' : toText(value, context);
  if (conventions.locale === 'en-US') return formatted(localCode, number ?? value, context);
  try {
    return formatted(delocalize(localCode, conventions.locale), number ?? value, context);
  } catch {
    // The pattern is in another language, and what Excel makes of it depends on where it runs.
    throw CANNOT_COMPUTE;
  }
}

/** FIXED and DOLLAR: `code` has ".00" where the decimals go. */
function withDecimals(
  code: string,
  number: Operand | undefined,
  places: Operand,
  context: Context,
): CellValue {
  const value = toNumber(number, context);
  const count = toInteger(places, context);
  if (count > MAX_DECIMALS) return WRONG_VALUE;
  return formatted(
    code.replaceAll('.00', count > 0 ? `.${'0'.repeat(count)}` : ''),
    roundTo(value, count),
    context,
  );
}

function textsIn(args: Operand[], context: Context): string[] {
  const values = args.flatMap(
    (arg): Operand[] => listedValues(arg, context)?.flatMap((list) => list.values) ?? [arg],
  );
  return values.map((value) => toText(value, context));
}

function join([separator = null, skipsEmpty, ...rest]: Operand[], context: Context): CellValue {
  const separators = textsIn([separator], context);
  const skips = toBoolean(skipsEmpty ?? true, context);
  const texts = textsIn(rest, context).filter((one) => one !== '' || !skips);
  return limitedText(
    texts.map((one, at) => (at === 0 ? one : separators[(at - 1) % separators.length] + one)).join(''),
  );
}

function readingDate(part: (serial: number) => number): PlainFunction {
  return {
    params: 'v',
    call: ([given], context) => {
      const { conventions } = context.book;
      const value = toPlainValue(given, context);
      const typed = typeof value === 'string' ? parseTypedNumber(value, conventions) : undefined;
      return typed && localFormat(typed.numberFormat ?? 0, conventions).info.isDate
        ? part(typed.value)
        : WRONG_VALUE;
    },
  };
}

const concatenate: PlainFunction['call'] = (args, context) => limitedText(textsIn(args, context).join(''));

export const TEXT: Functions = {
  TEXT: { params: 'v', call: text },
  FIXED: {
    params: 'v',
    call: ([number, places = 2, isUngrouped], context) =>
      withDecimals(toBoolean(isUngrouped, context) ? '0.00' : '#,##0.00', number, places, context),
  },
  DOLLAR: {
    params: 'v',
    call: ([number, places = 2], context) =>
      withDecimals(
        currencyFormat(context.book.conventions.locale).replace(/_./g, ''),
        number,
        places,
        context,
      ),
  },
  VALUE: {
    params: 'v',
    call: ([value], context) => (typeof value === 'boolean' ? WRONG_VALUE : toNumber(value, context)),
  },
  CHAR: {
    params: 'v',
    call: ([given], context) => {
      const code = toInteger(given, context);
      return code > 0 ? (WINDOWS_CHARACTERS[code] ?? WRONG_VALUE) : WRONG_VALUE;
    },
  },
  CODE: {
    params: 'v',
    call: ([given], context) => {
      const [first] = toText(given, context);
      if (first === undefined) return WRONG_VALUE;
      return WINDOWS_CHARACTERS.indexOf(WINDOWS_CHARACTERS.includes(first) ? first : '?');
    },
  },
  DATEVALUE: readingDate(Math.floor),
  TIMEVALUE: readingDate((serial) => serial % 1),
  CONCATENATE: { params: 'v', call: concatenate },
  CONCAT: { params: 'r', call: concatenate },
  TEXTJOIN: { params: 'r', call: join },
  HYPERLINK: { params: 'v', call: ([address = null, label]) => (label === undefined ? address : label) },
};
