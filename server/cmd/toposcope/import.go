package main

import (
	"fmt"
	"os"

	"github.com/spf13/cobra"

	"toposcope/server/internal/app"
	"toposcope/server/internal/config"
	"toposcope/server/internal/sourcefile"
)

func newImportCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "import KIND FILE...",
		Short: "Import data files",
		Long:  "Import data files. Imports are repeatable, and a failed import leaves the previous data served.",
		// Without these two, cobra exits with status 0 for an unknown KIND.
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	command.AddCommand(
		newImportOSMCommand(),
		newImportTerrainCommand(),
		newImportGeoNamesCommand(),
		newImportWikidataCommand(),
		newImportArticlesCommand(),
		newImportPhotosCommand(),
		newImportRangesCommand(),
		newImportCountriesCommand(),
		newImportOceansCommand(),
		newImportGTFSCommand(),
		newImportHutsCommand(),
		newImportTimetablesCommand(),
		newImportSnowCommand(),
	)
	return command
}

// importFunc imports the files at paths and writes its progress to command.ErrOrStderr().
type importFunc func(command *cobra.Command, storage app.Storage, paths []string) error

// newImportKindCommand returns the command `import KIND FILE...`.
func newImportKindCommand(kind, summary string, importFiles importFunc) *cobra.Command {
	return &cobra.Command{
		Use:   kind + " FILE...",
		Short: summary,
		Args:  cobra.MinimumNArgs(1),
		RunE: func(command *cobra.Command, paths []string) error {
			if err := checkFiles(paths); err != nil {
				return err
			}
			settings, err := config.Parse[config.Storage](os.Environ())
			if err != nil {
				return err
			}
			return runWithStorage(command.Context(), settings, func(storage app.Storage) error {
				return importFiles(command, storage, paths)
			})
		},
	}
}

// checkFiles reports a missing or empty file before the files that precede it are imported.
func checkFiles(paths []string) error {
	for _, path := range paths {
		if _, err := sourcefile.ResolvePath(path); err != nil {
			return fmt.Errorf("%s: %w", path, err)
		}
	}
	return nil
}
