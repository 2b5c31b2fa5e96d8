import type { RecognizedLine } from '@folio/contract/engine/recognition';

/** The platform's text recognition. It works on the device and reads Latin script. */
export interface TextRecognizer {
  /** Reads a JPEG in base64, and stores nothing. Its pixels must be upright: an EXIF rotation would misplace the boxes. */
  recognize: (jpeg: string) => Promise<RecognizedLine[]>;
}
