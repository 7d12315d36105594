// archive_search is derived data. The trigger removes an outdated row at once, so that deleted text is gone from it too.
// Its rows are stored in the archive's order, so that a search is one sequential scan that stops at a full page.
export const ARCHIVE_SCHEMA = `
CREATE TABLE archive_search (
  started_at TEXT NOT NULL,
  id TEXT NOT NULL UNIQUE REFERENCES operations (id) ON DELETE CASCADE,
  search_text TEXT NOT NULL,
  PRIMARY KEY (started_at, id)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER invalidate_archive_search AFTER UPDATE OF revision ON operations
BEGIN DELETE FROM archive_search WHERE id = new.id; END;
`;
