import type { Coordinates } from '@/models/maps/coordinates';

/** One position report of the device. */
export interface LocationFix extends Coordinates {
  timestampMs: number;
  accuracyMeters: number;
  speedKmh: number | null;
  headingDegrees: number | null;
}
