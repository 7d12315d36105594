import type { TurnGraph } from './turn-graph';

export interface SearchTarget {
  state: number;
  /** The cost from the start of the state's arc to the destination. */
  finalCost: number;
}

/**
 * Returns a consistent A* heuristic for the cost from a state to the nearest of `targets` (ALT). It uses the six rows
 * of potentials that give the best bounds at `originState`; further rows cost more time than they save.
 */
export function createLandmarkHeuristic(
  { landmarkPotentials, stateArcs }: TurnGraph,
  originState: number,
  targets: readonly SearchTarget[],
): (state: number) => number {
  const bounds: { row: Uint16Array; offset: number; originBound: number }[] = [];
  for (let start = 0; start < landmarkPotentials.length; start += stateArcs.length) {
    const row = landmarkPotentials.subarray(start, start + stateArcs.length);
    const offset = Math.max(...targets.map(({ state, finalCost }) => row[state] - finalCost));
    bounds.push({ row, offset, originBound: row[originState] - offset });
  }
  bounds.sort((first, second) => second.originBound - first.originBound);

  // Written out, because a loop here doubles the time of a search on an engine without a JIT.
  const [row0, row1, row2, row3, row4, row5] = bounds.map(({ row }) => row);
  const [offset0, offset1, offset2, offset3, offset4, offset5] = bounds.map(({ offset }) => offset);
  return (state) =>
    Math.max(
      row0[state] - offset0,
      row1[state] - offset1,
      row2[state] - offset2,
      row3[state] - offset3,
      row4[state] - offset4,
      row5[state] - offset5,
    );
}
