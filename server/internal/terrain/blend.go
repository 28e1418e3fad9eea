package terrain

import (
	"context"
	"slices"

	"github.com/paulmach/orb/maptile"
)

// blendWidthPixels is the width of the band inside the edge of finer data over which it fades into
// coarser data. Models differ by tens of metres, which would otherwise show as a cliff.
const blendWidthPixels = 12

// blendLayers returns tile with each pixel from the finest of readers that has it.
func blendLayers(ctx context.Context, readers []*layerReader, tile maptile.Tile) (*Raster, error) {
	rect := GetTileRect(tile)
	var windows []*Raster
	for _, reader := range readers {
		window, err := reader.readWindow(ctx, tile.Z, rect.Inset(-blendWidthPixels))
		if err != nil {
			return nil, err
		}
		windows = append(windows, window)
		if !window.HasMissingCell() {
			break
		}
	}
	slices.Reverse(windows)
	blended := windows[0]
	for _, finer := range windows[1:] {
		blendFinerRaster(blended, finer)
	}
	raster := NewRaster(rect)
	raster.overlayRaster(blended)
	return raster, nil
}

// blendFinerRaster writes finer over coarser, which has the same Rect.
func blendFinerRaster(coarser, finer *Raster) {
	distances := computeEdgeDistances(coarser, finer)
	for index, finerM := range finer.ElevationsM {
		coarserM := coarser.ElevationsM[index]
		switch {
		case IsMissing(finerM):
		case IsMissing(coarserM):
			coarser.ElevationsM[index] = finerM
		default:
			weight := float32(distances[index]) / blendWidthPixels
			coarser.ElevationsM[index] = weight*finerM + (1-weight)*coarserM
		}
	}
}

// computeEdgeDistances returns the Manhattan distance from each cell to the nearest cell that only
// coarser has, up to blendWidthPixels.
func computeEdgeDistances(coarser, finer *Raster) []uint8 {
	width := finer.Rect.Dx()
	distances := slices.Repeat([]uint8{blendWidthPixels}, len(finer.ElevationsM))
	for index := range distances {
		if IsMissing(finer.ElevationsM[index]) && !IsMissing(coarser.ElevationsM[index]) {
			distances[index] = 0
		}
	}
	// The second pass runs on the reversed slice, and so propagates north and west.
	for range 2 {
		for index := range distances {
			if index%width > 0 {
				distances[index] = min(distances[index], distances[index-1]+1)
			}
			if index >= width {
				distances[index] = min(distances[index], distances[index-width]+1)
			}
		}
		slices.Reverse(distances)
	}
	return distances
}
