import { createMapShape, findShapeProblem } from '@/models/maps/map-shape';

const buildPoints = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ lat: 53.5 + index / 1e4, lng: 10 + (index % 2) / 1e4 }));
const fields = { id: 'shape', createdAt: '2027-01-10T10:00:00Z' };

describe('findShapeProblem', () => {
  it.each([
    ['cordon', 2, 'areaNeedsThreePoints'],
    ['cordon', 3, null],
    ['searchArea', 2, 'areaNeedsThreePoints'],
    ['searchArea', 501, 'tooManyPoints'],
    ['cordonLine', 1, 'lineNeedsTwoPoints'],
    ['cordonLine', 2, null],
    ['staging', 0, 'needsOnePoint'],
    ['staging', 1, null],
    ['marker', 2, 'needsOnePoint'],
  ] as const)('judges a %s with %i points as %s', (kind, pointCount, expected) => {
    expect(findShapeProblem(kind, buildPoints(pointCount))).toBe(expected);
  });

  it('counts a repeated point once', () => {
    const [first, second] = buildPoints(2);

    expect(findShapeProblem('cordon', [first, second, second])).toBe('areaNeedsThreePoints');
  });
});

describe('createMapShape', () => {
  it('trims the label', () => {
    expect(createMapShape({ ...fields, kind: 'marker', points: buildPoints(1), label: ' Tor 2 ' }).label).toBe('Tor 2');
  });

  it('rejects invalid points', () => {
    expect(() => createMapShape({ ...fields, kind: 'cordon', points: buildPoints(2) })).toThrow('points.length 2');
  });

  it('rejects two owners', () => {
    const owners = { operationId: 'operation', templateId: 'template' };

    expect(() => createMapShape({ ...fields, ...owners, kind: 'staging', points: buildPoints(1) })).toThrow('both');
  });
});
