import type { SqlReader } from '@/api/database';
import type { NearbyAddress, NearbyRoad, NearbyStreet } from '@/models/addresses/position-description';
import type { Bounds, Coordinates } from '@/models/maps/coordinates';
import { decodePaths } from '@/models/maps/geometry-encoding';
import { buildCellCondition } from '@/models/maps/grid';
import { LOCALITY_COLUMNS } from '@/repositories/addresses/pack-schema';

const NEARBY_ADDRESS_COUNT = 40;

export interface HouseNumberPoint extends Coordinates {
  houseNumber: string;
}

const STREET_COLUMNS = `feature_id AS featureId, name, words, ${LOCALITY_COLUMNS}`;
const STREET_JOINS = `
  CROSS JOIN search_features AS street ON street.id = found.feature_id
  CROSS JOIN localities ON localities.id = found.locality_id`;

const buildBoundsCondition = (bounds: Bounds) =>
  `${buildCellCondition('cell', bounds)} AND lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?`;
const getBoundsParameters = ({ south, north, west, east }: Bounds) => [south, north, west, east];

export async function findNearbyRoads(database: SqlReader, bounds: Bounds): Promise<NearbyRoad[]> {
  const rows = await database.runQuery<NearbyStreet & { isDrivable: number; paths: Uint8Array }>(
    `SELECT ${STREET_COLUMNS}, is_drivable AS isDrivable, paths
     FROM street_paths AS found ${STREET_JOINS} WHERE ${buildCellCondition('cell', bounds)}`,
  );
  return rows.map((row) => ({ ...row, isDrivable: row.isDrivable === 1, paths: decodePaths(row.paths) }));
}

/** Returns the addresses in `bounds` that are nearest to `center`. */
export function findNearbyAddresses(
  database: SqlReader,
  { lat, lng }: Coordinates,
  bounds: Bounds,
): Promise<NearbyAddress[]> {
  return database.runQuery<NearbyAddress>(
    `SELECT ${STREET_COLUMNS}, found.house_number AS houseNumber, found.lat, found.lng
     FROM (
       SELECT * FROM addresses WHERE ${buildBoundsCondition(bounds)}
       ORDER BY (lat - ?) * (lat - ?) + (lng - ?) * (lng - ?) * 0.4 LIMIT ${NEARBY_ADDRESS_COUNT}
     ) AS found ${STREET_JOINS}`,
    [...getBoundsParameters(bounds), lat, lat, lng, lng],
  );
}

export function findHouseNumbers(database: SqlReader, bounds: Bounds): Promise<HouseNumberPoint[]> {
  return database.runQuery<HouseNumberPoint>(
    `SELECT house_number AS houseNumber, lat, lng FROM addresses WHERE ${buildBoundsCondition(bounds)}`,
    getBoundsParameters(bounds),
  );
}
