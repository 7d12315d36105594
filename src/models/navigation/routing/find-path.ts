import FlatQueue from 'flatqueue';

import { createLandmarkHeuristic, type SearchTarget } from './landmark-bound';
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

/** The largest value that JavaScript engines hold without allocating a number. */
const UNREACHED_COST = 2 ** 30 - 1;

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

/** Returns a target for each state on the arc of a destination, including the copies inside restrictions. */
function listTargets(turns: TurnGraph, destinations: PathEndpoint[]): (SearchTarget & { destination: PathEndpoint })[] {
  return destinations.flatMap((destination) => {
    const finalCost = getPartialCost(turns, destination) + destination.penalty;
    const targets = [];
    let state = destination.arc;
    while (state !== -1) {
      targets.push({ state, finalCost, destination });
      state = turns.stateArcs.indexOf(destination.arc, Math.max(state + 1, turns.arcCosts.length));
    }
    return targets;
  });
}

/** Returns the cheapest path from any of `origins` to any of `destinations` (A*), or null if there is none. */
export function findPath(turns: TurnGraph, origins: PathEndpoint[], destinations: PathEndpoint[]): Path | null {
  const { turnOffsets, turnTargets, turnCosts, stateArcs } = turns;
  const targets = listTargets(turns, destinations);
  const targetsByState = new Map(targets.map((target) => [target.state, target]));
  const estimateCost = createLandmarkHeuristic(turns, origins[0].arc, targets);
  const costs = new Int32Array(stateArcs.length).fill(UNREACHED_COST);
  // A negative value refers to an origin: -1 is origins[0], -2 is origins[1].
  const predecessors = new Int32Array(stateArcs.length);
  const isSettled = new Uint8Array(stateArcs.length);
  const queue = new FlatQueue<number>();
  // Most turns leave the estimated total unchanged. Their states are next in order, so they bypass the queue.
  const tiedStates: number[] = [];

  function relaxTurns(state: number, cost: number, predecessor: number, total: number) {
    for (let turn = turnOffsets[state], end = turnOffsets[state + 1]; turn < end; turn += 1) {
      const nextState = turnTargets[turn];
      const nextCost = cost + turnCosts[turn];
      if (nextCost >= costs[nextState]) continue;
      costs[nextState] = nextCost;
      predecessors[nextState] = predecessor;
      const nextTotal = nextCost + estimateCost(nextState);
      if (nextTotal === total) tiedStates.push(nextState);
      else queue.push(nextState, nextTotal);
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
    relaxTurns(origin.arc, origin.penalty - getPartialCost(turns, origin), -1 - index, UNREACHED_COST),
  );

  let best = findPathWithinArc(turns, origins, destinations);
  let total = queue.peekValue();
  while (total !== undefined && (best === null || total < best.cost)) {
    for (let state = queue.pop(); state !== undefined; state = tiedStates.pop()) {
      if (isSettled[state] === 1) continue;
      isSettled[state] = 1;
      const target = targetsByState.get(state);
      if (target !== undefined) {
        const cost = costs[state] + target.finalCost;
        if (best === null || cost < best.cost) best = tracePath(state, target.destination, cost);
      }
      relaxTurns(state, costs[state], state, total);
    }
    total = queue.peekValue();
  }
  return best;
}
