import { contours } from 'd3-contour';

import { type Bounds, type Coordinates, getDistanceMeters, offsetCoordinates } from '@/models/maps/coordinates';

/** Polygons, each an outer ring followed by its holes. A ring does not repeat its first point. */
export type MultiPolygon = Coordinates[][][];

/** Square cells in rows from south to north. Cell `row * width + column` covers x in [column, column + 1). */
export interface Raster {
  west: number;
  south: number;
  lngPerCell: number;
  latPerCell: number;
  cellMeters: number;
  width: number;
  height: number;
}

export interface RasterPoint {
  x: number;
  y: number;
}

const MIN_CELL_METERS = 15;
const MAX_CELLS_PER_SIDE = 120;

/** Rings with fewer points enclose only a few cells and would show as specks. */
const MIN_RING_POINT_COUNT = 14;

/** Returns a raster that covers `bounds`, `marginMeters` and three more cells on each side. */
export function createRaster({ west, south, east, north }: Bounds, marginMeters: number): Raster {
  const southWest = { lat: south, lng: west };
  const widthMeters = getDistanceMeters(southWest, { lat: south, lng: east });
  const heightMeters = getDistanceMeters(southWest, { lat: north, lng: west });
  const cellMeters = Math.max(MIN_CELL_METERS, Math.max(widthMeters, heightMeters) / MAX_CELLS_PER_SIDE);
  const paddingCells = Math.ceil(marginMeters / cellMeters) + 3;
  const nextCorner = offsetCoordinates(southWest, cellMeters, cellMeters);
  const [lngPerCell, latPerCell] = [nextCorner.lng - west, nextCorner.lat - south];
  return {
    west: west - paddingCells * lngPerCell,
    south: south - paddingCells * latPerCell,
    lngPerCell,
    latPerCell,
    cellMeters,
    width: Math.ceil(widthMeters / cellMeters) + 2 * paddingCells,
    height: Math.ceil(heightMeters / cellMeters) + 2 * paddingCells,
  };
}

export function toRasterPoint(raster: Raster, { lat, lng }: Coordinates): RasterPoint {
  return { x: (lng - raster.west) / raster.lngPerCell, y: (lat - raster.south) / raster.latPerCell };
}

export function toCoordinates(raster: Raster, { x, y }: RasterPoint): Coordinates {
  return { lat: raster.south + y * raster.latPerCell, lng: raster.west + x * raster.lngPerCell };
}

export function getCellCenter({ width }: Raster, cell: number): RasterPoint {
  return { x: (cell % width) + 0.5, y: Math.floor(cell / width) + 0.5 };
}

export function getRasterBounds(raster: Raster): Bounds {
  const { lat: north, lng: east } = toCoordinates(raster, { x: raster.width, y: raster.height });
  return { west: raster.west, south: raster.south, east, north };
}

/** Sets the cells along a line segment; parts outside the raster are skipped. */
export function drawSegment(raster: Raster, mask: Uint8Array, x0: number, y0: number, x1: number, y1: number): void {
  const stepCount = Math.ceil(Math.abs(x1 - x0) + Math.abs(y1 - y0)) || 1;
  for (let step = 0; step <= stepCount; step += 1) {
    const x = x0 + ((x1 - x0) * step) / stepCount;
    const y = y0 + ((y1 - y0) * step) / stepCount;
    if (x >= 0 && x < raster.width && y >= 0 && y < raster.height) mask[(y | 0) * raster.width + (x | 0)] = 1;
  }
}

/** Sets the cells whose centre lies inside `rings`, by the even-odd rule. */
export function fillRings(raster: Raster, mask: Uint8Array, rings: readonly (readonly Coordinates[])[]): void {
  const crossingsByRow = new Map<number, number[]>();
  for (const ring of rings) {
    const points = ring.map((point) => toRasterPoint(raster, point));
    points.forEach((from, index) => {
      const to = points[(index + 1) % points.length];
      const endRow = Math.min(raster.height, Math.round(Math.max(from.y, to.y)));
      for (let row = Math.max(0, Math.round(Math.min(from.y, to.y))); row < endRow; row += 1) {
        const x = from.x + ((to.x - from.x) * (row + 0.5 - from.y)) / (to.y - from.y);
        crossingsByRow.set(row, [...(crossingsByRow.get(row) ?? []), x]);
      }
    });
  }
  for (const [row, crossings] of crossingsByRow) {
    const cells = crossings
      .sort((first, second) => first - second)
      .map((x) => row * raster.width + Math.min(raster.width, Math.max(0, Math.round(x))));
    for (let index = 0; index < cells.length; index += 2) mask.fill(1, cells[index], cells[index + 1]);
  }
}

/** Rounds the cell steps of a closed ring with a weighted moving average. */
function smoothRing(closedRing: number[][]): RasterPoint[] {
  const ring = closedRing.slice(1);
  return ring.map(([x, y], index) => {
    const previous = ring[(index + ring.length - 1) % ring.length];
    const next = ring[(index + 1) % ring.length];
    return { x: (previous[0] + x + next[0]) / 3, y: (previous[1] + y + next[1]) / 3 };
  });
}

/** Returns the outline of the cells whose value is at least 0.5 (marching squares). */
export function traceOutline(raster: Raster, values: ArrayLike<number>): MultiPolygon {
  const isVisible = (ring: number[][]) => ring.length >= MIN_RING_POINT_COUNT;
  return contours()
    .size([raster.width, raster.height])
    .contour(Array.from(values), 0.5)
    .coordinates.filter(([outerRing]) => isVisible(outerRing))
    .map((rings) =>
      rings.filter(isVisible).map((ring) => smoothRing(ring).map((point) => toCoordinates(raster, point))),
    );
}
