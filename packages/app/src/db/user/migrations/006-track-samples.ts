export const CREATE_TRACK_SAMPLES = `
  -- samples is JSON. An activity that was finished before this migration has no row.
  CREATE TABLE track_samples (
    activity_id TEXT PRIMARY KEY REFERENCES activities ON DELETE CASCADE,
    samples TEXT NOT NULL
  ) STRICT;

  ALTER TABLE activities DROP COLUMN preview;
`;
