import { getBoundsAround } from '@/models/maps/coordinates';
import type { OfflineGeocoder } from '@/services/addresses/offline-geocoder';

import type { Point } from '../../../../dev/demo-region/osm-draft';
import { createAddressFixture, getFixturePoint } from '../../../../dev/testing/address-fixture';
import { openGeocoder } from '../../../../tools/evaluate/addresses/open-geocoder';

let geocoder: OfflineGeocoder;

beforeAll(async () => {
  const fixture = createAddressFixture();
  fixture.addStreet('Osterstraße', [0, 0], ['2', '4', '6', '8', '10']);
  fixture.addWay(
    [
      [100, -300],
      [100, 0],
      [100, 300],
    ],
    { highway: 'residential', name: 'Heußweg' },
  );
  fixture.addWay(
    [
      [200, -8],
      [400, -8],
    ],
    { highway: 'footway', name: 'Parkpromenade' },
  );
  ({ geocoder } = await openGeocoder([fixture.buildPack()]));
});

const describePoint = (point: Point, headingDegrees: number | null = null) =>
  geocoder.describePosition({ ...getFixturePoint(point), headingDegrees });

describe('describePosition', () => {
  it.each<[Point, string]>([
    [[80, 2], 'Osterstraße Höhe 8, Ecke Heußweg'],
    [[20, 2], 'Osterstraße Höhe 2, 80 m von Ecke Heußweg'],
    [[102, -200], 'Heußweg, 200 m von Ecke Osterstraße'],
    [[350, 100], 'Nähe Osterstraße, 270 m von Ecke Heußweg'],
  ])('reads %j as "%s"', async (point, radioLine) => {
    expect((await describePoint(point)).radioLine).toBe(radioLine);
  });

  it('keeps the exact position and adds the locality', async () => {
    expect((await describePoint([20, 2])).address).toMatchObject({
      ...getFixturePoint([20, 2]),
      kind: 'point',
      postcode: '20259',
      district: 'Eimsbüttel',
    });
  });

  it.each([
    [90, 'Osterstraße'],
    [180, 'Heußweg'],
  ])('takes the street along the heading %i at a crossing', async (headingDegrees, street) => {
    expect((await describePoint([103, -3], headingDegrees)).address.street).toBe(street);
  });

  it('prefers the road to a footpath beside it', async () => {
    expect((await describePoint([300, -7])).address.street).toBe('Osterstraße');
  });

  it('takes the address of the building rather than the street beside it', async () => {
    expect((await describePoint([80, 18])).address.label).toBe('Osterstraße Höhe 8');
  });

  it('gives the coordinates outside all packs', async () => {
    expect((await geocoder.describePosition({ lat: 48.1, lng: 11.5 })).radioLine).toBe('48.10000, 11.50000');
  });
});

describe('findHouseNumbers', () => {
  it('returns the numbers inside the bounds only', async () => {
    const points = await geocoder.findHouseNumbers(getBoundsAround(getFixturePoint([30, 15]), 15));

    expect(points.map(({ houseNumber }) => houseNumber).sort()).toEqual(['2', '4']);
  });
});
