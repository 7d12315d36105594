import type { SqlExecutor, SqlReader } from '@/api/database';

const PERSONAL_TABLES = [
  'statements',
  'photo_folders',
  'description_versions',
  'operation_addenda',
  'operation_drafts',
];

/** The detail of an address is free text, such as "bei Müller". */
const HAS_DETAIL = "address_json ->> 'detail' <> ''";
const CLEAR_DETAIL = "address_json = json_set(address_json, '$.detail', '')";

export async function findOperationIdsWithPersonalData(reader: SqlReader, endedBefore: string): Promise<string[]> {
  const conditions = PERSONAL_TABLES.map(
    (table) => `EXISTS (SELECT 1 FROM ${table} WHERE operation_id = operations.id)`,
  );
  const rows = await reader.runQuery<{ id: string }>(
    `SELECT id FROM operations WHERE ended_at < ? AND (
       notes <> '' OR ${HAS_DETAIL} OR ${conditions.join(' OR ')}
       OR EXISTS (SELECT 1 FROM secondary_locations WHERE operation_id = operations.id AND ${HAS_DETAIL})
     )`,
    [endedBefore],
  );
  return rows.map((row) => row.id);
}

export async function deleteDocuments(executor: SqlExecutor, operationId: string): Promise<void> {
  await executor.runStatement('DELETE FROM statements WHERE operation_id = ?', [operationId]);
  await executor.runStatement('DELETE FROM photo_folders WHERE operation_id = ?', [operationId]);
}

export async function clearAddressDetails(executor: SqlExecutor, operationId: string): Promise<void> {
  await executor.runStatement(`UPDATE operations SET ${CLEAR_DETAIL} WHERE id = ?`, [operationId]);
  await executor.runStatement(`UPDATE secondary_locations SET ${CLEAR_DETAIL} WHERE operation_id = ?`, [operationId]);
}
