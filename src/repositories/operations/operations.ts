import type { SqlExecutor, SqlReader, SqlValue } from '@/api/database';
import type { Bounds } from '@/models/maps/coordinates';
import { INITIAL_TRACKING_STATE, type TrackingState } from '@/models/operations/fix-batch';
import type { LogClock } from '@/models/operations/log-clock';
import type { Operation } from '@/models/operations/operation';

/** The select list for `toOperation`. */
export const OPERATION_COLUMNS = `
  operations.id, status, created_at AS createdAt, started_at AS startedAt, arrived_at AS arrivedAt,
  arrival_mode AS arrivalMode, is_arrival_detection_enabled AS isArrivalDetectionEnabled, ended_at AS endedAt,
  address_json AS address, template_id AS templateId, reason, offence_at AS offenceAt, notes, file_ref AS fileRef,
  case_number AS caseNumber, distance_meters AS distanceMeters`;

export interface OperationRow extends Omit<Operation, 'address' | 'isArrivalDetectionEnabled'> {
  address: string;
  isArrivalDetectionEnabled: number;
}

export function toOperation(row: OperationRow): Operation {
  return { ...row, address: JSON.parse(row.address), isArrivalDetectionEnabled: row.isArrivalDetectionEnabled === 1 };
}

/** An operation with the state that only its writers need. */
export interface OperationState {
  operation: Operation;
  clock: LogClock;
  tracking: TrackingState;
}

interface OperationStateRow extends OperationRow, LogClock {
  tracking: string | null;
}

async function selectState(
  reader: SqlReader,
  condition: string,
  parameters: SqlValue[],
): Promise<OperationState | null> {
  const [row] = await reader.runQuery<OperationStateRow>(
    `SELECT ${OPERATION_COLUMNS}, last_logged_ms AS lastLoggedMs, clock_offset_ms AS offsetMs, tracker_json AS tracking
     FROM operations WHERE ${condition}`,
    parameters,
  );
  if (row === undefined) {
    return null;
  }
  const { lastLoggedMs, offsetMs, tracking, ...operationRow } = row;
  return {
    operation: toOperation(operationRow),
    clock: { lastLoggedMs, offsetMs },
    tracking: tracking === null ? INITIAL_TRACKING_STATE : JSON.parse(tracking),
  };
}

export function findOperationState(reader: SqlReader, operationId: string): Promise<OperationState | null> {
  return selectState(reader, 'id = ?', [operationId]);
}

export function findActiveOperationState(reader: SqlReader): Promise<OperationState | null> {
  return selectState(reader, "status <> 'closed'", []);
}

/** Returns the operations that started in [start, end), oldest first. */
export async function findOperationsBetween(reader: SqlReader, start: string, end: string): Promise<Operation[]> {
  const rows = await reader.runQuery<OperationRow>(
    `SELECT ${OPERATION_COLUMNS} FROM operations WHERE started_at >= ? AND started_at < ? ORDER BY started_at`,
    [start, end],
  );
  return rows.map(toOperation);
}

/** Returns the operations whose scene lies in `bounds`, newest first. */
export async function findOperationsInBounds(reader: SqlReader, bounds: Bounds): Promise<Operation[]> {
  const rows = await reader.runQuery<OperationRow>(
    `SELECT ${OPERATION_COLUMNS} FROM operations
     WHERE lat BETWEEN ? AND ? AND lng BETWEEN ? AND ? ORDER BY started_at DESC`,
    [bounds.south, bounds.north, bounds.west, bounds.east],
  );
  return rows.map(toOperation);
}

function getChangeableColumns(operation: Operation): Record<string, SqlValue> {
  return {
    status: operation.status,
    arrived_at: operation.arrivedAt,
    arrival_mode: operation.arrivalMode,
    is_arrival_detection_enabled: Number(operation.isArrivalDetectionEnabled),
    ended_at: operation.endedAt,
    reason: operation.reason,
    offence_at: operation.offenceAt,
    notes: operation.notes,
    file_ref: operation.fileRef,
    case_number: operation.caseNumber,
    distance_meters: operation.distanceMeters,
  };
}

export async function insertOperation(executor: SqlExecutor, operation: Operation): Promise<void> {
  const columns = {
    ...getChangeableColumns(operation),
    id: operation.id,
    created_at: operation.createdAt,
    started_at: operation.startedAt,
    address_json: JSON.stringify(operation.address),
    lat: operation.address.lat,
    lng: operation.address.lng,
    template_id: operation.templateId,
    last_logged_ms: Date.parse(operation.endedAt ?? operation.arrivedAt ?? operation.startedAt),
  };
  const names = Object.keys(columns);
  await executor.runStatement(
    `INSERT INTO operations (${names.join(', ')}) VALUES (${names.map(() => '?').join(', ')})`,
    Object.values(columns),
  );
}

export async function updateOperation(executor: SqlExecutor, operation: Operation): Promise<void> {
  const columns = getChangeableColumns(operation);
  const assignments = Object.keys(columns).map((name) => `${name} = ?`);
  await executor.runStatement(`UPDATE operations SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(columns),
    operation.id,
  ]);
}

/** Stores the log clock after a write and increments the revision. */
export async function commitRevision(executor: SqlExecutor, operationId: string, clock: LogClock): Promise<void> {
  await executor.runStatement(
    'UPDATE operations SET revision = revision + 1, last_logged_ms = ?, clock_offset_ms = ? WHERE id = ?',
    [clock.lastLoggedMs, clock.offsetMs, operationId],
  );
}

export async function updateTracking(
  executor: SqlExecutor,
  { operation, clock, tracking }: OperationState,
): Promise<void> {
  await executor.runStatement(
    'UPDATE operations SET distance_meters = ?, last_logged_ms = ?, clock_offset_ms = ?, tracker_json = ? WHERE id = ?',
    [operation.distanceMeters, clock.lastLoggedMs, clock.offsetMs, JSON.stringify(tracking), operation.id],
  );
}

export async function deleteOperation(executor: SqlExecutor, operationId: string): Promise<void> {
  await executor.runStatement('DELETE FROM operations WHERE id = ?', [operationId]);
}

export async function clearTracking(executor: SqlExecutor, operationId: string): Promise<void> {
  await executor.runStatement('UPDATE operations SET tracker_json = NULL WHERE id = ?', [operationId]);
}
