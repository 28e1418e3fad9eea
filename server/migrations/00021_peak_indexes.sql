-- +goose Up

-- These hold a third and two thirds of the summits, so they save a query less than they cost an import.
DROP INDEX peaks_importance_58_idx, peaks_importance_50_idx;

-- +goose Down
CREATE INDEX peaks_importance_58_idx ON peaks USING gist (geom) WHERE importance >= 0.58;
CREATE INDEX peaks_importance_50_idx ON peaks USING gist (geom) WHERE importance >= 0.50;
