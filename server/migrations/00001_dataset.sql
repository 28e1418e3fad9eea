-- +goose Up
CREATE EXTENSION IF NOT EXISTS postgis;

-- One row. Every import increments it, which invalidates the tile caches.
CREATE TABLE data_version (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    version bigint NOT NULL
);
INSERT INTO data_version (version) VALUES (0);

CREATE TABLE data_sources (
    kind text NOT NULL,
    name text NOT NULL,
    attribution text NOT NULL,
    bounds jsonb,
    imported_at timestamptz NOT NULL,
    PRIMARY KEY (kind, name)
);

-- +goose Down
DROP TABLE data_sources, data_version;
