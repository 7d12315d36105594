import type { Coordinates } from '@/models/maps/coordinates';

/** Tests `point` against an outer ring and its holes (even-odd rule). A ring may or may not repeat its first point. */
export function isInsideRings({ lat, lng }: Coordinates, rings: readonly (readonly Coordinates[])[]): boolean {
  let isInside = false;
  for (const ring of rings) {
    let from = ring[ring.length - 1];
    for (const to of ring) {
      const crossesLatitude = from.lat > lat !== to.lat > lat;
      if (crossesLatitude && lng < from.lng + ((lat - from.lat) / (to.lat - from.lat)) * (to.lng - from.lng)) {
        isInside = !isInside;
      }
      from = to;
    }
  }
  return isInside;
}
