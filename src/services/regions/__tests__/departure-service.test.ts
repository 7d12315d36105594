import { formatTime } from '@/lib/format';

import { installPack } from '../../../../dev/demo-data/install-pack';
import { encodeGtfs, type GtfsTables } from '../../../../dev/source-files/encode-gtfs';
import {
  buildGtfsTables,
  buildRegionPack,
  getRegionPoint,
  REGION_ORIGIN,
} from '../../../../dev/testing/region-builders';
import { startTestApp } from '../../../../dev/testing/test-app';
import { parseGtfs } from '../../../../tools/packs/sources/read-gtfs';

const MORNING_TRIP = buildGtfsTables({
  a: { Markt: '10:05:00', Schule: '10:07:00', Park: '10:09:00', Hafen: '10:30:00' },
});

async function startApp(tables: GtfsTables, now: string, realtimeUrl?: string) {
  const app = await startTestApp();
  await installPack(app, buildRegionPack({ sources: { timetable: parseGtfs(encodeGtfs(tables)) }, realtimeUrl }));
  app.fakes.clock.freezeTime(now);
  return { ...app.fakes, ...app.services.regions.departures };
}

async function findBoard(tables: GtfsTables, now = '2027-01-10T10:00:00+01:00') {
  return (await startApp(tables, now)).findDepartures(REGION_ORIGIN);
}

const getTimes = (board) => board.stops[0].departures.map(({ scheduledAt }) => scheduledAt.slice(0, 16));

describe('departures', () => {
  it('lists the stops within 500 m, the nearest first', async () => {
    const board = await findBoard(MORNING_TRIP);

    expect(board.stops.map(({ name, distanceMeters }) => [name, Math.round(distanceMeters)])).toEqual([
      ['Markt', 0],
      ['Schule', 450],
    ]);
  });

  it('names the last stop as the direction of a trip without a headsign', async () => {
    const board = await findBoard(MORNING_TRIP);

    expect(board.stops[0].departures).toMatchObject([{ line: '5', mode: 'bus', direction: 'Hafen' }]);
  });

  it('prefers the headsign of the stop to that of the trip', async () => {
    const trips = [{ ...MORNING_TRIP.trips[0], trip_headsign: 'Ring' }];
    const stopTimes = MORNING_TRIP.stop_times.with(0, { ...MORNING_TRIP.stop_times[0], stop_headsign: 'Schule' });

    const board = await findBoard({ ...MORNING_TRIP, trips, stop_times: stopTimes });

    expect(board.stops.map(({ departures }) => departures[0].direction)).toEqual(['Schule', 'Ring']);
  });

  it('lists no departure at the last stop', async () => {
    const tables = buildGtfsTables({ a: { Park: '10:05:00', Schule: '10:07:00', Markt: '10:09:00' } });

    expect((await findBoard(tables)).stops.map(({ name }) => name)).toEqual(['Schule']);
  });

  it('lists no departure where boarding is not allowed', async () => {
    const stopTimes = MORNING_TRIP.stop_times.with(1, { ...MORNING_TRIP.stop_times[1], pickup_type: 1 });

    const board = await findBoard({ ...MORNING_TRIP, stop_times: stopTimes });

    expect(board.stops.map(({ name }) => name)).toEqual(['Markt']);
  });

  it('keeps a departure until its minute ends', async () => {
    expect(getTimes(await findBoard(MORNING_TRIP, '2027-01-10T10:05:59+01:00'))[0]).toBe('2027-01-10T09:05');
  });

  it('finds a time past 24:00 on the calendar of the day before', async () => {
    const tables = buildGtfsTables({ a: { Markt: '25:10:00', Park: '25:15:00' } });
    tables.calendar[0].sunday = 0;

    expect(getTimes(await findBoard(tables, '2027-01-10T01:00:00+01:00'))).toEqual(['2027-01-10T00:10']);
  });

  it('skips a weekday without service', async () => {
    const calendar = [{ ...MORNING_TRIP.calendar[0], sunday: 0 }];

    expect(getTimes(await findBoard({ ...MORNING_TRIP, calendar }))).toEqual([]);
  });

  it('skips a day that an exception removes', async () => {
    const exceptions = [{ service_id: 'daily', date: '20270110', exception_type: 2 }];

    expect(getTimes(await findBoard({ ...MORNING_TRIP, calendar_dates: exceptions }))).toEqual([]);
  });

  it('runs a service that only an exception defines', async () => {
    const { calendar: _calendar, ...tables } = MORNING_TRIP;
    const exceptions = [{ service_id: 'daily', date: '20270110', exception_type: 1 }];

    expect(getTimes(await findBoard({ ...tables, calendar_dates: exceptions }))).toEqual(['2027-01-10T09:05']);
  });

  it('repeats a trip by its frequency, without the end time', async () => {
    const frequencies = [{ trip_id: 'a', start_time: '10:20:00', end_time: '10:40:00', headway_secs: 600 }];

    expect(getTimes(await findBoard({ ...MORNING_TRIP, frequencies }))).toEqual([
      '2027-01-10T09:20',
      '2027-01-10T09:30',
    ]);
  });

  it.each(['2027-03-28', '2027-10-31'])('keeps the wall-clock time on %s, when the clocks change', async (date) => {
    const board = await findBoard(MORNING_TRIP, `${date}T07:00:00Z`);

    expect(formatTime(board.stops[0].departures[0].scheduledAt)).toBe('10:05');
  });

  it.each([
    ['expired', '2028-01-01T10:00:00+01:00'],
    ['notYetValid', '2026-12-20T10:00:00+01:00'],
  ])('reports a timetable that is %s', async (status, now) => {
    const board = await findBoard(MORNING_TRIP, now);

    expect([board.status, getTimes(board)]).toEqual([status, []]);
  });

  it('reports no timetable outside the pack', async () => {
    const app = await startApp(MORNING_TRIP, '2027-01-10T10:00:00+01:00');

    expect(await app.findDepartures(getRegionPoint(9000, 0))).toEqual({ status: 'noTimetable' });
  });

  it('lists the onward stops of a departure, also outside the pack', async () => {
    const app = await startApp(MORNING_TRIP, '2027-01-10T10:00:00+01:00');
    const board = await app.findDepartures(REGION_ORIGIN);

    const stops = await app.findOnwardStops(board.packId, board.stops[1].departures[0]);

    expect(stops.map(({ name, arrivalAt }) => `${name} ${formatTime(arrivalAt)}`)).toEqual([
      'Park 10:09',
      'Hafen 10:30',
    ]);
  });
});

