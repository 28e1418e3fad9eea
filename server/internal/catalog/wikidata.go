package catalog

import (
	"fmt"

	"github.com/paulmach/orb"

	"toposcope/server/internal/database"
)

// A summit without a wikidata tag is found through the item's GeoNames ID.
const linkWikidataSQL = `
	UPDATE peaks SET wikidata = item.id
	FROM wikidata_items AS item LEFT JOIN peak_aliases ON alias_id = item.geonames_id
	WHERE peaks.id = coalesce(peak_id, item.geonames_id) AND wikidata IS NULL AND geom && ` + boundsSQL

const applyWikidataSQL = `
	WITH resolved AS (
		SELECT peaks.id, coalesce(item.prominence_m, peaks.prominence_m) AS prominence_m, range_item.label AS range_name,
			array_remove(ARRAY(SELECT DISTINCT unnest(alternate_names || item.names) ORDER BY 1), name) AS names
		FROM peaks
		JOIN wikidata_items AS item ON item.id = wikidata
		LEFT JOIN wikidata_items AS range_item ON range_item.id = item.range_id
		WHERE geom && ` + boundsSQL + `
	)
	UPDATE peaks SET prominence_m = resolved.prominence_m, source_range_name = resolved.range_name, alternate_names = names
	FROM resolved
	WHERE peaks.id = resolved.id AND (peaks.prominence_m, source_range_name, alternate_names)
		IS DISTINCT FROM (resolved.prominence_m, resolved.range_name, names)`

// ApplyWikidata gives the summits within bounds the prominence, range and names of their Wikidata
// items. RefreshAreas and RefreshRanking follow it.
func ApplyWikidata(tx *database.Tx, bounds orb.Bound) error {
	for _, statement := range []string{linkWikidataSQL, applyWikidataSQL} {
		if err := tx.Exec(statement, buildBoundsArguments(bounds)).Error; err != nil {
			return fmt.Errorf("apply Wikidata items: %w", err)
		}
	}
	return nil
}
