import { BOLD_FONT, MEDIUM_FONT } from '@/lib/map-style/fonts';
import { interpolateByZoom, type MapLayer, matchClasses, ROUND_LINE } from '@/lib/map-style/layer';
import { type MapPalette, OVERLAY_COLORS } from '@/lib/theme/map-palette';

const ROAD_ZOOMS = [8, 13, 15, 17, 20];

interface RoadStyle {
  featureClass: string;
  color: 'street' | 'secondary' | 'primary' | 'motorway';
  /** One width per entry of ROAD_ZOOMS. */
  widths: number[];
}

/** Lowest first. */
const ROADS: RoadStyle[] = [
  { featureClass: 'service', color: 'street', widths: [0, 0, 1.6, 6, 36] },
  { featureClass: 'street', color: 'street', widths: [0, 1.4, 5, 16, 84] },
  { featureClass: 'ramp', color: 'motorway', widths: [0, 1.4, 4, 12, 64] },
  { featureClass: 'secondary', color: 'secondary', widths: [0.4, 3, 8, 22, 110] },
  { featureClass: 'primary', color: 'primary', widths: [0.7, 4, 9.5, 25, 125] },
  { featureClass: 'motorway', color: 'motorway', widths: [1.2, 4, 8, 26, 140] },
];
const CASING_WIDTHS = [0.6, 1.2, 1.6, 2, 3];

function createGeometryLayer(
  name: string,
  type: 'fill' | 'line',
  featureClass: string,
  paint: MapLayer['paint'],
): MapLayer {
  return { id: `pack-${name}`, type, source: 'pack-geometry', filter: matchClasses(featureClass), paint };
}

function createRoadLayer({ featureClass, color, widths }: RoadStyle, palette: MapPalette, isCasing: boolean): MapLayer {
  const stops = ROAD_ZOOMS.flatMap((zoom, index) => [zoom, widths[index] + (isCasing ? CASING_WIDTHS[index] : 0)]);
  const paint = {
    'line-color': palette[isCasing ? (`${color}Casing` as const) : color],
    'line-width': interpolateByZoom(...stops),
  };
  return {
    ...createGeometryLayer(isCasing ? `${featureClass}-casing` : featureClass, 'line', featureClass, paint),
    layout: ROUND_LINE,
  };
}

/** Returns the land, water, buildings and roads of the installed packs. */
export function createPackGeometryLayers(palette: MapPalette): MapLayer[] {
  const createFillLayer = (name: 'site' | 'grass' | 'forest' | 'water') =>
    createGeometryLayer(name, 'fill', name, { 'fill-color': palette[name] });
  const createLineLayer = (name: string, paint: MapLayer['paint']) => createGeometryLayer(name, 'line', name, paint);
  return [
    // Antialiasing would show the seams between the land polygons of adjacent tiles.
    createGeometryLayer('land', 'fill', 'land', { 'fill-color': palette.land, 'fill-antialias': false }),
    createFillLayer('site'),
    createFillLayer('grass'),
    createFillLayer('forest'),
    createLineLayer('waterway', { 'line-color': palette.water, 'line-width': interpolateByZoom(13, 1, 17, 5, 20, 20) }),
    createFillLayer('water'),
    createGeometryLayer('building', 'fill', 'building', {
      'fill-color': palette.building,
      'fill-outline-color': palette.buildingOutline,
    }),
    createLineLayer('tunnel', {
      'line-color': palette.path,
      'line-opacity': 0.4,
      'line-width': interpolateByZoom(13, 1.5, 17, 9, 20, 50),
      'line-dasharray': [1.2, 0.6],
    }),
    createLineLayer('path', {
      'line-color': palette.path,
      'line-width': interpolateByZoom(15, 0.8, 17, 1.5, 20, 4),
      'line-dasharray': [2, 1.5],
    }),
    createLineLayer('rail', { 'line-color': palette.rail, 'line-width': interpolateByZoom(13, 0.8, 17, 2, 20, 6) }),
    ...ROADS.map((road) => createRoadLayer(road, palette, true)),
    ...ROADS.map((road) => createRoadLayer(road, palette, false)),
  ];
}

