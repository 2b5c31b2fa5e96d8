import type { Call, Engine } from './define';
import type { Crop } from './detect';
import type { InputFile, OutputFolder, WrittenDocument } from './files';
import type { RecognizedLine } from './recognition';

export const SCAN_FILTERS = ['auto', 'colour', 'grey', 'blackAndWhite', 'original'] as const;
export type ScanFilter = (typeof SCAN_FILTERS)[number];

/** Clockwise, in degrees. */
export const ROTATIONS = [0, 90, 180, 270] as const;
export type Rotation = (typeof ROTATIONS)[number];

/** Where a sheet lies in a photo, and which way up it is meant. */
export interface PhotographedSheet {
  photo: InputFile;
  crop: Crop;
  rotation: Rotation;
}

export interface PhotographedPage extends PhotographedSheet {
  filter: ScanFilter;
}

interface Size {
  width: number;
  height: number;
}

/** A page with all its slow work done, so that it only has to be copied into a PDF. */
export interface FinishedPage<Content = InputFile> {
  /** In points. */
  size: Size;
  /** From the bottom up. One with a `stencil`'s size is black print at a bit a pixel, and any other is a JPEG. */
  layers: { content: Content; stencil?: Size }[];
  /** Absent if the text was not asked for, or could not be read. */
  lines?: RecognizedLine[];
}

/** How a page starts out. */
export const PAGE_DEFAULTS = { rotation: 0, filter: 'auto' } as const;

export interface ScanCalls {
  /** Writes a JPEG of the straightened and filtered page at a screen's size. */
  preview: Call<{ page: PhotographedPage; out: OutputFolder }, { path: string; isBlurred: boolean }>;
  finishPage: Call<{ page: PhotographedPage; ocr: boolean; out: OutputFolder }, FinishedPage>;
  /** A page whose recognition fails is written without text, and is counted in `unreadPages`. */
  writePdf: Call<
    { pages: (PhotographedPage | FinishedPage)[]; ocr: boolean; out: OutputFolder },
    WrittenDocument & { unreadPages: number }
  >;
}

export const scanEngine: Engine<ScanCalls> = { name: 'scan', runsIn: 'worker' };
