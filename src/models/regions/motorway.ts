import type { Coordinates } from '@/models/maps/coordinates';

export interface KilometreMarker extends Coordinates {
  /** Such as "A7". */
  road: string;
  kilometre: number;
}

/** One carriageway between two neighbouring kilometre markers. */
export interface MotorwaySection {
  road: string;
  /** The value at the first point of `path`. It exceeds `endKilometre` on the carriageway that counts down. */
  startKilometre: number;
  endKilometre: number;
  /** In the direction of travel. */
  path: Coordinates[];
  /** True if `path` is a curve through the markers, because the pack has no carriageway geometry here. */
  isApproximate: boolean;
  /** The general direction of travel over the surrounding sections, which single bends do not change. */
  courseDegrees: number;
  /** The destinations on nearby signs of this carriageway, the most frequent first. */
  signedDestinations: string[];
}

export const MAX_SECTION_KILOMETRES = 5;

/** Returns "A7" for "A 7", "a7" and "BAB 7", and null for other roads. */
export function parseMotorwayName(text: string): string | null {
  const match = /^(?:A|BAB)\s*0*(\d{1,3})([a-z]?)$/i.exec(text.trim());
  return match ? `A${match[1]}${match[2].toLowerCase()}` : null;
}
