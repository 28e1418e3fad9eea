-- +goose Up

-- One row per position at which a query can start to match a name of a catalogue entry. Package
-- search writes it. Each index covers its query, so a search never reads the table.
CREATE TABLE search_keys (
    key text COLLATE "C" NOT NULL,
    entry_id text COLLATE "C" NOT NULL,
    weight real NOT NULL,
    importance real NOT NULL,
    lat real NOT NULL,
    lon real NOT NULL,
    cell_x integer NOT NULL,
    cell_y integer NOT NULL
);
CREATE INDEX search_keys_key_idx ON search_keys (key) INCLUDE (entry_id, weight, importance, lat, lon);
CREATE INDEX search_keys_important_idx ON search_keys (key) INCLUDE (entry_id, weight, importance, lat, lon)
    WHERE importance >= 0.76;
CREATE INDEX search_keys_cell_idx ON search_keys (cell_x, cell_y, key) INCLUDE (entry_id, weight, importance, lat, lon);

-- +goose Down
DROP TABLE search_keys;
