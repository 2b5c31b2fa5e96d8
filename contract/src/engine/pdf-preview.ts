import type { Call, Engine } from './define';
import type { DocumentFile } from './files';
import type { Watermark } from './pdf-tools';

/** What a user should hear of before changing a PDF. */
export type PdfCaution = 'signed' | 'xfaOnly' | 'needsScripts';

export interface PagePicture {
  /** A data URI, so that nothing of a protected file reaches the disk. */
  uri: string;
  /** Width divided by height. */
  aspectRatio: number;
}

/** What the screens of the PDF tools show before their job starts. */
export interface PdfPreviewCalls {
  cautions: Call<{ file: DocumentFile }, PdfCaution[]>;
  /** Pages count from 1. The list ends early where the document does. */
  pagePictures: Call<{ file: DocumentFile; first: number; count: number; widthPx: number }, PagePicture[]>;
  /** The watermark alone, on a transparent page, as a data URI. */
  watermarkPicture: Call<Watermark & { aspectRatio: number }, string>;
}

export const pdfPreviewEngine: Engine<PdfPreviewCalls> = { name: 'pdf-preview', runsIn: 'page' };
