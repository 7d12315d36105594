import { type Bounds, type Coordinates, getEnclosingBounds } from '@/models/maps/coordinates';
import type { PackSource, PackSourceKind } from '@/models/regions/pack-info';

import type { OsmData } from './osm/osm-data';
import type { PackSources } from './pack-sources';
import { getTimetableDates } from './regions/write-timetable';

/** Ferry routes and boundaries reach far beyond an extract, so they do not count. */
function* iterateOsmPoints(osm: OsmData): Generator<Coordinates> {
  yield* osm.nodes;
  for (const way of osm.ways) {
    if (Object.keys(way.tags).length > 0 && !way.tags.route && !way.tags.boundary) {
      const points = osm.getWayCoordinates(way);
      const { south, west, north, east } = getEnclosingBounds(points);
      if (points.length > 0) {
        yield { lat: south, lng: west };
        yield { lat: north, lng: east };
      }
    }
  }
}

export function getPackBounds({ osm, officialAddresses = [], kilometrePoints = [] }: PackSources): Bounds {
  const points = [...(osm ? iterateOsmPoints(osm) : kilometrePoints), ...officialAddresses];
  if (points.length === 0) {
    throw new Error('A pack needs OSM data with tagged elements, or kilometre points');
  }
  return getEnclosingBounds(points);
}

export function describeSources(sources: PackSources): PackSource[] {
  const { osm, timetable, dataDates } = sources;
  const attributions: Record<PackSourceKind, string> = {
    osm: '© OpenStreetMap-Mitwirkende, ODbL 1.0',
    officialAddresses: 'Freie und Hansestadt Hamburg, Landesbetrieb Geoinformation und Vermessung, dl-de/by-2-0',
    precincts: 'Freie und Hansestadt Hamburg, Behörde für Inneres und Sport',
    kilometrePoints: '© GeoBasis-DE / BKG, dl-de/by-2-0',
    timetable: timetable?.publisher ?? '',
  };
  const dates = { osm: osm?.dataDate, timetable: timetable && getTimetableDates(timetable)[0], ...dataDates };
  return (Object.keys(attributions) as PackSourceKind[])
    .filter((kind) => sources[kind] !== undefined)
    .map((kind) => ({ kind, attribution: attributions[kind], dataDate: dates[kind] ?? null }));
}
