import type { Document } from '../documents/document';
import { useFolio } from '../shell/folio-context';
import { showResults, useAppNavigation } from '../shell/routes';
import type { JobRequest } from './job';
import { runJob } from './run-job';

/** For a screen whose button starts a job: runs it, and opens its result in the screen's place. */
export function useJob(): (request: JobRequest) => Promise<Document[] | undefined> {
  const folio = useFolio();
  const navigation = useAppNavigation();
  return async (request) => {
    const results = await runJob(folio, request);
    if (results) showResults(navigation, results);
    return results;
  };
}
