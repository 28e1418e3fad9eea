-- +goose Up

-- The index of the offline parts in the object store. A key has one row per distinct content.
CREATE TABLE region_parts (
    sha256 text PRIMARY KEY,
    key text NOT NULL,
    data_version bigint NOT NULL, -- the latest version that produced this content
    size_bytes bigint NOT NULL,
    installed_bytes bigint NOT NULL,
    built_at timestamptz NOT NULL
);
CREATE INDEX region_parts_key_idx ON region_parts (key, data_version);

-- +goose Down
DROP TABLE region_parts;
