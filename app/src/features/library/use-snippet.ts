import { useQuery } from '@tanstack/react-query';
import type { Document } from '../../documents/document';
import type { Snippet } from '../../search/snippet';
import { useFolio } from '../../shell/folio-context';
import type { TextMatches } from './use-search';

/** Looked up row by row, since a common word is in thousands of Documents and a screen shows eight. */
export function useSnippet(document: Document, matches: TextMatches | undefined): Snippet | undefined {
  const { search } = useFolio();
  const query = matches?.ids.has(document.id) ? matches.query : '';
  const { data } = useQuery({
    queryKey: ['snippet', document.id, query],
    queryFn: async () => ({ snippet: await search.snippet(document, query) }),
    enabled: query !== '',
    placeholderData: (previous, last) => (last?.queryKey[1] === document.id ? previous : undefined),
  });
  return query === '' ? undefined : data?.snippet;
}
