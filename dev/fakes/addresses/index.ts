import type { Geocoder } from '@/api/addresses/dependencies';
import { splitNormalizedWords } from '@/lib/text/normalize-text';
import { createGeocodedAddress } from '@/models/addresses/geocoded-address';

import { simulateRequest } from '../conditions';
import type { FakeContext } from '../fake-context';

const RECORDS = [
  { street: 'Hauptstraße', streetNumber: '5', postalCode: '25462', city: 'Rellingen', lat: 53.6489, lng: 9.8296 },
  { street: 'Hauptstraße', streetNumber: '5', postalCode: '25469', city: 'Halstenbek', lat: 53.6331, lng: 9.8442 },
  {
    street: 'Rathausmarkt',
    streetNumber: '1',
    postalCode: '20095',
    city: 'Hamburg',
    district: 'Altstadt',
    lat: 53.5504,
    lng: 9.9923,
  },
  {
    street: 'Marienplatz',
    streetNumber: '8',
    postalCode: '80331',
    city: 'München',
    district: 'Altstadt',
    lat: 48.1378,
    lng: 11.5758,
  },
];

export interface AddressFakes {
  geocoder: Geocoder & { receivedQueries: string[] };
}

/** The geocoder answers, hangs or refuses as the simulated network demands. */
export function createAddressFakes({ conditions }: FakeContext): AddressFakes {
  const receivedQueries: string[] = [];

  async function searchAddresses(text: string) {
    receivedQueries.push(text);
    await simulateRequest(conditions);
    const queryWords = splitNormalizedWords(text).filter((word) => !/^\d{1,4}\D?$/.test(word));
    return RECORDS.filter(({ street, postalCode, city }) => {
      const recordWords = splitNormalizedWords(`${street} ${postalCode} ${city}`);
      return queryWords.every((queryWord) => recordWords.some((word) => word.startsWith(queryWord)));
    }).map(({ lat, lng, ...fields }) => createGeocodedAddress({ lat, lng }, fields));
  }

  return { geocoder: { searchAddresses, receivedQueries } };
}
