import { sendDueReceipts } from './billing/receipts';
import { issueRenewalInvoices } from './billing/renewals';
import { forgetEarlierDays } from './quota/ceilings';
import { forgetOldJobs } from './quota/job-store';
import type { RelayServices } from './services';

const CHORES = [issueRenewalInvoices, forgetEarlierDays, forgetOldJobs, sendDueReceipts];

/** Every instance does this once a minute. Any number can do it at the same time. */
export async function keepHouse(services: RelayServices): Promise<void> {
  for (const chore of CHORES) {
    await chore(services).catch((error: unknown) => {
      services.log.error({ error, chore: chore.name }, 'A chore failed and will be tried again');
    });
  }
}
