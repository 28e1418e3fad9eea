package main

import (
	"context"
	"io"

	"toposcope/server/internal/app"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/terrain"
	"toposcope/server/internal/terrain/demfile"
)

// importRegion imports the elevation files first, so that summits are ranked once.
func importRegion(ctx context.Context, storage app.Storage, files regionFiles, output io.Writer) error {
	if len(files.elevationPaths) > 0 {
		if err := demfile.Import(ctx, storage.DB, storage.Objects, files.elevationPaths, "", output); err != nil {
			return err
		}
	}
	importer := osm.Importer{DB: storage.DB, Terrain: terrain.NewSampler(storage.DB, storage.Objects), Output: output}
	return importer.ImportFiles(ctx, files.osmPaths)
}
