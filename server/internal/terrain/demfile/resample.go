package demfile

import (
	"context"
	"encoding/binary"
	"fmt"
	"image"
	"math"
	"os"
	"path/filepath"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"toposcope/server/internal/gdal"
	"toposcope/server/internal/terrain"
)

const (
	meshSegmentCount = 16
	meshSize         = meshSegmentCount + 1
	meshStepPixels   = float64(terrain.TileSize-1) / meshSegmentCount
	// A lower value is NoData, declared or not, such as −9999 or −32768.
	minCellValue = -9000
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

// readFilledCells reads a margin that holds the whole of any void that reaches into window, so
// every tile fills a void alike.
func (m *mosaicReader) readFilledCells(ctx context.Context, window image.Rectangle) (*terrain.Raster, error) {
	cells, err := m.readCells(ctx, window.Inset(-maxVoidSpanCells).Intersect(m.Extent))
	if err != nil {
		return nil, err
	}
	fillVoids(cells, window)
	return cells, nil
}

func (m *mosaicReader) readCells(ctx context.Context, window image.Rectangle) (*terrain.Raster, error) {
	outputDirectory, err := os.MkdirTemp("", "toposcope-cells-")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(outputDirectory)
	outputPath := filepath.Join(outputDirectory, "cells.raw")
	arguments := gdal.FormatOption("-srcwin", window.Min.X, window.Min.Y, window.Dx(), window.Dy())
	if _, err := gdal.Run(ctx, "gdal_translate", append(arguments, "-q", "-of", "ENVI", m.Path, outputPath)...); err != nil {
		return nil, err
	}
	content, err := os.ReadFile(outputPath)
	if err != nil {
		return nil, err
	}
	cells := terrain.NewRaster(window)
	if _, err := binary.Decode(content, binary.NativeEndian, cells.ElevationsM); err != nil {
		return nil, fmt.Errorf("decode cells %v: %w", window, err)
	}
	for index, value := range cells.ElevationsM {
		cells.ElevationsM[index] = convertToElevation(value, m.MetresPerUnit)
	}
	return cells, nil
}

func convertToElevation(value float32, metresPerUnit float64) float32 {
	if value < minCellValue {
		return terrain.Missing
	}
	return value * float32(metresPerUnit)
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
	return gdal.ConvertLonLatToCells(ctx, m.Path, points)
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
