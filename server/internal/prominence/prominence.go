// Package prominence computes the topographic prominence of peaks from the imported terrain.
package prominence

import (
	"context"
	"image"
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/maptile"

	"toposcope/server/internal/database"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/terrain"
)

// minZoom has pixels of about a kilometre. Coarser terrain shows no cols.
const minZoom maptile.Zoom = 6

// zoomReductions lists the passes, in zoom levels above the deepest tiles. Each pass searches four
// times as far for the key cols that lay outside the windows of the one before.
var zoomReductions = []maptile.Zoom{0, 2, 4}

// Terrain is the part of terrain.Sampler that the computation uses.
type Terrain interface {
	FindDeepestTile(ctx context.Context, point orb.Point) (maptile.Tile, error)
	ReadWindow(ctx context.Context, zoom maptile.Zoom, rect image.Rectangle) (*terrain.Raster, error)
}

// UpdatePeaks sets computed_prominence_m of the peaks within bounds, whose terrain_elevation_m is
// current. It is null where the key col can lie outside the largest window or the terrain.
func UpdatePeaks(ctx context.Context, tx *database.Tx, model Terrain, bounds orb.Bound) error {
	for _, area := range splitByTile(bounds) {
		tile, err := model.FindDeepestTile(ctx, area.Center())
		if err != nil {
			return err
		}
		if tile.Z < minZoom {
			continue
		}
		if err := updateArea(ctx, tx, model, area); err != nil {
			return err
		}
	}
	return nil
}

// splitByTile returns the part of bounds in each tile of minZoom, which limits the peaks in memory.
func splitByTile(bounds orb.Bound) []orb.Bound {
	var areas []orb.Bound
	for _, part := range geo.NewBBox(bounds).SplitAtAntimeridian() {
		northWest, southEast := maptile.At(part.LeftTop(), minZoom), maptile.At(part.RightBottom(), minZoom)
		for y := northWest.Y; y <= southEast.Y; y++ {
			for x := northWest.X; x <= southEast.X; x++ {
				areas = append(areas, clip.Bound(part, maptile.New(x, y, minZoom).Bound()))
			}
		}
	}
	return areas
}

func updateArea(ctx context.Context, tx *database.Tx, model Terrain, bounds orb.Bound) error {
	pending, err := listPeaks(ctx, tx, bounds)
	if err != nil {
		return err
	}
	for _, zoomReduction := range zoomReductions {
		peaksByBlock, err := groupByBlock(ctx, model, pending, zoomReduction)
		if err != nil {
			return err
		}
		pending = nil
		for block, peaks := range peaksByBlock {
			remaining, err := updateBlock(ctx, tx, model, block.zoom, peaks)
			if err != nil {
				return err
			}
			pending = append(pending, remaining...)
		}
	}
	return nil
}

func groupByBlock(ctx context.Context, model Terrain, peaks []peak, zoomReduction maptile.Zoom) (map[block][]peak, error) {
	peaksByBlock := map[block][]peak{}
	for _, peak := range peaks {
		tile, err := model.FindDeepestTile(ctx, peak.getPoint())
		if err != nil {
			return nil, err
		}
		if tile.Z >= minZoom+zoomReduction {
			block := getBlock(peak.getPoint(), tile.Z-zoomReduction)
			peaksByBlock[block] = append(peaksByBlock[block], peak)
		}
	}
	return peaksByBlock, nil
}

// updateBlock saves the prominence of peaks, and returns those that need a larger window.
func updateBlock(ctx context.Context, tx *database.Tx, model Terrain, zoom maptile.Zoom, peaks []peak) ([]peak, error) {
	keyCols, err := sweepWindow(ctx, tx, model, zoom, peaks)
	if err != nil {
		return nil, err
	}
	prominencesM := make(map[string]*float64, len(peaks))
	var remaining []peak
	for _, peak := range peaks {
		prominencesM[peak.ID] = nil
		switch col, isOnTerrain := keyCols[peak.ID]; {
		case isOnTerrain && col.unknownAt == noBoundary:
			prominencesM[peak.ID] = new(max(0, math.Round(peak.ElevationM-col.elevationM)))
		case col.unknownAt == windowEdge:
			remaining = append(remaining, peak)
		}
	}
	return remaining, saveProminences(ctx, tx, prominencesM)
}
