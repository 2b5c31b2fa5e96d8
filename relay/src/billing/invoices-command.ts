import type { RelayServices } from '../services';
import { listOpenInvoices, type InvoiceRecord } from './invoices';
import { recordFailedPayment, recordPayment } from './payments';
import { sendDueReceipts } from './receipts';

const USAGE = `Usage:
  npm run invoices                        lists the open invoices
  npm run invoices -- paid <reference>    records a payment
  npm run invoices -- failed <reference>  records a failed payment`;

const ALREADY_PAID = 'This invoice is already paid. Nothing has changed.';

/** The operator's command. Gives what it has to say. */
export async function invoicesCommand(
  services: RelayServices,
  [verb = 'list', ...words]: string[],
): Promise<string> {
  const reference = words.join(' ');

  if (verb === 'list') {
    const open = await listOpenInvoices(services.database);
    return open.length === 0 ? 'No invoice is open.' : open.map(asLine).join('\n');
  }
  if (verb === 'paid' && reference) {
    if ((await recordPayment(services, reference)) === 'alreadyPaid') return ALREADY_PAID;
    await sendDueReceipts(services);
    return 'The payment is recorded.';
  }
  if (verb === 'failed' && reference) {
    if ((await recordFailedPayment(services, reference)) === 'alreadyPaid') return ALREADY_PAID;
    return 'The failed payment is recorded. The invoice can still be paid.';
  }
  throw new Error(USAGE);
}

function asLine(invoice: InvoiceRecord): string {
  return [
    invoice.reference,
    `${(invoice.amountCents / 100).toFixed(2).padStart(7)} EUR`,
    `issued ${invoice.issuedAt.toISOString().slice(0, 'YYYY-MM-DD'.length)}`,
    `${invoice.tier} for a ${invoice.period}`,
    ...(invoice.isRenewal ? ['renewal'] : []),
    ...(invoice.paymentFailed ? ['payment failed'] : []),
  ].join('  ');
}
