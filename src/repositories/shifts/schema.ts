// The calendar-only backup copies every table whose name begins with "shift" or "allowance".
export const SHIFT_SCHEMA = `
  CREATE TABLE shift_types (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    short_name TEXT NOT NULL,
    color TEXT NOT NULL,
    is_archived INTEGER NOT NULL,
    versions_json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE shift_patterns (
    valid_from TEXT PRIMARY KEY,
    cycle_start TEXT NOT NULL,
    cycle_json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE shift_holiday_regions (
    valid_from TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    local_holidays_json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE allowance_schedules (
    valid_from TEXT PRIMARY KEY,
    scheme_json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE shift_counter_names (
    name TEXT PRIMARY KEY
  ) STRICT;

  CREATE TABLE shift_absences (
    date TEXT PRIMARY KEY,
    kind TEXT NOT NULL
  ) STRICT;

  CREATE TABLE shifts (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    kind TEXT NOT NULL,
    type_id TEXT REFERENCES shift_types (id),
    fixed_plan_json TEXT,
    actual_start TEXT,
    actual_end TEXT,
    manual_overtime_minutes INTEGER NOT NULL,
    partner TEXT NOT NULL,
    notes TEXT NOT NULL,
    counters_json TEXT NOT NULL
  ) STRICT;

  CREATE INDEX shifts_by_date ON shifts (date);
  CREATE INDEX shifts_running ON shifts (id) WHERE actual_start IS NOT NULL AND actual_end IS NULL;
`;
