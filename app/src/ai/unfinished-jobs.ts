import { RESEND_WINDOW_MS, type AiFeature } from '@folio/contract/relay/ai-requests';
import type { KeyValueStore } from '../services/key-values';
import { storedState, type StoredState } from '../storage/stored-state';

interface UnfinishedJob {
  id: string;
  feature: AiFeature;
  /** A hash of all that the job sends. */
  fingerprint: string;
  startedAtMs: number;
}

/**
 * The jobs of the last hour whose results never arrived. The relay may have counted one all the same, so the
 * same job goes under the same id when the user asks again, even after a restart.
 */
export class UnfinishedJobs {
  private readonly stored: StoredState<{ jobs: UnfinishedJob[] }>;

  constructor(keyValues: KeyValueStore) {
    this.stored = storedState<{ jobs: UnfinishedJob[] }>(keyValues, 'unfinishedAiJobs', { jobs: [] });
  }

  async list(): Promise<UnfinishedJob[]> {
    await this.stored.loaded;
    return this.stored
      .getState()
      .jobs.filter(({ startedAtMs }) => Date.now() - startedAtMs < RESEND_WINDOW_MS);
  }

  async add(job: Omit<UnfinishedJob, 'startedAtMs'>): Promise<void> {
    const others = (await this.list()).filter(({ fingerprint }) => fingerprint !== job.fingerprint);
    this.stored.setState({ jobs: [...others, { ...job, startedAtMs: Date.now() }] });
  }

  async remove(id: string): Promise<void> {
    this.stored.setState({ jobs: (await this.list()).filter((job) => job.id !== id) });
  }
}
