export const OPERATION_SCHEMA = `
CREATE TABLE operations (
  id TEXT PRIMARY KEY,
  status TEXT NOT NULL CHECK (status IN ('enRoute', 'onScene', 'closed')),
  created_at TEXT NOT NULL,
  started_at TEXT NOT NULL,
  arrived_at TEXT CHECK (arrived_at >= started_at),
  arrival_mode TEXT,
  is_arrival_detection_enabled INTEGER NOT NULL,
  ended_at TEXT CHECK (ended_at >= coalesce(arrived_at, started_at)),
  address_json TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  template_id TEXT,
  reason TEXT NOT NULL,
  offence_at TEXT,
  notes TEXT NOT NULL,
  file_ref TEXT NOT NULL,
  case_number TEXT NOT NULL,
  distance_meters REAL NOT NULL,
  -- Increases with every write to the operation or its child rows, except fixes and drafts.
  revision INTEGER NOT NULL DEFAULT 0,
  last_logged_ms INTEGER NOT NULL,
  clock_offset_ms INTEGER NOT NULL DEFAULT 0,
  tracker_json TEXT
) STRICT;
CREATE INDEX operations_by_start ON operations (started_at, id);
CREATE INDEX operations_by_position ON operations (lat, lng);
CREATE UNIQUE INDEX single_active_operation ON operations ((status <> 'closed')) WHERE status <> 'closed';

CREATE TABLE track_points (
  operation_id TEXT NOT NULL REFERENCES operations ON DELETE CASCADE,
  timestamp_ms INTEGER NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  accuracy_meters REAL NOT NULL,
  speed_kmh REAL,
  PRIMARY KEY (operation_id, timestamp_ms)
) STRICT, WITHOUT ROWID;

CREATE TABLE track_gaps (
  operation_id TEXT NOT NULL REFERENCES operations ON DELETE CASCADE,
  started_at TEXT NOT NULL,
  ended_at TEXT NOT NULL,
  PRIMARY KEY (operation_id, started_at)
) STRICT, WITHOUT ROWID;

CREATE TABLE vehicle_deployments (
  id TEXT PRIMARY KEY,
  operation_id TEXT NOT NULL REFERENCES operations ON DELETE CASCADE,
  call_sign TEXT NOT NULL,
  added_at TEXT NOT NULL,
  released_at TEXT
) STRICT;
CREATE INDEX vehicle_deployments_by_operation ON vehicle_deployments (operation_id);

CREATE TABLE vehicle_tasks (
  id TEXT PRIMARY KEY,
  deployment_id TEXT NOT NULL REFERENCES vehicle_deployments ON DELETE CASCADE,
  text TEXT NOT NULL,
  assigned_at TEXT NOT NULL
) STRICT;
CREATE INDEX vehicle_tasks_by_deployment ON vehicle_tasks (deployment_id);

CREATE TABLE description_versions (
  id TEXT PRIMARY KEY,
  operation_id TEXT NOT NULL REFERENCES operations ON DELETE CASCADE,
  subject_kind TEXT NOT NULL,
  subject_number INTEGER NOT NULL,
  number INTEGER NOT NULL,
  text TEXT NOT NULL,
  attributes_json TEXT NOT NULL,
  audio_path TEXT,
  audio_duration_ms INTEGER NOT NULL,
  was_audio_interrupted INTEGER NOT NULL,
  saved_at TEXT NOT NULL,
  UNIQUE (operation_id, subject_kind, subject_number, number)
) STRICT;
CREATE TRIGGER description_versions_are_append_only BEFORE UPDATE ON description_versions
BEGIN SELECT RAISE(ABORT, 'description_versions rows must not be updated'); END;

CREATE TABLE secondary_locations (
  id TEXT PRIMARY KEY,
  operation_id TEXT NOT NULL REFERENCES operations ON DELETE CASCADE,
  address_json TEXT NOT NULL,
  added_at TEXT NOT NULL
) STRICT;
CREATE INDEX secondary_locations_by_operation ON secondary_locations (operation_id);

CREATE TABLE operation_events (
  id TEXT PRIMARY KEY,
  operation_id TEXT NOT NULL REFERENCES operations ON DELETE CASCADE,
  kind TEXT NOT NULL,
  occurred_at TEXT NOT NULL
) STRICT;
CREATE INDEX operation_events_by_operation ON operation_events (operation_id);

CREATE TABLE operation_addenda (
  id TEXT PRIMARY KEY,
  operation_id TEXT NOT NULL REFERENCES operations ON DELETE CASCADE,
  text TEXT NOT NULL,
  added_at TEXT NOT NULL
) STRICT;
CREATE INDEX operation_addenda_by_operation ON operation_addenda (operation_id);

CREATE TABLE operation_drafts (
  operation_id TEXT NOT NULL REFERENCES operations ON DELETE CASCADE,
  key TEXT NOT NULL,
  value_json TEXT NOT NULL,
  PRIMARY KEY (operation_id, key)
) STRICT;
`;
