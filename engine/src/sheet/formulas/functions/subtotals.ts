import { forEachCell, isFiltered } from '../../model/sheet';
import { CellError, type CellValue } from '../../model/values';
import { dereferenced, forEachPlace, toInteger, toMatrix } from '../convert';
import { referencesIn } from '../locate';
import { Matrix, WRONG_VALUE, type Context, type Operand } from '../operands';
import { AGGREGATES } from './aggregates';
import type { Functions, PlainFunction } from './function';
import { loadedLibrary } from './lazy-library';

/** By the number that SUBTOTAL and AGGREGATE take, from 1. */
const OVER_ALL =
  'AVERAGE COUNT COUNTA MAX MIN PRODUCT STDEV.S STDEV.P SUM VAR.S VAR.P MEDIAN MODE.SNGL'.split(' ');
const WITH_RANK = 'LARGE SMALL PERCENTILE.INC QUARTILE.INC PERCENTILE.EXC QUARTILE.EXC'.split(' ');
const SUBTOTAL_KINDS = 11;
const WITHOUT_HIDDEN_ROWS = 100;

interface Omissions {
  hiddenRows: boolean;
  filteredRows: boolean;
  errors: boolean;
  subtotals: boolean;
}

function aggregateNumbered(number: number): PlainFunction {
  return aggregateNamed([...OVER_ALL, ...WITH_RANK][number - 1] ?? '');
}

export function aggregateNamed(name: string): PlainFunction {
  const found = AGGREGATES[name] ?? loadedLibrary().libraryFunction(name);
  if (!found) throw WRONG_VALUE;
  return found;
}

function collect(args: Operand[], omit: Omissions, context: Context): Matrix {
  const collected = args.flatMap((arg) => {
    const references = referencesIn(arg);
    if (references.length === 0) return toMatrix(arg, context).values;
    const values: CellValue[] = [];
    for (const { sheet, area } of references) {
      const omitsHidden = omit.hiddenRows || (omit.filteredRows && isFiltered(sheet));
      forEachCell(
        sheet,
        ({ formula }, row, column) => {
          if (omitsHidden && sheet.rows[row]?.isHidden) return;
          if (omit.subtotals && formula && /\b(SUBTOTAL|AGGREGATE)\(/i.test(formula.text)) return;
          values.push(context.book.valueAt(sheet, row, column));
        },
        area,
      );
    }
    return values;
  });
  const kept = [...collected.filter((value) => !omit.errors || !(value instanceof CellError)), null];
  return new Matrix(kept.length, 1, kept);
}

function subtotal([kind, ...cells]: Operand[], context: Context): Operand {
  const given = toInteger(kind, context);
  const hiddenRows = given > WITHOUT_HIDDEN_ROWS;
  const number = hiddenRows ? given - WITHOUT_HIDDEN_ROWS : given;
  if (number > SUBTOTAL_KINDS) return WRONG_VALUE;
  const omit = { hiddenRows, filteredRows: true, errors: false, subtotals: true };
  return aggregateNumbered(number).call([collect(cells, omit, context)], context);
}

function aggregate([kind, option, ...rest]: Operand[], context: Context): Operand {
  const [number, flags] = [toInteger(kind, context), toInteger(option, context)];
  if (flags < 0 || flags > 7) return WRONG_VALUE;
  const omit = {
    hiddenRows: (flags & 1) !== 0,
    filteredRows: false,
    errors: (flags & 2) !== 0,
    subtotals: flags < 4,
  };
  const { call } = aggregateNumbered(number);
  if (number <= OVER_ALL.length) {
    return rest.every((arg) => referencesIn(arg).length > 0)
      ? call([collect(rest, omit, context)], context)
      : WRONG_VALUE;
  }

  const [cells, rank] = rest;
  if (cells === undefined || rank === undefined || rest.length > 2) return WRONG_VALUE;
  const values = collect([cells], omit, context);
  const ranks = dereferenced(rank, context);
  if (!(ranks instanceof Matrix)) return call([values, ranks], context);
  return forEachPlace([ranks], context, (row, column) => call([values, ranks.at(row, column)], context));
}

export const SUBTOTALS: Functions = {
  SUBTOTAL: { params: 'vr', ignoresText: true, call: subtotal },
  AGGREGATE: { params: 'vvar', ignoresText: true, call: aggregate },
};
