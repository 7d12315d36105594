import { fromLngLat } from '@/models/maps/geometry-encoding';
import { getInteriorPoint, isInsideRings } from '@/models/maps/polygon';

const buildSquare = (min: number, max: number) =>
  [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
  ].map(fromLngLat);
const FRAME = [buildSquare(0, 10), buildSquare(2, 8)];

describe('isInsideRings', () => {
  it.each([
    [1, true],
    [5, false],
    [11, false],
  ])('judges longitude %i across a frame as %s', (lng, expected) => {
    expect(isInsideRings({ lat: 5, lng }, FRAME)).toBe(expected);
  });
});

describe('getInteriorPoint', () => {
  it('avoids a hole in the middle', () => {
    expect(getInteriorPoint(FRAME)).toEqual({ lat: 5, lng: 1 });
  });
});
