import { getBerlinTime } from '@/lib/berlin-time';
import { t } from '@/lib/i18n';
import { type Coordinates, METERS_PER_DEGREE } from '@/models/maps/coordinates';
import { MAX_FIX_INTERVAL_MS, splitTrackAtGaps, type TrackPoint } from '@/models/operations/track';

const MAX_SPEED_BAR_COUNT = 90;
/** Longer than the 5 s between two points, so that an empty bar means missing data. */
const MIN_SPEED_BAR_DURATION_MS = 6000;
const SIMPLIFICATION_TOLERANCE_METERS = 3;

export interface ReplayPosition extends Coordinates {
  speedKmh: number | null;
  /** True while no fix was received; the position is then the last known one. */
  isInGap: boolean;
}

/** Keeps the points at which the track leaves a straight corridor or turns back in it. */
function simplifySegment(points: readonly TrackPoint[]): TrackPoint[] {
  const metersPerLng = METERS_PER_DEGREE * Math.cos((points[0].lat * Math.PI) / 180);
  const keptPoints = [points[0]];
  let anchor = points[0];
  // The unit vector from the anchor to the first point outside the tolerance; zero until there is one.
  let directionX = 0;
  let directionY = 0;
  let farthestMeters = 0;

  for (let index = 1; index < points.length; index += 1) {
    const x = (points[index].lng - anchor.lng) * metersPerLng;
    const y = (points[index].lat - anchor.lat) * METERS_PER_DEGREE;
    if (farthestMeters === 0) {
      const distance = Math.sqrt(x * x + y * y);
      if (distance > SIMPLIFICATION_TOLERANCE_METERS) {
        directionX = x / distance;
        directionY = y / distance;
        farthestMeters = distance;
      }
      continue;
    }
    const alongMeters = x * directionX + y * directionY;
    const hasTurned = Math.abs(x * directionY - y * directionX) > SIMPLIFICATION_TOLERANCE_METERS;
    if (hasTurned || alongMeters < farthestMeters - SIMPLIFICATION_TOLERANCE_METERS) {
      index -= 1;
      anchor = points[index];
      keptPoints.push(anchor);
      farthestMeters = 0;
    } else if (alongMeters > farthestMeters) {
      farthestMeters = alongMeters;
    }
  }
  return points.length > 1 ? [...keptPoints, points[points.length - 1]] : keptPoints;
}

/** Returns the track's segments between its gaps, with only the points that shape the line (Reumann–Witkam). */
export function simplifyTrack(points: readonly TrackPoint[]): TrackPoint[][] {
  return splitTrackAtGaps(points).map(simplifySegment);
}

/** `points` must not be empty. */
export function getTrackRange(points: readonly TrackPoint[]): { startMs: number; endMs: number; durationMs: number } {
  const startMs = points[0].timestampMs;
  const endMs = points[points.length - 1].timestampMs;
  return { startMs, endMs, durationMs: endMs - startMs };
}

/** Divides the track's duration evenly, and returns the highest speed of each part, or null where none is known. */
export function getSpeedBars(points: readonly TrackPoint[]): (number | null)[] {
  if (points.length === 0) return [];
  const { startMs, durationMs } = getTrackRange(points);
  const barCount = Math.max(1, Math.min(MAX_SPEED_BAR_COUNT, Math.floor(durationMs / MIN_SPEED_BAR_DURATION_MS)));
  const bars = new Array<number | null>(barCount).fill(null);
  for (const { timestampMs, speedKmh } of points) {
    const index = Math.floor(((timestampMs - startMs) / (durationMs + 1)) * barCount);
    if (speedKmh !== null && speedKmh >= (bars[index] ?? 0)) bars[index] = speedKmh;
  }
  return bars;
}

/** Returns the first point with the highest speed, or null if no point has a speed. */
export function findFastestPoint(points: readonly TrackPoint[]): TrackPoint | null {
  return points.reduce<TrackPoint | null>(
    (fastest, point) => ((point.speedKmh ?? -1) > (fastest?.speedKmh ?? -1) ? point : fastest),
    null,
  );
}

function findLastIndexAtOrBefore(points: readonly TrackPoint[], timestampMs: number): number {
  let low = 0;
  let high = points.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (points[middle].timestampMs <= timestampMs) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Interpolates between two points, but never across a gap. `points` must not be empty. */
export function getReplayPosition(points: readonly TrackPoint[], timestampMs: number): ReplayPosition {
  const index = findLastIndexAtOrBefore(points, timestampMs);
  const { lat, lng, speedKmh, timestampMs: pointMs } = points[index];
  const next = points.at(index + 1);
  if (!next || timestampMs <= pointMs) return { lat, lng, speedKmh, isInGap: false };
  const intervalMs = next.timestampMs - pointMs;
  if (intervalMs > MAX_FIX_INTERVAL_MS) return { lat, lng, speedKmh: null, isInGap: true };
  const fraction = (timestampMs - pointMs) / intervalMs;
  return { lat: lat + (next.lat - lat) * fraction, lng: lng + (next.lng - lng) * fraction, speedKmh, isInGap: false };
}

export function describeReplayMoment(
  points: readonly TrackPoint[],
  timestampMs: number,
): { timeText: string; speedText: string; isInGap: boolean } {
  const { speedKmh, isInGap } = getReplayPosition(points, timestampMs);
  const speedText = t('archive.speed', { value: speedKmh === null ? '–' : Math.round(speedKmh) });
  return {
    timeText: t('common.units.clockTime', { value: getBerlinTime(timestampMs) }),
    speedText: isInGap ? t('archive.timeline.gap') : speedText,
    isInGap,
  };
}
