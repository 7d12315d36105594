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

type PointRow = [timestampMs: number, latE7: number, lngE7: number, speedE2: number | null];

/** Returns the points, oldest first. The phase follows from the arrival time, which an undo can change. */
export async function findTrackPoints(reader: SqlReader, operationId: string): Promise<TrackPoint[]> {
  // One JSON text of integers crosses into JavaScript faster than tens of thousands of rows or decimal numbers.
  const [{ rowsJson, arrivedAt }] = await reader.runQuery<{ rowsJson: string; arrivedAt: string | null }>(
    `SELECT (SELECT arrived_at FROM operations WHERE id = ?) AS arrivedAt, json_group_array(json_array(timestamp_ms,
       CAST(round(lat * 1e7) AS INTEGER), CAST(round(lng * 1e7) AS INTEGER), CAST(round(speed_kmh * 100) AS INTEGER)
     )) AS rowsJson
     FROM (SELECT * FROM track_points WHERE operation_id = ? ORDER BY timestamp_ms)`,
    [operationId, operationId],
  );
  const arrivedAtMs = arrivedAt === null ? Infinity : Date.parse(arrivedAt);
  const rows: PointRow[] = JSON.parse(rowsJson);
  // Without a JIT, destructuring a row would nearly double the time of this loop.
  return rows.map((row) => ({
    timestampMs: row[0],
    lat: row[1] / 1e7,
    lng: row[2] / 1e7,
    speedKmh: row[3] === null ? null : row[3] / 100,
    phase: row[0] >= arrivedAtMs ? 'onScene' : 'approach',
  }));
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
