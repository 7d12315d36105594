import { type Coordinates, getBearingDegrees, getDistanceMeters } from '@/models/maps/coordinates';
import { interpolateCoordinates } from '@/models/navigation/routing/route';

export const FIX_INTERVAL_MS = 1000;

export interface DriveStep extends Coordinates {
  speedKmh: number;
  headingDegrees: number | null;
}

/** Constant, or a function of the seconds since the start. */
type SpeedKmh = number | ((seconds: number) => number);

/** Returns one position per second along `path`. The last one stands still at its end. */
export function simulateDrive(path: readonly Coordinates[], speed: SpeedKmh): DriveStep[] {
  const steps: DriveStep[] = [];
  let offsetMeters = 0;
  for (let index = 1; index < path.length; index += 1) {
    const from = path[index - 1];
    const to = path[index];
    const lengthMeters = getDistanceMeters(from, to);
    while (offsetMeters < lengthMeters) {
      const fraction = offsetMeters / lengthMeters;
      const speedKmh = typeof speed === 'number' ? speed : speed(steps.length);
      offsetMeters += speedKmh / 3.6;
      steps.push({
        ...interpolateCoordinates(from, to, fraction),
        speedKmh,
        headingDegrees: getBearingDegrees(from, to),
      });
    }
    offsetMeters -= lengthMeters;
  }
  const end = path.at(-1);
  return end === undefined ? [] : [...steps, { lat: end.lat, lng: end.lng, speedKmh: 0, headingDegrees: null }];
}
