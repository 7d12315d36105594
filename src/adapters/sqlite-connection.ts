import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/api/database';
import { createStatementCache } from '@/lib/statement-cache';

/** Finalising a failed statement fails too, with a message that would hide the cause. */
function finalizeStatement(statement: SQLiteStatement): Promise<void> {
  return statement.finalizeAsync().catch(() => undefined);
}

export function wrapSqliteDatabase(database: SQLiteDatabase): SqlConnection {
  const queries = createStatementCache({ prepareStatement: (sql) => database.prepareAsync(sql), finalizeStatement });

  return {
    runQuery: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      queries.runPrepared(sql, async (statement) => (await statement.executeAsync<Row>([...parameters])).getAllAsync()),
    async runStatement(sql, parameters = []) {
      const statement = await database.prepareAsync(sql);
      try {
        return (await statement.executeAsync([...parameters])).changes;
      } finally {
        await finalizeStatement(statement);
      }
    },
    runScript: (sql) => database.execAsync(sql),
    async close() {
      await queries.finalizeStatements();
      await database.closeAsync();
    },
  };
}
