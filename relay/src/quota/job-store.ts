import type { AiFeature } from '@folio/contract/relay/ai-requests';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import type { RelayServices } from '../services';
import type { Job } from './job';
import { monthBefore } from './month';

export type JobKey = Pick<Job, 'installId' | 'id'>;

/** The units of a month that finished jobs have used, and those that running jobs hold. */
interface Tally {
  used: number;
  held: number;
}

export function findJob(database: Database, { installId, id }: JobKey): Promise<Job | undefined> {
  return database
    .selectFrom('jobs')
    .selectAll()
    .where('installId', '=', installId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function saveJob(transaction: Database, job: Job): Promise<void> {
  const { month, status, units, chunks, heldUntil } = job;
  await transaction
    .insertInto('jobs')
    .values(job)
    .onConflict((conflict) =>
      conflict.columns(['installId', 'id']).doUpdateSet({ month, status, units, chunks, heldUntil }),
    )
    .execute();
}

/** Counters are not stored: they are sums over the jobs, and so can't disagree with them. */
export async function tallyMonth(
  database: Database,
  { installId, month }: Pick<Job, 'installId' | 'month'>,
  now: Date,
): Promise<(feature: AiFeature) => Tally> {
  const { rows } = await sql<Tally & { feature: AiFeature }>`
    select feature,
      coalesce(sum(units) filter (where status = 'counted'), 0)::integer as used,
      coalesce(sum(units) filter (where status = 'open' and held_until > ${now}), 0)::integer as held
    from jobs
    where install_id = ${installId} and month = ${month}
    group by feature
  `.execute(database);
  return (feature) => rows.find((row) => row.feature === feature) ?? { used: 0, held: 0 };
}

/** Hands one install's use to another. The jobs get new ids, so any that are running end uncounted. */
export async function moveJobs(transaction: Database, from: string, to: string, now: Date): Promise<void> {
  await transaction
    .updateTable('jobs')
    .set({ installId: to, id: sql`gen_random_uuid()`, heldUntil: now })
    .where('installId', '=', from)
    .execute();
}

export async function forgetOldJobs({ database, now }: RelayServices): Promise<void> {
  await database.deleteFrom('jobs').where('month', '<', monthBefore(now())).execute();
}
