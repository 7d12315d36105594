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

/** Returns the FROM and WHERE clauses. */
function buildFilterClauses(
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
  for (const term of terms) {
    // GLOB scans faster than instr, and a term has none of its wildcard characters.
    conditions.push('search_text GLOB ?');
    parameters.push(`*${term}*`);
  }
  // CROSS JOIN makes SQLite scan archive_search in the outer loop.
  const tables = terms.length > 0 ? 'archive_search CROSS JOIN operations USING (started_at, id)' : 'operations';
  return { sql: `FROM ${tables} WHERE ${conditions.join(' AND ')}`, parameters };
}

/** Returns the newest `limit` matches after `cursor`. */
export async function selectOperations(
  reader: SqlReader,
  filter: ArchiveFilter,
  cursor: ArchiveCursor | null,
  limit: number,
): Promise<Operation[]> {
  const { sql, parameters } = buildFilterClauses(filter, cursor);
  const rows = await reader.runQuery<OperationRow>(
    `SELECT ${OPERATION_COLUMNS} ${sql} ORDER BY started_at DESC, id DESC LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map(toOperation);
}

export function selectScenes(reader: SqlReader, filter: ArchiveFilter): Promise<Coordinates[]> {
  const { sql, parameters } = buildFilterClauses(filter);
  return reader.runQuery<Coordinates>(`SELECT lat, lng ${sql}`, parameters);
}

/** Returns the addresses with more than one match, most frequent first. */
export function selectHotspots(reader: SqlReader, filter: ArchiveFilter, limit: number): Promise<Hotspot[]> {
  const { sql, parameters } = buildFilterClauses(filter);
  return reader.runQuery<Hotspot>(
    `SELECT address_json ->> 'label' AS label, address_json ->> 'city' AS city, lat, lng, count(*) AS operationCount
     ${sql} AND address_json ->> 'kind' <> 'point'
     GROUP BY label, city HAVING operationCount > 1 ORDER BY operationCount DESC, max(started_at) DESC LIMIT ?`,
    [...parameters, limit],
  );
}
