export const MAP_SCHEMA = `
  CREATE TABLE map_shapes (
    id TEXT PRIMARY KEY,
    operation_id TEXT REFERENCES operations (id) ON DELETE CASCADE,
    template_id TEXT REFERENCES location_templates (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    label TEXT NOT NULL,
    color TEXT,
    points_json TEXT NOT NULL,
    created_at TEXT NOT NULL,
    CHECK (operation_id IS NULL OR template_id IS NULL)
  ) STRICT;
  CREATE INDEX map_shapes_by_operation ON map_shapes (operation_id);
  CREATE INDEX map_shapes_by_template ON map_shapes (template_id);
`;
