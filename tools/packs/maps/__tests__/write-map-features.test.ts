import { getViewport } from '@/models/maps/camera';
import { getBoundsAround, offsetCoordinates } from '@/models/maps/coordinates';
import { isInsideRings } from '@/models/maps/polygon';
import { getTileWindow } from '@/models/maps/tile-window';
import { findWaterFeatures, loadBaseMap } from '@/services/maps/base-map';
import { findPackPois } from '@/services/maps/nearby-pois';

import { createOsmDraft, type OsmDraft, type Point } from '../../../../dev/demo-region/osm-draft';
import { getOutline } from '../../../../dev/demo-region/plane';
import { buildPack } from '../../build-pack';
import { type NodePack, openPack } from '../../open-pack';
import { createOsmData, type OsmRelation } from '../../osm/osm-data';

const ORIGIN = { lat: 53.6, lng: 10 };
const projectPoint = ([east, north]: Point) => offsetCoordinates(ORIGIN, east, north);
const buildSquare = (radius: number) => getOutline({ west: -radius, south: -radius, east: radius, north: radius });
const buildLine = (fromEast: number, toEast: number): Point[] => [
  [fromEast, 0],
  [toEast, 0],
];
const getWindow = (zoom: number) => getTileWindow(getViewport({ center: ORIGIN, zoom }, { width: 390, height: 844 }));

function buildTestPack(draw: (osm: OsmDraft) => void, relations: OsmRelation[] = []) {
  const osm = createOsmDraft(projectPoint);
  draw(osm);
  return openPack(buildPack({ id: 'test', name: 'Test', sources: { osm: createOsmData({ ...osm, relations }) } }));
}

async function loadProperties(pack: NodePack, zoom: number) {
  const { features } = await loadBaseMap([pack], getWindow(zoom));
  return features.map(({ properties }) => properties);
}

describe('map tiles', () => {
  it('returns a street of two ways across several tiles as one line', async () => {
    const pack = await buildTestPack((osm) => {
      osm.addWay(buildLine(-600, 0), { highway: 'residential', name: 'Süderstraße' });
      osm.addWay(buildLine(600, 0), { highway: 'residential', name: 'Süderstraße' });
    });

    expect(await loadProperties(pack, 15)).toEqual([{ class: 'street', name: 'Süderstraße' }]);
  });

  it('finds a long road whose nodes all lie outside the viewport', async () => {
    const pack = await buildTestPack((osm) => osm.addWay(buildLine(-3000, 3000), { highway: 'motorway', ref: 'A 7' }));

    expect(await loadProperties(pack, 18)).toEqual([{ class: 'motorway', name: 'A 7' }]);
  });

  it('draws a way with oneway=-1 in its direction of travel', async () => {
    const pack = await buildTestPack((osm) => osm.addWay(buildLine(0, 100), { highway: 'residential', oneway: '-1' }));

    const { features } = await loadBaseMap([pack], getWindow(17));

    expect(features[0].geometry).toMatchObject({ coordinates: [expect.anything(), [ORIGIN.lng, ORIGIN.lat]] });
  });

  it.each([
    [17, ['building', 'path', 'primary', 'street']],
    [14, ['primary', 'street']],
    [11, ['primary']],
  ])('keeps at zoom %i only %j', async (zoom, expected) => {
    const pack = await buildTestPack((osm) => {
      osm.addArea(buildSquare(8), { building: 'yes' });
      ['footway', 'residential', 'primary'].forEach((highway) => osm.addWay(buildLine(20, 90), { highway }));
    });

    expect((await loadProperties(pack, zoom)).map((properties) => properties.class).sort()).toEqual(expected);
  });

  it('keeps the island of a large lake dry after clipping', async () => {
    const members = ['outer', 'outer', 'inner'].map((role, index) => ({ type: 'way' as const, ref: index + 1, role }));
    const shore = buildSquare(3000);
    const pack = await buildTestPack(
      (osm) => {
        osm.addWay(shore.slice(0, 100), {});
        osm.addWay([...shore.slice(99), shore[0]], {});
        osm.addArea(buildSquare(200), {});
        osm.addArea(buildSquare(3100), { highway: 'residential' });
      },
      [{ id: 1, members, tags: { type: 'multipolygon', natural: 'water' } }],
    );

    const { areas } = await findWaterFeatures(pack, getBoundsAround(ORIGIN, 3000));
    const isWater = (east: number) => areas.some((rings) => isInsideRings(projectPoint([east, 10]), rings));

    expect([0, 150, 250, 1500, 2950, 3050].map(isWater)).toEqual([false, false, true, true, true, false]);
  });

  it('covers nothing between two distant parts of a pack', async () => {
    const pack = await buildTestPack((osm) => {
      osm.addWay(buildLine(-9000, -8000), { highway: 'residential' });
      osm.addWay(buildLine(8000, 9000), { highway: 'residential' });
    });

    expect((await loadBaseMap([pack], getWindow(16))).tileBounds).toEqual([]);
  });

  it('reads a viewport in one SQL call', async () => {
    const pack = await buildTestPack((osm) => osm.addWay(buildLine(-600, 600), { highway: 'primary' }));
    const initialCallCount = pack.database.getCallCount();

    await loadBaseMap([pack], getWindow(15));

    expect(pack.database.getCallCount() - initialCallCount).toBe(1);
  });
});

describe('POIs', () => {
  it('names a fuel station by its brand and address', async () => {
    const tags = { amenity: 'fuel', brand: 'Nordtank', 'addr:street': 'Steindamm', 'addr:housenumber': '3' };
    const pack = await buildTestPack((osm) => osm.addArea(buildSquare(10), tags));

    expect((await findPackPois([pack], ORIGIN, 'fuel')).pois).toMatchObject([
      { name: 'Nordtank', detail: 'Steindamm 3' },
    ]);
  });

  it('leaves out private parking', async () => {
    const pack = await buildTestPack((osm) => {
      osm.addNode([0, 0], { amenity: 'parking', name: 'Hof', access: 'private' });
      osm.addNode([50, 50], { amenity: 'parking', name: 'P+R' });
    });

    expect((await findPackPois([pack], ORIGIN, 'parking')).pois).toMatchObject([{ name: 'P+R' }]);
  });
});
