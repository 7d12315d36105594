import { createGeocodedAddress } from '@/models/addresses/geocoded-address';
import { findOnlineDeviations } from '@/models/addresses/matching/match-known-locations';

const point = { lat: 53.5, lng: 10 };

describe('createGeocodedAddress', () => {
  it.each([
    [{ street: 'Osterstraße', streetNumber: '12' }, 'address', 'Osterstraße 12'],
    [{ street: 'Osterstraße', streetNumber: null }, 'street', 'Osterstraße'],
    [{ street: null, name: 'Stadtpark' }, 'point', 'Stadtpark'],
    [undefined, 'point', '53.50000, 10.00000'],
  ])('turns %j into a location of kind %s', (fields, kind, label) => {
    expect(createGeocodedAddress(point, fields)).toMatchObject({ kind, label });
  });
});

describe('findOnlineDeviations', () => {
  it('marks an answer on another street', () => {
    const address = createGeocodedAddress(point, { street: 'Osterstraße', streetNumber: '12' });

    expect(findOnlineDeviations('Asterstraße 12', address)).toEqual([
      { kind: 'approximateMatch', text: 'Asterstraße 12' },
    ]);
  });
});
