import { createAddressRef } from '@/models/addresses/address-ref';
import { formatResultSubtitle } from '@/models/addresses/format-address';
import { createSearchResult } from '@/models/addresses/search-result';

const LOCALITY = { lat: 53.55, lng: 10, postcode: '20099', district: 'St. Georg', city: 'Hamburg' };

describe('formatResultSubtitle', () => {
  it('names the precinct in place of the city', () => {
    const address = createAddressRef({ ...LOCALITY, kind: 'address', label: 'Steindamm 21', precinctId: '11' });

    expect(formatResultSubtitle(createSearchResult(address, null))).toBe('20099 St. Georg · PK 11');
  });

  it('lists at most five lines of a stop', () => {
    const stop = createSearchResult(createAddressRef({ ...LOCALITY, kind: 'stop', label: 'Hauptbahnhof' }), null);

    expect(formatResultSubtitle({ ...stop, lines: 'U1, U2, U3, U4, S1, S3' })).toBe(
      'Haltestelle · U1, U2, U3, U4, S1 … · St. Georg, Hamburg',
    );
  });
});
