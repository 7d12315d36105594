import type { Coordinates } from '@/models/maps/coordinates';

export type MapShapeKind = 'cordon' | 'cordonLine' | 'searchArea' | 'staging' | 'marker';

export type ShapeGeometry = 'area' | 'line' | 'point';

export const SHAPE_GEOMETRIES: Record<MapShapeKind, ShapeGeometry> = {
  cordon: 'area',
  cordonLine: 'line',
  searchArea: 'area',
  staging: 'point',
  marker: 'point',
};

export const MAX_SHAPE_POINT_COUNT = 500;
export const MAX_SHAPE_LABEL_LENGTH = 80;

/** A drawing. It belongs to an operation, to a template, or to neither (a permanent marker). */
export interface MapShape {
  id: string;
  operationId: string | null;
  templateId: string | null;
  kind: MapShapeKind;
  label: string;
  /** A hex colour chosen by the user; null draws the colour of `kind`. */
  color: string | null;
  /** The vertices. An area does not repeat its first vertex. */
  points: Coordinates[];
  createdAt: string;
}

export type ShapeProblem = 'areaNeedsThreePoints' | 'lineNeedsTwoPoints' | 'needsOnePoint' | 'tooManyPoints';

/** Returns why `points` cannot form a shape of `kind`, or null. Repeated points count once. */
export function findShapeProblem(kind: MapShapeKind, points: readonly Coordinates[]): ShapeProblem | null {
  if (SHAPE_GEOMETRIES[kind] === 'point') {
    return points.length === 1 ? null : 'needsOnePoint';
  }
  if (points.length > MAX_SHAPE_POINT_COUNT) {
    return 'tooManyPoints';
  }
  const distinctCount = new Set(points.map(({ lat, lng }) => `${lat},${lng}`)).size;
  if (SHAPE_GEOMETRIES[kind] === 'line') {
    return distinctCount >= 2 ? null : 'lineNeedsTwoPoints';
  }
  return distinctCount >= 3 ? null : 'areaNeedsThreePoints';
}

type RequiredFields = Pick<MapShape, 'id' | 'kind' | 'points' | 'createdAt'>;

/** Builds a shape and throws if it is invalid. Screens call `findShapeProblem` first. */
export function createMapShape(fields: RequiredFields & Partial<MapShape>): MapShape {
  const shape = { operationId: null, templateId: null, color: null, ...fields, label: fields.label?.trim() ?? '' };
  const problem = findShapeProblem(shape.kind, shape.points);
  if (problem !== null) {
    throw new Error(`Invalid shape of kind "${shape.kind}" with points.length ${shape.points.length}: ${problem}`);
  }
  if (shape.operationId !== null && shape.templateId !== null) {
    throw new Error('A shape must not have both operationId and templateId');
  }
  return shape;
}
