import { readFileSync } from 'node:fs';

import { createAddressFixture } from '../../dev/testing/address-fixture';
import { isExpectedAddress } from '../evaluate/addresses/address-case';
import {
  BASIC_KINDS,
  generateAddressCases,
  HARD_KINDS,
  readTaggedAddresses,
} from '../evaluate/addresses/generate-cases';
import { openGeocoder } from '../evaluate/addresses/open-geocoder';
import { getReferencePath } from '../lib/reference-data';
import { buildPack } from '../packs/build-pack';
import { readSourceFiles } from '../packs/pack-sources';

async function openRegion(fileName: string, kilometrePoints?: string) {
  const sources = await readSourceFiles({ osm: getReferencePath(`osm/${fileName}.osm.pbf`), kilometrePoints });
  const { geocoder } = await openGeocoder([buildPack({ id: 'check', name: fileName, sources })]);
  return { geocoder, addresses: readTaggedAddresses(sources.osm) };
}

async function getShare(items, isHit) {
  const hits = await Promise.all(items.map(isHit));
  return hits.filter(Boolean).length / items.length;
}

describe('Heidelberg', () => {
  let region;

  beforeAll(async () => {
    region = await openRegion('heidelberg-2020', getReferencePath('motorway/bkg-kilometre-points-southwest.csv'));
  });

  const getHitShare = (kinds: string[]) =>
    getShare(generateAddressCases(region.addresses, 2027, 50, kinds), async ({ query, origin = null, expected }) =>
      isExpectedAddress((await region.geocoder.searchOffline(query, origin))[0]?.address, expected),
    );

  it('puts the right address first for 99% of the basic kinds of query', async () => {
    expect(await getHitShare(BASIC_KINDS)).toBeGreaterThanOrEqual(0.99);
  });

  it('puts the right address first for 95% of the hard kinds of query', async () => {
    expect(await getHitShare(HARD_KINDS)).toBeGreaterThanOrEqual(0.95);
  });

  it('describes 97% of the address points by their own street', async () => {
    const sample = region.addresses.filter((_, index) => index % 100 === 0);

    const share = await getShare(
      sample,
      async (address) => (await region.geocoder.describePosition(address)).address.street === address.street,
    );

    expect(share).toBeGreaterThanOrEqual(0.97);
  });

  it('finds a kilometre of the A 5 and describes it with the same label', async () => {
    const [{ address }] = await region.geocoder.searchOffline('A5 km 570,5 Ri Karlsruhe', null);

    expect(address.label).toBe('A5 km 570,5 Ri. Karlsruhe');
    expect((await region.geocoder.describePosition(address)).address.label).toBe(address.label);
  });
});

describe('Eimsbüttel', () => {
  it('finds an intersection and describes it by both streets', async () => {
    const { geocoder } = await openRegion('hamburg-eimsbuettel-2023');

    const [{ address }] = await geocoder.searchOffline('osterstr ecke heußweg', null);

    expect(address.label).toBe('Osterstraße / Heußweg');
    expect((await geocoder.describePosition(address)).radioLine).toMatch(
      /^Osterstraße.*Ecke Heußweg|^Heußweg.*Ecke Osterstraße/,
    );
  });
});

describe('the German cases of the Pelias parser', () => {
  const cases = JSON.parse(readFileSync(getReferencePath('evaluation/pelias-parser-germany.json'), 'utf8'));

  it.each(cases)('finds the street and number of $query', async ({ query, expected }) => {
    const { street, housenumber = '', postcode = '10115', locality = 'Berlin' } = expected;
    const fixture = createAddressFixture();
    fixture.addStreet(street, [0, 0], ['1', '25', '104', housenumber], {
      'addr:postcode': postcode,
      'addr:city': locality,
    });
    const { geocoder } = await openGeocoder([fixture.buildPack()]);

    expect((await geocoder.searchOffline(query, null))[0].address).toMatchObject({ street, houseNumber: housenumber });
  });
});
