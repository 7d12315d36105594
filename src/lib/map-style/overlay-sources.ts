import type { Feature, FeatureCollection } from 'geojson';

import { createCollection, createLines, createPoint, createPolygon, getPathMiddle } from '@/lib/map-style/features';
import { OVERLAY_COLORS } from '@/lib/theme/map-palette';
import type { Coordinates } from '@/models/maps/coordinates';
import { type MapShape, SHAPE_GEOMETRIES } from '@/models/maps/map-shape';
import type { DraftShape, MapArea, MapPin, MapPosition } from '@/models/maps/overlays';

export interface ShapeOverlays {
  incident?: Coordinates | null;
  pins?: readonly MapPin[];
  shapes?: readonly Pick<MapShape, 'kind' | 'label' | 'color' | 'points'>[];
  draft?: DraftShape | null;
  areas?: readonly MapArea[];
}

function createShapeFeatures({ kind, points }: DraftShape, color: string): Feature[] {
  if (SHAPE_GEOMETRIES[kind] === 'point') {
    return points.map((point) => createPoint(point, { class: kind, color }));
  }
  if (SHAPE_GEOMETRIES[kind] === 'line') {
    return createLines([points], { class: 'barrier', color });
  }
  if (points.length < 3) {
    return createLines([points], { class: 'line', color });
  }
  return [createPolygon([points], { class: kind === 'searchArea' ? 'dashedArea' : 'area', color })];
}

function createDraftFeatures(draft: DraftShape): Feature[] {
  const color = OVERLAY_COLORS[draft.kind];
  const vertices = SHAPE_GEOMETRIES[draft.kind] === 'point' ? [] : draft.points;
  return [
    ...createShapeFeatures(draft, color),
    ...vertices.map((point) => createPoint(point, { class: 'vertex', color })),
  ];
}

export function createShapeSource({
  incident,
  pins = [],
  shapes = [],
  draft,
  areas = [],
}: ShapeOverlays): FeatureCollection {
  const hasSectors = areas.some(({ variant }) => variant !== 'radius');
  const getAreaClass = ({ variant }: MapArea) => (variant === 'radius' && hasSectors ? 'dashedOutline' : 'dashedArea');
  return createCollection([
    ...areas.flatMap((area) =>
      area.polygons.map((rings) =>
        createPolygon(rings, { class: getAreaClass(area), color: OVERLAY_COLORS[area.variant] }),
      ),
    ),
    ...shapes.flatMap((shape) => createShapeFeatures(shape, shape.color ?? OVERLAY_COLORS[shape.kind])),
    ...(draft ? createDraftFeatures(draft) : []),
    ...pins.map((pin) => createPoint(pin, { class: 'pin', color: pin.color ?? OVERLAY_COLORS.pin })),
    ...(incident ? [createPoint(incident, { class: 'incident', color: OVERLAY_COLORS.incident })] : []),
  ]);
}

export function createShapeLabelSource({ pins = [], shapes = [], areas = [] }: ShapeOverlays): FeatureCollection {
  const createLabel = (point: Coordinates, name: string | undefined, labelClass: 'area' | 'point') =>
    name ? [createPoint(point, { class: labelClass, name })] : [];
  return createCollection([
    // Drawn areas often surround the incident, so their labels are offset like those of points.
    ...shapes.flatMap(({ points, label }) => createLabel(getPathMiddle(points), label, 'point')),
    ...pins.flatMap((pin) => createLabel(pin, pin.label, 'point')),
    ...areas
      .filter(({ polygons }) => polygons.length > 0)
      .flatMap(({ polygons, label, labelPosition }) =>
        createLabel(labelPosition ?? getPathMiddle(polygons[0][0]), label, 'area'),
      ),
  ]);
}

/** `trackSegments` are the recorded stretches; a dashed line bridges the gap between each two. */
export function createRouteSource(
  route: readonly Coordinates[],
  trackSegments: readonly (readonly Coordinates[])[],
): FeatureCollection {
  const segments = trackSegments.filter((segment) => segment.length > 0);
  const gaps = segments.slice(1).map((segment, index) => [segments[index][segments[index].length - 1], segment[0]]);
  return createCollection([
    ...createLines(segments, { class: 'track' }),
    ...createLines(gaps, { class: 'gap' }),
    ...createLines([route], { class: 'route' }),
  ]);
}

export function createPositionSource(position: MapPosition): FeatureCollection {
  const { isStale = false, headingDegrees = null } = position;
  const heading = isStale || headingDegrees === null ? {} : { heading: headingDegrees };
  return createCollection([
    createPoint(position, { color: isStale ? OVERLAY_COLORS.stalePosition : OVERLAY_COLORS.route, ...heading }),
  ]);
}

/** Up to this count, three points at one location reach the hottest colour. */
const MAX_FULL_WEIGHT_POINT_COUNT = 20;

/** The weight falls with the number of points, so that a large archive does not turn the whole map red. */
export function createHeatmapSource(points: readonly Coordinates[]): FeatureCollection {
  const weight = Math.min(1, (MAX_FULL_WEIGHT_POINT_COUNT / points.length) ** 0.6);
  return createCollection(points.map((point) => createPoint(point, { weight })));
}
