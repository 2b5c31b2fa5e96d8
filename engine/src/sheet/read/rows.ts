import { FolioError } from '@folio/contract/errors';
import { areaAt, COLUMN_COUNT, columnOf, heightOf, parseArea, ROW_COUNT, widthOf } from '../model/address';
import type { Cell, Formula } from '../model/cell';
import { cellAt, forEachCell, type Row, type Sheet } from '../model/sheet';
import { CellError, DAYS_FROM_1900_TO_1904, type CellValue } from '../model/values';
import { isTrue, toNumber } from './attributes';
import { Scanner } from './scanner';
import { readCellText, unescapeText, type CellText } from './strings';

const MS_PER_DAY = 86_400_000;
const SERIAL_OF_1970 = 25_569;
/** A few bytes can claim a whole sheet for one formula's results. */
const MAX_ARRAY_RESULTS = 3_000_000;

/** A number, a shared string or nothing, as nearly every program spells it. One match is quicker than four tags. */
const USUAL_CELL = /<c r="([A-Z]+)\d+"(?: s="(\d+)")?(?: t="([ns])")?(?:\/>|><v>([\dE.+-]+)<\/v><\/c>)/y;

/** Where the rows of a sheet's part start and end. */
export function findRows(source: string): { start: number; end: number } | undefined {
  const scanner = new Scanner(source);
  while (scanner.next()) {
    if (scanner.name !== 'sheetData') continue;
    if (scanner.isSelfClosing) return undefined;
    const end = source.lastIndexOf('</', source.lastIndexOf('sheetData>'));
    if (end < scanner.end) throw new FolioError('fileCorrupt', 'A sheet ends among its rows.');
    return { start: scanner.end, end };
  }
  return undefined;
}

/** Fills a sheet's rows from its source. */
export class RowReader {
  private readonly scanner: Scanner;
  private readonly sharedFormulas = new Map<string | undefined, Formula>();
  private readonly arrayFormulas: Formula[] = [];
  // Rows and cells without an address follow the one before them.
  private row = -1;
  private column = -1;

  constructor(
    private readonly sheet: Sheet,
    private readonly strings: CellText[],
    private readonly uses1904Dates: boolean,
    start: number,
  ) {
    this.scanner = new Scanner(sheet.source, start);
  }

  read(): void {
    while (this.scanner.nextIn('sheetData')) if (this.scanner.name === 'row') this.readRow();
    for (const formula of this.arrayFormulas) this.linkResults(formula);
  }

  private readRow(): void {
    const { scanner, sheet } = this;
    this.row = checked((toNumber(scanner.attribute('r')) ?? this.row + 2) - 1, ROW_COUNT);
    this.column = -1;
    const earlier = sheet.rows[this.row];
    const row: Row = {
      cells: earlier?.cells ?? [],
      height: toNumber(scanner.attribute('ht')),
      hasFixedHeight: isTrue(scanner.attribute('customHeight')),
      isHidden: isTrue(scanner.attribute('hidden')),
      style: isTrue(scanner.attribute('customFormat')) ? toNumber(scanner.attribute('s')) : undefined,
      start: scanner.start,
      end: scanner.end,
      isChanged: earlier !== undefined,
    };
    sheet.rows[this.row] = row;
    if (scanner.isSelfClosing) return;
    this.readUsualCells(row);
    while (scanner.nextIn('row')) {
      if (scanner.name !== 'c') continue;
      const name = scanner.attribute('r');
      this.column = checked(name ? columnOf(name) : this.column + 1, COLUMN_COUNT);
      row.cells[this.column] = this.readCell();
      this.readUsualCells(row);
    }
    row.end = scanner.end;
    sheet.columnCount = Math.max(sheet.columnCount, row.cells.length);
  }

  private readUsualCells({ cells }: Row): void {
    for (let match = this.scanner.take(USUAL_CELL); match; match = this.scanner.take(USUAL_CELL)) {
      const { 1: letters = '', 2: style = 0, 3: type, 4: stored, index: origin } = match;
      const text = type === 's' ? this.sharedText(stored) : undefined;
      const value = text ? text.text : this.valueOf(stored, type);
      this.column = checked(columnOf(letters), COLUMN_COUNT);
      cells[this.column] = {
        value,
        style: Number(style),
        formula: undefined,
        runs: text?.runs,
        doubt: undefined,
        origin,
      };
    }
  }

