import type { FeatureCollection } from 'geojson';
import type { ComponentType } from 'react';

import type { MapLayer, MapSourceId } from '@/lib/map-style/layer';
import type { CameraPosition, Viewport } from '@/models/maps/camera';
import type { Coordinates } from '@/models/maps/coordinates';
import type { TileStatus } from '@/models/maps/tile-status';

export type BaseStyle = 'light' | 'dark' | 'satellite';

/** The parts of the view that other controls cover. The camera centres on the rest, and the attribution stays clear. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapViewProps {
  baseStyle: BaseStyle;
  /** Drawn over the base style, first layer lowest. Only their paint properties ever change. */
  layers: MapLayer[];
  /** A source is sent to the renderer again only when its object changes. */
  sources: Record<MapSourceId, FeatureCollection>;
  initialCamera: CameraPosition;
  /** The view moves whenever this object or `insets` changes. Null leaves the camera to the user. */
  camera: CameraPosition | null;
  insets: MapInsets;
  isInteractive: boolean;
  onPress(point: Coordinates): void;
  onLongPress(point: Coordinates): void;
  /** Fires on every frame of a movement. */
  onViewportChange(viewport: Viewport, isGesture: boolean): void;
  onTileStatusChange(status: TileStatus): void;
}

/** A north-up map that fills its parent. */
export type MapView = ComponentType<MapViewProps>;
