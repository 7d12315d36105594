import type { SqlReader } from '@/api/database';
import { countDaysBetween } from '@/lib/berlin-time';
import { type Coordinates, getBoundsAround, getDistanceMeters } from '@/models/maps/coordinates';
import type { Departure, NearbyStop, OnwardStop } from '@/models/regions/departure';
import { getServiceDays, type TimetableInfo } from '@/models/regions/timetable';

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
    `SELECT first_date AS firstDate, last_date AS lastDate, max_departure_seconds AS maxDepartureSeconds,
       realtime_url AS realtimeUrl FROM timetable_info`,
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

// CROSS JOIN fixes the join order, so that trips are read by a range of their primary key. A subquery with a limit for
// each stop is several times faster than a window function, and returns its rows as one JSON value.
// SQLite would prepare the statement again for each run if the limit were a bare parameter.
const DEPARTURES_SQL = `
  WITH day AS MATERIALIZED (
    SELECT value ->> 'date' AS date, value ->> 'position' AS position, value ->> 'startSeconds' AS start_seconds
    FROM json_each(?)
  )
  SELECT (
    WITH call AS MATERIALIZED (
      SELECT pattern_id, stop_index, timing.id AS timing_id, departure_offsets ->> stop_index AS offset_seconds
      FROM transit_pattern_stops CROSS JOIN transit_timings timing USING (pattern_id)
      WHERE stop_id = request.value AND can_board
    ), departure AS (
      SELECT pattern_id, stop_index, call.timing_id, date, gtfs_trip_id,
        day.start_seconds + trip.start_seconds AS trip_start,
        day.start_seconds + trip.start_seconds + offset_seconds AS departure_seconds
      FROM day CROSS JOIN call
      CROSS JOIN transit_trips trip ON trip.timing_id = call.timing_id AND trip.start_seconds
        BETWEEN ? - day.start_seconds - offset_seconds AND ? - day.start_seconds - offset_seconds
      CROSS JOIN transit_calendars calendar ON calendar.id = trip.calendar_id
      WHERE substr(calendar.days, day.position, 1) = '1'
      ORDER BY departure_seconds, gtfs_trip_id LIMIT ? + 0
    )
    SELECT json_group_array(json_object(
      'key', concat_ws('/', gtfs_trip_id, trip_start, stop_index), 'stopId', stop_id, 'line', line, 'mode', mode,
      'direction', coalesce(stop.direction, pattern.direction),
      'scheduledAt', strftime(${ISO_FORMAT}, departure_seconds, 'unixepoch'), 'serviceDate', date,
      'patternId', pattern_id, 'timingId', timing_id, 'stopIndex', stop_index, 'tripStartMs', trip_start * 1000,
      'gtfsTripId', gtfs_trip_id, 'gtfsStopId', gtfs_stop_id, 'gtfsStopSequence', gtfs_stop_sequence
    ) ORDER BY departure_seconds, line)
    FROM departure CROSS JOIN transit_pattern_stops stop USING (pattern_id, stop_index)
    CROSS JOIN transit_patterns pattern ON pattern.id = pattern_id
  ) AS departures
  FROM json_each(?) AS request`;

/** Returns the earliest departures of each stop; those of one stop are in order of time. */
export async function findScheduledDepartures(
  pack: SqlReader,
  timetable: TimetableInfo,
  { stopIds, fromMs, toMs, maxCountPerStop }: DepartureFilter,
): Promise<Departure[]> {
  const days = getServiceDays(timetable, fromMs, toMs).map(({ date, startMs }) => ({
    date,
    position: countDaysBetween(timetable.firstDate, date) + 1,
    startSeconds: startMs / 1000,
  }));
  const rows = await pack.runQuery<{ departures: string }>(DEPARTURES_SQL, [
    JSON.stringify(days),
    fromMs / 1000,
    toMs / 1000,
    maxCountPerStop,
    JSON.stringify(stopIds),
  ]);
  return rows.flatMap(({ departures }): Departure[] => JSON.parse(departures));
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
