import type { Database } from 'better-sqlite3-multiple-ciphers';

import type { Locality } from '@/models/addresses/search-feature';

export type LocalityIdLookup = (locality: Locality) => number;

/** Returns a function that gives the id of a locality, and inserts the locality on first use. */
export function createLocalityWriter(database: Database): LocalityIdLookup {
  const insertLocality = database.prepare('INSERT INTO localities VALUES (?, ?, ?, ?, ?)');
  const ids = new Map<string, number>();
  return ({ postcode, city, district, precinctId }) => {
    const key = `${postcode}\n${city}\n${district}\n${precinctId}`;
    const id = ids.get(key) ?? ids.size + 1;
    if (!ids.has(key)) {
      ids.set(key, id);
      insertLocality.run(id, postcode, city, district, precinctId);
    }
    return id;
  };
}
