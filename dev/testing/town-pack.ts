import { createAddressFixture, HAMBURG_TAGS } from './address-fixture';

const ALTDORF_TAGS = { 'addr:city': 'Altdorf', 'addr:postcode': '90518' };
export const NEUSTADT_TAGS = { 'addr:city': 'Neustadt', 'addr:postcode': '23730' };

/** Returns a pack with one street or POI for each kind of name that the search must handle. */
export function buildTownPack(): Buffer {
  const fixture = createAddressFixture();
  const streets = {
    Reeperbahn: ['1'],
    Mönckebergstraße: ['7'],
    'Wandsbeker Chaussee': ['12'],
    'Bürgermeister-Weichmann-Straße': [],
    'Max-Brauer-Allee': ['40'],
    Süderstraße: ['3'],
    Osterstraße: ['12', '12a', '16', '30/1', '43 Haus 2'],
    Steindamm: ['20-24', '21', '3'],
    'Straße des 17. Juni': ['17', '100'],
    Schmidtstraße: ['1'],
    Meyerstraße: ['1'],
    Meierweg: ['1'],
    Maierweg: ['1'],
    'St.-Pauli-Straße': ['2'],
    Zimmerstraße: ['5'],
    Jägerstraße: ['7'],
    'Altdorfer Straße': ['5'],
    'An der Kirche': ['2'],
    'Bremer Landstraße': ['9'],
  };
  Object.entries(streets).forEach(([name, numbers], index) => fixture.addStreet(name, [0, index * 200], numbers));
  fixture.addWay(
    [
      [100, -100],
      [100, 0],
    ],
    { highway: 'residential', name: 'Davidstraße' },
  );
  fixture.addWay(
    [
      [200, 0],
      [200, -80],
      [400, -80],
      [400, 0],
    ],
    { highway: 'residential', name: 'Bogenweg' },
  );
  fixture.addArea(
    [
      [900, 0],
      [1100, 0],
      [1100, 200],
      [900, 200],
    ],
    { place: 'square', name: 'Hansaplatz' },
  );
  fixture.addNode([890, 10], { 'addr:place': 'Hansaplatz', 'addr:housenumber': '4', ...HAMBURG_TAGS });
  fixture.addNode([300, 1220], { railway: 'station', name: 'Lutterothstraße' });
  fixture.addNode([300, 1420], { amenity: 'hospital', name: 'Universitätsklinikum Eppendorf', short_name: 'UKE' });
  fixture.addNode([340, 1420], { amenity: 'fuel', name: 'Nordöl' });
  fixture.addNode([200, 20], { shop: 'supermarket', name: 'Aldi' });
  fixture.addNode([200, 1020], { shop: 'supermarket', brand: 'Aldi' });
  fixture.addNode([250, 1420], { amenity: 'parking', name: 'Stadthalle' });
  fixture.addNode([200, 2800], { place: 'suburb', name: 'Lokstedt' });
  fixture.addStreet('Hauptstraße', [10_000, 0], ['12'], ALTDORF_TAGS);
  fixture.addStreet('Hauptstraße', [20_000, 0], ['12'], NEUSTADT_TAGS);
  for (const [index, [block, houseNumber]] of [
    ['Q4', '9'],
    ['B6', '3'],
  ].entries()) {
    fixture.addNode([30_000, index * 100], {
      'addr:place': block,
      'addr:housenumber': houseNumber,
      'addr:city': 'Mannheim',
    });
  }
  return fixture.buildPack();
}
