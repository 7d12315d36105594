import type { SketchFeature } from './blocks';
import { createText, type PageElement, type Point, PRINT_COLORS, TEXT_STYLES } from './page';
import type { Projection } from './sketch-projection';

export const BADGE_RADIUS = 7.5;
const MIN_BADGE_DISTANCE = 2 * BADGE_RADIUS + 2;
/** Where a badge may go relative to its anchor, nearest first. */
const BADGE_OFFSETS = [
  { x: 0, y: 0 },
  ...[20, 29].flatMap((radius) =>
    Array.from({ length: 12 }, (_, index) => ({
      x: radius * Math.sin((index * Math.PI) / 6),
      y: -radius * Math.cos((index * Math.PI) / 6),
    })),
  ),
];

export interface Badge {
  color: string;
  /** The point of the feature that the badge numbers. */
  anchor: Point;
  /** Differs from `anchor` where another badge is in the way. */
  center: Point;
}

function getClearance({ x, y }: Point, otherPoints: Point[]): number {
  return Math.min(...otherPoints.map((other) => Math.hypot(other.x - x, other.y - y)));
}

/** Returns the middle of the edge that is farthest from `occupiedPoints`, or the only one of `points`. */
function findAnchor(points: Point[], occupiedPoints: Point[]): Point {
  const edgeCenters = points
    .slice(1)
    .map(({ x, y }, index) => ({ x: (x + points[index].x) / 2, y: (y + points[index].y) / 2 }));
  return edgeCenters.reduce(
    (best, center) => (getClearance(center, occupiedPoints) > getClearance(best, occupiedPoints) ? center : best),
    edgeCenters[0] ?? points[0],
  );
}

/** Returns one badge for each of `features`, so that none covers another. */
export function positionBadges(features: SketchFeature[], { projectPoint }: Projection): Badge[] {
  const pointAnchors = features
    .filter(({ geometry }) => geometry === 'point')
    .map(({ points }) => projectPoint(points[0]));
  const centers: Point[] = [];
  return features.map(({ points, color }) => {
    const anchor = findAnchor(points.map(projectPoint), [...pointAnchors, ...centers]);
    const candidates = BADGE_OFFSETS.map(({ x, y }) => ({ x: anchor.x + x, y: anchor.y + y }));
    const center = candidates.find((candidate) => getClearance(candidate, centers) >= MIN_BADGE_DISTANCE) ?? anchor;
    centers.push(center);
    return { color, anchor, center };
  });
}

export function drawBadge(number: number, color: string, center: Point): PageElement[] {
  const style = TEXT_STYLES.cellBold;
  return [
    { kind: 'circle', ...center, radius: BADGE_RADIUS, fill: PRINT_COLORS.paper, stroke: color, strokeWidth: 1.6 },
    createText(String(number), style, { x: center.x, y: center.y - style.lineHeight / 2 }, 'middle'),
  ];
}

/** Numbers `badges` from 1. The leader line of a badge that lies on its anchor is hidden below it. */
export function drawBadges(badges: Badge[]): PageElement[] {
  const leaderLines = badges.flatMap(({ anchor, center, color }): PageElement[] => [
    { kind: 'path', points: [anchor, center], stroke: color, strokeWidth: 0.9 },
    { kind: 'circle', ...anchor, radius: 1.8, fill: color },
  ]);
  return [...leaderLines, ...badges.flatMap(({ color, center }, index) => drawBadge(index + 1, color, center))];
}
