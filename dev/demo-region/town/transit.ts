import type { GtfsTables } from '../../source-files/encode-gtfs';
import type { OsmDraft, Point } from '../osm-draft';
import { getRange } from '../plane';
import { getJunctionPoint, type Junction, projectPlanPoint } from './plan';

const STOP_JUNCTIONS = {
  'U Osterstraße': [8, 12],
  'U Nordring': [8, 16],
  'U Steindamm': [8, 4],
  'U Südermoor': [12, 1],
  Gewerbehof: [1, 10],
  Mühlendamm: [3, 10],
  Davidstraße: [6, 10],
  'Altendorfer Markt': [8, 10],
  Fährsteg: [11, 10],
  Lindenplatz: [13, 10],
  'Lindenauer Holz': [17, 10],
  Hafenfeld: [3, 4],
  Deichpark: [11, 4],
  'Am Deich': [14, 7],
  'Klinikum Lindenau': [14, 12],
  Lindenallee: [14, 16],
  'Friedhof Nordfeld': [3, 15],
  Schmidtstraße: [3, 12],
  Stadtpark: [11, 12],
} satisfies Record<string, Junction>;

type StopName = keyof typeof STOP_JUNCTIONS;

interface Line {
  name: string;
  /** The GTFS route_type: 1 is metro, 3 is bus. */
  type: number;
  headwayMinutes: number;
  stops: StopName[];
}

const LINES: Line[] = [
  { name: 'U3', type: 1, headwayMinutes: 10, stops: ['U Südermoor', 'U Steindamm', 'U Osterstraße', 'U Nordring'] },
  {
    name: '5',
    type: 3,
    headwayMinutes: 10,
    stops: [
      'Gewerbehof',
      'Mühlendamm',
      'Davidstraße',
      'Altendorfer Markt',
      'Fährsteg',
      'Lindenplatz',
      'Lindenauer Holz',
    ],
  },
  {
    name: '20',
    type: 3,
    headwayMinutes: 20,
    stops: ['Hafenfeld', 'U Steindamm', 'Deichpark', 'Am Deich', 'Klinikum Lindenau', 'Lindenallee'],
  },
  {
    name: '181',
    type: 3,
    headwayMinutes: 30,
    stops: ['Friedhof Nordfeld', 'Schmidtstraße', 'U Osterstraße', 'Stadtpark', 'Klinikum Lindenau'],
  },
];

const STOP_NAMES = Object.keys(STOP_JUNCTIONS) as StopName[];
/** The service day runs from 04:00 to 28:00, so it includes times past 24:00. */
const SERVICE_START_MINUTES = 4 * 60;
const MINUTES_BETWEEN_STOPS = 2;
const FIRST_YEAR = 2026;

function getStopPoint(name: StopName): Point {
  const [east, north] = getJunctionPoint(STOP_JUNCTIONS[name]);
  return [east + 32, north - 7];
}

const getStopId = (name: StopName) => `stop-${STOP_NAMES.indexOf(name)}`;
const formatTime = (minutes: number) =>
  [Math.floor(minutes / 60), minutes % 60, 0].map((part) => String(part).padStart(2, '0')).join(':');

export function addStops(osm: OsmDraft): void {
  for (const name of STOP_NAMES) {
    osm.addNode(
      getStopPoint(name),
      name.startsWith('U ') ? { name, railway: 'station', station: 'subway' } : { name, highway: 'bus_stop' },
    );
  }
}

/** Covers FIRST_YEAR to the end of next year. The importer takes three years per service. */
function getCalendar() {
  const everyDay = { monday: 1, tuesday: 1, wednesday: 1, thursday: 1, friday: 1, saturday: 1, sunday: 1 };
  const periodCount = Math.floor((new Date().getFullYear() + 1 - FIRST_YEAR) / 3) + 1;
  return getRange(0, periodCount - 1).map((index) => {
    const year = FIRST_YEAR + index * 3;
    return { service_id: String(year), ...everyDay, start_date: `${year}0101`, end_date: `${year + 2}1231` };
  });
}

function getTrips(serviceId: string) {
  return LINES.flatMap((line, lineIndex) =>
    [line.stops, [...line.stops].reverse()].flatMap((stops, direction) =>
      getRange(0, (24 * 60) / line.headwayMinutes - 1).map((index) => ({
        id: `${serviceId}-${line.name}-${direction}-${index}`,
        serviceId,
        line,
        stops,
        startMinutes: SERVICE_START_MINUTES + index * line.headwayMinutes + lineIndex + direction * 3,
      })),
    ),
  );
}

/** Returns a timetable whose lines run around the clock on every day. */
export function generateTimetable(): GtfsTables {
  const calendar = getCalendar();
  const trips = calendar.flatMap((service) => getTrips(service.service_id));
  return {
    calendar,
    routes: LINES.map(({ name, type }) => ({
      route_id: name,
      route_short_name: name,
      route_type: type,
    })),
    stops: STOP_NAMES.map((name) => {
      const { lat, lng } = projectPlanPoint(getStopPoint(name));
      return { stop_id: getStopId(name), stop_name: name, stop_lat: lat.toFixed(6), stop_lon: lng.toFixed(6) };
    }),
    trips: trips.map(({ id, serviceId, line, stops }) => ({
      route_id: line.name,
      service_id: serviceId,
      trip_id: id,
      trip_headsign: stops[stops.length - 1],
    })),
    stop_times: trips.flatMap(({ id, stops, startMinutes }) =>
      stops.map((name, index) => {
        const time = formatTime(startMinutes + index * MINUTES_BETWEEN_STOPS);
        return {
          trip_id: id,
          arrival_time: time,
          departure_time: time,
          stop_id: getStopId(name),
          stop_sequence: index,
        };
      }),
    ),
  };
}
