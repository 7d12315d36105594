import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';

import { getDistanceMeters } from '@/models/maps/coordinates';
import { isInsidePrecinct } from '@/models/regions/precinct';
import { decodeRealtimeFeed } from '@/models/regions/realtime-decoding';
import { createDepartureService } from '@/services/regions/departure-service';
import { createRegionLookup } from '@/services/regions/region-lookup';

import { getPercentile } from '../benchmark/measure';
import { getReferencePath } from '../lib/reference-data';
import { buildPack } from '../packs/build-pack';
import { openPack } from '../packs/open-pack';
import { createOsmData } from '../packs/osm/osm-data';
import { readSourceFiles } from '../packs/pack-sources';
import { parsePrecinctGml } from '../packs/sources/read-precincts';

describe('departures at Schulweg in Eimsbüttel', () => {
  const SCHULWEG = { lat: 53.574667, lng: 9.959459 };
  const SCHULWEG_STATION_ID = '000000084010';
  const archivePath = getReferencePath('transit/hvv-gtfs-2020.zip');
  let pack;
  let feed;

  /** Reads the feed without any of the importer's code. */
  function readFeed() {
    const files = unzipSync(readFileSync(archivePath));
    const readTable = (name: string) => parse(Buffer.from(files[`${name}.txt`]), { columns: true, bom: true });
    const indexTable = (name: string, column: string) => new Map(readTable(name).map((row) => [row[column], row]));
    const platforms = readTable('stops').filter((stop) => stop.parent_station === SCHULWEG_STATION_ID);
    const platformIds = new Set(platforms.map((stop) => stop.stop_id));
    const rows = strFromU8(files['stop_times.txt']).split('\n');
    // The file is sorted by trip and sequence, so a call is a departure if the next row continues its trip.
    const calls = rows.flatMap((row, index) => {
      const [tripId, , time, stopId, , pickupType] = row.split(',', 6);
      const isDeparture = platformIds.has(stopId) && pickupType !== '1' && rows[index + 1].startsWith(`${tripId},`);
      return isDeparture ? { tripId, time } : [];
    });
    return {
      calls,
      trips: indexTable('trips', 'trip_id'),
      routes: indexTable('routes', 'route_id'),
      calendars: indexTable('calendar', 'service_id'),
      exceptions: new Map(
        readTable('calendar_dates').map((row) => [`${row.service_id} ${row.date}`, row.exception_type]),
      ),
    };
  }

  function listDeparturesOfServiceDay(noon: Date) {
    const formatNoon = (options) => noon.toLocaleString('en-GB', { timeZone: 'Europe/Berlin', ...options });
    const date = noon.toISOString().slice(0, 10).replaceAll('-', '');
    const weekday = formatNoon({ weekday: 'long' }).toLowerCase();
    const dayStartMs = noon.getTime() - Number(formatNoon({ hour: 'numeric' })) * 3_600_000;
    return feed.calls.flatMap(({ tripId, time }) => {
      const trip = feed.trips.get(tripId);
      const calendar = feed.calendars.get(trip.service_id);
      const isRegular = calendar?.[weekday] === '1' && calendar.start_date <= date && date <= calendar.end_date;
      const exception = feed.exceptions.get(`${trip.service_id} ${date}`);
      const [hours, minutes, seconds] = time.split(':').map(Number);
      const instant = new Date(dayStartMs + (hours * 3600 + minutes * 60 + seconds) * 1000).toISOString();
      const line = feed.routes.get(trip.route_id).route_short_name;
      return (exception ? exception === '1' : isRegular) ? `${instant} ${line} ${tripId}` : [];
    });
  }

  beforeAll(async () => {
    const { timetable } = await readSourceFiles({ gtfs: archivePath });
    const osm = createOsmData({ nodes: [{ ...SCHULWEG, id: 1, tags: { highway: 'bus_stop' } }] });
    pack = await openPack(buildPack({ id: 'schulweg', name: 'Schulweg', sources: { osm, timetable } }));
    feed = readFeed();
  });

  it.each([
    ['a weekday', '2020-06-10'],
    ['a Saturday with night buses', '2020-06-13'],
    ['a holiday', '2020-05-21'],
    ['the start of summer time', '2020-03-29'],
    ['the end of summer time', '2020-10-25'],
  ])('match an independent computation at every hour of %s', async (_, date) => {
    const noonMs = Date.parse(`${date}T12:00:00Z`);
    const allDepartures = [-1, 0, 1]
      .flatMap((day) => listDeparturesOfServiceDay(new Date(noonMs + day * 86_400_000)))
      .sort();

    for (let hour = -14; hour < 12; hour += 1) {
      const now = new Date(noonMs + hour * 3_600_000);
      const service = createDepartureService({ clock: { getNow: () => now }, getPacks: async () => [pack] });
      const { departures } = (await service.findDepartures(SCHULWEG)).stops.find(({ name }) => name === 'Schulweg');

      const actual = departures
        .map(({ scheduledAt, line, gtfsTripId }) => `${scheduledAt} ${line} ${gtfsTripId}`)
        .sort();
      // The limit can fall between two departures of the same minute, so the last minute is not compared.
      const isCompared = (text: string) => text >= now.toISOString() && text < departures.at(-1).scheduledAt;
      expect(departures.length).toBeGreaterThanOrEqual(6);
      expect(actual.filter(isCompared)).toEqual(allDepartures.filter(isCompared));
    }
  });
});

