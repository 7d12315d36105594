import type { Coordinates } from '@/models/maps/coordinates';

/** One position report of the device. */
export interface LocationFix extends Coordinates {
  timestampMs: number;
  accuracyMeters: number;
  speedKmh: number | null;
  headingDegrees: number | null;
}

const MAX_FIX_AGE_MS = 30_000;

export function isFixStale(fixTimestampMs: number, nowMs: number): boolean {
  return nowMs - fixTimestampMs > MAX_FIX_AGE_MS;
}
