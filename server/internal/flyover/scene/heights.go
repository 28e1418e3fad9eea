package scene

import (
	"context"
	"image"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"golang.org/x/sync/errgroup"

	"toposcope/server/internal/flyover/canvas"
	"toposcope/server/internal/terrain"
)

const (
	// stepPerDistance is both the ray caster's step and the cell size that it samples, as a share of
	// the distance from the eye. Smaller cells would make ridges flicker between steps.
	stepPerDistance    = 0.005
	minCellSizeM       = 10
	maxLevelCellCount  = 5 << 20
	minCoverageCellM   = 150
	coverageBlurRadius = 4
	// Two levels blend over this share of the range between their cell sizes.
	levelBlendShare = 0.5
)

// ElevationSource is implemented by terrain.Sampler.
type ElevationSource interface {
	ReadWindow(ctx context.Context, zoom maptile.Zoom, rect image.Rectangle) (*terrain.Raster, error)
}

// Heights holds the terrain that a set of cameras can see, in more detail the nearer it is to one.
type Heights struct {
	plane Plane
	// levels has consecutive zooms, from the coarsest.
	levels                       []*heightLevel
	minElevationM, maxElevationM float64
}

type heightLevel struct {
	zoom maptile.Zoom
	rect image.Rectangle
	// elevationsM is 0 where terrain is missing.
	elevationsM *field
	// coverage is the share of the nearby cells that have terrain. It is nil where all have, and in
	// levels with cells under minCoverageCellM.
	coverage *field
}

// LoadHeights reads the terrain for cameras, of which there is at least one.
func LoadHeights(ctx context.Context, source ElevationSource, plane Plane, cameras []*Camera) (*Heights, error) {
	heights := &Heights{plane: plane, levels: planHeightLevels(plane, cameras)}
	group, ctx := errgroup.WithContext(ctx)
	for _, level := range heights.levels {
		group.Go(func() error { return level.loadCells(ctx, source, plane) })
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	for _, level := range heights.levels {
		heights.minElevationM = min(heights.minElevationM, float64(slices.Min(level.elevationsM.values)))
		heights.maxElevationM = max(heights.maxElevationM, float64(slices.Max(level.elevationsM.values)))
	}
	return heights, nil
}

func planHeightLevels(plane Plane, cameras []*Camera) []*heightLevel {
	visibilityM := 0.0
	for _, camera := range cameras {
		visibilityM = max(visibilityM, camera.getVisibilityM())
	}
	isTooLarge := func(rect image.Rectangle) bool { return rect.Dx()*rect.Dy() > maxLevelCellCount }
	zoom := plane.getDeepestZoom(visibilityM * stepPerDistance)
	for zoom > 0 && isTooLarge(findLevelRect(plane, cameras, zoom)) {
		zoom--
	}
	levels := []*heightLevel{{zoom: zoom, rect: findLevelRect(plane, cameras, zoom)}}
	for zoom++; zoom <= plane.getDeepestZoom(minCellSizeM); zoom++ {
		rect := findLevelRect(plane, cameras, zoom)
		if rect.Empty() || isTooLarge(rect) {
			break
		}
		levels = append(levels, &heightLevel{zoom: zoom, rect: rect})
	}
	return levels
}

// findLevelRect returns the cells of zoom that the ray caster samples. At zoom 0 there are some.
func findLevelRect(plane Plane, cameras []*Camera, zoom maptile.Zoom) image.Rectangle {
	reachM := 2 * plane.getPixelSizeM(zoom) / stepPerDistance
	var corners orb.MultiPoint
	for _, camera := range cameras {
		if zoom == 0 || camera.getAltitudeM() < reachM {
			corners = append(corners, camera.ListViewCorners(min(reachM, camera.getVisibilityM()))...)
		}
	}
	if len(corners) == 0 {
		return image.Rectangle{}
	}
	return terrain.GetPixelRect(plane.UnprojectBound(corners.Bound()), zoom).Inset(-coverageBlurRadius)
}

func (l *heightLevel) loadCells(ctx context.Context, source ElevationSource, plane Plane) error {
	raster, err := source.ReadWindow(ctx, l.zoom, l.rect)
	if err != nil {
		return err
	}
	grid := plane.getPixelGrid(l.zoom)
	if plane.getPixelSizeM(l.zoom) >= minCoverageCellM && raster.HasMissingCell() {
		l.coverage = newField(grid, l.rect, make([]float32, len(raster.ElevationsM)))
		for index, elevationM := range raster.ElevationsM {
			if !terrain.IsMissing(elevationM) {
				l.coverage.values[index] = 1
			}
		}
		l.coverage.blurValues(coverageBlurRadius)
	}
	zeroMissingCells(raster)
	l.elevationsM = newField(grid, l.rect, raster.ElevationsM)
	return nil
}

func zeroMissingCells(raster *terrain.Raster) {
	for index, elevationM := range raster.ElevationsM {
		if terrain.IsMissing(elevationM) {
			raster.ElevationsM[index] = 0
		}
	}
}

// selectLevels returns the two levels around cellSizeM, and the weight of the finer one.
func (h *Heights) selectLevels(cellSizeM float64) (coarse, fine *heightLevel, fineWeight float64) {
	lastIndex := len(h.levels) - 1
	position := max(0, h.plane.getExactZoom(cellSizeM)-float64(h.levels[0].zoom))
	index := int(position)
	if index >= lastIndex {
		return h.levels[lastIndex], h.levels[lastIndex], 0
	}
	return h.levels[index], h.levels[index+1], canvas.ClampFraction(0.5 + (position-float64(index)-0.5)/levelBlendShare)
}
