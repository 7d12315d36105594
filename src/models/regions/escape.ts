import { MINUTE_MS } from '@/lib/berlin-time';
import { groupBy } from '@/lib/group-by';
import type { Departure, NearbyStop } from '@/models/regions/departure';

export const ESCAPE_RADIUS_METERS = 1000;

/** A fast run in a straight line, so that the list errs towards too many rides. */
const RUNNING_METERS_PER_SECOND = 3;
const LOOKAHEAD_MS = 10 * MINUTE_MS;
const MAX_WINDOW_MS = 30 * MINUTE_MS;

/** Returns the latest departure time to list: shortly after now, but at most half an hour after the offence. */
export function getEscapeWindowEndMs(offenceMs: number, nowMs: number): number {
  return Math.min(Math.max(offenceMs, nowMs) + LOOKAHEAD_MS, offenceMs + MAX_WINDOW_MS);
}

/** Keeps each trip once, at the nearest stop that a runner reaches in time. `stops` start with the nearest. */
export function selectReachableDepartures(
  stops: NearbyStop[],
  departures: Departure[],
  offenceMs: number,
): Departure[] {
  const departuresByStop = groupBy(departures, ({ stopId }) => stopId);
  const departuresByTrip = new Map<string, Departure>();
  for (const stop of stops) {
    const earliestMs = offenceMs + (stop.distanceMeters / RUNNING_METERS_PER_SECOND) * 1000;
    for (const departure of departuresByStop.get(stop.id) ?? []) {
      const tripKey = `${departure.gtfsTripId}/${departure.tripStartMs}`;
      if (Date.parse(departure.scheduledAt) >= earliestMs && !departuresByTrip.has(tripKey)) {
        departuresByTrip.set(tripKey, departure);
      }
    }
  }
  return [...departuresByTrip.values()];
}
