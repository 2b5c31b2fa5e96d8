import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Document } from '../../documents/document';
import { useFolio } from '../../shell/folio-context';
import { filterDocuments, type Filter } from './filter';

/** While Documents are being read, the results are brought up to date this often. */
const REFRESH_MS = 1000;

/** The Documents whose text holds `query`. */
export interface TextMatches {
  query: string;
  ids: ReadonlySet<string>;
}

interface Results {
  shown: Document[];
  matches?: TextMatches;
  /** The names have been searched, and the texts not yet. */
  isSearching: boolean;
  /** Why Documents may be missing from the results. */
  caveat?: 'incomplete' | 'failed';
}

/** The Documents that a filter lets through, by their names at once and by their text a moment later. */
export function useSearch(documents: Document[], filter: Filter): Results {
  const { search } = useFolio();
  const query = filter.query.trim();
  const hasQuery = query !== '';
  const isIncomplete = useStore(search.state, ({ waitingCount }) => hasQuery && waitingCount > 0);
  useEffect(() => search.follow(), [search]);

  const { data, error } = useQuery({
    queryKey: ['search', query, isIncomplete],
    queryFn: async ({ signal }) => ({ query, ids: new Set(await search.find(query, signal)) }),
    enabled: hasQuery,
    placeholderData: keepPreviousData,
    refetchInterval: isIncomplete && REFRESH_MS,
  });
  // The matches of the last query stay while a word is typed on, so that the list does not flicker.
  const matches =
    data && hasQuery && (query.startsWith(data.query) || data.query.startsWith(query)) ? data : undefined;
  const shown = useMemo(() => filterDocuments(documents, filter, matches?.ids), [documents, filter, matches]);
  if (error) return { shown, isSearching: false, caveat: 'failed' };
  return {
    shown,
    matches,
    isSearching: hasQuery && matches?.query !== query,
    caveat: isIncomplete ? 'incomplete' : undefined,
  };
}
