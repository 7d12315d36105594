import {
  getFollowingArcs,
  getOppositeArc,
  getTurnAngle,
  type NetworkArrays,
  type StreetNetwork,
} from '../network/street-network';

/** The permitted turns between states, as adjacency lists. */
export interface TurnLists {
  turnOffsets: Uint32Array;
  turnTargets: Uint32Array;
  /** The cost from the start of the source state's arc to the start of the target state's arc. */
  turnCosts: Uint32Array;
}

/**
 * The graph that the router searches. A state is an arc; state `i` is arc `i` for all arcs. The states after those
 * are copies of arcs inside a restriction that spans several junctions, and permit fewer turns.
 * Costs are tenths of a second, weighted in favour of main roads.
 */
export interface TurnGraph extends TurnLists {
  arcCosts: Uint32Array;
  stateArcs: Uint32Array;
  /**
   * Rows with one value for each state, such that `row[from] - row[to]` never exceeds the cost between two states.
   * Each landmark gives two rows: the costs to it, and the negated costs from it.
   */
  landmarkPotentials: Uint16Array;
}

export interface RoadGraph {
  network: StreetNetwork;
  turns: TurnGraph;
}

export const COST_PER_SECOND = 10;
export const U_TURN_SECONDS = 45;

export function getTurnSeconds(network: NetworkArrays, fromArc: number, toArc: number): number {
  if (toArc === getOppositeArc(fromArc)) return U_TURN_SECONDS;
  if (getFollowingArcs(network, fromArc).length <= 2) return 0;
  const angle = getTurnAngle(network, fromArc, toArc);
  if (Math.abs(angle) < 35) return 0;
  if (Math.abs(angle) > 135) return 15;
  // A left turn crosses the oncoming traffic.
  return angle > 0 ? 4 : 8;
}
