import {
  PdfArray,
  PdfBool,
  PdfDict,
  PdfName,
  PdfNull,
  PdfNumber,
  PdfStream,
  type PdfObject,
} from '@libpdf/core';
import { isDict, type PdfValue, type Stream } from './objects';

/** A stream's data with its filters undone. The formats of photos and faxes are not for this. */
export function decodedData(stream: Stream): Uint8Array {
  const filters = {
    Filter: forLibrary(stream.list('Filter')),
    DecodeParms: forLibrary(stream.list('DecodeParms')),
  };
  return PdfStream.fromDict(filters, stream.data).getDecodedData();
}

function forLibrary(value: PdfValue): PdfObject {
  if (typeof value === 'string') return PdfName.of(value);
  if (typeof value === 'number') return PdfNumber.of(value);
  if (typeof value === 'boolean') return PdfBool.of(value);
  if (Array.isArray(value)) return new PdfArray(value.map(forLibrary));
  if (isDict(value)) return new PdfDict(Array.from(value.entries, ([key, item]) => [key, forLibrary(item)]));
  return PdfNull.instance;
}
