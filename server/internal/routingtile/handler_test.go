package routingtile_test

import (
	"bytes"
	"encoding/binary"
	"math"
	"net/http"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/internal/terrain/terraintest"
)

// tilePath covers latitudes and longitudes 0 to 0.0879.
const tilePath = "/tiles/routing/12/2048/2047"

func getTileValues(t *testing.T, server *apptest.Server) []int64 {
	t.Helper()
	response := server.Get(tilePath)
	require.Equal(t, http.StatusOK, response.Code)
	var values []int64
	for reader := bytes.NewReader(response.Body.Bytes()); reader.Len() > 0; {
		value, err := binary.ReadVarint(reader)
		require.NoError(t, err)
		values = append(values, value)
	}
	return values
}

func TestGetRoutingTile(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	osmtest.Import(t, server.DB,
		osmtest.NewWay(1, osm.Tags{"highway": "path", "sac_scale": "mountain_hiking"}, orb.Point{0.0878, 0.01}, orb.Point{0.088, 0.01}),
		osmtest.NewWay(2, osm.Tags{"highway": "path", "access": "private"}, orb.Point{-0.02, 0.01}, orb.Point{-0.01, 0.01}),
	)

	t.Run("writes the header, nodes, edges and vertices", func(t *testing.T) {
		assert.Equal(t, []int64{
			1, 2, 1, 2,
			1000, 0, 0, 1, 1, 0,
			0, 1, 0b11_101_010, 2,
			10_000, 87_800, -100_000, 0, 0, 200, 0, 0,
		}, getTileValues(t, server))
	})
	t.Run("answers 204 for a tile with only a private way", func(t *testing.T) {
		assert.Equal(t, http.StatusNoContent, server.Get("/tiles/routing/12/2047/2047").Code)
	})
	t.Run("answers 400 for a tile outside the grid", func(t *testing.T) {
		assert.Equal(t, http.StatusBadRequest, server.Get("/tiles/routing/12/4096/0").Code)
	})
}

// getLastVertex imports a 44 m way whose middle node lies 20 m up a slope of 1 in 1, and returns
// the rise from that node to the last one, and the last one's slope.
func getLastVertex(t *testing.T, tags osm.Tags) (riseDm, slopeDeg int64) {
	t.Helper()
	server := apptest.NewServer(t)
	bounds := orb.Bound{Min: orb.Point{0.01, 0.01}, Max: orb.Point{0.05, 0.05}}
	terraintest.Import(t, server.DB, server.Objects,
		terraintest.NewGrid(bounds, 8, func(point orb.Point) float64 { return point.Lat() * 111_320 }))
	osmtest.Import(t, server.DB, osmtest.NewWay(1, tags, orb.Point{0.03, 0.03}, orb.Point{0.0301, 0.03018}, orb.Point{0.0302, 0.03}))
	values := getTileValues(t, server)
	return values[len(values)-2], values[len(values)-1]
}

func TestPathFollowsTerrain(t *testing.T) {
	t.Parallel()
	riseDm, slopeDeg := getLastVertex(t, osm.Tags{"highway": "path"})

	assert.InDelta(t, -200, riseDm, 5)
	assert.EqualValues(t, 45, slopeDeg)
}

func TestTunnelTakesElevationFromItsEnds(t *testing.T) {
	t.Parallel()
	riseDm, _ := getLastVertex(t, osm.Tags{"highway": "path", "tunnel": "yes"})

	assert.InDelta(t, 0, riseDm, 1)
}

func TestSlopeAtTheEquatorComesFromZoom12(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	// A wavelength of 120 m, which zoom 11 attenuates. The rise across latitude 0.03 is 40 m in 60 m.
	getElevationM := func(point orb.Point) float64 { return 1000 + 20*math.Sin(2*math.Pi*(point.Lat()-0.03)*111_320/120) }
	bounds := orb.Bound{Min: orb.Point{0.026, 0.026}, Max: orb.Point{0.034, 0.034}}
	terraintest.Import(t, server.DB, server.Objects, terraintest.NewGrid(bounds, 48, getElevationM))
	osmtest.Import(t, server.DB, osmtest.NewWay(1, osm.Tags{"highway": "path"}, orb.Point{0.03, 0.03}, orb.Point{0.0302, 0.03}))

	values := getTileValues(t, server)

	assert.InDelta(t, 34, values[len(values)-1], 2)
}
