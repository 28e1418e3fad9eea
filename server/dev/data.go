package main

import (
	"context"
	"errors"
	"fmt"
	"image"
	"io"
	"slices"

	"toposcope/server/internal/app"
	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/terrain"
)

// loadData imports regionDirectory if it is set, and otherwise the sample into an empty database.
func loadData(ctx context.Context, storage app.Storage, regionDirectory string, output io.Writer) error {
	if err := resetImportsIfObjectsAreMissing(ctx, storage, output); err != nil {
		return err
	}
	sources, err := dataset.ListSources(ctx, storage.DB)
	if err != nil {
		return err
	}
	if regionDirectory != "" {
		return loadRegion(ctx, storage, regionDirectory, sources, output)
	}
	if isSampleRequired(sources) {
		return loadSample(ctx, storage, output)
	}
	return nil
}

// resetImportsIfObjectsAreMissing handles a database that outlived its DEV_DATA_DIRECTORY, as in a
// new clone.
func resetImportsIfObjectsAreMissing(ctx context.Context, storage app.Storage, output io.Writer) error {
	_, err := terrain.NewSampler(storage.DB, storage.Objects).ReadWindow(ctx, 0, image.Rect(0, 0, 1, 1))
	if !errors.Is(err, objectstore.ErrNotFound) {
		return err
	}
	fmt.Fprintln(output, "DEV_DATA_DIRECTORY lacks the terrain tiles of this database, so the data is loaded again.")
	return storage.DB.WithContext(ctx).Exec("TRUNCATE terrain_tiles, data_sources").Error
}

func loadRegion(ctx context.Context, storage app.Storage, directory string, sources []dataset.Source, output io.Writer) error {
	files, err := findRegionFiles(directory)
	if err != nil {
		return fmt.Errorf("read REGION_DIRECTORY: %w", err)
	}
	newFiles, importedSources := files.separateImported(sources)
	// The first view lies in the latest source, so recording these again starts the app in the region.
	err = database.RunInTransaction(ctx, storage.DB, func(tx *database.Tx) error {
		for _, source := range slices.Backward(importedSources) {
			if err := dataset.RecordSource(ctx, tx, source); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return err
	}
	return importRegion(ctx, storage, newFiles, output)
}
