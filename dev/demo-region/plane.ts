import type { Point } from './osm-draft';

/** An axis-aligned rectangle in plan metres. */
export interface Rectangle {
  west: number;
  south: number;
  east: number;
  north: number;
}

export type Random = (minimum?: number, maximum?: number) => number;

/** Returns a seeded generator (Park-Miller) of numbers in [minimum, maximum). */
export function createRandom(seed: number): Random {
  let state = seed;
  return (minimum = 0, maximum = 1) => {
    state = (state * 48_271) % 2_147_483_647;
    return minimum + ((maximum - minimum) * state) / 2_147_483_647;
  };
}

export function getRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function getLength(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** Returns the point `alongMeters` from `from` towards `to`, shifted `leftMeters` to the left. */
export function getPointAlong(from: Point, to: Point, alongMeters: number, leftMeters = 0): Point {
  const length = getLength(from, to);
  const east = (to[0] - from[0]) / length;
  const north = (to[1] - from[1]) / length;
  return [from[0] + east * alongMeters - north * leftMeters, from[1] + north * alongMeters + east * leftMeters];
}

/** Inserts points so that no segment is longer than `stepMeters`; the projection then bends the line smoothly. */
export function subdividePath(path: readonly Point[], stepMeters = 40): Point[] {
  const segments = path.slice(1).flatMap((to, index) => {
    const from = path[index];
    const stepCount = Math.ceil(getLength(from, to) / stepMeters);
    return getRange(1, stepCount).map((step) =>
      step === stepCount ? to : getPointAlong(from, to, (getLength(from, to) * step) / stepCount),
    );
  });
  return [path[0], ...segments];
}

/** Returns a quadratic Bézier curve, including both ends. */
export function getCurve(from: Point, control: Point, to: Point): Point[] {
  return getRange(0, 8).map((step) => {
    const ratio = step / 8;
    const interpolateAxis = (axis: number) =>
      (1 - ratio) ** 2 * from[axis] + 2 * ratio * (1 - ratio) * control[axis] + ratio ** 2 * to[axis];
    return [interpolateAxis(0), interpolateAxis(1)];
  });
}

/** Returns a counter-clockwise ring that starts due east. `roughness` (0 to 1) gives it a natural outline. */
export function getOval(center: Point, eastRadius: number, northRadius: number, roughness = 0): Point[] {
  return getRange(0, 23).map((step) => {
    const angle = (step * Math.PI) / 12;
    const scale = 1 + roughness * Math.sin(3 * angle + center[0]) * Math.cos(angle);
    return [center[0] + eastRadius * scale * Math.cos(angle), center[1] + northRadius * scale * Math.sin(angle)];
  });
}

export function getOutline({ west, south, east, north }: Rectangle): Point[] {
  const corners: Point[] = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  return subdividePath([...corners, corners[0]]).slice(0, -1);
}

export function getCenter({ west, south, east, north }: Rectangle): Point {
  return [(west + east) / 2, (south + north) / 2];
}

export function insetRectangle({ west, south, east, north }: Rectangle, meters: number): Rectangle {
  return { west: west + meters, south: south + meters, east: east - meters, north: north - meters };
}

export function isInsideRectangle([east, north]: Point, rectangle: Rectangle): boolean {
  return east >= rectangle.west && east < rectangle.east && north >= rectangle.south && north < rectangle.north;
}
