import { BOLD_FONT, MEDIUM_FONT } from '@/lib/map-style/fonts';
import { interpolateByZoom, type MapLayer, matchClasses } from '@/lib/map-style/layer';
import { type MapPalette, OVERLAY_COLORS } from '@/lib/theme/map-palette';

export const HOUSE_NUMBER_MIN_ZOOM = 16;
export const KILOMETRE_MARKER_MIN_ZOOM = 10.5;
export const PRECINCT_MIN_ZOOM = 9;

export function createPrecinctLineLayers(palette: MapPalette): MapLayer[] {
  const line = {
    type: 'line',
    source: 'precincts',
    minzoom: PRECINCT_MIN_ZOOM,
    layout: { 'line-join': 'round' },
  } as const;
  return [
    {
      ...line,
      id: 'precinct-band',
      paint: { 'line-color': palette.precinct, 'line-opacity': 0.08, 'line-width': interpolateByZoom(10, 3, 15, 10) },
    },
    {
      ...line,
      id: 'precinct-line',
      paint: { 'line-color': palette.precinct, 'line-opacity': 0.5, 'line-width': interpolateByZoom(10, 0.8, 15, 1.5) },
    },
  ];
}

export function createHouseNumberLayer(palette: MapPalette): MapLayer {
  return {
    id: 'house-numbers',
    type: 'symbol',
    source: 'house-numbers',
    minzoom: HOUSE_NUMBER_MIN_ZOOM,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': MEDIUM_FONT,
      'text-size': interpolateByZoom(16, 9.5, 17, 11, 19, 15),
      'text-padding': 1,
    },
    paint: { 'text-color': palette.secondaryLabel, 'text-halo-color': palette.building, 'text-halo-width': 1 },
  };
}

export function createReferenceLabelLayers(palette: MapPalette): MapLayer[] {
  const precinctLabel = {
    type: 'symbol',
    source: 'precinct-labels',
    paint: { 'text-color': palette.precinct, 'text-halo-color': palette.halo, 'text-halo-width': 1.5 },
  } as const;
  const precinctText = { 'text-field': ['get', 'name'], 'text-font': BOLD_FONT };
  return [
    {
      ...precinctLabel,
      id: 'precinct-labels',
      filter: matchClasses('name'),
      minzoom: PRECINCT_MIN_ZOOM,
      maxzoom: 15,
      layout: { ...precinctText, 'text-size': 13 },
    },
    {
      ...precinctLabel,
      id: 'precinct-boundary-labels',
      filter: matchClasses('boundary'),
      minzoom: 14,
      layout: {
        ...precinctText,
        'text-size': 11,
        'symbol-placement': 'line',
        'symbol-spacing': 420,
        'text-offset': [0, 1.1],
        'text-padding': 24,
      },
    },
    {
      id: 'kilometre-markers',
      type: 'symbol',
      source: 'kilometre-markers',
      minzoom: KILOMETRE_MARKER_MIN_ZOOM,
      layout: {
        'icon-image': 'kilometre-sign',
        'icon-padding': 6,
        'text-field': ['get', 'name'],
        'text-font': BOLD_FONT,
        'text-size': 10,
      },
      paint: { 'text-color': OVERLAY_COLORS.outline },
    },
  ];
}
