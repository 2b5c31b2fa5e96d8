import { hasCode } from '@folio/contract/errors';
import type { Document } from '../documents/document';
import { describeError, mayPassOnRetry } from '../i18n/describe-error';
import type { Folio } from '../shell/folio';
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
