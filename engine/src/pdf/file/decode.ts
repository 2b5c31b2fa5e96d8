import { FolioError, withCode } from '@folio/contract/errors';
import { MEGABYTE } from '@folio/contract/formats';
import {
  PdfArray,
  PdfBool,
  PdfDict,
  PdfName,
  PdfNull,
  PdfNumber,
  PdfStream,
  PdfString,
  type PdfObject,
} from '@libpdf/core';
import { Inflate } from 'pako';
import { isDict, isStream, isString, type PdfValue, type Stream } from './objects';

const MAX_STREAM_BYTES = 200 * MEGABYTE;
/** Deflate can't pack more than this many bytes into one. */
const BEST_COMPRESSION = 1032;

/** A stream's data with its filters undone. The formats of photos and faxes are not for this. */
export function decodedData(stream: Stream): Uint8Array {
  const settings = stream.list('DecodeParms');
  try {
    return stream.list('Filter').reduce((data: Uint8Array, filter, index) => {
      if (filter === 'FlateDecode') requireModestInflation(data);
      const entries = {
        Filter: forLibrary([filter]),
        DecodeParms: forLibrary(settings.slice(index, index + 1)),
      };
      return PdfStream.fromDict(entries, data).getDecodedData();
    }, stream.data);
  } catch (error) {
    throw withCode(error, 'fileCorrupt');
  }
}

/** The library would inflate until the memory is full, so a stream that could be too large is first measured. */
function requireModestInflation(data: Uint8Array): void {
  if (data.length * BEST_COMPRESSION <= MAX_STREAM_BYTES) return;
  const inflater = new Inflate();
  let inflatedBytes = 0;
  inflater.onData = ({ byteLength }) => {
    inflatedBytes += byteLength;
    if (inflatedBytes > MAX_STREAM_BYTES)
      throw new FolioError('inflatesTooFar', undefined, { limit: MAX_STREAM_BYTES / MEGABYTE });
  };
  inflater.push(data);
}

/** The text of a string or a stream that people read. Any other value has none. */
export function decodedText(value: PdfValue | undefined): string {
  const bytes = isStream(value) ? decodedData(value) : value;
  if (!isString(bytes)) return '';
  // PDF 2.0 added this third encoding.
  const isUtf8 = bytes[0] === 0xef && bytes[1] === 0xbb && bytes[2] === 0xbf;
  return isUtf8 ? new TextDecoder().decode(bytes) : new PdfString(bytes).asString();
}

function forLibrary(value: PdfValue): PdfObject {
  if (typeof value === 'string') return PdfName.of(value);
  if (typeof value === 'number') return PdfNumber.of(value);
  if (typeof value === 'boolean') return PdfBool.of(value);
  if (Array.isArray(value)) return new PdfArray(value.map(forLibrary));
  if (isDict(value)) return new PdfDict(Array.from(value.entries, ([key, item]) => [key, forLibrary(item)]));
  return PdfNull.instance;
}
