package osm_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/osm/osmtest"
)

func buildWay(id int64, tags osm.Tags) osm.Feature {
	return osmtest.NewWay(id, tags, orb.Point{11, 47}, orb.Point{11.01, 47})
}

func TestImportOfLifecycleTags(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	pathTags := osm.Tags{"highway": "path"}
	osmtest.Import(t, db, buildWay(1, pathTags), buildWay(2, pathTags), buildWay(3, pathTags),
		buildWay(4, osm.Tags{"aerialway": "gondola"}), osmtest.NewNode(5, 47, 11, buildHutTags("Meilerhütte")))

	osmtest.Import(t, db,
		buildWay(1, osm.Tags{"destroyed:highway": "path"}),
		buildWay(2, osm.Tags{"highway": "construction"}),
		buildWay(3, osm.Tags{"highway": "path", "abandoned:highway": "track"}),
		buildWay(4, osm.Tags{"disused:aerialway": "gondola"}),
		osmtest.NewNode(5, 47, 11, osm.Tags{"abandoned:tourism": "alpine_hut", "name": "Meilerhütte"}))

	wayIDs := queryValues[string](t, db, "SELECT id FROM ways")
	t.Run("deletes a destroyed trail", func(t *testing.T) {
		assert.NotContains(t, wayIDs, "osm-way-1")
	})
	t.Run("deletes a way under construction", func(t *testing.T) {
		assert.NotContains(t, wayIDs, "osm-way-2")
	})
	t.Run("keeps a trail on an abandoned track", func(t *testing.T) {
		assert.Contains(t, wayIDs, "osm-way-3")
	})
	t.Run("deletes a disused lift", func(t *testing.T) {
		assert.Empty(t, queryValues[string](t, db, "SELECT id FROM lifts"))
	})
	t.Run("deletes an abandoned hut", func(t *testing.T) {
		assert.Empty(t, queryValues[string](t, db, "SELECT id FROM huts"))
	})
}
