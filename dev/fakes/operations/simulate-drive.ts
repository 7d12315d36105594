import { type Coordinates, getBearingDegrees, getDistanceMeters } from '@/models/maps/coordinates';

export const FIX_INTERVAL_MS = 1000;

export interface DriveStep extends Coordinates {
  speedKmh: number;
  headingDegrees: number | null;
}

/** Returns one position per second along `path`. The last one stands still at its end. */
export function simulateDrive(path: readonly Coordinates[], speedKmh: number): DriveStep[] {
  const stepMeters = speedKmh / 3.6;
  const steps: DriveStep[] = [];
  let offsetMeters = 0;
  for (let index = 1; index < path.length; index += 1) {
    const from = path[index - 1];
    const to = path[index];
    const lengthMeters = getDistanceMeters(from, to);
    for (; offsetMeters < lengthMeters; offsetMeters += stepMeters) {
      const fraction = offsetMeters / lengthMeters;
      steps.push({
        lat: from.lat + (to.lat - from.lat) * fraction,
        lng: from.lng + (to.lng - from.lng) * fraction,
        speedKmh,
        headingDegrees: getBearingDegrees(from, to),
      });
    }
    offsetMeters -= lengthMeters;
  }
  const end = path.at(-1);
  return end === undefined ? [] : [...steps, { lat: end.lat, lng: end.lng, speedKmh: 0, headingDegrees: null }];
}
