import type { Database } from '../database/connect';
import type { RelayServices } from '../services';
import { tidyCode } from './codes';
import { findOpenInvoice, withdrawOpenInvoice, type InvoiceRecord } from './invoices';
import { changeBilling, findSubscription, saveSubscription } from './subscription-store';
import { withPaidPeriod } from './terms';

type Recording = 'recorded' | 'alreadyPaid';

/** Grants the invoice's period and queues its receipt, both in one transaction and only once. */
export function recordPayment({ database, now }: RelayServices, typedReference: string): Promise<Recording> {
  return changeUnpaidInvoice(database, typedReference, async (transaction, invoice) => {
    const { reference, subscriptionId, tier, period } = invoice;
    const subscription = await findSubscription(transaction, 'id', subscriptionId);
    if (!subscription) throw new Error(`Invoice ${reference} has no subscription`);

    await transaction
      .updateTable('invoices')
      .set({ status: 'paid', paidAt: now() })
      .where('reference', '=', reference)
      .execute();
    await saveSubscription(transaction, {
      ...subscription,
      plan: subscription.cancelled ? null : { tier, period },
      terms: withPaidPeriod(subscription.terms, invoice, now()),
    });

    // Paying an older invoice has moved the renewal date.
    const open = await findOpenInvoice(transaction, subscriptionId);
    if (open?.isRenewal) await withdrawOpenInvoice(transaction, subscriptionId);

    if (subscription.email) {
      await transaction
        .insertInto('unsentReceipts')
        .values({ reference, attempts: 0, nextAttemptAt: now() })
        .execute();
    }
  });
}

/** The invoice stays payable, and the app tells the subscriber. Paid time and grace are not cut short. */
export function recordFailedPayment({ database }: RelayServices, typedReference: string): Promise<Recording> {
  return changeUnpaidInvoice(database, typedReference, async (transaction, { reference }) => {
    await transaction
      .updateTable('invoices')
      .set({ paymentFailed: true })
      .where('reference', '=', reference)
      .execute();
  });
}

function changeUnpaidInvoice(
  database: Database,
  typedReference: string,
  change: (transaction: Database, invoice: InvoiceRecord) => Promise<void>,
): Promise<Recording> {
  return changeBilling(database, async (transaction) => {
    const invoice = await transaction
      .selectFrom('invoices')
      .selectAll()
      .where('reference', '=', tidyCode(typedReference))
      .executeTakeFirstOrThrow(() => new Error(`No invoice has the reference ${typedReference}`));
    if (invoice.status === 'paid') return 'alreadyPaid';
    await change(transaction, invoice);
    return 'recorded';
  });
}
