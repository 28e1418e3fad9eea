package main

import (
	"context"
	"io"

	"toposcope/server/internal/app"
)

// loadSample generates the sample island and stores it.
func loadSample(context.Context, app.Storage, io.Writer) error {
	return nil
}
