import { type KilometreMarker, parseMotorwayName } from '@/models/regions/motorway';

import { type DatedRecords, parsePointFeatures } from './point-features';
import { assertInGermany } from './projection';
import { readCsvRows } from './read-csv';

/** Reads "570,5" and "0171.5"; returns null for other text. */
export function parseKilometre(text: string): number | null {
  return /^\d{1,4}([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : null;
}

/** Reads the GeoJSON of BKG's layer "kilometrierungen_bab". Points of other roads or without a value are left out. */
export function parseKilometreGeoJson(text: string): DatedRecords<KilometreMarker> {
  const markers = parsePointFeatures(text, (point, getProperty) => {
    const road = parseMotorwayName(getProperty('bez'));
    const kilometre = parseKilometre(getProperty('kilometer'));
    return road === null || kilometre === null ? null : { ...point, road, kilometre };
  });
  if (markers.records.length === 0) {
    throw new Error('no feature has a motorway in "bez" and a number in "kilometer"');
  }
  return markers;
}

export function parseKilometreCsv(text: string): DatedRecords<KilometreMarker> {
  const records: KilometreMarker[] = [];
  readCsvRows(text, ['ref', 'kilometre', 'lon', 'lat'], (row) => {
    const road = parseMotorwayName(row.getText('ref'));
    if (road === null) {
      throw new Error(`ref must name a motorway such as "A 5", received "${row.getText('ref')}"`);
    }
    const point = assertInGermany({ lat: row.getNumber('lat'), lng: row.getNumber('lon') });
    records.push({ ...point, road, kilometre: row.getNumber('kilometre') });
  });
  if (records.length === 0) {
    throw new Error('no rows below the header');
  }
  return { records, dataDate: null };
}
