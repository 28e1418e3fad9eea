package terrain

import (
	"context"
	"image"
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
	band := edgeBand{coarser: coarser, finer: finer, differences: NewRaster(finer.Rect)}
	blended := NewRaster(finer.Rect)
	for ringIndex, ring := range band.listRings() {
		coarserWeight := 1 - float32(ringIndex+1)/blendWidthPixels
		differencesM := make([]float32, len(ring))
		for position, index := range ring {
			differencesM[position] = band.estimateDifference(finer.GetCell(index))
		}
		for position, index := range ring {
			band.differences.ElevationsM[index] = differencesM[position]
			blended.ElevationsM[index] = finer.ElevationsM[index] + coarserWeight*differencesM[position]
		}
	}
	coarser.overlayRaster(finer)
	coarser.overlayRaster(blended)
}

var sideOffsets = [...]image.Point{{X: -1}, {X: 1}, {Y: -1}, {Y: 1}}

// edgeBand is the part of finer within blendWidthPixels of a cell that only coarser has.
type edgeBand struct {
	coarser, finer *Raster
	// differences holds coarser minus finer for the rings that are already blended.
	differences *Raster
}

// listRings returns the indexes of the band's cells by distance from the edge, the nearest first.
func (b edgeBand) listRings() [][]int {
	var previousRing []int
	for index, finerM := range b.finer.ElevationsM {
		if IsMissing(finerM) && !IsMissing(b.coarser.ElevationsM[index]) {
			previousRing = append(previousRing, index)
		}
	}
	rings := make([][]int, blendWidthPixels-1)
	isListed := make([]bool, len(b.finer.ElevationsM))
	for ringIndex := range rings {
		rings[ringIndex] = b.listNextRing(previousRing, isListed)
		previousRing = rings[ringIndex]
	}
	return rings
}

func (b edgeBand) listNextRing(previousRing []int, isListed []bool) []int {
	var ring []int
	for _, previousIndex := range previousRing {
		for _, offset := range sideOffsets {
			cell := b.finer.GetCell(previousIndex).Add(offset)
			if index := b.finer.GetIndex(cell.X, cell.Y); !IsMissing(b.finer.GetElevation(cell.X, cell.Y)) && !isListed[index] {
				isListed[index] = true
				ring = append(ring, index)
			}
		}
	}
	return ring
}

// estimateDifference returns coarser minus finer at cell. Where coarser only adjoins finer, its
// slope is continued into the first ring, and later rings inherit from the ring before.
func (b edgeBand) estimateDifference(cell image.Point) float32 {
	finerM := b.finer.GetElevation(cell.X, cell.Y)
	if coarserM := b.coarser.GetElevation(cell.X, cell.Y); !IsMissing(coarserM) {
		return coarserM - finerM
	}
	neighbours := NewRaster(image.Rect(cell.X-1, cell.Y-1, cell.X+2, cell.Y+2))
	neighbours.overlayRaster(b.differences)
	if inheritedM := averageElevations(neighbours.ElevationsM...); !IsMissing(inheritedM) {
		return inheritedM
	}
	var continuedM [len(sideOffsets)]float32
	for side, offset := range sideOffsets {
		near, far := cell.Add(offset), cell.Add(offset.Mul(2))
		continuedM[side] = extrapolateIfMissing(Missing, b.coarser.GetElevation(near.X, near.Y), b.coarser.GetElevation(far.X, far.Y))
	}
	return averageElevations(continuedM[:]...) - finerM
}
