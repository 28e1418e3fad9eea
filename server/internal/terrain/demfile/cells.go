package demfile

import (
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"image"
	"io/fs"
	"math"
	"os"
	"path/filepath"

	"golang.org/x/sync/singleflight"

	"toposcope/server/internal/gdal"
	"toposcope/server/internal/terrain"
)

const (
	// A chunk is a square of a mosaic, which GDAL writes beside it as raw Float32 rows. Starting GDAL
	// takes about as long as building a tile, so many tiles share a chunk.
	chunkSizeCells = 2048
	chunkExtension = ".chunk"
	bytesPerCell   = 4
	// A lower value is NoData, declared or not, such as −9999 or −32768.
	minCellValue = -9000
)

// chunkWrites is keyed by the chunk's path.
var chunkWrites singleflight.Group

// readFilledCells adds a margin that holds the whole of any void that reaches into window, so every
// tile fills a void alike.
func (m *mosaicReader) readFilledCells(ctx context.Context, window image.Rectangle) (*terrain.Raster, error) {
	cells, err := m.readCells(ctx, window)
	if err != nil || !cells.HasMissingCell() {
		return cells, err
	}
	if cells, err = m.readCells(ctx, window.Inset(-maxVoidSpanCells).Intersect(m.Extent)); err != nil {
		return nil, err
	}
	fillVoids(cells, window)
	return cells, nil
}

func (m *mosaicReader) readCells(ctx context.Context, window image.Rectangle) (*terrain.Raster, error) {
	cells := terrain.NewRaster(window)
	origin := window.Min.Div(chunkSizeCells).Mul(chunkSizeCells)
	for y := origin.Y; y < window.Max.Y; y += chunkSizeCells {
		for x := origin.X; x < window.Max.X; x += chunkSizeCells {
			chunk := image.Rect(x, y, x+chunkSizeCells, y+chunkSizeCells).Intersect(m.Extent)
			if err := m.readChunk(ctx, chunk, cells); err != nil {
				return nil, fmt.Errorf("read cells %v: %w", chunk, err)
			}
		}
	}
	return cells, nil
}

// readChunk sets the part of cells that lies in chunk.
func (m *mosaicReader) readChunk(ctx context.Context, chunk image.Rectangle, cells *terrain.Raster) error {
	path := fmt.Sprintf("%s-%d-%d%s", m.Path, chunk.Min.X, chunk.Min.Y, chunkExtension)
	if _, err, _ := chunkWrites.Do(path, func() (any, error) { return nil, m.writeChunkIfMissing(ctx, chunk, path) }); err != nil {
		return err
	}
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()

	overlap := chunk.Intersect(cells.Rect)
	encodedRow := make([]byte, overlap.Dx()*bytesPerCell)
	for y := overlap.Min.Y; y < overlap.Max.Y; y++ {
		firstIndex := (y-chunk.Min.Y)*chunk.Dx() + overlap.Min.X - chunk.Min.X
		if _, err := file.ReadAt(encodedRow, int64(firstIndex*bytesPerCell)); err != nil {
			return err
		}
		rowM := cells.ElevationsM[cells.GetIndex(overlap.Min.X, y):]
		for column := range overlap.Dx() {
			if value := math.Float32frombits(binary.NativeEndian.Uint32(encodedRow[column*bytesPerCell:])); value >= minCellValue {
				rowM[column] = value * float32(m.MetresPerUnit)
			}
		}
	}
	return nil
}

// writeChunkIfMissing renames a complete file to path, because workers read it too.
func (m *mosaicReader) writeChunkIfMissing(ctx context.Context, chunk image.Rectangle, path string) error {
	if _, err := os.Stat(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	partialPath := workDirectory(filepath.Dir(path)).newPath(".raw")
	arguments := gdal.FormatOption("-srcwin", chunk.Min.X, chunk.Min.Y, chunk.Dx(), chunk.Dy())
	if _, err := gdal.Run(ctx, "gdal_translate", append(arguments, "-q", "-of", "ENVI", m.Path, partialPath)...); err != nil {
		return err
	}
	return os.Rename(partialPath, path)
}

func deleteChunks(directory string) error {
	names, err := fs.Glob(os.DirFS(directory), "*"+chunkExtension)
	for _, name := range names {
		err = errors.Join(err, os.Remove(filepath.Join(directory, name)))
	}
	return err
}
