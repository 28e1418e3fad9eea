// Package prominence computes the topographic prominence of peaks from the imported terrain.
package prominence

import (
	"context"
	"image"
	"runtime"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/maptile"
	"golang.org/x/sync/errgroup"

	"toposcope/server/internal/database"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/terrain"
)

const (
	// minZoom has pixels of about a kilometre. Coarser terrain shows no cols.
	minZoom maptile.Zoom = 6
	// maxConcurrentWindowCount limits memory use.
	maxConcurrentWindowCount = 2
)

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
	peaks, err := listPeaks(ctx, tx, bounds)
	if err != nil {
		return err
	}
	for _, zoomReduction := range zoomReductions {
		// The queries precede the sweeps, because model can read through tx.
		windows, err := planWindows(ctx, tx, model, peaks, zoomReduction)
		if err != nil {
			return err
		}
		var sweeps errgroup.Group
		sweeps.SetLimit(min(runtime.GOMAXPROCS(0), maxConcurrentWindowCount))
		for _, window := range windows {
			sweeps.Go(func() error {
				// Otherwise finished windows would double the heap before they are collected.
				defer runtime.GC()
				return window.resolveTargets(ctx, model)
			})
		}
		if err := sweeps.Wait(); err != nil {
			return err
		}
	}
	return saveProminences(ctx, tx, peaks)
}

// planWindows returns a window for each block that has an unresolved peak.
func planWindows(ctx context.Context, tx *database.Tx, model Terrain, peaks []*peak, zoomReduction maptile.Zoom) ([]window, error) {
	peaksByBlock := map[block][]*peak{}
	for _, peak := range peaks {
		if peak.isResolved {
			continue
		}
		tile, err := model.FindDeepestTile(ctx, peak.getPoint())
		if err != nil {
			return nil, err
		}
		if tile.Z >= minZoom+zoomReduction {
			block := getBlock(peak.getPoint(), tile.Z-zoomReduction)
			peaksByBlock[block] = append(peaksByBlock[block], peak)
		}
	}
	var windows []window
	for block, targets := range peaksByBlock {
		window, err := planWindow(ctx, tx, block.zoom, targets)
		if err != nil {
			return nil, err
		}
		windows = append(windows, window)
	}
	return windows, nil
}
