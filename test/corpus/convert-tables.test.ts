// LibreOffice prints workbooks, we read the PDFs back, and LibreOffice's own view of both is compared.
import { readFileSync } from 'node:fs';
import { attribute, childElements, descendant, parsePart, type XmlElement } from '../../engine/src/ooxml/xml';
import { convertAll, everyNth, report } from './converting';
import { corpus } from './corpus';
import { libreOffice, popplerText } from './readers';

type Grid = string[][];

/** With a sheet on each page, no table is cut into pages that lie side by side. */
const ONE_PAGE_PER_SHEET = 'pdf:calc_pdf_Export:{"SinglePageSheets":{"type":"boolean","value":"true"}}';
const MAX_REPEATS = 60;
const MIN_TABLE_ROWS = 4;

const compact = (text: string) => text.replace(/\s/g, '');

/** What the cells of each sheet show. */
function gridsOf(flatSpreadsheet: string): Grid[] {
  const repeated = (parent: XmlElement, kind: string) =>
    childElements(parent).flatMap((one) =>
      Array<XmlElement>(Math.min(MAX_REPEATS, Number(attribute(one, `number-${kind}-repeated`) ?? 1))).fill(
        one,
      ),
    );
  const rowsOf = (parent: XmlElement): XmlElement[] =>
    repeated(parent, 'rows').flatMap((one) => (one.name === 'table:table-row' ? one : rowsOf(one)));
  const textOf = (cell: XmlElement) =>
    compact(
      childElements(cell, 'p')
        .map(({ text }) => text)
        .join(''),
    );
  const sheets = childElements(
    descendant(parsePart(readFileSync(flatSpreadsheet, 'utf8')), 'spreadsheet'),
    'table',
  );
  return sheets.map((sheet) => rowsOf(sheet).map((row) => repeated(row, 'columns').map(textOf)));
}

/** The workbook's first run of rows with several printed cells each, without its empty columns. */
function firstTable(grids: Grid[], printed: string): Grid | undefined {
  // A narrow column cuts its text off, and LibreOffice prints some truth values as 0 and 1.
  const isPrinted = (text = '') => text !== '' && printed.includes(text) && !/^(TRUE|FALSE)$/.test(text);
  let run: Grid = [];
  for (const row of grids.flatMap((grid) => [...grid, []])) {
    if (row.filter(isPrinted).length > 1) run.push(row);
    else if (run.length >= MIN_TABLE_ROWS) break;
    else run = [];
  }
  const columns = [
    ...new Set(run.flatMap((row) => row.flatMap((text, column) => (text ? column : [])))),
  ].sort((a, b) => a - b);
  return run.length > 0
    ? run.map((row) => columns.map((column) => (isPrinted(row[column]) ? row[column] : '')))
    : undefined;
}

/** The share of the table's cells that a grid has in their places, wherever in it the table starts. */
function shareInPlace(table: Grid, grids: Grid[]) {
  const cellsOf = (grid: Grid) =>
    grid.flatMap((cells, row) => cells.flatMap((text, column) => (text ? { text, row, column } : [])));
  const wanted = cellsOf(table).slice(0, 1000);
  let most = 0;
  for (const grid of grids) {
    const votes = new Map<string, number>();
    for (const found of cellsOf(grid)) {
      for (const { row, column } of wanted.filter(({ text }) => text === found.text)) {
        const offset = `${found.row - row} ${found.column - column}`;
        votes.set(offset, (votes.get(offset) ?? 0) + 1);
        most = Math.max(most, votes.get(offset));
      }
    }
  }
  return most / wanted.length;
}

test('PDF to Excel gets at least 90% of a printed table back in the right row and column', async () => {
  const workbooks = everyNth(
    corpus('xlsx').filter(({ password, path }) => !password && readFileSync(path).length < 100_000),
    3,
  );
  const paths = workbooks.map(({ path }) => path);
  const [printed, shown] = [libreOffice(paths, ONE_PAGE_PER_SHEET), libreOffice(paths, 'fods')];
  const pdfs = workbooks.flatMap(({ name }, index) => {
    const table = printed[index] && firstTable(gridsOf(shown[index]), compact(popplerText(printed[index])));
    return table ? { name, path: printed[index], table } : [];
  });

  const { converted, failed } = await convertAll(pdfs, 'xlsx');
  const results = libreOffice(
    converted.map(({ result }) => result),
    'fods',
  );
  const shares = converted.map(({ name, table }, index) => ({
    name,
    share: shareInPlace(table, gridsOf(results[index])),
  }));

  expect(
    report('Cells in place', [...shares, ...failed.map(({ name }) => ({ name, share: 0 }))]),
  ).toBeGreaterThanOrEqual(0.9);
});
