import type { Format } from '@folio/contract/formats';
import { foldForSearch } from '@folio/contract/text/find';
import type { Document } from '../../documents/document';

export interface Filter {
  query: string;
  format: Format | 'all';
}

export const NO_FILTER: Filter = { query: '', format: 'all' };

/** The Documents of that format whose names hold every word of the query, in any order. */
export function filterDocuments(documents: Document[], { query, format }: Filter): Document[] {
  const ofFormat = format === 'all' ? documents : documents.filter((document) => document.format === format);
  const words = foldForSearch(query).split(' ').filter(Boolean);
  if (words.length === 0) return ofFormat;
  return ofFormat.filter(({ name, extension }) => {
    const fileName = foldForSearch(`${name}.${extension}`);
    return words.every((word) => fileName.includes(word));
  });
}
