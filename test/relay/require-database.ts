// `npm test` starts with this, so that a missing database is one line and not hundreds of failed tests.
import { DATABASE_URL, runSql } from './schema';

runSql('select 1').catch(() => {
  const { host, pathname } = new URL(DATABASE_URL);
  console.error(
    `No database answers at ${host}${pathname}. Start PostgreSQL and make it as the README says, or set DATABASE_URL.`,
  );
  process.exit(1);
});
