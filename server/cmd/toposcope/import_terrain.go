package main

import (
	"github.com/spf13/cobra"

	"toposcope/server/internal/app"
	"toposcope/server/internal/terrain"
	"toposcope/server/internal/terrain/demfile"
)

func newImportTerrainCommand() *cobra.Command {
	var attribution string
	command := newImportKindCommand(terrain.SourceKind, "Import elevation models that GDAL reads, such as GeoTIFF or zipped HGT",
		func(command *cobra.Command, storage app.Storage, paths []string) error {
			return demfile.Import(command.Context(), storage.DB, storage.Objects, paths, attribution, command.ErrOrStderr())
		})
	command.Flags().StringVar(&attribution, "attribution", "", `credit that the app shows, such as "AW3D30 © JAXA"`)
	return command
}
