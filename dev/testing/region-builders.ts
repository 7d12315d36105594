import { type Coordinates, offsetCoordinates } from '@/models/maps/coordinates';
import type { PrecinctArea } from '@/models/regions/precinct';

import { type BuildOptions, buildPack } from '../../tools/packs/build-pack';
import { createOsmData, type OsmElements, type OsmTags } from '../../tools/packs/osm/osm-data';
import type { GtfsTables } from '../source-files/encode-gtfs';

/** In Hamburg. */
export const REGION_ORIGIN: Coordinates = { lat: 53.6, lng: 9.92 };

export function getRegionPoint(eastMeters: number, northMeters: number): Coordinates {
  return offsetCoordinates(REGION_ORIGIN, eastMeters, northMeters);
}

/** Each way gets nodes of its own. */
export function buildWays(ways: { path: Coordinates[]; tags: OsmTags }[]): OsmElements {
  const getNodeId = (wayIndex: number, index: number) => wayIndex * 1000 + index + 1;
  return {
    nodes: ways.flatMap(({ path }, way) =>
      path.map((point, index) => ({ ...point, id: getNodeId(way, index), tags: {} })),
    ),
    ways: ways.map(({ path, tags }, way) => ({
      id: way + 1,
      nodeIds: path.map((_, index) => getNodeId(way, index)),
      tags,
    })),
    relations: [],
  };
}

/** One street that spans two kilometres in both directions from `REGION_ORIGIN`. */
export function buildStreetElements(): OsmElements {
  const path = [getRegionPoint(-2000, -2000), getRegionPoint(2000, 2000)];
  return buildWays([{ path, tags: { highway: 'residential', name: 'Teststraße' } }]);
}

export function buildRegionPack(options: Partial<BuildOptions> = {}): Buffer {
  const sources = { osm: createOsmData(buildStreetElements()), ...options.sources };
  return buildPack({ id: 'test', name: 'Test', version: '2027-01-01T00:00:00.000Z', ...options, sources });
}

export function buildSquareRing(eastMeters: number, halfWidthMeters: number): PrecinctArea['rings'][number] {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return corners.map(([east, north]) => getRegionPoint(eastMeters + east * halfWidthMeters, north * halfWidthMeters));
}

/** Metres east of `REGION_ORIGIN`. */
const STOP_OFFSETS = { Markt: 0, Schule: 450, Park: 900, Hafen: 9000 };

type StopName = keyof typeof STOP_OFFSETS;

/** Builds bus line 5, running daily in 2027, from the times of each trip at its stops. */
export function buildGtfsTables(trips: Record<string, Partial<Record<StopName, string>>>): GtfsTables {
  const everyDay = { monday: 1, tuesday: 1, wednesday: 1, thursday: 1, friday: 1, saturday: 1, sunday: 1 };
  return {
    calendar: [{ service_id: 'daily', ...everyDay, start_date: '20270101', end_date: '20271231' }],
    routes: [{ route_id: 'bus', route_short_name: '5', route_type: 3 }],
    stops: Object.entries(STOP_OFFSETS).map(([name, eastMeters]) => {
      const { lat, lng } = getRegionPoint(eastMeters, 0);
      return { stop_id: name, stop_name: name, stop_lat: lat, stop_lon: lng };
    }),
    trips: Object.keys(trips).map((id) => ({ route_id: 'bus', service_id: 'daily', trip_id: id })),
    stop_times: Object.entries(trips).flatMap(([id, times]) =>
      Object.entries(times).map(([name, time], index) => ({
        trip_id: id,
        stop_id: name,
        stop_sequence: index + 1,
        arrival_time: time,
        departure_time: time,
      })),
    ),
  };
}
