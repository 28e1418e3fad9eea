package main

import (
	"github.com/spf13/cobra"

	"toposcope/server/internal/app"
	"toposcope/server/internal/cablecars"
	"toposcope/server/internal/huts"
	"toposcope/server/internal/terrain"
)

func newImportHutsCommand() *cobra.Command {
	return newImportKindCommand("huts", "Import hut status, seasons and dining hours from CSV files",
		func(command *cobra.Command, storage app.Storage, paths []string) error {
			hutCount, err := huts.ImportCSV(command.Context(), storage.DB, paths)
			if err != nil {
				return err
			}
			command.PrintErrf("Huts imported: %d\n", hutCount)
			return nil
		})
}

func newImportTimetablesCommand() *cobra.Command {
	return newImportKindCommand("timetables", "Import lift timetables from CSV files",
		func(command *cobra.Command, storage app.Storage, paths []string) error {
			liftCount, err := cablecars.ImportCSV(command.Context(), storage.DB, paths)
			if err != nil {
				return err
			}
			command.PrintErrf("Timetables imported: %d\n", liftCount)
			return nil
		})
}

func newImportGTFSCommand() *cobra.Command {
	return newImportKindCommand("gtfs", "Import aerial lift and funicular timetables from GTFS ZIP files",
		func(command *cobra.Command, storage app.Storage, paths []string) error {
			sampler := terrain.NewSampler(storage.DB, storage.Objects)
			liftCount, err := cablecars.ImportGTFS(command.Context(), storage.DB, sampler, paths)
			if err != nil {
				return err
			}
			command.PrintErrf("Timetables imported: %d\n", liftCount)
			return nil
		})
}
