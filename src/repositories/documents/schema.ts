export const DOCUMENT_SCHEMA = `
CREATE TABLE officer_profile (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  profile_json TEXT NOT NULL
) STRICT;

CREATE TABLE statements (
  id TEXT PRIMARY KEY,
  operation_id TEXT NOT NULL REFERENCES operations (id) ON DELETE CASCADE,
  content_json TEXT NOT NULL,
  signed_at TEXT,
  witness_signature_path TEXT,
  officer_signature_path TEXT,
  officer_json TEXT,
  pdf_path TEXT
) STRICT;
CREATE INDEX statements_by_operation ON statements (operation_id);

CREATE TABLE statement_addenda (
  id TEXT PRIMARY KEY,
  statement_id TEXT NOT NULL REFERENCES statements (id) ON DELETE CASCADE,
  text TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX statement_addenda_by_statement ON statement_addenda (statement_id);

CREATE TABLE photo_folders (
  id TEXT PRIMARY KEY,
  operation_id TEXT NOT NULL REFERENCES operations (id) ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  file_ref TEXT,
  subject TEXT NOT NULL,
  photos_per_page INTEGER NOT NULL CHECK (photos_per_page IN (1, 2)),
  prints_capture_time INTEGER NOT NULL,
  pdf_path TEXT
) STRICT;
CREATE INDEX photo_folders_by_operation ON photo_folders (operation_id);

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  photo_folder_id TEXT NOT NULL REFERENCES photo_folders (id) ON DELETE CASCADE,
  sort_index INTEGER NOT NULL,
  image_path TEXT NOT NULL,
  width_px INTEGER NOT NULL,
  height_px INTEGER NOT NULL,
  caption TEXT NOT NULL,
  captured_at TEXT
) STRICT;
CREATE INDEX photos_by_photo_folder ON photos (photo_folder_id, sort_index);
`;