  private readCell(): Cell {
    const { scanner } = this;
    const origin = scanner.start;
    const style = toNumber(scanner.attribute('s')) ?? 0;
    const type = scanner.attribute('t');
    const spills = scanner.attribute('cm') !== undefined;
    let stored: string | undefined;
    let text: CellText | undefined;
    let formula: Formula | undefined;
    let isLeftToExcel = false;
    const hasContent = !scanner.isSelfClosing;
    while (hasContent && scanner.nextIn('c')) {
      if (scanner.name === 'f') isLeftToExcel = isTrue(scanner.attribute('ca'));
      if (scanner.name === 'v') stored = scanner.text();
      else if (scanner.name === 'f') formula = this.readFormula(origin, spills);
      else if (scanner.name === 'is') text = readCellText(scanner);
    }
    if (type === 's' && stored) text = this.sharedText(stored);
    const value = text ? text.text : this.valueOf(stored, type);
    const doubt = formula && value === null ? 'outOfDate' : undefined;
    if (formula && doubt && isLeftToExcel) formula.trust = 'unreproducible';
    return { value, style, formula, runs: text?.runs, doubt, origin };
  }

  private sharedText(stored: string | undefined): CellText | undefined {
    return stored ? (this.strings[Number(stored)] ?? { text: '', runs: undefined }) : undefined;
  }

  private valueOf(stored: string | undefined, type: string | undefined): CellValue {
    if (stored === undefined) return null;
    if (type === 'str' || type === 'inlineStr') return unescapeText(stored);
    if (stored === '') return null;
    if (type === 'b') return isTrue(stored);
    if (type === 'e') return CellError.of(stored);
    return (type === 'd' ? this.serialOf(stored) : toNumber(stored)) ?? stored;
  }

  /** Strict files store dates and times as ISO 8601. */
  private serialOf(iso: string): number | undefined {
    const [, date, time = '00:00'] = /^(\d{4}-\d\d-\d\d)?T?(\d\d:[\d:.]+)?/.exec(iso) ?? [];
    const days = Date.parse(`${date ?? '1970-01-01'}T${time}Z`) / MS_PER_DAY;
    if (Number.isNaN(days)) return undefined;
    return date ? days + SERIAL_OF_1970 - (this.uses1904Dates ? DAYS_FROM_1900_TO_1904 : 0) : days;
  }

  private readFormula(origin: number, spills: boolean): Formula | undefined {
    const { scanner, sheet, row, column } = this;
    const type = scanner.attribute('t');
    const ownText = unescapeText(scanner.text());
    const first =
      type === 'shared' && !ownText ? this.sharedFormulas.get(scanner.attribute('si')) : undefined;
    if (!ownText && !first && type !== 'dataTable') return undefined;

    const kind = kindOf(type, spills);
    const home = first?.home ?? { row, column };
    const results = kind === 'plain' ? undefined : (parseArea(scanner.attribute('ref')) ?? areaAt(home));
    if (results && heightOf(results) * widthOf(results) > MAX_ARRAY_RESULTS)
      throw new FolioError('fileCorrupt', 'An array formula claims millions of cells.');
    const formula: Formula = {
      sheet,
      row,
      column,
      text: first?.text ?? ownText,
      home,
      kind,
      results,
      trust: 'unchecked',
      origin,
    };
    if (type === 'shared' && ownText) this.sharedFormulas.set(scanner.attribute('si'), formula);
    if (results) this.arrayFormulas.push(formula);
    return formula;
  }

  private linkResults(formula: Formula): void {
    const { sheet } = this;
    const doubt = cellAt(sheet, formula)?.doubt;
    const link = (cell: Cell, row: number, column: number): void => {
      if (!cell.formula) sheet.rows[row]?.cells.splice(column, 1, { ...cell, formula, doubt });
    };
    forEachCell(sheet, link, formula.results);
  }
}

function kindOf(type: string | undefined, spills: boolean): Formula['kind'] {
  if (type === 'array') return spills ? 'spill' : 'array';
  return type === 'dataTable' ? type : 'plain';
}

function checked(index: number, count: number): number {
  if (Number.isInteger(index) && index >= 0 && index < count) return index;
  throw new FolioError('fileCorrupt', 'A cell lies outside the sheet.');
}
