import type { NumberStyle } from '@folio/contract/engine/sheet-editor';
import { localFormat } from '../locale/display';
import type { Conventions } from '../locale/locale';
import { currencyFormat } from '../locale/typed-value';
import { BUILT_IN, type NumberFormat } from '../model/style';
import type { CellValue } from '../model/values';

const MAX_GENERAL_DECIMALS = 9;
/** Text that only looks like digits, or a number's places before and after the point with any exponent. */
const PLACES = /"[^"]*"|\[[^\]]*\]|[\\_*].|([#0][#0,]*?)(?:\.[0#?]*)?(,*(?:[eE][+-][0#]+)?)(?![#0,.])/g;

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

/** A cell without a format shows as many as its value has. */
export function decimalsOf(
  format: NumberFormat,
  value: CellValue | undefined,
  conventions: Conventions,
): number {
  const { type, maxDecimals } = localFormat(format, conventions).info;
  if (type !== 'general') return maxDecimals;
  return typeof value === 'number' ? value.toFixed(MAX_GENERAL_DECIMALS).replace(/^.*\.|0+$/g, '').length : 0;
}

export function withDecimals(format: NumberFormat, count: number, conventions: Conventions): NumberFormat {
  const { code, info } = localFormat(format, conventions);
  if (info.isDate || info.isText || info.type === 'fraction') return format;
  const decimals = count > 0 ? `.${'0'.repeat(count)}` : '';
  if (info.type === 'general') return `0${decimals}`;
  return code.replace(PLACES, (part, whole?: string, rest: string = '') =>
    whole ? whole + decimals + rest : part,
  );
}
