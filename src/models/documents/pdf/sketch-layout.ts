import type { SketchBlock, SketchFeature } from './blocks';
import {
  BODY_LEFT,
  BODY_RIGHT,
  BODY_WIDTH,
  createBox,
  createText,
  type LayoutRow,
  type PageElement,
  PRINT_COLORS,
  stackLines,
  TEXT_STYLES,
} from './page';
import { BADGE_RADIUS, drawBadge, drawBadges, positionBadges } from './sketch-badges';
import { drawBaseMap } from './sketch-base-map';
import { createProjection, type Projection, SKETCH_HEIGHT } from './sketch-projection';
import { type FontMetrics, wrapText } from './text-wrapping';

const MAX_SCALE_BAR_WIDTH = 110;
const NORTH_ARROW_TIP = { x: BODY_RIGHT - 16, y: 21 };
const LEGEND_INDENT = 22;
const LEGEND_COLUMN_WIDTH = BODY_WIDTH / 2;
/** Further rows of a long legend may continue on the next page. */
const MAX_KEPT_LEGEND_ROW_COUNT = 8;

function drawOutline(feature: SketchFeature, { projectPoint }: Projection): PageElement {
  const stroke = { stroke: feature.color, isDashed: feature.isDashed };
  const points = feature.points.map(projectPoint);
  return feature.geometry === 'area'
    ? { kind: 'path', points, isClosed: true, strokeWidth: 1.3, fill: feature.color, fillOpacity: 0.12, ...stroke }
    : { kind: 'path', points, strokeWidth: 2.2, ...stroke };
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
  const { x, y } = NORTH_ARROW_TIP;
  const points = [
    { x, y },
    { x: x + 5, y: y + 15 },
    { x, y: y + 11 },
    { x: x - 5, y: y + 15 },
  ];
  return [
    createText('N', TEXT_STYLES.cellBold, { x, y: y - 14 }, 'middle'),
    { kind: 'path', points, isClosed: true, fill: PRINT_COLORS.text },
  ];
}

/** Lists `features` in two columns, down the left one first. */
function layOutLegend(features: SketchFeature[], metrics: FontMetrics): LayoutRow[] {
  const style = TEXT_STYLES.cell;
  const rowCount = Math.ceil(features.length / 2);
  const entries = features.map(({ label = '', color }, index) => {
    const left = index < rowCount ? BODY_LEFT : BODY_LEFT + LEGEND_COLUMN_WIDTH;
    const lines = wrapText(label, style, LEGEND_COLUMN_WIDTH - LEGEND_INDENT - BADGE_RADIUS, metrics);
    const elements = [
      ...drawBadge(index + 1, color, { x: left + BADGE_RADIUS + 1, y: BADGE_RADIUS }),
      ...stackLines(lines, style, { x: left + LEGEND_INDENT, y: 1 }),
    ];
    return { height: lines.length * style.lineHeight + 2, elements };
  });
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const rowEntries = entries.filter((_entry, index) => index % rowCount === rowIndex);
    return {
      height: Math.max(...rowEntries.map(({ height }) => height)),
      marginTop: rowIndex === 0 ? 10 : 5,
      elements: rowEntries.flatMap(({ elements }) => elements),
    };
  });
}

/** Draws `features` to scale with a north arrow, a scale bar and a numbered legend. */
export function layOutSketch({ features, baseMap = [] }: SketchBlock, metrics: FontMetrics): LayoutRow[] {
  const projection = createProjection(features);
  const labelledFeatures = features.filter((feature) => feature.label);
  const badges = positionBadges(labelledFeatures, projection);
  const obstacles = [NORTH_ARROW_TIP, ...badges.map(({ center }) => center)];
  const elements: PageElement[] = [
    { kind: 'clippedGroup', height: SKETCH_HEIGHT, elements: drawBaseMap(baseMap, obstacles, projection, metrics) },
    createBox(SKETCH_HEIGHT, { stroke: PRINT_COLORS.rule, strokeWidth: 0.6 }),
    ...features.filter(({ geometry }) => geometry !== 'point').map((feature) => drawOutline(feature, projection)),
    ...drawBadges(badges),
    ...drawScaleBar(projection),
    ...drawNorthArrow(),
  ];
  const rows = [{ height: SKETCH_HEIGHT, marginTop: 8, elements }, ...layOutLegend(labelledFeatures, metrics)];
  const lastKeptIndex = Math.min(rows.length - 1, MAX_KEPT_LEGEND_ROW_COUNT);
  return rows.map((row, index) => ({ ...row, keepWithNext: index < lastKeptIndex }));
}
