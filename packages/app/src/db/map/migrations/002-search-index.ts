export const CREATE_SEARCH_INDEX = `
  -- The catalogue tiles whose current body is in the index.
  CREATE TABLE indexed_tiles (
    path TEXT PRIMARY KEY REFERENCES responses (path) ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER invalidate_indexed_tile AFTER UPDATE OF body ON responses BEGIN
    DELETE FROM indexed_tiles WHERE path = new.path;
  END;

  CREATE VIEW unindexed_tiles AS
    SELECT path, body FROM responses
    WHERE path GLOB '/tiles/catalog/*' AND path NOT IN (SELECT path FROM indexed_tiles);

  CREATE TABLE catalog_entries (
    id TEXT PRIMARY KEY,
    tile_path TEXT NOT NULL REFERENCES responses (path) ON DELETE CASCADE,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    importance REAL NOT NULL,
    json TEXT NOT NULL
  ) STRICT;

  CREATE INDEX catalog_entries_by_tile ON catalog_entries (tile_path);
  CREATE INDEX catalog_entries_by_position ON catalog_entries (lat, lon, importance);

  -- Position and importance repeat the entry's, so that ranking reads one range of this table.
  CREATE TABLE search_tokens (
    token TEXT NOT NULL,
    entry_id TEXT NOT NULL REFERENCES catalog_entries (id) ON DELETE CASCADE,
    is_name_start INTEGER NOT NULL,
    name_length INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    importance REAL NOT NULL,
    PRIMARY KEY (token, entry_id)
  ) STRICT, WITHOUT ROWID;

  CREATE INDEX search_tokens_by_entry ON search_tokens (entry_id, token);
`;
