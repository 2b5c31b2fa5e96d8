import type { InvoiceRecord } from '../billing/invoices';
import type { Subscription } from '../billing/subscription';
import type { Term } from '../billing/terms';
import type { Install } from '../quota/installs';
import type { Job } from '../quota/job';

/** Names are camelCase here and snake_case in PostgreSQL. No column holds a user's text. */
export interface Tables {
  installs: Install;
  jobs: Job;
  dailyCounts: { day: string; subject: string; count: number };
  subscriptions: Omit<Subscription, 'terms'> & { renewsAt: Date | null };
  terms: Term & { subscriptionId: string };
  invoices: InvoiceRecord;
  unsentReceipts: { reference: string; attempts: number; nextAttemptAt: Date };
}
