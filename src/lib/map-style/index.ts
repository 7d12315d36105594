import type { MapLayer } from '@/lib/map-style/layer';
import { createOverlayGeometryLayers, createOverlayPointLayers } from '@/lib/map-style/overlay-layers';
import { createPackGeometryLayers, createPackLabelLayers } from '@/lib/map-style/pack-layers';
import {
  createHouseNumberLayer,
  createPrecinctLineLayers,
  createReferenceLabelLayers,
} from '@/lib/map-style/reference-layers';
import type { MapPalette } from '@/lib/theme/map-palette';

/** Returns every layer of the app, lowest first. A layer that is switched off has an empty source. */
export function createMapLayers(palette: MapPalette): MapLayer[] {
  return [
    ...createPackGeometryLayers(palette),
    ...createPrecinctLineLayers(palette),
    ...createOverlayGeometryLayers(),
    createHouseNumberLayer(palette),
    ...createPackLabelLayers(palette),
    ...createReferenceLabelLayers(palette),
    ...createOverlayPointLayers(palette),
  ];
}
