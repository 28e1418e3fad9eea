// Package demfile imports digital elevation model files, which it reads with GDAL's programs.
package demfile

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"os"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"toposcope/server/internal/catalog"
	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/progress"
	"toposcope/server/internal/terrain"
)

// Import merges the files at paths with the stored terrain, and refreshes the values that the
// catalogue derives from terrain, in one transaction.
func Import(ctx context.Context, db *gorm.DB, objects *objectstore.Store, paths []string, attribution string, output io.Writer) error {
	directory, err := os.MkdirTemp("", "toposcope-terrain-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)
	sources, err := openSources(ctx, workDirectory(directory), paths, output)
	if err != nil {
		return err
	}
	return dataset.RunImport(ctx, db, func(tx *database.Tx) error {
		areas, err := terrain.Import(ctx, tx, objects, sources, cmp.Or(attribution, findAttribution(paths)), output)
		if err != nil {
			return err
		}
		sampler := terrain.NewSampler(tx.DB, objects)
		task := progress.Start(output, "Updating summits", len(areas))
		for _, bounds := range areas {
			if err := catalog.Refresh(ctx, tx, sampler, bounds); err != nil {
				return err
			}
			task.Add(1)
		}
		task.Finish()
		return nil
	})
}

func openSources(ctx context.Context, directory workDirectory, paths []string, output io.Writer) ([]terrain.Source, error) {
	files, err := openFiles(ctx, directory, paths, output)
	if err != nil {
		return nil, err
	}
	var sources []terrain.Source
	for _, group := range groupByGrid(files) {
		source, err := buildMosaic(ctx, directory, group)
		if err != nil {
			return nil, fmt.Errorf("join %s with the files on its grid: %w", group[0].footprint.Name, err)
		}
		sources = append(sources, source)
	}
	return sources, nil
}

func openFiles(ctx context.Context, directory workDirectory, paths []string, output io.Writer) ([]rasterFile, error) {
	task := progress.Start(output, "Checking elevation files", len(paths))
	filesByPath := make([][]rasterFile, len(paths))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, path := range paths {
		group.Go(func() (err error) {
			if filesByPath[index], err = openFile(ctx, directory, path); err != nil {
				return fmt.Errorf("read elevation file %s: %w", path, err)
			}
			task.Add(1)
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	task.Finish()
	return slices.Concat(filesByPath...), nil
}

// openFile returns several rasters for an archive that holds several.
func openFile(ctx context.Context, directory workDirectory, path string) ([]rasterFile, error) {
	rasterPaths, err := listRasterPaths(path)
	if err != nil {
		return nil, err
	}
	files := make([]rasterFile, len(rasterPaths))
	for index, rasterPath := range rasterPaths {
		if files[index], err = openRasterFile(ctx, directory, path, rasterPath); err != nil {
			return nil, err
		}
	}
	return files, nil
}
