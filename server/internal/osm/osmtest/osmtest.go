// Package osmtest builds and imports OSM features for tests.
package osmtest

import (
	"context"
	"image"
	"io"
	"math"
	"strconv"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toposcope/server/internal/dataset"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/terrain"
)

// Terrain is an elevation model defined by a function, which returns metres or NaN.
type Terrain func(orb.Point) float64

// NewFlatTerrain returns a terrain with one elevation everywhere.
func NewFlatTerrain(elevationM float64) Terrain {
	return func(orb.Point) float64 { return elevationM }
}

// SampleElevations implements catalog.Terrain.
func (getElevationM Terrain) SampleElevations(_ context.Context, points []orb.Point) ([]float64, error) {
	elevationsM := make([]float64, len(points))
	for index, point := range points {
		elevationsM[index] = getElevationM(point)
	}
	return elevationsM, nil
}

// FindDeepestTile implements catalog.Terrain. At zoom 0 no prominence is computed.
func (Terrain) FindDeepestTile(context.Context, orb.Point) (maptile.Tile, error) {
	return maptile.Tile{}, nil
}

// ReadWindow implements catalog.Terrain.
func (Terrain) ReadWindow(_ context.Context, _ maptile.Zoom, rect image.Rectangle) (*terrain.Raster, error) {
	return terrain.NewRaster(rect), nil
}

// NewImporter returns an importer without terrain or output.
func NewImporter(db *gorm.DB) osm.Importer {
	return osm.Importer{DB: db, Terrain: NewFlatTerrain(math.NaN()), Output: io.Discard}
}

// Import stores features without terrain.
func Import(t testing.TB, db *gorm.DB, features ...osm.Feature) {
	t.Helper()
	source := dataset.Source{Name: "test features", Attribution: "Test data"}
	require.NoError(t, NewImporter(db).ImportFeatures(t.Context(), source, func(yield func(osm.Feature, error) bool) {
		for _, feature := range features {
			if !yield(feature, nil) {
				return
			}
		}
	}))
}

// NewNode returns the feature osm-node-ID.
func NewNode(id int64, lat, lon float64, tags osm.Tags) osm.Feature {
	return osm.Feature{Type: osm.Node, ID: id, Tags: tags, Geometry: orb.Point{lon, lat}}
}

// NewPeak returns the summit osm-node-ID.
func NewPeak(id int64, name string, lat, lon float64, elevationM int) osm.Feature {
	return NewNode(id, lat, lon, osm.Tags{"natural": "peak", "name": name, "ele": strconv.Itoa(elevationM)})
}

// NewWay returns the line osm-way-ID. Its node IDs count up from 1000 × id.
func NewWay(id int64, tags osm.Tags, points ...orb.Point) osm.Feature {
	nodeIDs := make([]int64, len(points))
	for index := range nodeIDs {
		nodeIDs[index] = 1000*id + int64(index)
	}
	return osm.Feature{Type: osm.Way, ID: id, Tags: tags, Geometry: orb.LineString(points), NodeIDs: nodeIDs}
}

// NewSquare returns the polygon osm-relation-ID, which extends radiusDeg from lat, lon.
func NewSquare(id int64, lat, lon, radiusDeg float64, tags osm.Tags) osm.Feature {
	return osm.Feature{Type: osm.Relation, ID: id, Tags: tags, Geometry: orb.Point{lon, lat}.Bound().Pad(radiusDeg).ToPolygon()}
}
