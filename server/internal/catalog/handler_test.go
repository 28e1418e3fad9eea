package catalog_test

import (
	"net/http"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/osm/osmtest"
)

const tilePath = "/tiles/catalog/9/271/180" // contains 47° N, 11° E

func TestCatalogTileListsEachKindByImportance(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	osmtest.Import(t, server.DB,
		osmtest.NewWay(1, osm.Tags{"aerialway": "gondola", "name": "Bahn"}, orb.Point{11, 47}, orb.Point{11.01, 47}),
		osmtest.NewNode(2, 47, 11, osm.Tags{"place": "hamlet", "name": "Weiler"}),
		osmtest.NewNode(3, 47, 11, osm.Tags{"tourism": "alpine_hut", "name": "Hütte"}),
		osmtest.NewPeak(4, "Spitze", 47, 11, 3000),
		osmtest.NewPeak(5, "In another tile", 48, 11, 3000),
	)

	var kinds []openapi.CatalogEntryKind
	for _, entry := range apptest.DecodeJSON[[]openapi.CatalogEntry](t, server.Get(tilePath), http.StatusOK) {
		kinds = append(kinds, entry.Kind)
	}

	assert.Equal(t, []openapi.CatalogEntryKind{"peak", "hut", "cableCar", "place"}, kinds)
}

func TestCatalogEntryHasNamesElevationAndArea(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	osmtest.Import(t, server.DB,
		osmtest.NewNode(3, 47, 11, osm.Tags{"tourism": "alpine_hut", "name": "Hütte", "name:it": "Rifugio", "ele": "2052"}),
		osmtest.NewSquare(1, 47, 11, 0.1, osm.Tags{"leisure": "nature_reserve", "name": "Reserve"}),
	)

	assert.JSONEq(t, `[{
		"id": "osm-node-3", "kind": "hut", "name": "Hütte", "alternateNames": ["Rifugio"],
		"lat": 47, "lon": 11, "elevationM": 2052, "importance": 0.4, "area": "Reserve"
	}]`, server.Get(tilePath).Body.String())
}

func TestEmptyCatalogTileIsEmptyArray(t *testing.T) {
	t.Parallel()

	assert.JSONEq(t, "[]", apptest.NewServer(t).Get(tilePath).Body.String())
}
