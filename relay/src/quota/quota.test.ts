import { once } from 'node:events';
import { relayUnderTest } from '../../../test/relay/relay-under-test';
import { Refusal } from '../refusal';

const relay = relayUnderTest({ PROXY_HOPS: '1' });

const deck = (install, id?, topic = 'Solar roofs') => install.ask('slides', topic, id && { job: { id } });
const checkChunk = (install, chunk) =>
  install.ask('check', `Part ${chunk}`, { job: { id: 'job', chunk, chunks: 2 } });
const paragraphs = (count) => 'A paragraph.\n'.repeat(count);

describe('limits', () => {
  test('a new install has the free limits', async () => {
    const { usage } = await relay.newInstall().entitlement();

    expect(Object.fromEntries(usage.map(({ feature, limit }) => [feature, limit]))).toEqual({
      slides: 1,
      diagram: 3,
      polishParagraphs: 20,
      check: 1,
      aiTranslatePages: 0,
    });
  });

  test('the second free deck gets 402', async () => {
    const install = relay.newInstall();

    expect((await deck(install)).body.usage).toEqual({ used: 1, limit: 1 });
    expect((await deck(install)).status).toBe(402);
  });

  test('a job must fit whole into what is left', async () => {
    const install = relay.newInstall();
    await install.ask('polish', paragraphs(15));

    expect((await install.ask('polish', paragraphs(6))).status).toBe(402);
    expect((await install.ask('polish', paragraphs(5))).status).toBe(200);
  });

  test('1,801 characters are two pages of translation', async () => {
    const install = relay.newInstall();
    await install.checkOut('plus');

    expect((await install.ask('translate', 'a'.repeat(1801))).body.usage).toEqual({ used: 2, limit: 100 });
  });

  test('twenty parallel requests over two instances against a limit of three give three results', async () => {
    const install = relay.newInstall();
    const atSecond = install.at((await relay.startInstance()).url);

    const replies = await Promise.all(
      Array.from({ length: 20 }, (_, index) => (index % 2 ? install : atSecond).ask('diagram', 'One, two')),
    );

    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(3).fill(200),
      ...Array(17).fill(402),
    ]);
    expect(await install.used('diagram')).toBe(3);
  });
});

describe('a job of several chunks', () => {
  test('is counted once, when its last chunk succeeds, in whatever order', async () => {
    const install = relay.newInstall();

    expect((await checkChunk(install, 1)).body.usage.used).toBe(0);
    expect((await checkChunk(install, 0)).body.usage.used).toBe(1);
  });

  test('holds its units from the start', async () => {
    const install = relay.newInstall();
    await checkChunk(install, 0);

    expect((await install.ask('check', 'Another job')).status).toBe(402);
  });

  test('releases them when a chunk fails', async () => {
    const install = relay.newInstall();
    await checkChunk(install, 0);
    relay.failNextAnswer(new Refusal('aiBusy'));
    await checkChunk(install, 1);

    expect((await install.ask('check', 'Another job')).status).toBe(200);
  });

  test('releases them when it is cancelled', async () => {
    const install = relay.newInstall();
    await checkChunk(install, 0);
    await install.send('DELETE', '/ai/jobs/job');

    expect((await install.ask('check', 'Another job')).status).toBe(200);
  });

  test('releases them after three minutes of silence', async () => {
    const install = relay.newInstall();
    await checkChunk(install, 0);
    await relay.wait({ minutes: 3 });

    expect((await install.ask('check', 'Another job')).status).toBe(200);
  });

  test('goes on after a silence if its units are still free', async () => {
    const install = relay.newInstall();
    await checkChunk(install, 0);
    await relay.wait({ minutes: 30 });

    expect((await checkChunk(install, 1)).body.usage.used).toBe(1);
  });

  test("can't finish on units that another job took after its hold lapsed", async () => {
    const install = relay.newInstall();
    await checkChunk(install, 0);
    const held = relay.holdNextAnswer();
    const last = checkChunk(install, 1);
    const { finish } = await held;
    await relay.wait({ minutes: 3 });
    await install.ask('check', 'Another job');

    finish();

    expect((await last).status).toBe(402);
  });

  test('gives and costs nothing when it is cancelled during its last chunk', async () => {
    const install = relay.newInstall();
    await checkChunk(install, 0);
    const held = relay.holdNextAnswer();
    const last = checkChunk(install, 1);
    const { finish } = await held;

    await install.send('DELETE', '/ai/jobs/job');
    finish();

    expect((await last).status).toBe(409);
    expect(await install.used('check')).toBe(0);
  });

  test("can't be cancelled by another install", async () => {
    const install = relay.newInstall();
    await checkChunk(install, 0);
    await relay.newInstall().send('DELETE', '/ai/jobs/job');

    expect((await checkChunk(install, 1)).status).toBe(200);
  });

  test('stays counted when it is cancelled after its end', async () => {
    const install = relay.newInstall();
    await deck(install, 'job');
    await install.send('DELETE', '/ai/jobs/job');

    expect(await install.used('slides')).toBe(1);
  });

  test('is refused once its text costs more than it claimed', async () => {
    const install = relay.newInstall();
    const send = (chunk) =>
      install.ask('polish', paragraphs(2), { job: { id: 'job', chunk, chunks: 2, units: 3 } });
    await send(0);

    expect((await send(1)).status).toBe(400);
  });

  test('is charged for its text when it claimed more', async () => {
    const reply = await relay.newInstall().ask('polish', paragraphs(2), { job: { id: 'job', units: 9 } });

    expect(reply.body.usage.used).toBe(2);
  });

  test("can't be a deck, whose first chunk would be the whole result", async () => {
    const reply = await relay.newInstall().ask('slides', 'Solar roofs', { job: { id: 'job', chunks: 2 } });

    expect(reply.status).toBe(400);
  });
});

