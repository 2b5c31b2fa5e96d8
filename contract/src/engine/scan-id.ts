import type { Call, Engine } from './define';
import type { Crop } from './detect';
import type { InputFile, OutputFolder, WrittenDocument } from './files';
import type { Box } from './recognition';

/** ID-1 and ID-3 of ISO/IEC 7810, in millimetres. */
export const ID_SIZES = {
  card: { width: 85.6, height: 54 },
  passport: { width: 125, height: 88 },
};

export type IdKind = keyof typeof ID_SIZES;

/** Hard to retouch, while all under it stays readable. */
export const ID_WATERMARK_LOOK = { opacity: 0.45, angle: 25 };

export interface IdCopyCalls {
  /** Writes one side as a JPEG of the ID's proportions, lying on its long edge, and returns its path. */
  cutOut: Call<
    { photo: InputFile; crop: Crop; isUpsideDown: boolean; kind: IdKind; out: OutputFolder },
    string
  >;
  /**
   * Writes what `cutOut` gave at true size on one A4 page. The watermark and the black boxes, which are in
   * shares of a side's width and height, become part of its pixels.
   */
  writeCopy: Call<
    {
      sides: { picture: InputFile; blackBoxes: Box[] }[];
      kind: IdKind;
      watermark: string;
      out: OutputFolder;
    },
    WrittenDocument
  >;
}

export const idCopyEngine: Engine<IdCopyCalls> = { name: 'scan-id', runsIn: 'page' };
