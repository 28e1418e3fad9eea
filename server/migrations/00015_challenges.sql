-- +goose Up

CREATE TABLE challenges (
    id text PRIMARY KEY, -- the month as YYYY-MM
    title text NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL -- exclusive
);

-- The summits are copied, so that a later import cannot change a challenge.
CREATE TABLE challenge_peaks (
    challenge_id text NOT NULL REFERENCES challenges ON DELETE CASCADE,
    peak_id text NOT NULL,
    position integer NOT NULL,
    name text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    elevation_m double precision,
    PRIMARY KEY (challenge_id, peak_id)
);

-- Returns the ID of the summit that an import merged this one into, or the argument.
CREATE FUNCTION resolve_peak_id(original_id text) RETURNS text LANGUAGE sql STABLE
RETURN coalesce((SELECT peak_id FROM peak_aliases WHERE alias_id = original_id), original_id);

CREATE TABLE challenge_climbs (
    challenge_id text NOT NULL,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    peak_id text NOT NULL,
    activity_id text NOT NULL,
    climbed_at timestamptz NOT NULL,
    PRIMARY KEY (challenge_id, user_id, peak_id),
    UNIQUE (user_id, activity_id, peak_id),
    -- It does not cascade, so a challenge that has climbs cannot be replaced.
    FOREIGN KEY (challenge_id, peak_id) REFERENCES challenge_peaks
);

CREATE TABLE challenge_scores (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    challenge_id text NOT NULL REFERENCES challenges,
    peak_count integer NOT NULL,
    reached_at timestamptz NOT NULL, -- the latest climbed_at; it orders the users of one rank
    PRIMARY KEY (user_id, challenge_id)
);
CREATE INDEX ON challenge_scores (challenge_id, peak_count DESC, reached_at, user_id);

CREATE TABLE challenge_score_counts (
    challenge_id text NOT NULL REFERENCES challenges ON DELETE CASCADE,
    peak_count integer NOT NULL,
    user_count integer NOT NULL,
    PRIMARY KEY (challenge_id, peak_count)
);

-- A trigger also sees the scores that an account's deletion cascades to. Scores only rise, so every
-- transaction locks the counts in key order, which rules out deadlocks.
-- +goose StatementBegin
CREATE FUNCTION update_challenge_score_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'INSERT' THEN
        INSERT INTO challenge_score_counts AS counts
        SELECT challenge_id, peak_count, -count(*) FROM old_scores GROUP BY 1, 2 ORDER BY 1, 2
        ON CONFLICT (challenge_id, peak_count) DO UPDATE SET user_count = counts.user_count + excluded.user_count;
    END IF;
    IF TG_OP <> 'DELETE' THEN
        INSERT INTO challenge_score_counts AS counts
        SELECT challenge_id, peak_count, count(*) FROM new_scores GROUP BY 1, 2 ORDER BY 1, 2
        ON CONFLICT (challenge_id, peak_count) DO UPDATE SET user_count = counts.user_count + excluded.user_count;
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER count_inserted_scores AFTER INSERT ON challenge_scores
REFERENCING NEW TABLE AS new_scores
FOR EACH STATEMENT EXECUTE FUNCTION update_challenge_score_counts();

CREATE TRIGGER count_updated_scores AFTER UPDATE ON challenge_scores
REFERENCING OLD TABLE AS old_scores NEW TABLE AS new_scores
FOR EACH STATEMENT EXECUTE FUNCTION update_challenge_score_counts();

CREATE TRIGGER count_deleted_scores AFTER DELETE ON challenge_scores
REFERENCING OLD TABLE AS old_scores
FOR EACH STATEMENT EXECUTE FUNCTION update_challenge_score_counts();

-- The rank of a score is one more than the number of users with a higher one.
CREATE VIEW challenge_ranks AS
SELECT challenge_id, peak_count,
    1 + sum(user_count) OVER (PARTITION BY challenge_id ORDER BY peak_count DESC) - user_count AS rank,
    sum(user_count) OVER (PARTITION BY challenge_id) AS participant_count
FROM challenge_score_counts;

-- +goose Down
DROP VIEW challenge_ranks;
DROP TABLE challenge_score_counts, challenge_scores, challenge_climbs, challenge_peaks, challenges;
DROP FUNCTION update_challenge_score_counts, resolve_peak_id;
