import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { keepHouse } from './housekeeping';
import type { RelayServices } from './services';

const HOUSEKEEPING_INTERVAL_MS = 60_000;

export interface RunningRelay {
  port: number;
  /** Takes no new requests, lets those in flight finish, and then closes the database. */
  stop: () => Promise<void>;
}

export async function serveRelay(
  relay: Hono,
  services: RelayServices,
  address: { host: string; port: number },
): Promise<RunningRelay> {
  const answer = getRequestListener(relay.fetch);
  const server = createServer((request, response) => {
    // Otherwise a connection that is kept alive would hold up the stop after its last reply.
    response.once('finish', () => {
      if (!server.listening) request.socket.end();
    });
    void answer(request, response);
  });
  await once(server.listen(address), 'listening');

  let housekeeping = Promise.resolve();
  const timer = setInterval(() => {
    housekeeping = housekeeping.then(() => keepHouse(services));
  }, HOUSEKEEPING_INTERVAL_MS);

  const { port } = server.address() as AddressInfo;
  services.log.info({ port }, 'The relay is listening');
  return {
    port,
    async stop() {
      clearInterval(timer);
      await Promise.all([once(server.close(), 'close'), housekeeping]);
      await services.database.destroy();
    },
  };
}

/** Resolves once the process was told to end and the relay has stopped gracefully. */
export async function runUntilSignalled(relay: RunningRelay): Promise<void> {
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await relay.stop();
}
