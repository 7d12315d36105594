import fc from 'fast-check';

import { getBoundsAround } from '@/models/maps/coordinates';
import { isInsideRings } from '@/models/maps/polygon';

import { buildStreetMap, createStreet, toPosition } from '../../../../../dev/testing/street-map';
import { buildPathNetwork, buildRoadGraph } from '../../../../../tools/packs/navigation/build-graphs';
import { divideArea } from '../divide-area';
import { computeNetworkArea } from '../network-area';
import { createCircleArea } from '../search-area';

const center = toPosition(0, 0);
const createQuery = (fields) => ({ center, mode: 'foot', elapsedSeconds: 240, headingDegrees: null, ...fields });

function isInside(polygons, east, north) {
  return isInsideRings(toPosition(east, north), polygons.flat());
}

function measureSquareDegrees(polygons) {
  const ringAreas = polygons.flat().map((ring) =>
    ring.reduce((sum, from, index) => {
      const to = ring[(index + 1) % ring.length];
      return sum + (from.lng - center.lng) * (to.lat - center.lat) - (to.lng - center.lng) * (from.lat - center.lat);
    }, 0),
  );
  return Math.abs(ringAreas.reduce((sum, area) => sum + area, 0)) / 2;
}

// A river runs from west to east between y = 20 and y = 60. Its only crossing is a footbridge at x = 400.
const streets = [
  createStreet({ name: 'Südufer' }, [-2000, 0], [0, 0], [400, 0], [2000, 0]),
  createStreet({ name: 'Nordufer' }, [-2000, 80], [400, 80], [2000, 80]),
  createStreet({ highway: 'footway', bridge: 'yes' }, [400, 0], [400, 80]),
  createStreet({ name: 'Talweg', oneway: 'yes' }, [0, -2000], [0, 0]),
];
const river = [toPosition(-3000, 20), toPosition(3000, 20), toPosition(3000, 60), toPosition(-3000, 60)];
const osm = buildStreetMap({ streets });

function computeArea(fields, boundsRadiusMeters = 5000) {
  const query = createQuery(fields);
  const network = query.mode === 'car' ? buildRoadGraph(osm).network : buildPathNetwork(osm);
  const readWater = async () => ({ areas: [[river]], lines: [] });
  return computeNetworkArea({ network, bounds: getBoundsAround(center, boundsRadiusMeters), readWater }, query);
}

describe('computeNetworkArea', () => {
  it('reaches 600 m on foot in four minutes', async () => {
    const { polygons } = await computeArea({});

    expect([isInside(polygons, -590, -10), isInside(polygons, -700, -10)]).toEqual([true, false]);
  });

  it('reaches the far bank at the bridge but not opposite the centre', async () => {
    const { polygons } = await computeArea({});

    expect([isInside(polygons, 400, 90), isInside(polygons, 0, 90)]).toEqual([true, false]);
  });

  it('leaves out the water between two reached banks', async () => {
    const { polygons } = await computeArea({ elapsedSeconds: 420 });

    expect([isInside(polygons, 0, 90), isInside(polygons, 0, 40)]).toEqual([true, false]);
  });

  it('reaches farther by bicycle', async () => {
    expect(isInside((await computeArea({ mode: 'bicycle' })).polygons, -1300, -10)).toBe(true);
  });

  it('keeps a car off the footbridge', async () => {
    expect(isInside((await computeArea({ mode: 'car' })).polygons, 400, 90)).toBe(false);
  });

  it('lets a person walk against a one-way street', async () => {
    expect(isInside((await computeArea({})).polygons, 0, -500)).toBe(true);
  });

  it('halves the reach against the observed direction', async () => {
    const { polygons } = await computeArea({ center: toPosition(-1000, 0), headingDegrees: 90 });

    expect([isInside(polygons, -450, -10), isInside(polygons, -1450, -10)]).toEqual([true, false]);
  });

  it('covers the centre at the time of the offence', async () => {
    expect(isInside((await computeArea({ elapsedSeconds: 0 })).polygons, 0, -5)).toBe(true);
  });

  it('reports an area that touches the border of the pack', async () => {
    expect((await computeArea({}, 500)).isClipped).toBe(true);
  });

  it('returns null for a centre far from any way', async () => {
    expect(await computeArea({ center: toPosition(1500, 1500) })).toBeNull();
  });
});

describe('createCircleArea', () => {
  it('has the radius of the straight-line distance', () => {
    expect(createCircleArea(createQuery({ elapsedSeconds: 600 })).radiusMeters).toBe(1500);
  });
});

describe('divideArea', () => {
  const circle = createCircleArea(createQuery({}));

  it('names four sectors clockwise from north', () => {
    expect(divideArea(circle, 4).map((sector) => sector.direction)).toEqual(['N', 'E', 'S', 'W']);
  });

  it('gives a single sector no direction', () => {
    expect(divideArea(circle, 1)).toMatchObject([{ direction: null, polygons: circle.polygons }]);
  });

  it('names a sector by its main street', async () => {
    const sectors = divideArea(await computeArea({}), 3);

    expect(sectors.find(({ polygons }) => isInside(polygons, 0, -500)).street).toBe('Talweg');
  });

  it('lets no sector span the side that the river cuts off', async () => {
    const sectors = divideArea(await computeArea({ elapsedSeconds: 120 }), 3);

    expect(sectors.map((sector) => sector.direction)).toEqual(['E', 'S', 'W']);
  });

  it('rejects a count above 12', () => {
    expect(() => divideArea(circle, 13)).toThrow('sectorCount must be an integer from 1 to 12, received 13');
  });

  it('gives every sector the same area and its own direction', () => {
    const property = fc.property(fc.integer({ min: 2, max: 12 }), (sectorCount) => {
      const sectors = divideArea(circle, sectorCount);

      expect(new Set(sectors.map((sector) => sector.direction)).size).toBe(sectorCount);
      for (const { polygons } of sectors) {
        expect((measureSquareDegrees(polygons) * sectorCount) / measureSquareDegrees(circle.polygons)).toBeCloseTo(
          1,
          1,
        );
      }
    });

    fc.assert(property, { seed: 8, numRuns: 8 });
  });
});
