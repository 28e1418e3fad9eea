-- +goose Up

-- Every named feature that a user can look up. A cable car is located at its bottom station.
CREATE VIEW catalog_entries AS
SELECT id, 'peak' AS kind, name, alternate_names, lat, lon, elevation_m, is_elevation_from_terrain,
    importance, coalesce(range_name, protected_area) AS area, geom
FROM peaks
UNION ALL
SELECT id, 'hut', name, alternate_names, lat, lon, elevation_m, false, 0.4::double precision, area_name, geom
FROM huts
UNION ALL
SELECT id, 'place', name, alternate_names, lat, lon, elevation_m, false, importance, area_name, geom
FROM places
UNION ALL
SELECT id, 'cableCar', name, '{}'::text[], ST_Y(bottom_geom), ST_X(bottom_geom), bottom_elevation_m, false,
    0.35::double precision, area_name, bottom_geom
FROM lifts
WHERE name IS NOT NULL AND class <> 'drag_lift';

CREATE INDEX lifts_bottom_geom_idx ON lifts USING gist (bottom_geom);

-- +goose Down
DROP INDEX lifts_bottom_geom_idx;
DROP VIEW catalog_entries;
