import fc from 'fast-check';

import { getSelectedAddress } from '@/models/addresses/search-result';
import { type Coordinates, getDistanceMeters } from '@/models/maps/coordinates';

import { createAddressFixture, getFixturePoint } from '../../../../dev/testing/address-fixture';
import { buildTownPack, NEUSTADT_TAGS } from '../../../../dev/testing/town-pack';
import { openGeocoder, type PackGeocoder } from '../../../../tools/evaluate/addresses/open-geocoder';

let pack: PackGeocoder;

beforeAll(async () => {
  pack = await openGeocoder([buildTownPack()]);
});

const findResults = (text: string, origin: Coordinates | null = null) => pack.geocoder.searchOffline(text, origin);
const findFirst = async (text: string, origin: Coordinates | null = null) => (await findResults(text, origin))[0];
const findLabels = async (text: string) => (await findResults(text)).map(({ address }) => address.label);

describe('street names', () => {
  it.each([
    ['Mönckeberg Str 7', 'Mönckebergstraße 7'],
    ['Wandsbekerchaussee 12', 'Wandsbeker Chaussee 12'],
    ['Bgm Weichmann Str', 'Bürgermeister-Weichmann-Straße'],
    ['brauerallee 40', 'Max-Brauer-Allee 40'],
    ['wandsb ch 12', 'Wandsbeker Chaussee 12'],
    ['bremer ldstr 9', 'Bremer Landstraße 9'],
    ['sankt pauli str 2', 'St.-Pauli-Straße 2'],
    ['Suederstrasse', 'Süderstraße'],
    ['Suderstr', 'Süderstraße'],
    ['SÜDERSTRASSE', 'Süderstraße'],
    ['Süderstraße'.normalize('NFD'), 'Süderstraße'],
    ['  osterstr.12 ', 'Osterstraße 12'],
    ['20259 Zimmerstraße 5', 'Zimmerstraße 5'],
  ])('reads %j as %s without a correction', async (text, label) => {
    expect(await findFirst(text)).toMatchObject({ address: { label }, deviations: [] });
  });

  it.each([
    ['Schmitstr', 'Schmidtstraße'],
    ['Maierstr', 'Meyerstraße'],
    ['ostrestraße', 'Osterstraße'],
    ['möckeberg', 'Mönckebergstraße'],
    ['jäerstraße', 'Jägerstraße'],
    ['staindsmm', 'Steindamm'],
    ['Osterweg', 'Osterstraße'],
    ['Oststraße', 'Osterstraße'],
    ['Hinter der Kirche', 'An der Kirche'],
  ])('corrects %s to %s and says so', async (text, label) => {
    expect(await findFirst(text)).toMatchObject({ address: { label }, deviations: [{ kind: 'correctedName', text }] });
  });

  it('ranks the exact spelling above one that sounds alike', async () => {
    expect((await findLabels('Maierweg 1')).slice(0, 2)).toEqual(['Maierweg 1', 'Meierweg 1']);
  });

  it('keeps a street in the results after every keystroke', async () => {
    const texts = ['David', 'Davids', 'Davidst', 'Davidstr', 'Davidstr.', 'Davidstra', 'Davidstraß', 'Davidstraße'];

    for (const text of texts) {
      expect(await findLabels(text)).toContain('Davidstraße');
    }
  });

  it('does not read the abbreviation of a typed word as the beginning of another', async () => {
    const uncorrected = (await findResults('sankt')).filter(({ deviations }) => deviations.length === 0);

    expect(uncorrected.map(({ address }) => address.label)).toEqual(['St.-Pauli-Straße']);
  });

  it('does not read the letter of a road number as the beginning of a street', async () => {
    expect((await findFirst('B 9')).deviations).toEqual([{ kind: 'correctedName', text: 'B' }]);
  });

  it('finds a joined name among many that begin alike', async () => {
    const fixture = createAddressFixture();
    for (let index = 0; index < 40; index += 1) {
      fixture.addStreet(`Kleingartenverein ${index}`, [0, index * 200], []);
    }
    fixture.addStreet('Kleingartenverein Waldesruh', [0, -200], []);
    const { geocoder } = await openGeocoder([fixture.buildPack()]);

    const [{ address }] = await geocoder.searchOffline('kleingartenvereinwaldesruh', null);

    expect(address.label).toBe('Kleingartenverein Waldesruh');
  });

  it('does not mistake the city of an unknown street for a street', async () => {
    expect(await findResults('Zypressenweg 5 Altdorf')).toEqual([]);
  });
});

describe('house numbers', () => {
  it.each([
    ['Osterstr 12a', 'Osterstraße 12a'],
    ['Osterstr 12 a', 'Osterstraße 12a'],
    ['Osterstr 12A', 'Osterstraße 12a'],
    ['Osterstr 30/1', 'Osterstraße 30/1'],
    ['Osterstr 43 Haus 2', 'Osterstraße 43 Haus 2'],
    ['Steindamm 22', 'Steindamm 20-24'],
    ['Steindamm 20 – 24', 'Steindamm 20-24'],
    ['Steindamm 20 bis 24', 'Steindamm 20-24'],
    ['Steindamm 21', 'Steindamm 21'],
    ['Q4 9 Mannheim', 'Q4 9'],
    ['q 4, 9', 'Q4 9'],
    ['B6 3', 'B6 3'],
    ['Straße des 17. Juni 100', 'Straße des 17. Juni 100'],
    ['str des 17 juni', 'Straße des 17. Juni'],
  ])('reads %s as %s', async (text, label) => {
    expect(await findFirst(text)).toMatchObject({ address: { label, detail: '' }, deviations: [] });
  });

  it.each([
    ['12c', 'Osterstraße 12'],
    ['18', 'Osterstraße 16'],
    ['400', 'Osterstraße'],
  ])('offers for the missing number %s the result %s, with a notice', async (text, label) => {
    expect(await findFirst(`Osterstr ${text}`)).toMatchObject({
      address: { label },
      deviations: [{ kind: 'missingHouseNumber', text }],
    });
  });

  it('keeps a missing number with the chosen address', async () => {
    expect(getSelectedAddress(await findFirst('Osterstr 18 Hinterhaus')).detail).toBe('Gemeldet: Nr. 18, Hinterhaus');
  });

  it('does not find an odd number in an even range', async () => {
    expect((await findFirst('Steindamm 23')).deviations).toEqual([{ kind: 'missingHouseNumber', text: '23' }]);
  });

  it('lists the suffixes of a number below it', async () => {
    expect(await findLabels('Osterstr 12')).toEqual(['Osterstraße 12', 'Osterstraße 12a']);
  });

  it('returns the address point of a number on a square', async () => {
    const { address } = await findFirst('Hansaplatz 4');

    expect(getDistanceMeters(address, getFixturePoint([890, 10]))).toBeLessThan(1);
  });
});

