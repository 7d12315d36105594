import type { Bounds, Coordinates } from '@/models/maps/coordinates';

import { MICRODEGREES_PER_DEGREE, type StreetNetwork } from '../network/street-network';
import { getStraightLineMeters, type Reach, type ReachedSpan, type ReachQuery } from './find-reach';
import { drawSegment, fillRings, type Raster, toRasterPoint } from './raster';

export interface Water {
  /** Lakes and wide rivers, each as its rings. */
  areas: Coordinates[][][];
  /** The centre lines of rivers and canals. */
  lines: Coordinates[][];
}

/** A person may have left the way by this distance, into a yard or a park. */
export const OFF_ROAD_METERS = 60;

/** An edge shorter than this share of the radius spans about two cells and is drawn as one segment. */
const STRAIGHT_EDGE_RATIO = 1 / 30;

type SegmentVisitor = (lng0: number, lat0: number, lng1: number, lat1: number) => void;

/** Calls `visit` with each segment of `span`, cut to its two fractions, in microdegrees. */
function visitPartialSegments(network: StreetNetwork, span: ReachedSpan, lngScale: number, visit: SegmentVisitor) {
  const { points, edgePointOffsets } = network;
  const firstIndex = 2 * edgePointOffsets[span.edge];
  const lastIndex = 2 * edgePointOffsets[span.edge + 1] - 2;
  const lengths: number[] = [];
  for (let index = firstIndex; index < lastIndex; index += 2) {
    lengths.push(Math.hypot((points[index + 2] - points[index]) * lngScale, points[index + 3] - points[index + 1]));
  }
  const totalLength = lengths.reduce((sum, length) => sum + length, 0);
  let offset = 0;
  lengths.forEach((length, segmentIndex) => {
    const start = Math.max(0, (span.startFraction * totalLength - offset) / length);
    const end = Math.min(1, (span.endFraction * totalLength - offset) / length);
    offset += length;
    if (!(start <= end)) return;
    const [lng0, lat0, lng1, lat1] = points.subarray(firstIndex + 2 * segmentIndex);
    visit(
      lng0 + (lng1 - lng0) * start,
      lat0 + (lat1 - lat0) * start,
      lng0 + (lng1 - lng0) * end,
      lat0 + (lat1 - lat0) * end,
    );
  });
}

/** Returns the segments of `reach` as consecutive groups of `lng0, lat0, lng1, lat1` in whole microdegrees. */
export function collectSegments(network: StreetNetwork, reach: Reach, query: ReachQuery): number[] {
  const { points, edgePointOffsets, edgeLengthsMeters } = network;
  const { center } = query;
  const segments: number[] = [];
  const addSegment: SegmentVisitor = (lng0, lat0, lng1, lat1) => segments.push(lng0 | 0, lat0 | 0, lng1 | 0, lat1 | 0);

  // The centre itself is part of the area, even if it lies beside the network.
  const [centerLng, centerLat] = [center.lng * MICRODEGREES_PER_DEGREE, center.lat * MICRODEGREES_PER_DEGREE];
  addSegment(centerLng, centerLat, centerLng, centerLat);
  const lngScale = Math.cos((center.lat * Math.PI) / 180);
  for (const span of reach.partialSpans) visitPartialSegments(network, span, lngScale, addSegment);

  const straightEdgeMeters = getStraightLineMeters(query) * STRAIGHT_EDGE_RATIO;
  for (const edge of reach.completeEdges) {
    const firstIndex = 2 * edgePointOffsets[edge];
    const lastIndex = 2 * edgePointOffsets[edge + 1] - 2;
    const step = edgeLengthsMeters[edge] < straightEdgeMeters ? lastIndex - firstIndex : 2;
    for (let index = firstIndex; index < lastIndex; index += step) {
      segments.push(points[index], points[index + 1], points[index + step], points[index + step + 1]);
    }
  }
  return segments;
}

