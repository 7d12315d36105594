import { bytesToHex } from '@noble/hashes/utils.js';

import { KEY_BYTE_COUNT } from '@/api/cryptography';
import type { SqlConnection } from '@/api/database';
import type { SharedDependencies } from '@/api/dependencies';
import { hasErrorMessage } from '@/lib/errors';
import { migrateDatabase } from '@/repositories/database/migrate-database';

type DatabaseDependencies = Pick<SharedDependencies, 'databaseFile' | 'keyStore' | 'random'>;

const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA busy_timeout = 5000;
`;

/** The database exists, but the keystore has no key that opens it. */
export class DatabaseKeyError extends Error {}

async function getOrCreateKey({ databaseFile, keyStore, random }: DatabaseDependencies): Promise<string> {
  const storedKey = await keyStore.getKey();
  if (storedKey !== null) {
    return storedKey;
  }
  // A new key would make the existing file unreadable for good.
  if (await databaseFile.exists()) {
    throw new DatabaseKeyError('keyStore has no key for the existing databaseFile');
  }
  const key = bytesToHex(random.createBytes(KEY_BYTE_COUNT));
  await keyStore.setKey(key);
  return key;
}

export async function openEncryptedDatabase(dependencies: DatabaseDependencies): Promise<SqlConnection> {
  const connection = await dependencies.databaseFile.open(await getOrCreateKey(dependencies));
  try {
    await connection.runScript(CONNECTION_SETTINGS);
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw hasErrorMessage(error, 'file is not a database')
      ? new DatabaseKeyError('The key in keyStore does not open databaseFile', { cause: error })
      : error;
  }
}
