import type { RelayServices } from '../services';
import { issueInvoice } from './invoices';
import { GRACE_DAYS } from './subscription';
import { changeBilling } from './subscription-store';
import { after } from './terms';

const RENEWAL_NOTICE_DAYS = 14;
/** Longer than notice and grace together, so that a renewal is invoiced once. */
const INVOICE_OPEN_DAYS = 30;

/** Withdraws the invoices that nobody paid, and issues one for each plan that runs out soon. */
export function issueRenewalInvoices({ database, now }: RelayServices): Promise<void> {
  return changeBilling(database, async (transaction) => {
    await transaction
      .updateTable('invoices')
      .set({ status: 'withdrawn' })
      .where('status', '=', 'open')
      .where('issuedAt', '<', after(now(), { days: -INVOICE_OPEN_DAYS }))
      .execute();

    const invoiced = transaction.selectFrom('invoices').select('subscriptionId').where('status', '=', 'open');
    const due = await transaction
      .selectFrom('subscriptions')
      .select(['id', 'plan'])
      .where('renewsAt', '<=', after(now(), { days: RENEWAL_NOTICE_DAYS }))
      .where('renewsAt', '>', after(now(), { days: -GRACE_DAYS }))
      .where('id', 'not in', invoiced)
      .execute();
    for (const { id, plan } of due) {
      if (plan)
        await issueInvoice(transaction, { ...plan, subscriptionId: id, isRenewal: true, issuedAt: now() });
    }
  });
}
