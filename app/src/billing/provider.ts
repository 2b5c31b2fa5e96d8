import {
  entitlementSchema,
  productsSchema,
  type CheckoutRequest,
  type Entitlement,
  type Product,
} from '@folio/contract/relay/billing';
import type { PaidTier, Period } from '@folio/contract/relay/tiers';
import type { RelayClient } from '../relay/client';

export type ReceiptWishes = Pick<CheckoutRequest, 'email' | 'language'>;

/** Whoever sells the tiers. An app store's own billing would be another one of these. */
export interface BillingProvider {
  getProducts: () => Promise<Product[]>;
  getEntitlement: (installId: string) => Promise<Entitlement>;
  startCheckout: (
    installId: string,
    tier: PaidTier,
    period: Period,
    receipts?: ReceiptWishes,
  ) => Promise<Entitlement>;
  cancel: (installId: string) => Promise<Entitlement>;
  /** With a recovery code, it first moves that code's subscription to this install. */
  restore: (installId: string, recoveryCode?: string) => Promise<Entitlement>;
}

/** Folio's own billing: trials, and invoices that are paid by bank transfer. */
export function relayBilling(relay: RelayClient): BillingProvider {
  const post = (path: string, body: object): Promise<Entitlement> =>
    relay.ask({ method: 'POST', path, body }, entitlementSchema);

  return {
    async getProducts() {
      const { products } = await relay.ask(
        { method: 'GET', path: '/billing/products', isAnonymous: true },
        productsSchema,
      );
      return products;
    },
    getEntitlement: (installId) =>
      relay.ask({ method: 'GET', path: `/entitlement?installId=${installId}` }, entitlementSchema),
    startCheckout: (installId, tier, period, receipts) =>
      post('/billing/checkout', { installId, tier, period, ...receipts }),
    cancel: (installId) => post('/billing/cancel', { installId }),
    restore: (installId, recoveryCode) => post('/billing/restore', { installId, recoveryCode }),
  };
}
