package main

import (
	"github.com/spf13/cobra"

	"toposcope/server/internal/app"
	"toposcope/server/internal/jobs"
	"toposcope/server/internal/terrain"
	"toposcope/server/internal/terrain/demfile"
)

func newImportTerrainCommand() *cobra.Command {
	var attribution string
	command := newImportKindCommand(terrain.SourceKind, "Import elevation models that GDAL reads, such as GeoTIFF or zipped HGT",
		func(command *cobra.Command, storage app.Storage, paths []string) error {
			importer := demfile.Importer{
				DB: storage.DB, Objects: storage.Objects, Queue: jobs.NewQueue(storage.Redis), Output: command.ErrOrStderr(),
			}
			return importer.ImportFiles(command.Context(), paths, attribution)
		})
	command.Flags().StringVar(&attribution, "attribution", "", `credit that the app shows, such as "AW3D30 © JAXA"`)
	return command
}
