package vectortile_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/osm/osmtest"
)

const lat, lon = 47.0, 11.0

// getLayers returns the properties of each feature by layer name, for the tile at lat, lon.
func getLayers(t *testing.T, server *apptest.Server, kind string, zoom maptile.Zoom) map[string][]geojson.Properties {
	t.Helper()
	tile := maptile.At(orb.Point{lon, lat}, zoom)
	response := server.Get(fmt.Sprintf("/tiles/%s/%d/%d/%d", kind, tile.Z, tile.X, tile.Y))
	require.Equal(t, http.StatusOK, response.Code)
	layers, err := mvt.Unmarshal(response.Body.Bytes())
	require.NoError(t, err)

	properties := map[string][]geojson.Properties{}
	for _, layer := range layers {
		for _, feature := range layer.Features {
			properties[layer.Name] = append(properties[layer.Name], feature.Properties)
		}
	}
	return properties
}

func buildLine(id int64, tags osm.Tags) osm.Feature {
	return osmtest.NewWay(id, tags, orb.Point{lon, lat}, orb.Point{lon + 0.05, lat})
}

func TestMapTile(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	osmtest.Import(t, server.DB,
		osm.Feature{Type: osm.Relation, ID: 1, Tags: osm.Tags{"route": "piste", "piste:type": "skitour", "name": "Tour"}, MemberWayIDs: []int64{1}},
		buildLine(1, osm.Tags{}),
		buildLine(2, osm.Tags{"highway": "primary", "tunnel": "yes"}),
		buildLine(3, osm.Tags{"highway": "path", "sac_scale": "alpine_hiking", "name": "Steig"}),
		buildLine(4, osm.Tags{"highway": "footway", "footway": "sidewalk"}),
		buildLine(5, osm.Tags{"piste:type": "downhill", "piste:difficulty": "easy", "name": "Abfahrt"}),
		buildLine(6, osm.Tags{"aerialway": "t-bar", "name": "Lift"}),
		buildLine(7, osm.Tags{"waterway": "stream", "name": "Bach"}),
		osmtest.NewNode(1, lat, lon, osm.Tags{"tourism": "alpine_hut", "name": "Hütte", "ele": "2052"}),
		osmtest.NewNode(2, lat, lon, osm.Tags{"place": "village", "name": "Dorf"}),
		osmtest.NewSquare(2, lat, lon, 0.001, osm.Tags{"natural": "wood"}),
		osmtest.NewSquare(3, lat, lon, 0.001, osm.Tags{"natural": "water", "water": "ocean"}),
		osmtest.NewSquare(4, lat, lon, 0.001, osm.Tags{"boundary": "national_park", "name": "Park"}),
		osmtest.NewSquare(5, lat+1, lon, 1, osm.Tags{"boundary": "administrative", "admin_level": "2", "ISO3166-1": "DE", "name": "Land"}),
	)

	t.Run("has every layer with its properties at zoom 14", func(t *testing.T) {
		assert.Equal(t, map[string][]geojson.Properties{
			"landcover":      {{"class": "forest"}},
			"water":          {{"class": "ocean"}},
			"waterway":       {{"class": "stream", "name": "Bach"}},
			"road":           {{"class": "major", "isTunnel": true}},
			"trail":          {{"class": "path", "sacGrade": 4.0, "name": "Steig"}},
			"piste":          {{"class": "downhill", "difficulty": "easy", "name": "Abfahrt"}},
			"touring":        {{"name": "Tour"}},
			"lift":           {{"id": "osm-way-6", "class": "drag_lift", "name": "Lift"}},
			"hut":            {{"id": "osm-node-1", "name": "Hütte", "elevationM": 2052.0}},
			"place":          {{"id": "osm-node-2", "name": "Dorf", "class": "village", "importance": 0.35}},
			"protected_area": {{"name": "Park"}},
			"boundary":       {nil},
		}, getLayers(t, server, "map", 14))
	})
	t.Run("has trails, pistes, tours and lifts at zoom 11", func(t *testing.T) {
		layers := getLayers(t, server, "map", 11)
		for _, name := range []string{"trail", "piste", "touring", "lift"} {
			assert.Len(t, layers[name], 1, name)
		}
	})
	t.Run("omits small features at zoom 8", func(t *testing.T) {
		assert.Equal(t, map[string][]geojson.Properties{
			"road":     {{"class": "major", "isTunnel": true}},
			"boundary": {nil},
		}, getLayers(t, server, "map", 8))
	})
	t.Run("returns 204 without features", func(t *testing.T) {
		assert.Equal(t, http.StatusNoContent, server.Get("/tiles/map/5/0/0").Code)
	})
	t.Run("returns 400 outside the grid", func(t *testing.T) {
		assert.Equal(t, http.StatusBadRequest, server.Get("/tiles/map/1/2/0").Code)
	})
}

func TestPeakTile(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	osmtest.Import(t, server.DB, osmtest.NewPeak(1, "Subsidiary", lat+0.0001, lon, 2990))
	osmtest.Import(t, server.DB, osmtest.NewPeak(2, "Main", lat, lon, 3000))

	t.Run("represents a cluster by its dominant summit below zoom 14", func(t *testing.T) {
		for zoom := range maptile.Zoom(14) {
			features := getLayers(t, server, "peaks", zoom)["peak"]
			require.Len(t, features, 1, "zoom %d", zoom)
			assert.Subset(t, features[0], geojson.Properties{"id": "osm-node-2", "name": "Main", "elevationM": 3000.0, "count": 2.0})
		}
	})
	t.Run("lists every summit at zoom 14", func(t *testing.T) {
		assert.Len(t, getLayers(t, server, "peaks", 14)["peak"], 2)
	})
}

func TestImportReplacesCachedTile(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	osmtest.Import(t, server.DB, osmtest.NewPeak(1, "Old name", lat, lon, 3000))
	getLayers(t, server, "peaks", 12)

	osmtest.Import(t, server.DB, osmtest.NewPeak(1, "New name", lat, lon, 3000))

	assert.Equal(t, "New name", getLayers(t, server, "peaks", 12)["peak"][0]["name"])
}
