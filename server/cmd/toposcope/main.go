// Command toposcope serves the API, runs background jobs, migrates the database and imports data.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand().ExecuteContext(ctx); err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "toposcope",
		Short: "The Toposcope server. Settings come from environment variables.",
		// Arguments are valid at this point, so the usage text would not explain a later error.
		PersistentPreRun: func(command *cobra.Command, _ []string) { command.SilenceUsage = true },
	}
	command.AddCommand(newServeCommand(), newWorkerCommand(), newMigrateCommand(), newImportCommand(), newChallengeCommand())
	return command
}
