import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Document } from '../documents/document';
import { useFolio } from '../shell/folio-context';
import { keptResult, type ResultKind } from './kept-result';

interface KeptResultState<Result> {
  isLoading: boolean;
  result: Result | undefined;
  /** The screens have the result at once, also if writing it fails. */
  keep: (result: Result) => Promise<void>;
  discard: () => Promise<void>;
}

/** The last result of an AI feature. It survives leaving the screen, a failed save and a restart. */
export function useKeptResult<Result>(
  kind: ResultKind<Result>,
  document?: Document,
): KeptResultState<Result> {
  const kept = keptResult(useFolio(), kind, document);
  const queries = useQueryClient();
  const queryKey = ['keptResult', kind.name, document?.id];
  const { data, isPending } = useQuery({
    queryKey,
    queryFn: async () => ({ result: await kept.load() }),
    staleTime: Infinity,
  });
  return {
    isLoading: isPending,
    result: data?.result,
    keep: (result) => {
      queries.setQueryData(queryKey, { result });
      return kept.keep(result);
    },
    discard: () => {
      queries.setQueryData(queryKey, {});
      return kept.discard();
    },
  };
}
