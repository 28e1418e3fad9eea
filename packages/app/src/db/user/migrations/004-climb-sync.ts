export const ADD_CLIMB_SYNC = `
  -- user_id is the account that a verified climb counts for, and null until one is known. A climb
  -- is settled once the server has accepted it or the user has dismissed its refusal.
  ALTER TABLE climbs ADD COLUMN user_id TEXT;
  ALTER TABLE climbs ADD COLUMN is_settled INTEGER NOT NULL DEFAULT 0;

  -- signed_out_at is ISO 8601 in UTC.
  CREATE TABLE sign_outs (
    user_id TEXT NOT NULL,
    signed_out_at TEXT NOT NULL
  ) STRICT;
`;
