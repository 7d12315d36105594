import type { SketchBlock, SketchFeature } from './blocks';
import {
  BODY_LEFT,
  BODY_RIGHT,
  BODY_WIDTH,
  createBox,
  createText,
  type LayoutRow,
  type PageElement,
  type Point,
  PRINT_COLORS,
  stackLines,
  TEXT_STYLES,
} from './page';
import { drawBaseMap } from './sketch-base-map';
import { createProjection, type Projection, SKETCH_HEIGHT } from './sketch-projection';
import { type FontMetrics, wrapText } from './text-wrapping';

const BADGE_RADIUS = 7.5;
const MAX_SCALE_BAR_WIDTH = 110;
const LEGEND_INDENT = 22;

function drawOutline(feature: SketchFeature, { project }: Projection): PageElement {
  const stroke = { stroke: feature.color, isDashed: feature.isDashed };
  const points = feature.points.map(project);
  return feature.geometry === 'area'
    ? { kind: 'path', points, isClosed: true, strokeWidth: 1.3, fill: feature.color, fillOpacity: 0.12, ...stroke }
    : { kind: 'path', points, strokeWidth: 2.2, ...stroke };
}

function drawBadge(number: number, color: string, center: Point): PageElement[] {
  const style = TEXT_STYLES.cellBold;
  return [
    { kind: 'circle', ...center, radius: BADGE_RADIUS, fill: PRINT_COLORS.paper, stroke: color, strokeWidth: 1.6 },
    createText(String(number), style, { x: center.x, y: center.y - style.lineHeight / 2 }, 'middle'),
  ];
}

/** Returns the spot on an outline, or the point itself, that is farthest from the badges placed so far. */
function findBadgeCenter(points: Point[], placedCenters: Point[]): Point {
  const getClearance = ({ x, y }: Point) =>
    Math.min(...placedCenters.map((other) => Math.hypot(other.x - x, other.y - y)));
  const edgeCenters = points
    .slice(1)
    .map(({ x, y }, index) => ({ x: (x + points[index].x) / 2, y: (y + points[index].y) / 2 }));
  return edgeCenters.reduce(
    (best, center) => (getClearance(center) > getClearance(best) ? center : best),
    edgeCenters[0] ?? points[0],
  );
}

function drawBadges(features: SketchFeature[], { project }: Projection): PageElement[] {
  const placedCenters = features.filter(({ geometry }) => geometry === 'point').map(({ points }) => project(points[0]));
  return features.flatMap((feature, index) => {
    const center = findBadgeCenter(feature.points.map(project), placedCenters);
    placedCenters.push(center);
    return drawBadge(index + 1, feature.color, center);
  });
}

/** The bar's length is 1, 2 or 5 times a power of ten. */
function drawScaleBar({ pointsPerMeter }: Projection): PageElement[] {
  const maxMeters = MAX_SCALE_BAR_WIDTH / pointsPerMeter;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxMeters) ?? 1);
  const left = BODY_LEFT + 12;
  const right = left + meters * pointsPerMeter;
  const y = SKETCH_HEIGHT - 12;
  const points = [
    { x: left, y: y - 4 },
    { x: left, y },
    { x: right, y },
    { x: right, y: y - 4 },
  ];
  return [
    { kind: 'path', points, stroke: PRINT_COLORS.text, strokeWidth: 0.8 },
    createText(meters < 1000 ? `${meters} m` : `${meters / 1000} km`, TEXT_STYLES.small, { x: right + 5, y: y - 8 }),
  ];
}

function drawNorthArrow(): PageElement[] {
  const x = BODY_RIGHT - 16;
  const points = [
    { x, y: 21 },
    { x: x + 5, y: 36 },
    { x, y: 32 },
    { x: x - 5, y: 36 },
  ];
  return [
    createText('N', TEXT_STYLES.cellBold, { x, y: 7 }, 'middle'),
    { kind: 'path', points, isClosed: true, fill: PRINT_COLORS.text },
  ];
}

function layOutLegendEntry({ label = '', color }: SketchFeature, index: number, metrics: FontMetrics): LayoutRow {
  const style = TEXT_STYLES.cell;
  const lines = wrapText(label, style, BODY_WIDTH - LEGEND_INDENT, metrics);
  return {
    height: lines.length * style.lineHeight + 2,
    marginTop: index === 0 ? 10 : 4,
    elements: [
      ...drawBadge(index + 1, color, { x: BODY_LEFT + BADGE_RADIUS + 1, y: BADGE_RADIUS }),
      ...stackLines(lines, style, { x: BODY_LEFT + LEGEND_INDENT, y: 1 }),
    ],
  };
}

/** Draws `features` to scale with a north arrow, a scale bar and a numbered legend. */
export function layOutSketch({ features, baseMap = [] }: SketchBlock, metrics: FontMetrics): LayoutRow[] {
  const projection = createProjection(features);
  const labelledFeatures = features.filter((feature) => feature.label);
  const badges = drawBadges(labelledFeatures, projection);
  const badgeCenters = badges.filter((element) => element.kind === 'circle');
  const elements: PageElement[] = [
    { kind: 'clippedGroup', height: SKETCH_HEIGHT, elements: drawBaseMap(baseMap, badgeCenters, projection, metrics) },
    createBox(SKETCH_HEIGHT, { stroke: PRINT_COLORS.rule, strokeWidth: 0.6 }),
    ...features.filter(({ geometry }) => geometry !== 'point').map((feature) => drawOutline(feature, projection)),
    ...badges,
    ...drawScaleBar(projection),
    ...drawNorthArrow(),
  ];
  const legend = labelledFeatures.map((feature, index) => layOutLegendEntry(feature, index, metrics));
  const rows = [{ height: SKETCH_HEIGHT, marginTop: 8, elements }, ...legend];
  return rows.map((row, index) => ({ ...row, keepWithNext: index < rows.length - 1 }));
}
