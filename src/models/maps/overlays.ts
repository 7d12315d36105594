import type { Coordinates } from '@/models/maps/coordinates';
import type { MapShapeKind } from '@/models/maps/map-shape';

export interface MapPosition extends Coordinates {
  headingDegrees?: number | null;
  /** Draws the dot in grey. */
  isStale?: boolean;
}

/** A small labelled dot, such as a secondary location, a sighting or a POI. */
export interface MapPin extends Coordinates {
  label: string;
  color?: string;
}

/** A shape that the user is still drawing. */
export interface DraftShape {
  kind: MapShapeKind;
  points: readonly Coordinates[];
}

/** A computed area, such as the search radius or one of its sectors. */
export interface MapArea {
  id: string;
  variant: 'radius' | 'sectorOpen' | 'sectorAssigned' | 'sectorSearched';
  /** Each polygon is an outer ring followed by its holes. A ring does not repeat its first point. */
  polygons: Coordinates[][][];
  label?: string;
  /** Defaults to the centre of the first ring's bounds. */
  labelPosition?: Coordinates;
}
