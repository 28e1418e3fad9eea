export const CREATE_ACTIVITIES = `
  -- started_at and ended_at are ISO 8601 in UTC. The first checked_fix_count fixes have been
  -- checked for summits. outline and preview are JSON, set on finishing; recording_state is JSON,
  -- set until then.
  CREATE TABLE activities (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    type TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'finished')),
    source TEXT NOT NULL CHECK (source IN ('recorded', 'mock', 'imported')),
    route_id TEXT REFERENCES routes ON DELETE SET NULL,
    started_at TEXT NOT NULL,
    ended_at TEXT,
    distance_m REAL NOT NULL DEFAULT 0,
    duration_s REAL NOT NULL DEFAULT 0,
    ascent_m REAL NOT NULL DEFAULT 0,
    descent_m REAL NOT NULL DEFAULT 0,
    max_elevation_m REAL,
    lift_ascent_m REAL NOT NULL DEFAULT 0,
    run_count INTEGER NOT NULL DEFAULT 0,
    fix_count INTEGER NOT NULL DEFAULT 0,
    checked_fix_count INTEGER NOT NULL DEFAULT 0,
    outline TEXT NOT NULL DEFAULT '[]',
    preview TEXT NOT NULL DEFAULT '[]',
    recording_state TEXT
  ) STRICT;

  CREATE UNIQUE INDEX one_unfinished_activity ON activities (recording_state IS NOT NULL)
    WHERE recording_state IS NOT NULL;

  CREATE TABLE fixes (
    activity_id TEXT NOT NULL REFERENCES activities ON DELETE CASCADE,
    fix_index INTEGER NOT NULL,
    segment_index INTEGER NOT NULL,
    time_ms INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    elevation_m REAL,
    accuracy_m REAL NOT NULL,
    PRIMARY KEY (activity_id, fix_index)
  ) STRICT, WITHOUT ROWID;
`;
