import type { Call, Engine } from './define';
import type { DocumentFile, OutputFolder, WrittenDocument } from './files';

/** Dates are serial numbers, errors are like "#N/A", and `null` is a result that Folio can't compute. */
export type FormulaResult = [cell: string, value: number | string | boolean | null];

export interface SheetCalls {
  newWorkbook: Call<{ sheetName: string; out: OutputFolder }, WrittenDocument>;
  /** Every formula's result, calculated afresh. */
  recalculate: Call<{ file: DocumentFile; locale: string }, FormulaResult[]>;
}

/** What can be done with a workbook without showing it. */
export const sheetEngine: Engine<SheetCalls> = { name: 'sheet', runsIn: 'worker' };
