import Flatbush from 'flatbush';

import { type Coordinates, getBearingDegrees, getDistanceMeters, getEnclosingBounds } from '@/models/maps/coordinates';
import {
  getOppositeArc,
  MICRODEGREES_PER_DEGREE,
  type RoadLabel,
  type StreetNetwork,
} from '@/models/navigation/network/street-network';

import type { SourceEdge } from './split-ways';

/** Bearings are measured this far from a junction, so that a rounded corner does not hide the turn. */
const BEARING_BASELINE_METERS = 15;

function toMicrodegrees(degrees: number): number {
  return Math.round(degrees * MICRODEGREES_PER_DEGREE);
}

function measureLength(coordinates: Coordinates[]): number {
  return coordinates
    .slice(1)
    .reduce((meters, point, index) => meters + getDistanceMeters(coordinates[index], point), 0);
}

function measureDepartureBearing(line: Coordinates[]): number {
  const baselineEnd = line.find((point) => getDistanceMeters(line[0], point) >= BEARING_BASELINE_METERS);
  return getBearingDegrees(line[0], baselineEnd ?? line[line.length - 1]);
}

/** Returns the start of each list in the concatenation of `lists`, followed by the total length. */
export function getListOffsets(lists: readonly { length: number }[]): Uint32Array {
  const offsets = new Uint32Array(lists.length + 1);
  lists.forEach((list, index) => (offsets[index + 1] = offsets[index] + list.length));
  return offsets;
}

function packPoints(coordinates: Coordinates[]): Int32Array {
  const points = new Int32Array(2 * coordinates.length);
  coordinates.forEach(({ lng, lat }, index) => {
    points[2 * index] = toMicrodegrees(lng);
    points[2 * index + 1] = toMicrodegrees(lat);
  });
  return points;
}

function buildEdgeIndex(edges: SourceEdge[]): Flatbush {
  const index = new Flatbush(edges.length, undefined, Int32Array);
  for (const edge of edges) {
    const { west, south, east, north } = getEnclosingBounds(edge.coordinates);
    index.add(toMicrodegrees(west), toMicrodegrees(south), toMicrodegrees(east), toMicrodegrees(north));
  }
  index.finish();
  return index;
}

/** Packs `edges`, of which there must be at least one, into typed arrays. */
export function buildNetwork(edges: SourceEdge[], nodeCount: number): StreetNetwork {
  const labels: RoadLabel[] = [];
  const labelIndexes = new Map<string, number>();
  function internLabel(label: RoadLabel): number {
    const key = `${label.name}\n${label.ref}\n${label.destination}`;
    const index = labelIndexes.get(key) ?? labels.push(label) - 1;
    labelIndexes.set(key, index);
    return index;
  }

  const arcEndNodes = Uint32Array.from(edges.flatMap((edge) => [edge.endNode, edge.startNode]));
  const arcsByNode = Array.from({ length: nodeCount }, (): number[] => []);
  arcEndNodes.forEach((node, arc) => arcsByNode[node].push(getOppositeArc(arc)));
  const lines = edges.map((edge) => edge.coordinates);

  return {
    labels,
    edgeIndex: buildEdgeIndex(edges),
    edgeLengthsMeters: Float32Array.from(lines, measureLength),
    edgeSpeedsKmh: Uint8Array.from(edges, (edge) => edge.profile.speedKmh),
    edgeClasses: Uint8Array.from(edges, (edge) => edge.profile.roadClass),
    edgeFlags: Uint8Array.from(edges, (edge) => edge.profile.flags),
    edgeLabelIndexes: Uint32Array.from(edges, (edge) => internLabel(edge.label)),
    edgePointOffsets: getListOffsets(lines),
    points: packPoints(lines.flat()),
    arcEndNodes,
    arcBearingsDegrees: Float32Array.from(
      lines.flatMap((line) => [line, line.toReversed()]),
      measureDepartureBearing,
    ),
    nodeArcOffsets: getListOffsets(arcsByNode),
    nodeArcs: Uint32Array.from(arcsByNode.flat()),
  };
}
