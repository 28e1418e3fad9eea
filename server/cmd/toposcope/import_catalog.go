package main

import (
	"context"
	"io"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"toposcope/server/internal/app"
	"toposcope/server/internal/areas"
	"toposcope/server/internal/articles"
	"toposcope/server/internal/geonames"
	"toposcope/server/internal/photos"
	"toposcope/server/internal/terrain"
	"toposcope/server/internal/wikidata"
)

func newImportGeoNamesCommand() *cobra.Command {
	return newImportKindCommand("geonames", "Import summits from GeoNames dumps",
		func(command *cobra.Command, storage app.Storage, paths []string) error {
			sampler := terrain.NewSampler(storage.DB, storage.Objects)
			result, err := geonames.ImportFiles(command.Context(), storage.DB, sampler, paths, command.ErrOrStderr())
			if err != nil {
				return err
			}
			command.PrintErrf("Summits imported: %d, of which merged with OSM summits: %d\n", result.SummitCount, result.MergedCount)
			return nil
		})
}

func newImportWikidataCommand() *cobra.Command {
	return newImportKindCommand("wikidata", "Import prominence, ranges and names from Wikidata JSON",
		func(command *cobra.Command, storage app.Storage, paths []string) error {
			result, err := wikidata.ImportFiles(command.Context(), storage.DB, paths, command.ErrOrStderr())
			if err != nil {
				return err
			}
			command.PrintErrf("Items imported: %d, summits matched: %d\n", result.ItemCount, result.PeakCount)
			return nil
		})
}

func newImportArticlesCommand() *cobra.Command {
	return newImportKindCommand("articles", "Import article extracts from Wikipedia HTML dumps or CSV files",
		func(command *cobra.Command, storage app.Storage, paths []string) error {
			result, err := articles.ImportFiles(command.Context(), storage.DB, paths, command.ErrOrStderr())
			if err != nil {
				return err
			}
			command.PrintErrf("Articles read: %d, extracts stored for summits: %d\n", result.ArticleCount, result.ExtractCount)
			return nil
		})
}

func newImportPhotosCommand() *cobra.Command {
	return newImportKindCommand("photos", "Import the summit photos that CSV files list",
		func(command *cobra.Command, storage app.Storage, paths []string) error {
			photoCount, err := photos.ImportCSV(command.Context(), storage.DB, storage.Objects, paths, command.ErrOrStderr())
			if err != nil {
				return err
			}
			command.PrintErrf("Photos imported: %d\n", photoCount)
			return nil
		})
}

func newImportRangesCommand() *cobra.Command {
	return newImportAreasCommand("ranges", "Import mountain range polygons from GeoJSON", areas.Range.ImportFiles)
}

func newImportCountriesCommand() *cobra.Command {
	return newImportAreasCommand("countries", "Import country polygons from GeoJSON", areas.Country.ImportFiles)
}

func newImportOceansCommand() *cobra.Command {
	return newImportAreasCommand("oceans", "Import sea polygons from GeoJSON", areas.ImportOceans)
}

type importAreasFunc func(ctx context.Context, db *gorm.DB, paths []string, attribution string, output io.Writer) (int, error)

func newImportAreasCommand(name, summary string, importAreas importAreasFunc) *cobra.Command {
	var attribution string
	command := newImportKindCommand(name, summary, func(command *cobra.Command, storage app.Storage, paths []string) error {
		areaCount, err := importAreas(command.Context(), storage.DB, paths, attribution, command.ErrOrStderr())
		if err != nil {
			return err
		}
		command.PrintErrf("Polygons imported: %d\n", areaCount)
		return nil
	})
	command.Flags().StringVar(&attribution, "attribution", "", "credit that the app shows")
	return command
}
