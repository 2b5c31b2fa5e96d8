import type { RelayServices } from '../services';
import { receiptText } from './receipt-text';
import { changeBilling } from './subscription-store';
import { after } from './terms';

const FIRST_RETRY_MINUTES = 5;
const LONGEST_RETRY_MINUTES = 12 * 60;

/** A receipt stays queued until a mail server has accepted it, and is tried again at growing intervals. */
export async function sendDueReceipts(services: RelayServices): Promise<void> {
  for (let reference = await claimNext(services); reference; reference = await claimNext(services)) {
    try {
      await sendReceipt(services, reference);
    } catch (error) {
      services.log.warn({ error, reference }, 'A receipt could not be sent and stays queued');
    }
  }
}

/** Sets the next attempt before this one is made, so that no other instance sends the receipt meanwhile. */
function claimNext({ database, now }: RelayServices): Promise<string | undefined> {
  return changeBilling(database, async (transaction) => {
    const due = await transaction
      .selectFrom('unsentReceipts')
      .selectAll()
      .where('nextAttemptAt', '<=', now())
      .limit(1)
      .executeTakeFirst();
    if (!due) return undefined;

    const minutes = Math.min(FIRST_RETRY_MINUTES * 2 ** due.attempts, LONGEST_RETRY_MINUTES);
    await transaction
      .updateTable('unsentReceipts')
      .set({ attempts: due.attempts + 1, nextAttemptAt: after(now(), { minutes }) })
      .where('reference', '=', due.reference)
      .execute();
    return due.reference;
  });
}

async function sendReceipt({ database, mailer, settings }: RelayServices, reference: string): Promise<void> {
  const { email, language, ...invoice } = await database
    .selectFrom('invoices')
    .innerJoin('subscriptions', 'subscriptions.id', 'invoices.subscriptionId')
    .selectAll('invoices')
    .select(['email', 'language'])
    .where('reference', '=', reference)
    .executeTakeFirstOrThrow();
  if (email) await mailer.send({ to: email, ...receiptText(invoice, language, settings.receiptFooter) });
  await database.deleteFrom('unsentReceipts').where('reference', '=', reference).execute();
}