/** Returns names and symbols. Where two collide, the later layer wins. */
export function createPackLabelLayers(palette: MapPalette): MapLayer[] {
  function createLabelLayer(name: string, classes: string[], color: string, layout: MapLayer['layout']): MapLayer {
    return {
      id: `pack-${name}-labels`,
      type: 'symbol',
      source: 'pack-labels',
      filter: matchClasses(...classes),
      layout: { 'text-field': ['get', 'name'], 'text-font': MEDIUM_FONT, ...layout },
      paint: { 'text-color': color, 'text-halo-color': palette.halo, 'text-halo-width': 1.3 },
    };
  }
  const alongLine = { 'symbol-placement': 'line', 'symbol-spacing': 220, 'text-max-angle': 35, 'text-padding': 1 };
  const withIcon = {
    'icon-image': ['concat', 'poi-', ['get', 'class']],
    'icon-padding': 6,
    'text-optional': true,
    'text-size': 11,
    'text-anchor': 'top',
    'text-offset': [0, 1.1],
    'text-max-width': 8,
  };

  return [
    {
      id: 'pack-one-way',
      type: 'symbol',
      source: 'pack-labels',
      minzoom: 16,
      filter: ['has', 'isOneWay'],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 110,
        'icon-image': 'one-way',
        'icon-rotation-alignment': 'map',
      },
    },
    {
      ...createLabelLayer('path', ['path', 'service'], palette.secondaryLabel, { ...alongLine, 'text-size': 11 }),
      minzoom: 16,
    },
    createLabelLayer('waterway', ['waterway'], palette.waterLabel, {
      ...alongLine,
      'symbol-spacing': 400,
      'text-size': 13,
      'text-letter-spacing': 0.08,
    }),
    createLabelLayer('water', ['waterName'], palette.waterLabel, { 'text-size': 12 }),
    createLabelLayer('park', ['parkName'], palette.parkLabel, { 'text-size': 12, 'text-max-width': 7 }),
    {
      ...createLabelLayer('parking', ['parking'], palette.secondaryLabel, {
        ...withIcon,
        'text-field': '',
        'icon-padding': 16,
      }),
      minzoom: 16,
    },
    {
      ...createLabelLayer('stop', ['stop', 'fuel'], palette.secondaryLabel, { ...withIcon, 'text-padding': 8 }),
      minzoom: 15.5,
    },
    {
      ...createLabelLayer('street', ['street', 'tunnel'], palette.streetLabel, {
        ...alongLine,
        'text-size': interpolateByZoom(14, 10, 17, 12.5, 20, 17),
      }),
      minzoom: 14.3,
    },
    createLabelLayer('main-road', ['secondary', 'primary'], palette.streetLabel, {
      ...alongLine,
      'symbol-spacing': 280,
      'text-size': interpolateByZoom(13, 10.5, 17, 14, 20, 19),
    }),
    createLabelLayer('landmark', ['station', 'hospital', 'police'], palette.secondaryLabel, {
      ...withIcon,
      'text-field': ['step', ['zoom'], '', 14.3, ['get', 'name']],
    }),
    {
      ...createLabelLayer('motorway', ['motorway'], OVERLAY_COLORS.outline, {
        'symbol-placement': 'line',
        'symbol-spacing': 400,
        'icon-image': 'motorway-sign',
        'icon-padding': 30,
        'icon-rotation-alignment': 'viewport',
        'text-rotation-alignment': 'viewport',
        'text-font': BOLD_FONT,
        'text-size': 10,
      }),
      filter: ['all', matchClasses('motorway'), ['has', 'name']],
      paint: { 'text-color': OVERLAY_COLORS.outline },
    },
    {
      ...createLabelLayer('district', ['district'], palette.secondaryLabel, {
        'text-font': BOLD_FONT,
        'text-size': interpolateByZoom(10.5, 10, 14, 13),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.1,
        'text-padding': 8,
      }),
      maxzoom: 15,
    },
    {
      ...createLabelLayer('city', ['city'], palette.label, {
        'text-font': BOLD_FONT,
        'text-size': interpolateByZoom(6, 12, 12, 18),
      }),
      maxzoom: 12,
    },
  ];
}
