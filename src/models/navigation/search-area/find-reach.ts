import FlatQueue from 'flatqueue';

import type { Coordinates } from '@/models/maps/coordinates';

import { findBestCandidate } from '../network/edge-projection';
import {
  EdgeFlag,
  getEdge,
  hasEdgeFlag,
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

export interface Reach {
  /** The edges that can be travelled from end to end. */
  completeEdges: number[];
  partialSpans: ReachedSpan[];
}

/** Travel opposite to the observed direction takes this many times as long; sideways travel lies in between. */
const REVERSE_TIME_FACTOR = 2;
const MAX_SNAP_DISTANCE_METERS = 500;
/** The time for one metre at 1 km/h. */
const MS_PER_METER_AT_1_KMH = 3600;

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
export function findReach(network: StreetNetwork, query: ReachQuery): Reach | null {
  const start = findBestCandidate(
    network,
    query.center,
    (edge) => !hasEdgeFlag(network, edge, EdgeFlag.tunnel),
    (projection) => ({ ...projection, scoreMeters: projection.distanceMeters }),
  );
  if (start === null || start.distanceMeters > MAX_SNAP_DISTANCE_METERS) return null;

  const { nodeArcOffsets, nodeArcs, arcEndNodes, edgeLengthsMeters, edgeSpeedsKmh, edgeFlags } = network;
  const getTimeFactor = createTimeFactor(network, query);
  const isOnFoot = query.mode === 'foot';
  // Whole milliseconds, because an engine without a JIT allocates every fractional number.
  const elapsedMs = Math.round(query.elapsedSeconds * 1000);
  const nodeArrivalsMs = new Int32Array(nodeArcOffsets.length - 1).fill(elapsedMs + 1);
  const isEdgeComplete = new Uint8Array(edgeLengthsMeters.length);
  const queue = new FlatQueue<number>();
  const reach: Reach = { completeEdges: [], partialSpans: [] };

  function travelArc(arc: number, fromFraction: number, departureMs: number) {
    const edge = getEdge(arc);
    // A completed edge was entered from this arc's end node, which therefore has an earlier time.
    if (isEdgeComplete[edge] === 1) return;
    const isForward = isForwardArc(arc);
    if ((edgeFlags[edge] & (isForward ? EdgeFlag.forward : EdgeFlag.backward)) === 0) return;
    const speedKmh = isOnFoot ? ESCAPE_SPEEDS_KMH.foot : edgeSpeedsKmh[edge];
    const arcMs = ((edgeLengthsMeters[edge] * MS_PER_METER_AT_1_KMH * getTimeFactor(arc)) / speedKmh) | 0;
    const arrivalMs = departureMs + ((arcMs * (1 - fromFraction)) | 0);
    if (fromFraction === 0 && arrivalMs <= elapsedMs) {
      isEdgeComplete[edge] = 1;
      reach.completeEdges.push(edge);
    } else {
      const toFraction = arrivalMs <= elapsedMs ? 1 : fromFraction + (elapsedMs - departureMs) / arcMs;
      reach.partialSpans.push(
        isForward
          ? { edge, startFraction: fromFraction, endFraction: toFraction }
          : { edge, startFraction: 1 - toFraction, endFraction: 1 - fromFraction },
      );
    }
    const endNode = arcEndNodes[arc];
    if (arrivalMs < nodeArrivalsMs[endNode]) {
      nodeArrivalsMs[endNode] = arrivalMs;
      queue.push(endNode, arrivalMs);
    }
  }

  travelArc(2 * start.edge, start.fraction, 0);
  travelArc(2 * start.edge + 1, 1 - start.fraction, 0);
  const isSettled = new Uint8Array(nodeArrivalsMs.length);
  for (let node = queue.pop(); node !== undefined; node = queue.pop()) {
    if (isSettled[node] === 1) continue;
    isSettled[node] = 1;
    for (let index = nodeArcOffsets[node], end = nodeArcOffsets[node + 1]; index < end; index += 1) {
      travelArc(nodeArcs[index], 0, nodeArrivalsMs[node]);
    }
  }
  return reach;
}
