import type { Feature, Geometry } from 'geojson';

import type { Bounds } from '@/models/maps/coordinates';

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
export const FEATURE_CLASSES = [...AREA_CLASSES, ...LINE_CLASSES, ...POINT_CLASSES] as const;
export type FeatureClass = (typeof FEATURE_CLASSES)[number];

export const FIRST_LINE_CLASS_INDEX = AREA_CLASSES.length;
export const FIRST_POINT_CLASS_INDEX = AREA_CLASSES.length + LINE_CLASSES.length;

export type BaseFeature = Feature<Geometry, { class: FeatureClass; name?: string; isOneWay?: boolean }>;

export interface BaseMap {
  /** The extent of each tile that a pack holds. A pack's own bounds can be mostly empty, such as around an island. */
  tileBounds: Bounds[];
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
