-- +goose Up

-- The ID of a GeoNames summit that was merged into another summit.
CREATE TABLE peak_aliases (
    alias_id text PRIMARY KEY,
    peak_id text NOT NULL REFERENCES peaks ON DELETE CASCADE
);
CREATE INDEX peak_aliases_peak_id_idx ON peak_aliases (peak_id);

CREATE TABLE peak_articles (
    peak_id text PRIMARY KEY REFERENCES peaks ON DELETE CASCADE,
    extract text NOT NULL,
    source_name text NOT NULL,
    source_url text,
    license text NOT NULL
);

CREATE TABLE peak_photos (
    peak_id text NOT NULL REFERENCES peaks ON DELETE CASCADE,
    position integer NOT NULL,
    image_id text NOT NULL, -- a digest of the stored JPEG
    author text NOT NULL,
    license text NOT NULL,
    source_url text,
    PRIMARY KEY (peak_id, position)
);

-- Mountains and ranges. They are kept so that a summit imported later receives their values too.
CREATE TABLE wikidata_items (
    id text PRIMARY KEY, -- Q513
    label text,
    names text[] NOT NULL,
    prominence_m double precision,
    range_id text,
    geonames_id text, -- geonames-1283416
    articles text[] NOT NULL -- en:Mount Everest
);
CREATE INDEX wikidata_items_geonames_id_idx ON wikidata_items (geonames_id);
CREATE INDEX wikidata_items_articles_idx ON wikidata_items USING gin (articles);

CREATE INDEX peaks_wikidata_idx ON peaks (wikidata) WHERE wikidata IS NOT NULL;
CREATE INDEX peaks_wikipedia_idx ON peaks (wikipedia) WHERE wikipedia IS NOT NULL;

-- +goose Down
DROP INDEX peaks_wikipedia_idx, peaks_wikidata_idx;
DROP TABLE wikidata_items, peak_photos, peak_articles, peak_aliases;
