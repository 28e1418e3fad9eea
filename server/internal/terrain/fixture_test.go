package terrain_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/terrain"
	"toposcope/server/internal/terrain/terraintest"
)

// The grids of these tests have cells of tens of kilometres, which keeps their pyramids shallow.
var (
	westBounds  = orb.Bound{Min: orb.Point{10, 10}, Max: orb.Point{20, 20}}
	eastBounds  = orb.Bound{Min: orb.Point{20, 10}, Max: orb.Point{30, 20}}
	outerBounds = orb.Bound{Min: orb.Point{2, 2}, Max: orb.Point{62, 62}}
	westCentre  = westBounds.Center()
)

const (
	// fineSize gives westBounds and eastBounds 11 km cells, stored to zoom 3.
	fineSize = 100
	// coarseSize gives outerBounds 45 km cells, stored to zoom 1.
	coarseSize = 150
)

type fixture struct {
	*apptest.Server
	t *testing.T
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	return fixture{Server: apptest.NewServer(t), t: t}
}

func (f fixture) importSources(sources ...terrain.Source) {
	terraintest.Import(f.t, f.DB, f.Objects, sources...)
}

func (f fixture) sampleElevations(points ...orb.Point) []float64 {
	elevationsM, err := terrain.NewSampler(f.DB, f.Objects).SampleElevations(f.t.Context(), points)
	require.NoError(f.t, err)
	return elevationsM
}

func (f fixture) sampleElevation(point orb.Point) float64 {
	return f.sampleElevations(point)[0]
}

func (f fixture) listServedHashes() []string {
	var hashes []string
	require.NoError(f.t, f.DB.Table("terrain_tiles").Where("layer = 0").Order("z, x, y").Pluck("content_hash", &hashes).Error)
	return hashes
}

// getPlaneElevationM rises by 100 m per degree of longitude.
func getPlaneElevationM(point orb.Point) float64 {
	return 100 * point.Lon()
}
