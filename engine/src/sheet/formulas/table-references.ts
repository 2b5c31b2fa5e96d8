import { parseStructRef, stringifyStructRef, tokenize, tokenTypes } from '@borgar/fx/xlsx';
import { tableAt, type Table } from '../model/sheet';
import type { Workbook } from '../model/workbook';
import { tableNamed } from './locate';
import type { Place } from './operands';

const isSameName = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase();

/** A typed reference like [@Price] in the long form that files hold. Gives nothing if there is no such column. */
export function storedTableReference(workbook: Workbook, place: Place, typed: string): string | undefined {
  const reference = parseStructRef(typed);
  const table = reference?.table ? tableNamed(workbook, reference.table)?.table : tableAt(place.sheet, place);
  const isKnown = (column: string): boolean =>
    table?.columns.some((known) => isSameName(known, column)) === true;
  if (!reference || !table || !(reference.columns ?? []).every(isKnown)) return undefined;
  return stringifyStructRef({ ...reference, table: table.name }, { thisRow: true });
}

/** `newNames` has what each of the table's columns is called now, and nothing for one that is gone. */
export function withColumnsRenamed(text: string, table: Table, newNames: (string | undefined)[]): string {
  if (!text.includes('[')) return text;
  const rewritten = tokenize(text).map(({ type, value }) => {
    const reference = type === tokenTypes.REF_STRUCT ? parseStructRef(value) : undefined;
    if (
      !reference?.columns?.length ||
      reference.workbookName ||
      !isSameName(reference.table ?? '', table.name)
    )
      return value;
    const ends = reference.columns.map((column) =>
      table.columns.findIndex((known) => isSameName(known, column)),
    );
    if (ends.every((index) => newNames[index] === table.columns[index])) return value;
    const left = newNames
      .slice(Math.min(...ends), Math.max(...ends) + 1)
      .filter((name) => name !== undefined);
    const columns = left.filter((_, index) => index === 0 || index === left.length - 1);
    return columns.length > 0 ? stringifyStructRef({ ...reference, columns }, { thisRow: true }) : '#REF!';
  });
  return rewritten.join('');
}
