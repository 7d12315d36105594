import type { Database } from 'better-sqlite3-multiple-ciphers';
import Flatbush from 'flatbush';

import { type Coordinates, getBoundsAround, getDistanceMeters, getEnclosingBounds } from '@/models/maps/coordinates';
import { findNearestPathPosition } from '@/models/regions/path-geometry';

import type { Road } from './address-data';
import type { FeatureRecord } from './write-name-index';

/** A shop at a corner is known by both streets. */
const NEAR_STREET_METERS = 40;
/** A supermarket or a school lies further back from the street that it is known by. */
const OWN_STREET_METERS = 200;

function createRoadLookup(roads: Road[]): (point: Coordinates) => Road[] {
  if (roads.length === 0) {
    return () => [];
  }
  const index = new Flatbush(roads.length);
  for (const { path } of roads) {
    const { south, west, north, east } = getEnclosingBounds(path);
    index.add(west, south, east, north);
  }
  index.finish();
  return (point) => {
    const { south, west, north, east } = getBoundsAround(point, OWN_STREET_METERS);
    return index.search(west, south, east, north).map((roadIndex) => roads[roadIndex]);
  };
}

/** Links each stop and POI to the street of its address, to the nearest street, and to all others close by. */
export function writeStreetPoints(database: Database, points: FeatureRecord[], streetIds: Map<Road, number>): void {
  const insertLink = database.prepare('INSERT OR IGNORE INTO street_points VALUES (?, ?)');
  const findRoads = createRoadLookup([...streetIds.keys()]);
  for (const point of points.filter(({ category }) => category !== 'place')) {
    findRoads(point)
      .map((road) => ({ road, meters: getDistanceMeters(point, findNearestPathPosition(road.path, point).point) }))
      .filter(({ meters }) => meters <= OWN_STREET_METERS)
      .sort((first, second) => first.meters - second.meters)
      .filter(({ road, meters }, index) => index === 0 || meters <= NEAR_STREET_METERS || road.street === point.street)
      .forEach(({ road }) => insertLink.run(streetIds.get(road), point.id));
  }
}
