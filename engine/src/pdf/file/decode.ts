import { withCode } from '@folio/contract/errors';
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
import { isDict, isStream, isString, type PdfValue, type Stream } from './objects';

/** A stream's data with its filters undone. The formats of photos and faxes are not for this. */
export function decodedData(stream: Stream): Uint8Array {
  const filters = {
    Filter: forLibrary(stream.list('Filter')),
    DecodeParms: forLibrary(stream.list('DecodeParms')),
  };
  try {
    return PdfStream.fromDict(filters, stream.data).getDecodedData();
  } catch (error) {
    throw withCode(error, 'fileCorrupt');
  }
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
