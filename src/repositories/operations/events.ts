import type { SqlExecutor, SqlReader } from '@/api/database';
import type { OperationEvent } from '@/models/operations/event';

export function findEvents(reader: SqlReader, operationId: string): Promise<OperationEvent[]> {
  return reader.runQuery<OperationEvent>(
    `SELECT id, operation_id AS operationId, kind, occurred_at AS occurredAt
     FROM operation_events WHERE operation_id = ? ORDER BY occurred_at, rowid`,
    [operationId],
  );
}

export async function insertEvent(executor: SqlExecutor, event: OperationEvent): Promise<void> {
  await executor.runStatement(
    'INSERT INTO operation_events (id, operation_id, kind, occurred_at) VALUES (?, ?, ?, ?)',
    [event.id, event.operationId, event.kind, event.occurredAt],
  );
}

export async function deleteEvent(executor: SqlExecutor, operationId: string, eventId: string): Promise<void> {
  await executor.runStatement('DELETE FROM operation_events WHERE operation_id = ? AND id = ?', [operationId, eventId]);
}
