import type { DatabaseFile, SqlConnection } from '@/api/database';

import { type ConditionStore, waitForever } from './conditions';

/** Makes the connections of `databaseFile` follow `conditions.database`. */
export function applyDatabaseConditions(databaseFile: DatabaseFile, conditions: ConditionStore): DatabaseFile {
  async function runUnderConditions<Result>(call: () => Promise<Result>): Promise<Result> {
    const { database } = conditions.getState();
    if (database === 'failing') {
      throw new Error('disk I/O error');
    }
    return database === 'hanging' ? waitForever() : call();
  }

  return {
    ...databaseFile,
    async open(key): Promise<SqlConnection> {
      const connection = await databaseFile.open(key);
      return {
        ...connection,
        runQuery: (sql, parameters) => runUnderConditions(() => connection.runQuery(sql, parameters)),
        runStatement: (sql, parameters) => runUnderConditions(() => connection.runStatement(sql, parameters)),
      };
    },
  };
}
