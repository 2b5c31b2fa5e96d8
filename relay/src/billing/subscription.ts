import { randomUUID } from 'node:crypto';
import type { Entitlement, ReceiptLanguage } from '@folio/contract/relay/billing';
import { isAtLeast, TRIAL_TIERS, type PaidTier, type Plan } from '@folio/contract/relay/tiers';
import type { Install } from '../quota/installs';
import { newRecoveryCode } from './codes';
import { after, termsLeft, type Term } from './terms';

/** How long a tier outlasts its paid time while the renewal is unpaid. These days are free. */
export const GRACE_DAYS = 7;

export interface Subscription {
  id: string;
  installId: string;
  recoveryCode: string;
  email: string | null;
  language: ReceiptLanguage;
  cancelled: boolean;
  /** What is renewed: the plan that was last paid for, until the subscriber cancels. */
  plan: Plan | null;
  terms: Term[];
}

type Standing = Pick<Entitlement, 'tier' | 'period' | 'status' | 'nextTier'> & { endsAt: Date | null };

export function newSubscription(installId: string): Subscription {
  return {
    id: randomUUID(),
    installId,
    recoveryCode: newRecoveryCode(),
    email: null,
    language: 'en',
    cancelled: false,
    plan: null,
    terms: [],
  };
}

/** Where a subscription stands follows from its terms and the time. Nothing has to run for it to expire. */
export function standingOf(subscription: Subscription | undefined, now: Date): Standing {
  const free = { tier: 'free', period: null, endsAt: null, nextTier: 'free' } as const;
  if (!subscription || subscription.terms.length === 0) return { ...free, status: 'none' };

  const left = termsLeft(subscription.terms, now);
  const [running] = left;
  if (running) {
    const alike = left.filter(({ tier, kind }) => tier === running.tier && kind === running.kind);
    return {
      tier: running.tier,
      period: running.period,
      status: running.kind === 'trial' ? 'trial' : 'active',
      endsAt: (alike.at(-1) ?? running).endsAt,
      nextTier: left[alike.length]?.tier ?? 'free',
    };
  }

  const renewsAt = renewalDateOf(subscription);
  const graceEndsAt = renewsAt && after(renewsAt, { days: GRACE_DAYS });
  if (subscription.plan && graceEndsAt && now < graceEndsAt) {
    return { ...subscription.plan, status: 'grace', endsAt: graceEndsAt, nextTier: 'free' };
  }
  return { ...free, status: 'expired' };
}

/** When the paid time on the renewing plan's tier runs out. */
export function renewalDateOf({ plan, terms }: Subscription): Date | null {
  return terms.findLast(({ kind, tier }) => kind === 'paid' && tier === plan?.tier)?.endsAt ?? null;
}

/** Each trial is offered once, and not to someone who has paid for as much or more. */
export function trialOffers(install: Install, subscription: Subscription | undefined, now: Date): PaidTier[] {
  const paid = termsLeft(subscription?.terms ?? [], now).filter(({ kind }) => kind === 'paid');
  return TRIAL_TIERS.filter(
    (tier) => !install.trialsUsed.includes(tier) && !paid.some((term) => isAtLeast(term.tier, tier)),
  );
}
