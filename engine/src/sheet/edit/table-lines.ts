// What inserting and deleting rows and columns means for tables.
import { FolioError } from '@folio/contract/errors';
import { applySplices, child, childElements, parsePart } from '../../ooxml/xml';
import { copiedText } from '../formulas/references';
import { withColumnsRenamed } from '../formulas/table-references';
import { isGerman, type Conventions } from '../locale/locale';
import { addressesIn, intersection, type Address, type Area } from '../model/address';
import { hasContent, newCell, newFormula } from '../model/cell';
import { putCell } from '../model/changes';
import { cellAt, dataAreaOf, styleIndexAt, type Sheet } from '../model/sheet';
import { numberOf } from '../read/attributes';
import { element, escapeText, prefixed, prefixOf, replacing } from '../write/markup';
import { rewriteFormulas } from './rewrite-formulas';
import type { Shift } from './shift';
import { changePart, type Target } from './target';

/** A table keeps its header, its totals and some data. One that a query fills keeps its columns too. */
export function requireTablesSurvive(sheet: Sheet, shift: Shift): void {
  for (const table of sheet.attachments.tables) {
    const { area, headerRows, totalsRows } = table;
    const losesEnd =
      (headerRows > 0 && shift.isDeleted(area.top)) || (totalsRows > 0 && shift.isDeleted(area.bottom));
    const isHarmed = shift.lines === 'rows' ? losesEnd : table.isFromQuery && shift.cutsInto(area);
    if (isHarmed || !shift.area(dataAreaOf(table)))
      throw new FolioError('wouldBreakTable', undefined, { name: table.name });
  }
}

/** A name for a table's column that none of the others has. */
export function uniqueColumnName(wanted: string, others: string[], conventions: Conventions): string {
  const taken = new Set(others.map((other) => other.toLowerCase()));
  const stem = wanted || (isGerman(conventions) ? 'Spalte' : 'Column');
  let name = wanted || `${stem}1`;
  for (let number = 2; taken.has(name.toLowerCase()); number++) name = `${stem}${number}`;
  return name;
}

/** Adds or removes the columns of the tables that a shift cuts into, and gives the headers that new ones need. */
export async function changeTableColumns(
  target: Target,
  shift: Shift,
): Promise<{ at: Address; name: string }[]> {
  const { workbook, sheet, conventions } = target;
  const headers: { at: Address; name: string }[] = [];
  for (const table of sheet.attachments.tables.filter(
    ({ area }) => shift.lines === 'columns' && shift.cutsInto(area),
  )) {
    const { left, top } = table.area;
    const added: string[] = [];
    while (!shift.deletes && added.length < shift.count)
      added.push(uniqueColumnName('', [...table.columns, ...added], conventions));
    if (table.headerRows > 0)
      headers.push(...added.map((name, index) => ({ at: { row: top, column: shift.at + index }, name })));
    const kept = table.columns.map((name, index) => (shift.isDeleted(left + index) ? undefined : name));
    if (shift.deletes) await rewriteFormulas(target, (text) => withColumnsRenamed(text, table, kept));
    await changePart(workbook, table.part, sheet, (source) =>
      withColumns(source, kept, shift.at - left, added),
    );
  }
  return headers;
}

function withColumns(source: string, kept: (string | undefined)[], place: number, added: string[]): string {
  const list = child(parsePart(source), 'tableColumns');
  if (!list) return source;
  const columns = childElements(list);
  const lastId = Math.max(...columns.map((column) => numberOf(column, 'id') ?? 0));
  const fresh = added.map((name, index) =>
    prefixed(element('tableColumn', { id: lastId + index + 1, name: escapeText(name) }), prefixOf(list)),
  );
  const all = columns
    .filter((_, index) => kept[index] !== undefined)
    .map(({ start, end }) => source.slice(start, end))
    .toSpliced(Math.max(0, place), 0, ...fresh);
  return applySplices(source, [replacing(list, element(list.name, { count: all.length }, all.join('')))]);
}

/** New rows of a table get the formulas of its calculated columns. */
export function fillCalculatedColumns({ workbook, sheet, calculator }: Target, rows: Area): void {
  for (const table of sheet.attachments.tables) {
    const data = dataAreaOf(table);
    const fresh = intersection(data, rows);
    for (const at of fresh ? addressesIn(fresh) : []) {
      const text = table.columnFormulas[at.column - data.left];
      if (!text || hasContent(cellAt(sheet, at))) continue;
      const formula = newFormula(sheet, at, copiedText(text, { ...at, row: data.top }, at));
      putCell(workbook, sheet, at, newCell(null, styleIndexAt(sheet, at), formula));
      calculator.added(formula);
    }
  }
}
