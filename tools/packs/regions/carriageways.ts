import { type Coordinates, getDistanceMeters } from '@/models/maps/coordinates';
import { type KilometreMarker, parseMotorwayName } from '@/models/regions/motorway';
import { findNearestPathPosition } from '@/models/regions/path-geometry';

import type { OsmData, OsmWay } from '../osm/osm-data';
import { parseKilometre } from '../sources/read-kilometre-points';

interface DestinationSign extends Coordinates {
  destinations: string[];
}

/** Consecutive one-way ways of a motorway, in the direction of travel. */
export interface Carriageway {
  road: string;
  path: Coordinates[];
  signs: DestinationSign[];
}

const MAX_MILESTONE_DISTANCE_METERS = 30;

function splitValues(tag = ''): string[] {
  return tag
    .split(';')
    .map((value) => value.trim())
    .filter(Boolean);
}

export function getMotorwayNames({ tags }: OsmWay): string[] {
  return tags.highway === 'motorway' ? splitValues(tags.ref).flatMap((ref) => parseMotorwayName(ref) ?? []) : [];
}

/** The leftmost lane leads straight on; the others may name exits. */
function getDestinations({ tags }: OsmWay): string[] {
  return splitValues(tags.destination ?? tags['destination:lanes']?.split('|')[0]);
}

function chainWays(ways: OsmWay[]): OsmWay[][] {
  const waysByFirstNode = new Map<number | undefined, OsmWay>(ways.map((way) => [way.nodeIds[0], way]));
  const successors = new Set(ways.map((way) => waysByFirstNode.get(way.nodeIds.at(-1))));
  const visitedWays = new Set<OsmWay>();
  const chains: OsmWay[][] = [];
  // The ways after the true starts matter only for a closed ring.
  for (const start of [...ways.filter((way) => !successors.has(way)), ...ways]) {
    const chain: OsmWay[] = [];
    let way: OsmWay | undefined = start;
    for (; way && !visitedWays.has(way); way = waysByFirstNode.get(way.nodeIds.at(-1))) {
      visitedWays.add(way);
      chain.push(way);
    }
    chains.push(chain);
  }
  return chains;
}

export function findCarriageways(osm: OsmData): Carriageway[] {
  const ways = osm.ways
    .filter((way) => getMotorwayNames(way).length > 0)
    .map((way) => (way.tags.oneway === '-1' ? { ...way, nodeIds: way.nodeIds.toReversed() } : way));
  return [...new Set(ways.flatMap(getMotorwayNames))]
    .flatMap((road) =>
      chainWays(ways.filter((way) => getMotorwayNames(way).includes(road))).map((chain) => ({
        road,
        path: chain.flatMap((way, index) => osm.getWayCoordinates(way).slice(index === 0 ? 0 : 1)),
        signs: chain.flatMap((way) => {
          const [start] = osm.getWayCoordinates(way);
          return start ? { ...start, destinations: getDestinations(way) } : [];
        }),
      })),
    )
    .filter(({ path }) => path.length > 1);
}

export function getDistanceToCarriageway(point: Coordinates, { path }: Carriageway): number {
  return getDistanceMeters(point, findNearestPathPosition(path, point).point);
}

/** OSM milestones rarely name their road, so each is assigned to the nearest carriageway. */
export function findMilestones(osm: OsmData, carriageways: Carriageway[]): KilometreMarker[] {
  return osm.nodes.flatMap(({ lat, lng, tags }) => {
    const kilometre = tags.highway === 'milestone' ? parseKilometre(tags.distance ?? '') : null;
    if (kilometre === null) {
      return [];
    }
    const [nearest] = carriageways
      .map((carriageway) => ({ road: carriageway.road, meters: getDistanceToCarriageway({ lat, lng }, carriageway) }))
      .filter(({ meters }) => meters <= MAX_MILESTONE_DISTANCE_METERS)
      .sort((first, second) => first.meters - second.meters);
    return nearest ? { road: nearest.road, kilometre, lat, lng } : [];
  });
}
