import type { Call, Engine } from './define';
import type { Crop } from './detect';
import type { InputFile, OutputFolder, WrittenDocument } from './files';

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

/** How a page starts out. */
export const PAGE_DEFAULTS = { rotation: 0, filter: 'auto' } as const;

export interface ScanCalls {
  /** Writes a JPEG of the finished page at a screen's size. */
  preview: Call<{ page: PhotographedPage; out: OutputFolder }, { path: string; isBlurred: boolean }>;
  /** A page whose recognition fails is written without text, and is counted in `unreadPages`. */
  writePdf: Call<
    { pages: PhotographedPage[]; ocr: boolean; out: OutputFolder },
    WrittenDocument & { unreadPages: number }
  >;
}

export const scanEngine: Engine<ScanCalls> = { name: 'scan', runsIn: 'worker' };
