import type { AiFeature } from '@folio/contract/relay/ai-requests';
import type { AiResult } from '@folio/contract/relay/ai-results';
import type { JobRequest } from '../jobs/job';
import { runJob } from '../jobs/run-job';
import type { Folio } from '../shell/folio';
import type { AiJob } from './ai-job';

interface AiRequest<Feature extends AiFeature> extends Pick<JobRequest, 'title' | 'inputs'> {
  job: AiJob<Feature>;
  /** Gets a result for each chunk the moment that they are paid for. */
  keep: (results: AiResult<Feature>[]) => Promise<void>;
}

/** Takes an AI job whose result is no Document yet through the gate and the job runner. Tells whether it succeeded. */
export async function askAi<Feature extends AiFeature>(
  folio: Folio,
  { job, keep, ...request }: AiRequest<Feature>,
): Promise<boolean> {
  if (!(await folio.ai.passGate(job))) return false;
  const done = await runJob(folio, {
    ...request,
    kind: job.feature,
    work: async (tools) => {
      // If keeping fails, the job must not: trying it again would be paid for again.
      await keep(await folio.ai.run(job, tools)).catch(folio.showError);
      return [];
    },
  });
  return done !== undefined;
}
