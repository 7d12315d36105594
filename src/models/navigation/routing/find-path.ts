import FlatQueue from 'flatqueue';

import { createLandmarkHeuristic } from './landmark-bound';
import type { TurnGraph } from './turn-graph';

/** A point on an arc at which a path may start or end. */
export interface PathEndpoint {
  arc: number;
  /** The share of the arc's length before the point. */
  fraction: number;
  /** Added to the cost of a path that uses this endpoint. */
  penalty: number;
}

export interface Path {
  arcs: number[];
  origin: PathEndpoint;
  destination: PathEndpoint;
  cost: number;
}

function getPartialCost(turns: TurnGraph, { arc, fraction }: PathEndpoint): number {
  return Math.round(turns.arcCosts[arc] * fraction);
}

function findPathWithinArc(turns: TurnGraph, origins: PathEndpoint[], destinations: PathEndpoint[]): Path | null {
  let best: Path | null = null;
  for (const origin of origins) {
    for (const destination of destinations) {
      if (origin.arc !== destination.arc || origin.fraction > destination.fraction) continue;
      const travelCost = getPartialCost(turns, destination) - getPartialCost(turns, origin);
      const cost = origin.penalty + travelCost + destination.penalty;
      if (best === null || cost < best.cost) best = { arcs: [origin.arc], origin, destination, cost };
    }
  }
  return best;
}

function mapStatesToDestinations(turns: TurnGraph, destinations: PathEndpoint[]): Map<number, PathEndpoint> {
  const destinationsByState = new Map<number, PathEndpoint>();
  for (const destination of destinations) {
    let state = destination.arc;
    while (state !== -1) {
      destinationsByState.set(state, destination);
      state = turns.stateArcs.indexOf(destination.arc, Math.max(state + 1, turns.arcCosts.length));
    }
  }
  return destinationsByState;
}

/** Returns the cheapest path from any of `origins` to any of `destinations` (A*), or null if there is none. */
export function findPath(turns: TurnGraph, origins: PathEndpoint[], destinations: PathEndpoint[]): Path | null {
  const { turnOffsets, turnTargets, turnCosts, stateArcs } = turns;
  const destinationsByState = mapStatesToDestinations(turns, destinations);
  const estimateCost = createLandmarkHeuristic(turns, origins[0].arc, [...destinationsByState.keys()]);
  const costs = new Int32Array(stateArcs.length).fill(0x7fffffff);
  // A negative value refers to an origin: -1 is origins[0], -2 is origins[1].
  const predecessors = new Int32Array(stateArcs.length);
  const isSettled = new Uint8Array(stateArcs.length);
  const queue = new FlatQueue<number>();

  function relaxTurns(state: number, cost: number, predecessor: number) {
    for (let turn = turnOffsets[state]; turn < turnOffsets[state + 1]; turn += 1) {
      const target = turnTargets[turn];
      const targetCost = cost + turnCosts[turn];
      if (targetCost >= costs[target]) continue;
      costs[target] = targetCost;
      predecessors[target] = predecessor;
      queue.push(target, targetCost + estimateCost(target));
    }
  }

  function tracePath(lastState: number, destination: PathEndpoint, cost: number): Path {
    const arcs: number[] = [];
    let state = lastState;
    for (; state >= 0; state = predecessors[state]) arcs.push(stateArcs[state]);
    const origin = origins[-1 - state];
    return { arcs: [origin.arc, ...arcs.reverse()], origin, destination, cost };
  }

  // Origin states stay unvisited, so that a path can loop back to a destination behind the origin.
  origins.forEach((origin, index) =>
    relaxTurns(origin.arc, origin.penalty - getPartialCost(turns, origin), -1 - index),
  );

  let best = findPathWithinArc(turns, origins, destinations);
  while ((queue.peekValue() ?? Infinity) < (best?.cost ?? Infinity)) {
    const state = queue.pop() as number;
    if (isSettled[state] === 1) continue;
    isSettled[state] = 1;
    const destination = destinationsByState.get(state);
    if (destination !== undefined) {
      const cost = costs[state] + getPartialCost(turns, destination) + destination.penalty;
      if (best === null || cost < best.cost) best = tracePath(state, destination, cost);
    }
    relaxTurns(state, costs[state], state);
  }
  return best;
}
