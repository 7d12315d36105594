import type { SqlExecutor, SqlReader } from '@/api/database';
import type { TableInfo } from '@/repositories/database/schema-catalog';

/** The schema has no BLOB column: binary data lies in files. */
type CellValue = string | number | null;

/** SQLite binds at most 32,766 values to one statement, so a page allows 65 columns. */
const PAGE_ROW_COUNT = 500;

function quoteNames(names: readonly string[]): string {
  return names.map((name) => `"${name}"`).join(', ');
}

function buildPlaceholders(count: number): string {
  return `(${Array(count).fill('?').join(', ')})`;
}

/** Passes all rows of `table` to `handlePage` in pages, each row with its values in the order of `table.columnNames`. */
export async function readTablePages(
  reader: SqlReader,
  table: TableInfo,
  handlePage: (rows: CellValue[][]) => Promise<void>,
): Promise<void> {
  const keys = table.keyNames.join(', ');
  const keyAliases = table.keyNames.map((name, index) => `${name} AS key${index}`).join(', ');
  let lastKey: CellValue[] = [];

  for (;;) {
    const condition = lastKey.length > 0 ? `WHERE (${keys}) > ${buildPlaceholders(lastKey.length)}` : '';
    const rows: Record<string, CellValue>[] = await reader.runQuery(
      `SELECT *, ${keyAliases} FROM "${table.name}" ${condition} ORDER BY ${keys} LIMIT ${PAGE_ROW_COUNT}`,
      lastKey,
    );
    if (rows.length === 0) {
      return;
    }
    await handlePage(rows.map((row) => table.columnNames.map((name) => row[name])));
    lastKey = table.keyNames.map((_, index) => rows[rows.length - 1][`key${index}`]);
  }
}

export async function countRows(reader: SqlReader, tables: readonly TableInfo[]): Promise<number> {
  const counts = tables.map(({ name }) => `(SELECT count(*) FROM "${name}")`);
  const [{ rowCount }] = await reader.runQuery<{ rowCount: number }>(`SELECT ${counts.join(' + ')} AS rowCount`);
  return rowCount;
}

/** `tableName` and `columnNames` must have been checked against the schema. */
export async function insertRows(
  executor: SqlExecutor,
  tableName: string,
  columnNames: readonly string[],
  rows: readonly CellValue[][],
): Promise<void> {
  const values = Array(rows.length).fill(buildPlaceholders(columnNames.length)).join(', ');
  await executor.runStatement(`INSERT INTO "${tableName}" (${quoteNames(columnNames)}) VALUES ${values}`, rows.flat());
}

/** Empties `tables` and runs `fillTables` with triggers off and foreign keys checked at the commit. */
export async function replaceTables(
  transaction: SqlExecutor,
  tables: readonly TableInfo[],
  fillTables: () => Promise<void>,
): Promise<void> {
  const triggers = await transaction.runQuery<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'trigger'",
  );
  await transaction.runStatement('PRAGMA defer_foreign_keys = ON');
  for (const { name } of triggers) {
    await transaction.runStatement(`DROP TRIGGER "${name}"`);
  }
  for (const { name } of tables) {
    await transaction.runStatement(`DELETE FROM "${name}"`);
  }
  await fillTables();
  for (const { sql } of triggers) {
    await transaction.runStatement(sql);
  }
}
