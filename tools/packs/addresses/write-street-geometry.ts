import type { Database } from 'better-sqlite3-multiple-ciphers';

import { groupBy } from '@/lib/group-by';
import { type Coordinates, getDistanceMeters, getEnclosingBounds } from '@/models/maps/coordinates';
import { encodePaths } from '@/models/maps/geometry-encoding';
import { getGridCells } from '@/models/maps/grid';

import type { Junction, Road } from './address-data';
import type { LocalityIdLookup } from './locality-writer';
import { getCentroid } from './point-index';

/** Dual carriageways and staggered crossings meet in several nodes, which are one intersection to a driver. */
const SAME_INTERSECTION_METERS = 70;

/** Writes each intersection twice, once for each of its streets. */
export function writeIntersections(
  database: Database,
  junctions: Junction[],
  streetIds: Map<Road, number>,
  getLocalityId: LocalityIdLookup,
): void {
  const insertIntersection = database.prepare('INSERT OR IGNORE INTO intersections VALUES (?, ?, ?, ?, ?)');
  const crossings = junctions.flatMap((junction) =>
    junction.roads.flatMap((road) =>
      junction.roads
        .filter(({ street }) => street !== road.street)
        .map((crossRoad) => ({ junction, streetId: streetIds.get(road), crossStreetId: streetIds.get(crossRoad) })),
    ),
  );
  for (const group of groupBy(crossings, ({ streetId, crossStreetId }) => `${streetId} ${crossStreetId}`).values()) {
    let remaining = [...new Set(group.map(({ junction }) => junction))];
    while (remaining.length > 0) {
      const [first] = remaining;
      const merged = remaining.filter((junction) => getDistanceMeters(first, junction) < SAME_INTERSECTION_METERS);
      const { lat, lng } = getCentroid(merged);
      insertIntersection.run(group[0].streetId, group[0].crossStreetId, lat, lng, getLocalityId(first));
      remaining = remaining.filter((junction) => !merged.includes(junction));
    }
  }
}

/** Returns, for each grid cell that `path` may touch, the stretches of `path` that do. */
function splitByCell(path: Coordinates[]): Map<number, Coordinates[][]> {
  const stretchesByCell = new Map<number, Coordinates[][]>();
  for (let index = 1; index < path.length; index += 1) {
    const segment = [path[index - 1], path[index]];
    for (const cell of getGridCells(getEnclosingBounds(segment))) {
      const stretches = stretchesByCell.get(cell) ?? [];
      const lastStretch = stretches.at(-1);
      if (lastStretch?.at(-1) === segment[0]) {
        lastStretch.push(segment[1]);
      } else {
        stretches.push([...segment]);
      }
      stretchesByCell.set(cell, stretches);
    }
  }
  return stretchesByCell;
}

/** Writes the course of each street by grid cell, for the reverse lookup. */
export function writeStreetPaths(
  database: Database,
  streetIds: Map<Road, number>,
  getLocalityId: LocalityIdLookup,
): void {
  const insertPaths = database.prepare('INSERT INTO street_paths VALUES (?, ?, ?, ?, ?)');
  const pieces = [...streetIds].flatMap(([road, streetId]) =>
    [...splitByCell(road.path)].map(([cell, stretches]) => ({ cell, streetId, road, stretches })),
  );
  for (const group of groupBy(
    pieces,
    ({ cell, streetId, road }) => `${cell} ${streetId} ${road.isDrivable}`,
  ).values()) {
    const [{ cell, streetId, road }] = group;
    const paths = encodePaths(group.flatMap(({ stretches }) => stretches));
    insertPaths.run(cell, streetId, road.isDrivable ? 1 : 0, getLocalityId(road), paths);
  }
}
