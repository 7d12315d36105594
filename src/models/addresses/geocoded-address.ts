import { type AddressRef, createAddressRef } from '@/models/addresses/address-ref';
import { formatCoordinates } from '@/models/addresses/format-address';
import type { Coordinates } from '@/models/maps/coordinates';

/** The fields of the system geocoder's reverse lookup. */
export interface GeocodedFields {
  name?: string | null;
  street?: string | null;
  streetNumber?: string | null;
  postalCode?: string | null;
  city?: string | null;
  district?: string | null;
}

export function createGeocodedAddress(point: Coordinates, fields: GeocodedFields = {}): AddressRef {
  const street = fields.street ?? '';
  const houseNumber = street === '' ? '' : (fields.streetNumber ?? '');
  const streetKind = houseNumber === '' ? 'street' : 'address';
  return createAddressRef({
    ...point,
    kind: street === '' ? 'point' : streetKind,
    label: `${street} ${houseNumber}`.trim() || fields.name || formatCoordinates(point),
    street,
    houseNumber,
    postcode: fields.postalCode ?? '',
    city: fields.city ?? '',
    district: fields.district === fields.city ? '' : (fields.district ?? ''),
  });
}
