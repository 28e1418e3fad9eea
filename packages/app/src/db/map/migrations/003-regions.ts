export const CREATE_REGIONS = `
  -- bbox is JSON. Times are ISO 8601 in UTC. updated_at is NULL until a download has completed.
  CREATE TABLE regions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    bbox TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    is_queued INTEGER NOT NULL,
    updated_at TEXT,
    conditions_updated_at TEXT
  ) STRICT;

  -- The parts that a region needs, installed or not.
  CREATE TABLE region_parts (
    region_id TEXT NOT NULL REFERENCES regions (id) ON DELETE CASCADE,
    key TEXT NOT NULL,
    PRIMARY KEY (region_id, key)
  ) STRICT, WITHOUT ROWID;

  CREATE INDEX region_parts_by_key ON region_parts (key);

  -- A part's key is the owner of its rows in response_pins.
  CREATE TABLE installed_parts (
    key TEXT PRIMARY KEY,
    sha256 TEXT,
    installed_bytes INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE VIEW unused_parts AS
    SELECT key FROM installed_parts WHERE key NOT IN (SELECT key FROM region_parts);
`;
