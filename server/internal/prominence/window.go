package prominence

import (
	"context"
	"image"
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"toposcope/server/internal/database"
	"toposcope/server/internal/terrain"
)

const (
	// A window has at most 3,072² pixels, and the sweep takes 12 bytes for each.
	blockSizePixels    = 4 * terrain.TileSize
	windowMarginPixels = terrain.TileSize
	// snapRadiusM covers the offset between a mapped summit and the top in the terrain model.
	snapRadiusM = 60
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

// sweepWindow returns the key col of each peak in the window around targets, by peak ID.
func sweepWindow(ctx context.Context, tx *database.Tx, model Terrain, zoom maptile.Zoom, targets []peak) (map[string]keyCol, error) {
	var rect image.Rectangle
	for _, target := range targets {
		rect = rect.Union(terrain.GetPixelRect(target.getPoint().Bound(), zoom).Inset(-windowMarginPixels))
	}
	raster, err := model.ReadWindow(ctx, zoom, rect)
	if err != nil {
		return nil, err
	}
	bounds := orb.Bound{
		Min: terrain.UnprojectPixel(float64(rect.Min.X), float64(rect.Max.Y), zoom),
		Max: terrain.UnprojectPixel(float64(rect.Max.X), float64(rect.Min.Y), zoom),
	}
	peaks, err := listPeaks(ctx, tx, bounds)
	if err != nil {
		return nil, err
	}

	var peakIDs []string
	var summits []summit
	centreLon := bounds.Center().Lon()
	for _, peak := range peaks {
		// The window's longitudes are continuous across the antimeridian.
		point := orb.Point{centreLon + math.Remainder(peak.Lon-centreLon, 360), peak.Lat}
		if cell, ok := findSummitCell(raster, zoom, point); ok {
			peakIDs = append(peakIDs, peak.ID)
			summits = append(summits, summit{cell: cell, elevationM: peak.ElevationM})
		}
	}
	keyCols := make(map[string]keyCol, len(summits))
	for index, col := range findKeyCols(raster, terrain.GetPixelSizeM(bounds.Center().Lat(), zoom), summits) {
		keyCols[peakIDs[index]] = col
	}
	return keyCols, nil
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
