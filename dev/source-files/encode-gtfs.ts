import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

type GtfsRow = Record<string, string | number>;

/** Rows by table name, such as `{ stops: [{ stop_id: 'a', … }] }`. */
export type GtfsTables = Record<string, GtfsRow[]>;

const DEFAULT_AGENCY = { agency_name: 'Demo-Verkehrsverbund', agency_url: 'https://example.invalid' };

/** Returns a GTFS zip archive. It gets a default agency unless `tables` has one. */
export function encodeGtfs(tables: GtfsTables): Uint8Array {
  const files = Object.entries({ agency: [DEFAULT_AGENCY], ...tables }).map(([name, rows]) => {
    const columns = [...new Set(rows.flatMap((row) => Object.keys(row)))];
    return [`${name}.txt`, strToU8(Papa.unparse(rows, { columns }))];
  });
  return zipSync(Object.fromEntries(files));
}
