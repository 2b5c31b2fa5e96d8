import type { PaidTier } from '@folio/contract/relay/tiers';
import type { Database } from '../database/connect';

export interface Install {
  id: string;
  /** The month of the install's last AI job, if it had one. */
  month: string | null;
  monthEndsAt: Date | null;
  trialsUsed: PaidTier[];
}

function newInstall(id: string): Install {
  return { id, month: null, monthEndsAt: null, trialsUsed: [] };
}

/** Stores nothing, so an install that only ever asks for its entitlement leaves no trace. */
export async function readInstall(database: Database, id: string): Promise<Install> {
  const stored = await database.selectFrom('installs').selectAll().where('id', '=', id).executeTakeFirst();
  return stored ?? newInstall(id);
}

/** Makes all other transactions for this install, on any instance, wait until this one ends. */
export function lockInstall(transaction: Database, id: string): Promise<Install> {
  return transaction
    .insertInto('installs')
    .values(newInstall(id))
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ id }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateInstall(
  transaction: Database,
  id: string,
  changes: Partial<Omit<Install, 'id'>>,
): Promise<void> {
  await transaction.updateTable('installs').set(changes).where('id', '=', id).execute();
}
