package sample

import (
	"slices"

	"github.com/paulmach/orb/project"

	"toposcope/server/dev/sample/raster"
	"toposcope/server/internal/terrain"
)

// oceanGridSize gives cells of about 1 km, so the open sea needs only a few tiles.
const oceanGridSize = 256

// BuildTerrainSources returns the level ocean and the island's surface.
func (i Island) BuildTerrainSources() []terrain.Source {
	return []terrain.Source{
		toTerrainGrid("sample ocean", raster.NewGrid(oceanGridSize, 2*oceanRadiusM)),
		toTerrainGrid(SourceName, i.land.Elevation),
	}
}

func toTerrainGrid(name string, elevation *raster.Grid) terrain.Grid {
	rows := slices.Collect(slices.Chunk(elevation.Values, elevation.Size))
	slices.Reverse(rows)
	return terrain.Grid{
		Name:        name,
		Bounds:      project.Bound(buildCenteredSquare(elevation.WidthM()/2), toWGS84),
		Width:       elevation.Size,
		Height:      elevation.Size,
		ElevationsM: slices.Concat(rows...),
	}
}
