import type { Database, SqlExecutor } from '@/api/database';
import { buildSearchText } from '@/models/archive/search-text';

/** Each batch is one transaction, short enough for GPS writes to wait behind it. */
const BATCH_SIZE = 250;

interface SourceRow {
  id: string;
  startedAt: string;
  fileRef: string;
  caseNumber: string;
  /** A JSON array of strings. */
  texts: string;
}

async function indexBatch(transaction: SqlExecutor): Promise<void> {
  const rows = await transaction.runQuery<SourceRow>(
    `SELECT id, started_at AS startedAt, file_ref AS fileRef, case_number AS caseNumber, (
       SELECT json_group_array(text) FROM (
         SELECT reason AS text UNION ALL SELECT notes
         UNION ALL SELECT value FROM json_each(address_json) WHERE key IN ('label', 'postcode', 'city', 'district', 'detail')
         UNION ALL SELECT address_json ->> 'label' FROM secondary_locations WHERE operation_id = operations.id
         UNION ALL SELECT call_sign FROM vehicle_deployments WHERE operation_id = operations.id
         UNION ALL SELECT text FROM operation_addenda WHERE operation_id = operations.id
         UNION ALL SELECT text FROM description_versions WHERE operation_id = operations.id
         UNION ALL SELECT atom FROM description_versions, json_tree(attributes_json)
           WHERE operation_id = operations.id AND type = 'text'
       )) AS texts
     FROM operations WHERE id NOT IN (SELECT id FROM archive_search) LIMIT ${BATCH_SIZE}`,
  );
  const entries = rows.map(({ startedAt, id, fileRef, caseNumber, texts }) => [
    startedAt,
    id,
    buildSearchText([fileRef, caseNumber], JSON.parse(texts)),
  ]);
  await transaction.runStatement(
    'INSERT INTO archive_search SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)',
    [JSON.stringify(entries)],
  );
}

/** Indexes the operations that are new or changed since the last call. */
export async function updateSearchIndex(database: Database): Promise<void> {
  const [{ unindexedCount }] = await database.runQuery<{ unindexedCount: number }>(
    'SELECT (SELECT count(*) FROM operations) - (SELECT count(*) FROM archive_search) AS unindexedCount',
  );
  for (let indexedCount = 0; indexedCount < unindexedCount; indexedCount += BATCH_SIZE) {
    await database.runTransaction(indexBatch);
  }
}
