import type { CellValue } from '../../model/values';
import type { Matrix } from '../operands';

const MIN_INDEXED_CELLS = 64;

/** Finds a value among many by its key, so that ten thousand lookups don't each read ten thousand rows. */
export class ValueIndex {
  /** `null` marks an array that has been searched once. Indexing pays only from the second time. */
  private readonly indexes = new WeakMap<Matrix, Map<CellValue, number[]> | null>();

  /** The places of the values with this key, in order. Gives nothing where reading them all is quicker. */
  placesOf(key: CellValue, matrix: Matrix, keyOf: (value: CellValue) => CellValue): number[] | undefined {
    if (matrix.values.length < MIN_INDEXED_CELLS) return undefined;
    let index = this.indexes.get(matrix);
    if (!index) this.indexes.set(matrix, (index = index === null ? indexOf(matrix, keyOf) : null));
    return index ? (index.get(key) ?? []) : undefined;
  }
}

function indexOf({ values }: Matrix, keyOf: (value: CellValue) => CellValue): Map<CellValue, number[]> {
  const index = new Map<CellValue, number[]>();
  values.forEach((value, place) => {
    const key = keyOf(value);
    const places = index.get(key);
    if (places) places.push(place);
    else index.set(key, [place]);
  });
  return index;
}
