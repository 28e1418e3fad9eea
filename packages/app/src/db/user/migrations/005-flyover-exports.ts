export const CREATE_FLYOVER_EXPORTS = `
  -- The latest export of a route or an activity. request is JSON, and is kept until the server has
  -- answered it. expires_at is ISO 8601 in UTC.
  CREATE TABLE flyover_exports (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    route_id TEXT UNIQUE REFERENCES routes (id) ON DELETE CASCADE,
    activity_id TEXT UNIQUE REFERENCES activities (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    revision TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('waiting', 'queued', 'rendering', 'ready', 'failed')),
    progress REAL NOT NULL,
    failure_code TEXT,
    expires_at TEXT,
    request TEXT
  ) STRICT;
`;
