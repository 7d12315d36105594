import Sqlite from 'better-sqlite3-multiple-ciphers';

import type { SqlConnection, SqlValue } from '@/api/database';
import { createStatementCache } from '@/lib/statement-cache';

export interface NodeConnection extends SqlConnection {
  /** The number of calls so far. On a phone, each one is an asynchronous native call. */
  getCallCount(): number;
}

/** Opens a SQLite file, a serialised database or ":memory:" for tools and tests. */
export function openNodeConnection(source: string | Buffer): NodeConnection {
  const sqlite = new Sqlite(source);
  // better-sqlite3 enables foreign keys by default; expo-sqlite does not.
  sqlite.pragma('foreign_keys = OFF');
  const queries = createStatementCache({ prepareStatement: (sql) => sqlite.prepare(sql) });
  let callCount = 0;

  return {
    runQuery<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      callCount += 1;
      return queries.runPrepared(sql, (statement) => statement.all(parameters) as Row[]);
    },
    async runStatement(sql, parameters = []) {
      callCount += 1;
      return sqlite.prepare(sql).run(parameters).changes;
    },
    async runScript(sql) {
      callCount += 1;
      sqlite.exec(sql);
    },
    async close() {
      sqlite.close();
    },
    getCallCount: () => callCount,
  };
}
