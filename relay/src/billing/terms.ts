import { TIERS, TRIAL_DAYS, type Plan } from '@folio/contract/relay/tiers';
import { DateTime, type DurationLike } from 'luxon';

/** A stretch of time on one tier. A subscription's terms follow one another without gaps. */
export interface Term extends Plan {
  kind: 'trial' | 'paid';
  startsAt: Date;
  endsAt: Date;
}

export function after(time: Date, duration: DurationLike): Date {
  return DateTime.fromJSDate(time, { zone: 'utc' }).plus(duration).toJSDate();
}

/** The running term, from now on, and those that follow it. */
export function termsLeft(terms: Term[], now: Date): Term[] {
  return terms
    .filter(({ endsAt }) => endsAt > now)
    .map((term) => (term.startsAt < now ? { ...term, startsAt: now } : term));
}

/** A trial starts at once and takes the place of another. Paid time waits until it is over. */
export function withTrial(terms: Term[], { tier, period }: Plan, now: Date): Term[] {
  const trial: Term = {
    kind: 'trial',
    tier,
    period,
    startsAt: now,
    endsAt: after(now, { days: TRIAL_DAYS }),
  };
  return [trial, ...queuePaidTime(termsLeft(terms, now), trial.endsAt)];
}

/** A paid period starts when the time on the same and higher tiers is over. Time on lower tiers waits for it. */
export function withPaidPeriod(terms: Term[], { tier, period }: Plan, now: Date): Term[] {
  const left = termsLeft(terms, now);
  const firstLower = left.findIndex((term) => rankOf(term) < rankOf({ tier }));
  const before = firstLower === -1 ? left : left.slice(0, firstLower);

  const startsAt = before.at(-1)?.endsAt ?? now;
  const paid: Term = { kind: 'paid', tier, period, startsAt, endsAt: after(startsAt, { [period]: 1 }) };
  return [...before, paid, ...queuePaidTime(left.slice(before.length), paid.endsAt)];
}

/** Joins two subscriptions' time: the higher tiers first. A trial goes on only where it comes first. */
export function mergeTerms(terms: Term[], others: Term[], now: Date): Term[] {
  const [first, ...rest] = termsLeft([...terms, ...others], now).sort((a, b) => rankOf(b) - rankOf(a));
  if (!first) return [...terms];
  const running = movedTo(now, first);
  return [running, ...queuePaidTime(rest, running.endsAt)];
}

function queuePaidTime(terms: Term[], from: Date): Term[] {
  const queue: Term[] = [];
  for (const term of terms.filter(({ kind }) => kind === 'paid')) {
    queue.push(movedTo(queue.at(-1)?.endsAt ?? from, term));
  }
  return queue;
}

function movedTo(startsAt: Date, term: Term): Term {
  const lengthMs = term.endsAt.getTime() - term.startsAt.getTime();
  return { ...term, startsAt, endsAt: after(startsAt, lengthMs) };
}

function rankOf({ tier }: Pick<Term, 'tier'>): number {
  return TIERS.indexOf(tier);
}
