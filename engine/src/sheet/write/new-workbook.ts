import { PackageEdits, XML_DECLARATION } from '../../ooxml/package-edits';
import type { Bytes } from '../../page/context';
import type { TypedValue } from '../locale/typed-value';
import { areaName, cellName, type Area } from '../model/address';
import { constantContent } from './cell-content';
import { element, escapeText } from './markup';
import { BLANK_STYLES, StyleSheet, type StyleChange } from './style-sheet';

const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
export const SPREADSHEET_TYPES = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const WORKBOOK_PART = 'xl/workbook.xml';
const STYLES_PART = 'xl/styles.xml';

/** Text is always text, even where it starts with "=". */
export type NewCell = TypedValue & StyleChange;

export interface NewSheet {
  /** At most 31 characters, none of `\ / ? * [ ] :`, and unlike the others. */
  name: string;
  rows: (NewCell | undefined)[][];
  /** In digits. */
  columnWidths?: number[];
  merges?: Area[];
}

/** The zip of a new workbook. */
export async function newWorkbook(sheets: NewSheet[]): Promise<Bytes> {
  const edits = await PackageEdits.ofNewPackage();
  const addPart = (part: string, kind: string, xml: string): void =>
    edits.addPart(part, XML_DECLARATION + xml, `${SPREADSHEET_TYPES}.${kind}+xml`);

  const styles = new StyleSheet(BLANK_STYLES);
  const entries = sheets.map((sheet, index) => {
    const part = `xl/worksheets/sheet${index + 1}.xml`;
    addPart(part, 'worksheet', sheetXml(sheet, styles));
    const id = edits.relate(WORKBOOK_PART, 'worksheet', part);
    return element('sheet', { name: escapeText(sheet.name), sheetId: index + 1, 'r:id': id });
  });
  addPart(STYLES_PART, 'styles', styles.toXml());
  edits.relate(WORKBOOK_PART, 'styles', STYLES_PART);

  const namespaces = { xmlns: SPREADSHEET_NAMESPACE, 'xmlns:r': RELATIONSHIPS };
  const list = element('sheets', {}, entries.join(''));
  addPart(WORKBOOK_PART, 'sheet.main', element('workbook', namespaces, list));
  edits.relate('', 'officeDocument', WORKBOOK_PART);
  return edits.zip();
}

function sheetXml({ rows, columnWidths = [], merges = [] }: NewSheet, styles: StyleSheet): string {
  const cellXml = ({ value, ...style }: NewCell, row: number, column: number): string => {
    const { type, xml } = constantContent(value === '' ? null : value);
    return `<c r="${cellName({ row, column })}" s="${styles.changed(0, style)}"${type}>${xml}</c>`;
  };
  const rowsXml = rows.map((cells, row) =>
    element(
      'row',
      { r: row + 1 },
      cells.map((cell, column) => (cell ? cellXml(cell, row, column) : '')).join(''),
    ),
  );
  const columns = columnWidths.map((width, index) =>
    element('col', { min: index + 1, max: index + 1, width, customWidth: 1 }),
  );
  const merged = merges.map((merge) => element('mergeCell', { ref: areaName(merge) }));
  const list = (name: string, items: string[]): string =>
    items.length > 0 ? element(name, {}, items.join('')) : '';
  // Without this, LibreOffice doesn't let a row grow for text that wraps.
  const rowDefaults = element('sheetFormatPr', { defaultRowHeight: 15 });
  const content =
    rowDefaults +
    list('cols', columns) +
    element('sheetData', {}, rowsXml.join('')) +
    list('mergeCells', merged);
  return element('worksheet', { xmlns: SPREADSHEET_NAMESPACE }, content);
}
