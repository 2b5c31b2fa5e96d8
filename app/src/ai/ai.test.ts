import { joinChunks } from '@folio/contract/relay/chunks';
import { randomUUID } from 'node:crypto';
import { memoryKeyValues } from '../../../test/app/key-values';
import { relayServices } from '../../../test/app/relay-services';
import { nodeFetch } from '../../../test/node-fetch';
import { relayUnderTest } from '../../../test/relay/relay-under-test';
import { usesLeft } from '../billing/entitlement';
import { Subscription } from '../billing/subscription';
import { RelayClient } from '../relay/client';
import { Ai } from './ai';
import { planAiJob } from './ai-job';
import { consentGivenAt } from './consent';
import { definedTermsIn } from './defined-terms';

const relay = relayUnderTest();

const DECK = planAiJob('slides', ['Solar roofs'], () => ({ pages: 3 }));
const longParagraphs = (count) =>
  Array.from({ length: count }, (_, index) => `part ${index} ${'x'.repeat(3000)}`);

function newPhone() {
  const device = { randomUuid: randomUUID, timeZone: () => 'Europe/Berlin' };
  return { ...relayServices({ relayUrl: relay.url }), keyValues: memoryKeyValues(), device };
}

/** The app's AI parts, with consent given. Starting them again on the same phone is a restart. */
async function start(phone = newPhone()) {
  const client = new RelayClient(phone);
  const subscription = new Subscription(phone.billing(client), client, phone.keyValues);
  const ai = new Ai(phone, client, subscription);
  await ai.consent.loaded;
  ai.consent.setState(consentGivenAt(new Date()));
  return {
    phone,
    ai,
    subscription,
    network: phone.network,
    run: (job, tools = {}) =>
      ai.run(job, { signal: new AbortController().signal, report: () => {}, ...tools }),
    leftOnRelay: async (meter) => usesLeft(await subscription.refresh(), meter),
  };
}

async function loseReply(url, request) {
  await nodeFetch(url, request);
  throw new TypeError('Network request failed');
}

