-- +goose Up

CREATE TABLE weather_cache (
    kind text NOT NULL,
    query text NOT NULL, -- JSON
    value text NOT NULL, -- JSON
    fetched_at timestamptz NOT NULL DEFAULT now(),
    requested_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (kind, query)
);

-- Zoom 10 tiles of imported rasters.
CREATE TABLE snow_tiles (
    x integer NOT NULL,
    y integer NOT NULL,
    date date NOT NULL,
    depth_cm json NOT NULL,
    PRIMARY KEY (x, y)
);

-- +goose Down
DROP TABLE snow_tiles, weather_cache;
