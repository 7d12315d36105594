import type { SqlReader, SqlValue } from '@/api/database';
import { type ArchiveFilter, getRangeTimestamps } from '@/models/archive/archive-filter';
import { getSearchTerms } from '@/models/archive/search-text';
import type { Coordinates } from '@/models/maps/coordinates';
import type { Operation } from '@/models/operations/operation';
import { OPERATION_COLUMNS, type OperationRow, toOperation } from '@/repositories/operations/operations';

/** The last operation of the previous page. */
export type ArchiveCursor = Pick<Operation, 'startedAt' | 'id'>;

export interface Hotspot extends Coordinates {
  label: string;
  city: string;
  operationCount: number;
}

function buildCondition(
  { text, dateRange }: ArchiveFilter,
  cursor?: ArchiveCursor | null,
): { sql: string; parameters: SqlValue[] } {
  const conditions = ['TRUE'];
  const parameters: SqlValue[] = [];
  if (dateRange) {
    conditions.push('started_at >= ? AND started_at < ?');
    parameters.push(...getRangeTimestamps(dateRange));
  }
  if (cursor) {
    conditions.push('(started_at, id) < (?, ?)');
    parameters.push(cursor.startedAt, cursor.id);
  }
  const terms = getSearchTerms(text);
  if (terms.length > 0) {
    const matches = terms.map(() => 'instr(search_text, ?)').join(' AND ');
    conditions.push(`EXISTS (SELECT 1 FROM archive_search WHERE operation_id = operations.id AND ${matches})`);
    parameters.push(...terms);
  }
  return { sql: conditions.join(' AND '), parameters };
}

/** Returns the newest `limit` matches after `cursor`. */
export async function selectOperations(
  reader: SqlReader,
  filter: ArchiveFilter,
  cursor: ArchiveCursor | null,
  limit: number,
): Promise<Operation[]> {
  const { sql, parameters } = buildCondition(filter, cursor);
  const rows = await reader.runQuery<OperationRow>(
    `SELECT ${OPERATION_COLUMNS} FROM operations WHERE ${sql} ORDER BY started_at DESC, id DESC LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map(toOperation);
}

export function selectScenes(reader: SqlReader, filter: ArchiveFilter): Promise<Coordinates[]> {
  const { sql, parameters } = buildCondition(filter);
  return reader.runQuery<Coordinates>(`SELECT lat, lng FROM operations WHERE ${sql}`, parameters);
}

/** Returns the addresses with more than one match, most frequent first. */
export function selectHotspots(reader: SqlReader, filter: ArchiveFilter, limit: number): Promise<Hotspot[]> {
  const { sql, parameters } = buildCondition(filter);
  return reader.runQuery<Hotspot>(
    `SELECT address_json ->> 'label' AS label, address_json ->> 'city' AS city, lat, lng, count(*) AS operationCount
     FROM operations WHERE ${sql} AND address_json ->> 'kind' <> 'point'
     GROUP BY label, city HAVING operationCount > 1 ORDER BY operationCount DESC, max(started_at) DESC LIMIT ?`,
    [...parameters, limit],
  );
}
