-- +goose Up

-- What a hut's operator reports. It takes precedence over the hut's OSM tags.
CREATE TABLE hut_reports (
    hut_id text PRIMARY KEY REFERENCES huts ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('', 'open', 'closed', 'unknown')),
    seasons jsonb,
    dining_hours text NOT NULL,
    phone text NOT NULL,
    website text NOT NULL,
    reported_at timestamptz NOT NULL
);

CREATE TABLE lift_schedules (
    lift_id text PRIMARY KEY REFERENCES lifts ON DELETE CASCADE,
    timetable jsonb NOT NULL,
    seasons jsonb NOT NULL,
    -- The stations that the timetable's direction "up" leaves and reaches.
    origin_name text NOT NULL,
    destination_name text NOT NULL,
    -- [lon, lat], from a source that does not state which station is the lower one.
    origin_position jsonb
);

-- +goose Down
DROP TABLE lift_schedules, hut_reports;
