package main

import (
	"github.com/spf13/cobra"

	"toposcope/server/internal/app"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/terrain"
)

func newImportOSMCommand() *cobra.Command {
	return newImportKindCommand("osm", "Import OpenStreetMap PBF files (needs osmium)",
		func(command *cobra.Command, storage app.Storage, paths []string) error {
			importer := osm.Importer{
				DB:      storage.DB,
				Terrain: terrain.NewSampler(storage.DB, storage.Objects),
				Output:  command.ErrOrStderr(),
			}
			return importer.ImportFiles(command.Context(), paths)
		})
}
