import type { Coordinates } from '@/models/maps/coordinates';

export const TRANSIT_MODES = ['subway', 'suburban', 'rail', 'tram', 'ferry', 'bus'] as const;

export type TransitMode = (typeof TRANSIT_MODES)[number];

/** All platforms of one name, at their centre. */
export interface TransitStop extends Coordinates {
  name: string;
  /** The lines that stop here, rail before bus, such as ["U2", "4"]. */
  lines: string[];
}
