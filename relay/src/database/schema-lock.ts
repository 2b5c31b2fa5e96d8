/**
 * Makes a transaction take turns with all others that create, migrate or drop a schema. The migrator's own
 * lock leaves out its first steps, in which it reads every schema in the database.
 */
export const LOCK_SCHEMAS = "select pg_advisory_xact_lock(hashtext('folio schemas'))";
