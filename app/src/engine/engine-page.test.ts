import type { Call, Engine } from '@folio/contract/engine/define';
import { outputFolder } from '@folio/contract/engine/files';
import { seal, type PageMessage } from '@folio/contract/engine/protocol';
import { randomUUID } from 'node:crypto';
import { EnginePage } from './engine-page';

const engine: Engine<{ work: Call<object, string> }> = { name: 'test', runsIn: 'page' };
const done: PageMessage = { type: 'result', callId: 1, outcome: { ok: true, value: 'done' } };

/** The app's end, with the test playing the page. */
function setUp() {
  const files = { writeBase64: jest.fn() };
  const page = new EnginePage(
    { files, engineAssets: { pageHtml: '' }, device: { randomUuid: randomUUID } },
    'jobs',
  );
  const mounted = () => page.mount.getState().connection;
  const say = (message: PageMessage, token = mounted().token) => mounted().receive(seal(token, message));
  return { page, files, mounted, say };
}

test('no WebView is mounted before the first call', () => {
  expect(setUp().mounted()).toBeUndefined();
});

test('a call hears of its progress and then gets its result', async () => {
  const { page, say } = setUp();
  const onProgress = jest.fn();
  const call = page.call(engine, 'work', {}, { onProgress });

  say({ type: 'progress', callId: 1, progress: { done: 1, total: 4 } });
  say(done);

  expect([await call, onProgress.mock.calls]).toEqual(['done', [[{ done: 1, total: 4 }]]]);
});

test('a message without the mount’s token is ignored', async () => {
  const { page, say } = setUp();
  const call = page.call(engine, 'work', {});

  say({ ...done, outcome: { ok: true, value: 'forged' } }, randomUUID());
  say(done);

  expect(await call).toBe('done');
});

test('a cancelled call can no longer write', async () => {
  const { page, say, files } = setUp();
  const controller = new AbortController();
  const call = page.call(engine, 'work', { out: outputFolder('out') }, { signal: controller.signal });

  controller.abort();
  await expect(call).rejects.toMatchObject({ code: 'cancelled' });
  say({
    type: 'request',
    thread: 'page',
    requestId: 1,
    request: { kind: 'write', callId: 1, path: 'out/late', base64: '', append: false },
  });

  expect(files.writeBase64).not.toHaveBeenCalled();
});

test('when the WebView is killed its call fails, and the next call gets a new one', async () => {
  const { page, say } = setUp();
  const inFlight = page.call(engine, 'work', {});

  page.onKilled();
  const next = page.call(engine, 'work', {});
  say(done);

  await expect(inFlight).rejects.toMatchObject({ code: 'engineStopped' });
  expect(await next).toBe('done');
});

test('a WebView that is too old fails the call with that reason', async () => {
  const { page, say } = setUp();
  const call = page.call(engine, 'work', {});

  say({ type: 'unsupported' });

  await expect(call).rejects.toMatchObject({ code: 'webViewTooOld' });
});

test('memory is released only once the running call has ended', async () => {
  const { page, say, mounted } = setUp();
  const call = page.call(engine, 'work', {});

  page.releaseMemory();
  say(done);

  expect([await call, mounted()]).toEqual(['done', undefined]);
});
