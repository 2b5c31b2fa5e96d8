import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { DEV_ENVIRONMENT } from '../../dev/relay/environment';
import { DATABASE_URL, dropSchema, newSchemaName } from './schema';

const ROOT = path.join(__dirname, '..', '..');

export interface ServerProcess {
  url: string;
  /** Signals the process and gives its exit code. */
  end: (signal: NodeJS.Signals) => Promise<number | null>;
}

/** Runs a server's entry on a free loopback port, until its first line of JSON names that port. */
export async function spawnServer(entry: string, environment: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    cwd: ROOT,
    env: { HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const closed = once(child, 'close');
  let errors = '';
  child.stderr.on('data', (text) => (errors += text));

  const [firstLine] = await Promise.race([once(createInterface(child.stdout), 'line'), closed]);
  if (typeof firstLine !== 'string') throw new Error(errors.trim());
  return {
    url: `http://127.0.0.1:${JSON.parse(firstLine).port}`,
    async end(signal) {
      child.kill(signal);
      const [exitCode] = await closed;
      return exitCode;
    },
  };
}

/** What `npm run dev:relay` runs, in a process and on a schema of its own. */
export async function startDevRelay(environment: NodeJS.ProcessEnv = {}) {
  const schema = newSchemaName();
  const { url, end } = await spawnServer('dev/relay/main.ts', {
    DATABASE_URL,
    DATABASE_SCHEMA: schema,
    ...environment,
  });
  return {
    url,
    async stop(): Promise<void> {
      await end('SIGKILL');
      await dropSchema(schema);
    },
  };
}

/** Gives a test file a dev relay, whose `url` is set before the first test. */
export function devRelayForTests(environment?: NodeJS.ProcessEnv): { url: string } {
  const relay = { url: '', stop: async () => {} };
  beforeAll(async () => Object.assign(relay, await startDevRelay(environment)));
  afterAll(() => relay.stop());
  return relay;
}

/** The production entry. It takes the loopback provider for its mail server too, and is given no mail to send. */
export function spawnProductionRelay(options: { providerUrl: string; schema: string; databaseUrl?: string }) {
  return spawnServer('relay/src/main.ts', {
    ...DEV_ENVIRONMENT,
    HOST: '127.0.0.1',
    PROXY_HOPS: '1',
    DATABASE_URL: options.databaseUrl ?? DATABASE_URL,
    DATABASE_SCHEMA: options.schema,
    ANTHROPIC_API_KEY: 'test-key',
    ANTHROPIC_BASE_URL: options.providerUrl,
    SMTP_URL: options.providerUrl.replace('http', 'smtp'),
    MAIL_FROM: 'billing@example.com',
  });
}
