-- Named point features and lifts. Importers write the source columns; catalog.Refresh writes the
-- columns marked "derived".

-- +goose Up

-- A terrain model reads a sharp summit low by up to a few hundred metres. A larger difference
-- indicates a wrong unit or decimal separator in the source.
CREATE FUNCTION is_elevation_plausible(source_m double precision, terrain_m double precision)
RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN source_m IS NOT NULL
    AND (terrain_m IS NULL OR abs(source_m - terrain_m) <= 150 + 0.15 * abs(terrain_m));

CREATE FUNCTION select_elevation(source_m double precision, terrain_m double precision)
RETURNS double precision LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN is_elevation_plausible(source_m, terrain_m) THEN source_m ELSE terrain_m END;

-- Web Mercator, scaled so that the zoom 0 tile is the unit square. y increases southward.
CREATE FUNCTION project_to_mercator(lon double precision, lat double precision)
RETURNS point LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN point(lon / 360 + 0.5, 0.5 - asinh(tan(radians(lat))) / (2 * pi()));

CREATE TABLE peaks (
    id text PRIMARY KEY,
    name text NOT NULL,
    alternate_names text[] NOT NULL DEFAULT '{}',
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    source_elevation_m double precision,
    source_country_code text,
    source_range_name text,
    prominence_m double precision, -- published
    computed_prominence_m double precision, -- from the terrain model
    wikidata text, -- Q613740
    wikipedia text, -- de:Habicht (Berg)

    -- derived
    terrain_elevation_m double precision,
    isolation_m double precision,
    importance double precision NOT NULL DEFAULT 0,
    country_code text,
    range_name text,
    protected_area text,

    elevation_m double precision
        GENERATED ALWAYS AS (select_elevation(source_elevation_m, terrain_elevation_m)) STORED,
    is_elevation_from_terrain boolean GENERATED ALWAYS AS (
        terrain_elevation_m IS NOT NULL
        AND NOT is_elevation_plausible(source_elevation_m, terrain_elevation_m)
    ) STORED,
    geom geometry(Point, 4326) GENERATED ALWAYS AS (ST_Point(lon, lat, 4326)) STORED,
    mercator point GENERATED ALWAYS AS (project_to_mercator(lon, lat)) STORED
);
CREATE INDEX peaks_geom_idx ON peaks USING gist (geom);
CREATE INDEX peaks_mercator_idx ON peaks USING gist (mercator);

-- The thresholds equal importanceThresholds in package peaks. Each index holds about a third of the
-- rows of the next.
CREATE INDEX peaks_importance_88_idx ON peaks USING gist (geom) WHERE importance >= 0.88;
CREATE INDEX peaks_importance_82_idx ON peaks USING gist (geom) WHERE importance >= 0.82;
CREATE INDEX peaks_importance_76_idx ON peaks USING gist (geom) WHERE importance >= 0.76;
CREATE INDEX peaks_importance_70_idx ON peaks USING gist (geom) WHERE importance >= 0.70;
CREATE INDEX peaks_importance_64_idx ON peaks USING gist (geom) WHERE importance >= 0.64;
CREATE INDEX peaks_importance_58_idx ON peaks USING gist (geom) WHERE importance >= 0.58;
CREATE INDEX peaks_importance_50_idx ON peaks USING gist (geom) WHERE importance >= 0.50;

-- One row per non-empty cell of a grid of 8 × 8 cells per tile, for zoom 0 to 10.
CREATE TABLE peak_clusters (
    zoom smallint NOT NULL,
    cell_x integer NOT NULL,
    cell_y integer NOT NULL,
    peak_id text NOT NULL, -- the summit with the highest importance
    importance double precision NOT NULL,
    peak_count integer NOT NULL,
    PRIMARY KEY (zoom, cell_x, cell_y)
);

CREATE TABLE huts (
    id text PRIMARY KEY,
    name text NOT NULL,
    alternate_names text[] NOT NULL DEFAULT '{}',
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    source_elevation_m double precision,
    opening_hours text,
    kitchen_hours text, -- opening_hours:kitchen
    phone text,
    website text,
    source_edited_at timestamptz,

    -- derived
    terrain_elevation_m double precision,
    area_name text,

    elevation_m double precision
        GENERATED ALWAYS AS (select_elevation(source_elevation_m, terrain_elevation_m)) STORED,
    geom geometry(Point, 4326) GENERATED ALWAYS AS (ST_Point(lon, lat, 4326)) STORED
);
CREATE INDEX huts_geom_idx ON huts USING gist (geom);

CREATE TABLE places (
    id text PRIMARY KEY,
    name text NOT NULL,
    alternate_names text[] NOT NULL DEFAULT '{}',
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    source_elevation_m double precision,
    class text NOT NULL CHECK (class IN ('city', 'town', 'village', 'hamlet')),
    importance double precision NOT NULL,

    -- derived
    terrain_elevation_m double precision,
    area_name text,

    elevation_m double precision
        GENERATED ALWAYS AS (select_elevation(source_elevation_m, terrain_elevation_m)) STORED,
    geom geometry(Point, 4326) GENERATED ALWAYS AS (ST_Point(lon, lat, 4326)) STORED
);
CREATE INDEX places_geom_idx ON places USING gist (geom);
CREATE INDEX places_urban_idx ON places USING gist (geom) WHERE class IN ('city', 'town');

CREATE TABLE lifts (
    id text PRIMARY KEY,
    name text,
    class text NOT NULL
        CHECK (class IN ('cable_car', 'gondola', 'funicular', 'chair_lift', 'drag_lift')),
    opening_hours text,
    source_edited_at timestamptz,
    geom geometry(LineString, 4326) NOT NULL,

    -- derived
    start_elevation_m double precision,
    end_elevation_m double precision,
    area_name text,

    -- Without terrain the line is taken to run uphill, which is the OSM convention.
    bottom_geom geometry(Point, 4326) GENERATED ALWAYS AS (
        CASE WHEN start_elevation_m > end_elevation_m THEN ST_EndPoint(geom) ELSE ST_StartPoint(geom) END
    ) STORED,
    top_geom geometry(Point, 4326) GENERATED ALWAYS AS (
        CASE WHEN start_elevation_m > end_elevation_m THEN ST_StartPoint(geom) ELSE ST_EndPoint(geom) END
    ) STORED,
    bottom_elevation_m double precision GENERATED ALWAYS AS (
        CASE WHEN start_elevation_m > end_elevation_m THEN end_elevation_m ELSE start_elevation_m END
    ) STORED,
    top_elevation_m double precision GENERATED ALWAYS AS (
        CASE WHEN start_elevation_m > end_elevation_m THEN start_elevation_m ELSE end_elevation_m END
    ) STORED
);
CREATE INDEX lifts_geom_idx ON lifts USING gist (geom);

CREATE TABLE areas (
    id text PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('country', 'protected_area', 'range')),
    name text NOT NULL,
    country_code text, -- ISO 3166-1 alpha-2, for the kind 'country'
    geom geometry(MultiPolygon, 4326) NOT NULL
);
CREATE INDEX areas_geom_idx ON areas USING gist (geom);

-- +goose Down
DROP TABLE areas, lifts, places, huts, peak_clusters, peaks;
DROP FUNCTION project_to_mercator, select_elevation, is_elevation_plausible;
