package main

import (
	"github.com/spf13/cobra"

	"toposcope/server/internal/app"
	"toposcope/server/internal/weather"
)

func newImportSnowCommand() *cobra.Command {
	var options weather.SnowImportOptions
	command := newImportKindCommand("snow", "Import snow depth from rasters that GDAL reads",
		func(command *cobra.Command, storage app.Storage, paths []string) error {
			return weather.ImportSnow(command.Context(), storage.DB, paths, options, command.ErrOrStderr())
		})
	command.Flags().StringVar(&options.Date, "date", "", "date of the measurement as YYYY-MM-DD (default: the NetCDF time)")
	command.Flags().StringVar(&options.Unit, "unit", "", "m, cm or mm (default: the band's unit)")
	command.Flags().StringVar(&options.Attribution, "attribution", "", "credit that the app shows")
	return command
}
