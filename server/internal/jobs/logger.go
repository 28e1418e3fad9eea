package jobs

import (
	"fmt"
	"log/slog"
	"os"
)

// slogAdapter implements asynq.Logger, so that asynq's lines have the format of all others.
type slogAdapter struct{}

func (slogAdapter) Debug(values ...any) { slog.Debug(fmt.Sprint(values...)) }
func (slogAdapter) Info(values ...any)  { slog.Info(fmt.Sprint(values...)) }
func (slogAdapter) Warn(values ...any)  { slog.Warn(fmt.Sprint(values...)) }
func (slogAdapter) Error(values ...any) { slog.Error(fmt.Sprint(values...)) }

func (a slogAdapter) Fatal(values ...any) {
	a.Error(values...)
	os.Exit(1)
}
