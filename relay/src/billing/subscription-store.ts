import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { renewalDateOf, type Subscription } from './subscription';

/** Changes to billing records are rare, so they simply take turns, across all instances. Reading never waits. */
export function changeBilling<Result>(
  database: Database,
  change: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext(current_schema() || ' billing'))`.execute(transaction);
    return change(transaction);
  });
}

export async function findSubscription(
  database: Database,
  key: 'id' | 'installId' | 'recoveryCode',
  value: string,
): Promise<Subscription | undefined> {
  const record = await database
    .selectFrom('subscriptions')
    .select(['id', 'installId', 'recoveryCode', 'email', 'language', 'cancelled', 'plan'])
    .where(key, '=', value)
    .executeTakeFirst();
  if (!record) return undefined;

  const terms = await database
    .selectFrom('terms')
    .select(['kind', 'tier', 'period', 'startsAt', 'endsAt'])
    .where('subscriptionId', '=', record.id)
    .orderBy('startsAt')
    .execute();
  return { ...record, terms };
}

export async function saveSubscription(transaction: Database, subscription: Subscription): Promise<void> {
  const { terms, ...fields } = subscription;
  const record = { ...fields, renewsAt: renewalDateOf(subscription) };
  await transaction
    .insertInto('subscriptions')
    .values(record)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(record))
    .execute();

  await transaction.deleteFrom('terms').where('subscriptionId', '=', record.id).execute();
  if (terms.length === 0) return;
  await transaction
    .insertInto('terms')
    .values(terms.map((term) => ({ ...term, subscriptionId: record.id })))
    .execute();
}
