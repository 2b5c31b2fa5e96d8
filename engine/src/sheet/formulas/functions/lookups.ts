import {
  partOf,
  sizeOf,
  toBlock,
  toBoolean,
  toInteger,
  toMatrix,
  toNumber,
  toPlainValue,
  toValue,
  type Block,
} from '../convert';
import {
  CANNOT_COMPUTE,
  NOT_AVAILABLE,
  WRONG_REFERENCE,
  WRONG_VALUE,
  type Context,
  type Operand,
} from '../operands';
import type { Functions, PlainFunction } from './function';
import { findEqual, findInSorted, findNearest, findNearestInSorted } from './search';

const WILDCARD_MATCH = 2;
const PATTERN_MATCH = 3;

const isList = (block: Block): boolean => sizeOf(block).height === 1 || sizeOf(block).width === 1;

/** VLOOKUP looks along the rows of the first column, and HLOOKUP along the columns of the first row. */
function tableLookup(along: 'row' | 'column', other: 'row' | 'column'): PlainFunction {
  return {
    params: 'vavv',
    call: ([value, cells, number, isSorted = true], context) => {
      const wanted = toPlainValue(value, context);
      const table = toBlock(cells, context);
      const offset = toInteger(number, context) - 1;
      const keys = toMatrix(partOf(table, { [other]: 0 }), context);
      const place = toBoolean(isSorted, context) ? findInSorted(keys, wanted, 1) : findEqual(keys, wanted);
      if (place < 0 || wanted === null) return NOT_AVAILABLE;
      if (offset < 0) return WRONG_VALUE;
      if (offset >= sizeOf(table)[other === 'column' ? 'width' : 'height']) return WRONG_REFERENCE;
      return toValue(partOf(table, { [along]: place, [other]: offset }), context);
    },
  };
}

function match([value, cells, type = 1]: Operand[], context: Context): Operand {
  const wanted = toPlainValue(value, context);
  const block = toBlock(cells, context);
  const direction = toNumber(type, context);
  if (wanted === null || !isList(block)) return NOT_AVAILABLE;
  const list = toMatrix(block, context);
  const place =
    direction === 0 ? findEqual(list, wanted) : findInSorted(list, wanted, direction > 0 ? 1 : -1);
  return place < 0 ? NOT_AVAILABLE : place + 1;
}

function lookup([value, cells, results]: Operand[], context: Context): Operand {
  const table = toBlock(cells, context);
  const { height, width } = sizeOf(table);
  const line = (index: number): Block => partOf(table, width > height ? { row: index } : { column: index });
  const place = findInSorted(toMatrix(line(0), context), toPlainValue(value, context), 1);
  if (place < 0) return NOT_AVAILABLE;
  const answers = results ? toBlock(results, context) : line(Math.min(height, width) - 1);
  return toValue(
    partOf(answers, sizeOf(answers).width > 1 ? { row: 0, column: place } : { row: place, column: 0 }),
    context,
  );
}

/** The search of XLOOKUP and XMATCH. */
function findPlace(
  value: Operand | undefined,
  block: Block,
  [matchMode, searchMode]: Operand[],
  context: Context,
): number {
  const wanted = toPlainValue(value, context);
  const [side, order] = [toInteger(matchMode, context), toInteger(searchMode ?? 1, context)];
  if (side === PATTERN_MATCH) throw CANNOT_COMPUTE;
  const isSorted = Math.abs(order) === 2;
  const isKnownMode = [-1, 0, 1].includes(side) || (side === WILDCARD_MATCH && !isSorted);
  if (!isList(block) || !isKnownMode || (!isSorted && Math.abs(order) !== 1)) throw WRONG_VALUE;

  const list = toMatrix(block, context);
  if (isSorted) return findNearestInSorted(list, wanted, side, order);
  if (Math.abs(side) === 1) return findNearest(list, wanted, side, order < 0);
  return findEqual(list, wanted, { wildcards: side === WILDCARD_MATCH, fromEnd: order < 0 });
}

function extendedLookup([value, cells, results, ifNotFound, ...modes]: Operand[], context: Context): Operand {
  const [keys, answers] = [toBlock(cells, context), toBlock(results, context)];
  const isUpright = sizeOf(keys).width === 1 && sizeOf(keys).height === sizeOf(answers).height;
  if (!isUpright && (sizeOf(keys).height > 1 || sizeOf(keys).width !== sizeOf(answers).width))
    return WRONG_VALUE;
  const place = findPlace(value, keys, modes, context);
  return place < 0
    ? (ifNotFound ?? NOT_AVAILABLE)
    : partOf(answers, isUpright ? { row: place } : { column: place });
}

export const LOOKUPS: Functions = {
  VLOOKUP: tableLookup('row', 'column'),
  HLOOKUP: tableLookup('column', 'row'),
  MATCH: { params: 'vav', call: match },
  LOOKUP: { params: 'va', call: lookup },
  XLOOKUP: { params: 'vaarv', call: extendedLookup },
  XMATCH: {
    params: 'vav',
    call: ([value, cells, ...modes], context) =>
      findPlace(value, toBlock(cells, context), modes, context) + 1 || NOT_AVAILABLE,
  },
};