describe('details', () => {
  it('keeps trailing details as typed', async () => {
    expect(await findFirst('Steindamm 21 Hinterhaus 3. OG links')).toMatchObject({
      address: { label: 'Steindamm 21', detail: 'Hinterhaus 3. OG links' },
      deviations: [],
    });
  });

  it.each([
    ['Steindamm 21 I. OG', 'Steindamm 21', 'I. OG'],
    ['Steindamm 21 2. Hinterhof', 'Steindamm 21', '2. Hinterhof'],
    ['Steindamm 21 Rgb WE 12', 'Steindamm 21', 'Rgb WE 12'],
    ['Steindamm 21 Ecke Osterstr', 'Steindamm 21', 'Ecke Osterstr'],
    ['gegenüber Steindamm 21', 'Steindamm 21', 'gegenüber'],
    ['Reeperbahn Richtung Davidstr', 'Reeperbahn', 'Richtung Davidstr'],
  ])('reads %s as %s with the detail %s', async (text, label, detail) => {
    expect(await findFirst(text)).toMatchObject({ address: { label, detail }, deviations: [] });
  });

  it('does not read a floor as the house number', async () => {
    expect((await findFirst('Steindamm 3. OG')).address).toMatchObject({ label: 'Steindamm', detail: '3. OG' });
  });

  it('reports a city in which the address does not lie', async () => {
    expect((await findFirst('Steindamm 21 München')).deviations).toEqual([{ kind: 'unmatchedText', text: 'München' }]);
  });
});

describe('streets of one name', () => {
  it.each(['haupt 12 alt', 'altdorf hauptstr 12', '12 hauptstr altdorf', '90518 haupt 12', 'hauptstr 12 atldorf'])(
    'finds the one that %s names, even from the other',
    async (text) => {
      expect((await findFirst(text, getFixturePoint([20_000, 0]))).address).toMatchObject({
        label: 'Hauptstraße 12',
        city: 'Altdorf',
      });
    },
  );

  it.each([
    [11_000, 'Altdorf'],
    [19_000, 'Neustadt'],
  ])('prefers the nearer one at %i m', async (east, city) => {
    expect((await findFirst('hauptstr 12', getFixturePoint([east, 0]))).address.city).toBe(city);
  });

  it('finds the nearest and the named one among more than a range scan returns', async () => {
    const fixture = createAddressFixture();
    for (let index = 0; index < 60; index += 1) {
      fixture.addStreet('Dorfstraße', [0, index * 3000], ['1'], {
        'addr:city': `Ort ${index}`,
        'addr:postcode': `${21_000 + index}`,
      });
    }
    const { geocoder } = await openGeocoder([fixture.buildPack()]);

    const [nearest] = await geocoder.searchOffline('dorfstr 1', getFixturePoint([0, 59 * 3000]));
    const [named] = await geocoder.searchOffline('dorfstr 1 21058', null);

    expect([nearest.address.postcode, named.address.postcode]).toEqual(['21059', '21058']);
  });
});

describe('several packs', () => {
  it('searches all and shows a shared address once', async () => {
    const fixture = createAddressFixture();
    fixture.addStreet('Reeperbahn', [0, 0], ['1']);
    fixture.addStreet('Reeperweg', [50_000, 0], ['1'], NEUSTADT_TAGS);
    const { geocoder } = await openGeocoder([buildTownPack(), fixture.buildPack()]);

    const results = await geocoder.searchOffline('reeper 1', null);

    expect(results.map(({ address }) => address.label).sort()).toEqual(['Reeperbahn 1', 'Reeperweg 1']);
  });
});

describe('any input', () => {
  it('needs three SQL calls for an address', async () => {
    const callCount = pack.getCallCount();

    await findResults('ostrestr 12 hamburg');

    expect(pack.getCallCount() - callCount).toBe(3);
  });

  it.each(['', '   ', '%', "'; DROP TABLE addresses; --", '😀', '9'.repeat(500)])(
    'finds nothing for %j',
    async (text) => {
      expect(await findResults(text)).toEqual([]);
    },
  );

  it('gives at most 15 well-formed results', async () => {
    const word = fc.oneof(
      fc.constantFrom('oster', 'str', 'ecke', '/', '12', 'a', '-', '3.', 'OG', 'am', 'A7', 'km', '20259'),
      fc.string({ unit: 'grapheme' }),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(word, { maxLength: 30, size: 'max' }), async (words) => {
        const results = await findResults(words.join(' '));

        expect(results.length).toBeLessThanOrEqual(15);
        expect(results.filter(({ address }) => address.label === '' || !Number.isFinite(address.lat))).toEqual([]);
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});
