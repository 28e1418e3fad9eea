package sampleprofiles

import (
	"context"
	"fmt"

	"toposcope/server/internal/areas"
	"toposcope/server/internal/articles"
	"toposcope/server/internal/database"
	"toposcope/server/internal/peaks"
)

const (
	articleCount    = 120
	firstAscentYear = 1841
)

// The generator numbers the summits in order of importance.
const listNotableSummitsSQL = `
	SELECT id, name, lat, lon, range_name,
		(SELECT name FROM places ORDER BY places.geom <-> peaks.geom LIMIT 1) AS place_name,
		(SELECT name FROM huts ORDER BY huts.geom <-> peaks.geom LIMIT 1) AS hut_name
	FROM peaks WHERE range_name IN ? ORDER BY length(id), id LIMIT ?`

var (
	descriptions = []string{
		"a pyramid of dark gneiss", "a broad massif of weathered granite", "a steep horn with three ridges",
		"a long crest of banded limestone", "a rugged summit of mica schist",
	}
	firstClimbers = []string{
		"the surveyor Anton Caduff and two chamois hunters", "the botanist Elise Marchand with a local guide",
		"three shepherds in search of a strayed flock", "the sisters Ida and Rosa Tschurr",
	}
	remarks = []string{
		"On a clear day the view reaches the sea on every side.",
		"Sailors once steered by its outline, and it appears on the oldest charts of the island.",
		"Ibex were brought back to its slopes in the last century and are often seen at dawn.",
	}
)

type summit struct {
	ID, Name                      string
	Lat, Lon                      float64
	RangeName, PlaceName, HutName string
}

func listNotableSummits(tx *database.Tx, ranges []areas.Area) ([]summit, error) {
	rangeNames := make([]string, len(ranges))
	for index, area := range ranges {
		rangeNames[index] = area.Name
	}
	var summits []summit
	if err := tx.Raw(listNotableSummitsSQL, rangeNames, articleCount).Scan(&summits).Error; err != nil {
		return nil, fmt.Errorf("list notable summits: %w", err)
	}
	return summits, nil
}

func saveArticles(ctx context.Context, tx *database.Tx, summits []summit) error {
	for rank, summit := range summits {
		article := peaks.Article{PeakID: summit.ID, Extract: composeExtract(summit, rank), SourceName: "Island Gazetteer", License: license}
		if err := articles.SaveArticle(ctx, tx, article); err != nil {
			return err
		}
	}
	return nil
}

func composeExtract(s summit, rank int) string {
	return fmt.Sprintf("%s is %s in the %s, rising above %s. The nearest refuge is %s.\n\n"+
		"The first recorded ascent was made in %d by %s. %s",
		s.Name, descriptions[rank%len(descriptions)], s.RangeName, s.PlaceName, s.HutName,
		firstAscentYear+7*rank%60, firstClimbers[rank%len(firstClimbers)], remarks[rank%len(remarks)])
}
