import { AI_FEATURES } from '@folio/contract/relay/ai-requests';
import type { BankAccount, Entitlement, Invoice } from '@folio/contract/relay/billing';
import { METER_OF } from '@folio/contract/relay/cost';
import { MONTHLY_LIMITS } from '@folio/contract/relay/tiers';
import type { Caller } from '../caller';
import { readInstall } from '../quota/installs';
import { tallyMonth } from '../quota/job-store';
import { currentMonth } from '../quota/month';
import type { RelayServices } from '../services';
import { findOpenInvoice, type InvoiceRecord } from './invoices';
import { standingOf, trialOffers } from './subscription';
import { findSubscription } from './subscription-store';

export async function entitlementOf(
  { database, now, settings }: RelayServices,
  caller: Caller,
): Promise<Entitlement> {
  const { installId } = caller;
  const time = now();
  const install = await readInstall(database, installId);
  const subscription = await findSubscription(database, 'installId', installId);
  const invoice = subscription && (await findOpenInvoice(database, subscription.id));
  const { month, monthEndsAt } = currentMonth(install, caller.timeZone, time);
  const tallyOf = await tallyMonth(database, { installId, month }, time);

  const standing = standingOf(subscription, time);
  const endsAt = standing.endsAt?.toISOString() ?? null;
  return {
    ...standing,
    customerRef: installId,
    endsAt,
    trialEndsAt: standing.status === 'trial' ? endsAt : null,
    cancelled: subscription?.cancelled ?? false,
    trialOffers: trialOffers(install, subscription, time),
    invoice: invoice ? asShown(invoice, settings.bank) : null,
    recoveryCode: subscription?.recoveryCode ?? null,
    resetsAt: monthEndsAt.toISOString(),
    usage: AI_FEATURES.map((feature) => ({
      feature: METER_OF[feature],
      month,
      used: tallyOf(feature).used,
      limit: MONTHLY_LIMITS[METER_OF[feature]][standing.tier],
    })),
  };
}

function asShown(invoice: InvoiceRecord, bank: BankAccount): Invoice {
  const { reference, tier, period, amountCents, isRenewal, paymentFailed } = invoice;
  return { reference, tier, period, amountCents, isRenewal, paymentFailed, bank };
}
