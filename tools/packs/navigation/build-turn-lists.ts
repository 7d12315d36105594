import {
  getEdge,
  getEdgeSeconds,
  getFollowingArcs,
  isArcPermitted,
  type StreetNetwork,
} from '@/models/navigation/network/street-network';
import {
  COST_PER_SECOND,
  getTurnSeconds,
  type TurnGraph,
  type TurnLists,
} from '@/models/navigation/routing/turn-graph';

import { getListOffsets } from './build-network';
import type { SourceEdge } from './split-ways';

export interface Turn {
  target: number;
  cost: number;
}

export function packTurnLists(turnsByState: Turn[][]): TurnLists {
  const turns = turnsByState.flat();
  return {
    turnOffsets: getListOffsets(turnsByState),
    turnTargets: Uint32Array.from(turns, (turn) => turn.target),
    turnCosts: Uint32Array.from(turns, (turn) => turn.cost),
  };
}

/**
 * Builds the states and their turns. A state remembers the longest run of recent arcs that begins one of
 * `forbiddenSequences`, as in Aho-Corasick matching, so a restriction may span any number of junctions.
 */
export function buildTurnLists(
  network: StreetNetwork,
  edges: readonly SourceEdge[],
  forbiddenSequences: number[][],
): TurnLists & Pick<TurnGraph, 'arcCosts' | 'stateArcs'> {
  const arcCosts = network.arcEndNodes.map((_, arc) => {
    const edge = getEdge(arc);
    return Math.max(1, Math.round(getEdgeSeconds(network, edge) * edges[edge].profile.costFactor * COST_PER_SECOND));
  });

  const forbiddenKeys = new Set(forbiddenSequences.map(String));
  const histories = Array.from(arcCosts, (_, arc) => [arc]);
  const statesByHistory = new Map<string, number>();
  for (const sequence of forbiddenSequences) {
    for (let length = 2; length < sequence.length; length += 1) {
      const history = sequence.slice(0, length);
      if (!statesByHistory.has(String(history))) statesByHistory.set(String(history), histories.push(history) - 1);
    }
  }

  function findTurns(history: number[]): Turn[] {
    const fromArc = history[history.length - 1];
    if (!isArcPermitted(network, fromArc)) return [];
    return getFollowingArcs(network, fromArc).flatMap((toArc) => {
      const suffixKeys = history.map((_, index) => String([...history.slice(index), toArc]));
      if (!isArcPermitted(network, toArc) || suffixKeys.some((key) => forbiddenKeys.has(key))) return [];
      const target = suffixKeys.map((key) => statesByHistory.get(key)).find((state) => state !== undefined) ?? toArc;
      return { target, cost: arcCosts[fromArc] + getTurnSeconds(network, fromArc, toArc) * COST_PER_SECOND };
    });
  }

  return {
    arcCosts,
    stateArcs: Uint32Array.from(histories, (history) => history[history.length - 1]),
    ...packTurnLists(histories.map(findTurns)),
  };
}
