import { getDistanceMeters } from '@/models/maps/coordinates';
import { TRANSIT_MODES, type TransitMode, type TransitStop } from '@/models/regions/transit-stop';

import type { GtfsStop, GtfsTrip } from '../sources/read-gtfs';

export interface MergedStop extends TransitStop {
  id: number;
  platforms: GtfsStop[];
}

const MAX_PLATFORM_DISTANCE_METERS = 400;

/** Feeds call the bus stop above the station "Osterstraße" "U Osterstraße". */
const STATION_PREFIX = /^([USA][ +/]+)+/;

function groupPlatforms(platforms: Iterable<GtfsStop>): GtfsStop[][] {
  const groupsByName = new Map<string, GtfsStop[][]>();
  for (const platform of platforms) {
    const name = platform.name.replace(STATION_PREFIX, '');
    const groups = groupsByName.get(name) ?? [];
    groupsByName.set(name, groups);
    const group = groups.find(([first]) => getDistanceMeters(first, platform) <= MAX_PLATFORM_DISTANCE_METERS);
    if (group) {
      group.push(platform);
    } else {
      groups.push([platform]);
    }
  }
  return [...groupsByName.values()].flat();
}

function sortLines(modesByLine: Map<string, TransitMode>): string[] {
  return [...modesByLine]
    .sort(
      ([firstLine, firstMode], [secondLine, secondMode]) =>
        TRANSIT_MODES.indexOf(firstMode) - TRANSIT_MODES.indexOf(secondMode) ||
        firstLine.localeCompare(secondLine, 'de', { numeric: true }),
    )
    .map(([line]) => line);
}

/** Merges the neighbouring platforms of one name that `trips` serve. */
export function mergeStops(trips: GtfsTrip[]): MergedStop[] {
  const linesByPlatform = new Map<GtfsStop, Map<string, TransitMode>>();
  for (const { line, mode, stopTimes } of trips) {
    for (const { stop } of stopTimes) {
      linesByPlatform.set(stop, (linesByPlatform.get(stop) ?? new Map<string, TransitMode>()).set(line, mode));
    }
  }
  return groupPlatforms(linesByPlatform.keys()).map((platforms, id) => ({
    id,
    platforms,
    name: platforms.map(({ name }) => name).sort((first, second) => second.length - first.length)[0],
    lat: platforms.reduce((sum, { lat }) => sum + lat, 0) / platforms.length,
    lng: platforms.reduce((sum, { lng }) => sum + lng, 0) / platforms.length,
    lines: sortLines(new Map(platforms.flatMap((platform) => [...(linesByPlatform.get(platform) ?? [])]))),
  }));
}
