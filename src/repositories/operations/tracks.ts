import type { SqlExecutor, SqlReader } from '@/api/database';
import type { LocationFix } from '@/models/operations/location-fix';
import type { TrackGap, TrackPoint } from '@/models/operations/track';

/** Inserts any number of points with one statement. */
export async function insertTrackPoints(
  executor: SqlExecutor,
  operationId: string,
  points: readonly Omit<LocationFix, 'headingDegrees'>[],
): Promise<void> {
  const rows = points.map((point) => [point.timestampMs, point.lat, point.lng, point.accuracyMeters, point.speedKmh]);
  await executor.runStatement(
    `INSERT INTO track_points (operation_id, timestamp_ms, lat, lng, accuracy_meters, speed_kmh)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    [operationId, JSON.stringify(rows)],
  );
}

/** Returns the points, oldest first. The phase follows from the arrival time, which an undo can change. */
export async function findTrackPoints(reader: SqlReader, operationId: string): Promise<TrackPoint[]> {
  // One JSON text crosses into JavaScript faster than tens of thousands of rows.
  const [{ pointsJson }] = await reader.runQuery<{ pointsJson: string }>(
    `SELECT json_group_array(json_object(
       'timestampMs', timestamp_ms, 'lat', lat, 'lng', lng, 'accuracyMeters', accuracy_meters, 'speedKmh', speed_kmh,
       'phase', iif(timestamp_ms >= (SELECT round(unixepoch(arrived_at, 'subsec') * 1000) FROM operations WHERE id = ?),
         'onScene', 'approach')
     )) AS pointsJson
     FROM (SELECT * FROM track_points WHERE operation_id = ? ORDER BY timestamp_ms)`,
    [operationId, operationId],
  );
  return JSON.parse(pointsJson);
}

export async function insertTrackGap(executor: SqlExecutor, operationId: string, gap: TrackGap): Promise<void> {
  await executor.runStatement('INSERT INTO track_gaps (operation_id, started_at, ended_at) VALUES (?, ?, ?)', [
    operationId,
    gap.startedAt,
    gap.endedAt,
  ]);
}

export function findTrackGaps(reader: SqlReader, operationId: string): Promise<TrackGap[]> {
  return reader.runQuery<TrackGap>(
    'SELECT started_at AS startedAt, ended_at AS endedAt FROM track_gaps WHERE operation_id = ? ORDER BY started_at',
    [operationId],
  );
}
