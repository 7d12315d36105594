export const TEMPLATE_SCHEMA = `
  CREATE TABLE location_templates (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    address_json TEXT NOT NULL,
    notes TEXT NOT NULL
  ) STRICT;
`;
