import type { SqlReader } from '@/api/database';
import { groupBy } from '@/lib/group-by';

export interface TableInfo {
  name: string;
  columnNames: string[];
  /** The columns that order the rows: `rowid`, or the primary key of a table without one. */
  keyNames: string[];
}

interface ColumnRow {
  tableName: string;
  columnName: string;
  primaryKeyIndex: number;
  isWithoutRowid: number;
}

/** Reads the tables from SQLite itself, so that backup and clean-up cover a new table without being told. */
export async function listTables(reader: SqlReader): Promise<TableInfo[]> {
  const rows = await reader.runQuery<ColumnRow>(`
    SELECT tables.name AS tableName, tables.wr AS isWithoutRowid, columns.name AS columnName, columns.pk AS primaryKeyIndex
    FROM pragma_table_list AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.schema = 'main' AND tables.type = 'table' AND tables.name NOT LIKE 'sqlite%'
    ORDER BY tables.name, columns.cid`);

  return [...groupBy(rows, (row) => row.tableName)].map(([name, columns]) => {
    const keyColumns = columns
      .filter((column) => column.primaryKeyIndex > 0)
      .sort((first, second) => first.primaryKeyIndex - second.primaryKeyIndex);
    return {
      name,
      columnNames: columns.map((column) => column.columnName),
      keyNames: columns[0].isWithoutRowid ? keyColumns.map((column) => column.columnName) : ['rowid'],
    };
  });
}

/** Returns the files that rows of `tables` refer to. By convention, their columns' names end in `_path`. */
export async function listReferencedPaths(reader: SqlReader, tables: readonly TableInfo[]): Promise<string[]> {
  const selects = tables.flatMap(({ name, columnNames }) =>
    columnNames
      .filter((column) => column.endsWith('_path'))
      .map((column) => `SELECT "${column}" AS path FROM "${name}" WHERE path IS NOT NULL`),
  );
  const rows = selects.length > 0 ? await reader.runQuery<{ path: string }>(selects.join(' UNION ')) : [];
  return rows.map((row) => row.path);
}

export async function getDatabaseByteCount(reader: SqlReader): Promise<number> {
  const [{ byteCount }] = await reader.runQuery<{ byteCount: number }>(
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size',
  );
  return byteCount;
}
