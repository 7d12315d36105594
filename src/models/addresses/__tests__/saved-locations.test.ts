import { createAddressRef } from '@/models/addresses/address-ref';
import { findSavedLocations } from '@/models/addresses/saved-locations';

const address = createAddressRef({ kind: 'address', label: 'Osterstraße 12', city: 'Hamburg', lat: 53.5, lng: 10 });
const template = { id: '1', name: 'Kaufhaus Nord', address, notes: '', stagingPositions: [] };

const findLocations = (text: string) => findSavedLocations(text, null, [template], [address]);

describe('findSavedLocations', () => {
  it.each(['', 'kauf', 'nord kaufhaus', 'osterstr 12 hamburg'])('finds the template for %j', (text) => {
    expect(findLocations(text).templates).toMatchObject([{ template, deviations: [] }]);
  });

  it('marks a template that matches only after a correction', () => {
    expect(findLocations('kaufhsus').templates[0].deviations).toEqual([{ kind: 'correctedName', text: 'kaufhsus' }]);
  });

  it.each(['osterstr 1', 'osterstr 14', 'osterstr 12a', 'osterstr ecke', 'hamburg'])('finds nothing for %s', (text) => {
    expect(findLocations(text)).toEqual({ templates: [], recentLocations: [] });
  });

  it('finds a recent location by its beginning', () => {
    expect(findLocations('oster').recentLocations).toMatchObject([{ address }]);
  });

  it('leaves out a recent location that only resembles the text', () => {
    expect(findLocations('Asterstraße 12').recentLocations).toEqual([]);
  });
});
