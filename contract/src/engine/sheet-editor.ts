import type { Call, Engine, EngineEvent, NoParams } from './define';
import type { EditorCalls } from './editor';
import type { CellArea, GridSelection } from './sheet-grid';
import type { ViewerCalls } from './viewer';

/** Cells of a sheet. Sheets count from 0, hidden ones too. */
export interface CellRange {
  sheet: number;
  area: CellArea;
}

export const NUMBER_STYLES = ['general', 'number', 'currency', 'percent', 'date', 'time', 'text'] as const;
export type NumberStyle = (typeof NUMBER_STYLES)[number];

export const BORDER_STYLES = ['all', 'outside', 'top', 'bottom', 'doubleBottom', 'none'] as const;
export type BorderStyle = (typeof BORDER_STYLES)[number];

/** Colours are like "#1F4E79". `null` is the automatic text colour, or no fill. */
interface CellFormat {
  fontName: string;
  fontSize: number;
  bold: boolean;
  italic: boolean;
  underline: boolean;
  strike: boolean;
  color: string | null;
  fill: string | null;
  /** "general", "left", "center" or "right", and "top", "center" or "bottom". Files have a few more. */
  horizontal: string;
  vertical: string;
  wraps: boolean;
  numberStyle: NumberStyle;
  decimals: number;
}

export interface FormatChange extends Partial<CellFormat> {
  borders?: BorderStyle;
}

export type SheetEdit =
  /** Into the range's first cell, as it was typed. */
  | { kind: 'enter'; text: string }
  | { kind: 'clear' | 'fillDown' | 'merge' | 'unmerge' }
  | { kind: 'format'; change: FormatChange }
  /** In digits of the workbook's normal font. */
  | { kind: 'columnWidth'; width: number }
  /** As many as the range has. New ones go before it. */
  | { kind: 'insert' | 'delete'; lines: 'rows' | 'columns' }
  /** What the phone's clipboard holds. */
  | { kind: 'paste'; text: string }
  | { kind: 'addSheet' | 'renameSheet'; name: string };

export interface EditOutcome {
  /** Set when the workbook has a rule against what was entered. It has the author's message, if there is one. */
  brokenRule?: { message: string };
}

/** The first of the selected cells. */
export interface ActiveCell {
  name: string;
  /** What one would type to get it. */
  input: string;
  format: CellFormat;
  columnWidth: number;
  lock?: 'sheetProtected' | 'pivotLocked' | 'partOfArray' | 'notAWorksheet';
  /** Those of its validation list. */
  choices: { label: string; input: string }[];
}

export interface SheetEditorState {
  sheets: { index: number; name: string; isHidden: boolean; isWorksheet: boolean }[];
  range: CellRange;
  selection: GridSelection;
  cell: ActiveCell;
  hasMergedCells: boolean;
  canUndo: boolean;
  canRedo: boolean;
  /** What stands between a function's arguments. */
  listSeparator: string;
}

export interface SheetEditorCalls extends EditorCalls, Pick<ViewerCalls, 'find' | 'findNext'> {
  state: Call<NoParams, SheetEditorState>;
  edit: Call<{ range: CellRange; edit: SheetEdit }, EditOutcome>;
  undo: Call<NoParams>;
  redo: Call<NoParams>;
  /** Without an area, the sheet shows as it was left. */
  select: Call<{ sheet: number; area?: CellArea }>;
  selectBelow: Call<CellRange>;
  /** Gives the cells as text for the clipboard. Cells that are cut move when that text is pasted here. */
  copy: Call<{ range: CellRange; cuts: boolean }, string>;
  /** The column width that shows all of a range's columns' content. */
  fittingWidth: Call<CellRange, number>;
}

export const sheetEditorEngine: Engine<SheetEditorCalls> = { name: 'sheet-editor', runsIn: 'page' };

export const sheetEditorChanged: EngineEvent<SheetEditorState> = { name: 'sheetEditorChanged' };

/** Cells that the user has touched, as a formula names them: "B2:B9", and from another sheet with "Prices!" before. */
export interface TouchedCells {
  sheet: number;
  name: string;
  sheetPrefix: string;
  /** A tap on what was selected already. */
  isRepeated: boolean;
}

export const cellsTouched: EngineEvent<TouchedCells> = { name: 'cellsTouched' };

const MAX_SHEET_NAME_LENGTH = 31;

export function sheetNameFault(
  name: string,
  otherNames: string[],
): 'sheetNameInvalid' | 'sheetNameTaken' | undefined {
  if (!name.trim() || name.length > MAX_SHEET_NAME_LENGTH || /[\\/?*[\]:\p{Cc}]|^'|'$/u.test(name))
    return 'sheetNameInvalid';
  // Excel keeps "History" for its list of changes.
  const isTaken = [...otherNames, 'History'].some((other) => other.toLowerCase() === name.toLowerCase());
  return isTaken ? 'sheetNameTaken' : undefined;
}
