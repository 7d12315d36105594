import fc from 'fast-check';

import { decodePath, decodePaths, encodePath, encodePaths } from '@/models/maps/geometry-encoding';

const generateDegrees = (limit: number) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((units) => units / 1e6);
const path = fc.array(fc.record({ lat: generateDegrees(90), lng: generateDegrees(180) }));

describe('geometry encoding', () => {
  it('round-trips paths with six decimals', () => {
    fc.assert(
      fc.property(fc.array(path), (paths) => {
        expect(decodePaths(encodePaths(paths))).toEqual(paths);
      }),
      { seed: 1 },
    );
  });

  it('rounds to six decimals', () => {
    expect(decodePath(encodePath([{ lat: 53.5712346, lng: 9.9512344 }]))).toEqual([{ lat: 53.571235, lng: 9.951234 }]);
  });
});
