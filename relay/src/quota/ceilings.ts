import { sql } from 'kysely';
import type { Caller } from '../caller';
import type { Database } from '../database/connect';
import { Refusal } from '../refusal';
import type { RelayServices } from '../services';

/**
 * Requests to the model in a UTC day, whether or not their jobs finish. Quotas count successes only, and
 * install ids cost nothing to make, so these are what bounds the operator's bill. A trial is unpaid.
 */
export interface DailyCeilings {
  unpaidInstall: number;
  paidInstall: number;
  /** For unpaid use, so that subscribers don't suffer for whoever shares their carrier's address. */
  address: number;
  allUnpaid: number;
}

export const DEFAULT_CEILINGS: DailyCeilings = {
  unpaidInstall: 500,
  paidInstall: 1000,
  address: 2000,
  allUnpaid: 10_000,
};

/** How often each subject may be counted in a day. */
type Allowances = Record<string, number>;

/** `payer` is the id of the caller's subscription if it is paid. That count follows it from phone to phone. */
export function modelCallAllowances(
  caller: Caller,
  payer: string | undefined,
  ceilings: DailyCeilings,
): Allowances {
  if (payer) return { [`subscription ${payer}`]: ceilings.paidInstall };
  return {
    [`install ${caller.installId}`]: ceilings.unpaidInstall,
    [`address ${caller.address}`]: ceilings.address,
    unpaid: ceilings.allUnpaid,
  };
}

/** Counts each subject once. Past an allowance it throws, and the transaction takes all the counts back. */
export async function countToday(transaction: Database, allowances: Allowances, now: Date): Promise<void> {
  const counts = await transaction
    .insertInto('dailyCounts')
    .values(Object.keys(allowances).map((subject) => ({ day: dayOf(now), subject, count: 1 })))
    .onConflict((conflict) =>
      conflict.columns(['day', 'subject']).doUpdateSet({ count: sql`daily_counts.count + 1` }),
    )
    .returning(['subject', 'count'])
    .execute();
  if (counts.some(({ subject, count }) => count > (allowances[subject] ?? 0)))
    throw new Refusal('dailyCeiling');
}

export async function forgetEarlierDays({ database, now }: RelayServices): Promise<void> {
  await database.deleteFrom('dailyCounts').where('day', '<', dayOf(now())).execute();
}

function dayOf(time: Date): string {
  return time.toISOString().slice(0, 'YYYY-MM-DD'.length);
}
