import type { SqlExecutor, SqlReader } from '@/api/database';
import type { Addendum } from '@/models/operations/operation';

export function findAddenda(reader: SqlReader, operationId: string): Promise<Addendum[]> {
  return reader.runQuery<Addendum>(
    `SELECT id, operation_id AS operationId, text, added_at AS addedAt
     FROM operation_addenda WHERE operation_id = ? ORDER BY added_at`,
    [operationId],
  );
}

export async function insertAddendum(executor: SqlExecutor, addendum: Addendum): Promise<void> {
  await executor.runStatement('INSERT INTO operation_addenda (id, operation_id, text, added_at) VALUES (?, ?, ?, ?)', [
    addendum.id,
    addendum.operationId,
    addendum.text,
    addendum.addedAt,
  ]);
}

export async function deleteAddenda(executor: SqlExecutor, operationId: string): Promise<void> {
  await executor.runStatement('DELETE FROM operation_addenda WHERE operation_id = ?', [operationId]);
}
