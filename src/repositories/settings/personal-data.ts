import type { SqlExecutor, SqlReader } from '@/api/database';

const PERSONAL_TABLES = [
  'statements',
  'photo_folders',
  'description_versions',
  'operation_addenda',
  'operation_drafts',
];

export async function findOperationIdsWithPersonalData(reader: SqlReader, endedBefore: string): Promise<string[]> {
  const conditions = PERSONAL_TABLES.map(
    (table) => `EXISTS (SELECT 1 FROM ${table} WHERE operation_id = operations.id)`,
  );
  const rows = await reader.runQuery<{ id: string }>(
    `SELECT id FROM operations WHERE ended_at < ? AND (notes <> '' OR ${conditions.join(' OR ')})`,
    [endedBefore],
  );
  return rows.map((row) => row.id);
}

export async function deleteDocuments(executor: SqlExecutor, operationId: string): Promise<void> {
  await executor.runStatement('DELETE FROM statements WHERE operation_id = ?', [operationId]);
  await executor.runStatement('DELETE FROM photo_folders WHERE operation_id = ?', [operationId]);
}
