import type { AddressRef } from '@/models/addresses/address-ref';

export interface Geocoder {
  /** Sends `text` to an online service. Rejects when the service is unreachable or refuses. */
  searchAddresses(text: string): Promise<AddressRef[]>;
}

export interface AddressDependencies {
  geocoder: Geocoder;
}
