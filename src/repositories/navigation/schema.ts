export const NAVIGATION_SCHEMA = `
  CREATE TABLE search_radii (
    operation_id TEXT PRIMARY KEY REFERENCES operations ON DELETE CASCADE,
    mode TEXT NOT NULL CHECK (mode IN ('foot', 'bicycle', 'car'))
  ) STRICT;

  CREATE TABLE sightings (
    id TEXT PRIMARY KEY,
    operation_id TEXT NOT NULL REFERENCES operations ON DELETE CASCADE,
    label TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    heading_degrees REAL,
    seen_at TEXT NOT NULL,
    recorded_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX sightings_by_operation ON sightings (operation_id);

  CREATE TABLE search_sectors (
    id TEXT PRIMARY KEY,
    operation_id TEXT NOT NULL REFERENCES operations ON DELETE CASCADE,
    sort_index INTEGER NOT NULL,
    title TEXT NOT NULL,
    street TEXT NOT NULL,
    polygons_json TEXT NOT NULL,
    label_lat REAL NOT NULL,
    label_lng REAL NOT NULL,
    created_at TEXT NOT NULL,
    replaced_at TEXT
  ) STRICT;
  CREATE INDEX search_sectors_by_operation ON search_sectors (operation_id);

  CREATE TABLE search_sector_changes (
    sector_id TEXT NOT NULL REFERENCES search_sectors ON DELETE CASCADE,
    status TEXT NOT NULL CHECK (status IN ('open', 'assigned', 'searched')),
    deployment_id TEXT REFERENCES vehicle_deployments ON DELETE SET NULL,
    changed_at TEXT NOT NULL,
    PRIMARY KEY (sector_id, changed_at)
  ) STRICT;
  CREATE INDEX search_sector_changes_by_deployment ON search_sector_changes (deployment_id);
`;
