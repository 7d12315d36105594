/**
 * A tile is a sequence of batches in 32-bit words, which an engine without a JIT reads faster than varints.
 *
 *   batch:   id, word count, class index, name index, isOneWay, units per degree, west, south, paths
 *   path:    point count with the bit IS_HOLE, points (a ring omits its closing point)
 *   point:   16 bits east and 16 bits north of the batch's corner
 */
import {
  type BaseFeature,
  FEATURE_CLASSES,
  type FeatureClass,
  FIRST_LINE_CLASS_INDEX,
  FIRST_POINT_CLASS_INDEX,
} from '@/models/maps/base-tile';
import { getEnclosingBounds } from '@/models/maps/coordinates';
import { fromLngLat, type LngLat } from '@/models/maps/geometry-encoding';

/** Features with equal properties that touch the same cells. */
export interface FeatureBatch {
  /** Equal in all tiles that repeat the batch. */
  id: number;
  featureClass: FeatureClass;
  name: string;
  isOneWay: boolean;
  /** For each feature, the closed rings of an area (outer ring first), one line, or one path of a single point. */
  geometries: LngLat[][][];
}

export interface EncodedTile {
  /** The names that the batches refer to by index, as a JSON array. */
  namesJson: string;
  content: Uint8Array;
}

const HEADER_WORD_COUNT = 8;
/** Marks a ring that belongs to the area before it. */
const IS_HOLE = 1;
const MAX_POINT_OFFSET = 0xffff;
/** One unit is about 0.11 m. */
const MAX_UNITS_PER_DEGREE = 1e6;

/** Returns the finest decimal resolution at which `extentDegrees` fits into a point's offset, with rounding. */
function chooseUnitsPerDegree(extentDegrees: number): number {
  let unitsPerDegree = MAX_UNITS_PER_DEGREE;
  while (extentDegrees * unitsPerDegree + 1 > MAX_POINT_OFFSET) unitsPerDegree /= 10;
  return unitsPerDegree;
}

function encodeBatch({ id, featureClass, isOneWay, geometries }: FeatureBatch, nameIndex: number): number[] {
  const bounds = getEnclosingBounds(geometries.flat(2).map(fromLngLat));
  const unitsPerDegree = chooseUnitsPerDegree(Math.max(bounds.east - bounds.west, bounds.north - bounds.south));
  const toUnits = (degrees: number) => Math.round(degrees * unitsPerDegree);
  const [west, south] = [toUnits(bounds.west), toUnits(bounds.south)];
  const classIndex = FEATURE_CLASSES.indexOf(featureClass);
  const isArea = classIndex < FIRST_LINE_CLASS_INDEX;

  const words = [id, 0, classIndex, nameIndex, Number(isOneWay), unitsPerDegree, west, south];
  for (const paths of geometries) {
    paths.forEach((path, index) => {
      const points = isArea ? path.slice(0, -1) : path;
      words.push((points.length << 1) | (index > 0 ? IS_HOLE : 0));
      for (const [lng, lat] of points) words.push(((toUnits(lng) - west) << 16) | (toUnits(lat) - south));
    });
  }
  words[1] = words.length;
  return words;
}

export function encodeTile(batches: readonly FeatureBatch[]): EncodedTile {
  const names = [...new Set(batches.map(({ name }) => name))];
  const words = batches.flatMap((batch) => encodeBatch(batch, names.indexOf(batch.name)));
  return { namesJson: JSON.stringify(names), content: new Uint8Array(Int32Array.from(words).buffer) };
}

/** Appends the features of the batch at `words[start]` to `features`. They share one properties object. */
function decodeBatch(words: Int32Array, start: number, names: string[], features: BaseFeature[]): void {
  const end = start + words[start + 1];
  const classIndex = words[start + 2];
  const name = names[words[start + 3]];
  const isOneWay = words[start + 4] === 1;
  const unitsPerDegree = words[start + 5];
  const west = words[start + 6];
  const south = words[start + 7];
  const featureClass = FEATURE_CLASSES[classIndex];
  const properties: BaseFeature['properties'] = name === '' ? { class: featureClass } : { class: featureClass, name };
  if (isOneWay) properties.isOneWay = true;

  const isArea = classIndex < FIRST_LINE_CLASS_INDEX;
  let rings: LngLat[][] = [];
  for (let position = start + HEADER_WORD_COUNT; position < end;) {
    const pathHeader = words[position++];
    const pointCount = pathHeader >> 1;
    const path = new Array<LngLat>(isArea ? pointCount + 1 : pointCount);
    for (let index = 0; index < pointCount; index++) {
      const point = words[position++];
      path[index] = [(west + (point >>> 16)) / unitsPerDegree, (south + (point & 0xffff)) / unitsPerDegree];
    }

    if (isArea) {
      path[pointCount] = path[0];
      if (pathHeader & IS_HOLE) {
        rings.push(path);
      } else {
        rings = [path];
        features.push({ type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: rings } });
      }
    } else if (classIndex < FIRST_POINT_CLASS_INDEX) {
      features.push({ type: 'Feature', properties, geometry: { type: 'LineString', coordinates: path } });
    } else {
      features.push({ type: 'Feature', properties, geometry: { type: 'Point', coordinates: path[0] } });
    }
  }
}

/** Returns the features of `classes` in `tiles`. A feature that several tiles repeat is returned once. */
export function decodeTiles(
  tiles: readonly EncodedTile[],
  classes: readonly FeatureClass[] = FEATURE_CLASSES,
): BaseFeature[] {
  const isClassIncluded = FEATURE_CLASSES.map((featureClass) => classes.includes(featureClass));
  const decodedIds = new Set<number>();
  const features: BaseFeature[] = [];
  for (const { namesJson, content } of tiles) {
    const names: string[] = JSON.parse(namesJson);
    // Copies `content`, because a database driver may return a view that is not aligned to four bytes.
    const words = new Int32Array(new Uint8Array(content).buffer);
    for (let start = 0; start < words.length; start += words[start + 1]) {
      if (isClassIncluded[words[start + 2]] && !decodedIds.has(words[start])) {
        decodedIds.add(words[start]);
        decodeBatch(words, start, names, features);
      }
    }
  }
  return features;
}
