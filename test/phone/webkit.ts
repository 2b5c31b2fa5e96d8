// The engine page in WebKitGTK, the nearest thing to an iPhone's WebView that runs on Linux, over WebDriver.
import { EnginePage } from '@folio/app/src/engine/engine-page';
import { createQueue } from '@folio/app/src/storage/queue';
import { builtEngineAssets, nodeFiles } from '@folio/dev/node/files';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

/** WebDriver can't push, so the page's messages wait in a list until they are fetched. */
const BRIDGE = '<script>sent = []; ReactNativeWebView = { postMessage: (data) => sent.push(data) };</script>';
const EXCHANGE = `for (const data of arguments[0]) dispatchEvent(new MessageEvent('message', { data })); return sent.splice(0);`;

async function listen(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

async function startDriver() {
  const probe = createServer();
  const port = await listen(probe);
  await once(probe.close(), 'close');
  const env = { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1' };
  const driver = spawn('xvfb-run', ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`], {
    env,
    detached: true,
    stdio: 'ignore',
  });

  async function send(method: string, path: string, body?: object) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`WebDriver: ${value.error} ${value.message}`);
    return value;
  }

  for (let tries = 0; !(await send('GET', '/status').catch(() => false)); tries++) {
    if (tries > 300) throw new Error('WebKitWebDriver did not start. It needs webkit2gtk-driver and xvfb.');
    await pause(100);
  }
  const { sessionId } = await send('POST', '/session', {
    capabilities: { alwaysMatch: { timeouts: { script: 300_000 } } },
  });
  // WebDriver takes one command at a time.
  const inTurn = createQueue();
  return {
    command: (path: string, body?: object) =>
      inTurn(() => send(body ? 'POST' : 'GET', `/session/${sessionId}${path}`, body)),
    stop: () => send('DELETE', `/session/${sessionId}`).finally(() => process.kill(-driver.pid!)),
  };
}

export async function startWebKit() {
  const driver = await startDriver();
  const page = new EnginePage(
    { files: nodeFiles('/'), engineAssets: builtEngineAssets(), device: { randomUuid: randomUUID } },
    'surface',
  );
  const mounted = () => page.mount.getState().connection;
  const server = createServer((_, response) =>
    response.setHeader('content-type', 'text/html').end(mounted()?.html.replace('<head>', `<head>${BRIDGE}`)),
  );
  const port = await listen(server);
  const evaluate = (script: string, ...args: unknown[]) => driver.command('/execute/sync', { script, args });

  async function carryMessages(connection: NonNullable<ReturnType<typeof mounted>>) {
    const waiting: string[] = [];
    connection.webView.current = { postMessage: (data) => waiting.push(data), requestFocus: () => {} };
    await driver.command('/url', { url: `http://localhost:${port}/${connection.token}` });
    while (mounted() === connection) {
      for (const data of await evaluate(EXCHANGE, waiting.splice(0))) connection.receive(data);
      await pause(10);
    }
  }

  let carrying = Promise.resolve();
  page.mount.subscribe(({ connection }) => {
    if (connection)
      carrying = carrying.then(() => carryMessages(connection)).catch((error) => connection.close(error));
  });

  return {
    page,
    evaluate,
    async stop() {
      page.end();
      await carrying;
      await driver.stop();
      server.close();
    },
  };
}
