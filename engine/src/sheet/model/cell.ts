import type { Address, Area } from './address';
import type { Sheet } from './sheet';
import type { CellValue } from './values';

export const MAX_TEXT_LENGTH = 32_767;

/** A stretch of a cell's text. `properties` is its `<rPr>` element, or empty for the cell's own font. */
export interface Run {
  text: string;
  properties: string;
}

/** A formula in its place. One that moves or changes is replaced by a new one. */
export interface Formula extends Readonly<Address> {
  readonly sheet: Sheet;
  /** Without "=", as a file spells it for the cell at `home`. */
  readonly text: string;
  /** The formula's own cell, or the first cell of a shared formula. */
  readonly home: Address;
  /** An array formula fills a fixed area, and a spilling one as much as its result needs. */
  readonly kind: 'plain' | 'array' | 'spill' | 'dataTable';
  /** The cells that hold its results, unless it is plain. */
  results: Area | undefined;
  /** Whether we get the result that the file held for it. A formula that was typed here is trusted. */
  trust: 'unchecked' | 'trusted' | 'unreproducible';
  /** Where its cell stands in the sheet's source, if it is as the file has it. */
  readonly origin: number | undefined;
}

export interface Cell {
  readonly value: CellValue;
  readonly style: number;
  /** Every cell among a formula's `results` names that formula. */
  readonly formula: Formula | undefined;
  /** Set for text in several fonts. */
  readonly runs: Run[] | undefined;
  /** Why a formula's value is not to be relied on. */
  readonly doubt: 'outOfDate' | 'circular' | undefined;
  /** Where the cell stands in the sheet's source, for as long as its content is the file's. */
  readonly origin: number | undefined;
}

export function newCell(value: CellValue, style: number, formula?: Formula): Cell {
  return { value, style, formula, runs: undefined, doubt: undefined, origin: undefined };
}

/** The formula that was entered in this very cell. */
export function ownFormula(cell: Cell | undefined, { row, column }: Address): Formula | undefined {
  const formula = cell?.formula;
  return formula?.row === row && formula.column === column ? formula : undefined;
}

export function hasContent(cell: Cell | undefined): boolean {
  return cell !== undefined && (cell.value !== null || cell.formula !== undefined);
}

export function newFormula(sheet: Sheet, { row, column }: Address, text: string): Formula {
  return {
    sheet,
    row,
    column,
    text,
    home: { row, column },
    kind: 'plain',
    results: undefined,
    trust: 'trusted',
    origin: undefined,
  };
}
