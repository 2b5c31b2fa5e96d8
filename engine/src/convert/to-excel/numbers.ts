import type { TypedValue } from '../../sheet/locale/typed-value';

export type DecimalMark = ',' | '.';

const CURRENCY = '[€$£¥]|EUR|USD|GBP|CHF';
const AMOUNT = new RegExp(
  `^(?<open>\\()?(?<sign>[-+])? ?(?<before>${CURRENCY})?(?<spaceBefore> )?(?<innerSign>-)?` +
    `(?<digits>\\d(?:[\\d.,' ]*\\d)?)(?<minus>-)?(?<spaceAfter> )?(?<after>${CURRENCY}|%)?(?<close>\\))?$`,
);
const SPELLINGS: Record<DecimalMark, RegExp> = {
  ',': /^(?<whole>0|[1-9]\d*|[1-9]\d{0,2}(?<group>[.' ])\d{3}(?:\k<group>\d{3})*)(?:,(?<fraction>\d+))?$/,
  '.': /^(?<whole>0|[1-9]\d*|[1-9]\d{0,2}(?<group>[,' ])\d{3}(?:\k<group>\d{3})*)(?:\.(?<fraction>\d+))?$/,
};
/** Excel keeps no more. */
const MAX_DIGITS = 15;

function partsOf(text: string): Record<string, string | undefined> | undefined {
  const plain = text
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .replace(/(?<=\d[,.])--?(?!\d)/, '00');
  return AMOUNT.exec(plain)?.groups;
}

/** The decimal marks with which these digits are a number. "1.234" is one with either. */
function marksThatFit(digits: string): DecimalMark[] {
  return ([',', '.'] as const).filter((mark) => SPELLINGS[mark].test(digits));
}

/**
 * The decimal mark that the unambiguous numbers among `texts` use. Sums of money decide before the others,
 * because "1.2" may number an item. Gives "mixed" if they disagree.
 */
export function decimalMarkOf(texts: string[]): DecimalMark | 'mixed' | undefined {
  const votes = texts.flatMap((text) => {
    const { digits = '', before, after } = partsOf(text) ?? {};
    const [mark, other] = marksThatFit(digits);
    if (!mark || other) return [];
    const isGrouped = /\D.*\D/.test(digits) && !/^\d+(\.\d{3}){3}$/.test(digits);
    return [
      { mark, weight: Number(isGrouped || Boolean(before ?? after)) * 2 + Number(/\D\d\d$/.test(digits)) },
    ];
  });
  const surest = votes.reduce((most, { weight }) => Math.max(most, Math.min(2, weight)), 0);
  const marks = new Set(votes.filter(({ weight }) => weight >= surest).map(({ mark }) => mark));
  return marks.size > 1 ? 'mixed' : [...marks][0];
}

/** A number, with the format that shows it as it was written. Without `mark`, only one that has a single reading. */
export function readNumber(text: string, mark: DecimalMark | undefined): TypedValue | undefined {
  const parts = partsOf(text);
  if (!parts?.digits) return undefined;
  const { open, close, sign, innerSign, minus, before, after, digits } = parts;
  const { whole, fraction = '', group } = spellingOf(digits, mark) ?? {};
  if (whole === undefined || digits.replace(/\D/g, '').length > MAX_DIGITS) return undefined;

  // "(1)" refers to a note, "+49 221" starts a phone number, "12-" a range, and "123 456" may be anything.
  const isAmount = Boolean(fraction || before || after || group?.trim());
  const signs = [open, sign, innerSign, minus].filter(Boolean);
  if (Boolean(open) !== Boolean(close) || signs.length > 1 || (before && after)) return undefined;
  if (!isAmount && (open || minus || sign === '+' || group)) return undefined;

  const isNegative = signs.length > 0 && sign !== '+';
  const value = Number(`${whole.replace(/\D/g, '')}.${fraction}0e${after === '%' ? -2 : 0}`);
  const figures = (group ? '#,##0' : '0') + (fraction && `.${'0'.repeat(fraction.length)}`);
  const prefix = before ? `"${before}${parts.spaceBefore ?? ''}"` : '';
  const unit = after === '%' ? '%' : after && `"${after}"`;
  const format = prefix + figures + (unit ? (parts.spaceAfter ?? '') + unit : '');
  return { value: isNegative ? 0 - value : value, numberFormat: open ? `${format};(${format})` : format };
}

function spellingOf(
  digits: string,
  mark: DecimalMark | undefined,
): Record<string, string | undefined> | undefined {
  const fitting = marksThatFit(digits);
  const hasOneReading =
    !/[.,]/.test(digits) || (fitting.length === 1 && (!mark || /\..*,|,.*\./.test(digits)));
  const chosen = hasOneReading ? fitting[0] : mark;
  return chosen && SPELLINGS[chosen].exec(digits)?.groups;
}
