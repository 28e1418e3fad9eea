package main

import (
	"context"
	"io"

	"toposcope/server/internal/app"
	"toposcope/server/internal/dataset"
)

// loadData imports regionDirectory if it is set, and otherwise the sample into an empty database.
func loadData(ctx context.Context, storage app.Storage, regionDirectory string, output io.Writer) error {
	sources, err := dataset.ListSources(ctx, storage.DB)
	if err != nil {
		return err
	}
	if regionDirectory != "" {
		files, err := findNewRegionFiles(regionDirectory, sources)
		if err != nil {
			return err
		}
		return importRegion(ctx, storage, files, output)
	}
	if len(sources) > 0 {
		return nil
	}
	return loadSample(ctx, storage, output)
}
