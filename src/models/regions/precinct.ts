import type { Coordinates } from '@/models/maps/coordinates';
import { isInsideRings } from '@/models/maps/polygon';

export interface PrecinctArea {
  /** The number of the precinct, such as "23". */
  id: string;
  /** Closed outer and inner rings in any order. */
  rings: Coordinates[][];
}

export function isInsidePrecinct(point: Coordinates, area: PrecinctArea): boolean {
  return isInsideRings(point, area.rings);
}

/** Returns "23" for "23", "023" and "PK 23", "WSPK 1" for the water police, and null for text without a number. */
export function parsePrecinctId(text: string): string | null {
  const number = Number(/\d+/.exec(text)?.[0] ?? 0);
  if (number === 0) {
    return null;
  }
  return /^\s*WS/i.test(text) ? `WSPK ${number}` : String(number);
}
