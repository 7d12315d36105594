/**
 * The address tables of a region pack. A feature is a street, stop, POI or settlement.
 * Each of its terms is indexed for the whole pack and once more for each of its areas,
 * so that a limited range scan finds the "Hauptstraße" of one town however many the pack holds.
 */
export const ADDRESS_PACK_SCHEMA = `
  CREATE TABLE localities (
    id INTEGER PRIMARY KEY,
    postcode TEXT NOT NULL,
    city TEXT NOT NULL,
    district TEXT NOT NULL,
    precinct_id TEXT
  ) STRICT;

  CREATE TABLE search_areas (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    words TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL
  ) STRICT;

  CREATE TABLE search_features (
    id INTEGER PRIMARY KEY,
    category TEXT NOT NULL,
    words TEXT NOT NULL,
    area_ids TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    name TEXT NOT NULL,
    street TEXT NOT NULL,
    house_number TEXT NOT NULL,
    lines TEXT NOT NULL,
    locality_id INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE feature_terms (
    area_id INTEGER NOT NULL,
    is_street INTEGER NOT NULL,
    term TEXT NOT NULL,
    feature_id INTEGER NOT NULL,
    PRIMARY KEY (area_id, is_street, term, feature_id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE area_terms (
    term TEXT NOT NULL,
    area_id INTEGER NOT NULL,
    PRIMARY KEY (term, area_id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE term_variants (
    variant TEXT NOT NULL,
    term TEXT NOT NULL,
    PRIMARY KEY (variant, term)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE addresses (
    id INTEGER PRIMARY KEY,
    cell INTEGER NOT NULL,
    feature_id INTEGER NOT NULL,
    house_number TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    locality_id INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX addresses_by_cell ON addresses (cell);

  CREATE TABLE house_numbers (
    feature_id INTEGER NOT NULL,
    number INTEGER NOT NULL,
    suffix TEXT NOT NULL,
    address_id INTEGER NOT NULL,
    PRIMARY KEY (feature_id, number, suffix, address_id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE intersections (
    feature_id INTEGER NOT NULL,
    cross_feature_id INTEGER NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    locality_id INTEGER NOT NULL,
    PRIMARY KEY (feature_id, cross_feature_id, lat, lng)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE street_points (
    street_id INTEGER NOT NULL,
    feature_id INTEGER NOT NULL,
    PRIMARY KEY (street_id, feature_id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE street_paths (
    cell INTEGER NOT NULL,
    feature_id INTEGER NOT NULL,
    is_drivable INTEGER NOT NULL,
    locality_id INTEGER NOT NULL,
    paths BLOB NOT NULL,
    PRIMARY KEY (cell, feature_id, is_drivable)
  ) STRICT, WITHOUT ROWID;
`;

/** The `area_id` under which `feature_terms` lists every feature. */
export const WHOLE_PACK_AREA_ID = 0;

export const LOCALITY_COLUMNS = 'postcode, city, district, precinct_id AS precinctId';
