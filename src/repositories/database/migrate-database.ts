import type { SqlConnection } from '@/api/database';

import { MIGRATIONS } from './migrations';
import { runInTransaction } from './transaction';

/** The database was written by a later release of the app. */
export class NewerDatabaseError extends Error {}

export async function migrateDatabase(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.runQuery<{ user_version: number }>('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(`user_version ${storedVersion} exceeds the supported version ${migrations.length}`);
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await runInTransaction(connection, () =>
      connection.runScript(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
