import fc from 'fast-check';

import { offsetCoordinates } from '@/models/maps/coordinates';

import { DEMO_START_POSITION } from '../../../../dev/demo-region/locations';
import {
  addPositionNoise,
  buildFix,
  buildOperation,
  buildStraightDrive,
} from '../../../../dev/testing/operation-builders';
import { getOfferedArrivalTime } from '../arrival';
import { applyFixes, INITIAL_TRACKING_STATE } from '../fix-batch';
import { splitTrackAtGaps } from '../track';

const trackFixes = (fixes, operation = buildOperation()) => applyFixes(operation, INITIAL_TRACKING_STATE, fixes);
const buildStandstill = (count, fields = {}, intervalSeconds = 1) =>
  Array.from({ length: count }, (_, index) => buildFix({ seconds: index * intervalSeconds, ...fields }));

describe('track points', () => {
  it('records one every 5 s while standing', () => {
    expect(trackFixes(buildStandstill(21)).points).toHaveLength(5);
  });

  it('records one every 10 m while driving', () => {
    expect(trackFixes(buildStraightDrive({ fixCount: 21, speedKmh: 20 })).points).toHaveLength(11);
  });

  it('ignores a fix that was delivered twice', () => {
    const fixes = buildStraightDrive({ fixCount: 5, speedKmh: 50 });

    expect(trackFixes([...fixes, ...fixes]).points).toEqual(fixes);
  });

  it('ignores a cached fix from before the start', () => {
    expect(trackFixes([buildFix({ seconds: -60 })]).points).toEqual([]);
  });

  it('stores no speed where a speed of 0 contradicts the displacement', () => {
    const fixes = buildStraightDrive({ fixCount: 2, speedKmh: 100 }).map((fix) => ({ ...fix, speedKmh: 0 }));

    expect(trackFixes(fixes).points[1].speedKmh).toBeNull();
  });

  it('gives the same result however the fixes are split into batches', () => {
    const fixes = addPositionNoise(buildStraightDrive({ fixCount: 60, speedKmh: 30 }), 3, 1);
    fc.assert(
      fc.property(fc.nat(fixes.length), (splitIndex) => {
        const first = trackFixes(fixes.slice(0, splitIndex));
        const second = applyFixes(first.operation, JSON.parse(JSON.stringify(first.tracking)), fixes.slice(splitIndex));

        expect([...first.points, ...second.points]).toEqual(trackFixes(fixes).points);
        expect(second.operation).toEqual(trackFixes(fixes).operation);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('distance', () => {
  it.each([0, null])('stays under 50 m in an hour of standing with 3 m of noise and speed %s', (speedKmh) => {
    for (let seed = 1; seed <= 20; seed += 1) {
      const fixes = addPositionNoise(buildStandstill(721, { speedKmh }, 5), 3, seed);

      expect(trackFixes(fixes).operation.distanceMeters).toBeLessThan(50);
    }
  });

  it.each([
    ['at 0,0', { lat: 0, lng: 0 }],
    ['with an accuracy of 800 m', { ...offsetCoordinates(DEMO_START_POSITION, 0, 700), accuracyMeters: 800 }],
    ['that jumps 3 km', offsetCoordinates(DEMO_START_POSITION, 0, 3000)],
    ['without coordinates', { lat: NaN, lng: NaN }],
  ])('and maximum speed are not affected by a fix %s', (_name, fields) => {
    const fixes = buildStraightDrive({ fixCount: 101, speedKmh: 72 });
    fixes[50] = { ...fixes[50], ...fields, speedKmh: 900 };

    const { operation, points } = trackFixes(fixes);

    expect(operation.distanceMeters).toBeCloseTo(2000, -1);
    expect(Math.max(...points.map(({ speedKmh }) => speedKmh))).toBe(72);
  });

  it('recovers from a wrong first fix without counting the jump', () => {
    const [first, ...others] = buildStraightDrive({ fixCount: 55, speedKmh: 72 });

    const { operation } = trackFixes([{ ...first, ...offsetCoordinates(first, 0, 9000) }, ...others]);

    expect(operation.distanceMeters).toBeCloseTo(1000, -1);
  });

  it('counts walking', () => {
    const fixes = addPositionNoise(buildStraightDrive({ fixCount: 721, speedKmh: 5 }), 3, 1);

    expect(Math.abs(trackFixes(fixes).operation.distanceMeters - 1000)).toBeLessThan(50);
  });
});

describe('gaps', () => {
  const fixes = [0, 5, 185, 190].map((seconds) => buildFix({ seconds }));

  it('logs 180 s without a fix with its times', () => {
    expect(trackFixes(fixes).gaps).toEqual([
      { startedAt: '2027-01-10T09:00:05.000Z', endedAt: '2027-01-10T09:03:05.000Z' },
    ]);
  });

  it('splits the track there', () => {
    expect(splitTrackAtGaps(trackFixes(fixes).points)).toEqual([fixes.slice(0, 2), fixes.slice(2)]);
  });

  it('logs a late first fix', () => {
    expect(trackFixes([buildFix({ seconds: 45 })]).gaps).toEqual([
      { startedAt: '2027-01-10T09:00:00.000Z', endedAt: '2027-01-10T09:00:45.000Z' },
    ]);
  });
});

describe('arrival', () => {
  const scene = buildOperation().address;
  const getOffer = ({ tracking }) => getOfferedArrivalTime(tracking.stop, tracking.tracker.lastFix.timestampMs);

  it.each([30, null])('is logged at the first fix within 50 m with speed %s', (speedKmh) => {
    const fixes = [70, 49, 20].map((meters, index) =>
      buildFix({ ...offsetCoordinates(scene, meters, 0), seconds: index * 3, speedKmh }),
    );

    expect(trackFixes(fixes).operation).toMatchObject({
      status: 'onScene',
      arrivalMode: 'automatic',
      arrivedAt: '2027-01-10T09:00:03.000Z',
    });
  });

  it('is not logged when passing the scene at 25 m and 110 km/h', () => {
    const fixes = buildStraightDrive({ from: offsetCoordinates(scene, -300, 25), fixCount: 20, speedKmh: 110 });

    expect(trackFixes(fixes).operation.status).toBe('enRoute');
  });

  it('is not logged for an inaccurate fix', () => {
    expect(trackFixes([buildFix({ ...scene, accuracyMeters: 51 })]).operation.status).toBe('enRoute');
  });

  it('is offered with the time of stopping after a stop 90 m away', () => {
    const result = trackFixes(buildStandstill(12, offsetCoordinates(scene, 90, 0)));

    expect([result.operation.status, getOffer(result)]).toEqual(['enRoute', '2027-01-10T09:00:00.000Z']);
  });

  it('is no longer offered after driving on', () => {
    const stop = offsetCoordinates(scene, 200, 0);

    expect(
      getOffer(trackFixes([...buildStandstill(12, stop), buildFix({ ...stop, seconds: 13, speedKmh: 25 })])),
    ).toBeNull();
  });

  it('is not offered for a stop far from the scene', () => {
    expect(getOffer(trackFixes(buildStandstill(60, offsetCoordinates(scene, 600, 0))))).toBeNull();
  });
});
