package prominence

import (
	"context"
	"image"
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"toposcope/server/internal/database"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/terrain"
)

const (
	// A window has at most 3,072² pixels, and the sweep takes 12 bytes for each.
	blockSizePixels    = 4 * terrain.TileSize
	windowMarginPixels = terrain.TileSize
	// snapRadiusM covers the offset between a mapped summit and the top in the terrain model.
	snapRadiusM = 60
	// maxFlankExcessM is how far a summit can stand above terrain that shows no top. Beyond it, the
	// summit's position or elevation is wrong, or the model lacks it.
	maxFlankExcessM = 100
)

// block is a square of the pixel grid of zoom. The peaks in it share a window.
type block struct {
	zoom        maptile.Zoom
	column, row int
}

func getBlock(point orb.Point, zoom maptile.Zoom) block {
	x, y := terrain.ProjectToPixel(point, zoom)
	return block{zoom: zoom, column: int(x) / blockSizePixels, row: int(y) / blockSizePixels}
}

// window is the terrain around the peaks of a block.
type window struct {
	zoom   maptile.Zoom
	rect   image.Rectangle
	centre orb.Point
	// targets receive their prominence. peaks lists every peak in rect.
	targets []*peak
	peaks   []*peak
}

func planWindow(ctx context.Context, tx *database.Tx, zoom maptile.Zoom, targets []*peak) (window, error) {
	var rect image.Rectangle
	for _, target := range targets {
		rect = rect.Union(terrain.GetPixelRect(target.getPoint().Bound(), zoom).Inset(-windowMarginPixels))
	}
	bounds := orb.Bound{
		Min: terrain.UnprojectPixel(float64(rect.Min.X), float64(rect.Max.Y), zoom),
		Max: terrain.UnprojectPixel(float64(rect.Max.X), float64(rect.Min.Y), zoom),
	}
	peaks, err := listPeaks(ctx, tx, bounds)
	return window{zoom: zoom, rect: rect, centre: bounds.Center(), targets: targets, peaks: peaks}, err
}

// resolveTargets sets the results of the targets.
func (w window) resolveTargets(ctx context.Context, model Terrain) error {
	raster, err := model.ReadWindow(ctx, w.zoom, w.rect)
	if err != nil {
		return err
	}
	var summits []summit
	summitIndexesByID := map[string]int{}
	for _, peak := range w.peaks {
		if cell, ok := findSummitCell(raster, w.zoom, geo.UnwrapPoint(peak.getPoint(), w.centre)); ok {
			summitIndexesByID[peak.ID] = len(summits)
			summits = append(summits, summit{cell: cell, elevationM: peak.ElevationM, terrainM: float64(raster.GetElevation(cell.X, cell.Y))})
		}
	}
	keyCols := findKeyCols(raster, terrain.GetPixelSizeM(w.centre.Lat(), w.zoom), summits)
	for _, target := range w.targets {
		index, isOnTerrain := summitIndexesByID[target.ID]
		target.isResolved = !isOnTerrain || keyCols[index].unknownAt != windowEdge
		if isOnTerrain {
			target.prominenceM = summits[index].getProminenceM(keyCols[index])
		}
	}
	return nil
}

// getProminenceM returns nil where the terrain does not determine the value.
func (s summit) getProminenceM(col keyCol) *float64 {
	isAboveFlank := s.terrainM-col.elevationM < 1 && s.elevationM-s.terrainM > maxFlankExcessM
	// The sweep ends at sea level.
	if col.unknownAt != noBoundary || isAboveFlank || s.elevationM <= 0 {
		return nil
	}
	return new(max(0, math.Round(s.elevationM-col.elevationM)))
}

// findSummitCell returns the highest cell within snapRadiusM of point, unless all are missing.
func findSummitCell(raster *terrain.Raster, zoom maptile.Zoom, point orb.Point) (cell image.Point, ok bool) {
	radiusPixels := int(snapRadiusM / terrain.GetPixelSizeM(point.Lat(), zoom))
	rect := terrain.GetPixelRect(point.Bound(), zoom).Inset(-radiusPixels)
	highestM := float32(math.Inf(-1))
	for y := rect.Min.Y; y < rect.Max.Y; y++ {
		for x := rect.Min.X; x < rect.Max.X; x++ {
			if elevationM := raster.GetElevation(x, y); elevationM > highestM {
				highestM, cell, ok = elevationM, image.Pt(x, y), true
			}
		}
	}
	return cell, ok
}
