// DSUM and its kin. The library's read no decimal comma, and take a text to match only the whole cell.
import type { Conventions } from '../../locale/locale';
import { parseTypedValue } from '../../locale/typed-value';
import type { CellValue } from '../../model/values';
import { toMatrix, toPlainValue } from '../convert';
import { CANNOT_COMPUTE, Matrix, WRONG_NUMBER, WRONG_VALUE, type Context, type Operand } from '../operands';
import { criterionOf, type Criterion } from './criteria';
import type { Functions, PlainFunction } from './function';
import { aggregateNamed } from './subtotals';

/** The column with this heading, or -1. */
function columnNamed({ values, width }: Matrix, name: CellValue): number {
  const folded = (value: CellValue): CellValue => (typeof value === 'string' ? value.toLowerCase() : value);
  return name === null ? -1 : values.slice(0, width).map(folded).indexOf(folded(name));
}

/** Unlike in SUMIF, a text without a sign matches all that begins with it. */
function conditionOf(given: CellValue, conventions: Conventions): Criterion {
  const isBeginning =
    typeof given === 'string' && !/^[<>=]/.test(given) && parseTypedValue(given, conventions).value === given;
  return criterionOf(isBeginning ? `${given}*` : given, conventions);
}

/** Tells whether a row of the table meets all the conditions in one row of `criteria`. */
function rowTest(table: Matrix, criteria: Matrix, row: number, { book }: Context): (row: number) => boolean {
  const conditions = criteria.values.slice(0, criteria.width).flatMap((heading, index) => {
    const given = criteria.at(row, index);
    if (given === null || given === '') return [];
    const column = columnNamed(table, heading);
    // Under any other heading stands a formula, which Excel calculates anew for each row.
    if (column < 0) throw CANNOT_COMPUTE;
    return { column, ...conditionOf(given, book.conventions) };
  });
  return (record) => conditions.every(({ column, matches }) => matches(table.at(record, column)));
}

function rowsBelowHeadings({ height }: Matrix): number[] {
  return Array.from({ length: height - 1 }, (_, index) => index + 1);
}

/** Without a field, each matching row counts as 1. */
function matchingValues([cells, given, conditions]: Operand[], context: Context): CellValue[] {
  const [table, criteria] = [toMatrix(cells, context), toMatrix(conditions, context)];
  const field = toPlainValue(given, context);
  const column = typeof field === 'string' ? columnNamed(table, field) : Math.trunc(Number(field ?? 1)) - 1;
  if (column < 0 || column >= table.width || criteria.height < 2) throw WRONG_VALUE;
  const tests = rowsBelowHeadings(criteria).map((row) => rowTest(table, criteria, row, context));
  return rowsBelowHeadings(table)
    .filter((row) => tests.some((test) => test(row)))
    .map((row) => (field === null ? 1 : table.at(row, column)));
}

function overMatches(name: string): PlainFunction {
  return {
    params: 'rvr',
    call: (args, context) => {
      const values = [...matchingValues(args, context), null];
      return aggregateNamed(name).call([new Matrix(values.length, 1, values)], context);
    },
  };
}

export const DATABASES: Functions = {
  DAVERAGE: overMatches('AVERAGE'),
  DCOUNT: overMatches('COUNT'),
  DCOUNTA: overMatches('COUNTA'),
  DMAX: overMatches('MAX'),
  DMIN: overMatches('MIN'),
  DPRODUCT: overMatches('PRODUCT'),
  DSTDEV: overMatches('STDEV.S'),
  DSTDEVP: overMatches('STDEV.P'),
  DSUM: overMatches('SUM'),
  DVAR: overMatches('VAR.S'),
  DVARP: overMatches('VAR.P'),
  DGET: {
    params: 'rvr',
    call: (args, context) => {
      const [only = WRONG_VALUE, ...others] = matchingValues(args, context).filter((value) => value !== null);
      return others.length > 0 ? WRONG_NUMBER : only;
    },
  },
};
