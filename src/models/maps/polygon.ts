import { type Coordinates, getEnclosingBounds } from '@/models/maps/coordinates';

/** Outer rings and holes in any order. A ring may or may not repeat its first point. */
type Rings = readonly (readonly Coordinates[])[];

/** Returns the longitudes at which `rings` cross the parallel `lat`. */
function getCrossings(lat: number, rings: Rings): number[] {
  const crossings: number[] = [];
  for (const ring of rings) {
    let from = ring[ring.length - 1];
    for (const to of ring) {
      if (from.lat > lat !== to.lat > lat) {
        crossings.push(from.lng + ((lat - from.lat) / (to.lat - from.lat)) * (to.lng - from.lng));
      }
      from = to;
    }
  }
  return crossings;
}

/** Applies the even-odd rule. */
export function isInsideRings({ lat, lng }: Coordinates, rings: Rings): boolean {
  return getCrossings(lat, rings).filter((crossing) => lng < crossing).length % 2 === 1;
}

/** Returns the middle of the widest stretch inside `rings` at their middle latitude. Unlike a centroid, it is never outside. */
export function getInteriorPoint(rings: Rings): Coordinates {
  const { south, north, west } = getEnclosingBounds(rings.flat());
  const lat = (south + north) / 2;
  const crossings = getCrossings(lat, rings).sort((first, second) => first - second);
  let widest = { start: west, width: 0 };
  for (let index = 1; index < crossings.length; index += 2) {
    const width = crossings[index] - crossings[index - 1];
    widest = width > widest.width ? { start: crossings[index - 1], width } : widest;
  }
  return { lat, lng: widest.start + widest.width / 2 };
}
