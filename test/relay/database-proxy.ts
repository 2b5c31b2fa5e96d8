import { connect, createServer, type Socket } from 'node:net';
import { listenOnLoopback } from './loopback';
import { DATABASE_URL } from './schema';

/** A loopback way to PostgreSQL that a test can cut. To the relay, that is the database dying. */
export async function startDatabaseProxy() {
  const target = new URL(DATABASE_URL);
  const sockets = new Set<Socket>();
  let state: 'up' | 'down' | 'diesAfterCommit' = 'up';

  function kill(): void {
    state = 'down';
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer((relay) => {
    if (state === 'down') return void relay.destroy();
    const database = connect(Number(target.port || 5432), target.hostname);
    for (const socket of [relay, database]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
      socket.on('close', () => [relay, database].forEach((end) => end.destroy()));
    }
    relay.pipe(database);
    database.on('data', (reply) => {
      if (state === 'diesAfterCommit' && reply.includes('COMMIT')) kill();
      else relay.write(reply);
    });
  });

  const url = new URL(DATABASE_URL);
  url.host = `127.0.0.1:${await listenOnLoopback(server)}`;
  return {
    url: url.href,
    kill,
    /** The next commit takes effect, but the relay never hears so. */
    killAfterNextCommit: () => void (state = 'diesAfterCommit'),
    revive: () => void (state = 'up'),
    stop(): void {
      kill();
      server.close();
    },
  };
}
