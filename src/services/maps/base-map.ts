import type { OpenPack } from '@/api/regions/open-pack';
import { type BaseMap, DETAIL_LEVELS } from '@/models/maps/base-tile';
import { type Bounds, type Coordinates, doBoundsOverlap } from '@/models/maps/coordinates';
import { fromLngLat } from '@/models/maps/geometry-encoding';
import { getCellBounds, getGridCells } from '@/models/maps/grid';
import { decodeTiles } from '@/models/maps/tile-encoding';
import { intersectBounds, type TileWindow } from '@/models/maps/tile-window';
import type { Water } from '@/models/navigation/search-area/reach-mask';
import { findFullestCell, findTiles, type TileRow } from '@/repositories/maps/pack-map';

const DISTRICT_LEVEL = DETAIL_LEVELS[1];

function findWindowTiles({ info, database }: OpenPack, { level, bounds }: TileWindow): Promise<TileRow[]> {
  return findTiles(database, level.gridLevel, getGridCells(intersectBounds(bounds, info.bounds), level.gridLevel));
}

/** Takes one SQL call for each of `packs` that overlaps `tileWindow`. */
export async function loadBaseMap(packs: readonly OpenPack[], tileWindow: TileWindow): Promise<BaseMap> {
  const baseMap: BaseMap = { tileBounds: [], features: [] };
  for (const pack of packs.filter(({ info }) => doBoundsOverlap(info.bounds, tileWindow.bounds))) {
    const tiles = await findWindowTiles(pack, tileWindow);
    for (const { cell } of tiles) {
      baseMap.tileBounds.push(intersectBounds(getCellBounds(cell, tileWindow.level.gridLevel), pack.info.bounds));
    }
    baseMap.features = baseMap.features.concat(decodeTiles(tiles));
  }
  return baseMap;
}

/** Returns the most densely mapped part of `pack`. The middle of its bounds may lie in a field or at sea. */
export async function findTownCenter(pack: OpenPack): Promise<Coordinates | null> {
  const { gridLevel } = DISTRICT_LEVEL;
  const cell = await findFullestCell(pack.database, gridLevel);
  if (cell === null) {
    return null;
  }
  const { south, west, north, east } = intersectBounds(getCellBounds(cell, gridLevel), pack.info.bounds);
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Reads the water of the district level: outlines within 2.5 m, without ponds under 900 m². */
export async function findWaterFeatures(pack: OpenPack, bounds: Bounds): Promise<Water> {
  const water: Water = { areas: [], lines: [] };
  const tiles = await findWindowTiles(pack, { level: DISTRICT_LEVEL, bounds });
  for (const { geometry } of decodeTiles(tiles, ['water', 'waterway'])) {
    if (geometry.type === 'Polygon') {
      water.areas.push(geometry.coordinates.map((ring) => ring.map(fromLngLat)));
    } else if (geometry.type === 'LineString') {
      water.lines.push(geometry.coordinates.map(fromLngLat));
    }
  }
  return water;
}
