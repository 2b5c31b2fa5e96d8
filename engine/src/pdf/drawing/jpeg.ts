import { FolioError } from '@folio/contract/errors';
import { concatBytes } from '@noble/hashes/utils.js';
import type { Size } from '../../pages/source';

/** Its size is that of the stored pixels, before they are turned. */
export interface Jpeg extends Size {
  components: number;
  /** EXIF's number for how the pixels are turned or mirrored, from 1 to 8. */
  orientation: number;
  /** Adobe's programs store CMYK inverted. */
  isFromAdobe: boolean;
  /** The file without what the camera noted in it, such as the place. */
  bytes: Uint8Array<ArrayBuffer>;
}

const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
const FRAMES = [0xc0, 0xc1, 0xc2];
const EXIF_OR_XMP = 0xe1;
const IPTC = 0xed;
const ADOBE = 0xee;
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN = 0x4949;
const ORIENTATION_TAG = 0x0112;
const EXIF_ENTRY_BYTES = 12;

export function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === MARKER && bytes[1] === START_OF_IMAGE;
}

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Reads the segments before the pixels (ITU T.81, annex B). */
export function readJpeg(file: Uint8Array): Jpeg {
  const facts = { width: 0, height: 0, components: 0, orientation: 1, isFromAdobe: false };
  const kept = [file.subarray(0, 2)];
  let at = 2;
  while (at + 4 <= file.length && !(file[at] === MARKER && file[at + 1] === START_OF_SCAN)) {
    const kind = file[at + 1] ?? 0;
    if (file[at] !== MARKER || kind === MARKER) {
      at++;
      continue;
    }
    const segment = file.subarray(at, at + 2 + viewOf(file).getUint16(at + 2));
    const body = viewOf(segment.subarray(4));
    if (FRAMES.includes(kind) && body.byteLength >= 6) {
      Object.assign(facts, {
        height: body.getUint16(1),
        width: body.getUint16(3),
        components: body.getUint8(5),
      });
    }
    if (kind === ADOBE) facts.isFromAdobe = true;
    if (kind === EXIF_OR_XMP) facts.orientation = orientationIn(body) ?? facts.orientation;
    else if (kind !== IPTC) kept.push(segment);
    at += segment.length;
  }
  if (facts.width === 0 || facts.height === 0) throw new FolioError('fileCorrupt', 'The JPEG has no frame.');
  return { ...facts, bytes: concatBytes(...kept, file.subarray(at)) };
}

function orientationIn(exif: DataView): number | undefined {
  const tiffStart = 6;
  if (exif.byteLength < tiffStart + 8 || exif.getUint32(0) !== EXIF_SIGNATURE) return undefined;
  const isLittleEndian = exif.getUint16(tiffStart) === LITTLE_ENDIAN;
  const short = (at: number): number => (at + 2 <= exif.byteLength ? exif.getUint16(at, isLittleEndian) : 0);
  const directory = tiffStart + exif.getUint32(tiffStart + 4, isLittleEndian);
  for (let index = 0; index < short(directory); index++) {
    const entry = directory + 2 + index * EXIF_ENTRY_BYTES;
    if (short(entry) === ORIENTATION_TAG) return short(entry + 8);
  }
  return undefined;
}
