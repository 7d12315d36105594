// Checks of a computed path that share no code with the router, for property tests and runs on real data.
import FlatQueue from 'flatqueue';

import { getEdge, isForwardArc } from '@/models/navigation/network/street-network';
import type { PathEndpoint } from '@/models/navigation/routing/find-path';
import type { TurnGraph } from '@/models/navigation/routing/turn-graph';

import type { OsmData, OsmRelation } from '../osm/osm-data';
import type { SourceEdge } from './split-ways';
import { getCarRestriction, getMemberIds } from './turn-restrictions';

/** An uninterrupted drive along one OSM way in one direction. */
interface WayVisit {
  wayId: number;
  isForward: boolean;
  startNodeId: number;
  endNodeId: number;
}

function listWayVisits(edges: readonly SourceEdge[], arcs: readonly number[]): WayVisit[] {
  const visits: WayVisit[] = [];
  for (const arc of arcs) {
    const edge = edges[getEdge(arc)];
    const isForward = isForwardArc(arc);
    const [startNodeId, endNodeId] = isForward
      ? [edge.startNodeId, edge.endNodeId]
      : [edge.endNodeId, edge.startNodeId];
    const previous = visits.at(-1);
    if (previous?.wayId === edge.wayId && previous.isForward === isForward) previous.endNodeId = endNodeId;
    else visits.push({ wayId: edge.wayId, isForward, startNodeId, endNodeId });
  }
  return visits;
}

function isAgainstOneWay(osm: OsmData, { wayId, isForward }: WayVisit): boolean {
  const { oneway, junction, highway } = osm.getWay(wayId)?.tags ?? {};
  const isOneWay = oneway === 'yes' || (oneway === undefined && (junction === 'roundabout' || highway === 'motorway'));
  return isForward ? oneway === '-1' : isOneWay;
}

/** Returns true if the drive that starts with `visits[0]` breaks `relation`. */
function breaksRestriction(osm: OsmData, relation: OsmRelation, visits: WayVisit[]): boolean {
  const [viaNodeId] = getMemberIds(relation, 'via', 'node');
  const wayIds = [...getMemberIds(relation, 'from', 'way').slice(0, 1), ...getMemberIds(relation, 'via', 'way')];
  const isEntered = wayIds.length > 0 && wayIds.every((wayId, index) => visits[index]?.wayId === wayId);
  const next = visits.at(wayIds.length);
  if (!isEntered || next === undefined) return false;
  if (viaNodeId === undefined ? wayIds.length === 1 : visits[0].endNodeId !== viaNodeId) return false;

  const toWayIds = getMemberIds(relation, 'to', 'way');
  if (getCarRestriction(relation)?.startsWith('no_')) return toWayIds.includes(next.wayId);
  const isToWayAtJunction = toWayIds.some((wayId) => osm.getWay(wayId)?.nodeIds.includes(next.startNodeId));
  return isToWayAtJunction && !toWayIds.includes(next.wayId);
}

/** Returns a description of each one-way street and turn restriction of `osm` that `arcs` break. */
export function findViolations(osm: OsmData, edges: readonly SourceEdge[], arcs: readonly number[]): string[] {
  const visits = listWayVisits(edges, arcs);
  const visitedWayIds = new Set(visits.map(({ wayId }) => wayId));
  const brokenRelations = osm.relations
    .filter((relation) => /^(no|only)_/.test(getCarRestriction(relation) ?? ''))
    .filter((relation) => relation.members.some(({ role, ref }) => role === 'from' && visitedWayIds.has(ref)))
    .filter((relation) => visits.some((_, index) => breaksRestriction(osm, relation, visits.slice(index))));
  return [
    ...visits.filter((visit) => isAgainstOneWay(osm, visit)).map(({ wayId }) => `one-way street: way ${wayId}`),
    ...brokenRelations.map(({ id }) => `turn restriction: relation ${id}`),
  ];
}

/** Returns the cost of the cheapest path by plain Dijkstra over all states; Infinity if there is none. */
export function computeReferenceCost(turns: TurnGraph, origins: PathEndpoint[], destinations: PathEndpoint[]): number {
  const getPartialCost = ({ arc, fraction }: PathEndpoint) => Math.round(turns.arcCosts[arc] * fraction);
  const costs = new Float64Array(turns.stateArcs.length).fill(Infinity);
  const queue = new FlatQueue<number>();
  function relaxTurns(state: number, cost: number) {
    for (let turn = turns.turnOffsets[state]; turn < turns.turnOffsets[state + 1]; turn += 1) {
      const target = turns.turnTargets[turn];
      if (cost + turns.turnCosts[turn] >= costs[target]) continue;
      costs[target] = cost + turns.turnCosts[turn];
      queue.push(target, costs[target]);
    }
  }
  for (const origin of origins) relaxTurns(origin.arc, origin.penalty - getPartialCost(origin));
  for (let state = queue.pop(); state !== undefined; state = queue.pop()) relaxTurns(state, costs[state]);

  const totals = destinations.flatMap((destination) => {
    const directCosts = origins
      .filter(({ arc, fraction }) => arc === destination.arc && fraction <= destination.fraction)
      .map((origin) => origin.penalty - getPartialCost(origin));
    const searchedCosts = costs.filter((_, state) => turns.stateArcs[state] === destination.arc);
    return [...directCosts, ...searchedCosts].map((cost) => cost + getPartialCost(destination) + destination.penalty);
  });
  return Math.min(...totals);
}
