import { groupBy } from '@/lib/group-by';

import type { OsmData, OsmWay } from '../osm/osm-data';
import { type Junction, type Road, UNKNOWN_LOCALITY } from './address-data';
import type { LocalityCompleter } from './complete-locality';
import { getCentroid } from './point-index';
import { readTag } from './tagged-points';

const DRIVABLE_HIGHWAYS =
  /^((trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|service|road|pedestrian)$/;
const OTHER_HIGHWAYS = /^(track|path|footway|cycleway|bridleway|steps)$/;

function readRoad(osm: OsmData, way: OsmWay): Road | null {
  const highway = way.tags.highway ?? '';
  const isDrivable = DRIVABLE_HIGHWAYS.test(highway);
  const isSquare = way.tags.place === 'square';
  if (!isDrivable && !isSquare && !OTHER_HIGHWAYS.test(highway)) {
    return null;
  }
  // Outside towns, a road is known by its number, such as "B 26". The `ref` of a path is the mark of a trail.
  const street = readTag(way.tags, 'name') || (isDrivable ? readTag(way.tags, 'ref').split(';')[0] : '');
  const path = osm.getWayCoordinates(way);
  if (street === '' || path.length < 2) {
    return null;
  }
  const middle = path.length === 2 ? getCentroid(path) : path[Math.floor(path.length / 2)];
  return { ...UNKNOWN_LOCALITY, lat: middle.lat, lng: middle.lng, street, path, isDrivable };
}

/** Maps the nodes of each roundabout to one of them, so that the streets that enter it meet in one junction. */
function mergeRoundabouts(osm: OsmData): Map<number, number> {
  const representatives = new Map<number, number>();
  const rings = new Map<number, number[]>();
  for (const way of osm.ways.filter(({ tags }) => tags.junction === 'roundabout' && tags.name === undefined)) {
    const nodeIds = way.nodeIds.flatMap((nodeId) => rings.get(representatives.get(nodeId) ?? nodeId) ?? [nodeId]);
    rings.set(nodeIds[0], [...new Set(nodeIds)]);
    nodeIds.forEach((nodeId) => representatives.set(nodeId, nodeIds[0]));
  }
  return representatives;
}

/** Returns the named roads, and the nodes that roads of different names share. A bridge shares no node with the road below. */
export function readRoads(osm: OsmData, completeLocality: LocalityCompleter): { roads: Road[]; junctions: Junction[] } {
  const roadWays = osm.ways.flatMap((way) => {
    const road = readRoad(osm, way);
    return road ? [{ way, road: completeLocality(road) }] : [];
  });
  const roundabouts = mergeRoundabouts(osm);
  const visits = roadWays.flatMap(({ way, road }) => way.nodeIds.map((nodeId) => ({ nodeId, road })));
  const junctions = [...groupBy(visits, ({ nodeId }) => roundabouts.get(nodeId) ?? nodeId).values()].flatMap(
    (group) => {
      if (group.every(({ road }) => road.street === group[0].road.street)) {
        return [];
      }
      const points = group.map(({ nodeId }) => osm.getCoordinates(nodeId)).filter((point) => point !== undefined);
      const roads = group.map(({ road }) => road);
      return points.length > 0 ? [completeLocality({ ...UNKNOWN_LOCALITY, ...getCentroid(points), roads })] : [];
    },
  );
  return { roads: roadWays.map(({ road }) => road), junctions };
}
