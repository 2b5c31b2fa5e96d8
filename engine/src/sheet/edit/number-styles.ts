import type { NumberStyle } from '@folio/contract/engine/sheet-editor';
import { localFormat } from '../locale/display';
import type { Conventions } from '../locale/locale';
import { currencyFormat } from '../locale/typed-value';
import { BUILT_IN, type NumberFormat } from '../model/style';
import type { CellValue } from '../model/values';

const MAX_DECIMALS = 15;
/** Text that only looks like digits, or a number's places before and after the point with any exponent. */
const PLACES = /"[^"]*"|\[[^\]]*\]|[\\_*].|([#0][#0,]*?)(?:\.([0#?]*))?(,*(?:[eE][+-][0#]+)?)(?![#0,.])/g;

export function formatFor(style: NumberStyle, { locale }: Conventions): NumberFormat {
  return style === 'currency' ? currencyFormat(locale) : BUILT_IN[style];
}

export function numberStyleOf(format: NumberFormat, conventions: Conventions): NumberStyle {
  const { type } = localFormat(format, conventions).info;
  if (type === 'datetime') return 'date';
  return type === 'grouped' || type === 'fraction' || type === 'scientific' || type === 'error'
    ? 'number'
    : type;
}

/** A format with one decimal more or fewer. A cell without a format starts from those that its value has. */
export function withDecimals(
  format: NumberFormat,
  step: 1 | -1,
  value: CellValue,
  conventions: Conventions,
): NumberFormat {
  const { code, info } = localFormat(format, conventions);
  if (info.isDate || info.isText || info.type === 'fraction') return format;
  const own = typeof value === 'number' ? (String(Number(value.toFixed(9))).split('.')[1] ?? '') : '';
  const start = info.type === 'general' ? `0.${'0'.repeat(own.length)}` : code;
  return start.replace(PLACES, (part, whole?: string, decimals: string = '', rest: string = '') => {
    const count = Math.min(MAX_DECIMALS, decimals.length + step);
    return whole ? `${whole}${count > 0 ? `.${'0'.repeat(count)}` : ''}${rest}` : part;
  });
}
