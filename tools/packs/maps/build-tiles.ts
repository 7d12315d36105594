import { type BoundingBox, clipPolygon } from 'lineclip';

import {
  AREA_CLASSES,
  DETAIL_LEVELS,
  type DetailLevel,
  encodeTileFeature,
  type FeatureClass,
  POINT_CLASSES,
} from '@/models/maps/base-tile';
import type { LngLat } from '@/models/maps/geometry-encoding';
import { getCellBounds, getGridCells } from '@/models/maps/grid';

import type { SourceFeature } from './collect-features';
import { getPathBounds, simplifyPath } from './path-geometry';

export interface Tile {
  gridLevel: number;
  cell: number;
  content: Buffer;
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
  const simplified = paths.map((path) => simplifyPath(path, GENERALIZATIONS[name].toleranceMeters));
  return isArea(featureClass) ? splitArea(simplified, gridLevel) : splitLine(simplified[0], gridLevel);
}

export function buildTiles(features: Iterable<SourceFeature>): Tile[] {
  const levels = DETAIL_LEVELS.map((level) => ({ level, chunksByCell: new Map<number, Uint8Array[]>() }));
  let id = 0;
  for (const feature of features) {
    const { featureClass } = feature;
    for (const { level, chunksByCell } of levels) {
      const { minSizes, namedLines } = GENERALIZATIONS[level.name];
      if (feature.sizeMeters < (minSizes[featureClass] ?? Infinity)) {
        continue;
      }
      const name = isPoint(featureClass) || namedLines.includes(featureClass) ? feature.name : '';
      const isOneWay = feature.isOneWay && level.name === 'street';
      for (const { cells, paths } of splitFeature(feature, level)) {
        id += 1;
        const chunk = encodeTileFeature({ id, featureClass, name, isOneWay, paths });
        for (const cell of cells) {
          const chunks = chunksByCell.get(cell) ?? [];
          chunks.push(chunk);
          chunksByCell.set(cell, chunks);
        }
      }
    }
  }
  return levels.flatMap(({ level: { gridLevel }, chunksByCell }) =>
    Array.from(chunksByCell, ([cell, chunks]) => ({ gridLevel, cell, content: Buffer.concat(chunks) })),
  );
}
