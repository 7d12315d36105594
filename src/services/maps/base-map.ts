import type { OpenPack } from '@/api/regions/open-pack';
import { type BaseFeature, type BaseMap, decodeTile, DETAIL_LEVELS } from '@/models/maps/base-tile';
import { type Bounds, type Coordinates, doBoundsOverlap } from '@/models/maps/coordinates';
import { fromLngLat } from '@/models/maps/geometry-encoding';
import { getCellBounds, getGridCells } from '@/models/maps/grid';
import { intersectBounds, type TileWindow } from '@/models/maps/tile-window';
import { findFullestCell, findTiles } from '@/repositories/maps/pack-map';

export interface WaterFeatures {
  /** Each an outer ring followed by its holes. Parts of a large area overlap slightly. */
  areas: Coordinates[][][];
  /** The centre lines of rivers, canals and streams. */
  lines: Coordinates[][];
}

/** About three viewports per pack. */
const MAX_CACHED_TILE_COUNT = 48;

type TileCache = Map<string, BaseFeature[]>;

function getWindowCells(pack: OpenPack, { level, bounds }: TileWindow): number[] {
  return doBoundsOverlap(bounds, pack.info.bounds)
    ? getGridCells(intersectBounds(bounds, pack.info.bounds), level.gridLevel)
    : [];
}

/** Returns each feature once. Reads the tiles missing from `cache` in one SQL call, and evicts the least recently used. */
async function readFeatures(pack: OpenPack, window: TileWindow, cache: TileCache): Promise<BaseFeature[]> {
  const { gridLevel } = window.level;
  const getKey = (cell: number) => `${gridLevel}/${cell}`;
  const tiles = new Map(getWindowCells(pack, window).map((cell) => [cell, cache.get(getKey(cell))]));
  const missingCells = [...tiles.keys()].filter((cell) => !tiles.get(cell));
  if (missingCells.length > 0) {
    for (const { cell, content } of await findTiles(pack.database, gridLevel, missingCells)) {
      tiles.set(cell, decodeTile(content));
    }
  }

  const featuresById = new Map<number, BaseFeature>();
  for (const [cell, features = []] of tiles) {
    cache.delete(getKey(cell));
    cache.set(getKey(cell), features);
    for (const feature of features) {
      featuresById.set(feature.id, feature);
    }
  }
  [...cache.keys()].slice(0, -MAX_CACHED_TILE_COUNT).forEach((key) => cache.delete(key));
  return [...featuresById.values()];
}

export function createBaseMapLoader(getPacks: () => Promise<OpenPack[]>): (window: TileWindow) => Promise<BaseMap> {
  const caches = new WeakMap<OpenPack, TileCache>();

  return async function loadBaseMap(window) {
    const packs = (await getPacks()).filter(({ info }) => doBoundsOverlap(info.bounds, window.bounds));
    const featureLists = await Promise.all(
      packs.map((pack) => {
        const cache = caches.get(pack) ?? new Map();
        caches.set(pack, cache);
        return readFeatures(pack, window, cache);
      }),
    );
    return { packBounds: packs.map(({ info }) => info.bounds), features: featureLists.flat() };
  };
}

/** Returns the most densely mapped part of `pack`. The middle of its bounds may lie in a field or at sea. */
export async function findTownCenter(pack: OpenPack): Promise<Coordinates | null> {
  const { gridLevel } = DETAIL_LEVELS[1];
  const cell = await findFullestCell(pack.database, gridLevel);
  if (cell === null) {
    return null;
  }
  const { south, west, north, east } = intersectBounds(getCellBounds(cell, gridLevel), pack.info.bounds);
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Reads the water of the district level: outlines within 2.5 m, without ponds under 900 m². */
export async function findWaterFeatures(pack: OpenPack, bounds: Bounds): Promise<WaterFeatures> {
  const water: WaterFeatures = { areas: [], lines: [] };
  for (const { geometry, properties } of await readFeatures(pack, { level: DETAIL_LEVELS[1], bounds }, new Map())) {
    if (properties.class === 'water' && geometry.type === 'Polygon') {
      water.areas.push(geometry.coordinates.map((ring) => ring.map(fromLngLat)));
    } else if (properties.class === 'waterway' && geometry.type === 'LineString') {
      water.lines.push(geometry.coordinates.map(fromLngLat));
    }
  }
  return water;
}
