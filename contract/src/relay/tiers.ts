export const PAID_TIERS = ['basic', 'plus', 'premium'] as const;
export type PaidTier = (typeof PAID_TIERS)[number];

/** From the lowest to the highest. */
export const TIERS = ['free', ...PAID_TIERS] as const;
export type Tier = (typeof TIERS)[number];

export const PERIODS = ['month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

export interface Plan {
  tier: PaidTier;
  period: Period;
}

/** Each of these can be tried once by an install. */
export const TRIAL_TIERS: readonly PaidTier[] = ['plus', 'premium'];
export const TRIAL_DAYS = 7;

export const METERS = ['slides', 'diagram', 'polishParagraphs', 'check', 'aiTranslatePages'] as const;
export type Meter = (typeof METERS)[number];

export const MONTHLY_LIMITS: Record<Meter, Record<Tier, number>> = {
  slides: { free: 1, basic: 5, plus: 20, premium: 60 },
  diagram: { free: 3, basic: 15, plus: 50, premium: 150 },
  polishParagraphs: { free: 20, basic: 100, plus: 400, premium: 1500 },
  check: { free: 1, basic: 5, plus: 20, premium: 60 },
  aiTranslatePages: { free: 0, basic: 20, plus: 100, premium: 400 },
};

export function isAtLeast(tier: Tier, other: Tier): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(other);
}

export function allowsSlideLogo(tier: Tier): boolean {
  return isAtLeast(tier, 'plus');
}
