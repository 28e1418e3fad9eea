-- +goose Up
CREATE TABLE lift_stations (
    id text PRIMARY KEY,
    name text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    geom geometry(Point, 4326) GENERATED ALWAYS AS (ST_Point(lon, lat, 4326)) STORED
);
CREATE INDEX lift_stations_geom_idx ON lift_stations USING gist (geom);

-- +goose Down
DROP TABLE lift_stations;
