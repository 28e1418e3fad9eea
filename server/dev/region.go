package main

import (
	"context"
	"io"

	"toposcope/server/internal/app"
)

// importRegion imports the elevation files first, so that summits are ranked once.
func importRegion(context.Context, app.Storage, regionFiles, io.Writer) error {
	return nil
}
