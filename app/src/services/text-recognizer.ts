import type { RecognizedLine } from '@folio/contract/engine/recognition';

/** The platform's text recognition. It works on the device and reads Latin script. */
export interface TextRecognizer {
  /** Reads a JPEG or PNG whose pixels are upright: an EXIF rotation would misplace the boxes. */
  recognize: (path: string) => Promise<RecognizedLine[]>;
}
