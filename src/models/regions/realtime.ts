import { type IsoDate, MINUTE_MS } from '@/lib/berlin-time';
import type { Departure } from '@/models/regions/departure';

export interface StopUpdate {
  stopSequence: number | null;
  stopId: string | null;
  status: 'scheduled' | 'skipped' | 'noData';
  delaySeconds: number | null;
  timeMs: number | null;
}

export interface TripUpdate {
  tripId: string;
  serviceDate: IsoDate | null;
  isCancelled: boolean;
  /** Applies up to the first entry of `stopUpdates`. */
  delaySeconds: number | null;
  /** In order of travel. */
  stopUpdates: StopUpdate[];
}

export interface RealtimeFeed {
  createdMs: number;
  tripUpdates: TripUpdate[];
}

export interface LiveDeparture extends Departure {
  /** Null when the delay is unknown, which is different from on time. */
  delayMinutes: number | null;
  isCancelled: boolean;
  expectedMs: number;
}

const MAX_FEED_AGE_MS = 10 * MINUTE_MS;

/** An update without a service date concerns the run under way, not tomorrow's. */
const MAX_UNDATED_OFFSET_MS = 180 * MINUTE_MS;

export function isFeedCurrent(feed: RealtimeFeed, nowMs: number): boolean {
  return nowMs - feed.createdMs <= MAX_FEED_AGE_MS;
}

function findTripUpdate(departure: Departure, feed: RealtimeFeed): TripUpdate | undefined {
  const isUnderWay = Math.abs(Date.parse(departure.scheduledAt) - feed.createdMs) <= MAX_UNDATED_OFFSET_MS;
  return feed.tripUpdates.find(
    ({ tripId, serviceDate }) =>
      tripId === departure.gtfsTripId && (serviceDate === null ? isUnderWay : serviceDate === departure.serviceDate),
  );
}

function findOwnUpdate(departure: Departure, { stopUpdates }: TripUpdate): StopUpdate | undefined {
  return stopUpdates.find(({ stopSequence, stopId }) =>
    stopSequence === null ? stopId === departure.gtfsStopId : stopSequence === departure.gtfsStopSequence,
  );
}

/** A delay carries on to the following stops until another update replaces it. */
function findDelaySeconds(departure: Departure, trip: TripUpdate): number | null {
  const ownUpdate = findOwnUpdate(departure, trip);
  if (ownUpdate?.status === 'scheduled' && ownUpdate.timeMs !== null) {
    return (ownUpdate.timeMs - Date.parse(departure.scheduledAt)) / 1000;
  }
  const update =
    ownUpdate ??
    trip.stopUpdates.findLast(
      ({ stopSequence, status }) =>
        stopSequence !== null && stopSequence < departure.gtfsStopSequence && status !== 'skipped',
    );
  if (!update) {
    return trip.delaySeconds;
  }
  return update.status === 'scheduled' ? update.delaySeconds : null;
}

export function applyRealtime(departure: Departure, feed: RealtimeFeed | null): LiveDeparture {
  const trip = feed ? findTripUpdate(departure, feed) : undefined;
  const isCancelled = trip !== undefined && (trip.isCancelled || findOwnUpdate(departure, trip)?.status === 'skipped');
  const delaySeconds = trip && !isCancelled ? findDelaySeconds(departure, trip) : null;
  // Adding zero turns -0 into 0.
  const delayMinutes = delaySeconds === null ? null : Math.trunc(delaySeconds / 60) + 0;
  const expectedMs = Date.parse(departure.scheduledAt) + (delayMinutes ?? 0) * MINUTE_MS;
  return { ...departure, isCancelled, delayMinutes, expectedMs };
}

/** Returns the departures of the current minute and later, in the order in which they are expected. */
export function selectUpcoming(departures: Departure[], feed: RealtimeFeed | null, nowMs: number): LiveDeparture[] {
  return departures
    .map((departure) => applyRealtime(departure, feed))
    .filter(({ expectedMs }) => expectedMs >= nowMs - (nowMs % MINUTE_MS))
    .sort((first, second) => first.expectedMs - second.expectedMs);
}
