import { writeZip } from '../../ooxml/zip';
import type { Bytes } from '../../page/context';
import type { TypedValue } from '../locale/typed-value';
import { areaName, cellName, type Area } from '../model/address';
import { constantContent } from './cell-content';
import { element, escapeText } from './markup';
import { BLANK_STYLES, StyleSheet, type StyleChange } from './style-sheet';

const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
export const SPREADSHEET_TYPES = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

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
export function newWorkbook(sheets: NewSheet[]): Promise<Bytes> {
  const styles = new StyleSheet(BLANK_STYLES);
  const related = [
    ...sheets.map((sheet, index) => ({
      kind: 'worksheet',
      path: `worksheets/sheet${index + 1}.xml`,
      xml: sheetXml(sheet, styles),
    })),
    { kind: 'styles', path: 'styles.xml', xml: styles.toXml() },
  ];
  const entries = sheets.map(({ name }, index) =>
    element('sheet', { name: escapeText(name), sheetId: index + 1, 'r:id': `rId${index + 1}` }),
  );
  const namespaces = { xmlns: SPREADSHEET_NAMESPACE, 'xmlns:r': RELATIONSHIPS };
  const main = {
    kind: 'sheet.main',
    path: 'workbook.xml',
    xml: element('workbook', namespaces, element('sheets', {}, entries.join(''))),
  };
  const parts: [string, string][] = [
    ['[Content_Types].xml', contentTypesXml([main, ...related])],
    ['_rels/.rels', relationshipsXml([{ kind: 'officeDocument', path: 'xl/workbook.xml' }])],
    ['xl/_rels/workbook.xml.rels', relationshipsXml(related)],
    ...[main, ...related].map(({ path, xml }): [string, string] => [`xl/${path}`, xml]),
  ];
  return writeZip(parts.map(([name, xml]) => [name, DECLARATION + xml]));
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

function relationshipsXml(targets: { kind: string; path: string }[]): string {
  const entries = targets.map(({ kind, path }, index) =>
    element('Relationship', { Id: `rId${index + 1}`, Type: `${RELATIONSHIPS}/${kind}`, Target: path }),
  );
  return element('Relationships', { xmlns: `${PACKAGE}/relationships` }, entries.join(''));
}

function contentTypesXml(parts: { kind: string; path: string }[]): string {
  const entries = [
    element('Default', {
      Extension: 'rels',
      ContentType: 'application/vnd.openxmlformats-package.relationships+xml',
    }),
    element('Default', { Extension: 'xml', ContentType: 'application/xml' }),
    ...parts.map(({ kind, path }) =>
      element('Override', { PartName: `/xl/${path}`, ContentType: `${SPREADSHEET_TYPES}.${kind}+xml` }),
    ),
  ];
  return element('Types', { xmlns: `${PACKAGE}/content-types` }, entries.join(''));
}
