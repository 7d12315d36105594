import type { Database } from 'better-sqlite3-multiple-ciphers';

import { type Coordinates, getEnclosingBounds, isInsideBounds } from '@/models/maps/coordinates';
import { encodePaths } from '@/models/maps/geometry-encoding';
import { isInsidePrecinct, type PrecinctArea } from '@/models/regions/precinct';

export function writePrecincts(database: Database, areas: PrecinctArea[]): void {
  const insert = database.prepare('INSERT INTO precincts VALUES (:id, :south, :west, :north, :east, :rings)');
  for (const { id, rings } of areas) {
    insert.run({ id, ...getEnclosingBounds(rings.flat()), rings: encodePaths(rings) });
  }
}

export function createPrecinctLookup(areas: PrecinctArea[]): (point: Coordinates) => string | null {
  const boundedAreas = areas.map((area) => ({ ...area, bounds: getEnclosingBounds(area.rings.flat()) }));
  return (point) =>
    boundedAreas.find((area) => isInsideBounds(point, area.bounds) && isInsidePrecinct(point, area))?.id ?? null;
}
