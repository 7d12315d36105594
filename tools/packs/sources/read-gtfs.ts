import type { IsoDate } from '@/lib/berlin-time';
import type { Coordinates } from '@/models/maps/coordinates';
import type { TransitMode } from '@/models/regions/transit-stop';

import { readServiceDates } from './gtfs-calendars';
import { type GtfsFiles, openGtfsFiles } from './gtfs-files';
import type { CsvRow } from './read-csv';

export interface GtfsStop extends Coordinates {
  id: string;
  name: string;
}

interface GtfsStopTime {
  stop: GtfsStop;
  sequence: number;
  arrivalSeconds: number;
  departureSeconds: number;
  canBoard: boolean;
  canAlight: boolean;
  headsign: string;
}

export interface GtfsTrip {
  id: string;
  line: string;
  mode: TransitMode;
  headsign: string;
  serviceDates: Set<IsoDate>;
  /** In order of travel, with a time at every stop. */
  stopTimes: GtfsStopTime[];
  /** The start times from frequencies.txt; empty for a trip that runs once a day. */
  repeatedStartSeconds: number[];
}

export interface GtfsFeed {
  publisher: string;
  trips: GtfsTrip[];
}

/** A later time is a mistake in the feed, and would make every query read more service days. */
const MAX_TRIP_DAYS = 3;
const NOT_AVAILABLE = '1';
const NO_TIME = -1;

/** Covers the basic route types and the extended ones, which are grouped in hundreds. */
function getMode(routeType: number): TransitMode {
  const basicModes: TransitMode[] = ['tram', 'subway', 'rail', 'bus', 'ferry', 'tram', 'tram', 'tram'];
  const extendedModes: Record<number, TransitMode> = { 1: 'rail', 4: 'subway', 9: 'tram', 10: 'ferry', 12: 'ferry' };
  return routeType === 109
    ? 'suburban'
    : (basicModes[routeType] ?? extendedModes[Math.floor(routeType / 100)] ?? 'bus');
}

function getSeconds(row: CsvRow, column: string): number {
  const value = row.getText(column);
  if (value === '') {
    return NO_TIME;
  }
  const match = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/.exec(value);
  if (!match || Number(match[1]) >= MAX_TRIP_DAYS * 24) {
    throw new Error(`${column} must be HH:MM:SS below ${MAX_TRIP_DAYS * 24}:00:00, received "${value}"`);
  }
  return Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3] ?? 0);
}

function getName(row: CsvRow, column: string): string {
  return row.getText(column).replace(/\s+/g, ' ');
}

function getReferenced<Value>(values: Map<string, Value>, row: CsvRow, column: string): Value {
  const value = values.get(row.getText(column));
  if (value === undefined) {
    throw new Error(`${column} "${row.getText(column)}" is not defined`);
  }
  return value;
}

function readPublisher(files: GtfsFiles): string {
  const names = new Set<string>();
  if (files.hasTable('feed_info.txt')) {
    files.readRows('feed_info.txt', ['feed_publisher_name'], (row) => names.add(row.getText('feed_publisher_name')));
  } else {
    files.readRows('agency.txt', ['agency_name', 'agency_url'], (row) => names.add(row.getText('agency_name')));
  }
  return [...names].join(', ');
}

function readStops(files: GtfsFiles): Map<string, GtfsStop> {
  const stops = new Map<string, GtfsStop>();
  files.readRows('stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], (row) => {
    // Entrances, pathway nodes and boarding areas may lack coordinates, and no trip refers to them.
    if (Number(row.getText('location_type')) <= 1) {
      const id = row.getText('stop_id');
      const name = getName(row, 'stop_name');
      stops.set(id, { id, name, lat: row.getNumber('stop_lat'), lng: row.getNumber('stop_lon') });
    }
  });
  return stops;
}