test('a caller who hangs up stops the model', async () => {
  const hangUp = new AbortController();
  const held = relay.holdNextAnswer();
  const request = relay.newInstall().ask('slides', 'Solar roofs', {}, hangUp.signal);
  const { signal, finish } = await held;

  hangUp.abort();
  await Promise.allSettled([request, once(signal, 'abort')]);
  finish();

  expect(signal.aborted).toBe(true);
});

describe('resending after a lost reply', () => {
  test('is free twice, even for the last free use', async () => {
    const install = relay.newInstall();
    await deck(install, 'job');
    await deck(install, 'job');

    expect(await deck(install, 'job')).toMatchObject({ status: 200, body: { usage: { used: 1 } } });
  });

  test('is refused the third time', async () => {
    const install = relay.newInstall();
    await Promise.all([deck(install, 'job'), deck(install, 'job'), deck(install, 'job')]);

    expect((await deck(install, 'job')).status).toBe(409);
  });

  test('is refused after an hour', async () => {
    const install = relay.newInstall();
    await deck(install, 'job');
    await relay.wait({ minutes: 61 });

    expect((await deck(install, 'job')).status).toBe(409);
  });

  test('is refused for another text under the same id', async () => {
    const install = relay.newInstall();
    await deck(install, 'job');

    expect((await deck(install, 'job', 'Wind farms')).status).toBe(409);
  });
});

describe('the month', () => {
  const inZone = (zone) => ({ 'X-Time-Zone': zone });

  test("turns at midnight in the device's time zone", async () => {
    const install = relay.newInstall(inZone('America/New_York'));
    await deck(install);

    relay.time = new Date('2027-02-01T04:59:59Z');
    expect((await deck(install)).status).toBe(402);
    relay.time = new Date('2027-02-01T05:00:00Z');
    expect((await deck(install)).status).toBe(200);
  });

  test('does not end early for a device that moves east', async () => {
    const install = relay.newInstall(inZone('America/New_York'));
    await deck(install);
    relay.time = new Date('2027-01-31T20:00:00Z');

    expect((await deck(install.withHeaders(inZone('Pacific/Auckland')))).status).toBe(402);
  });

  test('does not come back for a device that moves west', async () => {
    relay.time = new Date('2027-01-31T20:00:00Z');
    const install = relay.newInstall(inZone('Pacific/Auckland'));
    await deck(install);

    expect((await deck(install.withHeaders(inZone('America/New_York')))).status).toBe(402);
  });

  test('follows a device to its new zone from the next month on', async () => {
    const install = relay.newInstall(inZone('Pacific/Auckland'));
    await deck(install);
    relay.time = new Date('2027-01-31T20:00:00Z');

    const { resetsAt } = await install.withHeaders(inZone('America/New_York')).entitlement();

    expect(resetsAt).toBe('2027-03-01T05:00:00.000Z');
  });

  test("is Berlin's for a zone that nobody knows", async () => {
    expect((await relay.newInstall(inZone('Mars/Base')).entitlement()).resetsAt).toBe(
      '2027-01-31T23:00:00.000Z',
    );
  });
});
