import type { SqlConnection, SqlExecutor } from '@/api/database';

/** expo-sqlite's own transaction functions are not isolated, or open a second connection without the key. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself when the disk is full. ROLLBACK then fails, which must not hide the cause.
    await connection.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
