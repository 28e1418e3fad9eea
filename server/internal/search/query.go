package search

import (
	"context"
	"fmt"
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

const rankEntriesSQL = "SELECT rank_search_entries(@prefixes, @candidateLimit, @limit, @lat, @lon, @cellX, @cellY)"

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
		"lat": nil, "lon": nil, "cellX": nil, "cellY": nil,
	}
	if origin := query.Origin; origin != nil {
		cell := locateCell(*origin)
		arguments["lat"], arguments["lon"] = origin.Lat(), origin.Lon()
		arguments["cellX"], arguments["cellY"] = cell.X, cell.Y
	}
	var entryIDs []string
	if err := db.WithContext(ctx).Raw(rankEntriesSQL, arguments).Scan(&entryIDs).Error; err != nil {
		return nil, fmt.Errorf("rank entries for %d prefixes: %w", len(prefixes), err)
	}
	return entryIDs, nil
}
