package main

import (
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"toposcope/server/internal/dataset"
)

var elevationExtensions = []string{".tif", ".tiff", ".hgt", ".zip", ".gz", ".vrt", ".asc", ".img", ".dem", ".dt1", ".dt2"}

// regionFiles holds absolute paths.
type regionFiles struct {
	elevationPaths []string
	osmPaths       []string
}

func findRegionFiles(directory string) (regionFiles, error) {
	directory, err := filepath.Abs(directory)
	if err != nil {
		return regionFiles{}, err
	}
	entries, err := os.ReadDir(directory)
	if err != nil {
		return regionFiles{}, err
	}
	var files regionFiles
	for _, entry := range entries {
		path := filepath.Join(directory, entry.Name())
		switch extension := strings.ToLower(filepath.Ext(path)); {
		case extension == ".pbf":
			files.osmPaths = append(files.osmPaths, path)
		case slices.Contains(elevationExtensions, extension):
			files.elevationPaths = append(files.elevationPaths, path)
		}
	}
	if len(files.elevationPaths)+len(files.osmPaths) == 0 {
		return regionFiles{}, fmt.Errorf("%s has no elevation or .osm.pbf file", directory)
	}
	return files, nil
}

// separateImported returns the files that are new or changed, and the sources of the others.
func (f regionFiles) separateImported(sources []dataset.Source) (regionFiles, []dataset.Source) {
	paths := slices.Concat(f.elevationPaths, f.osmPaths)
	imported := slices.DeleteFunc(slices.Clone(sources), func(source dataset.Source) bool {
		info, err := os.Stat(source.Name)
		return !slices.Contains(paths, source.Name) || err != nil || info.ModTime().After(source.ImportedAt)
	})
	isImported := func(path string) bool {
		return slices.ContainsFunc(imported, func(source dataset.Source) bool { return source.Name == path })
	}
	return regionFiles{
		elevationPaths: slices.DeleteFunc(slices.Clone(f.elevationPaths), isImported),
		osmPaths:       slices.DeleteFunc(slices.Clone(f.osmPaths), isImported),
	}, imported
}
