import { type DetailLevel, getDetailLevel } from '@/models/maps/base-tile';
import type { Viewport } from '@/models/maps/camera';
import type { Bounds } from '@/models/maps/coordinates';
import { getCellBounds, getGridCell } from '@/models/maps/grid';

/** A viewport widened to whole cells. It stays equal during small movements, so it can key a query. */
export interface TileWindow {
  level: DetailLevel;
  bounds: Bounds;
}

/** Keeps the window's edges inside their cells. */
const EDGE_INSET_DEGREES = 1e-7;

export function getTileWindow({ bounds, zoom }: Viewport): TileWindow {
  const level = getDetailLevel(zoom);
  const getCorner = (lat: number, lng: number) =>
    getCellBounds(getGridCell({ lat, lng }, level.gridLevel), level.gridLevel);
  const { south, west } = getCorner(bounds.south, bounds.west);
  const { north, east } = getCorner(bounds.north, bounds.east);
  return {
    level,
    bounds: {
      south: south + EDGE_INSET_DEGREES,
      west: west + EDGE_INSET_DEGREES,
      north: north - EDGE_INSET_DEGREES,
      east: east - EDGE_INSET_DEGREES,
    },
  };
}

/** The result is meaningful only for bounds that overlap. */
export function intersectBounds(first: Bounds, second: Bounds): Bounds {
  return {
    south: Math.max(first.south, second.south),
    west: Math.max(first.west, second.west),
    north: Math.min(first.north, second.north),
    east: Math.min(first.east, second.east),
  };
}
