import type { Database } from '../database/connect';
import { lockInstall, updateInstall } from '../quota/installs';
import { moveJobs } from '../quota/job-store';
import { Refusal } from '../refusal';
import type { RelayServices } from '../services';
import { tidyCode } from './codes';
import { withdrawOpenInvoice } from './invoices';
import type { Subscription } from './subscription';
import { changeBilling, findSubscription, saveSubscription } from './subscription-store';
import { mergeTerms } from './terms';

/** Moves a subscription to this install. Its use and its trials come along, so moving it gains nothing. */
export function restoreSubscription(
  { database, now }: RelayServices,
  installId: string,
  recoveryCode: string,
): Promise<void> {
  return changeBilling(database, async (transaction) => {
    const recovered = await findSubscription(transaction, 'recoveryCode', tidyCode(recoveryCode));
    if (!recovered) throw new Refusal('unknownRecoveryCode');
    if (recovered.installId === installId) return;

    await moveHistory(transaction, recovered.installId, installId, now());
    const own = await findSubscription(transaction, 'installId', installId);
    const subscription = own ? await absorb(transaction, recovered, own, now()) : recovered;
    await saveSubscription(transaction, { ...subscription, installId });
  });
}

async function moveHistory(transaction: Database, fromId: string, toId: string, now: Date): Promise<void> {
  const from = await lockInstall(transaction, fromId);
  const to = await lockInstall(transaction, toId);
  const { month, monthEndsAt } = from.month ? from : to;
  const trialsUsed = [...new Set([...from.trialsUsed, ...to.trialsUsed])];
  await updateInstall(transaction, toId, { month, monthEndsAt, trialsUsed });
  await moveJobs(transaction, fromId, toId, now);
}

/** Folds the subscription that the new phone already had into the recovered one, with its time and invoices. */
async function absorb(
  transaction: Database,
  recovered: Subscription,
  own: Subscription,
  now: Date,
): Promise<Subscription> {
  await withdrawOpenInvoice(transaction, own.id);
  await transaction
    .updateTable('invoices')
    .set({ subscriptionId: recovered.id })
    .where('subscriptionId', '=', own.id)
    .execute();
  await transaction.deleteFrom('subscriptions').where('id', '=', own.id).execute();
  return {
    ...recovered,
    email: own.email ?? recovered.email,
    plan: own.plan ?? recovered.plan,
    cancelled: recovered.cancelled && !own.plan,
    terms: mergeTerms(recovered.terms, own.terms, now),
  };
}
