import type { Database } from 'better-sqlite3-multiple-ciphers';

import { addCalendarDays, countDaysBetween, type IsoDate } from '@/lib/berlin-time';
import { type Bounds, isInsideBounds } from '@/models/maps/coordinates';
import type { TransitStop } from '@/models/regions/transit-stop';

import type { GtfsFeed, GtfsStop, GtfsTrip } from '../sources/read-gtfs';
import { type MergedStop, mergeStops } from './transit-stops';

/** Returns a function that numbers distinct keys and calls `insertRow` when it meets a new one. */
function createIdAllocator<Key>(): (key: Key, insertRow: (id: number) => void) => number {
  const ids = new Map<Key, number>();
  return (key, insertRow) => {
    let id = ids.get(key);
    if (id === undefined) {
      id = ids.size;
      ids.set(key, id);
      insertRow(id);
    }
    return id;
  };
}

/** Returns every day from the first to the last one on which a trip runs. */
export function getTimetableDates(feed: GtfsFeed): IsoDate[] {
  const services = new Set(feed.trips.map((trip) => trip.serviceDates));
  const dates = [...new Set([...services].flatMap((serviceDates) => [...serviceDates]))].sort();
  const dayCount = countDaysBetween(dates[0], dates[dates.length - 1]) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addCalendarDays(dates[0], dayIndex));
}

function createPatternWriter(database: Database, stops: MergedStop[]): (trip: GtfsTrip) => number {
  const stopIds = new Map<GtfsStop, number>(stops.flatMap(({ id, platforms }) => platforms.map((stop) => [stop, id])));
  const insertPattern = database.prepare('INSERT INTO transit_patterns VALUES (?, ?, ?, ?)');
  const insertStop = database.prepare('INSERT INTO transit_pattern_stops VALUES (?, ?, ?, ?, ?, ?, ?, ?)');
  const getId = createIdAllocator<string>();

  return ({ line, mode, headsign, stopTimes }) => {
    const lastIndex = stopTimes.length - 1;
    const direction = headsign || stopTimes[lastIndex].stop.name;
    const rows = stopTimes.map((stopTime, index) => [
      index,
      stopIds.get(stopTime.stop),
      Number(stopTime.canBoard && index < lastIndex),
      Number(stopTime.canAlight),
      stopTime.headsign || null,
      stopTime.stop.id,
      stopTime.sequence,
    ]);
    return getId(JSON.stringify([line, mode, direction, rows]), (id) => {
      insertPattern.run(id, line, mode, direction);
      rows.forEach((row) => insertStop.run(id, ...row));
    });
  };
}

function writeTrips(database: Database, trips: GtfsTrip[], stops: MergedStop[], dates: IsoDate[]): void {
  const insertCalendar = database.prepare('INSERT INTO transit_calendars VALUES (?, ?)');
  const insertTiming = database.prepare('INSERT INTO transit_timings VALUES (?, ?, ?, ?)');
  const insertTrip = database.prepare('INSERT OR IGNORE INTO transit_trips VALUES (?, ?, ?, ?)');
  const getPatternId = createPatternWriter(database, stops);
  const getCalendarId = createIdAllocator<Set<IsoDate>>();
  const getTimingId = createIdAllocator<string>();

  for (const trip of trips) {
    const calendarId = getCalendarId(trip.serviceDates, (id) =>
      insertCalendar.run(id, dates.map((date) => Number(trip.serviceDates.has(date))).join('')),
    );
    const patternId = getPatternId(trip);
    const startSeconds = trip.stopTimes[0].departureSeconds;
    const arrivals = JSON.stringify(trip.stopTimes.map((stopTime) => stopTime.arrivalSeconds - startSeconds));
    const departures = JSON.stringify(trip.stopTimes.map((stopTime) => stopTime.departureSeconds - startSeconds));
    const timingId = getTimingId(patternId + arrivals + departures, (id) =>
      insertTiming.run(patternId, id, arrivals, departures),
    );
    for (const seconds of trip.repeatedStartSeconds.length > 0 ? trip.repeatedStartSeconds : [startSeconds]) {
      insertTrip.run(timingId, seconds, trip.id, calendarId);
    }
  }
}

/** Writes the trips that stop inside `bounds` over their full length, and returns the stops inside `bounds`. */
export function writeTimetable(
  database: Database,
  feed: GtfsFeed,
  bounds: Bounds,
  realtimeUrl: string | null,
): TransitStop[] {
  const trips = feed.trips.filter((trip) => trip.stopTimes.some(({ stop }) => isInsideBounds(stop, bounds)));
  if (trips.length === 0) {
    throw new Error(`The timetable of "${feed.publisher}" has no stop inside the region`);
  }
  const dates = getTimetableDates(feed);
  const stops = mergeStops(trips);
  const insertStop = database.prepare('INSERT INTO transit_stops VALUES (?, ?, ?, ?)');
  stops.forEach(({ id, name, lat, lng }) => insertStop.run(id, name, lat, lng));
  writeTrips(database, trips, stops, dates);
  database
    .prepare(
      `INSERT INTO timetable_info
       SELECT ?, ?, max(start_seconds + (departure_offsets ->> '$[#-1]')), ?
       FROM transit_timings JOIN transit_trips ON timing_id = id`,
    )
    .run(dates[0], dates.at(-1), realtimeUrl);
  return stops
    .filter((stop) => isInsideBounds(stop, bounds))
    .map(({ name, lat, lng, lines }) => ({ name, lat, lng, lines }));
}
