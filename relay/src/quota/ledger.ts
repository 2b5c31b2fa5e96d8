import type { Usage } from '@folio/contract/relay/ai-results';
import { METER_OF } from '@folio/contract/relay/cost';
import { MONTHLY_LIMITS } from '@folio/contract/relay/tiers';
import { standingOf } from '../billing/subscription';
import { findSubscription } from '../billing/subscription-store';
import type { Caller } from '../caller';
import type { Database } from '../database/connect';
import { Refusal } from '../refusal';
import type { RelayServices } from '../services';
import { countToday, modelCallAllowances } from './ceilings';
import { lockInstall, updateInstall } from './installs';
import { needsUnits, newJob, withChunkAnswered, withChunkSent, type ChunkClaim, type Job } from './job';
import { findJob, saveJob, tallyMonth, type JobKey } from './job-store';
import { currentMonth } from './month';

/**
 * Does one chunk's work under the quota. The job's units are held before the work, released if it fails, and
 * counted when it was the last chunk. No transaction stays open while the model thinks.
 */
export async function underQuota<Result>(
  services: RelayServices,
  caller: Caller,
  claim: ChunkClaim,
  work: () => Promise<Result>,
): Promise<{ result: Result; usage: Usage }> {
  const key = { installId: caller.installId, id: claim.jobId };
  const limit = await admit(services, caller, claim);
  try {
    const result = await work();
    return { result, usage: await settle(services, key, claim.index, limit) };
  } catch (failure) {
    await changeOpenJob(services, key, { heldUntil: new Date(0) }).catch((error: unknown) => {
      services.log.warn({ error }, 'A hold could not be released, and will lapse by itself');
    });
    throw failure;
  }
}

/** Releases the job's units for good. A job that was counted stays counted. */
export function cancelJob(services: RelayServices, key: JobKey): Promise<void> {
  return changeOpenJob(services, key, { status: 'cancelled' });
}

/** Gives the limit under which the chunk was let in. */
function admit(
  { database, now, settings }: RelayServices,
  caller: Caller,
  claim: ChunkClaim,
): Promise<number> {
  const { installId } = caller;
  return database.transaction().execute(async (transaction) => {
    const install = await lockInstall(transaction, installId);
    const time = now();
    const { month, monthEndsAt } = currentMonth(install, caller.timeZone, time);
    if (month !== install.month) await updateInstall(transaction, installId, { month, monthEndsAt });

    const subscription = await findSubscription(transaction, 'installId', installId);
    const { tier, status } = standingOf(subscription, time);
    const limit = MONTHLY_LIMITS[METER_OF[claim.feature]][tier];

    let job =
      (await findJob(transaction, { installId, id: claim.jobId })) ?? newJob(installId, claim, month, time);
    if (needsUnits(job, time)) {
      job = { ...job, month };
      await requireRoom(transaction, job, limit, time);
    }
    await saveJob(transaction, withChunkSent(job, claim, time));

    // Last, because all unpaid callers share one of these rows and wait for it until the commit.
    const payer = status === 'active' || status === 'grace' ? subscription?.id : undefined;
    await countToday(transaction, modelCallAllowances(caller, payer, settings.ceilings), time);
    return limit;
  });
}

async function settle(
  { database, now, log }: RelayServices,
  key: JobKey,
  index: number,
  limit: number,
): Promise<Usage> {
  let usage: Usage | undefined;
  try {
    return await database.transaction().execute(async (transaction) => {
      await lockInstall(transaction, key.installId);
      const time = now();
      const job = await findJob(transaction, key);
      if (!job) throw new Refusal('jobClosed');

      const answered = withChunkAnswered(job, index);
      if (needsUnits(job, time)) await requireRoom(transaction, answered, limit, time);
      await saveJob(transaction, answered);
      const tallyOf = await tallyMonth(transaction, job, time);
      usage = { used: tallyOf(job.feature).used, limit };
      return usage;
    });
  } catch (error) {
    if (!usage) throw error;
    // The commit went unanswered, so the job may have been counted. Then it must not fail.
    log.warn({ error }, 'A result was delivered although its count is in doubt');
    return usage;
  }
}

async function requireRoom(transaction: Database, job: Job, limit: number, now: Date): Promise<void> {
  const tallyOf = await tallyMonth(transaction, job, now);
  const { used, held } = tallyOf(job.feature);
  if (used + held + job.units > limit) throw new Refusal('overQuota');
}

async function changeOpenJob({ database }: RelayServices, key: JobKey, changes: Partial<Job>): Promise<void> {
  if (!(await findJob(database, key))) return;
  await database.transaction().execute(async (transaction) => {
    await lockInstall(transaction, key.installId);
    const job = await findJob(transaction, key);
    if (job?.status === 'open') await saveJob(transaction, { ...job, ...changes });
  });
}
