import { joinDetails } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { AddressRef } from '@/models/addresses/address-ref';
import type { PositionDescription } from '@/models/addresses/position-description';
import type { SearchResult } from '@/models/addresses/search-result';
import type { Coordinates } from '@/models/maps/coordinates';

const MAX_LINE_COUNT = 5;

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
  // The ids of the water police carry their own prefix, such as "WSPK 1".
  return /^\d/.test(precinctId) ? t('addresses.precinct', { id: precinctId }) : precinctId;
}

/** Returns "53.57512, 9.95218", which is exact to about one metre and which the search reads back. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function formatResultKind({ address, category }: SearchResult): string | null {
  const kind = category ?? address.kind;
  return kind === 'address' || kind === 'street' || kind === 'point' || kind === 'poi' || kind === 'other'
    ? null
    : t(`addresses.kinds.${kind}`);
}

/** A central station has dozens of lines; the rail lines come first. */
function shortenLines(lines: string): string {
  const names = lines.split(', ');
  return names.length > MAX_LINE_COUNT ? `${names.slice(0, MAX_LINE_COUNT).join(', ')} …` : lines;
}

/** Returns the second line of a result, such as "20259 Eimsbüttel · PK 23" or "Haltestelle · U2, 4 · Eimsbüttel". */
export function formatResultSubtitle(result: SearchResult): string {
  const { kind, street, houseNumber, postcode, district, city, precinctId } = result.address;
  const locality = formatLocality({
    postcode: kind === 'address' || kind === 'street' || kind === 'point' ? postcode : '',
    district: result.category === 'place' ? '' : district,
    // A precinct already says that the city is Hamburg.
    city: precinctId !== null && district !== '' ? '' : city,
  });
  const poiAddress = kind === 'poi' && `${street} ${houseNumber}`.trim();
  return joinDetails(
    formatResultKind(result),
    shortenLines(result.lines),
    poiAddress,
    locality,
    precinctId && formatPrecinct(precinctId),
  );
}

/** Returns the second line of a described position, such as "Ecke Heußweg · PK 23". */
export function formatPositionSubtitle({ address, crossStreetText }: PositionDescription): string {
  return joinDetails(
    crossStreetText ?? formatLocality(address),
    address.precinctId && formatPrecinct(address.precinctId),
  );
}
