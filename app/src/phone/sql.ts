import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { OpenDatabase } from '../services/sql';
import { fileUri } from './files';

export const openPhoneDatabase: OpenDatabase = async (fileName) => {
  // Our own root is kept out of backups, and expo-sqlite's default folder is not.
  const folder = fileUri('');
  // FTS5 finalises its own statements on closing, and would crash if that had been done for it.
  const database = await openDatabaseAsync(
    fileName,
    { finalizeUnusedStatementsBeforeClosing: false },
    folder,
  );
  return {
    execute: (script) => database.execAsync(script),
    query: (statement, values = []) => database.getAllAsync(statement, values),
    destroy: async () => {
      await database.closeAsync();
      await deleteDatabaseAsync(fileName, folder);
    },
  };
};
