// archive_search is derived data. The trigger removes an outdated row at once, so that deleted text is gone from it too.
export const ARCHIVE_SCHEMA = `
CREATE TABLE archive_search (
  operation_id TEXT PRIMARY KEY REFERENCES operations (id) ON DELETE CASCADE,
  search_text TEXT NOT NULL
) STRICT;

CREATE TRIGGER invalidate_archive_search AFTER UPDATE OF revision ON operations
BEGIN DELETE FROM archive_search WHERE operation_id = new.id; END;
`;
