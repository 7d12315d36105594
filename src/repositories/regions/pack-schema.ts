/** The tables that every pack has. Addresses, map features and the road graph define their own. */
export const PACK_SCHEMA = `
CREATE TABLE pack_info (json TEXT NOT NULL) STRICT;

CREATE TABLE precincts (
  id TEXT PRIMARY KEY,
  south REAL NOT NULL, west REAL NOT NULL, north REAL NOT NULL, east REAL NOT NULL,
  rings BLOB NOT NULL
) STRICT;

CREATE TABLE kilometre_markers (
  lat REAL NOT NULL, lng REAL NOT NULL,
  road TEXT NOT NULL,
  kilometre REAL NOT NULL,
  PRIMARY KEY (lat, lng, road, kilometre)
) STRICT, WITHOUT ROWID;
CREATE INDEX kilometre_markers_by_road ON kilometre_markers (road, kilometre);

CREATE TABLE motorway_sections (
  road TEXT NOT NULL,
  start_kilometre REAL NOT NULL,
  end_kilometre REAL NOT NULL,
  south REAL NOT NULL, west REAL NOT NULL, north REAL NOT NULL, east REAL NOT NULL,
  is_approximate INTEGER NOT NULL,
  course_degrees INTEGER NOT NULL,
  signed_destinations TEXT NOT NULL, -- JSON array
  path BLOB NOT NULL
) STRICT;
CREATE INDEX motorway_sections_by_road ON motorway_sections (road, start_kilometre);
CREATE INDEX motorway_sections_by_latitude ON motorway_sections (south, west);

CREATE TABLE timetable_info (
  first_date TEXT NOT NULL,
  last_date TEXT NOT NULL,
  max_departure_seconds INTEGER NOT NULL,
  realtime_url TEXT
) STRICT;

CREATE TABLE transit_stops (id INTEGER PRIMARY KEY, name TEXT NOT NULL, lat REAL NOT NULL, lng REAL NOT NULL) STRICT;
CREATE INDEX transit_stops_by_latitude ON transit_stops (lat, lng);

-- One character per day from timetable_info.first_date: "1" if the service runs.
CREATE TABLE transit_calendars (id INTEGER PRIMARY KEY, days TEXT NOT NULL) STRICT;

-- A pattern is the sequence of stops that many trips of one line share.
CREATE TABLE transit_patterns (id INTEGER PRIMARY KEY, line TEXT NOT NULL, mode TEXT NOT NULL, direction TEXT NOT NULL) STRICT;

CREATE TABLE transit_pattern_stops (
  pattern_id INTEGER NOT NULL,
  stop_index INTEGER NOT NULL,
  stop_id INTEGER NOT NULL,
  can_board INTEGER NOT NULL,
  can_alight INTEGER NOT NULL,
  direction TEXT, -- overrides the direction of the pattern
  gtfs_stop_id TEXT NOT NULL,
  gtfs_stop_sequence INTEGER NOT NULL,
  PRIMARY KEY (pattern_id, stop_index)
) STRICT, WITHOUT ROWID;
CREATE INDEX transit_pattern_stops_by_stop ON transit_pattern_stops (stop_id) WHERE can_board;

-- A timing holds the seconds from the start of a trip to each stop of its pattern, as JSON arrays.
CREATE TABLE transit_timings (
  pattern_id INTEGER NOT NULL,
  id INTEGER NOT NULL,
  arrival_offsets TEXT NOT NULL,
  departure_offsets TEXT NOT NULL,
  PRIMARY KEY (pattern_id, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE transit_trips (
  timing_id INTEGER NOT NULL,
  start_seconds INTEGER NOT NULL, -- from the start of the service day
  gtfs_trip_id TEXT NOT NULL,
  calendar_id INTEGER NOT NULL,
  PRIMARY KEY (timing_id, start_seconds, gtfs_trip_id)
) STRICT, WITHOUT ROWID;
`;
