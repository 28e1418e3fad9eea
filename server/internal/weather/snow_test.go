package weather_test

import (
	"io"
	"net/http"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/weather"
)

// Cells of a 256 × 256 grid of the tile that getSnow requests.
const (
	northWestIndex = 64*256 + 64  // 47.22° N, 11.34° E
	northEastIndex = 64*256 + 192 // 47.22° N, 11.51° E
	southWestIndex = 192*256 + 64 // 47.10° N, 11.34° E
)

func getSnow(t *testing.T, server *apptest.Server) openapi.SnowDepth {
	t.Helper()
	return apptest.DecodeJSON[openapi.SnowDepth](t, server.Get("/snow?tile=10/544/359"), http.StatusOK)
}

// createRaster writes a constant raster from 47.2° N to 47.25° N.
func createRaster(t *testing.T, west, east, value string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "snow.tif")
	output, err := exec.CommandContext(t.Context(), "gdal_create", "-outsize", "8", "8", "-ot", "Float32", "-burn", value,
		"-a_srs", "EPSG:4326", "-a_ullr", west, "47.25", east, "47.2", path).CombinedOutput()
	require.NoError(t, err, string(output))
	return path
}

func importSnow(t *testing.T, server *apptest.Server, date string, paths ...string) {
	t.Helper()
	options := weather.SnowImportOptions{Date: date, Unit: "mm"}
	require.NoError(t, weather.ImportSnow(t.Context(), server.DB, paths, options, io.Discard))
}

func TestModelSnowIsInCentimetresFromNorthToSouth(t *testing.T) {
	server, source := startServers(t)
	source.setResponder(respondWithSnow)

	snow := getSnow(t, server)

	require.Len(t, snow.DepthCm, 1024)
	assert.Equal(t, []*int{new(125), nil}, []*int{snow.DepthCm[31], snow.DepthCm[992]})
}

func TestRasterFillsOnlyCellsThatItCovers(t *testing.T) {
	server := apptest.NewServer(t)

	importSnow(t, server, "2025-02-01", createRaster(t, "11.3", "11.4", "800"))

	depthsCm := getSnow(t, server).DepthCm
	assert.Equal(t, []*int{new(80), nil, nil}, []*int{depthsCm[northWestIndex], depthsCm[northEastIndex], depthsCm[southWestIndex]})
}

func TestRastersOfOneDateFormMosaic(t *testing.T) {
	server := apptest.NewServer(t)

	importSnow(t, server, "2025-02-01", createRaster(t, "11.3", "11.4", "800"), createRaster(t, "11.45", "11.55", "0"))

	depthsCm := getSnow(t, server).DepthCm
	assert.Equal(t, []*int{new(80), new(0)}, []*int{depthsCm[northWestIndex], depthsCm[northEastIndex]})
}

func TestRecentRasterOverridesModel(t *testing.T) {
	server, source := startServers(t)
	source.setResponder(respondWithSnow)

	importSnow(t, server, time.Now().Format(time.DateOnly), createRaster(t, "11.3", "11.4", "800"))

	assert.Equal(t, 256, getSnow(t, server).Size)
}

func TestModelOverridesOldRaster(t *testing.T) {
	server, source := startServers(t)
	source.setResponder(respondWithSnow)

	importSnow(t, server, "2025-02-01", createRaster(t, "11.3", "11.4", "800"))

	assert.Equal(t, 32, getSnow(t, server).Size)
}

func TestImportRequiresOptionsForMissingMetadata(t *testing.T) {
	paths := []string{createRaster(t, "11.3", "11.4", "800")}

	err := weather.ImportSnow(t.Context(), apptest.NewServer(t).DB, paths, weather.SnowImportOptions{}, io.Discard)

	assert.ErrorContains(t, err, "set --unit")
	assert.ErrorContains(t, err, "set --date")
}
