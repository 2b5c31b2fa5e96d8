import { groupBy } from '../group-by';
import type { Quantity, Reading } from './quantities';

/** For each quantity of the source, the one that states it in the result. */
export type Partners = Map<Quantity, Quantity>;

/** Two quantities in the source, and their partners in the order that they have in the result. */
interface Reversal {
  before: [Quantity, Quantity];
  after: [Quantity, Quantity];
}

const DATE = /^\d+([./-])\d+\1\d+$/;
const YEAR = /^(?:19|20)\d\d$/;

/** Grammar moves numbers about, but hardly two of one kind, or two that stand side by side as in "5 to 10". */
export function haveChangedPlaces(partners: Partners, source: Reading, result: Reading): boolean {
  if (source.vocabulary.putsDetailsFirst !== result.vocabulary.putsDetailsFirst) return false;
  // Of two equal numbers, there is no telling which went where. "A day" often stands for "each day".
  const equals = groupBy(source.quantities, ({ digits, value }) => value ?? digits);
  const distinct = [...equals.values()]
    .flatMap((same) => (same.length === 1 ? same : []))
    .filter(({ digits, value }) => digits ?? value !== 1);

  const reversedIn = (row: Quantity[]): Reversal[] =>
    row.flatMap((first, index) => {
      const second = row[index + 1];
      const [nowSecond, nowFirst] = [partners.get(first), second && partners.get(second)];
      const isReversed = second && nowFirst && nowSecond && nowFirst.first < nowSecond.first;
      return isReversed ? { before: [first, second], after: [nowFirst, nowSecond] } : [];
    });

  return (
    [...groupBy(distinct, kindOf)].some(([kind, alike]) => kind && reversedIn(alike).length > 0) ||
    reversedIn(distinct).some(({ before, after }) => areSideBySide(...before) && areSideBySide(...after))
  );
}

function kindOf({ digits = '', units }: Quantity): string | undefined {
  return DATE.test(digits) ? 'date' : units[0];
}

/** Not so a day and a year, or a count and a price. */
function areSideBySide(first: Quantity, second: Quantity): boolean {
  const isYear = ({ digits = '' }: Quantity): boolean => YEAR.test(digits);
  const hasOneWordBetween = second.first === first.last + 2;
  return hasOneWordBetween && kindOf(first) === undefined && isYear(first) === isYear(second);
}
