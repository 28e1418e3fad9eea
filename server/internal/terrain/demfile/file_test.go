package demfile

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func assertRefused(t *testing.T, path, expectedCause string) {
	t.Helper()
	_, err := openTestSources(t, path)
	assert.ErrorContains(t, err, "read elevation file "+path)
	assert.ErrorContains(t, err, expectedCause)
}

func TestOpenSourcesRefusesAFileThatIsNoRaster(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		content       []byte
		expectedCause string
	}{
		"empty.tif":   {nil, "file is empty"},
		"text.tif":    {[]byte("plain text"), "not recognized as"},
		"corrupt.zip": {[]byte("plain text"), "not a valid zip file"},
		"feed.zip":    {buildArchive(t, "stops.txt", nil), "the archive has no entry ending in .hgt"},
	} {
		t.Run(name, func(t *testing.T) {
			assertRefused(t, writeFile(t, name, testCase.content), testCase.expectedCause)
		})
	}
}

func TestOpenSourcesRefusesARasterThatIsNoElevationModel(t *testing.T) {
	t.Parallel()
	for expectedCause, options := range map[string]string{
		"it has 3 bands":                   westGeoreference + " -ot Byte -b 1 -b 1 -b 1",
		"it is an 8-bit picture":           westGeoreference + " -ot Byte",
		"it has no georeference":           "",
		"no valid pixels":                  westGeoreference + " -a_nodata 100",
		"its elevations have no unit":      "-a_srs EPSG:2232",
		"is not a position on Earth":       "-a_srs EPSG:4326 -a_ullr 499000 5201000 501000 5199000",
		"its highest elevation is 30000 m": westGeoreference + " -a_scale 300",
	} {
		t.Run(expectedCause, func(t *testing.T) {
			t.Parallel()
			assertRefused(t, writeGeoTIFF(t, options, newConstantCells(100)), expectedCause)
		})
	}
}

func TestOpenSourcesRefusesATruncatedFile(t *testing.T) {
	t.Parallel()
	path := writeGeoTIFF(t, westGeoreference, getPlaneCell)
	require.NoError(t, os.Truncate(path, 3000))

	assertRefused(t, path, "Read error")
}

func TestOpenSourcesRefusesAMissingFile(t *testing.T) {
	assertRefused(t, filepath.Join(t.TempDir(), "absent.tif"), "no such file")
}

func TestOpenSourcesNamesGDALWhenItIsNotInstalled(t *testing.T) {
	t.Setenv("PATH", t.TempDir())

	assertRefused(t, writeFile(t, "model.tif", []byte("content")), "GDAL is not installed")
}
