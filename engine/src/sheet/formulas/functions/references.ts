import { isReference, tokenize, translateFormulaToA1 } from '@borgar/fx/xlsx';
import { areaAt, bounds, cellName, columnName, cornerOf, covers, WHOLE_SHEET } from '../../model/address';
import { ownFormula } from '../../model/cell';
import { cellAt } from '../../model/sheet';
import { sheetNamed } from '../../model/workbook';
import { typedFormula } from '../../locale/formula-text';
import {
  intersected,
  partOf,
  sizeOf,
  toBlock,
  toBoolean,
  toInteger,
  toReference,
  toText,
  toValue,
} from '../convert';
import { referencesIn } from '../locate';
import {
  CANNOT_COMPUTE,
  Matrix,
  NOT_AVAILABLE,
  Reference,
  Union,
  WRONG_REFERENCE,
  WRONG_VALUE,
  type Context,
  type Operand,
} from '../operands';
import type { Functions, PlainFunction } from './function';

/** Excel reads "A01" as A1. */
const LEADING_ZEROS = /(?<=(^|[!:])[$a-z]{0,5})0+(?=\d+(:[^!]*)?$)/gi;

function index(args: Operand[], context: Context): Operand {
  const [cells, first, second, areaNumber] = args;
  const areas = cells instanceof Union ? cells.parts : [toBlock(cells, context)];
  const block = areas[toInteger(areaNumber ?? 1, context) - 1];
  if (!block) return WRONG_REFERENCE;
  const { height, width } = sizeOf(block);
  const isAlongRow = height === 1 && args.length === 2;
  const row = isAlongRow ? 0 : toInteger(first, context);
  const column = toInteger(isAlongRow ? first : second, context);
  if (row < 0 || column < 0) return WRONG_VALUE;
  const lacksColumn = args.length === 2 && height > 1 && width > 1 && block instanceof Reference;
  if (row > height || column > width || lacksColumn) return WRONG_REFERENCE;
  const part = partOf(block, {
    row: row > 0 ? row - 1 : undefined,
    column: column > 0 ? column - 1 : undefined,
  });
  return part instanceof Matrix && part.values.length === 1 ? part.at(0, 0) : part;
}

function offset([cells, down, across, newHeight, newWidth]: Operand[], context: Context): Operand {
  const reference = toReference(cells);
  const row = reference.area.top + toInteger(down, context);
  const column = reference.area.left + toInteger(across, context);
  const height = toInteger(newHeight ?? sizeOf(reference).height, context);
  const width = toInteger(newWidth ?? sizeOf(reference).width, context);
  const farCorner = { row: row + height - Math.sign(height), column: column + width - Math.sign(width) };
  const area = bounds(areaAt({ row, column }), areaAt(farCorner));
  return height !== 0 && width !== 0 && covers(WHOLE_SHEET, area)
    ? new Reference(reference.sheet, area)
    : WRONG_REFERENCE;
}

function indirect([address, isA1 = true]: Operand[], context: Context): Operand {
  const given = toText(address, context).trim().replace(LEADING_ZEROS, '');
  const r1c1 = !toBoolean(isA1, context);
  const tokens = tokenize(given, { r1c1 });
  if (
    tokens.length === 0 ||
    !tokens.every((token, at) => (at % 2 === 0 ? isReference(token) : token.value === ':')) ||
    given.endsWith(':')
  ) {
    return WRONG_REFERENCE;
  }
  const text = r1c1 ? translateFormulaToA1(given, cellName(context)) : given;
  const target = context.book.prepare(text, context.sheet, context)(context);
  return target instanceof Reference ? target : WRONG_REFERENCE;
}

function position(direction: 'row' | 'column'): PlainFunction {
  return {
    params: 'r',
    ignoresText: true,
    keepsShape: true,
    call: ([cells], context) => {
      if (cells === undefined) return context[direction] + 1;
      const reference = toReference(cells);
      const first = cornerOf(reference.area)[direction] + 1;
      const height = direction === 'row' ? context.book.usefulHeight(sizeOf(reference).height) : 1;
      const width = direction === 'column' ? sizeOf(reference).width : 1;
      return height * width === 1 ? first : Matrix.from(height, width, (row, column) => first + row + column);
    },
  };
}

/** A1# */
function spilledArea([cell]: Operand[], context: Context): Operand {
  const { sheet, area } = toReference(cell);
  // Reading the cell brings the size of its results up to date.
  toValue(cell, context);
  const formula = ownFormula(cellAt(sheet, cornerOf(area)), cornerOf(area));
  return formula ? new Reference(sheet, formula.results ?? area) : WRONG_REFERENCE;
}

function cellInformation([kind, cells]: Operand[], context: Context): Operand {
  if (cells === undefined) throw CANNOT_COMPUTE;
  const { sheet, area } = toReference(cells);
  const asked = toText(kind, context).toLowerCase();
  if (asked === 'row') return area.top + 1;
  if (asked === 'col') return area.left + 1;
  if (asked === 'contents') return toValue(cells, context);
  if (asked === 'address' && sheet === context.sheet) return `$${columnName(area.left)}$${area.top + 1}`;
  throw CANNOT_COMPUTE;
}

function sheetNumber([which]: Operand[], context: Context): Operand {
  const { workbook } = context.book;
  const sheet =
    which === undefined
      ? context.sheet
      : (referencesIn(which)[0]?.sheet ?? sheetNamed(workbook, toText(which, context)));
  return sheet ? workbook.sheets.indexOf(sheet) + 1 : NOT_AVAILABLE;
}

function formulaText([cells]: Operand[], context: Context): Operand {
  const { sheet, area } = toReference(cells);
  const formula = cellAt(sheet, cornerOf(area))?.formula;
  if (!formula) return NOT_AVAILABLE;
  const text = typedFormula(formula, context.book.conventions);
  return formula.kind === 'array' ? `{${text}}` : text;
}

/** It asks where cells are or what kind they are, and not what their text says. */
const about = (call: PlainFunction['call'], params = 'r'): PlainFunction => ({
  params,
  ignoresText: true,
  call,
});

export const REFERENCES: Functions = {
  INDEX: { params: 'av', call: index },
  OFFSET: { params: 'rv', givesMany: true, readsAnywhere: true, call: offset },
  INDIRECT: { params: 'v', givesMany: true, readsAnywhere: true, call: indirect },
  ROW: position('row'),
  COLUMN: position('column'),
  ROWS: about(([cells], context) => sizeOf(toBlock(cells, context)).height, 'a'),
  COLUMNS: about(([cells], context) => sizeOf(toBlock(cells, context)).width, 'a'),
  AREAS: about(([cells]) => (cells instanceof Union ? cells.parts : [toReference(cells)]).length),
  ISREF: about(([value]) => referencesIn(value).length > 0),
  ISFORMULA: about(
    ([cells]) => cellAt(toReference(cells).sheet, cornerOf(toReference(cells).area))?.formula !== undefined,
  ),
  FORMULATEXT: about(formulaText),
  SHEET: about(sheetNumber),
  SHEETS: {
    ...about(([cells], { book }) =>
      cells === undefined ? book.workbook.sheets.length : referencesIn(cells).length || NOT_AVAILABLE,
    ),
    readsAnywhere: true,
  },
  CELL: { params: 'vr', call: cellInformation },
  SINGLE: { params: 'r', call: ([value = null], context) => toValue(intersected(value, context), context) },
  ANCHORARRAY: { params: 'r', givesMany: true, call: spilledArea },
};
