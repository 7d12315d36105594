// prettier-ignore
const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE', 'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Returns the nearest point of a compass rose with `pointCount` points. */
export function getCompassPoint(bearingDegrees: number, pointCount: 8 | 16): CompassPoint {
  const index = Math.round((bearingDegrees / 360) * pointCount) % pointCount;
  return COMPASS_POINTS[(index * COMPASS_POINTS.length) / pointCount];
}
