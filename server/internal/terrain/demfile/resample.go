package demfile

import (
	"context"
	"image"
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"toposcope/server/internal/gdal"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/terrain"
)

const (
	meshSegmentCount = 16
	meshSize         = meshSegmentCount + 1
	meshStepPixels   = float64(terrain.TileSize-1) / meshSegmentCount
)

// ReadTile interpolates in the mosaic's own grid. gdalwarp would flatten the outermost half cell,
// which leaves a step between files of separate imports.
func (m *mosaicReader) ReadTile(ctx context.Context, tile maptile.Tile) (*terrain.Raster, error) {
	rect := terrain.GetTileRect(tile)
	mesh, err := m.projectMesh(ctx, tile)
	if err != nil {
		return nil, err
	}
	window := mesh.getCellRect().Inset(-terrain.CubicMarginCells).Intersect(m.Extent)
	if window.Empty() {
		return terrain.NewRaster(rect), nil
	}
	cells, err := m.readFilledCells(ctx, window)
	if err != nil {
		return nil, err
	}
	return terrain.ComputeRaster(rect, func(x, y int) float32 {
		position := mesh.interpolatePosition(x-rect.Min.X, y-rect.Min.Y)
		if !gdal.IsTransformed(position) {
			return terrain.Missing
		}
		return cells.InterpolateElevation(position.X(), position.Y())
	}), nil
}

// mesh holds the cell positions of meshSize × meshSize evenly spaced pixel centres of a tile.
type mesh []orb.Point

func (m *mosaicReader) projectMesh(ctx context.Context, tile maptile.Tile) (mesh, error) {
	origin := terrain.GetTileRect(tile).Min
	var points []orb.Point
	for row := range meshSize {
		for column := range meshSize {
			x, y := float64(origin.X)+float64(column)*meshStepPixels, float64(origin.Y)+float64(row)*meshStepPixels
			points = append(points, terrain.UnprojectPixel(x+0.5, y+0.5, tile.Z))
		}
	}
	return m.convertLonLatToCells(ctx, points)
}

// convertLonLatToCells starts GDAL only for a projected mosaic.
func (m *mosaicReader) convertLonLatToCells(ctx context.Context, points []orb.Point) ([]orb.Point, error) {
	bounds := m.LonLatBounds
	if bounds == nil {
		return gdal.ConvertLonLatToCells(ctx, m.Path, points)
	}
	positions := make([]orb.Point, len(points))
	for index, point := range points {
		point = geo.UnwrapPoint(point, bounds.Center())
		positions[index] = orb.Point{
			(point.Lon() - bounds.Left()) / (bounds.Right() - bounds.Left()) * float64(m.Extent.Dx()),
			(bounds.Top() - point.Lat()) / (bounds.Top() - bounds.Bottom()) * float64(m.Extent.Dy()),
		}
	}
	return positions, nil
}

func (m mesh) getCellRect() image.Rectangle {
	var rect image.Rectangle
	for _, position := range m {
		if gdal.IsTransformed(position) {
			x, y := int(math.Floor(position.X())), int(math.Floor(position.Y()))
			rect = rect.Union(image.Rect(x, y, x+1, y+1))
		}
	}
	return rect
}

func (m mesh) interpolatePosition(pixelX, pixelY int) orb.Point {
	meshX, meshY := float64(pixelX)/meshStepPixels, float64(pixelY)/meshStepPixels
	column, row := min(int(meshX), meshSegmentCount-1), min(int(meshY), meshSegmentCount-1)
	upper, lower := m[row*meshSize+column:], m[(row+1)*meshSize+column:]
	fractionX := meshX - float64(column)
	return interpolatePoint(
		interpolatePoint(upper[0], upper[1], fractionX), interpolatePoint(lower[0], lower[1], fractionX), meshY-float64(row))
}

func interpolatePoint(from, to orb.Point, fraction float64) orb.Point {
	return orb.Point{from[0] + fraction*(to[0]-from[0]), from[1] + fraction*(to[1]-from[1])}
}
