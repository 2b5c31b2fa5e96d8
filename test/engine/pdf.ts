// Looks inside the PDFs that the engine writes.
import { readFileSync } from 'node:fs';
import { decodedData } from '../../engine/src/pdf/file/decode';
import { parsePdf } from '../../engine/src/pdf/file/load';
import { isDict, isStream, isString, latin1Text } from '../../engine/src/pdf/file/objects';
import type { Pdf } from '../../engine/src/pdf/file/pdf';
import { readFields } from '../../engine/src/pdf/forms/fields';
import { containersOf } from '../../engine/src/pdf/structure/graph';

export const readPdf = ({ path }: { path: string }, password?: string) =>
  parsePdf(new Uint8Array(readFileSync(path)), password);

/** All of a PDF's strings and decoded streams, whether they show or not. */
export function everythingIn(pdf: Pdf) {
  return containersOf(pdf)
    .flatMap((container) => [
      ...(isDict(container) ? [...container.entries.values()] : container).filter(isString),
      ...(isStream(container) ? [decodedData(container)] : []),
    ])
    .map((bytes) => latin1Text(bytes))
    .join('\n');
}

export const fieldValues = (pdf: Pdf) =>
  Object.fromEntries(readFields(pdf).map(({ facts }) => [facts.name, facts.value]));
