import { type Coordinates, getBearingDegrees } from '@/models/maps/coordinates';

import { type CompassPoint, getCompassPoint } from './compass';
import { getCellCenter, type MultiPolygon, toCoordinates, toRasterPoint, traceOutline } from './raster';
import type { SearchArea, StreetSample } from './search-area';

export const MAX_SECTOR_COUNT = 12;

/** A direction is a gap if a wedge of this width holds less than this share of the mean area. */
const GAP_DEGREES = 20;
const GAP_AREA_RATIO = 0.2;

export interface SectorOutline {
  /** Null for a single sector, which covers all directions. */
  direction: CompassPoint | null;
  /** The most important street in the sector; empty if none is known. */
  street: string;
  polygons: MultiPolygon;
  labelPosition: Coordinates;
}

/** A cell of the area in polar coordinates around the centre. */
interface PolarCell {
  cell: number;
  bearing: number;
  radius: number;
}

/** A range of bearings, clockwise from `start`. */
interface Wedge {
  start: number;
  width: number;
  cells: PolarCell[];
}

function getClockwiseAngle(fromBearing: number, toBearing: number): number {
  return (toBearing - fromBearing + 360) % 360;
}

function listCellsByBearing({ raster, mask, query }: SearchArea): PolarCell[] {
  const center = toRasterPoint(raster, query.center);
  const cells: PolarCell[] = [];
  mask.forEach((value, cell) => {
    if (value === 0) return;
    const { x, y } = getCellCenter(raster, cell);
    const [east, north] = [x - center.x, y - center.y];
    cells.push({
      cell,
      bearing: ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360,
      radius: Math.hypot(east, north),
    });
  });
  return cells.sort((first, second) => first.bearing - second.bearing);
}

/**
 * Returns the index of the cell at which the first wedge starts. That wedge is centred on north, unless the area is
 * nearly empty in some direction, as along a river: then the wedges start there, so that none spans the gap.
 */
function findStartIndex(sortedCells: PolarCell[], wedgeCount: number): number {
  const cellCounts = new Array<number>(360 / GAP_DEGREES).fill(0);
  for (const { bearing } of sortedCells) cellCounts[Math.floor(bearing / GAP_DEGREES)] += 1;
  const minCellCount = Math.min(...cellCounts);
  if (minCellCount > (GAP_AREA_RATIO * sortedCells.length) / cellCounts.length) {
    return sortedCells.length - Math.round(sortedCells.length / wedgeCount / 2);
  }
  const gapBearing = (cellCounts.indexOf(minCellCount) + 0.5) * GAP_DEGREES;
  return sortedCells.filter(({ bearing }) => bearing < gapBearing).length;
}

/** Splits `sortedCells` into wedges of equal area. */
function splitIntoWedges(sortedCells: PolarCell[], wedgeCount: number): Wedge[] {
  const shift = findStartIndex(sortedCells, wedgeCount);
  const cells = [...sortedCells.slice(shift), ...sortedCells.slice(0, shift)];
  const getStartIndex = (wedgeIndex: number) => Math.round((wedgeIndex * cells.length) / wedgeCount);
  return Array.from({ length: wedgeCount }, (_, index) => {
    const start = cells[getStartIndex(index)].bearing;
    const end = cells[getStartIndex(index + 1) % cells.length].bearing;
    const width = wedgeCount === 1 ? 360 : getClockwiseAngle(start, end);
    return { start, width, cells: cells.slice(getStartIndex(index), getStartIndex(index + 1)) };
  });
}

/** Cell values ramp across the wedge's sides, so that the traced sides are straight instead of stepped. */
function traceWedge(area: SearchArea, allCells: PolarCell[], { start, width }: Wedge): MultiPolygon {
  if (width === 360) return area.polygons;
  const values = new Float32Array(area.mask.length);
  for (const { cell, bearing, radius } of allCells) {
    const angle = getClockwiseAngle(start, bearing);
    const degreesInside =
      angle <= width ? Math.min(angle, width - angle, 90) : -Math.min(angle - width, 360 - angle, 90);
    const cellsInside = radius * Math.sin((degreesInside * Math.PI) / 180);
    values[cell] = Math.min(1, Math.max(0, 0.5 + cellsInside / 2));
  }
  return traceOutline(area.raster, values);
}

/** Returns the wedge's cell nearest to its centroid, which itself may lie on water. */
function findLabelPosition({ raster }: SearchArea, wedge: Wedge): Coordinates {
  const points = wedge.cells.map(({ cell }) => getCellCenter(raster, cell));
  const centroidX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const centroidY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  const distances = points.map(({ x, y }) => Math.hypot(x - centroidX, y - centroidY));
  const nearestIndex = distances.reduce((best, distance, index) => (distance < distances[best] ? index : best), 0);
  return toCoordinates(raster, points[nearestIndex]);
}

function findMainStreet(streets: StreetSample[], center: Coordinates, wedge: Wedge, usedNames: Set<string>): string {
  const weights = new Map<string, number>();
  for (const street of streets) {
    if (getClockwiseAngle(wedge.start, getBearingDegrees(center, street)) >= wedge.width) continue;
    weights.set(street.name, (weights.get(street.name) ?? 0) + street.weight);
  }
  const names = [...weights].sort((first, second) => second[1] - first[1]).map(([name]) => name);
  return names.find((name) => !usedNames.has(name)) ?? names[0] ?? '';
}

/** Uses the eight main compass points, or all sixteen if two sectors would share one. */
function nameDirections(wedges: Wedge[]): (CompassPoint | null)[] {
  if (wedges.length === 1) return [null];
  const bearings = wedges.map(({ cells }) => cells[cells.length >> 1].bearing);
  const mainPoints = bearings.map((bearing) => getCompassPoint(bearing, 8));
  return new Set(mainPoints).size === wedges.length
    ? mainPoints
    : bearings.map((bearing) => getCompassPoint(bearing, 16));
}

/** Divides `area` around its centre into `sectorCount` sectors of equal size, in clockwise order. */
export function divideArea(area: SearchArea, sectorCount: number): SectorOutline[] {
  if (!Number.isInteger(sectorCount) || sectorCount < 1 || sectorCount > MAX_SECTOR_COUNT) {
    throw new RangeError(`sectorCount must be an integer from 1 to ${MAX_SECTOR_COUNT}, received ${sectorCount}`);
  }
  const cells = listCellsByBearing(area);
  const wedges = splitIntoWedges(cells, sectorCount);
  const directions = nameDirections(wedges);
  const streets = area.listStreets();
  const usedNames = new Set<string>();
  return wedges.map((wedge, index) => {
    const street = findMainStreet(streets, area.query.center, wedge, usedNames);
    usedNames.add(street);
    const polygons = traceWedge(area, cells, wedge);
    return { direction: directions[index], street, polygons, labelPosition: findLabelPosition(area, wedge) };
  });
}
