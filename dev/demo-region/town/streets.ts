import type { OsmDraft, Point, Tags } from '../osm-draft';
import {
  getLength,
  getOval,
  getPointAlong,
  getRange,
  insetRectangle,
  isInsideRectangle,
  type Random,
  subdividePath,
} from '../plane';
import {
  COLUMNS,
  getJunctionPoint,
  type Junction,
  MAIN_STREETS,
  ROUNDABOUT,
  ROWS,
  SITES,
  SOUTH_BANK_ROW,
  type StreetPlan,
} from './plan';
import { getStreetName } from './street-names';

export interface Street {
  path: Point[];
  tags: Tags;
}

type Edge = readonly [Junction, Junction];

const ROUNDABOUT_RADIUS_METERS = 22;
const REMOVED_EDGE_SHARE = 0.3;
const BRIDGE_RAMP_METERS = 70;

const getEdgeKey = (edge: Edge) => edge.map(String).sort().join(' ');
const getEdges = (junctions: Junction[]) => junctions.slice(1).map((to, index): Edge => [junctions[index], to]);
const crossesRiver = ([from, to]: Edge) => from[1] !== to[1] && Math.min(from[1], to[1]) === SOUTH_BANK_ROW;

function crossesSite([from, to]: Edge): boolean {
  const middle: Point = [(COLUMNS[from[0]] + COLUMNS[to[0]]) / 2, (ROWS[from[1]] + ROWS[to[1]]) / 2];
  return SITES.some(({ block }) => isInsideRectangle(middle, insetRectangle(block, 1)));
}

function getLatticeLines(): Edge[][] {
  const columns = getRange(0, COLUMNS.length - 1);
  const rows = getRange(0, ROWS.length - 1);
  return [
    ...rows.map((row) => getEdges(columns.map((column) => [column, row]))),
    ...columns.map((column) => getEdges(rows.map((row) => [column, row]))),
  ];
}

/** Returns the keys of the residential edges. An edge is removed only between two crossroads, so none is cut off. */
function chooseResidentialEdges(random: Random): Set<string> {
  const mainEdges = MAIN_STREETS.flatMap(({ junctions }) => getEdges(junctions));
  const mainKeys = new Set(mainEdges.map(getEdgeKey));
  const candidates = getLatticeLines()
    .flat()
    .filter((edge) => !mainKeys.has(getEdgeKey(edge)) && !crossesRiver(edge) && !crossesSite(edge));
  const degrees = new Map<string, number>();
  const changeDegrees = (edge: Edge, change: number) =>
    edge.map(String).forEach((key) => degrees.set(key, (degrees.get(key) ?? 0) + change));
  [...mainEdges, ...candidates].forEach((edge) => changeDegrees(edge, 1));

  const keys = new Set<string>();
  for (const edge of candidates) {
    if (random() < REMOVED_EDGE_SHARE && edge.every((junction) => (degrees.get(String(junction)) ?? 0) >= 4)) {
      changeDegrees(edge, -1);
    } else {
      keys.add(getEdgeKey(edge));
    }
  }
  return keys;
}

/** Makes one street of each unbroken run of residential edges. */
function planResidentialStreets(random: Random): StreetPlan[] {
  const keys = chooseResidentialEdges(random);
  const runs: Junction[][] = [];
  for (const line of getLatticeLines()) {
    let run: Junction[] = [];
    for (const edge of line) {
      if (!keys.has(getEdgeKey(edge))) {
        run = [];
      } else if (run.length === 0 || run.length > 6) {
        run = [...edge];
        runs.push(run);
      } else {
        run.push(edge[1]);
      }
    }
  }
  return runs.map((junctions, index) => ({
    junctions,
    tags: { highway: 'residential', name: getStreetName(index), maxspeed: '30' },
  }));
}

function getRoundaboutRing(): Point[] {
  return getOval(getJunctionPoint(ROUNDABOUT), ROUNDABOUT_RADIUS_METERS, ROUNDABOUT_RADIUS_METERS);
}

/** Returns the junction points; a street that ends at the roundabout ends on its ring. */
function getStreetPath(junctions: Junction[]): Point[] {
  return junctions.map((junction, index) => {
    if (String(junction) !== String(ROUNDABOUT)) {
      return getJunctionPoint(junction);
    }
    const neighbour = getJunctionPoint(junctions[index === 0 ? 1 : index - 1]);
    return getRoundaboutRing().sort((first, second) => getLength(first, neighbour) - getLength(second, neighbour))[0];
  });
}

/** Returns the ends of the bridge between two junctions on opposite banks. */
export function getBridgeEnds(from: Point, to: Point): [Point, Point] {
  return [getPointAlong(from, to, BRIDGE_RAMP_METERS), getPointAlong(to, from, BRIDGE_RAMP_METERS)];
}

function addStreetWays(osm: OsmDraft, { junctions, tags }: StreetPlan): void {
  const path = getStreetPath(junctions);
  getEdges(junctions).forEach((edge, index) => {
    const [from, to] = [path[index], path[index + 1]];
    if (crossesRiver(edge)) {
      const bridge = getBridgeEnds(from, to);
      osm.addWay([from, bridge[0]], tags);
      osm.addWay(bridge, { ...tags, bridge: 'yes', layer: '1' });
      osm.addWay([bridge[1], to], tags);
    } else {
      osm.addWay(subdividePath([from, to]), tags);
    }
  });
}

export function addStreets(osm: OsmDraft, random: Random): Street[] {
  const plans = [...MAIN_STREETS, ...planResidentialStreets(random)];
  plans.forEach((plan) => addStreetWays(osm, plan));
  osm.addArea(getRoundaboutRing(), { highway: 'primary', junction: 'roundabout', name: 'Lindenplatz', maxspeed: '30' });
  return plans.map(({ junctions, tags }) => ({ path: getStreetPath(junctions), tags }));
}
