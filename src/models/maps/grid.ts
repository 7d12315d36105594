import type { Bounds, Coordinates } from '@/models/maps/coordinates';

/**
 * A grid of level n divides the globe into 2^n rows and 2^n columns and numbers its cells row by row.
 * In Germany the cells are nearly square: about 350 m at level 16, and twice that for each level below.
 */
const DEFAULT_GRID_LEVEL = 16;

/** Consecutive cells of one row; both ends are inclusive. */
interface CellRange {
  first: number;
  last: number;
}

function getIndex(fraction: number, level: number): number {
  return Math.max(0, Math.min(2 ** level - 1, Math.floor(fraction * 2 ** level)));
}

const getRow = (lat: number, level: number) => getIndex((lat + 90) / 180, level);
const getColumn = (lng: number, level: number) => getIndex((lng + 180) / 360, level);

export function getGridCell({ lat, lng }: Coordinates, level = DEFAULT_GRID_LEVEL): number {
  return getRow(lat, level) * 2 ** level + getColumn(lng, level);
}

/** Returns one range per row that `bounds` touches. */
function getCellRanges(bounds: Bounds, level = DEFAULT_GRID_LEVEL): CellRange[] {
  const firstColumn = getColumn(bounds.west, level);
  const lastColumn = getColumn(bounds.east, level);
  const ranges: CellRange[] = [];
  for (let row = getRow(bounds.south, level); row <= getRow(bounds.north, level); row += 1) {
    ranges.push({ first: row * 2 ** level + firstColumn, last: row * 2 ** level + lastColumn });
  }
  return ranges;
}

/** Returns every cell that `bounds` touches, in ascending order. */
export function getGridCells(bounds: Bounds, level = DEFAULT_GRID_LEVEL): number[] {
  return getCellRanges(bounds, level).flatMap(({ first, last }) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
  );
}

export function getCellBounds(cell: number, level = DEFAULT_GRID_LEVEL): Bounds {
  const size = 2 ** level;
  const south = (Math.floor(cell / size) * 180) / size - 90;
  const west = ((cell % size) * 360) / size - 180;
  return { south, west, north: south + 180 / size, east: west + 360 / size };
}

/**
 * Returns an SQL condition that selects the cells of `bounds` through an index on `column`.
 * It has one term per grid row, and SQLite accepts 1,000 terms: choose `level` to suit the size of `bounds`.
 */
export function buildCellCondition(column: string, bounds: Bounds, level = DEFAULT_GRID_LEVEL): string {
  const terms = getCellRanges(bounds, level).map(({ first, last }) => `${column} BETWEEN ${first} AND ${last}`);
  return `(${terms.join(' OR ')})`;
}
