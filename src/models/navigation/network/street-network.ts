import type Flatbush from 'flatbush';

import type { Coordinates } from '@/models/maps/coordinates';

/** "road" holds what a car may use; "path" holds what can be walked or cycled. */
export type NetworkKind = 'road' | 'path';

/** A lower value is a more important road. */
export const RoadClass = {
  motorway: 0,
  trunk: 1,
  primary: 2,
  secondary: 3,
  tertiary: 4,
  residential: 5,
  service: 6,
  path: 7,
} as const;

export const EdgeFlag = {
  forward: 1,
  backward: 2,
  link: 4,
  roundabout: 8,
  tunnel: 16,
  bridge: 32,
  /** The edge belongs to the largest strongly connected component. */
  connected: 64,
} as const;

export interface RoadLabel {
  name: string;
  /** The road number, such as "A 5". */
  ref: string;
  /** The signposted destinations of a ramp. */
  destination: string;
}

/**
 * An edge is the street between two junction nodes. An arc is an edge with a direction: `2 * edge` follows the
 * edge's points and `2 * edge + 1` opposes them. An offsets array has one more entry than its owner has items.
 */
export interface NetworkArrays {
  edgeLengthsMeters: Float32Array;
  /** The expected speed of a car in the road network, and of a bicycle in the path network. */
  edgeSpeedsKmh: Uint8Array;
  edgeClasses: Uint8Array;
  edgeFlags: Uint8Array;
  edgeLabelIndexes: Uint32Array;
  edgePointOffsets: Uint32Array;
  /** Longitude and latitude pairs in microdegrees. */
  points: Int32Array;
  arcEndNodes: Uint32Array;
  /** The bearing in which each arc leaves its start node. */
  arcBearingsDegrees: Float32Array;
  nodeArcOffsets: Uint32Array;
  /** The arcs that start at each node, including those against a one-way street. */
  nodeArcs: Uint32Array;
}

export interface StreetNetwork extends NetworkArrays {
  labels: RoadLabel[];
  /** The bounding box of each edge in microdegrees. */
  edgeIndex: Flatbush;
}

export const MICRODEGREES_PER_DEGREE = 1e6;

export function getEdge(arc: number): number {
  return arc >> 1;
}

export function getOppositeArc(arc: number): number {
  return arc ^ 1;
}

export function isForwardArc(arc: number): boolean {
  return (arc & 1) === 0;
}

export function hasEdgeFlag(network: NetworkArrays, edge: number, flag: number): boolean {
  return (network.edgeFlags[edge] & flag) !== 0;
}

export function isArcPermitted(network: NetworkArrays, arc: number): boolean {
  return hasEdgeFlag(network, getEdge(arc), isForwardArc(arc) ? EdgeFlag.forward : EdgeFlag.backward);
}

export function getEdgeLabel(network: StreetNetwork, edge: number): RoadLabel {
  return network.labels[network.edgeLabelIndexes[edge]];
}

export function getEdgeSeconds(network: NetworkArrays, edge: number): number {
  return (network.edgeLengthsMeters[edge] * 3.6) / network.edgeSpeedsKmh[edge];
}

/** Returns the arcs that start where `arc` ends, including its opposite arc. */
export function getFollowingArcs(network: NetworkArrays, arc: number): number[] {
  const node = network.arcEndNodes[arc];
  const arcs: number[] = [];
  for (let index = network.nodeArcOffsets[node]; index < network.nodeArcOffsets[node + 1]; index += 1) {
    arcs.push(network.nodeArcs[index]);
  }
  return arcs;
}

export function getArcCoordinates({ points, edgePointOffsets }: NetworkArrays, arc: number): Coordinates[] {
  const edge = getEdge(arc);
  const coordinates: Coordinates[] = [];
  for (let index = 2 * edgePointOffsets[edge]; index < 2 * edgePointOffsets[edge + 1]; index += 2) {
    coordinates.push({
      lng: points[index] / MICRODEGREES_PER_DEGREE,
      lat: points[index + 1] / MICRODEGREES_PER_DEGREE,
    });
  }
  return isForwardArc(arc) ? coordinates : coordinates.reverse();
}

/** Returns the change of direction in [-180, 180); a right turn is positive. */
export function getTurnAngle({ arcBearingsDegrees }: NetworkArrays, fromArc: number, toArc: number): number {
  return ((arcBearingsDegrees[toArc] - arcBearingsDegrees[getOppositeArc(fromArc)] + 360) % 360) - 180;
}