describe('delays', () => {
  const FEED_URL = 'https://realtime.invalid/feed.pb';

  afterEach(() => jest.useRealTimers());

  it('makes no request for a pack that names no feed', async () => {
    const app = await startApp(MORNING_TRIP, '2027-01-10T10:00:00+01:00');
    app.conditions.setState({ network: 'offline' });

    expect(await app.fetchDelays(await app.findDepartures(REGION_ORIGIN))).toEqual({ isOffline: false, value: null });
  });

  it('includes recent departures, which may be late', async () => {
    const app = await startApp(MORNING_TRIP, '2027-01-10T10:10:00+01:00', FEED_URL);

    expect(getTimes(await app.findDepartures(REGION_ORIGIN))[0]).toBe('2027-01-10T09:05');
  });

  it.each(['offline', 'hanging'] as const)('counts a feed that is %s as offline within 8 s', async (network) => {
    const app = await startApp(MORNING_TRIP, '2027-01-10T10:00:00+01:00', FEED_URL);
    const board = await app.findDepartures(REGION_ORIGIN);
    app.conditions.setState({ network });
    jest.useFakeTimers();

    const result = app.fetchDelays(board);
    await jest.advanceTimersByTimeAsync(8000);

    expect(await result).toEqual({ isOffline: true });
  });

  it('discards a feed that is older than ten minutes', async () => {
    const app = await startApp(MORNING_TRIP, '2027-01-10T10:00:00+01:00', FEED_URL);
    app.realtimeSource.fetchFeed = async () => ({
      createdMs: Date.parse('2027-01-10T09:49:00+01:00'),
      tripUpdates: [],
    });

    expect(await app.fetchDelays(await app.findDepartures(REGION_ORIGIN))).toEqual({ isOffline: false, value: null });
  });
});

describe('escape rides', () => {
  async function findRides(offenceTime: string, now: string, tables = MORNING_TRIP) {
    const app = await startApp(tables, `2027-01-10T${now}:00+01:00`);
    const board = await app.findEscapeRides(REGION_ORIGIN, `2027-01-10T${offenceTime}:00+01:00`);
    return board.stops.flatMap(({ name, departures }) => departures.map((ride) => ({ ...ride, boardingStop: name })));
  }

  it('lists a trip once, at the nearest stop', async () => {
    expect(await findRides('10:00', '10:08')).toMatchObject([{ boardingStop: 'Markt' }]);
  });

  it('lists a missed trip at a later stop that a runner reaches in time', async () => {
    const tables = buildGtfsTables({ a: { Markt: '10:05:00', Park: '10:12:00', Hafen: '10:30:00' } });

    expect(await findRides('10:06', '10:15', tables)).toMatchObject([{ boardingStop: 'Park' }]);
  });

  it('leaves out a trip that departs before a runner can reach its stop', async () => {
    expect(await findRides('10:06', '10:15')).toEqual([]);
  });

  it('names the stop that the trip reaches next', async () => {
    expect(await findRides('10:00', '10:08')).toMatchObject([{ currentStop: { name: 'Park' }, hasEnded: false }]);
  });

  it('names the last stop once the trip has ended', async () => {
    expect(await findRides('10:00', '10:45')).toMatchObject([{ currentStop: { name: 'Hafen' }, hasEnded: true }]);
  });

  it('includes a trip that departs within the next ten minutes', async () => {
    expect(await findRides('09:50', '09:56')).toHaveLength(1);
  });
});
