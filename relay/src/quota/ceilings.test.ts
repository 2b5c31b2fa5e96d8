import { relayUnderTest } from '../../../test/relay/relay-under-test';

const relay = relayUnderTest({ PROXY_HOPS: '1' });

const deck = (install) => install.ask('slides', 'Solar roofs');

describe('daily ceilings', () => {
  const from = (address) => relay.newInstall({ 'X-Forwarded-For': address });
  const lower = (ceiling) => Object.assign(relay.services.settings.ceilings, ceiling);

  test('stop an install that never finishes its jobs', async () => {
    lower({ unpaidInstall: 1 });
    const install = relay.newInstall();
    await install.ask('check', 'Part 0', { job: { id: 'job', chunk: 0, chunks: 2 } });
    await install.send('DELETE', '/ai/jobs/job');

    expect((await install.ask('check', 'Another job')).status).toBe(429);
  });

  test.each([
    ['one address', '192.0.2.1', '192.0.2.1', 429],
    ['one address that forges the header', '192.0.2.1', '192.0.2.99, 192.0.2.1', 429],
    ['one IPv6 household', '2001:db8:0:1::1', '2001:db8:0:2::2', 429],
    ['two addresses', '192.0.2.1', '192.0.2.2', 200],
  ])('answer new ids from %s (%s, then %s) with %i', async (_what, first, second, status) => {
    lower({ address: 1 });
    await deck(from(first));

    expect((await deck(from(second))).status).toBe(status);
  });

  test('stop all unpaid use, trials too', async () => {
    lower({ allUnpaid: 1 });
    await deck(from('192.0.2.1'));
    const onTrial = from('192.0.2.2');
    await onTrial.checkOut('premium');

    expect((await deck(onTrial)).status).toBe(429);
  });

  test('for unpaid use leave a paying subscriber alone', async () => {
    const install = relay.newInstall();
    await relay.operator('paid', (await install.checkOut('basic')).invoice.reference);
    lower({ allUnpaid: 0, address: 0, unpaidInstall: 0 });

    expect((await deck(install)).status).toBe(200);
  });

  test("don't let refused requests use up what is left for others", async () => {
    lower({ address: 1, allUnpaid: 2 });
    await Promise.all([deck(from('192.0.2.1')), deck(from('192.0.2.1')), deck(from('192.0.2.1'))]);

    expect((await deck(from('192.0.2.2'))).status).toBe(200);
  });

  test('start anew the next day, and the address is forgotten', async () => {
    lower({ address: 1 });
    await deck(from('192.0.2.1'));
    await relay.wait({ days: 1 });

    expect(await relay.databaseDump()).not.toContain('192.0.2.1');
    expect((await deck(from('192.0.2.1'))).status).toBe(200);
  });
});
