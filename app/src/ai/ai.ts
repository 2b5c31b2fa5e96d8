import { FolioError, hasCode } from '@folio/contract/errors';
import type { AiFeature } from '@folio/contract/relay/ai-requests';
import type { AiResult } from '@folio/contract/relay/ai-results';
import { METER_OF } from '@folio/contract/relay/cost';
import type { Meter } from '@folio/contract/relay/tiers';
import { createStore } from 'zustand/vanilla';
import { usesLeft } from '../billing/entitlement';
import type { Subscription } from '../billing/subscription';
import type { JobTools } from '../jobs/job';
import type { RelayClient } from '../relay/client';
import type { Services } from '../services/services';
import { storedState, type StoredState } from '../storage/stored-state';
import { requireSendable, type AiJob } from './ai-job';
import { consentGivenAt, isCurrent, NO_CONSENT, type Consent } from './consent';
import { sendChunks } from './send-chunks';
import { UnfinishedJobs } from './unfinished-jobs';

/** What has stopped a job. `AiGate` shows it. */
type Obstacle =
  | { kind: 'needsConsent'; answer: (agrees: boolean) => void }
  | { kind: 'offline' }
  | { kind: 'overQuota'; meter: Meter; cost: number };

type Tools = Pick<JobTools, 'signal' | 'report'>;

/** The only way in which text leaves the phone: a screen calls `passGate`, and then its job's work calls `run`. */
export class Ai {
  readonly consent: StoredState<Consent>;
  readonly gate = createStore<{ obstacle?: Obstacle }>(() => ({}));
  private readonly unfinished: UnfinishedJobs;

  constructor(
    private readonly services: Pick<Services, 'keyValues' | 'network' | 'secrets' | 'device'>,
    private readonly relay: RelayClient,
    private readonly subscription: Subscription,
  ) {
    this.consent = storedState(services.keyValues, 'consent', NO_CONSENT);
    this.unfinished = new UnfinishedJobs(services.keyValues);
  }

  /** Whether the job may start. If not, the user has declined, or is being shown why. */
  async passGate({ feature, cost }: Pick<AiJob, 'feature' | 'cost'>): Promise<boolean> {
    if (!(await this.hasConsent()) && !(await this.askForConsent())) return false;
    if (!(await this.services.network.isOnline())) return this.stopAt({ kind: 'offline' });
    if (await this.mayAfford(feature, cost)) return true;
    return this.stopAt({ kind: 'overQuota', meter: METER_OF[feature], cost });
  }

  /** Gives a result for each of the job's chunks. A job that fails or is cancelled uses no quota. */
  async run<Feature extends AiFeature>(job: AiJob<Feature>, tools: Tools): Promise<AiResult<Feature>[]> {
    requireSendable(job);
    if (!(await this.hasConsent())) throw new FolioError('needsConsent');
    if (!(await this.services.network.isOnline())) throw new FolioError('offline');
    try {
      return await this.resumeOrStart(job, tools);
    } catch (error) {
      if (!hasCode(error, 'overQuota')) throw error;
      const meter = METER_OF[job.feature];
      // If the meter has room, another job still holds it, and the error says so.
      if (usesLeft(await this.subscription.refresh(), meter) >= job.cost) throw error;
      this.stopAt({ kind: 'overQuota', meter, cost: job.cost });
      throw new FolioError('cancelled');
    }
  }

  private async hasConsent(): Promise<boolean> {
    await this.consent.loaded;
    return isCurrent(this.consent.getState());
  }

  private async askForConsent(): Promise<boolean> {
    const agrees = await new Promise<boolean>((answer) => this.stopAt({ kind: 'needsConsent', answer }));
    this.gate.setState({ obstacle: undefined });
    if (agrees) this.consent.setState(consentGivenAt(new Date()));
    return agrees;
  }

  /** The cache can say yes, since the relay checks again. Only the relay's own counter can say no. */
  private async mayAfford(feature: AiFeature, cost: number): Promise<boolean> {
    const meter = METER_OF[feature];
    const mayBePaidFor = (await this.unfinished.list()).some((job) => job.feature === feature);
    if (mayBePaidFor || usesLeft(await this.subscription.entitlement(), meter) >= cost) return true;
    return usesLeft(await this.subscription.refresh(), meter) >= cost;
  }

  private stopAt(obstacle: Obstacle): false {
    this.gate.setState({ obstacle });
    return false;
  }

  private async resumeOrStart<Feature extends AiFeature>(
    job: AiJob<Feature>,
    tools: Tools,
  ): Promise<AiResult<Feature>[]> {
    const fingerprint = await this.services.secrets.sha256(JSON.stringify(job));
    const earlier = (await this.unfinished.list()).find((other) => other.fingerprint === fingerprint);
    try {
      if (earlier) return await this.sendUnder(earlier.id, job, tools);
    } catch (error) {
      if (!hasCode(error, 'jobClosed')) throw error;
    }
    const id = this.services.device.randomUuid();
    await this.unfinished.add({ id, fingerprint, feature: job.feature });
    return this.sendUnder(id, job, tools);
  }

  private async sendUnder<Feature extends AiFeature>(
    id: string,
    job: AiJob<Feature>,
    { signal, report }: Tools,
  ): Promise<AiResult<Feature>[]> {
    if (signal.aborted) throw new FolioError('cancelled');
    const requests = new AbortController();
    signal.addEventListener('abort', () => requests.abort());
    try {
      const { results, usage } = await sendChunks(job, {
        relay: this.relay,
        id,
        signal: requests.signal,
        report,
      });
      await this.subscription.noteUsage(METER_OF[job.feature], usage);
      await this.unfinished.remove(id);
      return results;
    } catch (error) {
      requests.abort();
      // Cancel doesn't wait for this. If it never arrives, the relay releases the job's units after a silence.
      void Promise.allSettled([this.relay.send({ method: 'DELETE', path: `/ai/jobs/${id}` })]);
      throw error;
    }
  }
}
