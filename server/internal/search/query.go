package search

import (
	"context"
	"fmt"
	"math"
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"gorm.io/gorm"
)

const (
	// With fewer matches than this, the query is also read as having a typing error.
	minExactMatchCount = 5

	// These limit the keys read per prefix from an index of the whole world.
	exactCandidateLimit = 200
	typoCandidateLimit  = 25
)

// planarDistanceKmSQL is accurate within the nine cells, and several times faster than the chord.
const planarDistanceKmSQL = "111.2 * (point((lon - @lon) * @cosLat, lat - @lat) <-> point(0, 0))"

// rankEntriesSQL ranks the candidates of three indexes. The first matches in key order include the
// complete ones. Only when they reach the limit does it add the matches of the highest tiers, and
// the best in the nine cells around the origin. The rows ranked therefore depend little on the size
// of the catalogue.
//
// The score adds a proximity that halves at 50 km. U+10FFFF sorts after every other character.
const rankEntriesSQL = `
	WITH prefixes AS MATERIALIZED (
		SELECT prefix, length(prefix) AS prefix_length, prefix || chr(1114111) AS upper_bound
		FROM string_to_table(@prefixes, ' ') AS prefix
		WHERE starts_with((SELECT min(key) FROM search_keys WHERE key >= prefix AND key < prefix || chr(1114111)), prefix)
		LIMIT 100
	), matches AS (
		SELECT entry_id, lat, lon, max(score_search_key(prefix_length, key, weight, importance)) AS score
		FROM prefixes, LATERAL (
			WITH first_keys AS (
				SELECT key, entry_id, weight, importance, lat, lon FROM search_keys
				WHERE key >= prefix AND key < upper_bound ORDER BY key, importance DESC LIMIT @candidateLimit
			), further_keys AS (
				(SELECT keys.* FROM generate_series(64, 43, -1) AS tier, LATERAL (
					SELECT key, entry_id, weight, importance, lat, lon FROM search_keys
					WHERE compute_search_tier(key, weight, importance) = tier AND compute_search_tier(key, weight, importance) >= 43
						AND key >= prefix AND key < upper_bound
					LIMIT @candidateLimit
				) AS keys LIMIT @candidateLimit)
				UNION ALL
				(SELECT key, entry_id, weight, importance, lat, lon FROM search_keys
				WHERE key >= prefix AND key < upper_bound AND cell_x IN @cellXs AND cell_y IN @cellYs
				ORDER BY score_search_key(prefix_length, key, weight, importance) + 0.3 / (1 + ` + planarDistanceKmSQL + ` / 50) DESC
				LIMIT 2 * @limit)
			)
			SELECT * FROM first_keys
			UNION ALL
			SELECT * FROM further_keys WHERE (SELECT count(*) FROM first_keys) = @candidateLimit
		) AS candidates
		GROUP BY entry_id, lat, lon
	)
	SELECT entry_id
	FROM matches, LATERAL (
		SELECT sind(lat) * sind(@lat) + cosd(lat) * cosd(@lat) * cosd(lon - CAST(@lon AS double precision)) AS cosine
	) AS angle, LATERAL (
		SELECT 6371 * sqrt(2 * abs(1 - cosine)) AS distance_km
	) AS chord
	ORDER BY score + coalesce(0.3 / (1 + distance_km / 50), 0) DESC, entry_id
	LIMIT @limit`

// Query is a search request.
type Query struct {
	Text string
	// Origin is the position whose surroundings rank higher, or nil.
	Origin *orb.Point
	Limit  int
}

// FindEntryIDs returns the IDs of the catalogue entries that match query, best first.
func FindEntryIDs(ctx context.Context, db *gorm.DB, query Query) ([]string, error) {
	key := joinKey(foldWords(query.Text))
	if key == "" {
		return nil, nil
	}
	entryIDs, err := rankEntries(ctx, db, query, []string{key}, exactCandidateLimit)
	if err != nil || len(entryIDs) >= min(minExactMatchCount, query.Limit) {
		return entryIDs, err
	}
	correctedIDs, err := rankEntries(ctx, db, query, ListTypoVariants(key), typoCandidateLimit)
	if err != nil {
		return nil, err
	}
	for _, entryID := range correctedIDs {
		if len(entryIDs) < query.Limit && !slices.Contains(entryIDs, entryID) {
			entryIDs = append(entryIDs, entryID)
		}
	}
	return entryIDs, nil
}

func rankEntries(ctx context.Context, db *gorm.DB, query Query, prefixes []string, candidateLimit int) ([]string, error) {
	arguments := map[string]any{
		"prefixes": strings.Join(prefixes, " "), "candidateLimit": candidateLimit, "limit": query.Limit,
		"lat": nil, "lon": nil, "cosLat": nil, "cellXs": []int{}, "cellYs": []int{},
	}
	if origin := query.Origin; origin != nil {
		cell := locateCell(*origin)
		arguments["lat"], arguments["lon"] = origin.Lat(), origin.Lon()
		arguments["cosLat"] = math.Cos(origin.Lat() * math.Pi / 180)
		arguments["cellXs"] = []int{cell.X - 1, cell.X, cell.X + 1}
		arguments["cellYs"] = []int{cell.Y - 1, cell.Y, cell.Y + 1}
	}
	var entryIDs []string
	if err := db.WithContext(ctx).Raw(rankEntriesSQL, arguments).Scan(&entryIDs).Error; err != nil {
		return nil, fmt.Errorf("rank entries for %d prefixes: %w", len(prefixes), err)
	}
	return entryIDs, nil
}
