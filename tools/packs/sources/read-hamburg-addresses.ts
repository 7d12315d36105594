import { parsePrecinctId } from '@/models/regions/precinct';

import type { OfficialAddress } from '../build-context';
import { type DatedRecords, parsePointFeatures } from './point-features';

/** The properties that `parseHamburgAddresses` reads. */
export const HAMBURG_ADDRESS_PROPERTIES = [
  'strassenname',
  'hausnummer',
  'hausnummernzusatz',
  'postleitzahl',
  'postOrtsteil',
  'polizeikommissariat',
];

/** Reads the GeoJSON of the collection "hauskoordinaten". */
export function parseHamburgAddresses(text: string): DatedRecords<OfficialAddress> {
  const addresses = parsePointFeatures(text, (point, getProperty) => {
    const street = getProperty('strassenname');
    const number = getProperty('hausnummer');
    if (street === '' || number === '') {
      return null;
    }
    return {
      ...point,
      street,
      houseNumber: number + getProperty('hausnummernzusatz').toLowerCase(),
      postcode: getProperty('postleitzahl'),
      city: 'Hamburg',
      district: getProperty('postortsteil'),
      precinctId: parsePrecinctId(getProperty('polizeikommissariat')),
    };
  });
  if (addresses.records.length === 0) {
    throw new Error('no feature has the properties strassenname and hausnummer');
  }
  return addresses;
}
