import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from '@/api/database';

import { wrapSqliteDatabase } from './sqlite-connection';

const DATABASE_NAME = 'streifenbuch.db';

export function createDatabaseFile(): DatabaseFile {
  // expo-sqlite's default directory, on both platforms.
  const directory = new Directory(Paths.document, 'SQLite');

  return {
    exists: async () => new File(directory, DATABASE_NAME).exists,
    async open(key) {
      const database = await openDatabaseAsync(DATABASE_NAME);
      await database.execAsync(`PRAGMA key = "x'${key}'"`);
      return wrapSqliteDatabase(database);
    },
    // deleteDatabaseAsync would leave the write-ahead log behind.
    async delete() {
      if (directory.exists) {
        directory.delete();
      }
    },
  };
}
