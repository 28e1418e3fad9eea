package catalog

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"

	"toposcope/server/internal/database"
	"toposcope/server/internal/search"
)

// The distances within which a GeoNames summit is an OSM summit. The largest allows for GeoNames
// positions that are rounded to arc minutes.
const (
	maxEqualNameDistanceM   = 1500
	maxPartialNameDistanceM = 300
	maxOtherNameDistanceM   = 100
)

// The two equivalent join conditions let the planner start from the source with fewer summits.
const listNeighborPairsSQL = `
	SELECT duplicate.id, original.id, ST_DistanceSphere(duplicate.geom, original.geom),
		array_to_string(duplicate.name || duplicate.alternate_names, E'\n'),
		array_to_string(original.name || original.alternate_names, E'\n')
	FROM peaks AS duplicate
	JOIN peaks AS original ON original.geom && ST_Expand(duplicate.geom, @radiusDeg / cos(radians(duplicate.lat)), @radiusDeg)
		AND duplicate.geom && ST_Expand(original.geom, @radiusDeg / cos(radians(original.lat)), @radiusDeg)
	WHERE duplicate.geom && ` + boundsSQL + ` AND duplicate.id LIKE 'geonames-%' AND original.id LIKE 'osm-%'`

// The original keeps its own values. It receives the names, and whatever it lacks.
const mergeDuplicatesSQL = `
	ANALYZE duplicates;

	UPDATE peaks SET
		alternate_names = array_remove(ARRAY(SELECT DISTINCT unnest(alternate_names || merged.names) ORDER BY 1), name),
		source_elevation_m = coalesce(source_elevation_m, merged.elevation_m),
		source_terrain_elevation_m = merged.terrain_elevation_m,
		source_country_code = merged.country_code
	FROM (
		SELECT original_id, array_agg(any_name) AS names, max(source_elevation_m) AS elevation_m,
			max(source_terrain_elevation_m) AS terrain_elevation_m, min(source_country_code) AS country_code
		FROM duplicates JOIN peaks USING (id), unnest(name || alternate_names) AS any_name
		GROUP BY original_id
	) AS merged
	WHERE peaks.id = original_id;

	INSERT INTO peak_articles (peak_id, extract, source_name, source_url, license)
	SELECT original_id, extract, source_name, source_url, license FROM peak_articles JOIN duplicates ON id = peak_id
	ON CONFLICT DO NOTHING;

	INSERT INTO peak_photos (peak_id, position, image_id, author, license, source_url)
	SELECT original_id, position, image_id, author, license, source_url FROM peak_photos JOIN duplicates ON id = peak_id
	ON CONFLICT DO NOTHING;

	INSERT INTO peak_aliases (alias_id, peak_id) SELECT id, original_id FROM duplicates;
	DELETE FROM peaks USING duplicates WHERE peaks.id = duplicates.id;
	DROP TABLE duplicates`

// duplicate pairs a GeoNames summit with an OSM summit.
type duplicate struct {
	id, originalID string
	// relativeDistance is the distance divided by the largest that the names allow.
	relativeDistance float64
}

// mergeDuplicates replaces each GeoNames summit within bounds that OSM also has with an alias.
func mergeDuplicates(ctx context.Context, tx *database.Tx, bounds orb.Bound) error {
	duplicates, err := findDuplicates(tx, bounds)
	if err != nil || len(duplicates) == 0 {
		return err
	}
	if err := tx.Exec("CREATE TEMPORARY TABLE duplicates (id text, original_id text)").Error; err != nil {
		return err
	}
	rows := pgx.CopyFromSlice(len(duplicates), func(index int) ([]any, error) {
		return []any{duplicates[index].id, duplicates[index].originalID}, nil
	})
	if _, err := tx.CopyFrom(ctx, "duplicates", []string{"id", "original_id"}, rows); err != nil {
		return err
	}
	return tx.Exec(mergeDuplicatesSQL).Error
}

func findDuplicates(tx *database.Tx, bounds orb.Bound) ([]duplicate, error) {
	arguments := buildBoundsArguments(bounds)
	arguments["radiusDeg"] = maxEqualNameDistanceM / 111_000.0
	pairs, err := tx.Raw(listNeighborPairsSQL, arguments).Rows()
	if err != nil {
		return nil, fmt.Errorf("list neighbouring summits: %w", err)
	}
	defer pairs.Close()

	bestByID := map[string]duplicate{}
	for pairs.Next() {
		var pair duplicate
		var distanceM float64
		var names, originalNames string
		if err := pairs.Scan(&pair.id, &pair.originalID, &distanceM, &names, &originalNames); err != nil {
			return nil, err
		}
		pair.relativeDistance = distanceM / selectMaxDistanceM(strings.Split(names, "\n"), strings.Split(originalNames, "\n"))
		best, hasBest := bestByID[pair.id]
		if pair.relativeDistance <= 1 && (!hasBest || pair.relativeDistance < best.relativeDistance) {
			bestByID[pair.id] = pair
		}
	}
	return slices.Collect(maps.Values(bestByID)), pairs.Err()
}

func selectMaxDistanceM(names, otherNames []string) float64 {
	maxDistanceM := float64(maxOtherNameDistanceM)
	foldedOtherNames := search.FoldNames(otherNames)
	for _, name := range search.FoldNames(names) {
		for _, otherName := range foldedOtherNames {
			if name == otherName {
				return maxEqualNameDistanceM
			}
			if strings.Contains(name, otherName) || strings.Contains(otherName, name) {
				maxDistanceM = maxPartialNameDistanceM
			}
		}
	}
	return maxDistanceM
}
