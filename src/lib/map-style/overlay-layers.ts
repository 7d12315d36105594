import { BOLD_FONT } from '@/lib/map-style/fonts';
import { interpolateByZoom, type MapLayer, matchClasses, ROUND_LINE } from '@/lib/map-style/layer';
import { HEATMAP_STOPS, type MapPalette, OVERLAY_COLORS } from '@/lib/theme/map-palette';

const FEATURE_COLOR = ['get', 'color'];

function createShapeLayer(name: string, type: MapLayer['type'], classes: string[], paint: MapLayer['paint']): MapLayer {
  return { id: `shape-${name}`, type, source: 'shapes', filter: matchClasses(...classes), paint };
}

function createDotPaint(radius: number, color: unknown): MapLayer['paint'] {
  return {
    'circle-radius': radius,
    'circle-color': color,
    'circle-stroke-color': OVERLAY_COLORS.outline,
    'circle-stroke-width': 2.5,
  };
}

/** Circles take no part in label placement, so an invisible symbol keeps the map's labels out from under them. */
function createClearanceLayer(source: MapLayer['source']): MapLayer {
  return {
    id: `${source}-clearance`,
    type: 'symbol',
    source,
    filter: ['==', ['geometry-type'], 'Point'],
    layout: { 'icon-image': 'shape-marker', 'icon-size': 0.7, 'icon-allow-overlap': true },
    paint: { 'icon-opacity': 0 },
  };
}

/** Returns the overlays that lie under street names. */
export function createOverlayGeometryLayers(): MapLayer[] {
  const routeLine = {
    type: 'line',
    source: 'route',
    filter: matchClasses('route', 'track'),
    layout: ROUND_LINE,
  } as const;
  return [
    {
      id: 'heatmap',
      type: 'heatmap',
      source: 'heatmap',
      paint: {
        'heatmap-radius': interpolateByZoom(8, 20, 13, 44, 17, 80),
        'heatmap-weight': ['get', 'weight'],
        'heatmap-opacity': 0.8,
        'heatmap-color': ['interpolate', ['linear'], ['heatmap-density'], ...HEATMAP_STOPS],
      },
    },
    createShapeLayer('fill', 'fill', ['area', 'dashedArea'], { 'fill-color': FEATURE_COLOR, 'fill-opacity': 0.15 }),
    createShapeLayer('dashed-outline', 'line', ['dashedArea', 'dashedOutline'], {
      'line-color': FEATURE_COLOR,
      'line-width': 2,
      'line-dasharray': [3, 2],
    }),
    {
      ...createShapeLayer('outline', 'line', ['area', 'line'], { 'line-color': FEATURE_COLOR, 'line-width': 2.5 }),
      layout: ROUND_LINE,
    },
    {
      ...routeLine,
      id: 'route-casing',
      paint: { 'line-color': OVERLAY_COLORS.routeCasing, 'line-width': interpolateByZoom(10, 5, 17, 9) },
    },
    {
      ...routeLine,
      id: 'route-line',
      paint: { 'line-color': OVERLAY_COLORS.route, 'line-width': interpolateByZoom(10, 3.5, 17, 6.5) },
    },
    {
      id: 'track-gap',
      type: 'line',
      source: 'route',
      filter: matchClasses('gap'),
      paint: { 'line-color': OVERLAY_COLORS.stalePosition, 'line-width': 3.5, 'line-dasharray': [1.5, 1.5] },
    },
    {
      ...createShapeLayer('barrier', 'line', ['barrier'], { 'line-color': FEATURE_COLOR, 'line-width': 8 }),
      layout: ROUND_LINE,
    },
    createShapeLayer('barrier-stripes', 'line', ['barrier'], {
      'line-color': OVERLAY_COLORS.outline,
      'line-width': 4.5,
      'line-dasharray': [1.5, 1.5],
    }),
  ];
}

/** Returns the overlays that lie on top of everything. */
export function createOverlayPointLayers(palette: MapPalette): MapLayer[] {
  const labelPaint = { 'text-color': palette.label, 'text-halo-color': palette.halo, 'text-halo-width': 2 };
  const labelLayout = {
    'text-field': ['get', 'name'],
    'text-font': BOLD_FONT,
    'text-size': 12.5,
    'text-max-width': 12,
  };
  const position = { source: 'position', type: 'circle' } as const;
  return [
    createClearanceLayer('shapes'),
    createClearanceLayer('position'),
    createShapeLayer('incident-halo', 'circle', ['incident'], {
      'circle-radius': 22,
      'circle-color': FEATURE_COLOR,
      'circle-opacity': 0.22,
    }),
    createShapeLayer('vertex', 'circle', ['vertex'], createDotPaint(5, FEATURE_COLOR)),
    createShapeLayer('dot', 'circle', ['pin'], createDotPaint(7, FEATURE_COLOR)),
    createShapeLayer('badge', 'circle', ['staging', 'marker'], createDotPaint(12, FEATURE_COLOR)),
    {
      ...createShapeLayer('badge-icon', 'symbol', ['staging', 'marker'], {}),
      layout: { 'icon-image': ['concat', 'shape-', ['get', 'class']], 'icon-allow-overlap': true },
    },
    createShapeLayer('incident', 'circle', ['incident'], createDotPaint(10, FEATURE_COLOR)),
    {
      ...position,
      id: 'position-halo',
      paint: { 'circle-radius': 24, 'circle-color': FEATURE_COLOR, 'circle-opacity': 0.18 },
    },
    {
      id: 'position-heading',
      type: 'symbol',
      source: 'position',
      filter: ['has', 'heading'],
      layout: {
        'icon-image': 'heading',
        'icon-rotate': ['get', 'heading'],
        'icon-rotation-alignment': 'map',
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
    },
    { ...position, id: 'position-dot', paint: createDotPaint(8, FEATURE_COLOR) },
    {
      id: 'area-labels',
      type: 'symbol',
      source: 'shape-labels',
      filter: matchClasses('area'),
      layout: labelLayout,
      paint: labelPaint,
    },
    {
      id: 'point-labels',
      type: 'symbol',
      source: 'shape-labels',
      filter: matchClasses('point'),
      layout: { ...labelLayout, 'text-variable-anchor': ['top', 'bottom', 'left', 'right'], 'text-radial-offset': 1.4 },
      paint: labelPaint,
    },
  ];
}
