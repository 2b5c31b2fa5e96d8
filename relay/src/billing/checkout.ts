import type { CheckoutRequest } from '@folio/contract/relay/billing';
import type { Plan } from '@folio/contract/relay/tiers';
import type { Caller } from '../caller';
import type { Database } from '../database/connect';
import { countToday } from '../quota/ceilings';
import { lockInstall, updateInstall } from '../quota/installs';
import type { RelayServices } from '../services';
import { findOpenInvoice, issueInvoice, withdrawOpenInvoice } from './invoices';
import { newSubscription, trialOffers } from './subscription';
import { changeBilling, findSubscription, saveSubscription } from './subscription-store';
import { withTrial } from './terms';

/** Starts the tier's trial if it is on offer. Otherwise it issues an invoice, and grants nothing. */
export function checkOut(
  { database, now, settings }: RelayServices,
  caller: Caller,
  request: CheckoutRequest,
): Promise<void> {
  const { installId } = caller;
  return changeBilling(database, async (transaction) => {
    await countToday(transaction, { [`checkout ${caller.address}`]: settings.ceilings.address }, now());
    const install = await lockInstall(transaction, installId);
    const earlier =
      (await findSubscription(transaction, 'installId', installId)) ?? newSubscription(installId);
    const subscription = {
      ...earlier,
      cancelled: false,
      ...(request.email && { email: request.email, language: request.language }),
    };

    if (trialOffers(install, subscription, now()).includes(request.tier)) {
      await saveSubscription(transaction, {
        ...subscription,
        terms: withTrial(subscription.terms, request, now()),
      });
      await updateInstall(transaction, installId, { trialsUsed: [...install.trialsUsed, request.tier] });
    } else {
      await saveSubscription(transaction, subscription);
      await openInvoiceFor(transaction, subscription.id, request, now());
    }
  });
}

/** Ends the renewals and withdraws the open invoice. A trial and all paid time run to their end. */
export function cancelSubscription({ database }: RelayServices, installId: string): Promise<void> {
  return changeBilling(database, async (transaction) => {
    const subscription = await findSubscription(transaction, 'installId', installId);
    if (!subscription) return;
    await saveSubscription(transaction, { ...subscription, cancelled: true, plan: null });
    await withdrawOpenInvoice(transaction, subscription.id);
  });
}

/** Asking for the same plan again keeps the reference, which may already be on a bank transfer. */
async function openInvoiceFor(
  transaction: Database,
  subscriptionId: string,
  { tier, period }: Plan,
  now: Date,
): Promise<void> {
  const open = await findOpenInvoice(transaction, subscriptionId);
  if (open?.tier === tier && open.period === period) return;
  await withdrawOpenInvoice(transaction, subscriptionId);
  await issueInvoice(transaction, { subscriptionId, tier, period, isRenewal: false, issuedAt: now });
}
