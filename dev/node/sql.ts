import type { OpenDatabase } from '@folio/app/src/services/sql';
import { Database } from 'node-sqlite3-wasm';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { asSqlDatabase } from '../stand-ins/sql';

/** SQLite compiled to wasm, on real files in `folder`. */
export function nodeDatabases(folder: string): OpenDatabase {
  return (fileName) => {
    const file = path.join(folder, fileName);
    const database = new Database(file);
    return Promise.resolve(
      asSqlDatabase({
        execute: (script) => database.exec(script),
        query: (statement, values) => database.all(statement, values),
        destroy: () => {
          database.close();
          rmSync(file);
        },
      }),
    );
  };
}
