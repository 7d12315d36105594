import type { SqlExecutor, SqlReader } from '@/api/database';
import type { OperationDrafts } from '@/models/operations/drafts';

export async function findDrafts(reader: SqlReader, operationId: string): Promise<OperationDrafts> {
  const rows = await reader.runQuery<{ key: string; value: string }>(
    'SELECT key, value_json AS value FROM operation_drafts WHERE operation_id = ?',
    [operationId],
  );
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

/** Does nothing once the operation is closed or deleted. */
export async function upsertDraft(
  executor: SqlExecutor,
  operationId: string,
  key: string,
  value: unknown,
): Promise<void> {
  await executor.runStatement(
    `INSERT OR REPLACE INTO operation_drafts (operation_id, key, value_json)
     SELECT id, ?, ? FROM operations WHERE id = ? AND status <> 'closed'`,
    [key, JSON.stringify(value), operationId],
  );
}

export async function deleteDraft(executor: SqlExecutor, operationId: string, key: string): Promise<void> {
  await executor.runStatement('DELETE FROM operation_drafts WHERE operation_id = ? AND key = ?', [operationId, key]);
}

export async function deleteDrafts(executor: SqlExecutor, operationId: string): Promise<void> {
  await executor.runStatement('DELETE FROM operation_drafts WHERE operation_id = ?', [operationId]);
}
