import { getDistanceMeters } from '@/models/maps/coordinates';

import type { Point, Tags } from '../../../../dev/demo-region/osm-draft';
import { type AddressFixture, createAddressFixture, getFixturePoint } from '../../../../dev/testing/address-fixture';
import { openGeocoder } from '../../../evaluate/addresses/open-geocoder';
import type { PackSources } from '../../pack-sources';

async function searchFixture(fixture: AddressFixture, text: string, sources?: PackSources) {
  const { geocoder } = await openGeocoder([fixture.buildPack(sources)]);
  return (await geocoder.searchOffline(text, null)).map(({ address }) => address);
}

/** Adds a boundary of two ways around the origin. */
function addBoundary(fixture: AddressFixture, radius: number, tags: Tags, isCut = false) {
  const [west, north, east, south]: Point[] = [
    [-radius, 0],
    [0, radius],
    [radius, 0],
    [0, -radius],
  ];
  fixture.addWay([west, north, east], {});
  fixture.addWay([west, south, east], {});
  const members = fixture.ways
    .slice(isCut ? -1 : -2)
    .map(({ id }) => ({ type: 'way' as const, ref: id, role: 'outer' }));
  fixture.relations.push({ id: fixture.relations.length + 1, members, tags });
}

function createUntaggedStreet() {
  const fixture = createAddressFixture();
  fixture.addStreet('Feldweg', [0, -50], ['1'], {});
  return fixture;
}

describe('missing localities', () => {
  it('come from the smallest boundaries', async () => {
    const fixture = createUntaggedStreet();
    addBoundary(fixture, 4000, { boundary: 'administrative', admin_level: '8', name: 'Altdorf' });
    addBoundary(fixture, 3000, { boundary: 'postal_code', postal_code: '90518' });
    addBoundary(fixture, 2000, { boundary: 'administrative', admin_level: '9', name: 'Mitte' });
    addBoundary(fixture, 1000, { boundary: 'administrative', admin_level: '10', name: 'Altstadt' });

    expect(await searchFixture(fixture, 'Feldweg 1')).toMatchObject([
      { city: 'Altdorf', postcode: '90518', district: 'Altstadt' },
    ]);
  });

  it('leave out the official title of a district', async () => {
    const fixture = createUntaggedStreet();
    addBoundary(fixture, 2000, { boundary: 'administrative', admin_level: '9', name: 'Stadtbezirk 03 Maxvorstadt' });

    expect(await searchFixture(fixture, 'Feldweg 1')).toMatchObject([{ district: 'Maxvorstadt' }]);
  });

  it('come from neighbours where the extract cuts the boundary', async () => {
    const fixture = createUntaggedStreet();
    addBoundary(fixture, 4000, { boundary: 'administrative', admin_level: '8', name: 'Altdorf' }, true);
    fixture.addStreet('Osterstraße', [0, 100], ['1']);

    expect(await searchFixture(fixture, 'Feldweg 1')).toMatchObject([
      { city: 'Hamburg', postcode: '20259', district: 'Eimsbüttel' },
    ]);
  });

  it('do not take a county for the city', async () => {
    const fixture = createUntaggedStreet();
    addBoundary(fixture, 4000, { boundary: 'administrative', admin_level: '6', name: 'Nürnberger Land' });
    fixture.addNode([500, 500], { place: 'village', name: 'Altdorf' });

    expect(await searchFixture(fixture, 'Feldweg 1')).toMatchObject([{ city: 'Altdorf', district: '' }]);
  });
});

describe('addresses', () => {
  it('take their street from an associatedStreet relation', async () => {
    const fixture = createUntaggedStreet();
    fixture.addNode([200, -30], { 'addr:housenumber': '9' });
    const members = [{ type: 'node' as const, ref: fixture.nodes.length, role: 'house' }];
    fixture.relations.push({ id: 1, members, tags: { type: 'associatedStreet', name: 'Feldweg' } });

    expect(await searchFixture(fixture, 'Feldweg 9')).toMatchObject([{ label: 'Feldweg 9' }]);
  });

  it('are replaced by the official record, with its precinct', async () => {
    const locality = { postcode: '22523', city: 'Hamburg', district: 'Eidelstedt', precinctId: '27' };
    const official = { street: 'Feldweg', houseNumber: '1', ...locality, ...getFixturePoint([130, -35]) };

    expect(await searchFixture(createUntaggedStreet(), 'Feldweg 1', { officialAddresses: [official] })).toMatchObject([
      official,
    ]);
  });
});

describe('streets', () => {
  it('of one name in one city stay apart when far from each other', async () => {
    const fixture = createAddressFixture();
    fixture.addStreet('Lindenstraße', [0, 0], ['1']);
    fixture.addStreet('Lindenstraße', [400, 0], ['31']);
    fixture.addStreet('Lindenstraße', [8000, 0], ['1']);

    expect(await searchFixture(fixture, 'Lindenstraße')).toHaveLength(2);
  });

  it('meet in the middle of a roundabout', async () => {
    const fixture = createAddressFixture();
    fixture.addStreet('Weststraße', [-420, 0], []);
    fixture.addStreet('Oststraße', [20, 0], []);
    fixture.addWay(
      [
        [-20, 0],
        [0, -20],
        [20, 0],
      ],
      { highway: 'primary', junction: 'roundabout' },
    );
    fixture.addWay(
      [
        [20, 0],
        [0, 20],
        [-20, 0],
      ],
      { highway: 'primary', junction: 'roundabout' },
    );

    const [address] = await searchFixture(fixture, 'Weststr/Oststr');

    expect(getDistanceMeters(address, getFixturePoint([0, 0]))).toBeLessThan(1);
  });

  it('meet once across a dual carriageway', async () => {
    const fixture = createAddressFixture();
    fixture.addStreet('Ringallee', [0, 0], []);
    fixture.addStreet('Ringallee', [0, 20], []);
    fixture.addWay(
      [
        [100, -100],
        [100, 0],
        [100, 20],
        [100, 100],
      ],
      { highway: 'residential', name: 'Querweg' },
    );

    const addresses = await searchFixture(fixture, 'Ringallee/Querweg');

    expect(addresses.filter(({ kind }) => kind === 'intersection')).toHaveLength(1);
  });
});
