import fc from 'fast-check';

import { type Coordinates, getDistanceMeters } from '@/models/maps/coordinates';

export interface Trip {
  from: Coordinates;
  to: Coordinates;
}

// Straight-line distances, which give about 1 to 15 km by road.
const MIN_DISTANCE_METERS = 800;
const MAX_DISTANCE_METERS = 11_000;
const ATTEMPTS_PER_TRIP = 20;

/** Returns up to `tripCount` random pairs of `positions`; the same ones on every run. */
export function generateTrips(positions: readonly Coordinates[], tripCount: number): Trip[] {
  const position = fc
    .nat(positions.length - 1)
    .map((index) => ({ lat: positions[index].lat, lng: positions[index].lng }));
  const trip = fc.record({ from: position, to: position });
  return fc
    .sample(trip, { seed: 4, numRuns: tripCount * ATTEMPTS_PER_TRIP, unbiased: true })
    .filter(({ from, to }) => {
      const distanceMeters = getDistanceMeters(from, to);
      return distanceMeters >= MIN_DISTANCE_METERS && distanceMeters <= MAX_DISTANCE_METERS;
    })
    .slice(0, tripCount);
}
