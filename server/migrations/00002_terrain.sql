-- +goose Up

-- The index of the terrain tiles in the object store. Sources of equal cell size share a layer,
-- whose number is that size in metres. Layer 0 is the blend of the others, which the API serves.
CREATE TABLE terrain_tiles (
    z smallint NOT NULL,
    x integer NOT NULL,
    y integer NOT NULL,
    layer integer NOT NULL,
    content_hash text NOT NULL,
    PRIMARY KEY (z, x, y, layer)
);

-- +goose Down
DROP TABLE terrain_tiles;
