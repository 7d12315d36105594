import { createAddressFixture, getFixturePoint } from '../../../../dev/testing/address-fixture';
import { buildTownPack } from '../../../../dev/testing/town-pack';
import { openGeocoder, type PackGeocoder } from '../../../../tools/evaluate/addresses/open-geocoder';

let pack: PackGeocoder;

beforeAll(async () => {
  pack = await openGeocoder([buildTownPack()]);
});

const findResults = (text: string) => pack.geocoder.searchOffline(text, null);
const findFirst = async (text: string) => (await findResults(text))[0];
const findLabels = async (text: string) => (await findResults(text)).map(({ address }) => address.label);

describe('intersections', () => {
  it.each(['Reeperbahn/Davidstr', 'reeperb ecke david', 'Reeperbahn & Davidstraße, Hamburg', 'reeperbahn davidstr'])(
    'gives one for %s, first',
    async (text) => {
      const results = await findResults(text);

      expect(results.filter(({ address }) => address.kind === 'intersection')).toEqual([results[0]]);
      expect(results[0].address).toMatchObject({ label: 'Reeperbahn / Davidstraße', ...getFixturePoint([100, 0]) });
    },
  );

  it('gives two for streets that meet twice', async () => {
    expect((await findLabels('bogenweg ecke reeperbahn')).slice(0, 2)).toEqual([
      'Bogenweg / Reeperbahn',
      'Bogenweg / Reeperbahn',
    ]);
  });

  it('lists those of a street while the second name is still missing', async () => {
    expect(await findLabels('davidstr ecke')).toEqual(['Davidstraße / Reeperbahn', 'Davidstraße']);
  });

  it('needs only the first letter of the second street', async () => {
    expect((await findFirst('reeperbahn ecke b')).address.label).toBe('Reeperbahn / Bogenweg');
  });

  it('finds the one town in which two common streets meet', async () => {
    const fixture = createAddressFixture();
    for (let index = 0; index < 10; index += 1) {
      const north = index * 5000;
      fixture.addStreet('Rheinstraße', [0, north], ['1'], { 'addr:city': `Ort ${index}` });
      fixture.addWay(
        [
          [100, north - 100],
          [100, index === 9 ? north : north - 50],
        ],
        { highway: 'residential', name: 'Neckarstraße' },
      );
    }
    const { geocoder } = await openGeocoder([fixture.buildPack()]);

    const [{ address }] = await geocoder.searchOffline('rhein ecke neckar', getFixturePoint([0, 0]));

    expect(address).toMatchObject({ kind: 'intersection', city: 'Ort 9' });
  });

  it('says so when two streets do not meet', async () => {
    expect(await findFirst('Steindamm ecke Davidstr')).toMatchObject({
      address: { kind: 'street' },
      deviations: [{ kind: 'unmatchedText' }],
    });
  });
});

describe('stops and POIs', () => {
  it.each([
    ['u lutteroth', 'stop', 'Lutterothstraße'],
    ['uniklinik eppendorf', 'hospital', 'Universitätsklinikum Eppendorf'],
    ['uke', 'hospital', 'UKE (Universitätsklinikum Eppendorf)'],
    ['tankstelle nordöl', 'fuel', 'Nordöl'],
  ])('finds %s', async (text, category, label) => {
    expect(await findFirst(text)).toMatchObject({ category, address: { label, city: 'Hamburg' } });
  });
});

describe('words for the kind of location', () => {
  it.each([
    ['U2 lutterothstr', 'Lutterothstraße'],
    ['tram lutterothstr', 'Lutterothstraße'],
    ['parkplatz stadthalle', 'Stadthalle'],
  ])('reads %s as %s without a notice', async (text, label) => {
    expect(await findFirst(text)).toMatchObject({ address: { label }, deviations: [] });
  });
});

describe('POIs on a street', () => {
  it.each([
    ['aldi süderstr', 'Aldi', 'Süderstraße'],
    ['reeperbahn aldi', 'Aldi', 'Reeperbahn'],
    ['tankstelle steindamm', 'Nordöl', 'Steindamm'],
  ])('reads %s as %s on %s', async (text, label, street) => {
    expect(await findFirst(text)).toMatchObject({ address: { label, street }, deviations: [] });
  });

  it('says so when the street has no such POI', async () => {
    expect(await findFirst('aldi steindamm')).toMatchObject({
      address: { label: 'Steindamm' },
      deviations: [{ kind: 'unmatchedText', text: 'aldi' }],
    });
  });
});

describe('suburbs', () => {
  it('finds one by its name', async () => {
    expect(await findFirst('lokstedt')).toMatchObject({ category: 'place', address: { label: 'Lokstedt' } });
  });

  it('accepts one for an address that officially lies in another district', async () => {
    expect(await findFirst('zimmerstr 5 lokstedt')).toMatchObject({
      address: { label: 'Zimmerstraße 5', district: 'Eimsbüttel' },
      deviations: [],
    });
  });
});

describe('coordinates', () => {
  it('describes the point and keeps the coordinates as a detail', async () => {
    const { lat, lng } = getFixturePoint([20, 0]);
    const text = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

    expect((await findFirst(text)).address).toMatchObject({ kind: 'point', label: 'Reeperbahn Höhe 1', detail: text });
  });
});
