// What a released version stored must open in every later one. This fixture is never written again.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { newInstall } from '../relay/install';
import { relayOnDump } from '../relay/relay-under-test';

const relay = relayOnDump(readFileSync(path.join(__dirname, 'database-1.sql'), 'utf8'));

test('a subscriber in a database of version 1 keeps the tier and the month’s count', async () => {
  const subscriber = newInstall(relay.url, {}, 'subscriber');

  expect(await subscriber.entitlement()).toMatchObject({ tier: 'basic', period: 'year', status: 'active' });
  expect(await subscriber.used('slides')).toBe(1);
});

test('a trial and an open invoice in a database of version 1 go on', async () => {
  expect(await newInstall(relay.url, {}, 'trier').entitlement()).toMatchObject({
    tier: 'plus',
    status: 'trial',
    invoice: { tier: 'plus' },
  });
});
