import type { Call, Engine } from './define';
import type { DocumentFile, OutputFolder, WrittenDocument } from './files';

export interface SheetCalls {
  newWorkbook: Call<{ sheetName: string; out: OutputFolder }, WrittenDocument>;
  /**
   * Every formula's result, calculated afresh, by names like "Offer!D12". Dates are serial numbers, errors are
   * like "#N/A", and `null` is a result that Folio can't compute.
   */
  recalculate: Call<{ file: DocumentFile; locale: string }, Record<string, number | string | boolean | null>>;
}

/** What can be done with a workbook without showing it. */
export const sheetEngine: Engine<SheetCalls> = { name: 'sheet', runsIn: 'worker' };
