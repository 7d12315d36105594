import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

import { type Coordinates, getEnclosingBounds } from '@/models/maps/coordinates';
import { toLngLat } from '@/models/maps/geometry-encoding';

type Path = readonly Coordinates[];

export function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export const EMPTY_COLLECTION = createCollection([]);

export function createPoint(point: Coordinates, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: toLngLat(point) } };
}

/** Returns no feature for fewer than two points, which would be invalid GeoJSON. */
export function createLines(paths: readonly Path[], properties: GeoJsonProperties): Feature[] {
  return paths
    .filter((path) => path.length >= 2)
    .map((path) => ({
      type: 'Feature',
      properties,
      geometry: { type: 'LineString', coordinates: path.map(toLngLat) },
    }));
}

export function createPolygon(rings: readonly Path[], properties: GeoJsonProperties): Feature {
  const coordinates = rings.map((ring) => [...ring, ring[0]].map(toLngLat));
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates } };
}

export function getPathMiddle(path: Path): Coordinates {
  const { south, west, north, east } = getEnclosingBounds(path);
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}
