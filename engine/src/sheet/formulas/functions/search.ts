// Finding a value in a row or a column. Each search gives the place from 0, or -1.
import { CellError, type CellValue } from '../../model/values';
import { compare, hasWildcards, wildcardTest, type PlainValue } from '../compare';
import type { Matrix } from '../operands';
import { ValueIndex } from './value-index';

const index = new ValueIndex();
const keyOf = (value: CellValue): CellValue => (typeof value === 'string' ? value.toLowerCase() : value);

export function findEqual(
  list: Matrix,
  wanted: PlainValue,
  { wildcards = true, fromEnd = false } = {},
): number {
  const find = (matches: (value: CellValue) => boolean): number =>
    fromEnd ? list.values.findLastIndex(matches) : list.values.findIndex(matches);
  if (wildcards && typeof wanted === 'string' && hasWildcards(wanted)) {
    const fits = wildcardTest(wanted);
    return find((value) => typeof value === 'string' && fits(value));
  }
  const key = keyOf(wanted);
  const places = index.placesOf(key, list, keyOf);
  return places ? (places.at(fromEnd ? -1 : 0) ?? -1) : find((value) => keyOf(value) === key);
}

/**
 * The last value that is not beyond the wanted one, in a list that rises (1) or falls (-1). It halves the list
 * as Excel does and passes over values of another kind, so that unsorted lists give Excel's answer too.
 */
export function findInSorted({ values, omittedRows }: Matrix, wanted: PlainValue, direction: 1 | -1): number {
  const orderAt = (place: number): number | undefined => {
    const value = values[place];
    const isComparable = typeof value === typeof wanted && value !== undefined && typeof value !== 'object';
    return isComparable ? compare(value, wanted) * direction : undefined;
  };
  let [low, high, found] = [0, values.length + omittedRows - 1, -1];
  while (low <= high) {
    const middle = Math.floor((low + high) / 2);
    let place = middle;
    while (place < Math.min(high, values.length) && orderAt(place) === undefined) place++;
    const order = orderAt(place) ?? 1;
    if (order === 0) {
      while (direction === 1 && orderAt(place + 1) === 0) place++;
      return place;
    }
    if (order > 0) high = middle - 1;
    else [found, low] = [place, place + 1];
  }
  return found;
}

/** The wanted value, or else the nearest one above (1) or below (-1) it, in a list of any order. */
export function findNearest({ values }: Matrix, wanted: PlainValue, side: number, fromEnd: boolean): number {
  let best: { place: number; value: PlainValue } | undefined;
  for (let step = 0; step < values.length; step++) {
    const place = fromEnd ? values.length - 1 - step : step;
    const value = values[place] ?? null;
    if (value instanceof CellError) continue;
    const order = sortOrder(value, wanted) * side;
    if (order === 0) return place;
    if (order > 0 && (!best || sortOrder(value, best.value) * side < 0)) best = { place, value };
  }
  return best?.place ?? -1;
}

/** Like `findNearest` in a sorted list, where `side` 0 takes only the wanted value. */
export function findNearestInSorted(
  { values }: Matrix,
  wanted: PlainValue,
  side: number,
  direction: number,
): number {
  const orderAt = (place: number): number => {
    const value = values[place] ?? null;
    return sortOrder(value instanceof CellError ? null : value, wanted);
  };
  const placeOf = (rank: number): number => (direction > 0 ? rank : values.length - 1 - rank);
  let [low, high] = [0, values.length];
  while (low < high) {
    const middle = Math.floor((low + high - 1) / 2);
    if (orderAt(placeOf(middle)) < 0) low = middle + 1;
    else high = middle;
  }
  if (low < values.length && orderAt(placeOf(low)) === 0) return placeOf(low);
  const rank = side < 0 ? low - 1 : low;
  return side !== 0 && rank >= 0 && rank < values.length ? placeOf(rank) : -1;
}

/** Empty cells sort last. */
function sortOrder(a: PlainValue, b: PlainValue): number {
  return a === null || b === null ? Number(a === null) - Number(b === null) : compare(a, b);
}
