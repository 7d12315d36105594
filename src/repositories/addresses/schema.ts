/** `id` rises with each use, so it orders the rows even when the clock is set back. */
export const ADDRESS_SCHEMA = `
  CREATE TABLE recent_locations (
    id INTEGER PRIMARY KEY,
    location_key TEXT NOT NULL UNIQUE,
    address TEXT NOT NULL
  ) STRICT;
`;
