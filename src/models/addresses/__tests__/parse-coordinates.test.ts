import fc from 'fast-check';

import { formatCoordinates } from '@/models/addresses/format-address';
import { parseCoordinates } from '@/models/addresses/query/parse-coordinates';

describe('parseCoordinates', () => {
  it.each([
    '53.575, 9.950',
    '53,575 9,950',
    '53,575,9,950',
    '53,575; 9,950',
    '9.950 53.575',
    'N 53.575° E 9.950°',
    '53.575°N 9.950°O',
    '53.575, 9.95',
    `53°34'30"N 9°57'00"E`,
    'N 53° 34,5′ O 9° 57,0′',
    'geo:53.575,9.950?z=17',
    'https://maps.example/@53.575,9.950,17z',
  ])('reads %s', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(53.575, 6), lng: expect.closeTo(9.95, 6) });
  });

  it.each([
    'Osterstr 53, 9',
    'A7 km 53,500',
    '40.712, -74.006',
    '53.575, -9.950',
    `53°74'00"N 9°57'00"E`,
    `53°34'30"N 9°57'00"W`,
  ])('returns null for %s', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  it('reads back what the app shows', () => {
    const pointArbitrary = fc.record({
      lat: fc.double({ min: 47, max: 55, noNaN: true }),
      lng: fc.double({ min: 5, max: 16, noNaN: true }),
    });

    fc.assert(
      fc.property(pointArbitrary, ({ lat, lng }) => {
        expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual({
          lat: expect.closeTo(lat, 4),
          lng: expect.closeTo(lng, 4),
        });
      }),
      { seed: 1 },
    );
  });
});
