package demfile

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/gdal"
	"toposcope/server/internal/terrain"
)

const (
	rasterSize = 40
	testZoom   = 11
	// These georeferences adjoin at 11.32° E, inside one tile of testZoom.
	westGeoreference = "-a_srs EPSG:4326 -a_ullr 11.28 47.34 11.32 47.30"
	eastGeoreference = "-a_srs EPSG:4326 -a_ullr 11.32 47.34 11.36 47.30"
)

var westCentre = orb.Point{11.30, 47.32}

type cellFunc func(column, row int) int

func newConstantCells(value int) cellFunc {
	return func(int, int) int { return value }
}

// getPlaneCell is 1585 at the centre of a raster.
func getPlaneCell(column, row int) int {
	return 1000 + 20*column + 10*row
}

func writeFile(t *testing.T, name string, content []byte) string {
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

// writeGeoTIFF writes rasterSize × rasterSize cells with the given options of gdal_translate.
func writeGeoTIFF(t *testing.T, options string, getCell cellFunc) string {
	grid := fmt.Appendf(nil, "ncols %d\nnrows %[1]d\nxllcorner 0\nyllcorner 0\ncellsize 1\n", rasterSize)
	for index := range rasterSize * rasterSize {
		grid = fmt.Appendln(grid, getCell(index%rasterSize, index/rasterSize))
	}
	path := filepath.Join(t.TempDir(), "model.tif")
	_, err := gdal.Run(t.Context(), "gdal_translate", append(strings.Fields(options), writeFile(t, "model.asc", grid), path)...)
	require.NoError(t, err)
	return path
}

func buildArchive(t *testing.T, entryName string, content []byte) []byte {
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	entry, err := writer.Create(entryName)
	require.NoError(t, err)
	_, err = entry.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return archive.Bytes()
}

func openTestSources(t *testing.T, paths ...string) ([]terrain.Source, error) {
	return openSources(t.Context(), workDirectory(t.TempDir()), paths, io.Discard)
}

// readTileAt returns the tile of testZoom around point from files that form one source.
func readTileAt(t *testing.T, point orb.Point, paths ...string) *terrain.Raster {
	sources, err := openTestSources(t, paths...)
	require.NoError(t, err)
	require.Len(t, sources, 1)
	raster, err := sources[0].ReadTile(t.Context(), maptile.At(point, testZoom))
	require.NoError(t, err)
	return raster
}

func sampleFiles(t *testing.T, point orb.Point, paths ...string) float32 {
	return readTileAt(t, point, paths...).InterpolateElevation(terrain.ProjectToPixel(point, testZoom))
}
