/**
 * Labels have sources of their own: a renderer draws nothing of a source whose glyphs are unavailable, and
 * roads and cordons must survive that.
 */
export const MAP_SOURCE_IDS = [
  'pack-geometry',
  'pack-labels',
  'house-numbers',
  'kilometre-markers',
  'precincts',
  'precinct-labels',
  'heatmap',
  'shapes',
  'shape-labels',
  'route',
  'position',
] as const;
export type MapSourceId = (typeof MAP_SOURCE_IDS)[number];

export type Expression = [operator: string, ...operands: unknown[]];

/** A layer of the Mapbox style specification, limited to what Mapbox and MapLibre both render. */
export interface MapLayer {
  id: string;
  type: 'fill' | 'line' | 'circle' | 'symbol' | 'heatmap';
  source: MapSourceId;
  filter?: Expression;
  minzoom?: number;
  maxzoom?: number;
  layout?: Record<string, unknown>;
  paint?: Record<string, unknown>;
}

export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' };

export function matchClasses(...classes: string[]): Expression {
  return ['match', ['get', 'class'], classes, true, false];
}

/** `stops` alternates zoom levels and values. */
export function interpolateByZoom(...stops: number[]): Expression {
  return ['interpolate', ['exponential', 1.6], ['zoom'], ...stops];
}
