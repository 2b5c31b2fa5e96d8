import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS } from './migrations';
import { LOCK_SCHEMAS } from './schema-lock';
import type { Tables } from './tables';

/** The longest wait for a connection, a statement, or a frozen instance that holds a lock. */
const PATIENCE_MS = 15_000;

/** The pool, or a transaction on it. */
export type Database = Kysely<Tables>;

/** Connects, creates the schema if it is new, and brings it up to date. */
export async function openDatabase(
  { url, schema }: { url: string; schema: string },
  log: Logger,
): Promise<Database> {
  const pool = new Pool({
    connectionString: url,
    options: `-c search_path=${schema}`,
    keepAlive: true,
    connectionTimeoutMillis: PATIENCE_MS,
    statement_timeout: PATIENCE_MS,
    idle_in_transaction_session_timeout: PATIENCE_MS,
  });
  // A lost connection is an error event, on the pool while idle and on the client while in use.
  const noteLoss = (error: Error): void => log.warn({ error }, 'A database connection was lost');
  pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));

  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await database.transaction().execute(async (turn) => {
      await sql.raw(LOCK_SCHEMAS).execute(turn);
      await migrate(database, schema);
    });
    return database;
  } catch (cause) {
    await database.destroy();
    throw new Error('PostgreSQL is not usable: start it, or set DATABASE_URL as the README says.', { cause });
  }
}

async function migrate(database: Database, schema: string): Promise<void> {
  const { error } = await new Migrator({
    db: database,
    migrationTableSchema: schema,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  }).migrateToLatest();
  if (error) throw new Error('A migration failed', { cause: error });
}
