import type { TypedValue } from '../../sheet/locale/typed-value';
import { dayOrderOf, readDate, type DayOrder } from './dates';
import { decimalMarkOf, readNumber, type DecimalMark } from './numbers';

/** How a document writes numbers and dates, as far as it shows. */
export interface Convention {
  decimalMark: DecimalMark | 'mixed' | undefined;
  dayOrder: DayOrder | 'mixed' | undefined;
}

const AMOUNT_OR_DATE_IN_PROSE =
  /[€$£] ?\d[\d.,]*\d|(?<![\d.,])\d[\d.,]*\d ?(?:€|EUR\b)|\b\d\d?\/\d\d?\/\d{4}\b/g;

/** Running text has a say only through its sums of money and its dates. */
export function conventionOf(cells: string[], prose: string[]): Convention {
  const texts = [...cells, ...prose.flatMap((text) => text.match(AMOUNT_OR_DATE_IN_PROSE) ?? [])];
  return { decimalMark: decimalMarkOf(texts), dayOrder: dayOrderOf(texts) };
}

/** Reads the cells of one column. What is not surely a number or a date stays the text that it is. */
export function columnReader(column: string[], document: Convention): (text: string) => TypedValue {
  const own = conventionOf(column, []);
  const order = own.dayOrder ?? document.dayOrder;
  const usual = document.decimalMark === 'mixed' ? own.decimalMark : document.decimalMark;
  const mark = usual === 'mixed' ? undefined : usual;
  // Among "1.1" and "1.2" in a German quotation, "1.100" is an item too.
  const isAtOdds = own.decimalMark !== undefined && own.decimalMark !== usual;
  return (text) => {
    const isDoubtful = isAtOdds && /^\d{1,3}[.,]\d{3}$/.test(text);
    const typed =
      readDate(text, order === 'mixed' ? undefined : order) ??
      (isDoubtful ? undefined : readNumber(text, mark));
    return typed ?? { value: text };
  };
}
