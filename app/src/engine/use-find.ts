import type { Engine } from '@folio/contract/engine/define';
import type { FindState, ViewerCalls } from '@folio/contract/engine/viewer';
import { useEffect, useState } from 'react';
import { useFolio } from '../shell/folio-context';
import type { EnginePage } from './engine-page';

const TYPING_PAUSE_MS = 200;

interface Find {
  query: string;
  found: FindState | undefined;
  onChangeQuery: (query: string) => void;
  onStep: (step: 1 | -1) => void;
  /** Takes the highlights off the document. */
  clear: () => void;
}

/** Searches a surface as the user types. Its result fits `FindBar`. */
export function useFind(
  page: EnginePage,
  engine: Engine<Pick<ViewerCalls, 'find' | 'findNext'>>,
  firstQuery = '',
): Find {
  const { attempt } = useFolio();
  const [query, setQuery] = useState(firstQuery);
  const [result, setResult] = useState<{ query: string; found: FindState }>();

  useEffect(() => {
    const search = new AbortController();
    const find = async (): Promise<void> =>
      setResult({ query, found: await page.call(engine, 'find', { query }, { signal: search.signal }) });
    const timer = setTimeout(() => attempt(find), TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      search.abort();
    };
  }, [page, engine, query, attempt]);

  return {
    query,
    found: result?.query === query ? result.found : undefined,
    onChangeQuery: setQuery,
    onStep: (step) =>
      attempt(async () => setResult({ query, found: await page.call(engine, 'findNext', { step }) })),
    clear: () => attempt(() => page.call(engine, 'find', { query: '' })),
  };
}
