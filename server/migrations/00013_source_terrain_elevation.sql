-- +goose Up

-- The source's own sample of a global terrain model. It applies where no terrain is imported.
ALTER TABLE peaks ADD COLUMN source_terrain_elevation_m double precision;

-- +goose Down
ALTER TABLE peaks DROP COLUMN source_terrain_elevation_m;
