import { type BoundingBox, clipPolygon } from 'lineclip';

import {
  AREA_CLASSES,
  DETAIL_LEVELS,
  type DetailLevel,
  type FeatureClass,
  POINT_CLASSES,
} from '@/models/maps/base-tile';
import type { LngLat } from '@/models/maps/geometry-encoding';
import { getCellBounds, getGridCells } from '@/models/maps/grid';
import { type EncodedTile, encodeTile, type FeatureBatch } from '@/models/maps/tile-encoding';

import type { SourceFeature } from './collect-features';
import { getPathBounds, simplifyPath } from './path-geometry';

interface Tile extends EncodedTile {
  gridLevel: number;
  cell: number;
}

interface Generalization {
  toleranceMeters: number;
  /** The classes of the level, each with the smallest `sizeMeters` that is kept. */
  minSizes: Partial<Record<FeatureClass, number>>;
  /** The line classes that keep their name. */
  namedLines: FeatureClass[];
}

const REGION_SIZES = { motorway: 0, primary: 0, city: 0, water: 400, forest: 800 };
const CITY_SIZES = { ...REGION_SIZES, secondary: 0, district: 0, water: 100, forest: 250, grass: 250, site: 500 };
const DISTRICT_SIZES = {
  ...CITY_SIZES,
  ...{ ramp: 0, street: 0, tunnel: 0, rail: 0, waterway: 0, station: 0, hospital: 0, police: 0 },
  ...{ water: 30, forest: 60, grass: 60, site: 120, parkName: 200, waterName: 200 },
};
const STREET_SIZES = {
  ...DISTRICT_SIZES,
  ...{ service: 0, path: 0, stop: 0, fuel: 0, parking: 0 },
  ...{ water: 5, forest: 15, grass: 15, site: 15, building: 4, parkName: 40, waterName: 40 },
};

const GENERALIZATIONS: Record<DetailLevel['name'], Generalization> = {
  street: {
    toleranceMeters: 0.4,
    minSizes: STREET_SIZES,
    namedLines: ['motorway', 'primary', 'secondary', 'street', 'service', 'path', 'tunnel', 'waterway'],
  },
  district: {
    toleranceMeters: 2.5,
    minSizes: DISTRICT_SIZES,
    namedLines: ['motorway', 'primary', 'secondary', 'street', 'waterway'],
  },
  city: { toleranceMeters: 14, minSizes: CITY_SIZES, namedLines: ['motorway'] },
  region: { toleranceMeters: 70, minSizes: REGION_SIZES, namedLines: ['motorway'] },
};

/** These areas are pale fills without an outline, on which coarser edges do not show. */
const BACKGROUND_CLASSES: FeatureClass[] = ['forest', 'grass', 'site'];
const BACKGROUND_TOLERANCE_FACTOR = 2;

/** An area that touches more cells is clipped to each of them instead of being repeated. */
const MAX_REPEATED_CELL_COUNT = 4;
/** Clipped parts overlap by this fraction of a cell, so that no seam shows between them. */
const CLIP_MARGIN = 0.01;
const MAX_LINE_POINT_COUNT = 64;

interface Part {
  cells: number[];
  paths: LngLat[][];
}

function clipRings(rings: LngLat[][], cell: number, gridLevel: number): LngLat[][] {
  const { south, west, north, east } = getCellBounds(cell, gridLevel);
  const margin = (east - west) * CLIP_MARGIN;
  const box: BoundingBox = [west - margin, south - margin, east + margin, north + margin];
  const clipped = rings.map((ring) => clipPolygon(ring.slice(1), box));
  return clipped[0].length < 3 ? [] : clipped.filter((ring) => ring.length >= 3).map((ring) => [...ring, ring[0]]);
}

function splitArea(rings: LngLat[][], gridLevel: number): Part[] {
  if (rings[0].length < 4) {
    return [];
  }
  const paths = rings.filter((ring) => ring.length >= 4);
  const cells = getGridCells(getPathBounds(paths[0]), gridLevel);
  if (cells.length <= MAX_REPEATED_CELL_COUNT) {
    return [{ cells, paths }];
  }
  return cells
    .map((cell) => ({ cells: [cell], paths: clipRings(paths, cell, gridLevel) }))
    .filter((part) => part.paths.length > 0);
}

/** Lines are repeated in each cell that they cross and never clipped, which would break their labels and dashes. */
function splitLine(line: LngLat[], gridLevel: number): Part[] {
  const parts: Part[] = [];
  for (let start = 0; start < line.length - 1; start += MAX_LINE_POINT_COUNT - 1) {
    const path = line.slice(start, start + MAX_LINE_POINT_COUNT);
    const cells = path.slice(1).flatMap((point, index) => getGridCells(getPathBounds([path[index], point]), gridLevel));
    parts.push({ cells: [...new Set(cells)], paths: [path] });
  }
  return parts;
}

const isArea = (featureClass: FeatureClass) => AREA_CLASSES.some((areaClass) => areaClass === featureClass);
const isPoint = (featureClass: FeatureClass) => POINT_CLASSES.some((pointClass) => pointClass === featureClass);

function splitFeature({ featureClass, paths }: SourceFeature, { name, gridLevel }: DetailLevel): Part[] {
  if (isPoint(featureClass)) {
    return [{ cells: getGridCells(getPathBounds(paths[0]), gridLevel), paths }];
  }
  const toleranceFactor = BACKGROUND_CLASSES.includes(featureClass) ? BACKGROUND_TOLERANCE_FACTOR : 1;
  const simplified = paths.map((path) => simplifyPath(path, GENERALIZATIONS[name].toleranceMeters * toleranceFactor));
  return isArea(featureClass) ? splitArea(simplified, gridLevel) : splitLine(simplified[0], gridLevel);
}

/** Generalises `features` for `level` and returns the batches of each cell. */
function groupIntoBatches(features: readonly SourceFeature[], level: DetailLevel): Map<number, FeatureBatch[]> {
  const { minSizes, namedLines } = GENERALIZATIONS[level.name];
  const batchesByKey = new Map<string, FeatureBatch>();
  const batchesByCell = new Map<number, FeatureBatch[]>();
  for (const feature of features) {
    const { featureClass } = feature;
    if (feature.sizeMeters < (minSizes[featureClass] ?? Infinity)) {
      continue;
    }
    const name = isPoint(featureClass) || namedLines.includes(featureClass) ? feature.name : '';
    const isOneWay = feature.isOneWay && level.name === 'street';
    for (const { cells, paths } of splitFeature(feature, level)) {
      const key = `${cells.toSorted()} ${featureClass} ${isOneWay} ${name}`;
      let batch = batchesByKey.get(key);
      if (batch === undefined) {
        batch = { id: batchesByKey.size, featureClass, name, isOneWay, geometries: [] };
        batchesByKey.set(key, batch);
        for (const cell of cells) {
          const batches = batchesByCell.get(cell) ?? [];
          batches.push(batch);
          batchesByCell.set(cell, batches);
        }
      }
      batch.geometries.push(paths);
    }
  }
  return batchesByCell;
}

export function buildTiles(features: readonly SourceFeature[]): Tile[] {
  return DETAIL_LEVELS.flatMap((level) =>
    Array.from(groupIntoBatches(features, level), ([cell, batches]) => ({
      gridLevel: level.gridLevel,
      cell,
      ...encodeTile(batches),
    })),
  );
}
