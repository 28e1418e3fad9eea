package main

import (
	"context"
	"io"

	"toposcope/server/internal/app"
	"toposcope/server/internal/jobs"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/terrain"
	"toposcope/server/internal/terrain/demfile"
)

// importRegion imports the elevation files first, so that summits are ranked once.
func importRegion(ctx context.Context, storage app.Storage, files regionFiles, output io.Writer) error {
	if len(files.elevationPaths) > 0 {
		importer := demfile.Importer{DB: storage.DB, Objects: storage.Objects, Queue: jobs.NewQueue(storage.Redis), Output: output}
		if err := importer.ImportFiles(ctx, files.elevationPaths, ""); err != nil {
			return err
		}
	}
	importer := osm.Importer{DB: storage.DB, Terrain: terrain.NewSampler(storage.DB, storage.Objects), Output: output}
	return importer.ImportFiles(ctx, files.osmPaths)
}