function readTrips(files: GtfsFiles): Map<string, GtfsTrip> {
  const routes = new Map<string, Pick<GtfsTrip, 'line' | 'mode'>>();
  files.readRows('routes.txt', ['route_id', 'route_type'], (row) => {
    const line = row.getText('route_short_name') || row.getText('route_long_name');
    routes.set(row.getText('route_id'), { line, mode: getMode(row.getNumber('route_type')) });
  });

  const datesByService = readServiceDates(files);
  const trips = new Map<string, GtfsTrip>();
  files.readRows('trips.txt', ['route_id', 'service_id', 'trip_id'], (row) => {
    trips.set(row.getText('trip_id'), {
      ...getReferenced(routes, row, 'route_id'),
      id: row.getText('trip_id'),
      headsign: getName(row, 'trip_headsign'),
      serviceDates: datesByService.get(row.getText('service_id')) ?? new Set(),
      stopTimes: [],
      repeatedStartSeconds: [],
    });
  });
  return trips;
}

function addStopTimes(files: GtfsFiles, trips: Map<string, GtfsTrip>): void {
  const stops = readStops(files);
  files.readRows('stop_times.txt', ['trip_id', 'stop_id', 'stop_sequence', 'departure_time'], (row) => {
    const arrivalSeconds = getSeconds(row, 'arrival_time');
    const departureSeconds = getSeconds(row, 'departure_time');
    getReferenced(trips, row, 'trip_id').stopTimes.push({
      stop: getReferenced(stops, row, 'stop_id'),
      sequence: row.getNumber('stop_sequence'),
      arrivalSeconds: arrivalSeconds === NO_TIME ? departureSeconds : arrivalSeconds,
      departureSeconds: departureSeconds === NO_TIME ? arrivalSeconds : departureSeconds,
      canBoard: row.getText('pickup_type') !== NOT_AVAILABLE,
      canAlight: row.getText('drop_off_type') !== NOT_AVAILABLE,
      headsign: getName(row, 'stop_headsign'),
    });
  });
}

function addFrequencies(files: GtfsFiles, trips: Map<string, GtfsTrip>): void {
  files.readRows('frequencies.txt', ['trip_id', 'start_time', 'end_time', 'headway_secs'], (row) => {
    const headwaySeconds = row.getNumber('headway_secs');
    if (headwaySeconds < 1) {
      throw new Error(`headway_secs must be positive, received ${headwaySeconds}`);
    }
    const { repeatedStartSeconds } = getReferenced(trips, row, 'trip_id');
    const endSeconds = getSeconds(row, 'end_time');
    for (let seconds = getSeconds(row, 'start_time'); seconds < endSeconds; seconds += headwaySeconds) {
      repeatedStartSeconds.push(seconds);
    }
  });
}

/** Spreads the stops without a time evenly between their timed neighbours. */
function interpolateTimes({ id, stopTimes }: GtfsTrip): void {
  if (stopTimes[0].departureSeconds === NO_TIME || stopTimes[stopTimes.length - 1].arrivalSeconds === NO_TIME) {
    throw new Error(`stop_times.txt: trip "${id}" has no time at its first or last stop`);
  }
  stopTimes.forEach((stopTime, index) => {
    if (stopTime.arrivalSeconds === NO_TIME) {
      const nextIndex = stopTimes.findIndex((next, candidate) => candidate > index && next.arrivalSeconds !== NO_TIME);
      const previousSeconds = stopTimes[index - 1].departureSeconds;
      const stepSeconds = (stopTimes[nextIndex].arrivalSeconds - previousSeconds) / (nextIndex - index + 1);
      stopTime.arrivalSeconds = previousSeconds + Math.round(stepSeconds);
      stopTime.departureSeconds = stopTime.arrivalSeconds;
    }
  });
}

/** Reads a GTFS zip archive. Trips that never run or have fewer than two stops are left out. */
export function parseGtfs(archive: Uint8Array): GtfsFeed {
  const files = openGtfsFiles(archive);
  const tripsById = readTrips(files);
  addStopTimes(files, tripsById);
  if (files.hasTable('frequencies.txt')) {
    addFrequencies(files, tripsById);
  }
  const trips = [...tripsById.values()].filter((trip) => trip.stopTimes.length > 1 && trip.serviceDates.size > 0);
  if (trips.length === 0) {
    throw new Error('no trip has two stops and a day of service; check stop_times.txt and the calendars');
  }
  for (const trip of trips) {
    trip.stopTimes.sort((first, second) => first.sequence - second.sequence);
    interpolateTimes(trip);
  }
  return { publisher: readPublisher(files), trips };
}
