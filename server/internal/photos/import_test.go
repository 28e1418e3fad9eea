package photos_test

import (
	"image"
	"image/jpeg"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/internal/photos"
	"toposcope/server/internal/sourcefile/sourcefiletest"
)

// rotatedSegment is an EXIF segment with orientation 6: a quarter turn clockwise.
const rotatedSegment = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"

func writeJPEG(t *testing.T, width, height int, exifSegment string) string {
	t.Helper()
	var content strings.Builder
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return sourcefiletest.WriteFile(t, "photo.jpg", content.String()[:2]+exifSegment+content.String()[2:])
}

func TestImportCSV(t *testing.T) {
	server := apptest.NewServer(t)
	osmtest.Import(t, server.DB, osmtest.NewPeak(1, "Habicht", 47, 11, 3277))
	smallPath := writeJPEG(t, 30, 20, "")
	importRows := func(rows ...string) error {
		path := sourcefiletest.WriteFile(t, "photos.csv", append([]string{"id,file,author,license,url"}, rows...)...)
		_, err := photos.ImportCSV(t.Context(), server.DB, server.Objects, []string{path}, io.Discard)
		return err
	}
	listPhotos := func(t *testing.T) []openapi.Photo {
		return apptest.DecodeJSON[openapi.Peak](t, server.Get("/peaks/osm-node-1"), http.StatusOK).Photos
	}
	getServedSize := func(t *testing.T) image.Point {
		config, err := jpeg.DecodeConfig(server.Get(listPhotos(t)[0].URL).Body)
		require.NoError(t, err)
		return image.Pt(config.Width, config.Height)
	}

	t.Run("stores the credit", func(t *testing.T) {
		require.NoError(t, importRows("osm-node-1,"+smallPath+",Anna,CC BY 4.0,https://example.org/1"))

		photo := listPhotos(t)[0]
		assert.Equal(t, openapi.Photo{URL: photo.URL, Author: "Anna", License: "CC BY 4.0", SourceURL: new("https://example.org/1")}, photo)
	})
	t.Run("reduces a large image", func(t *testing.T) {
		require.NoError(t, importRows("osm-node-1,"+writeJPEG(t, 3200, 40, "")+",Anna,CC0"))

		assert.Equal(t, image.Pt(1600, 20), getServedSize(t))
	})
	t.Run("applies the EXIF orientation", func(t *testing.T) {
		require.NoError(t, importRows("osm-node-1,"+writeJPEG(t, 30, 20, rotatedSegment)+",Anna,CC0"))

		assert.Equal(t, image.Pt(20, 30), getServedSize(t))
	})
	t.Run("replaces the earlier photos of a summit", func(t *testing.T) {
		require.NoError(t, importRows("osm-node-1,"+smallPath+",Anna,CC0", "osm-node-1,"+smallPath+",Ben,CC0"))

		require.NoError(t, importRows("osm-node-1,"+smallPath+",Ben,CC0"))

		assert.Len(t, listPhotos(t), 1)
	})
	t.Run("names an invalid row and keeps the earlier photos", func(t *testing.T) {
		require.NoError(t, importRows("osm-node-1,"+smallPath+",Anna,CC0"))

		for row, expectedError := range map[string]string{
			"osm-node-1,missing.jpg,Ben,CC0":           `row 3: file "missing.jpg": no such file`,
			"osm-node-1,photos.csv,Ben,CC0":            `row 3: file "photos.csv": not a JPEG, PNG or WebP image`,
			"osm-node-1,photo.jpg,,CC0":                "row 3: column author is empty",
			"osm-node-1,photo.jpg,Ben,CC0,javascript:": `row 3: url "javascript:" is not an http or https address`,
		} {
			require.ErrorContains(t, importRows("osm-node-1,"+smallPath+",Ben,CC0", row), expectedError)
			assert.Equal(t, "Anna", listPhotos(t)[0].Author)
		}
	})
	t.Run("serves 404 for an unknown photo", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, server.Get("/photos/0123").Code)
	})
}
