-- +goose Up

-- Maps the range low to high onto 0 to 1, clamped.
CREATE FUNCTION scale_logarithmically(value double precision, low double precision, high double precision)
RETURNS double precision LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ln(least(greatest(value, low), high) / low) / ln(high / low);

-- A published prominence wins. A computed one is capped by isolation, because a terrain model can
-- put a mountain's highest cell next to a subsidiary top. Without either, prominence is estimated
-- from isolation: 50 m at 200 m, 600 m at 10 km.
CREATE FUNCTION estimate_prominence(
    published_m double precision, computed_m double precision,
    isolation_m double precision, elevation_m double precision
) RETURNS double precision LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
    WHEN published_m IS NOT NULL THEN published_m
    WHEN computed_m IS NOT NULL THEN least(computed_m, 0.5 * isolation_m)
    ELSE least(2 * isolation_m ^ 0.62, 0.6 * elevation_m)
END;

-- From 0 to 1. A null argument contributes 0.
CREATE FUNCTION compute_importance(
    prominence_m double precision, isolation_m double precision, elevation_m double precision
) RETURNS double precision LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN round(10000 * (
    0.35 * scale_logarithmically(prominence_m, 5, 4000)
    + 0.45 * scale_logarithmically(isolation_m, 50, 50000)
    + 0.2 * sqrt(least(greatest(elevation_m, 0) / 8849, 1))
)) / 10000;

-- +goose Down
DROP FUNCTION compute_importance, estimate_prominence, scale_logarithmically;
