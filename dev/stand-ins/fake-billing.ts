import { relayBilling, type BillingProvider } from '@folio/app/src/billing/provider';
import type { RelayClient } from '@folio/app/src/relay/client';
import type { PaidTier } from '@folio/contract/relay/tiers';

export interface FakeBilling extends BillingProvider {
  grant: (tier: PaidTier, options?: { trial: boolean }) => Promise<void>;
  expire: () => Promise<void>;
  /** Does what the operator does when a transfer arrives. */
  payOpenInvoice: () => Promise<void>;
}

/** Grants tiers, trials and expiry on demand. It does so on the dev relay, whose quotas then agree. */
export function fakeBilling(relay: RelayClient): FakeBilling {
  async function post(path: string, body?: object): Promise<void> {
    await relay.send({ method: 'POST', path, body: { installId: await relay.installId(), ...body } });
  }
  return {
    ...relayBilling(relay),
    grant: (tier, options) => post('/dev/grant', { tier, period: 'month', ...options }),
    expire: () => post('/dev/expire'),
    payOpenInvoice: () => post('/dev/pay'),
  };
}
