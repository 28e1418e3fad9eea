package main

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toposcope/server/internal/geo"
	"toposcope/server/internal/search"
)

const (
	topCount           = 10
	minExactMatchCount = 5
)

const createTrigramIndexSQL = `
	CREATE EXTENSION IF NOT EXISTS pg_trgm;
	CREATE INDEX IF NOT EXISTS peaks_trigram_idx ON peaks USING gin (name gin_trgm_ops)`

const searchTrigramsSQL = `
	SELECT id FROM peaks WHERE name ILIKE '%' || @text || '%' OR name % @text
	ORDER BY similarity(name, @text) + 0.6 * importance DESC LIMIT 20`

const sortBoxSQL = `
	SELECT id FROM peaks WHERE geom && ST_MakeEnvelope(?, ?, ?, ?, 4326) OR geom && ST_MakeEnvelope(?, ?, ?, ?, 4326)
	ORDER BY importance DESC, id LIMIT 200`

// OFFSET 0 makes the planner look each prefix up in the index.
const rankAllMatchesSQL = `
	SELECT entry_id
	FROM string_to_table(@prefixes, ' ') AS prefix, LATERAL (
		SELECT entry_id, score_search_key(length(prefix), key, weight, importance) AS score,
			12742 * sqrt(sind((lat - @lat) / 2) ^ 2 + cosd(lat) * cosd(@lat) * sind((lon - @lon) / 2) ^ 2) AS distance_km
		FROM search_keys WHERE key >= prefix AND key < prefix || chr(1114111) OFFSET 0
	) AS matches
	GROUP BY entry_id
	ORDER BY max(score + coalesce(0.3 / (1 + distance_km / 50), 0)) DESC, entry_id
	LIMIT @limit`

func queryIDs(b *testing.B, db *gorm.DB, query string, arguments ...any) (ids []string) {
	require.NoError(b, db.Raw(query, arguments...).Scan(&ids).Error)
	return ids
}

func sortWholeBox(b *testing.B, db *gorm.DB, box geo.BBox) []string {
	parts := box.SplitAtAntimeridian()
	first, last := parts[0], parts[len(parts)-1]
	return queryIDs(b, db, sortBoxSQL, first.Left(), box.South, first.Right(), box.North, last.Left(), box.South, last.Right(), box.North)
}

// rankExhaustively returns the top ten of the product's ranking, applied to every matching key.
func rankExhaustively(b *testing.B, db *gorm.DB, query search.Query) []string {
	key := search.FoldNames([]string{query.Text})[0]
	arguments := map[string]any{"prefixes": key, "limit": topCount, "lat": nil, "lon": nil}
	if query.Origin != nil {
		arguments["lat"], arguments["lon"] = query.Origin.Lat(), query.Origin.Lon()
	}
	entryIDs := queryIDs(b, db, rankAllMatchesSQL, arguments)
	if len(entryIDs) >= minExactMatchCount {
		return entryIDs
	}
	arguments["prefixes"] = strings.Join(search.ListTypoVariants(key), " ")
	for _, entryID := range queryIDs(b, db, rankAllMatchesSQL, arguments) {
		if len(entryIDs) < topCount && !slices.Contains(entryIDs, entryID) {
			entryIDs = append(entryIDs, entryID)
		}
	}
	return entryIDs
}
