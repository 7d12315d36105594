import fc from 'fast-check';

import { buildStreetMap, createStreet, toPosition } from '../../../../../dev/testing/street-map';
import { buildRoadGraph } from '../../../../../tools/packs/navigation/build-graphs';
import { planRoute } from '../../routing/plan-route';
import { advanceProgress, getGuidanceStep, isOffRoute, startProgress } from '../route-progress';

// 300 m north, then right and 300 m east.
const graph = buildRoadGraph(
  buildStreetMap({
    streets: [
      createStreet({ name: 'Hauptstraße' }, [0, -200], [0, 300], [0, 600]),
      createStreet({ name: 'Querweg' }, [-300, 300], [0, 300], [400, 300]),
    ],
  }),
);
const route = planRoute(graph, toPosition(0, 0), toPosition(300, 300));

function createFix([east, north, headingDegrees], index, overrides) {
  return {
    ...toPosition(east, north),
    timestampMs: index * 1000,
    accuracyMeters: 5,
    speedKmh: 36,
    headingDegrees,
    ...overrides,
  };
}

function driveAlong(samples, overrides = {}) {
  const fixes = samples.map((sample, index) => createFix(sample, index, overrides));
  return fixes.reduce((progress, fix) => advanceProgress(route, progress, fix), startProgress(route, fixes[0]));
}

const buildNorthwardSamples = (endMeters) =>
  Array.from({ length: endMeters / 10 + 1 }, (_, index) => [0, index * 10, 0]);
const buildEastwardSamples = (endMeters) =>
  Array.from({ length: endMeters / 10 }, (_, index) => [index * 10 + 10, 300, 90]);

it('counts down to the next manoeuvre', () => {
  const step = getGuidanceStep(route, driveAlong(buildNorthwardSamples(100)));

  expect(step.manoeuvre).toMatchObject({ type: 'right', roadName: 'Querweg' });
  expect(step.manoeuvreDistanceMeters).toBeCloseTo(200, 0);
  expect(step.remainingMeters).toBeCloseTo(500, 0);
});

it('moves on to the arrival after the turn', () => {
  expect(
    getGuidanceStep(route, driveAlong([...buildNorthwardSamples(300), ...buildEastwardSamples(20)])).manoeuvre.type,
  ).toBe('arrive');
});

it.each([
  [
    'a wrong turn',
    [
      [-10, 300, 270],
      [-20, 300, 270],
    ],
  ],
  [
    'a missed turn',
    [
      [0, 310, 0],
      [0, 320, 0],
      [0, 330, 0],
    ],
  ],
  [
    'turning round',
    [
      [0, 290, 180],
      [0, 280, 180],
    ],
  ],
])('leaves the route within three fixes of %s', (_, samples) => {
  expect(isOffRoute(driveAlong([...buildNorthwardSamples(300), ...samples]))).toBe(true);
});

it('stays on the route after a single outlier', () => {
  expect(isOffRoute(driveAlong([...buildNorthwardSamples(100), [80, 110, 0], [0, 120, 0]]))).toBe(false);
});

it('ignores the heading of a standing vehicle', () => {
  expect(
    isOffRoute(
      driveAlong(
        [
          [0, 0, 0],
          [0, 1, 180],
          [1, 0, 170],
        ],
        { speedKmh: 0 },
      ),
    ),
  ).toBe(false);
});

it('stays on the route while leaving a car park beside it', () => {
  expect(
    isOffRoute(
      driveAlong([
        [-90, 0, 90],
        [-80, 0, 90],
        [-70, 0, 90],
      ]),
    ),
  ).toBe(false);
});

it('catches up after a gap without fixes', () => {
  const progress = advanceProgress(route, driveAlong(buildNorthwardSamples(50)), createFix([200, 300, 90], 50));

  expect(progress.offsetMeters).toBeCloseTo(500, 0);
});

it('never leaves the route under 7 m of position noise', () => {
  const samples = [...buildNorthwardSamples(300), ...buildEastwardSamples(300)];
  const noise = fc.array(fc.integer({ min: -7, max: 7 }), {
    minLength: 2 * samples.length,
    maxLength: 2 * samples.length,
  });

  const property = fc.property(noise, (offsets) => {
    const noisy = samples.map(([east, north, heading], index) => [
      east + offsets[2 * index],
      north + offsets[2 * index + 1],
      heading,
    ]);
    let progress = startProgress(route, createFix(noisy[0], 0));
    noisy.forEach((sample, index) => {
      progress = advanceProgress(route, progress, createFix(sample, index));
      expect(isOffRoute(progress)).toBe(false);
    });
  });

  fc.assert(property, { seed: 4, numRuns: 50 });
});
