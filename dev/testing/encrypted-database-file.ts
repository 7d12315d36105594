import { existsSync, rmSync } from 'node:fs';

import type { DatabaseFile } from '@/api/database';

import { openNodeConnection } from '../../tools/lib/node-database';

/** A file in SQLCipher 4's format, as the phone writes it. */
export function createEncryptedDatabaseFile(path: string): DatabaseFile {
  return {
    exists: async () => existsSync(path),
    async open(key) {
      const connection = openNodeConnection(path);
      await connection.runScript(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = "x'${key}'"`);
      return connection;
    },
    async delete() {
      ['', '-wal', '-shm'].forEach((suffix) => rmSync(path + suffix, { force: true }));
    },
  };
}
