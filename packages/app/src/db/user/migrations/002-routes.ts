export const CREATE_ROUTES = `
  -- outline and plan are JSON. plan is the last column, so that a query without it reads none of
  -- its overflow pages. created_at and updated_at are ISO 8601 in UTC.
  CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    distance_m REAL NOT NULL,
    ascent_m REAL NOT NULL,
    descent_m REAL NOT NULL,
    est_minutes INTEGER NOT NULL,
    max_slope_deg REAL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    outline TEXT NOT NULL,
    plan TEXT NOT NULL
  ) STRICT;
`;
