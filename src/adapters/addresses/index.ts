import { geocodeAsync, reverseGeocodeAsync } from 'expo-location';

import type { AddressDependencies } from '@/api/addresses/dependencies';
import { createGeocodedAddress } from '@/models/addresses/geocoded-address';

/** Each result costs one more request, and iOS throttles requests. */
const MAX_RESULT_COUNT = 3;

/** The system geocoder returns positions only, so each one is resolved back into an address. */
async function searchAddresses(text: string) {
  const addresses = [];
  for (const { latitude, longitude } of (await geocodeAsync(text)).slice(0, MAX_RESULT_COUNT)) {
    const [fields] = await reverseGeocodeAsync({ latitude, longitude });
    addresses.push(createGeocodedAddress({ lat: latitude, lng: longitude }, fields));
  }
  return addresses;
}

export function createAddressAdapters(): AddressDependencies {
  return { geocoder: { searchAddresses } };
}
