import { hasCode } from '@folio/contract/errors';
import type { Document } from '../documents/document';
import { describeError, mayPassOnRetry } from '../i18n/describe-error';
import type { Folio } from '../shell/folio';
import { useFolio } from '../shell/folio-context';
import { showResults, useAppNavigation } from '../shell/routes';
import type { JobRequest } from './job';

/** Runs a job behind the progress sheet, and explains a failure. Gives nothing if it failed or was cancelled. */
export async function runJob(folio: Folio, request: JobRequest): Promise<Document[] | undefined> {
  const { t } = folio;
  try {
    return await folio.jobs.run(request);
  } catch (error) {
    if (hasCode(error, 'cancelled')) return undefined;
    const close = { value: false, label: t('close'), style: 'cancel' } as const;
    const choices = mayPassOnRetry(error) ? [close, { value: true, label: t('tryAgain') }] : [close];
    const wantsRetry = await folio.services.dialogs.ask({ ...describeError(t, error), choices });
    return wantsRetry ? runJob(folio, request) : undefined;
  }
}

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
