import type { Call, Engine } from './define';
import type { DocumentFile, OutputFolder, WrittenDocument } from './files';

export interface RecognizeCalls {
  /** Writes a PDF or a picture as a PDF with invisible words over the printed ones, under the same password. */
  makeSearchable: Call<{ file: DocumentFile; out: OutputFolder }, WrittenDocument>;
}

export const recognizeEngine: Engine<RecognizeCalls> = { name: 'recognize', runsIn: 'page' };
