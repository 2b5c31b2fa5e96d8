import { MEGABYTE } from '../formats';
import type { PageRange } from '../text/page-ranges';
import type { Call, Engine } from './define';
import type { DocumentFile, OutputFolder, WrittenDocument } from './files';

export const MERGE_INPUTS = { min: 2, max: 50 };

/** What the files of one merge may add up to. The result must be a file that Folio can open. */
export const MAX_MERGE_BYTES = 200 * MEGABYTE;

export const WATERMARK_OPACITY = { min: 0.1, max: 0.8 };
export const MAX_WATERMARK_LENGTH = 100;
export const MIN_PASSWORD_LENGTH = 6;

export interface Watermark {
  text: string;
  opacity: number;
  /** In degrees. At 45 the text rises to the right. */
  angle: number;
}

export interface SortedPage {
  /** From 1, in the source. */
  page: number;
  /** Clockwise in degrees, on top of how the page is turned already. */
  turn: number;
}

interface OneFile {
  file: DocumentFile;
  out: OutputFolder;
}

/** Each takes PDFs, and gives its result the protection that its input had. */
export interface PdfToolCalls {
  /** The result takes the first password among `files`. */
  merge: Call<{ files: DocumentFile[]; out: OutputFolder }, WrittenDocument>;
  /** `ranges` is as the user typed it. */
  split: Call<OneFile & { ranges: string }, { range: PageRange; file: WrittenDocument }[]>;
  /** The pages that are not listed are deleted. */
  sortPages: Call<OneFile & { pages: SortedPage[] }, WrittenDocument>;
  watermark: Call<OneFile & Watermark, WrittenDocument>;
  /** Takes Office files too. Without `newPassword`, it removes the password. */
  protect: Call<OneFile & { newPassword?: string }, WrittenDocument>;
  /** If no legible version fits, it gives the closest, which is larger than `maxBytes`. */
  shrink: Call<OneFile & { maxBytes: number }, { file: WrittenDocument; sizeBytes: number }>;
}

export const pdfToolsEngine: Engine<PdfToolCalls> = { name: 'pdf-tools', runsIn: 'worker' };
