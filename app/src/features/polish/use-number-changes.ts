import { checkEngine } from '@folio/contract/engine/check';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFolio } from '../../shell/folio-context';
import type { ChangesNumber, PolishSuggestion } from './suggestions';

/** Finds out which suggestions change a number. The engine does that, since Hermes knows no names of units. */
export function useNumberChanges(suggestions: PolishSuggestion[]): UseQueryResult<ChangesNumber> {
  const { jobPage } = useFolio();
  const rewordings = suggestions.map(({ paragraphIndex, original, proposed }) => ({
    paragraphIndex,
    original,
    proposed,
  }));
  return useQuery({
    queryKey: ['numberChanges', rewordings],
    queryFn: async ({ signal }): Promise<ChangesNumber> => {
      const changes = await jobPage.call(checkEngine, 'compareNumbers', { rewordings }, { signal });
      const byParagraph = new Map(
        rewordings.map(({ paragraphIndex }, index) => [paragraphIndex, changes[index]]),
      );
      return ({ paragraphIndex }) => byParagraph.get(paragraphIndex) ?? true;
    },
    staleTime: Infinity,
  });
}
