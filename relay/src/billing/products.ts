import type { Products } from '@folio/contract/relay/billing';
import {
  PAID_TIERS,
  PERIODS,
  TRIAL_DAYS,
  TRIAL_TIERS,
  type PaidTier,
  type Period,
} from '@folio/contract/relay/tiers';

export const PRICE_CENTS: Record<PaidTier, Record<Period, number>> = {
  basic: { month: 299, year: 2499 },
  plus: { month: 699, year: 5999 },
  premium: { month: 1499, year: 12_999 },
};

export const PRODUCTS: Products = {
  currency: 'EUR',
  products: PAID_TIERS.flatMap((tier) =>
    PERIODS.map((period) => ({
      tier,
      period,
      priceCents: PRICE_CENTS[tier][period],
      trialDays: TRIAL_TIERS.includes(tier) ? TRIAL_DAYS : 0,
    })),
  ),
};
