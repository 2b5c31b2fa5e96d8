import { entitlementSchema, type Entitlement } from '@folio/contract/relay/billing';
import { METERS, MONTHLY_LIMITS, TRIAL_TIERS, type Meter } from '@folio/contract/relay/tiers';
import * as v from 'valibot';

const DAY_MS = 24 * 60 * 60 * 1000;
const CACHE_DAYS = 7;

const FREE = {
  tier: 'free',
  period: null,
  status: 'none',
  trialEndsAt: null,
  endsAt: null,
  nextTier: 'free',
} as const;

const BEFORE_FIRST_CONTACT: Omit<Entitlement, 'resetsAt'> = {
  ...FREE,
  customerRef: '',
  cancelled: false,
  trialOffers: [...TRIAL_TIERS],
  invoice: null,
  recoveryCode: null,
  usage: METERS.map((feature) => ({ feature, month: '', used: 0, limit: MONTHLY_LIMITS[feature].free })),
};

export interface CachedEntitlement {
  entitlement: Entitlement | null;
  fetchedAtMs: number;
}

/** What the app goes by: the relay's last word for seven days, and the free tier before and after that. */
export function entitlementAt({ entitlement, fetchedAtMs }: CachedEntitlement, now: Date): Entitlement {
  if (!v.is(entitlementSchema, entitlement)) return inNewMonth(BEFORE_FIRST_CONTACT, now);
  // A clock that is set back doesn't keep the cache alive.
  const isStale = Math.abs(now.getTime() - fetchedAtMs) > CACHE_DAYS * DAY_MS;
  const known = isStale ? asFree(entitlement) : entitlement;
  return now < new Date(known.resetsAt) ? known : inNewMonth(known, now);
}

export function usesLeft({ usage }: Entitlement, meter: Meter): number {
  const counter = usage.find(({ feature }) => feature === meter);
  return counter ? Math.max(0, counter.limit - counter.used) : 0;
}

/** 24 hours before a trial ends, unless that has passed or the trial was cancelled. */
export function trialReminderTime({ trialEndsAt, cancelled }: Entitlement, now: Date): Date | undefined {
  if (trialEndsAt === null || cancelled) return undefined;
  const time = new Date(Date.parse(trialEndsAt) - DAY_MS);
  return time > now ? time : undefined;
}

function asFree(entitlement: Entitlement): Entitlement {
  const usage = entitlement.usage.map((counter) => ({
    ...counter,
    limit: MONTHLY_LIMITS[counter.feature].free,
  }));
  return { ...entitlement, ...FREE, usage };
}

function inNewMonth(entitlement: Omit<Entitlement, 'resetsAt'>, now: Date): Entitlement {
  const month = `${now.getFullYear()}-${String(now.getMonth() + 1).padStart(2, '0')}`;
  return {
    ...entitlement,
    usage: entitlement.usage.map((counter) => ({ ...counter, month, used: 0 })),
    resetsAt: new Date(now.getFullYear(), now.getMonth() + 1).toISOString(),
  };
}
