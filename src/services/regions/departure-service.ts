import type { Clock } from '@/api/device';
import type { Departures } from '@/api/regions/departures';
import type { RealtimeSource } from '@/api/regions/dependencies';
import type { OpenPack } from '@/api/regions/open-pack';
import { DAY_MS, getBerlinDate, HOUR_MS, MINUTE_MS } from '@/lib/berlin-time';
import { groupBy } from '@/lib/group-by';
import { type Coordinates, isInsideBounds } from '@/models/maps/coordinates';
import type {
  Departure,
  DepartureBoard,
  EscapeRide,
  NearbyStop,
  OnwardStop,
  TimetableBoard,
} from '@/models/regions/departure';
import { ESCAPE_RADIUS_METERS, getEscapeWindowEndMs, selectReachableDepartures } from '@/models/regions/escape';
import { addMargin, PACK_MARGIN_METERS } from '@/models/regions/pack-bounds';
import { hasSource } from '@/models/regions/pack-info';
import { isFeedCurrent, type RealtimeFeed } from '@/models/regions/realtime';
import type { TimetableInfo } from '@/models/regions/timetable';
import {
  findCurrentStops,
  findNearbyStops,
  findOnwardStops,
  findScheduledDepartures,
  readTimetableInfo,
} from '@/repositories/regions/timetable';
import { type OnlineResult, runOnlineLookup } from '@/services/online-lookup';

export interface DepartureService extends Departures {
  /** Returns the trips that someone who ran from `point` at `offenceTime` could have boarded. */
  findEscapeRides(point: Coordinates, offenceTime: string): Promise<DepartureBoard<EscapeRide>>;
  findOnwardStops(packId: string, departure: Departure): Promise<OnwardStop[]>;
  /** Resolves with a null value if the pack names no feed, or if the feed is out of date. */
  fetchDelays(board: TimetableBoard): Promise<OnlineResult<RealtimeFeed | null>>;
}

interface DepartureContext {
  clock: Clock;
  realtimeSource: RealtimeSource;
  getPacks(): Promise<OpenPack[]>;
}

interface TimetableSource {
  pack: OpenPack;
  timetable: TimetableInfo;
}

const DEFAULT_RADIUS_METERS = 500;
const UPCOMING_COUNT_PER_STOP = 12;
/** A stop with fewer departures in the next hour also lists this many later ones. */
const QUIET_STOP_COUNT = 6;
const UNLIMITED_COUNT = 1_000_000;

/** A departure scheduled this long ago may be late enough to be still to come. */
const DELAY_LOOKBACK_MS = 20 * MINUTE_MS;

function getValidity({ firstDate, lastDate }: TimetableInfo, instantMs: number): TimetableBoard['status'] {
  const date = getBerlinDate(instantMs);
  if (date < firstDate) {
    return 'notYetValid';
  }
  return date > lastDate ? 'expired' : 'valid';
}

async function findUpcoming({ pack, timetable }: TimetableSource, stops: NearbyStop[], nowMs: number) {
  const fromMs = nowMs - (nowMs % MINUTE_MS);
  const findBetween = (stopIds: number[], startMs: number, toMs: number, maxCountPerStop: number) =>
    stopIds.length === 0
      ? []
      : findScheduledDepartures(pack.database, timetable, { stopIds, fromMs: startMs, toMs, maxCountPerStop });

  const stopIds = stops.map(({ id }) => id);
  const nextHour = await findBetween(stopIds, fromMs, fromMs + HOUR_MS, UPCOMING_COUNT_PER_STOP);
  // Most stops fill their list within the hour, which spares reading a whole day.
  const nextHourByStop = groupBy(nextHour, ({ stopId }) => stopId);
  const quietStopIds = stopIds.filter((id) => (nextHourByStop.get(id)?.length ?? 0) < QUIET_STOP_COUNT);
  const later = await findBetween(quietStopIds, fromMs + HOUR_MS + 1, fromMs + DAY_MS, QUIET_STOP_COUNT);
  const delayableStopIds = timetable.realtimeUrl === null ? [] : stopIds;
  const earlier = await findBetween(delayableStopIds, fromMs - DELAY_LOOKBACK_MS, fromMs - 1, UNLIMITED_COUNT);
  return [...earlier, ...nextHour, ...later];
}

