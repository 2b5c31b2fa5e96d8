import { areaAt, cornerOf } from '../../model/address';
import type { CellValue } from '../../model/values';
import { sizeOf, toReference, toValue } from '../convert';
import { Reference, WRONG_VALUE, type Context, type Matrix, type Operand } from '../operands';
import { RESULTS, Tally } from './aggregates';
import { criterionKey, criterionOf, type Criterion } from './criteria';
import type { Functions, PlainFunction } from './function';
import { ValueIndex } from './value-index';

interface Condition extends Criterion {
  tested: Matrix;
  /** The places that match, if an index knows them. */
  places: number[] | undefined;
}

const index = new ValueIndex();

/** `pairs` are areas of the size of `model`, each followed by its criterion. */
function conditionsOf(pairs: Operand[], model: Reference, context: Context): Condition[] {
  const { book } = context;
  const { height, width } = sizeOf(model);
  const conditions: Condition[] = [];
  for (let at = 0; at < pairs.length; at += 2) {
    const reference = toReference(pairs[at]);
    if (sizeOf(reference).height !== height || sizeOf(reference).width !== width) throw WRONG_VALUE;
    const tested = book.valuesIn(reference);
    const { key, matches } = criterionOf(toValue(pairs[at + 1], context), book.conventions);
    const places =
      key === undefined
        ? undefined
        : index.placesOf(key, tested, (value) => criterionKey(value, book.conventions));
    conditions.push({ tested, matches, places });
  }
  return conditions;
}

/** Starts from the condition that leaves the fewest places to look at. */
function forEachMatch(conditions: Condition[], visit: (place: number) => void): void {
  const countOf = ({ places, tested }: Condition): number => (places ?? tested.values).length;
  const narrowest = conditions.reduce((best, next) => (countOf(next) < countOf(best) ? next : best));
  const { places } = narrowest;
  const toCheck = places ? conditions.filter((condition) => condition !== narrowest) : conditions;
  for (let at = 0, count = countOf(narrowest); at < count; at++) {
    const place = places?.[at] ?? at;
    if (meetsAll(toCheck, place)) visit(place);
  }
}

function meetsAll(conditions: Condition[], place: number): boolean {
  for (const { tested, matches } of conditions) if (!matches(tested.values[place] ?? null)) return false;
  return true;
}

function countMatches(pairs: Operand[], context: Context): number {
  const model = toReference(pairs[0]);
  const { values, width, omittedRows } = context.book.valuesIn(model);
  let count = 0;
  forEachMatch(
    conditionsOf(pairs, model, context),
    (place) => (count += place < values.length - width ? 1 : 1 + omittedRows),
  );
  return count;
}

function tallyMatches(summed: Reference, pairs: Operand[], context: Context): Tally {
  if (pairs.length === 0) throw WRONG_VALUE;
  const conditions = conditionsOf(pairs, summed, context);
  const { values } = context.book.valuesIn(summed);
  const tally = new Tally();
  forEachMatch(conditions, (place) => tally.add(values[place] ?? null));
  return tally;
}

/** SUMIF takes only the corner of the area to sum, and its size from the area that it tests. */
export function sumAreaFor<Given extends Operand>(tested: Operand, summed: Given): Given | Reference {
  if (!(tested instanceof Reference && summed instanceof Reference)) return summed;
  const { height, width } = sizeOf(tested);
  return new Reference(summed.sheet, areaAt(cornerOf(summed.area), height, width));
}

function withOneCondition(result: (tally: Tally) => CellValue): PlainFunction {
  return {
    params: 'rvr',
    stretchesLastArea: true,
    call: ([tested = null, criterion = null, summed], context) =>
      result(tallyMatches(toReference(sumAreaFor(tested, summed ?? tested)), [tested, criterion], context)),
  };
}

function withConditions(result: (tally: Tally) => CellValue): PlainFunction {
  return {
    params: 'r|rv',
    call: ([summed, ...pairs], context) => result(tallyMatches(toReference(summed), pairs, context)),
  };
}

export const CONDITIONAL: Functions = {
  COUNTIF: { params: 'rv', call: countMatches },
  COUNTIFS: { params: '|rv', call: countMatches },
  SUMIF: withOneCondition(RESULTS.SUM),
  AVERAGEIF: withOneCondition(RESULTS.AVERAGE),
  SUMIFS: withConditions(RESULTS.SUM),
  AVERAGEIFS: withConditions(RESULTS.AVERAGE),
  MINIFS: withConditions(RESULTS.MIN),
  MAXIFS: withConditions(RESULTS.MAX),
};
