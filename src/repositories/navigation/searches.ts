import type { SqlExecutor, SqlReader } from '@/api/database';
import type { MultiPolygon } from '@/models/navigation/search-area/raster';
import type { Sector, SectorChange, Sighting } from '@/models/navigation/search-area/search';
import type { TravelMode } from '@/models/navigation/search-area/travel-mode';

export async function findTravelMode(reader: SqlReader, operationId: string): Promise<TravelMode | null> {
  const rows = await reader.runQuery<{ mode: TravelMode }>('SELECT mode FROM search_radii WHERE operation_id = ?', [
    operationId,
  ]);
  return rows.at(0)?.mode ?? null;
}

export async function saveTravelMode(
  executor: SqlExecutor,
  operationId: string,
  mode: TravelMode | null,
): Promise<void> {
  await (mode === null
    ? executor.runStatement('DELETE FROM search_radii WHERE operation_id = ?', [operationId])
    : executor.runStatement('INSERT OR REPLACE INTO search_radii (operation_id, mode) VALUES (?, ?)', [
        operationId,
        mode,
      ]));
}

export function findSightings(reader: SqlReader, operationId: string): Promise<Sighting[]> {
  return reader.runQuery<Sighting>(
    `SELECT id, label, lat, lng, heading_degrees AS headingDegrees, seen_at AS seenAt, recorded_at AS recordedAt
     FROM sightings WHERE operation_id = ? ORDER BY seen_at, recorded_at`,
    [operationId],
  );
}

export async function insertSighting(executor: SqlExecutor, operationId: string, sighting: Sighting): Promise<void> {
  const { id, label, lat, lng, headingDegrees, seenAt, recordedAt } = sighting;
  await executor.runStatement(
    `INSERT INTO sightings (id, operation_id, label, lat, lng, heading_degrees, seen_at, recorded_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, operationId, label, lat, lng, headingDegrees, seenAt, recordedAt],
  );
}

export async function deleteSighting(executor: SqlExecutor, operationId: string, sightingId: string): Promise<void> {
  await executor.runStatement('DELETE FROM sightings WHERE operation_id = ? AND id = ?', [operationId, sightingId]);
}

interface SectorRow extends Omit<Sector, 'polygons' | 'labelPosition' | 'changes'> {
  polygonsJson: string;
  lat: number;
  lng: number;
}

export async function findSectors(reader: SqlReader, operationId: string): Promise<Sector[]> {
  const rows = await reader.runQuery<SectorRow>(
    `SELECT id, title, street, polygons_json AS polygonsJson, label_lat AS lat, label_lng AS lng,
       created_at AS createdAt, replaced_at AS replacedAt
     FROM search_sectors WHERE operation_id = ? ORDER BY created_at, sort_index`,
    [operationId],
  );
  if (rows.length === 0) return [];
  const changes = await reader.runQuery<SectorChange & { sectorId: string }>(
    `SELECT sector_id AS sectorId, status, deployment_id AS deploymentId, call_sign AS callSign, changed_at AS changedAt
     FROM search_sectors AS sector
     JOIN search_sector_changes ON sector_id = sector.id
     LEFT JOIN vehicle_deployments AS deployment ON deployment.id = deployment_id
     WHERE sector.operation_id = ? ORDER BY changed_at`,
    [operationId],
  );
  return rows.map(({ polygonsJson, lat, lng, ...sector }) => ({
    ...sector,
    polygons: JSON.parse(polygonsJson) as MultiPolygon,
    labelPosition: { lat, lng },
    changes: changes.flatMap(({ sectorId, ...change }) => (sectorId === sector.id ? change : [])),
  }));
}

/** Six decimals of a degree are about 10 cm. */
function serialisePolygons(polygons: MultiPolygon): string {
  return JSON.stringify(polygons, (_, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(6)) : value,
  );
}

/** Marks the operation's current sectors as replaced and inserts `sectors`. */
export async function replaceSectors(
  executor: SqlExecutor,
  operationId: string,
  sectors: readonly Omit<Sector, 'createdAt' | 'replacedAt' | 'changes'>[],
  createdAt: string,
): Promise<void> {
  await executor.runStatement(
    'UPDATE search_sectors SET replaced_at = ? WHERE operation_id = ? AND replaced_at IS NULL',
    [createdAt, operationId],
  );
  for (const [index, { id, title, street, polygons, labelPosition }] of sectors.entries()) {
    await executor.runStatement(
      `INSERT INTO search_sectors
         (id, operation_id, sort_index, title, street, polygons_json, label_lat, label_lng, created_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        id,
        operationId,
        index,
        title,
        street,
        serialisePolygons(polygons),
        labelPosition.lat,
        labelPosition.lng,
        createdAt,
      ],
    );
  }
}

export async function insertSectorChange(
  executor: SqlExecutor,
  sectorId: string,
  { status, deploymentId, changedAt }: Omit<SectorChange, 'callSign'>,
): Promise<void> {
  await executor.runStatement(
    'INSERT INTO search_sector_changes (sector_id, status, deployment_id, changed_at) VALUES (?, ?, ?, ?)',
    [sectorId, status, deploymentId, changedAt],
  );
}
