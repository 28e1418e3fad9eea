-- +goose Up

-- Trails, roads, pistes and members of ski tours. One way can be several of these.
CREATE TABLE ways (
    id text PRIMARY KEY,
    name text,
    road_class text CHECK (road_class IN ('major', 'minor', 'service', 'track')),
    trail_class text CHECK (trail_class IN ('path', 'via_ferrata', 'sidewalk')),
    sac_grade smallint CHECK (sac_grade BETWEEN 1 AND 6),
    is_bridge boolean NOT NULL DEFAULT false,
    is_tunnel boolean NOT NULL DEFAULT false,

    -- Unmodified values of the OSM tags of the same name
    highway text,
    access text,
    foot text,
    bicycle text,
    ski text,
    oneway text,
    oneway_bicycle text,
    junction text,
    surface text,
    mtb_scale text,
    piste_name text,
    piste_difficulty text,

    piste_types text[] NOT NULL DEFAULT '{}', -- piste:type, split at semicolons
    node_ids bigint[] NOT NULL, -- node_ids[n] is the OSM node at vertex n of geom
    geom geometry(LineString, 4326) NOT NULL,
    CONSTRAINT ways_node_count_check CHECK (cardinality(node_ids) = ST_NPoints(geom))
);
CREATE INDEX ways_geom_idx ON ways USING gist (geom);
CREATE INDEX ways_major_road_idx ON ways USING gist (geom) WHERE road_class = 'major';

-- Members of ski tour relations. way_id has no foreign key: the way can be in another extract.
CREATE TABLE ski_tour_ways (
    way_id text NOT NULL,
    relation_id text NOT NULL,
    name text,
    PRIMARY KEY (way_id, relation_id)
);

CREATE TABLE waterways (
    id text PRIMARY KEY,
    name text,
    class text NOT NULL CHECK (class IN ('river', 'stream')),
    geom geometry(LineString, 4326) NOT NULL
);
CREATE INDEX waterways_geom_idx ON waterways USING gist (geom);
CREATE INDEX waterways_river_idx ON waterways USING gist (geom) WHERE class = 'river';

-- The first zoom at which the polygon covers 4 × 4 pixels of a 512-pixel tile, at most 14.
CREATE FUNCTION compute_min_zoom(geom geometry)
RETURNS smallint LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN least(14, greatest(0, ceil(
    ln(360.0 * 4 / 512 / sqrt(1e-15 + ST_Area(geom) / cos(radians((ST_YMin(geom) + ST_YMax(geom)) / 2))))
    / ln(2)
)));

CREATE TABLE water_bodies (
    id text PRIMARY KEY,
    class text NOT NULL CHECK (class IN ('lake', 'river', 'ocean')),
    geom geometry(MultiPolygon, 4326) NOT NULL,
    min_zoom smallint GENERATED ALWAYS AS (compute_min_zoom(geom)) STORED
);
CREATE INDEX water_bodies_geom_idx ON water_bodies USING gist (geom);
CREATE INDEX water_bodies_large_idx ON water_bodies USING gist (geom) WHERE min_zoom <= 9;

CREATE TABLE land_cover (
    id text PRIMARY KEY,
    class text NOT NULL CHECK (class IN (
        'forest', 'scrub', 'grass', 'rock', 'scree', 'glacier', 'wetland', 'farmland', 'residential'
    )),
    geom geometry(MultiPolygon, 4326) NOT NULL,
    min_zoom smallint GENERATED ALWAYS AS (compute_min_zoom(geom)) STORED
);
CREATE INDEX land_cover_geom_idx ON land_cover USING gist (geom);
CREATE INDEX land_cover_large_idx ON land_cover USING gist (geom) WHERE min_zoom <= 9;

-- +goose Down
DROP TABLE land_cover, water_bodies, waterways, ski_tour_ways, ways;
DROP FUNCTION compute_min_zoom;
