import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { DEV_ENVIRONMENT } from '../../dev/relay/environment';
import { LOCK_SCHEMAS } from '../../relay/src/database/schema-lock';

export const DATABASE_URL = process.env.DATABASE_URL ?? DEV_ENVIRONMENT.DATABASE_URL;

export function newSchemaName(): string {
  return `folio_test_${randomBytes(6).toString('hex')}`;
}

export const dropSchema = (schema: string): Promise<void> =>
  runSql(`drop schema if exists ${schema} cascade`);

export async function runSql(script: string): Promise<void> {
  const client = new Client(DATABASE_URL);
  await client.connect();
  await client.query(`${LOCK_SCHEMAS}; ${script}`);
  await client.end();
}