export function getSegmentBounds(segments: readonly number[]): Bounds {
  let [west, south] = segments;
  let [east, north] = segments;
  for (let index = 0; index < segments.length; index += 2) {
    const lng = segments[index];
    const lat = segments[index + 1];
    if (lng < west) west = lng;
    if (lng > east) east = lng;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  const scale = MICRODEGREES_PER_DEGREE;
  return { west: west / scale, south: south / scale, east: east / scale, north: north / scale };
}

function drawWays(raster: Raster, segments: readonly number[]): Uint8Array {
  const { width, height } = raster;
  const mask = new Uint8Array(width * height);
  const west = Math.round(raster.west * MICRODEGREES_PER_DEGREE);
  const south = Math.round(raster.south * MICRODEGREES_PER_DEGREE);
  const cellWidth = raster.lngPerCell * MICRODEGREES_PER_DEGREE;
  const cellHeight = raster.latPerCell * MICRODEGREES_PER_DEGREE;
  for (let index = 0; index < segments.length; index += 4) {
    const x0 = (segments[index] - west) / cellWidth;
    const y0 = (segments[index + 1] - south) / cellHeight;
    const x1 = (segments[index + 2] - west) / cellWidth;
    const y1 = (segments[index + 3] - south) / cellHeight;
    const startCell = (y0 | 0) * width + (x0 | 0);
    const endCell = (y1 | 0) * width + (x1 | 0);
    const cellOffset = startCell < endCell ? endCell - startCell : startCell - endCell;
    // Most segments end in the same or an adjacent cell.
    if (cellOffset <= 1 || cellOffset === width) {
      mask[startCell] = 1;
      mask[endCell] = 1;
    } else {
      drawSegment(raster, mask, x0, y0, x1, y1);
    }
  }
  return mask;
}

function drawWater(raster: Raster, water: Water): Uint8Array {
  const mask = new Uint8Array(raster.width * raster.height);
  for (const rings of water.areas) fillRings(raster, mask, rings);
  for (const line of water.lines) {
    const points = line.map((point) => toRasterPoint(raster, point));
    points.slice(1).forEach((to, index) => drawSegment(raster, mask, points[index].x, points[index].y, to.x, to.y));
  }
  return mask;
}

function listCells(cellCount: number, isIncluded: (cell: number) => boolean): number[] {
  const cells: number[] = [];
  for (let cell = 0; cell < cellCount; cell += 1) if (isIncluded(cell)) cells.push(cell);
  return cells;
}

/** Widens the ways in `mask` by `OFF_ROAD_METERS` over dry land. A bridge is not widened. */
function widenOverLand(raster: Raster, mask: Uint8Array, waterMask: Uint8Array) {
  const { width } = raster;
  const maxSquaredCells = Math.max(2, (OFF_ROAD_METERS / raster.cellMeters) ** 2);
  const cells = listCells(mask.length, (cell) => mask[cell] === 1 && waterMask[cell] === 0);
  const sources = [...cells];
  const steps = [1, -1, width, -width];
  for (let index = 0; index < cells.length; index += 1) {
    const source = sources[index];
    for (let stepIndex = 0; stepIndex < steps.length; stepIndex += 1) {
      const neighbour = cells[index] + steps[stepIndex];
      if (mask[neighbour] !== 0 || waterMask[neighbour] === 1) continue;
      const columnCount = (neighbour % width) - (source % width);
      const rowCount = Math.floor(neighbour / width) - Math.floor(source / width);
      if (columnCount * columnCount + rowCount * rowCount > maxSquaredCells) continue;
      mask[neighbour] = 1;
      cells.push(neighbour);
      sources.push(source);
    }
  }
}

/** Returns `mask` with its enclosed blocks filled. A gap that touches water stays open. */
function fillEnclosedLand({ width }: Raster, mask: Uint8Array, waterMask: Uint8Array): Uint8Array {
  const filled = new Uint8Array(mask.length).fill(1);
  // The raster's padding keeps cell 0 outside the area.
  const cells = listCells(mask.length, (cell) => mask[cell] === 0 && (cell === 0 || waterMask[cell] === 1));
  for (const cell of cells) filled[cell] = 0;
  const steps = [1, -1, width, -width];
  for (let index = 0; index < cells.length; index += 1) {
    for (let stepIndex = 0; stepIndex < steps.length; stepIndex += 1) {
      const neighbour = cells[index] + steps[stepIndex];
      if (filled[neighbour] !== 1 || mask[neighbour] === 1) continue;
      filled[neighbour] = 0;
      cells.push(neighbour);
    }
  }
  return filled;
}

/** Returns 1 for each cell on or near the reached `segments`. */
export function createReachMask(raster: Raster, segments: readonly number[], water: Water): Uint8Array {
  const mask = drawWays(raster, segments);
  const waterMask = drawWater(raster, water);
  widenOverLand(raster, mask, waterMask);
  return fillEnclosedLand(raster, mask, waterMask);
}
