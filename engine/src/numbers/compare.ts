// Whether a translation or a rewording states the numbers of its source. Digits must always match. Words are
// known less surely, so in most languages they count only where one number has plainly become another.
import { groupBy } from '../group-by';
import { haveChangedPlaces, type Partners } from './order';
import { read, type Quantity, type Reading } from './quantities';
import type { Vocabulary } from './vocabulary';

export interface Wording {
  text: string;
  vocabulary: Vocabulary;
}

const MILLION = 1e6;
const SAYS_TWO = /^(?:both|twice|double|beide|doppel)/;

export function keepsNumbers(before: Wording, after: Wording): boolean {
  const source = read(before.text, before.vocabulary);
  const result = read(after.text, after.vocabulary);
  const partners = pairUp(source.quantities, result.quantities);
  const paired = new Set(partners.values());
  const lost = source.quantities.filter((quantity) => !partners.has(quantity));
  const gained = result.quantities.filter((quantity) => !paired.has(quantity));
  return (
    source.otherFigures.toSorted().join('\n') === result.otherFigures.toSorted().join('\n') &&
    ![...lost, ...gained].some(({ digits }) => digits) &&
    !lost.some((one) => isMissing(one, source, result)) &&
    !lost.some((one) => gained.some((other) => hasBecome(one, other, source, result))) &&
    !haveChangedPlaces(partners, source, result) &&
    keepsMonths(source, result)
  );
}

const shareUnit = (a: Quantity, b: Quantity): boolean => a.units.some((unit) => b.units.includes(unit));

function agree(a: Quantity, b: Quantity): boolean {
  const scalesAgree = a.scale === undefined || b.scale === undefined || a.scale === b.scale;
  return scalesAgree && (a.units.length === 0 || b.units.length === 0 || shareUnit(a, b));
}

/** Digits pair with the same digits, and words with the same value in words or digits. */
function pairUp(source: Quantity[], result: Quantity[]): Partners {
  const byDigits = groupBy(result, ({ digits }) => digits);
  const byValue = groupBy(result, ({ value }) => value);
  const partners: Partners = new Map();
  const taken = new Set<Quantity>();

  function pair(quantities: Quantity[], fits: typeof agree): void {
    for (const one of quantities.filter((each) => !partners.has(each))) {
      const candidates = one.digits ? byDigits.get(one.digits) : byValue.get(one.value);
      const partner = candidates?.find((other) => !taken.has(other) && fits(one, other));
      if (!partner) continue;
      partners.set(one, partner);
      taken.add(partner);
    }
  }

  for (const quantities of [source.filter(({ digits }) => digits), source]) {
    pair(quantities, (one, other) => agree(one, other) && shareUnit(one, other));
    pair(quantities, agree);
  }
  return partners;
}

/** A number in words may have become part of a word, as in "dreitägig", or have stayed in a name like "Four Seasons". */
function isMissing({ value }: Quantity, source: Reading, result: Reading): boolean {
  const [from, into] = [source.vocabulary.numbers, result.vocabulary.numbers];
  if (value === 1 || !from.knowsEveryForm || !into.knowsEveryForm) return false;
  const statesIt = (word: string): boolean =>
    into.leadingValueOf(word) === value ||
    from.valueOf(word) === value ||
    (value === 2 && SAYS_TWO.test(word));
  return !result.words.some(statesIt);
}

/** Whether a number in words that only the result has stands for one that only the source has. */
function hasBecome(lost: Quantity, gained: Quantity, source: Reading, result: Reading): boolean {
  const [was, is] = [lost.value ?? 0, gained.value ?? 0];
  if (was === 1 && is === 1) return !namesUnitOf(lost, result) && !namesUnitOf(gained, source);
  if (was === 1 || is === 1) return shareUnit(lost, gained);
  // They would have been paired if their units agreed.
  if (was === is) return true;
  if (Math.min(was, is) >= MILLION && Math.max(was, is) >= 1000 * Math.min(was, is)) return true;
  return !result.vocabulary.numbers.mayBeReadInPart(was) && !source.vocabulary.numbers.mayBeReadInPart(is);
}

function namesUnitOf({ units }: Quantity, { words, vocabulary }: Reading): boolean {
  return words.some((word) => vocabulary.units.meaningsOf(word).some((unit) => units.includes(unit)));
}

/** A month in a date must stay. Elsewhere its name may be a person's, so it only must not become another month. */
function keepsMonths(source: Reading, result: Reading): boolean {
  const absentFrom = ({ text, vocabulary }: Reading, months: number[]): number[] =>
    months.filter((month) => !vocabulary.months.mayBeIn(text, month));
  const lostFromDates = absentFrom(result, source.vocabulary.months.datedIn(source.text));
  const lost = absentFrom(result, source.vocabulary.months.namedIn(source.text));
  const gained = absentFrom(source, result.vocabulary.months.namedIn(result.text));
  const isRewording = source.vocabulary === result.vocabulary;
  return lostFromDates.length === 0 && (lost.length === 0 || (gained.length === 0 && !isRewording));
}
