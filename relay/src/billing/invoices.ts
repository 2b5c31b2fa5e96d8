import type { Plan } from '@folio/contract/relay/tiers';
import type { Database } from '../database/connect';
import { newInvoiceReference } from './codes';
import { PRICE_CENTS } from './products';

export interface InvoiceRecord extends Plan {
  reference: string;
  subscriptionId: string;
  amountCents: number;
  isRenewal: boolean;
  /** A subscription has at most one open invoice. A withdrawn one is no longer shown, yet can still be paid. */
  status: 'open' | 'paid' | 'withdrawn';
  paymentFailed: boolean;
  issuedAt: Date;
  paidAt: Date | null;
}

export function findOpenInvoice(
  database: Database,
  subscriptionId: string,
): Promise<InvoiceRecord | undefined> {
  return database
    .selectFrom('invoices')
    .selectAll()
    .where('subscriptionId', '=', subscriptionId)
    .where('status', '=', 'open')
    .executeTakeFirst();
}

export function listOpenInvoices(database: Database): Promise<InvoiceRecord[]> {
  return database
    .selectFrom('invoices')
    .selectAll()
    .where('status', '=', 'open')
    .orderBy('issuedAt')
    .execute();
}

export async function issueInvoice(
  transaction: Database,
  invoice: Pick<InvoiceRecord, 'subscriptionId' | 'tier' | 'period' | 'isRenewal' | 'issuedAt'>,
): Promise<void> {
  await transaction
    .insertInto('invoices')
    .values({
      ...invoice,
      reference: newInvoiceReference(),
      amountCents: PRICE_CENTS[invoice.tier][invoice.period],
      status: 'open',
      paymentFailed: false,
    })
    .execute();
}

export async function withdrawOpenInvoice(transaction: Database, subscriptionId: string): Promise<void> {
  await transaction
    .updateTable('invoices')
    .set({ status: 'withdrawn' })
    .where('subscriptionId', '=', subscriptionId)
    .where('status', '=', 'open')
    .execute();
}
