import { type Coordinates, getDistanceMeters } from '@/models/maps/coordinates';
import type { LocationFix } from '@/models/operations/location-fix';

const ARRIVAL_RADIUS_METERS = 50;
const MAX_ARRIVAL_ACCURACY_METERS = 50;
const MAX_ARRIVAL_SPEED_KMH = 60;

const OFFER_RADIUS_METERS = 300;
const MIN_STOP_DURATION_MS = 10_000;
const MAX_STANDING_SPEED_KMH = 3;
/** An officer who leaves the car and walks on keeps the stop. */
const MAX_WALKING_SPEED_KMH = 12;
/** Without a speed, a fix this far from the stop ends it. */
const STOP_RADIUS_METERS = 25;

export function isArrivalFix(fix: LocationFix, scene: Coordinates): boolean {
  return (
    fix.accuracyMeters <= MAX_ARRIVAL_ACCURACY_METERS &&
    (fix.speedKmh === null || fix.speedKmh < MAX_ARRIVAL_SPEED_KMH) &&
    getDistanceMeters(fix, scene) <= ARRIVAL_RADIUS_METERS
  );
}

/** Returns the first fix of the current stop near the scene, or null while driving or far from it. */
export function advanceStop(stop: LocationFix | null, fix: LocationFix, scene: Coordinates): LocationFix | null {
  if (getDistanceMeters(fix, scene) > OFFER_RADIUS_METERS) {
    return null;
  }
  if (fix.speedKmh === null) {
    return stop !== null && getDistanceMeters(stop, fix) <= STOP_RADIUS_METERS ? stop : fix;
  }
  if (stop === null) {
    return fix.speedKmh <= MAX_STANDING_SPEED_KMH ? fix : null;
  }
  return fix.speedKmh <= MAX_WALKING_SPEED_KMH ? stop : null;
}

/** Returns the time of stopping once the stop has lasted long enough to ask "Eingetroffen?". */
export function getOfferedArrivalTime(stop: LocationFix | null, lastFixMs: number): string | null {
  const hasStopped = stop !== null && lastFixMs - stop.timestampMs >= MIN_STOP_DURATION_MS;
  return hasStopped ? new Date(stop.timestampMs).toISOString() : null;
}
