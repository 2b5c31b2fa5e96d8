import { entitlementAt, trialReminderTime, usesLeft } from './entitlement';

const on = (day) => new Date(`2027-${day}T12:00:00Z`);
const free = entitlementAt({ entitlement: null, fetchedAtMs: 0 }, on('01-10'));

function plusFetchedOn(day) {
  const usage = [{ feature: 'slides', month: '2027-01', used: 4, limit: 20 }];
  return {
    entitlement: { ...free, tier: 'plus', status: 'active', recoveryCode: 'CODE', usage },
    fetchedAtMs: on(day).getTime(),
  };
}

test('before the relay has ever answered, the free uses are there', () => {
  expect(usesLeft(free, 'diagram')).toBe(3);
});

test('the cached entitlement is used for seven days', () => {
  expect(usesLeft(entitlementAt(plusFetchedOn('01-10'), on('01-17')), 'slides')).toBe(16);
});

test('after that the app falls back to free, and still knows the recovery code', () => {
  const entitlement = entitlementAt(plusFetchedOn('01-10'), on('01-18'));

  expect(entitlement).toMatchObject({ tier: 'free', recoveryCode: 'CODE' });
  expect(usesLeft(entitlement, 'slides')).toBe(0);
});

test('a clock that is set back keeps no tier alive', () => {
  expect(entitlementAt(plusFetchedOn('01-10'), on('01-01')).tier).toBe('free');
});

test('cached meters start anew when the month turns', () => {
  expect(usesLeft(entitlementAt(plusFetchedOn('01-30'), on('02-02')), 'slides')).toBe(20);
});

test('a damaged cache counts as free', () => {
  expect(entitlementAt({ entitlement: { tier: 'plus' }, fetchedAtMs: +on('01-10') }, on('01-10'))).toEqual(
    free,
  );
});

test('there is no reminder within the last 24 hours of a trial', () => {
  expect(trialReminderTime({ ...free, trialEndsAt: '2027-01-11T11:00:00Z' }, on('01-10'))).toBeUndefined();
});