async function findRides(source: TimetableSource, stops: NearbyStop[], offenceMs: number, nowMs: number) {
  const { pack, timetable } = source;
  const departures = await findScheduledDepartures(pack.database, timetable, {
    stopIds: stops.map(({ id }) => id),
    fromMs: offenceMs,
    toMs: getEscapeWindowEndMs(offenceMs, nowMs),
    maxCountPerStop: UNLIMITED_COUNT,
  });
  const rides = selectReachableDepartures(stops, departures, offenceMs);
  const currentStops = await findCurrentStops(pack.database, rides, nowMs);
  return rides.map((ride, index): EscapeRide => {
    const currentStop = currentStops[index];
    return { ...ride, currentStop, hasEnded: Date.parse(currentStop.arrivalAt) < nowMs };
  });
}

export function createDepartureService({ clock, realtimeSource, getPacks }: DepartureContext): DepartureService {
  const timetables = new WeakMap<OpenPack, TimetableInfo>();

  /** Where packs overlap, a valid timetable wins over one that is not. */
  async function findSource(point: Coordinates, instantMs: number): Promise<TimetableSource | undefined> {
    const sources: TimetableSource[] = [];
    for (const pack of await getPacks()) {
      const coveredBounds = addMargin(pack.info.bounds, PACK_MARGIN_METERS - ESCAPE_RADIUS_METERS);
      const isCandidate = hasSource(pack.info, 'timetable') && isInsideBounds(point, coveredBounds);
      const timetable = isCandidate ? (timetables.get(pack) ?? (await readTimetableInfo(pack.database))) : null;
      if (timetable) {
        timetables.set(pack, timetable);
        sources.push({ pack, timetable });
      }
    }
    return sources.find(({ timetable }) => getValidity(timetable, instantMs) === 'valid') ?? sources.at(0);
  }

  async function createBoard<Item extends Departure>(
    point: Coordinates,
    radiusMeters: number,
    instantMs: number,
    findItems: (source: TimetableSource, stops: NearbyStop[]) => Promise<Item[]>,
  ): Promise<DepartureBoard<Item>> {
    const source = await findSource(point, instantMs);
    if (!source) {
      return { status: 'noTimetable' };
    }
    const stops = await findNearbyStops(source.pack.database, point, radiusMeters);
    const itemsByStop = groupBy(await findItems(source, stops), ({ stopId }) => stopId);
    return {
      status: getValidity(source.timetable, instantMs),
      packId: source.pack.info.id,
      timetable: source.timetable,
      radiusMeters,
      stops: stops.map((stop) => ({ ...stop, departures: itemsByStop.get(stop.id) ?? [] })),
    };
  }

  return {
    findDepartures(point, radiusMeters = DEFAULT_RADIUS_METERS) {
      const nowMs = clock.getNow().getTime();
      return createBoard(point, radiusMeters, nowMs, (source, stops) => findUpcoming(source, stops, nowMs));
    },
    findEscapeRides(point, offenceTime) {
      const offenceMs = Date.parse(offenceTime);
      return createBoard(point, ESCAPE_RADIUS_METERS, offenceMs, (source, stops) =>
        findRides(source, stops, offenceMs, clock.getNow().getTime()),
      );
    },
    async findOnwardStops(packId, departure) {
      const pack = (await getPacks()).find(({ info }) => info.id === packId);
      return pack ? findOnwardStops(pack.database, departure) : [];
    },
    async fetchDelays({ timetable: { realtimeUrl }, stops }) {
      const tripIds = new Set(stops.flatMap(({ departures }) => departures.map(({ gtfsTripId }) => gtfsTripId)));
      if (realtimeUrl === null || tripIds.size === 0) {
        return { isOffline: false, value: null };
      }
      return runOnlineLookup(async () => {
        const feed = await realtimeSource.fetchFeed(realtimeUrl, tripIds);
        return isFeedCurrent(feed, clock.getNow().getTime()) ? feed : null;
      });
    },
  };
}
