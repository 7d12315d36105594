import { getDistanceMeters } from '@/models/maps/coordinates';
import type { OfflineGeocoder } from '@/services/addresses/offline-geocoder';

import { createAddressFixture, getFixturePoint } from '../../../../dev/testing/address-fixture';
import { openGeocoder } from '../../../../tools/evaluate/addresses/open-geocoder';

let geocoder: OfflineGeocoder;

beforeAll(async () => {
  const fixture = createAddressFixture();
  const tags = { highway: 'motorway', ref: 'A 7', oneway: 'yes' };
  fixture.addWay(
    [
      [10, -200],
      [10, 700],
    ],
    { ...tags, destination: 'Flensburg' },
  );
  fixture.addWay(
    [
      [-10, 700],
      [-10, -200],
    ],
    { ...tags, destination: 'Hannover' },
  );
  fixture.addWay(
    [
      [-200, 400],
      [200, 400],
    ],
    { highway: 'secondary', bridge: 'yes', name: 'Brückenstraße' },
  );
  fixture.addNode([2000, 0], { 'addr:place': 'A7', 'addr:housenumber': '150', 'addr:city': 'Mannheim' });
  fixture.addNode([10, 700], { highway: 'motorway_junction', name: 'Stellingen' });
  const kilometrePoints = [
    { road: 'A7', kilometre: 150, ...getFixturePoint([0, 0]) },
    { road: 'A7', kilometre: 150.5, ...getFixturePoint([0, 500]) },
  ];
  ({ geocoder } = await openGeocoder([fixture.buildPack({ kilometrePoints })]));
});

describe('motorway search', () => {
  it('finds the point between two markers on the named carriageway', async () => {
    const [{ address }] = await geocoder.searchOffline('A7 150,2 Ri Flensburg', null);

    expect(address.label).toBe('A7 km 150,2 Ri. Flensburg');
    expect(getDistanceMeters(address, getFixturePoint([10, 200]))).toBeLessThan(3);
  });

  it('offers both carriageways without a direction', async () => {
    const results = await geocoder.searchOffline('a7 km 150,2', null);

    expect(results.map(({ address }) => address.label).sort()).toEqual([
      'A7 km 150,2 Ri. Flensburg',
      'A7 km 150,2 Ri. Hannover',
    ]);
  });

  it.each([
    ['A7 km 150,2 Ri Flensburg linker Fahrstreifen', 'linker Fahrstreifen'],
    ['A7 km 150,2 Ri Atlantis', 'Atlantis'],
  ])('keeps the other words of %s as a detail', async (text, detail) => {
    expect((await geocoder.searchOffline(text, null))[0].address.detail).toBe(detail);
  });

  it('finds a junction by its motorway and name', async () => {
    expect((await geocoder.searchOffline('A7 AS Stellingen', null))[0]).toMatchObject({
      address: { label: 'Stellingen' },
      lines: 'A7',
      deviations: [],
    });
  });

  it.each([
    ['A7 150', 'address'],
    ['A7 km 150', 'motorway'],
  ])('reads %s near a block of that name as %s', async (text, kind) => {
    expect((await geocoder.searchOffline(text, getFixturePoint([1000, 0])))[0].address.kind).toBe(kind);
  });
});

describe('describePosition on a motorway', () => {
  it('gives the label that the search gives', async () => {
    const [{ address }] = await geocoder.searchOffline('A7 150,2 Ri Flensburg', null);

    expect((await geocoder.describePosition(address)).radioLine).toBe(address.label);
  });

  it.each([
    [0, 'A7 km 150,4 Ri. Flensburg'],
    [90, 'Brückenstraße'],
  ])('tells it from a bridge by the heading %i', async (headingDegrees, radioLine) => {
    expect((await geocoder.describePosition({ ...getFixturePoint([12, 400]), headingDegrees })).radioLine).toBe(
      radioLine,
    );
  });

  it('does not put a position on the bridge ramp onto the motorway', async () => {
    expect((await geocoder.describePosition(getFixturePoint([40, 400]))).radioLine).toBe('Brückenstraße');
  });
});
