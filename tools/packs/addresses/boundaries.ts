import Flatbush from 'flatbush';

import type { AreaKind } from '@/models/addresses/search-feature';
import type { Coordinates } from '@/models/maps/coordinates';

import type { OsmData, OsmRelation, OsmTags } from '../osm/osm-data';
import { getMemberWays, readTag } from './tagged-points';

type Segment = [Coordinates, Coordinates];

interface Boundary {
  name: string;
  /** Of two boundaries around one point, the higher level is the smaller area. */
  level: number;
  segments: Segment[];
  index: Flatbush;
}

const CITY_STATES = new Set(['Berlin', 'Hamburg']);

/** The official title before a name, as in "Stadtbezirk 03 Maxvorstadt". */
const DISTRICT_TITLE = /^(Bezirksteil|Stadtbezirk|Ortsbezirk|Stadtteil|Ortsteil) (\d+ )?(?=\p{L})/u;

function getAreaKind(tags: OsmTags): AreaKind | null {
  if (tags.boundary === 'postal_code') {
    return 'postcode';
  }
  if (tags.boundary !== 'administrative') {
    return null;
  }
  // Level 6 holds both counties and cities without a county; only a city has an eight-digit municipality key.
  const isCountyFreeCity = tags.admin_level === '6' && tags['de:amtlicher_gemeindeschluessel']?.length === 8;
  const isCityState = tags.admin_level === '4' && CITY_STATES.has(readTag(tags, 'name'));
  if (tags.admin_level === '8' || isCountyFreeCity || isCityState) {
    return 'city';
  }
  return tags.admin_level === '9' || tags.admin_level === '10' ? 'district' : null;
}

/** Returns no segments for a boundary that the extract cuts, since an open ring has no inside. */
function readSegments(osm: OsmData, relation: OsmRelation): Segment[] {
  const openEnds = new Set<number>();
  const segments: Segment[] = [];
  for (const way of getMemberWays(osm, relation)) {
    const path = way ? osm.getWayCoordinates(way) : [];
    if (way === undefined || path.length < way.nodeIds.length) {
      return [];
    }
    for (const nodeId of [way.nodeIds[0], way.nodeIds[way.nodeIds.length - 1]]) {
      if (!openEnds.delete(nodeId)) {
        openEnds.add(nodeId);
      }
    }
    path.slice(1).forEach((point, index) => segments.push([path[index], point]));
  }
  return openEnds.size === 0 ? segments : [];
}

function createBoundary({ tags }: OsmRelation, segments: Segment[]): Boundary {
  const index = new Flatbush(segments.length);
  for (const [from, to] of segments) {
    index.add(
      Math.min(from.lng, to.lng),
      Math.min(from.lat, to.lat),
      Math.max(from.lng, to.lng),
      Math.max(from.lat, to.lat),
    );
  }
  index.finish();
  const name = readTag(tags, tags.boundary === 'postal_code' ? 'postal_code' : 'name').replace(DISTRICT_TITLE, '');
  return { name, level: Number(tags.admin_level ?? 0), segments, index };
}

/** Counts the segments that a ray to the east crosses. This handles holes and exclaves without assembling rings. */
function containsPoint({ segments, index }: Boundary, { lat, lng }: Coordinates): boolean {
  const crossings = index.search(lng, lat, 180, lat, (segmentIndex) => {
    const [from, to] = segments[segmentIndex];
    return (
      from.lat > lat !== to.lat > lat && lng < from.lng + ((lat - from.lat) / (to.lat - from.lat)) * (to.lng - from.lng)
    );
  });
  return crossings.length % 2 === 1;
}

/** Returns a function that names the smallest boundary of `kind` around a point, if there is one. */
export function createBoundaryLookup(osm: OsmData, kind: AreaKind): (point: Coordinates) => string | undefined {
  const boundaries = osm.relations
    .filter(({ tags }) => getAreaKind(tags) === kind)
    .flatMap((relation) => {
      const segments = readSegments(osm, relation);
      return segments.length > 0 ? [createBoundary(relation, segments)] : [];
    });
  if (boundaries.length === 0) {
    return () => undefined;
  }
  const extents = new Flatbush(boundaries.length);
  for (const { index } of boundaries) {
    extents.add(index.minX, index.minY, index.maxX, index.maxY);
  }
  extents.finish();
  return (point) =>
    extents
      .search(point.lng, point.lat, point.lng, point.lat)
      .map((index) => boundaries[index])
      .sort((first, second) => second.level - first.level)
      .find((boundary) => containsPoint(boundary, point))?.name;
}
