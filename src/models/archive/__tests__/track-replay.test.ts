import { getDistanceMeters, offsetCoordinates } from '@/models/maps/coordinates';
import type { TrackPoint } from '@/models/operations/track';

import { findFastestPoint, getReplayPosition, getSpeedBars, simplifyTrack } from '../track-replay';

const ORIGIN = { lat: 53.6, lng: 10 };

function buildPoint(seconds: number, eastMeters = 0, northMeters = 0, speedKmh: number | null = 36): TrackPoint {
  return {
    ...offsetCoordinates(ORIGIN, eastMeters, northMeters),
    timestampMs: seconds * 1000,
    speedKmh,
    phase: 'approach',
  };
}

const buildTrack = (offsets: number[][]) => offsets.map(([east, north], index) => buildPoint(index, east, north));
const listKeptSeconds = (points: TrackPoint[]) =>
  simplifyTrack(points).map((segment) => segment.map(({ timestampMs }) => timestampMs / 1000));

describe('simplifyTrack', () => {
  it('keeps only the corner and the ends of two straight streets', () => {
    expect(
      listKeptSeconds(
        buildTrack([
          [0, 0],
          [10, 0],
          [20, 1],
          [30, 0],
          [30, 10],
          [30, 20],
        ]),
      ),
    ).toEqual([[0, 3, 5]]);
  });

  it('keeps the point of a U-turn', () => {
    expect(
      listKeptSeconds(
        buildTrack([
          [0, 0],
          [10, 0],
          [20, 0],
          [10, 0],
          [0, 0],
        ]),
      ),
    ).toEqual([[0, 2, 4]]);
  });

  it('splits at a gap', () => {
    expect(listKeptSeconds([buildPoint(0), buildPoint(5, 50), buildPoint(185, 900)])).toEqual([[0, 5], [185]]);
  });

  it('accepts an empty track', () => {
    expect(simplifyTrack([])).toEqual([]);
  });
});

describe('getSpeedBars', () => {
  it('keeps a peak of one second in a long track', () => {
    const points = Array.from({ length: 5000 }, (_, index) => buildPoint(index, 0, 0, index === 1234 ? 120 : 30));

    expect(getSpeedBars(points)).toContain(120);
  });

  it('leaves a gap empty', () => {
    expect(getSpeedBars([buildPoint(0), buildPoint(24)])).toEqual([36, null, null, 36]);
  });
});

describe('getReplayPosition', () => {
  const points = [buildPoint(0), buildPoint(10, 100), buildPoint(190, 2000)];

  it('interpolates between two points', () => {
    expect(getDistanceMeters(ORIGIN, getReplayPosition(points, 2500))).toBeCloseTo(25, 0);
  });

  it('stays at the last known point during a gap', () => {
    expect(getReplayPosition(points, 100_000)).toEqual({
      lat: points[1].lat,
      lng: points[1].lng,
      speedKmh: null,
      isInGap: true,
    });
  });

  it('ends at the last point', () => {
    expect(getReplayPosition(points, 190_000)).toMatchObject({ lng: points[2].lng, isInGap: false });
  });
});

it('finds no fastest point when speeds were not logged', () => {
  expect(findFastestPoint([buildPoint(0, 0, 0, null)])).toBeNull();
});