describe('running a job', () => {
  test('gives the results of all its chunks in order, and reports progress', async () => {
    const job = planAiJob('polish', longParagraphs(5));
    const report = jest.fn();

    const results = await (await start()).run(job, { report });

    expect([...joinChunks(job.chunks, results).values()].map((text) => text.slice(0, 6))).toEqual(
      [0, 1, 2, 3, 4].map((index) => `Part ${index}`),
    );
    expect(report).toHaveBeenLastCalledWith({ done: 5, total: 5 });
  });

  test('has three chunks in flight at most', async () => {
    const app = await start();
    let [inFlight, most] = [0, 0];
    app.network.fetch.mockImplementation((url, request) => {
      most = Math.max(most, ++inFlight);
      return nodeFetch(url, request).finally(() => inFlight--);
    });

    await app.run(planAiJob('check', longParagraphs(7)));

    expect(most).toBe(3);
  });

  test('uses what its plan said, and the meter shows it at once', async () => {
    const app = await start();
    await app.subscription.checkOut({ tier: 'plus', period: 'month' });
    const job = planAiJob('translate', Array(300).fill('<b>Twelve</b> chars'), () => ({ markup: true }));

    await app.run(job);

    expect(job.cost).toBe(2);
    expect(usesLeft(await app.subscription.entitlement(), 'aiTranslatePages')).toBe(98);
  });

  test("binds every later chunk of a translation to the first one's glossary", async () => {
    const app = await start();
    await app.subscription.checkOut({ tier: 'plus', period: 'month' });

    await app.run(planAiJob('translate', [...longParagraphs(3), 'Acme (the “Supplier”)']));

    const glossary = [{ term: 'Supplier', translation: 'Supplier' }];
    expect(relay.questions.map(({ material }) => material.glossary)).toEqual([[], glossary, glossary]);
  });

  test('sends nothing without current consent', async () => {
    const app = await start();
    app.ai.consent.setState({ version: 0 });

    await expect(app.run(DECK)).rejects.toMatchObject({ code: 'needsConsent' });
    expect(app.network.fetch).not.toHaveBeenCalled();
  });

  test('with no text says so', async () => {
    await expect((await start()).run(planAiJob('check', [' ']))).rejects.toMatchObject({
      code: 'noTextForAi',
    });
  });

  test('fails on a 503, and uses no quota', async () => {
    const app = await start();
    relay.failNextAnswer(new Error('Down'));

    await expect(app.run(DECK)).rejects.toMatchObject({ code: 'relayUnavailable' });
    expect(await app.leftOnRelay('slides')).toBe(1);
  });

  test('works when it is tried again after a failure', async () => {
    const app = await start();
    relay.failNextAnswer(new Error('Down'));
    await Promise.allSettled([app.run(DECK)]);

    expect(await app.run(DECK)).toHaveLength(1);
  });

  test('ends at once on Cancel, and tells the relay', async () => {
    const app = await start();
    const cancel = new AbortController();
    const held = relay.holdNextAnswer();
    const running = app.run(DECK, { signal: cancel.signal });
    const { finish } = await held;

    cancel.abort();

    await expect(running).rejects.toMatchObject({ code: 'cancelled' });
    expect(await app.leftOnRelay('slides')).toBe(1);
    expect(app.network.fetch.mock.calls.map(([, { method }]) => method)).toContain('DELETE');
    finish();
  });

  test('resends after a lost reply, and is charged once for the last free use', async () => {
    const app = await start();
    app.network.fetch.mockImplementationOnce(loseReply);

    expect(await app.run(DECK)).toHaveLength(1);
    expect((await app.subscription.refresh()).usage).toContainEqual(
      expect.objectContaining({ feature: 'slides', used: 1 }),
    );
  });

  test('waits when the connection drops under it', async () => {
    const app = await start();
    app.network.isOnline.mockResolvedValueOnce(true).mockResolvedValueOnce(false);

    expect(await app.run(DECK)).toHaveLength(1);
  });

  test('that was counted but never answered gets its result later, even after a restart', async () => {
    const app = await start();
    const badGateway = () => new Response('Bad Gateway', { status: 502 });
    app.network.fetch.mockImplementationOnce((url, request) => nodeFetch(url, request).then(badGateway));
    await Promise.allSettled([app.run(DECK)]);
    const restarted = await start(app.phone);
    expect(await restarted.leftOnRelay('slides')).toBe(0);

    expect(await restarted.ai.passGate(DECK)).toBe(true);
    expect(await restarted.run(DECK)).toHaveLength(1);
  });
});

describe("the server's counter wins", () => {
  test('when the cache says that nothing is left', async () => {
    const app = await start();
    await app.subscription.noteUsage('slides', { used: 1, limit: 1 });

    expect(await app.ai.passGate(DECK)).toBe(true);
  });

  test('when the cache says that something is left', async () => {
    const app = await start();
    await app.run(DECK);
    await app.subscription.noteUsage('slides', { used: 0, limit: 1 });

    await expect(app.run(DECK)).rejects.toMatchObject({ code: 'cancelled' });
    expect(app.ai.gate.getState().obstacle).toEqual({ kind: 'overQuota', meter: 'slides', cost: 1 });
  });
});

test('an install keeps one id, also when two requests come first at once', async () => {
  const phone = newPhone();
  const client = new RelayClient(phone);

  const ids = await Promise.all([client.installId(), client.installId()]);

  expect(ids).toEqual(Array(2).fill(await new RelayClient(phone).installId()));
});

test('defined terms are found in English and German quotation marks, and quoted speech is not', () => {
  const text = 'The "Effective Date", die „<b>Käuferin</b>“, and "this is only a remark".';

  expect(definedTermsIn(text)).toEqual(['Effective Date', 'Käuferin']);
});
