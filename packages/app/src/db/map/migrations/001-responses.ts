export const CREATE_RESPONSES = `
  -- Times are Unix milliseconds. A NULL body is a 204 response. The body is the last column so
  -- that reading the others loads none of its overflow pages.
  CREATE TABLE responses (
    path TEXT PRIMARY KEY,
    etag TEXT,
    fetched_at INTEGER NOT NULL,
    last_used_at INTEGER NOT NULL,
    size_bytes INTEGER NOT NULL,
    body BLOB
  ) STRICT;

  CREATE INDEX responses_by_last_use ON responses (last_used_at, path, size_bytes);

  -- A response that has a pin is never evicted.
  CREATE TABLE response_pins (
    owner TEXT NOT NULL,
    path TEXT NOT NULL REFERENCES responses (path),
    PRIMARY KEY (owner, path)
  ) STRICT, WITHOUT ROWID;

  CREATE INDEX response_pins_by_path ON response_pins (path);

  CREATE VIEW unpinned_responses AS
    SELECT path, last_used_at, size_bytes FROM responses
    WHERE path NOT IN (SELECT path FROM response_pins);
`;
