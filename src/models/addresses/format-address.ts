import { t } from '@/lib/i18n';
import type { AddressRef } from '@/models/addresses/address-ref';
import type { Coordinates } from '@/models/maps/coordinates';

/** Returns "20259 Eimsbüttel, Hamburg", without the parts that are unknown. */
export function formatLocality({
  postcode,
  district,
  city,
}: Pick<AddressRef, 'postcode' | 'district' | 'city'>): string {
  const names = district.startsWith(`${city}-`) ? [district] : [district, city];
  return `${postcode} ${names.filter(Boolean).join(', ')}`.trim();
}

export function formatPrecinct(precinctId: string): string {
  return t('addresses.precinct', { id: precinctId });
}

/** Returns "53.57512, 9.95218", which is exact to about one metre and which the search reads back. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
