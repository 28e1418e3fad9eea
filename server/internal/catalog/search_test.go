package catalog_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/osm/osmtest"
)

func searchNames(t *testing.T, server *apptest.Server, query string) []string {
	t.Helper()
	var names []string
	for _, entry := range apptest.DecodeJSON[[]openapi.CatalogEntry](t, server.Get("/search?"+query), http.StatusOK) {
		names = append(names, entry.Name)
	}
	return names
}

func TestSearchCatalog(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	osmtest.Import(t, server.DB,
		osmtest.NewPeak(1, "Mönch", 46.56, 8, 4110),
		osmtest.NewPeak(2, "Großglockner", 47.07, 12.69, 3798),
		osmtest.NewNode(3, 45.98, 7.66, osm.Tags{"natural": "peak", "name": "Matterhorn", "name:it": "Cervino", "name:ru": "Маттерхорн"}),
		osmtest.NewNode(4, 47.08, 11.17, osm.Tags{"tourism": "alpine_hut", "name": "Franz-Senn-Hütte"}),
		osmtest.NewNode(5, 47.11, 11.3, osm.Tags{"place": "village", "name": "Neustift"}),
		osmtest.NewPeak(6, "Rotspitze", 47, 10, 3000),
		osmtest.NewPeak(7, "Rotwandl", 47, 14, 1000),
		osmtest.NewPeak(8, "Serles", 48, 10, 2000),
		osmtest.NewPeak(9, "Serleskamm", 48, 14, 2100),
	)

	for title, testCase := range map[string]struct{ text, expectedName string }{
		"ignores diacritics":             {"monch", "Mönch"},
		"reads oe as ö":                  {"moen", "Mönch"},
		"reads ss as ß":                  {"grossglockner", "Großglockner"},
		"ignores spaces":                 {"gross glock ner", "Großglockner"},
		"matches another language":       {"cervino", "Matterhorn"},
		"matches a later word of a hut":  {"senn h", "Franz-Senn-Hütte"},
		"matches a prefix of a place":    {"NEU", "Neustift"},
		"matches a generic ending":       {"spitze", "Rotspitze"},
		"corrects a missing letter":      {"materhorn", "Matterhorn"},
		"corrects an extra letter":       {"matterhhorn", "Matterhorn"},
		"corrects a wrong first letter":  {"natterhorn", "Matterhorn"},
		"corrects a wrong last letter":   {"matterhorm", "Matterhorn"},
		"corrects transposed letters":    {"mattrehorn", "Matterhorn"},
		"corrects a Cyrillic typo":       {"матерхорн", "Matterhorn"},
		"ignores quotes, NUL and others": {"'\"mönch\x00\xff\\", "Mönch"},
	} {
		t.Run(title, func(t *testing.T) {
			assert.Equal(t, []string{testCase.expectedName}, searchNames(t, server, "q="+url.QueryEscape(testCase.text)))
		})
	}
	t.Run("ranks by importance without a position", func(t *testing.T) {
		assert.Equal(t, []string{"Rotspitze", "Rotwandl"}, searchNames(t, server, "q=rot"))
	})
	t.Run("ranks a nearby entry first", func(t *testing.T) {
		assert.Equal(t, []string{"Rotwandl", "Rotspitze"}, searchNames(t, server, "q=rot&lat=47&lon=14"))
	})
	t.Run("ranks a complete match before a prefix match", func(t *testing.T) {
		assert.Equal(t, []string{"Serles", "Serleskamm"}, searchNames(t, server, "q=serles"))
	})
	t.Run("applies limit", func(t *testing.T) {
		assert.Equal(t, []string{"Rotspitze"}, searchNames(t, server, "q=rot&limit=1"))
	})
	t.Run("gives SQL syntax no meaning", func(t *testing.T) {
		for _, text := range []string{"%", "_____", "m%n", "' OR 1=1 --", "@limit ?", "\x00"} {
			assert.JSONEq(t, "[]", server.Get("/search?q="+url.QueryEscape(text)).Body.String(), text)
		}
	})
	t.Run("returns 400 for invalid parameters", func(t *testing.T) {
		for _, query := range []string{"", "q=", "q=" + strings.Repeat("a", 101), "q=a&lat=47", "q=a&lat=NaN&lon=1", "q=a&limit=51"} {
			assert.Equal(t, http.StatusBadRequest, server.Get("/search?"+query).Code, query)
		}
	})
}

func TestSearchCatalogDropsTheKeysOfAReplacedName(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	osmtest.Import(t, server.DB, osmtest.NewPeak(1, "McKinley", 63.07, -151, 6190))

	osmtest.Import(t, server.DB, osmtest.NewPeak(1, "Denali", 63.07, -151, 6190))

	assert.Empty(t, searchNames(t, server, "q=mckinley"))
	assert.Equal(t, []string{"Denali"}, searchNames(t, server, "q=denali"))
}

func TestSearchCatalogWithMoreMatchesThanTheCandidateLimit(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	features := []osm.Feature{osmtest.NewPeak(1, "Mount Zenith", 30, 80, 8000), osmtest.NewPeak(2, "Mount Zero", 30.001, 80, 100)}
	for index := range int64(250) {
		features = append(features, osmtest.NewPeak(10+index, "Mount Abel", 31+float64(index)/2000, 84, 100))
	}
	osmtest.Import(t, server.DB, features...)

	t.Run("finds an important entry that sorts late", func(t *testing.T) {
		assert.Equal(t, []string{"Mount Zenith"}, searchNames(t, server, "q=mo&limit=1"))
	})
	t.Run("finds an unimportant nearby entry that sorts late", func(t *testing.T) {
		assert.Contains(t, searchNames(t, server, "q=mo&limit=3&lat=30&lon=80"), "Mount Zero")
	})
}
