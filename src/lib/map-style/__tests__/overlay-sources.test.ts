import type { FeatureCollection } from 'geojson';

import {
  createHeatmapSource,
  createPositionSource,
  createRouteSource,
  createShapeSource,
} from '@/lib/map-style/overlay-sources';

const POINTS = [0, 1, 2, 3].map((index) => ({ lat: 53 + index, lng: 10 + (index % 2) }));
const getClasses = ({ features }: FeatureCollection) => features.map(({ properties }) => properties?.class);

describe('createShapeSource', () => {
  it('draws a cordon of two points as a line with its vertices', () => {
    expect(getClasses(createShapeSource({ draft: { kind: 'cordon', points: POINTS.slice(0, 2) } }))).toEqual([
      'line',
      'vertex',
      'vertex',
    ]);
  });

  it('closes the ring of an area', () => {
    const { features } = createShapeSource({
      shapes: [{ kind: 'searchArea', label: '', color: null, points: POINTS.slice(0, 3) }],
    });

    expect(features[0].geometry).toEqual({
      type: 'Polygon',
      coordinates: [
        [
          [10, 53],
          [11, 54],
          [10, 55],
          [10, 53],
        ],
      ],
    });
  });
});

describe('createRouteSource', () => {
  it('bridges two track segments with a gap', () => {
    const { features } = createRouteSource([], [POINTS.slice(0, 2), POINTS.slice(2)]);

    expect(features.at(-1)).toMatchObject({
      properties: { class: 'gap' },
      geometry: {
        coordinates: [
          [11, 54],
          [10, 55],
        ],
      },
    });
  });

  it('makes no line of a segment with one point', () => {
    expect(getClasses(createRouteSource([], [POINTS.slice(0, 1), POINTS.slice(1)]))).toEqual(['track', 'gap']);
  });
});

describe('createPositionSource', () => {
  it('drops the heading of a stale position', () => {
    expect(
      createPositionSource({ ...POINTS[0], headingDegrees: 90, isStale: true }).features[0].properties,
    ).not.toHaveProperty('heading');
  });
});

it('weighs each point of a large heatmap less', () => {
  const getWeight = (pointCount: number) =>
    createHeatmapSource(Array(pointCount).fill({ lat: 53.6, lng: 10 })).features[0].properties?.weight;

  expect([1, 20, 1000].map(getWeight)).toEqual([1, 1, expect.closeTo(0.1)]);
});
