import { type Coordinates, offsetCoordinates } from '@/models/maps/coordinates';

import {
  createOsmData,
  type OsmData,
  type OsmNode,
  type OsmRelation,
  type OsmTags,
} from '../../tools/packs/osm/osm-data';

/** Metres east and north of the map's origin. */
export type MapPoint = [number, number];

export interface StreetSpec {
  points: MapPoint[];
  /** Without a `highway` tag, the street is residential. */
  tags?: OsmTags;
}

/** Streets are referred to by their index. */
interface RestrictionSpec {
  tags: OsmTags;
  from: number;
  via: { point: MapPoint } | { streets: number[] };
  to: number;
}

export interface StreetMapSpec {
  streets: StreetSpec[];
  restrictions?: RestrictionSpec[];
  nodes?: { point: MapPoint; tags: OsmTags }[];
}

const ORIGIN = { lat: 53.55, lng: 10 };

export function toPosition(eastMeters: number, northMeters: number): Coordinates {
  return offsetCoordinates(ORIGIN, eastMeters, northMeters);
}

/** Builds OSM data for routing tests. Streets connect where they share a point. */
export function buildStreetMap({ streets, restrictions = [], nodes = [] }: StreetMapSpec): OsmData {
  const nodesByPoint = new Map<string, OsmNode>();
  function getNode(point: MapPoint): OsmNode {
    const node = nodesByPoint.get(String(point)) ?? { id: nodesByPoint.size + 1, ...toPosition(...point), tags: {} };
    nodesByPoint.set(String(point), node);
    return node;
  }

  const ways = streets.map(({ points, tags }, id) => ({
    id,
    nodeIds: points.map((point) => getNode(point).id),
    tags: { highway: 'residential', ...tags },
  }));
  for (const { point, tags } of nodes) getNode(point).tags = tags;
  const relations = restrictions.map(({ tags, from, via, to }, id): OsmRelation => {
    const viaMembers: OsmRelation['members'] =
      'point' in via
        ? [{ type: 'node', role: 'via', ref: getNode(via.point).id }]
        : via.streets.map((ref) => ({ type: 'way', role: 'via', ref }));
    return {
      id,
      tags: { type: 'restriction', ...tags },
      members: [{ type: 'way', role: 'from', ref: from }, ...viaMembers, { type: 'way', role: 'to', ref: to }],
    };
  });
  return createOsmData({ nodes: [...nodesByPoint.values()], ways, relations });
}

/** Shortens a street to one line: `createStreet({ name: 'Weg' }, [0, 0], [100, 0])`. */
export function createStreet(tags: OsmTags, ...points: MapPoint[]): StreetSpec {
  return { tags, points };
}
