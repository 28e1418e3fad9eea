package main

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/dataset"
)

var regionFileModifiedAt = time.Date(2026, time.June, 1, 0, 0, 0, 0, time.UTC)

func writeRegionFile(t *testing.T, directory, name string) string {
	path := filepath.Join(directory, name)
	require.NoError(t, os.WriteFile(path, nil, 0o600))
	require.NoError(t, os.Chtimes(path, regionFileModifiedAt, regionFileModifiedAt))
	return path
}

func TestFindRegionFilesClassifiesByExtension(t *testing.T) {
	directory := t.TempDir()
	expected := regionFiles{
		elevationPaths: []string{writeRegionFile(t, directory, "N47E011.hgt.zip"), writeRegionFile(t, directory, "model.TIF")},
		osmPaths:       []string{writeRegionFile(t, directory, "tyrol.osm.pbf")},
	}
	writeRegionFile(t, directory, "README.md")

	files, err := findRegionFiles(directory)

	require.NoError(t, err)
	assert.Equal(t, expected, files)
}

func TestFindRegionFilesRefusesADirectoryWithoutData(t *testing.T) {
	_, err := findRegionFiles(t.TempDir())

	assert.ErrorContains(t, err, "has no elevation or .osm.pbf file")
}

func TestSeparateImportedOmitsAnImportedFile(t *testing.T) {
	path := writeRegionFile(t, t.TempDir(), "model.tif")
	source := dataset.Source{Name: path, ImportedAt: regionFileModifiedAt.Add(time.Hour)}

	files, _ := regionFiles{elevationPaths: []string{path}}.separateImported([]dataset.Source{source})

	assert.Empty(t, files.elevationPaths)
}

func TestSeparateImportedKeepsAFileThatChangedAfterItsImport(t *testing.T) {
	path := writeRegionFile(t, t.TempDir(), "model.tif")
	source := dataset.Source{Name: path, ImportedAt: regionFileModifiedAt.Add(-time.Hour)}

	files, _ := regionFiles{elevationPaths: []string{path}}.separateImported([]dataset.Source{source})

	assert.Equal(t, []string{path}, files.elevationPaths)
}
