import { PAID_TIERS, PERIODS } from '@folio/contract/relay/tiers';
import fc from 'fast-check';
import { after, termsLeft, withPaidPeriod, withTrial } from './terms';

const on = (day) => new Date(`2027-${day}T00:00:00Z`);
const monthOf = (tier) => ({ tier, period: 'month' });
const summary = (terms) =>
  terms.map(({ tier, endsAt }) => `${tier} until ${endsAt.toISOString().slice(5, 10)}`);

test('a higher tier starts at once, and what was left of the lower one follows it', () => {
  const basic = withPaidPeriod([], monthOf('basic'), on('03-01'));

  expect(summary(withPaidPeriod(basic, monthOf('premium'), on('03-22')))).toEqual([
    'premium until 04-22',
    'basic until 05-02',
  ]);
});

test('a lower tier starts when the higher one ends', () => {
  const premium = withPaidPeriod([], monthOf('premium'), on('03-01'));

  expect(summary(withPaidPeriod(premium, monthOf('basic'), on('03-22')))).toEqual([
    'premium until 04-01',
    'basic until 05-01',
  ]);
});

test('a month from 31 January ends on the last day of February', () => {
  expect(summary(withPaidPeriod([], monthOf('basic'), on('01-31')))).toEqual(['basic until 02-28']);
});

test('no run of payments and trials loses paid time, or lets two terms overlap', () => {
  const paidDays = (terms, tier) =>
    terms
      .filter((term) => term.kind === 'paid' && term.tier === tier)
      .reduce((days, term) => days + (term.endsAt - term.startsAt) / 86_400_000, 0);
  const step = fc.record({
    change: fc.constantFrom(withPaidPeriod, withTrial),
    plan: fc.record({ tier: fc.constantFrom(...PAID_TIERS), period: fc.constantFrom(...PERIODS) }),
    days: fc.nat(40),
  });

  fc.assert(
    fc.property(fc.array(step), (steps) => {
      let [terms, now] = [[], on('01-01')];
      for (const { change, plan, days } of steps) {
        now = after(now, { days });
        const before = termsLeft(terms, now);
        terms = change(terms, plan, now);

        const boughtDays = (tier) => (change === withPaidPeriod && tier === plan.tier ? 28 : 0);
        expect(
          PAID_TIERS.filter((tier) => paidDays(terms, tier) < paidDays(before, tier) + boughtDays(tier)),
        ).toEqual([]);
        expect(terms.map((term) => term.startsAt)).toEqual([
          now,
          ...terms.slice(0, -1).map((term) => term.endsAt),
        ]);
      }
    }),
    { seed: 1 },
  );
});
