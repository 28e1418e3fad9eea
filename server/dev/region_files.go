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

// findNewRegionFiles lists the files in directory that are not among sources, or changed since.
func findNewRegionFiles(directory string, sources []dataset.Source) (regionFiles, error) {
	files, err := findRegionFiles(directory)
	if err != nil {
		return regionFiles{}, fmt.Errorf("read REGION_DIRECTORY: %w", err)
	}
	isImported := func(path string) bool {
		info, err := os.Stat(path)
		return err == nil && slices.ContainsFunc(sources, func(source dataset.Source) bool {
			return source.Name == path && source.ImportedAt.After(info.ModTime())
		})
	}
	return regionFiles{
		elevationPaths: slices.DeleteFunc(files.elevationPaths, isImported),
		osmPaths:       slices.DeleteFunc(files.osmPaths, isImported),
	}, nil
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
