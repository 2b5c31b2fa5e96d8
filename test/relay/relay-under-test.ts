import { sql } from 'kysely';
import { DEV_ENVIRONMENT } from '../../dev/relay/environment';
import { standInModel } from '../../dev/relay/stand-in-model';
import type { Model, Question } from '../../relay/src/ai/model';
import { invoicesCommand } from '../../relay/src/billing/invoices-command';
import { after } from '../../relay/src/billing/terms';
import { openDatabase } from '../../relay/src/database/connect';
import { readEnvironment, serverEnvironmentSchema, settingsFrom } from '../../relay/src/environment';
import { keepHouse } from '../../relay/src/housekeeping';
import { createLog } from '../../relay/src/log';
import type { Mail } from '../../relay/src/mail/mailer';
import { createRelay } from '../../relay/src/relay';
import { serveRelay, type RunningRelay } from '../../relay/src/server';
import type { RelayServices, RelaySettings } from '../../relay/src/services';
import { newInstall, type TestInstall } from './install';
import { DATABASE_URL, dropSchema, newSchemaName, runSql } from './schema';

const START_TIME = new Date('2027-01-15T12:00:00Z');

/** The real relay, in the test's own process and on a schema of its own, with a clock and a model to steer. */
class RelayUnderTest {
  url = '';
  time = START_TIME;
  model: Model = standInModel;
  questions: Question[] = [];
  mails: Mail[] = [];
  logLines: string[] = [];
  services!: RelayServices;
  readonly schema = newSchemaName();
  private readonly instances: RunningRelay[] = [];

  constructor(private readonly environment: NodeJS.ProcessEnv) {}

  async start(): Promise<void> {
    ({ url: this.url, services: this.services } = await this.startInstance());
  }

  /** Instances share nothing but PostgreSQL and the test's stand-ins. */
  async startInstance(): Promise<{ url: string; services: RelayServices }> {
    const log = createLog({ write: (line) => this.logLines.push(line) });
    const services: RelayServices = {
      log,
      database: await openDatabase({ url: DATABASE_URL, schema: this.schema }, log),
      now: () => this.time,
      settings: this.settings(),
      mailer: { send: async (mail) => void this.mails.push(mail) },
      model: {
        answer: (question, signal) => {
          this.questions.push(question);
          return this.model.answer(question, signal);
        },
      },
    };
    const instance = await serveRelay(createRelay(services), services, { host: '127.0.0.1', port: 0 });
    this.instances.push(instance);
    return { url: `http://127.0.0.1:${instance.port}`, services };
  }

  async reset(): Promise<void> {
    this.time = START_TIME;
    this.model = standInModel;
    this.questions = [];
    this.mails = [];
    this.logLines = [];
    this.services.settings = this.settings();
    const tables = ['unsent_receipts', 'invoices', 'subscriptions', 'jobs', 'installs', 'daily_counts'];
    const deletions = tables.map((table) => `delete from ${table};`).join('');
    // The lock waits for any request that the last test left running.
    await sql.raw(`lock installs in exclusive mode; ${deletions}`).execute(this.services.database);
  }

  async stop(): Promise<void> {
    await Promise.all(this.instances.map((instance) => instance.stop()));
    if (this.instances.length > 0) await dropSchema(this.schema);
  }

  newInstall(headers?: Record<string, string>): TestInstall {
    return newInstall(this.url, headers);
  }

  /** Moves the clock, and lets the relay do what it does each minute. */
  async wait(duration: Parameters<typeof after>[1]): Promise<void> {
    this.time = after(this.time, duration);
    await keepHouse(this.services);
  }

  /** Runs `npm run invoices -- …`. */
  operator(...args: string[]): Promise<string> {
    return invoicesCommand(this.services, args);
  }

  /** Has the model give this answer to everything. */
  answerWith(answer: object | string): void {
    this.model = { answer: async () => (typeof answer === 'string' ? answer : JSON.stringify(answer)) };
  }

  /** Has the model's next call throw. */
  failNextAnswer(error: Error): void {
    this.model = {
      answer: () => {
        this.model = standInModel;
        return Promise.reject(error);
      },
    };
  }

  /** Resolves when the model is next asked. It answers that question only once `finish` is called. */
  holdNextAnswer(): Promise<{ finish: () => void; signal: AbortSignal }> {
    return new Promise((asked) => {
      this.model = {
        answer: async (question, signal) => {
          this.model = standInModel;
          await new Promise<void>((finish) => asked({ finish, signal }));
          return standInModel.answer(question, signal);
        },
      };
    });
  }

  /** Every row of every table, as text. */
  async databaseDump(): Promise<string> {
    const query = sql<{ dump: string }>`select schema_to_xml(current_schema(), true, true, '')::text as dump`;
    return JSON.stringify((await query.execute(this.services.database)).rows);
  }

  private settings(): RelaySettings {
    return settingsFrom(
      readEnvironment(serverEnvironmentSchema, { ...DEV_ENVIRONMENT, ...this.environment }),
    );
  }
}

/** Gives a test file a relay that is empty before each test, at noon UTC on 15 January 2027. */
export function relayUnderTest(environment: NodeJS.ProcessEnv = {}): RelayUnderTest {
  const relay = new RelayUnderTest(environment);
  beforeAll(() => relay.start());
  beforeEach(() => (relay.url ? relay.reset() : undefined));
  afterAll(() => relay.stop());
  return relay;
}

/** Gives a test file a relay that starts on a dump of the schema `dumped_schema`. */
export function relayOnDump(dump: string): RelayUnderTest {
  const relay = new RelayUnderTest({});
  beforeAll(() => runSql(dump.replaceAll('dumped_schema', relay.schema)).then(() => relay.start()));
  afterAll(() => relay.stop());
  return relay;
}
