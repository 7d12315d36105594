import type { Coordinates } from '@/models/maps/coordinates';

export interface PrecinctArea {
  /** The number of the precinct, such as "23". */
  id: string;
  /** Closed outer and inner rings in any order. */
  rings: Coordinates[][];
}

/** Applies the even-odd rule, so inner rings are holes and several outer rings are exclaves. */
export function isInsidePrecinct({ lat, lng }: Coordinates, area: PrecinctArea): boolean {
  let isInside = false;
  for (const ring of area.rings) {
    for (let index = 1; index < ring.length; index += 1) {
      const start = ring[index - 1];
      const end = ring[index];
      if (start.lat > lat !== end.lat > lat) {
        const crossingLng = start.lng + ((lat - start.lat) / (end.lat - start.lat)) * (end.lng - start.lng);
        isInside = isInside !== lng < crossingLng;
      }
    }
  }
  return isInside;
}

/** Returns "23" for "23", "023" and "PK 23", "WSPK 1" for the water police, and null for text without a number. */
export function parsePrecinctId(text: string): string | null {
  const number = Number(/\d+/.exec(text)?.[0] ?? 0);
  if (number === 0) {
    return null;
  }
  return /^\s*WS/i.test(text) ? `WSPK ${number}` : String(number);
}
