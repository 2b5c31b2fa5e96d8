import type { Format } from '@folio/contract/formats';
import { foldForSearch } from '@folio/contract/text/find';
import type { Document } from '../../documents/document';
import { wordsOf } from '../../search/query';

export interface Filter {
  query: string;
  format: Format | 'all';
}

export const NO_FILTER: Filter = { query: '', format: 'all' };

/** Folding thousands of names again for each letter typed would take longer than the search itself. */
const foldedNames = new WeakMap<Document, string>();

function foldedNameOf(document: Document): string {
  const folded = foldedNames.get(document) ?? foldForSearch(`${document.name}.${document.extension}`);
  foldedNames.set(document, folded);
  return folded;
}

/** The Documents of that format whose names hold every word of the query, and then those whose text does. */
export function filterDocuments(
  documents: Document[],
  { query, format }: Filter,
  idsWithText?: ReadonlySet<string>,
): Document[] {
  const ofFormat = format === 'all' ? documents : documents.filter((document) => document.format === format);
  const words = wordsOf(query);
  if (words.length === 0) return ofFormat;
  const isNamedSo = (document: Document): boolean =>
    words.every((word) => foldedNameOf(document).includes(word));
  return [
    ...ofFormat.filter(isNamedSo),
    ...ofFormat.filter((document) => idsWithText?.has(document.id) && !isNamedSo(document)),
  ];
}
