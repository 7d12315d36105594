import { MAX_LANDMARK_COST, type TurnGraph } from './turn-graph';

/** Evaluating more landmarks for each state costs more time than the tighter bound saves. */
const ACTIVE_LANDMARK_COUNT = 3;

interface LandmarkBound {
  costsFrom: Uint16Array;
  costsTo: Uint16Array;
  minCostFromLandmarkToTargets: number;
  maxCostFromTargetsToLandmark: number;
}

function getLowerBound(bounds: readonly LandmarkBound[], state: number): number {
  let lowerBound = 0;
  for (let index = 0; index < bounds.length; index += 1) {
    const bound = bounds[index];
    const costBehind = bound.minCostFromLandmarkToTargets - bound.costsFrom[state];
    const costAhead = bound.costsTo[state] - bound.maxCostFromTargetsToLandmark;
    if (costBehind > lowerBound) lowerBound = costBehind;
    if (costAhead > lowerBound) lowerBound = costAhead;
  }
  return lowerBound;
}

/**
 * Returns a consistent A* heuristic for the cost from a state to the nearest of `targetStates`. It applies the
 * triangle inequality (ALT) to the landmarks that give the best bounds at `originState`.
 */
export function createLandmarkHeuristic(
  turns: TurnGraph,
  originState: number,
  targetStates: readonly number[],
): (state: number) => number {
  const stateCount = turns.stateArcs.length;
  const bounds: LandmarkBound[] = [];
  for (let offset = 0; offset < turns.costsFromLandmarks.length; offset += stateCount) {
    const costsFrom = turns.costsFromLandmarks.subarray(offset, offset + stateCount);
    const costsTo = turns.costsToLandmarks.subarray(offset, offset + stateCount);
    bounds.push({
      costsFrom,
      costsTo,
      minCostFromLandmarkToTargets: Math.min(MAX_LANDMARK_COST, ...targetStates.map((state) => costsFrom[state])),
      maxCostFromTargetsToLandmark: Math.max(0, ...targetStates.map((state) => costsTo[state])),
    });
  }
  const activeBounds = bounds
    .sort((first, second) => getLowerBound([second], originState) - getLowerBound([first], originState))
    .slice(0, ACTIVE_LANDMARK_COUNT);
  return (state) => getLowerBound(activeBounds, state);
}
