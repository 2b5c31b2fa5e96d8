// Keeping a table's part in step with its cells. Excel offers to repair a file in which they disagree.
import {
  applySplices,
  child,
  childElements,
  escapeXml,
  localName,
  parsePart,
  type Splice,
  type XmlElement,
} from '../../ooxml/xml';
import { ownText } from '../formulas/references';
import { withColumnsRenamed } from '../formulas/table-references';
import { shownText } from '../locale/display';
import { addressesIn, areaName, contains, overlaps, type Area } from '../model/address';
import { hasContent, newCell } from '../model/cell';
import { putCell } from '../model/changes';
import { cellAt, reservedAreas, styleIndexAt, tableAt, type Sheet, type Table } from '../model/sheet';
import { element, escapeText, prefixed, prefixOf, replacing, settingAttributes } from '../write/markup';
import { rewriteFormulas } from './rewrite-formulas';
import { rewriteXml } from './rewrite-xml';
import { fillCalculatedColumns, uniqueColumnName } from './table-lines';
import { changePart, type Target } from './target';

const MAX_COLUMN_NAME_LENGTH = 255;

/** To be called after the target's cells have changed. */
export async function syncTables(target: Target): Promise<void> {
  for (const table of target.sheet.attachments.tables) {
    const header = { ...table.area, bottom: table.area.top };
    if (table.headerRows > 0 && overlaps(header, target.area)) await syncHeader(target, table, header);
    const totals = { ...table.area, top: table.area.bottom };
    if (table.totalsRows > 0 && overlaps(totals, target.area)) await syncTotals(target, table);
  }
}

/** A header is plain text, and unlike the others. Formulas follow a column's new name. */
async function syncHeader(target: Target, table: Table, header: Area): Promise<void> {
  const { workbook, sheet, conventions, area } = target;
  const names = table.columns.map((name, index) =>
    header.left + index < area.left || header.left + index > area.right ? name : '',
  );
  for (const at of addressesIn(header)) {
    if (names[at.column - header.left]) continue;
    const style = styleIndexAt(sheet, at);
    const text = shownText(
      cellAt(sheet, at)?.value ?? null,
      workbook.styles.at(style).numberFormat,
      conventions,
    );
    const name = uniqueColumnName(text.slice(0, MAX_COLUMN_NAME_LENGTH), names, conventions);
    names[at.column - header.left] = name;
    putCell(workbook, sheet, at, newCell(name, style));
  }
  await rewriteFormulas(target, (text) => withColumnsRenamed(text, table, names));
  await changeColumns(target, table, (column, index) => {
    const name = escapeText(names[index] ?? '').replaceAll('\n', '_x000a_');
    return names[index] === table.columns[index] ? undefined : settingAttributes(column, { name });
  });
  target.calculator.forgetPrograms();
}

async function syncTotals(target: Target, table: Table): Promise<void> {
  await changeColumns(target, table, (column, index, source) => {
    const at = { row: table.area.bottom, column: table.area.left + index };
    if (!contains(target.area, at)) return undefined;
    const { value = null, formula } = cellAt(target.sheet, at) ?? {};
    const totalsRowLabel =
      formula || value === null ? undefined : escapeText(shownText(value, 0, target.conventions));
    const kept = (name: string): string =>
      childElements(column, name)
        .map(({ start, end }) => source.slice(start, end))
        .join('');
    const own = formula
      ? prefixed(element('totalsRowFormula', {}, escapeXml(ownText(formula))), prefixOf(column))
      : '';
    const attributes = { ...column.attributes, totalsRowLabel, totalsRowFunction: formula && 'custom' };
    return replacing(
      column,
      element(
        column.name,
        attributes,
        kept('calculatedColumnFormula') + own + kept('xmlColumnPr') + kept('extLst'),
      ),
    );
  });
}

function changeColumns(
  { workbook, sheet }: Target,
  table: Table,
  change: (column: XmlElement, index: number, source: string) => Splice | undefined,
): Promise<void> {
  return changePart(workbook, table.part, sheet, (source) => {
    const columns = childElements(child(parsePart(source), 'tableColumns'));
    return applySplices(
      source,
      columns.flatMap((column, index) => change(column, index, source) ?? []),
    );
  });
}

/** As in Excel, a table takes in the empty rows right below it when something is put there. */
export async function growTableInto(target: Target): Promise<void> {
  const { workbook, sheet, area, calculator } = target;
  const table = tableAt(sheet, { row: area.top - 1, column: area.left });
  if (!table || table.area.bottom !== area.top - 1 || table.totalsRows > 0 || sheet.setup.protection) return;
  const rows = { ...table.area, top: area.top, bottom: area.bottom };
  if (!isVacant(sheet, rows)) return;

  calculator.willChange(sheet, rows);
  calculator.willExtend(sheet, { ...table.area, top: table.area.bottom });
  const ref = areaName({ ...table.area, bottom: area.bottom });
  await changePart(workbook, table.part, sheet, (source) =>
    rewriteXml(source, (one) =>
      ['table', 'autoFilter'].includes(localName(one)) ? { attributes: { ref } } : undefined,
    ),
  );
  for (const at of addressesIn(rows))
    putCell(workbook, sheet, at, newCell(null, styleIndexAt(sheet, { ...at, row: table.area.bottom })));
  calculator.forgetPrograms();
  fillCalculatedColumns(target, rows);
}

function isVacant(sheet: Sheet, area: Area): boolean {
  return (
    !reservedAreas(sheet).some((other) => overlaps(other, area)) &&
    ![...addressesIn(area)].some((at) => hasContent(cellAt(sheet, at)))
  );
}
