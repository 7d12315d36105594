import Flatbush from 'flatbush';

import type { TurnGraph } from '../routing/turn-graph';
import type { NetworkArrays, RoadLabel, StreetNetwork } from './street-network';

/** Typed arrays as little-endian bytes, by field name. */
export type ArrayBlobs = Record<string, Uint8Array>;

export function encodeArrays(arrays: NetworkArrays | TurnGraph): ArrayBlobs {
  const entries: [string, ArrayBufferView][] = Object.entries(arrays);
  return Object.fromEntries(
    entries.map(([name, array]) => [name, new Uint8Array(array.buffer, array.byteOffset, array.byteLength)]),
  );
}

/** Copies the blob, because a database driver may return a view that is not aligned to four bytes. */
function readBuffer(blobs: ArrayBlobs, name: string): ArrayBuffer {
  if (!(name in blobs)) throw new Error(`network_arrays has no row with name "${name}"`);
  return new Uint8Array(blobs[name]).buffer;
}

export function decodeStreetNetwork(blobs: ArrayBlobs, labels: RoadLabel[]): StreetNetwork {
  return {
    labels,
    edgeIndex: Flatbush.from(readBuffer(blobs, 'edgeIndex')),
    edgeLengthsMeters: new Float32Array(readBuffer(blobs, 'edgeLengthsMeters')),
    edgeSpeedsKmh: new Uint8Array(readBuffer(blobs, 'edgeSpeedsKmh')),
    edgeClasses: new Uint8Array(readBuffer(blobs, 'edgeClasses')),
    edgeFlags: new Uint8Array(readBuffer(blobs, 'edgeFlags')),
    edgeLabelIndexes: new Uint32Array(readBuffer(blobs, 'edgeLabelIndexes')),
    edgePointOffsets: new Uint32Array(readBuffer(blobs, 'edgePointOffsets')),
    points: new Int32Array(readBuffer(blobs, 'points')),
    arcEndNodes: new Uint32Array(readBuffer(blobs, 'arcEndNodes')),
    arcBearingsDegrees: new Float32Array(readBuffer(blobs, 'arcBearingsDegrees')),
    nodeArcOffsets: new Uint32Array(readBuffer(blobs, 'nodeArcOffsets')),
    nodeArcs: new Uint32Array(readBuffer(blobs, 'nodeArcs')),
  };
}

export function decodeTurnGraph(blobs: ArrayBlobs): TurnGraph {
  return {
    arcCosts: new Uint32Array(readBuffer(blobs, 'arcCosts')),
    stateArcs: new Uint32Array(readBuffer(blobs, 'stateArcs')),
    turnOffsets: new Uint32Array(readBuffer(blobs, 'turnOffsets')),
    turnTargets: new Uint32Array(readBuffer(blobs, 'turnTargets')),
    turnCosts: new Uint32Array(readBuffer(blobs, 'turnCosts')),
    landmarkPotentials: new Uint16Array(readBuffer(blobs, 'landmarkPotentials')),
  };
}
