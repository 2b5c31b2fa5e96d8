import type { SqlDatabase, SqlValue } from '@folio/app/src/services/sql';

interface BlockingDatabase {
  execute: (script: string) => void;
  query: (statement: string, values?: SqlValue[]) => unknown[];
  destroy: () => void;
}

const later = <T>(work: () => T): Promise<T> => Promise.resolve().then(work);

/** The wasm builds of SQLite answer at once, and the phone's answers later. */
export function asSqlDatabase({ execute, query, destroy }: BlockingDatabase): SqlDatabase {
  return {
    execute: (script) => later(() => execute(script)),
    query: <Row>(statement: string, values?: SqlValue[]) => later(() => query(statement, values) as Row[]),
    destroy: () => later(destroy),
  };
}
