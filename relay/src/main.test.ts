import { startDatabaseProxy } from '../../test/relay/database-proxy';
import { newInstall } from '../../test/relay/install';
import { startProvider } from '../../test/relay/provider';
import { spawnProductionRelay, spawnServer } from '../../test/relay/relay-process';
import { dropSchema, newSchemaName } from '../../test/relay/schema';

const schema = newSchemaName();
let provider, database, relay;

beforeAll(async () => {
  [provider, database] = await Promise.all([startProvider(), startDatabaseProxy()]);
  relay = await spawnProductionRelay({ providerUrl: provider.url, schema, databaseUrl: database.url });
});

afterAll(async () => {
  provider.stop();
  database.stop();
  if (!relay) return;
  await relay.end('SIGKILL');
  await dropSchema(schema);
});

/** Sends a deck's request, and resolves while the model is working on it. */
async function startDeck(install) {
  const held = provider.holdNextAnswer();
  const reply = resendDeck(install).catch(() => 'no reply');
  return { reply, letModelAnswer: await held };
}

const resendDeck = (install) => install.ask('slides', 'Solar roofs', { job: { id: 'job' } });

test('the production entry names each setting that is missing or not valid', async () => {
  const start = spawnServer('relay/src/main.ts', { DATABASE_URL: 'mysql://x', BANK_HOLDER: '' });

  await expect(start).rejects.toThrow(
    /DATABASE_URL is not valid.*BANK_HOLDER is missing.*ANTHROPIC_API_KEY is missing/s,
  );
});

test('an instance that is told to stop finishes its jobs first', async () => {
  const stopping = await spawnProductionRelay({ providerUrl: provider.url, schema });
  const { reply, letModelAnswer } = await startDeck(newInstall(stopping.url));

  const exitCode = stopping.end('SIGTERM');
  while (await fetch(`${stopping.url}/health`).catch(() => false));
  letModelAnswer();

  expect((await reply).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('a job whose instance is killed is not charged, and another instance takes it up', async () => {
  const doomed = await spawnProductionRelay({ providerUrl: provider.url, schema });
  const install = newInstall(relay.url);
  const { reply } = await startDeck(install.at(doomed.url));

  await doomed.end('SIGKILL');

  expect(await reply).toBe('no reply');
  expect(await install.used('slides')).toBe(0);
  expect((await resendDeck(install)).body.usage).toEqual({ used: 1, limit: 1 });
});

describe('when the database dies', () => {
  afterEach(() => database.revive());

  test('a running job fails and is not charged', async () => {
    const install = newInstall(relay.url);
    const { reply, letModelAnswer } = await startDeck(install);

    database.kill();
    letModelAnswer();

    expect((await reply).status).toBe(503);
    database.revive();
    expect(await install.used('slides')).toBe(0);
  });

  test('just after it has counted a job, the result is still delivered', async () => {
    const install = newInstall(relay.url);
    const { reply, letModelAnswer } = await startDeck(install);

    database.killAfterNextCommit();
    letModelAnswer();

    expect((await reply).status).toBe(200);
    database.revive();
    expect(await install.used('slides')).toBe(1);
  });

  test('no new job reaches the model, and the health check fails', async () => {
    const earlierRequests = provider.requests.length;
    database.kill();

    expect((await resendDeck(newInstall(relay.url))).status).toBe(503);
    expect((await fetch(`${relay.url}/health`)).status).toBe(503);
    expect(provider.requests).toHaveLength(earlierRequests);
  });
});
