import CheapRuler from 'cheap-ruler';

import { type Coordinates, getBearingDegrees, getBoundsAround, getDistanceMeters } from '@/models/maps/coordinates';

import { getArcCoordinates, MICRODEGREES_PER_DEGREE, type StreetNetwork } from './street-network';

/** The point of an edge that is nearest to a position. */
export interface EdgeProjection {
  edge: number;
  /** The share of the edge's length before the point, in [0, 1]. */
  fraction: number;
  distanceMeters: number;
  /** The bearing of the edge's forward arc at the point. */
  bearingDegrees: number;
}

function projectOntoEdge(network: StreetNetwork, edge: number, position: Coordinates, ruler: CheapRuler) {
  const coordinates = getArcCoordinates(network, 2 * edge);
  const line = coordinates.map(({ lng, lat }): [number, number] => [lng, lat]);
  const { point, index } = ruler.pointOnLine(line, [position.lng, position.lat]);
  const metersBefore = ruler.lineDistance([...line.slice(0, index + 1), point]);
  return {
    edge,
    fraction: Math.min(1, metersBefore / ruler.lineDistance(line) || 0),
    distanceMeters: getDistanceMeters(position, { lng: point[0], lat: point[1] }),
    bearingDegrees: getBearingDegrees(coordinates[index], coordinates[index + 1]),
  };
}

/** Projects `position` onto every edge within `radiusMeters` that passes `isEligible`. */
function findEdgeProjections(
  network: StreetNetwork,
  position: Coordinates,
  radiusMeters: number,
  isEligible: (edge: number) => boolean,
): EdgeProjection[] {
  const { west, south, east, north } = getBoundsAround(position, radiusMeters);
  const [minX, minY, maxX, maxY] = [west, south, east, north].map((degrees) => degrees * MICRODEGREES_PER_DEGREE);
  const ruler = new CheapRuler(position.lat, 'meters');
  return network.edgeIndex
    .search(minX, minY, maxX, maxY, isEligible)
    .map((edge) => projectOntoEdge(network, edge, position, ruler))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters);
}

const SEARCH_RADII_METERS = [60, 250, 1000];

/**
 * Returns the candidate with the lowest score, or null if no eligible edge lies within 1 km.
 * A score is in metres and at least the candidate's distance, which lets the search stop at a small radius.
 */
export function findBestCandidate<Candidate extends { scoreMeters: number }>(
  network: StreetNetwork,
  position: Coordinates,
  isEligible: (edge: number) => boolean,
  createCandidate: (projection: EdgeProjection) => Candidate,
): Candidate | null {
  let best: Candidate | null = null;
  for (const radiusMeters of SEARCH_RADII_METERS) {
    for (const candidate of findEdgeProjections(network, position, radiusMeters, isEligible).map(createCandidate)) {
      if (best === null || candidate.scoreMeters < best.scoreMeters) best = candidate;
    }
    if (best !== null && best.scoreMeters <= radiusMeters) break;
  }
  return best;
}
