export const CREATE_CLIMBS = `
  -- The peak's name, elevation and position are copied, so that the list of climbs needs no
  -- catalogue data. date is YYYY-MM-DD; climbed_at is ISO 8601 in UTC.
  CREATE TABLE climbs (
    id TEXT PRIMARY KEY,
    peak_id TEXT NOT NULL,
    peak_name TEXT NOT NULL,
    elevation_m REAL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    date TEXT NOT NULL,
    climbed_at TEXT NOT NULL,
    activity_id TEXT,
    verified INTEGER NOT NULL CHECK (verified IN (0, 1)),
    UNIQUE (activity_id, peak_id)
  ) STRICT;

  CREATE INDEX climbs_by_peak ON climbs (peak_id);
`;
