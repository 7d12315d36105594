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
  motorway: 10,
  primary: 12,
  secondary: 10,
  street: 7,
  ramp: 6,
  service: 3.5,
  path: 1.5,
};
const STREET_COLOR = '#D8DBE1';
const MOTORWAY_COLOR = '#C2C7D0';
const LABEL_STYLE: TextStyle = { size: 6.5, lineHeight: 8, weight: 'regular', color: PRINT_COLORS.secondaryText };
const MIN_LABEL_DISTANCE = 46;
const LABEL_FRAME_MARGIN = 34;
/** Where a name may lie along a segment, best first. The middle of a long one is often outside the frame. */
const LABEL_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8, 0.05, 0.95];

interface LabelCandidate {
  name: string;
  center: Point;
  /** The length of the segment that `center` lies on. */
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
  const stroke = properties.class === 'motorway' ? MOTORWAY_COLOR : STREET_COLOR;
  return [{ kind: 'path', points: projectPath(geometry.coordinates, projection), stroke, strokeWidth }];
}

function listLabelCandidates(
  { geometry, properties: { name, class: featureClass, isOneWay } }: BaseFeature,
  projection: Projection,
): LabelCandidate[] {
  if (geometry.type !== 'LineString' || !name || !STREET_WIDTHS_METERS[featureClass]) return [];
  const points = projectPath(geometry.coordinates, projection);
  const isCarriageway = featureClass === 'motorway' && isOneWay;
  return points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const nameWithDirection = deltaX < 0 ? `← ${name}` : `${name} →`;
    return LABEL_FRACTIONS.map((fraction) => ({
      name: isCarriageway ? nameWithDirection : name,
      center: { x: start.x + deltaX * fraction, y: start.y + deltaY * fraction },
      length: Math.hypot(deltaX, deltaY),
      // From -90 to 90, so that no name is upside down.
      rotationDegrees: (Math.atan(deltaY / deltaX) * 180) / Math.PI,
    }));
  });
}

function isInsideFrame({ x, y }: Point): boolean {
  const margin = LABEL_FRAME_MARGIN;
  return x > BODY_LEFT + margin && x < BODY_RIGHT - margin && y > margin && y < SKETCH_HEIGHT - margin;
}

/** Names each street once, along its longest segment that is clear of `obstacles` and other names. */
function drawStreetNames(candidates: LabelCandidate[], obstacles: Point[], metrics: FontMetrics): PageElement[] {
  const labels: LabelCandidate[] = [];
  const occupiedPoints = [...obstacles];
  const visibleCandidates = candidates.filter(({ center }) => isInsideFrame(center));
  for (const candidate of visibleCandidates.sort((first, second) => second.length - first.length)) {
    const { name, center, length } = candidate;
    if (labels.some((label) => label.name === name) || length < measureText(name, LABEL_STYLE, metrics) / 3) continue;
    if (occupiedPoints.every(({ x, y }) => Math.hypot(x - center.x, y - center.y) > MIN_LABEL_DISTANCE)) {
      labels.push(candidate);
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
  const candidates = features.flatMap((feature) => listLabelCandidates(feature, projection));
  return [
    ...Object.keys(AREA_FILLS).flatMap((areaClass) =>
      features
        .filter(({ properties }) => properties.class === areaClass)
        .flatMap((feature) => drawArea(feature, projection)),
    ),
    ...features.flatMap((feature) => drawStreet(feature, projection)),
    ...drawStreetNames(candidates, obstacles, metrics),
  ];
}
