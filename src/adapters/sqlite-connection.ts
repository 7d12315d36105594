import type { SQLiteDatabase, SQLiteExecuteAsyncResult } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/api/database';

export function wrapSqliteDatabase(database: SQLiteDatabase): SqlConnection {
  async function execute<Row, Result>(
    sql: string,
    parameters: readonly SqlValue[],
    readResult: (result: SQLiteExecuteAsyncResult<Row>) => Result | Promise<Result>,
  ): Promise<Result> {
    const statement = await database.prepareAsync(sql);
    try {
      return await readResult(await statement.executeAsync<Row>([...parameters]));
    } finally {
      // Finalising a failed statement fails too, with a message that would hide the cause.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  return {
    runQuery: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      execute<Row, Row[]>(sql, parameters, (result) => result.getAllAsync()),
    runStatement: (sql, parameters = []) => execute(sql, parameters, (result) => result.changes),
    runScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
