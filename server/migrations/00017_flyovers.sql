-- +goose Up

CREATE TABLE flyovers (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id text NOT NULL, -- chosen by the client
    status text NOT NULL CHECK (status IN ('queued', 'rendering', 'ready', 'failed')),
    progress double precision NOT NULL,
    failure jsonb, -- {code, message}
    request bytea, -- JSON. It holds the user's track, and is erased when the export ends.
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX flyovers_expires_at_idx ON flyovers (expires_at);

-- +goose Down
DROP TABLE flyovers;
