import FlatQueue from 'flatqueue';

import type { TurnGraph, TurnLists } from '@/models/navigation/routing/turn-graph';

import { packTurnLists, type Turn } from './build-turn-lists';

const LANDMARK_COUNT = 12;

/** Capping a cost to 16 bits weakens its bound beyond 109 minutes but keeps it valid. */
const MAX_LANDMARK_COST = 0xffff;

/** The number of evenly spaced states from which the largest strongly connected component is searched. */
const COMPONENT_SEED_COUNT = 16;

function reverseTurns({ turnOffsets, turnTargets, turnCosts }: TurnLists): TurnLists {
  const turnsByState = Array.from({ length: turnOffsets.length - 1 }, (): Turn[] => []);
  turnsByState.forEach((_, state) => {
    for (let turn = turnOffsets[state]; turn < turnOffsets[state + 1]; turn += 1) {
      turnsByState[turnTargets[turn]].push({ target: state, cost: turnCosts[turn] });
    }
  });
  return packTurnLists(turnsByState);
}

/** Returns the cost from `source` to every state (Dijkstra); Infinity where there is no path. */
function computeCosts({ turnOffsets, turnTargets, turnCosts }: TurnLists, source: number): Float64Array {
  const costs = new Float64Array(turnOffsets.length - 1).fill(Infinity);
  const queue = new FlatQueue<number>();
  costs[source] = 0;
  queue.push(source, 0);
  for (let state = queue.pop(); state !== undefined; state = queue.pop()) {
    for (let turn = turnOffsets[state]; turn < turnOffsets[state + 1]; turn += 1) {
      const cost = costs[state] + turnCosts[turn];
      if (cost >= costs[turnTargets[turn]]) continue;
      costs[turnTargets[turn]] = cost;
      queue.push(turnTargets[turn], cost);
    }
  }
  return costs;
}

function findLargestComponent(forward: TurnLists, backward: TurnLists): number[] {
  const allStates = Array.from({ length: forward.turnOffsets.length - 1 }, (_, state) => state);
  const seeds = allStates.filter((state) => forward.turnOffsets[state] < forward.turnOffsets[state + 1]);
  const step = Math.ceil(seeds.length / COMPONENT_SEED_COUNT);
  let largest = [0];
  for (let index = 0; index < seeds.length && largest.length <= seeds.length / 2; index += step) {
    const [costsFrom, costsTo] = [forward, backward].map((turns) => computeCosts(turns, seeds[index]));
    const component = allStates.filter((state) => costsFrom[state] + costsTo[state] < Infinity);
    if (component.length > largest.length) largest = component;
  }
  return largest;
}

interface Landmarks extends Pick<TurnGraph, 'landmarkPotentials'> {
  connectedStates: number[];
}

/** Places each landmark at the connected state that is farthest from the landmarks before it. */
export function computeLandmarks(forward: TurnLists): Landmarks {
  const backward = reverseTurns(forward);
  const connectedStates = findLargestComponent(forward, backward);
  const stateCount = forward.turnOffsets.length - 1;
  const landmarkPotentials = new Uint16Array(2 * LANDMARK_COUNT * stateCount);
  const capCost = (cost: number) => Math.min(cost, MAX_LANDMARK_COST);

  let separations = computeCosts(forward, connectedStates[0]);
  for (let index = 0; index < LANDMARK_COUNT; index += 1) {
    const landmark = connectedStates.reduce((best, state) => (separations[state] > separations[best] ? state : best));
    const costsFrom = computeCosts(forward, landmark);
    const negatedCostsFrom = costsFrom.map((cost) => MAX_LANDMARK_COST - capCost(cost));
    landmarkPotentials.set(computeCosts(backward, landmark).map(capCost), 2 * index * stateCount);
    landmarkPotentials.set(negatedCostsFrom, (2 * index + 1) * stateCount);
    separations = index === 0 ? costsFrom : separations.map((cost, state) => Math.min(cost, costsFrom[state]));
  }
  return { landmarkPotentials, connectedStates };
}
