import { type AddressRef, createAddressRef } from '@/models/addresses/address-ref';
import { offsetCoordinates } from '@/models/maps/coordinates';
import { addStagingPosition, filterTemplates, matchTemplate } from '@/models/templates/location-template';

const POINT = { lat: 53.6, lng: 10 };
const ADDRESS = createAddressRef({
  kind: 'address',
  label: 'Süderstraße 12a',
  street: 'Süderstraße',
  houseNumber: '12a',
  ...POINT,
});
const TEMPLATE = { id: 'bank', name: 'Stadtbank', address: ADDRESS, notes: '', stagingPositions: [] };

const buildLocation = (eastMeters: number, fields: Partial<AddressRef> = {}) => ({
  ...ADDRESS,
  ...offsetCoordinates(POINT, eastMeters, 0),
  ...fields,
});

describe('matchTemplate', () => {
  it('matches the same address in another spelling', () => {
    expect(matchTemplate([TEMPLATE], buildLocation(80, { street: 'Suederstrasse', houseNumber: '12 A' }))).toBe(
      TEMPLATE,
    );
  });

  it('does not match the neighbouring house', () => {
    expect(matchTemplate([TEMPLATE], buildLocation(10, { houseNumber: '14' }))).toBeNull();
  });

  it('does not match the same address in another town', () => {
    expect(matchTemplate([TEMPLATE], buildLocation(9000))).toBeNull();
  });

  it.each([
    [45, TEMPLATE],
    [55, null],
  ])('matches a map point by distance: %i m', (eastMeters, expected) => {
    expect(matchTemplate([TEMPLATE], buildLocation(eastMeters, { kind: 'point' }))).toBe(expected);
  });

  it('prefers the nearer of two templates', () => {
    const nearer = { ...TEMPLATE, id: 'shop', address: buildLocation(30) };

    expect(matchTemplate([TEMPLATE, nearer], buildLocation(25, { kind: 'point' }))).toBe(nearer);
  });

  it('does not match the opposite carriageway', () => {
    const northbound = { ...TEMPLATE, address: buildLocation(0, { kind: 'motorway', headingDegrees: 0 }) };

    expect(matchTemplate([northbound], buildLocation(20, { kind: 'motorway', headingDegrees: 180 }))).toBeNull();
  });
});

describe('filterTemplates', () => {
  it('finds words of the name and the address in any order and spelling', () => {
    expect(filterTemplates([TEMPLATE], ' SUEDERSTR. bank')).toEqual([TEMPLATE]);
  });

  it('requires every word', () => {
    expect(filterTemplates([TEMPLATE], 'bank osterstraße')).toEqual([]);
  });
});

describe('addStagingPosition', () => {
  it('does not repeat a label after a removal', () => {
    const positions = addStagingPosition([{ label: 'Bereitstellung 2', ...POINT }], POINT);

    expect(addStagingPosition(positions, POINT).map(({ label }) => label)).toEqual([
      'Bereitstellung 2',
      'Bereitstellung 1',
      'Bereitstellung 3',
    ]);
  });
});
