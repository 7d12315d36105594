import FlatQueue from 'flatqueue';

import type { Coordinates } from '@/models/maps/coordinates';

import { findBestCandidate } from '../network/edge-projection';
import {
  EdgeFlag,
  getEdge,
  hasEdgeFlag,
  isArcPermitted,
  isForwardArc,
  MICRODEGREES_PER_DEGREE,
  type StreetNetwork,
} from '../network/street-network';
import { ESCAPE_SPEEDS_KMH, type TravelMode } from './travel-mode';

export interface ReachQuery {
  center: Coordinates;
  mode: TravelMode;
  elapsedSeconds: number;
  /** The direction in which the person was seen moving; null if unknown. */
  headingDegrees: number | null;
}

/** The reachable part of an edge, as shares of its length. */
export interface ReachedSpan {
  edge: number;
  startFraction: number;
  endFraction: number;
}

/** Travel opposite to the observed direction takes this many times as long; sideways travel lies in between. */
const REVERSE_TIME_FACTOR = 2;
const MAX_SNAP_DISTANCE_METERS = 500;

export function getStraightLineMeters({ mode, elapsedSeconds }: ReachQuery): number {
  return (ESCAPE_SPEEDS_KMH[mode] / 3.6) * elapsedSeconds;
}

/** Returns the factor on the travel time of an arc, from the direction of the arc's end as seen from the centre. */
function createTimeFactor(network: StreetNetwork, { center, headingDegrees }: ReachQuery): (arc: number) => number {
  if (headingDegrees === null) return () => 1;
  const headingRadians = (headingDegrees * Math.PI) / 180;
  const [headingEast, headingNorth] = [Math.sin(headingRadians), Math.cos(headingRadians)];
  const lngScale = Math.cos((center.lat * Math.PI) / 180);
  const { edgePointOffsets } = network;
  return (arc) => {
    const edge = getEdge(arc);
    const pointIndex = 2 * (isForwardArc(arc) ? edgePointOffsets[edge + 1] - 1 : edgePointOffsets[edge]);
    const east = (network.points[pointIndex] - center.lng * MICRODEGREES_PER_DEGREE) * lngScale;
    const north = network.points[pointIndex + 1] - center.lat * MICRODEGREES_PER_DEGREE;
    const cosine = (east * headingEast + north * headingNorth) / (Math.hypot(east, north) || 1);
    return 1 + ((REVERSE_TIME_FACTOR - 1) * (1 - cosine)) / 2;
  };
}

/** Returns the parts of `network` within the travel time (Dijkstra), or null if no way is near the centre. */
export function findReachedSpans(network: StreetNetwork, query: ReachQuery): ReachedSpan[] | null {
  const { elapsedSeconds, mode } = query;
  const start = findBestCandidate(
    network,
    query.center,
    (edge) => !hasEdgeFlag(network, edge, EdgeFlag.tunnel),
    (projection) => ({ ...projection, scoreMeters: projection.distanceMeters }),
  );
  if (start === null || start.distanceMeters > MAX_SNAP_DISTANCE_METERS) return null;

  const { nodeArcOffsets, nodeArcs, arcEndNodes, edgeLengthsMeters, edgeSpeedsKmh } = network;
  const getTimeFactor = createTimeFactor(network, query);
  const nodeSeconds = new Float64Array(nodeArcOffsets.length - 1).fill(Infinity);
  const isEdgeComplete = new Uint8Array(edgeLengthsMeters.length);
  const queue = new FlatQueue<number>();
  const spans: ReachedSpan[] = [];

  function travelArc(arc: number, fromFraction: number, departureSeconds: number) {
    const edge = getEdge(arc);
    // A completed edge was entered from this arc's end node, which therefore has an earlier time.
    if (isEdgeComplete[edge] === 1 || !isArcPermitted(network, arc)) return;
    const speedKmh = mode === 'foot' ? ESCAPE_SPEEDS_KMH.foot : edgeSpeedsKmh[edge];
    const arcSeconds = ((edgeLengthsMeters[edge] * 3.6) / speedKmh) * getTimeFactor(arc);
    const arrivalSeconds = departureSeconds + arcSeconds * (1 - fromFraction);
    const isEndReached = arrivalSeconds <= elapsedSeconds;
    const toFraction = isEndReached ? 1 : fromFraction + (elapsedSeconds - departureSeconds) / arcSeconds;
    spans.push(
      isForwardArc(arc)
        ? { edge, startFraction: fromFraction, endFraction: toFraction }
        : { edge, startFraction: 1 - toFraction, endFraction: 1 - fromFraction },
    );
    if (!isEndReached) return;
    if (fromFraction === 0) isEdgeComplete[edge] = 1;
    if (arrivalSeconds < nodeSeconds[arcEndNodes[arc]]) {
      nodeSeconds[arcEndNodes[arc]] = arrivalSeconds;
      queue.push(arcEndNodes[arc], arrivalSeconds);
    }
  }

  travelArc(2 * start.edge, start.fraction, 0);
  travelArc(2 * start.edge + 1, 1 - start.fraction, 0);
  for (let seconds = queue.peekValue(); seconds !== undefined; seconds = queue.peekValue()) {
    const node = queue.pop() as number;
    if (seconds > nodeSeconds[node]) continue;
    for (let index = nodeArcOffsets[node]; index < nodeArcOffsets[node + 1]; index += 1) {
      travelArc(nodeArcs[index], 0, seconds);
    }
  }
  return spans;
}
