import { type Bounds, type Coordinates, getDistanceMeters } from '@/models/maps/coordinates';

export interface CameraPosition {
  center: Coordinates;
  zoom: number;
}

/** Either a fixed position, or bounds to fit without zooming in beyond `maxZoom`. */
export type CameraTarget = CameraPosition | { bounds: Bounds; maxZoom?: number };

export interface Viewport extends CameraPosition {
  bounds: Bounds;
}

export interface Size {
  width: number;
  height: number;
}

export const GERMANY_CAMERA: CameraPosition = { center: { lat: 51.2, lng: 10.4 }, zoom: 4.6 };
/** Shows house numbers. */
export const STREET_ZOOM = 16.3;
/** Shows every street of a district. */
export const DISTRICT_ZOOM = 13.5;
export const MIN_ZOOM = 4;
export const MAX_ZOOM = 19.5;
export const CAMERA_ANIMATION_MS = 500;

/** The width of the world in points at zoom 0, in Mapbox and MapLibre. */
const WORLD_SIZE = 512;
/** Keeps the label below a fitted point clear of the attribution. */
const FIT_MARGIN = 54;
const MIN_FIT_SIZE = 40;
const TOUCH_RADIUS = 28;

const toMercator = (lat: number) => (Math.asinh(Math.tan((lat * Math.PI) / 180)) * 180) / Math.PI;
const fromMercator = (y: number) => (Math.atan(Math.sinh((y * Math.PI) / 180)) * 180) / Math.PI;

export function resolveCamera(target: CameraTarget, size: Size): CameraPosition {
  if ('center' in target) {
    return target;
  }
  const { bounds, maxZoom = STREET_ZOOM } = target;
  const south = toMercator(bounds.south);
  const north = toMercator(bounds.north);
  const getZoom = (length: number, degrees: number) =>
    Math.log2((Math.max(length - 2 * FIT_MARGIN, MIN_FIT_SIZE) * 360) / (degrees * WORLD_SIZE));
  return {
    center: { lat: fromMercator((south + north) / 2), lng: (bounds.west + bounds.east) / 2 },
    zoom: Math.min(maxZoom, getZoom(size.width, bounds.east - bounds.west), getZoom(size.height, north - south)),
  };
}

export function getViewport({ center, zoom }: CameraPosition, size: Size): Viewport {
  const degreesPerPoint = 360 / (WORLD_SIZE * 2 ** zoom);
  const halfWidth = (size.width / 2) * degreesPerPoint;
  const halfHeight = (size.height / 2) * degreesPerPoint;
  const y = toMercator(center.lat);
  return {
    center,
    zoom,
    bounds: {
      south: fromMercator(y - halfHeight),
      west: center.lng - halfWidth,
      north: fromMercator(y + halfHeight),
      east: center.lng + halfWidth,
    },
  };
}

function getMetersPerPoint(lat: number, zoom: number): number {
  return (40_075_017 * Math.cos((lat * Math.PI) / 180)) / (WORLD_SIZE * 2 ** zoom);
}

/** Returns the item nearest to `touch`, if one is within a fingertip's reach at `zoom`. */
export function findTouchedItem<Item>(
  items: readonly Item[],
  getPoint: (item: Item) => Coordinates,
  touch: Coordinates,
  zoom: number,
): Item | undefined {
  const getDistance = (item: Item) => getDistanceMeters(touch, getPoint(item));
  return items
    .filter((item) => getDistance(item) <= TOUCH_RADIUS * getMetersPerPoint(touch.lat, zoom))
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}
