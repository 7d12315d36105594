import type { BaseFeature, FeatureClass } from '@/models/maps/base-tile';

import { BODY_LEFT, BODY_RIGHT, createText, type PageElement, type Point, PRINT_COLORS, type TextStyle } from './page';
import { type Projection, SKETCH_HEIGHT } from './sketch-projection';
import { type FontMetrics, measureText } from './text-wrapping';

const AREA_FILLS: Partial<Record<FeatureClass, string>> = {
  grass: '#EEF5EA',
  forest: '#E6F0E1',
  water: '#DCEAF6',
  building: '#EFEFF1',
};
const STREET_WIDTHS_METERS: Partial<Record<FeatureClass, number>> = {
  motorway: 14,
  primary: 12,
  secondary: 10,
  street: 7,
  ramp: 6,
  service: 3.5,
  path: 1.5,
};
const STREET_COLOR = '#D8DBE1';
const LABEL_STYLE: TextStyle = { size: 6.5, lineHeight: 8, weight: 'regular', color: PRINT_COLORS.secondaryText };
const MIN_LABEL_DISTANCE = 46;
const LABEL_FRAME_MARGIN = 34;

interface StreetSegment {
  name: string;
  center: Point;
  length: number;
  rotationDegrees: number;
}

function projectPath(path: number[][], { projectPoint }: Projection): Point[] {
  return path.map(([lng, lat]) => projectPoint({ lat, lng }));
}

function drawArea({ geometry, properties }: BaseFeature, projection: Projection): PageElement[] {
  const fill = AREA_FILLS[properties.class];
  if (geometry.type !== 'Polygon' || !fill) return [];
  return geometry.coordinates.map((ring, index) => ({
    kind: 'path',
    points: projectPath(ring, projection),
    isClosed: true,
    fill: index === 0 ? fill : PRINT_COLORS.paper,
  }));
}

function drawStreet({ geometry, properties }: BaseFeature, projection: Projection): PageElement[] {
  const widthMeters = STREET_WIDTHS_METERS[properties.class];
  if (geometry.type !== 'LineString' || !widthMeters) return [];
  const strokeWidth = Math.max(0.5, widthMeters * projection.pointsPerMeter);
  return [{ kind: 'path', points: projectPath(geometry.coordinates, projection), stroke: STREET_COLOR, strokeWidth }];
}

function listStreetSegments(
  { geometry, properties: { name, class: featureClass } }: BaseFeature,
  projection: Projection,
): StreetSegment[] {
  if (geometry.type !== 'LineString' || !name || !STREET_WIDTHS_METERS[featureClass]) return [];
  const points = projectPath(geometry.coordinates, projection);
  return points.slice(1).map(({ x, y }, index) => {
    const previous = points[index];
    return {
      name,
      center: { x: (x + previous.x) / 2, y: (y + previous.y) / 2 },
      length: Math.hypot(x - previous.x, y - previous.y),
      // From -90 to 90, so that no name is upside down.
      rotationDegrees: (Math.atan((y - previous.y) / (x - previous.x)) * 180) / Math.PI,
    };
  });
}

function isInsideFrame({ x, y }: Point): boolean {
  const margin = LABEL_FRAME_MARGIN;
  return x > BODY_LEFT + margin && x < BODY_RIGHT - margin && y > margin && y < SKETCH_HEIGHT - margin;
}

/** Names each street once, along its longest segment that is clear of `obstacles` and other names. */
function drawStreetNames(segments: StreetSegment[], obstacles: Point[], metrics: FontMetrics): PageElement[] {
  const labels: StreetSegment[] = [];
  const occupiedPoints = [...obstacles];
  for (const segment of segments.sort((first, second) => second.length - first.length)) {
    const { name, center, length } = segment;
    const isClear = occupiedPoints.every(({ x, y }) => Math.hypot(x - center.x, y - center.y) > MIN_LABEL_DISTANCE);
    const isLongEnough = length > measureText(name, LABEL_STYLE, metrics) / 3;
    if (isInsideFrame(center) && isClear && isLongEnough && labels.every((label) => label.name !== name)) {
      labels.push(segment);
      occupiedPoints.push(center);
    }
  }
  return labels.map(({ name, center, rotationDegrees }) => ({
    ...createText(name, LABEL_STYLE, { x: center.x, y: center.y - LABEL_STYLE.lineHeight / 2 }, 'middle'),
    rotationDegrees,
  }));
}

/** Draws pale buildings, water and named streets. The result extends beyond the frame. */
export function drawBaseMap(
  features: BaseFeature[],
  obstacles: Point[],
  projection: Projection,
  metrics: FontMetrics,
): PageElement[] {
  const segments = features.flatMap((feature) => listStreetSegments(feature, projection));
  return [
    ...Object.keys(AREA_FILLS).flatMap((areaClass) =>
      features
        .filter(({ properties }) => properties.class === areaClass)
        .flatMap((feature) => drawArea(feature, projection)),
    ),
    ...features.flatMap((feature) => drawStreet(feature, projection)),
    ...drawStreetNames(segments, obstacles, metrics),
  ];
}