describe('motorway positions', () => {
  const kilometrePoints = getReferencePath('motorway/bkg-kilometre-points-southwest.csv');

  async function createLookup(sources) {
    const pack = await openPack(buildPack({ id: 'check', name: 'Check', sources }));
    return createRegionLookup(async () => [pack]);
  }

  it('lie on the real carriageways of the A5 near Heidelberg', async () => {
    const sources = await readSourceFiles({ kilometrePoints, osm: getReferencePath('osm/heidelberg-2020.osm.pbf') });
    const { osm } = sources;
    const motorways = {
      ...osm,
      nodes: [],
      relations: [],
      ways: osm.ways.filter(({ tags }) => tags.highway === 'motorway'),
    };
    const lookup = await createLookup({ ...sources, osm: motorways });

    for (let tenths = 5700; tenths <= 5820; tenths += 1) {
      for (const direction of ['Karlsruhe', 'Frankfurt']) {
        const positions = await lookup.findMotorwayPositions({ road: 'A5', kilometre: tenths / 10, direction });

        expect(positions.map(({ headingDegrees }) => Math.abs(headingDegrees - 180) < 90)).toEqual([
          direction === 'Karlsruhe',
        ]);
        expect((await lookup.findMotorwayPositionAt(positions[0], null))?.label).toBe(positions[0].label);
      }
    }
  });

  it('are about as near to the OSM milestones between the official points as at them, from markers only', async () => {
    const lookup = await createLookup(await readSourceFiles({ kilometrePoints }));
    const milestones = parse(readFileSync(getReferencePath('motorway/osm-milestones-southwest.csv')), {
      columns: true,
    });

    async function measureErrorsMeters(valuePattern: RegExp) {
      const errorsMeters = [];
      for (const milestone of milestones.filter(({ distance_tag }) => valuePattern.test(distance_tag))) {
        const point = { lat: Number(milestone.lat), lng: Number(milestone.lon) };
        const query = { road: milestone.nearest_ref, kilometre: Number(milestone.distance_tag), direction: '' };
        const positions = await lookup.findMotorwayPositions(query);
        errorsMeters.push(Math.min(...positions.map((position) => getDistanceMeters(position, point))));
      }
      return errorsMeters.filter(Number.isFinite);
    }

    const officialErrors = await measureErrorsMeters(/^\d+\.0$/);
    const interpolatedErrors = await measureErrorsMeters(/^\d+\.5$/);

    expect(interpolatedErrors.length).toBeGreaterThan(700);
    expect(getPercentile(interpolatedErrors, 50)).toBeLessThan(getPercentile(officialErrors, 50) + 15);
    expect(getPercentile(interpolatedErrors, 90)).toBeLessThan(getPercentile(officialErrors, 90) + 15);
  });
});

it("reads a real GML response of Hamburg's WFS, with boroughs in place of precincts", () => {
  const gml = gunzipSync(readFileSync(getReferencePath('hamburg/bezirke-wfs-2022.gml.gz'))).toString();
  const { records } = parsePrecinctGml(
    gml.replaceAll(/app:bezirke\b/g, 'app:pk_grenzen').replaceAll(/app:bezirk\b/g, 'app:polizeirev'),
  );
  const findBorough = (lat: number, lng: number) => records.find((area) => isInsidePrecinct({ lat, lng }, area))?.id;

  expect({
    townHall: findBorough(53.5503, 9.9923),
    neuwerk: findBorough(53.921, 8.5),
    osterstrasse: findBorough(53.5761, 9.952),
    pinneberg: findBorough(53.66, 9.8),
  }).toEqual({ townHall: '1', neuwerk: '1', osterstrasse: '3', pinneberg: undefined });
});

it('decodes a real GTFS-Realtime feed', () => {
  const bytes = readFileSync(getReferencePath('transit/vbn-realtime-2020.pb'));

  const { createdMs, tripUpdates } = decodeRealtimeFeed(bytes, { has: () => true });

  const delays = tripUpdates.flatMap(({ stopUpdates }) =>
    stopUpdates.flatMap(({ delaySeconds }) => delaySeconds ?? []),
  );
  expect(new Date(createdMs).toISOString().slice(0, 13)).toBe('2020-03-18T06');
  expect(tripUpdates.length).toBeGreaterThan(500);
  expect(delays.filter((seconds) => Math.abs(seconds) < 3 * 3600).length / delays.length).toBeGreaterThan(0.99);
});
