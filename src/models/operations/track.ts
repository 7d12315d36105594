import type { Coordinates } from '@/models/maps/coordinates';

type TrackPhase = 'approach' | 'onScene';

export interface TrackPoint extends Coordinates {
  timestampMs: number;
  /** Null when the device reported none or speed logging is off. */
  speedKmh: number | null;
  phase: TrackPhase;
}

/** An interval without a usable fix ("Kein GPS-Empfang"). */
export interface TrackGap {
  startedAt: string;
  endedAt: string;
}

/** A longer interval between two points is a gap. */
export const MAX_FIX_INTERVAL_MS = 30_000;

/** Splits a track at its gaps. A gap lies between the last point of a segment and the first point of the next. */
export function splitTrackAtGaps<Point extends { timestampMs: number }>(points: readonly Point[]): Point[][] {
  const segments: Point[][] = [];
  points.forEach((point, index) => {
    if (index === 0 || point.timestampMs - points[index - 1].timestampMs > MAX_FIX_INTERVAL_MS) {
      segments.push([]);
    }
    segments[segments.length - 1].push(point);
  });
  return segments;
}
