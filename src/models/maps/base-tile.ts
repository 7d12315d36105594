import type { Feature, Geometry } from 'geojson';
import { PbfReader, PbfWriter } from 'pbf';

import type { Bounds } from '@/models/maps/coordinates';
import { type LngLat, readPath, writePath } from '@/models/maps/geometry-encoding';

export const AREA_CLASSES = ['site', 'grass', 'forest', 'water', 'building'] as const;
const LINE_CLASSES = [
  'motorway',
  'ramp',
  'primary',
  'secondary',
  'street',
  'service',
  'path',
  'tunnel',
  'rail',
  'waterway',
] as const;
export const POINT_CLASSES = [
  'city',
  'district',
  'parkName',
  'waterName',
  'station',
  'stop',
  'hospital',
  'police',
  'fuel',
  'parking',
] as const;

/** A tile stores the index into this list, so a change needs a new pack format version. */
const FEATURE_CLASSES = [...AREA_CLASSES, ...LINE_CLASSES, ...POINT_CLASSES] as const;
export type FeatureClass = (typeof FEATURE_CLASSES)[number];

export interface TileFeature {
  /** Equal in all tiles that repeat the feature. */
  id: number;
  featureClass: FeatureClass;
  name: string;
  isOneWay: boolean;
  /** The closed rings of an area (outer ring first), one line, or one path of a single point. */
  paths: LngLat[][];
}

export type BaseFeature = Feature<Geometry, { class: FeatureClass; name?: string; isOneWay?: boolean }> & {
  id: number;
};

export interface BaseMap {
  /** The extent of each pack in view. */
  packBounds: Bounds[];
  features: BaseFeature[];
}

export interface DetailLevel {
  name: 'street' | 'district' | 'city' | 'region';
  minZoom: number;
  gridLevel: number;
}

/** Each level's cell size keeps a phone's viewport at about 15 tiles or fewer. */
export const DETAIL_LEVELS: DetailLevel[] = [
  { name: 'street', minZoom: 15, gridLevel: 16 },
  { name: 'district', minZoom: 13, gridLevel: 14 },
  { name: 'city', minZoom: 10.5, gridLevel: 12 },
  { name: 'region', minZoom: -Infinity, gridLevel: 8 },
];

export function getDetailLevel(zoom: number): DetailLevel {
  return DETAIL_LEVELS[DETAIL_LEVELS.findIndex(({ minZoom }) => zoom >= minZoom)];
}

const HAS_NAME = 1;
const IS_ONE_WAY = 2;
const FLAG_BIT_COUNT = 2;

/** A tile is the concatenation of its encoded features. */
export function encodeTileFeature({ id, featureClass, name, isOneWay, paths }: TileFeature): Uint8Array {
  const writer = new PbfWriter();
  writer.writeVarint(id);
  writer.writeVarint(
    (FEATURE_CLASSES.indexOf(featureClass) << FLAG_BIT_COUNT) | (name ? HAS_NAME : 0) | (isOneWay ? IS_ONE_WAY : 0),
  );
  if (name) {
    writer.writeString(name);
  }
  writer.writeVarint(paths.length);
  paths.forEach((path) => writePath(writer, path));
  return writer.finish();
}

function createGeometry(classIndex: number, paths: LngLat[][]): Geometry {
  if (classIndex < AREA_CLASSES.length) {
    return { type: 'Polygon', coordinates: paths };
  }
  if (classIndex < AREA_CLASSES.length + LINE_CLASSES.length) {
    return { type: 'LineString', coordinates: paths[0] };
  }
  return { type: 'Point', coordinates: paths[0][0] };
}

export function decodeTile(bytes: Uint8Array): BaseFeature[] {
  const reader = new PbfReader(bytes);
  const features: BaseFeature[] = [];
  while (reader.pos < reader.length) {
    const id = reader.readVarint();
    const header = reader.readVarint();
    const classIndex = header >> FLAG_BIT_COUNT;
    const properties: BaseFeature['properties'] = { class: FEATURE_CLASSES[classIndex] };
    if (header & HAS_NAME) {
      properties.name = reader.readString();
    }
    if (header & IS_ONE_WAY) {
      properties.isOneWay = true;
    }
    const paths: LngLat[][] = [];
    for (let pathCount = reader.readVarint(); pathCount > 0; pathCount -= 1) {
      paths.push(readPath(reader));
    }
    features.push({ type: 'Feature', id, properties, geometry: createGeometry(classIndex, paths) });
  }
  return features;
}
