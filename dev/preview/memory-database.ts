import { Asset } from 'expo-asset';
import initSqlJs, { type SqlJsStatic } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/api/database';

let sqlModule: Promise<SqlJsStatic> | undefined;

function loadSqlModule(): Promise<SqlJsStatic> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves an asset through require.
  const wasmUri = Asset.fromModule(require('sql.js/dist/sql-wasm-browser.wasm')).uri;
  sqlModule ??= initSqlJs({ locateFile: () => wasmUri });
  return sqlModule;
}

/**
 * Opens the content of a SQLite file in memory. It uses sql.js, because expo-sqlite's browser worker returns BLOBs as
 * views of memory that it has already freed.
 */
export async function openMemoryDatabase(content: Uint8Array): Promise<SqlConnection> {
  const database = new (await loadSqlModule()).Database(content);
  return {
    async runQuery<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const rows: Row[] = [];
      const statement = database.prepare(sql, [...parameters]);
      try {
        while (statement.step()) rows.push(statement.getAsObject() as Row);
      } finally {
        statement.free();
      }
      return rows;
    },
    runStatement: async (sql, parameters = []) => database.run(sql, [...parameters]).getRowsModified(),
    runScript: async (sql) => void database.exec(sql),
    close: async () => database.close(),
  };
}
