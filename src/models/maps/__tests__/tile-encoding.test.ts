import fc from 'fast-check';

import type { LngLat } from '@/models/maps/geometry-encoding';
import { decodeTiles, encodeTile, type FeatureBatch } from '@/models/maps/tile-encoding';

const RING: LngLat[] = [
  [10, 53.5],
  [10.001, 53.5],
  [10.001, 53.501],
  [10, 53.5],
];

function buildBatch(fields: Partial<FeatureBatch> = {}): FeatureBatch {
  return { id: 1, featureClass: 'water', name: '', isOneWay: false, geometries: [[RING]], ...fields };
}

const encodeAndDecode = (fields: Partial<FeatureBatch>) => decodeTiles([encodeTile([buildBatch(fields)])]);

it('round-trips the lines of a street tile with six decimals', () => {
  const generateDegrees = (origin: number) => fc.nat(60_000).map((units) => (origin * 1e6 + units) / 1e6);
  const line = fc.array(fc.tuple(generateDegrees(10), generateDegrees(53)), { minLength: 2 });

  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), (lines) => {
      const features = encodeAndDecode({ featureClass: 'street', geometries: lines.map((path) => [path]) });

      expect(features.map(({ geometry }) => geometry)).toEqual(
        lines.map((coordinates) => ({ type: 'LineString', coordinates })),
      );
    }),
    { seed: 1 },
  );
});

it('drops decimals of a batch that spans more than 16 bits', () => {
  const line: LngLat[] = [
    [10.000001, 53],
    [10.123456, 53],
  ];

  expect(encodeAndDecode({ featureClass: 'rail', geometries: [[line]] })[0].geometry).toMatchObject({
    coordinates: [
      [10, 53],
      [10.12346, 53],
    ],
  });
});

it('keeps the rings of each area apart', () => {
  const geometries = [[RING, RING], [RING]];

  expect(encodeAndDecode({ geometries }).map(({ geometry }) => geometry)).toMatchObject(
    geometries.map((coordinates) => ({ type: 'Polygon', coordinates })),
  );
});

it('keeps the name and the one-way flag', () => {
  expect(encodeAndDecode({ featureClass: 'street', name: 'Süderstraße', isOneWay: true })[0].properties).toEqual({
    class: 'street',
    name: 'Süderstraße',
    isOneWay: true,
  });
});

it('returns a batch that two tiles repeat once', () => {
  expect(decodeTiles([encodeTile([buildBatch()]), encodeTile([buildBatch()])])).toHaveLength(1);
});

it('skips the classes that are not requested', () => {
  const tile = encodeTile([buildBatch({ id: 1, featureClass: 'forest' }), buildBatch({ id: 2 })]);

  expect(decodeTiles([tile], ['water'])).toMatchObject([{ properties: { class: 'water' } }]);
});
