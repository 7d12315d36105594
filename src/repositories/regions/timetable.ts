import type { SqlReader } from '@/api/database';
import { countDaysBetween } from '@/lib/berlin-time';
import { type Coordinates, getBoundsAround, getDistanceMeters } from '@/models/maps/coordinates';
import type { Departure, NearbyStop, OnwardStop } from '@/models/regions/departure';
import { getServiceDates, getServiceDayStartMs, type TimetableInfo } from '@/models/regions/timetable';

export interface DepartureFilter {
  stopIds: number[];
  /** Both ends are inclusive. */
  fromMs: number;
  toMs: number;
  maxCountPerStop: number;
}

const ISO_FORMAT = "'%Y-%m-%dT%H:%M:%S.000Z'";

export async function readTimetableInfo(pack: SqlReader): Promise<TimetableInfo | null> {
  const rows = await pack.runQuery<TimetableInfo>(
    'SELECT first_date AS firstDate, last_date AS lastDate, realtime_url AS realtimeUrl FROM timetable_info',
  );
  return rows.at(0) ?? null;
}

/** Returns the stops where passengers can board, the nearest first. */
export async function findNearbyStops(
  pack: SqlReader,
  point: Coordinates,
  radiusMeters: number,
): Promise<NearbyStop[]> {
  const { south, west, north, east } = getBoundsAround(point, radiusMeters);
  const stops = await pack.runQuery<Omit<NearbyStop, 'distanceMeters'>>(
    `SELECT id, name, lat, lng FROM transit_stops WHERE lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?
       AND EXISTS (SELECT 1 FROM transit_pattern_stops WHERE stop_id = transit_stops.id AND can_board)`,
    [south, north, west, east],
  );
  return stops
    .map((stop) => ({ ...stop, distanceMeters: getDistanceMeters(point, stop) }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

/** Returns the earliest departures of each stop, in order of time. */
export function findScheduledDepartures(
  pack: SqlReader,
  timetable: TimetableInfo,
  { stopIds, fromMs, toMs, maxCountPerStop }: DepartureFilter,
): Promise<Departure[]> {
  const days = getServiceDates(timetable, fromMs, toMs).map((date) => ({
    date,
    position: countDaysBetween(timetable.firstDate, date) + 1,
    startSeconds: getServiceDayStartMs(date) / 1000,
  }));
  // CROSS JOIN fixes the join order, so that trips are read by a range of their primary key.
  return pack.runQuery(
    `WITH day AS MATERIALIZED (
       SELECT value ->> 'date' AS date, value ->> 'position' AS position, value ->> 'startSeconds' AS start_seconds
       FROM json_each(?)
     ), call AS MATERIALIZED (
       SELECT stop.*, timing.id AS timing_id, timing.departure_offsets ->> stop.stop_index AS offset_seconds
       FROM json_each(?) CROSS JOIN transit_pattern_stops stop ON stop.stop_id = value AND stop.can_board
       CROSS JOIN transit_timings timing USING (pattern_id)
     ), departure AS (
       SELECT call.*, day.date, trip.gtfs_trip_id, day.start_seconds + trip.start_seconds AS trip_start,
         row_number() OVER (
           PARTITION BY stop_id ORDER BY day.start_seconds + trip.start_seconds + offset_seconds, gtfs_trip_id
         ) AS number
       FROM call CROSS JOIN day
       CROSS JOIN transit_trips trip ON trip.timing_id = call.timing_id AND trip.start_seconds
         BETWEEN ? - day.start_seconds - offset_seconds AND ? - day.start_seconds - offset_seconds
       CROSS JOIN transit_calendars calendar ON calendar.id = trip.calendar_id
       WHERE substr(calendar.days, day.position, 1) = '1'
     )
     SELECT concat_ws('/', gtfs_trip_id, trip_start, stop_index) AS key, stop_id AS stopId, line, mode,
       coalesce(departure.direction, pattern.direction) AS direction,
       strftime(${ISO_FORMAT}, trip_start + offset_seconds, 'unixepoch') AS scheduledAt, date AS serviceDate,
       pattern_id AS patternId, timing_id AS timingId, stop_index AS stopIndex, trip_start * 1000.0 AS tripStartMs,
       gtfs_trip_id AS gtfsTripId, gtfs_stop_id AS gtfsStopId, gtfs_stop_sequence AS gtfsStopSequence
     FROM departure JOIN transit_patterns pattern ON pattern.id = pattern_id
     WHERE number <= ? ORDER BY scheduledAt, line`,
    [JSON.stringify(days), JSON.stringify(stopIds), fromMs / 1000, toMs / 1000, maxCountPerStop],
  );
}

/** Returns the stops after `departure` where passengers can alight. */
export function findOnwardStops(pack: SqlReader, departure: Departure): Promise<OnwardStop[]> {
  return pack.runQuery(
    `SELECT name, lat, lng, strftime(${ISO_FORMAT}, ? + (arrival_offsets ->> stop_index), 'unixepoch') AS arrivalAt
     FROM transit_timings timing JOIN transit_pattern_stops USING (pattern_id)
     JOIN transit_stops ON transit_stops.id = stop_id
     WHERE pattern_id = ? AND timing.id = ? AND stop_index > ? AND can_alight ORDER BY stop_index`,
    [departure.tripStartMs / 1000, departure.patternId, departure.timingId, departure.stopIndex],
  );
}

/** Returns, in the order of `departures`, the stop that each trip reaches next at `nowMs`, or its last stop. */
export function findCurrentStops(pack: SqlReader, departures: Departure[], nowMs: number): Promise<OnwardStop[]> {
  const rides = departures.map((ride) => [ride.patternId, ride.timingId, ride.stopIndex, ride.tripStartMs / 1000]);
  return pack.runQuery(
    `WITH ride AS MATERIALIZED (
       SELECT key AS number, value ->> 0 AS pattern_id, value ->> 1 AS timing_id, value ->> 2 AS boarding_index,
         value ->> 3 AS trip_start
       FROM json_each(?)
     )
     SELECT name, lat, lng,
       strftime(${ISO_FORMAT}, trip_start + (arrival_offsets ->> stop_index), 'unixepoch') AS arrivalAt
     FROM ride CROSS JOIN transit_timings timing ON timing.pattern_id = ride.pattern_id AND timing.id = timing_id
     CROSS JOIN transit_pattern_stops stop ON stop.pattern_id = ride.pattern_id AND stop_index = coalesce(
       (SELECT min(key) FROM json_each(arrival_offsets) WHERE key > boarding_index AND trip_start + value >= ?),
       json_array_length(arrival_offsets) - 1)
     CROSS JOIN transit_stops ON transit_stops.id = stop_id
     ORDER BY number`,
    [JSON.stringify(rides), nowMs / 1000],
  );
}
