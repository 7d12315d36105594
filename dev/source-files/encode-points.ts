import type { Coordinates } from '@/models/maps/coordinates';
import type { KilometreMarker } from '@/models/regions/motorway';

import type { OfficialAddress } from '../../tools/packs/build-context';

function encodePoints<Point extends Coordinates>(points: Point[], getProperties: (point: Point) => object): string {
  const features = points.map((point) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
    properties: getProperties(point),
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

/** Returns GeoJSON as BKG publishes it. */
export function encodeKilometrePoints(markers: KilometreMarker[]): string {
  return encodePoints(markers, ({ road, kilometre }) => ({ bez: road, kilometer: kilometre }));
}

/** Returns GeoJSON as Hamburg's address service publishes it. */
export function encodeHamburgAddresses(addresses: Omit<OfficialAddress, 'city'>[]): string {
  return encodePoints(addresses, (address) => ({
    strassenname: address.street,
    hausnummer: address.houseNumber.replace(/\D+$/, ''),
    hausnummernzusatz: /\D+$/.exec(address.houseNumber)?.[0],
    postleitzahl: address.postcode,
    postOrtsteil: address.district,
    polizeikommissariat: address.precinctId,
  }));
}
