import type { OpenDatabase } from '@folio/app/src/services/sql';
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { asSqlDatabase } from '../stand-ins/sql';

/** Defined by SQLite's script, which Metro can't bundle. */
declare const sqlite3InitModule: () => Promise<Sqlite3Static>;

/** SQLite's own wasm build, in memory: the search index is built afresh on each load. */
export const openBrowserDatabase: OpenDatabase = async () => {
  await new Promise((onload, onerror) =>
    document.head.append(
      Object.assign(document.createElement('script'), { src: '/stand-ins/sqlite3.js', onload, onerror }),
    ),
  );
  const database = new (await sqlite3InitModule()).oo1.DB();
  return asSqlDatabase({
    execute: (script) => database.exec(script),
    query: (statement, values) => database.selectObjects(statement, values),
    destroy: () => database.close(),
  });
};
