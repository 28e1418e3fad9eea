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
	"toposcope/server/internal/jobs"
	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/progress"
	"toposcope/server/internal/terrain"
)

// Importer stores elevation files.
type Importer struct {
	DB      *gorm.DB
	Objects *objectstore.Store
	// Queue reaches the workers, if any are running.
	Queue *jobs.Queue
	// Output receives progress.
	Output io.Writer
}

// ImportFiles merges the files at paths with the stored terrain, and refreshes the values that the
// catalogue derives from terrain, in one transaction. It reuses the tiles of an interrupted attempt.
func (i Importer) ImportFiles(ctx context.Context, paths []string, attribution string) error {
	directory, err := os.MkdirTemp("", "toposcope-terrain-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)
	sources, err := openSources(ctx, workDirectory(directory), paths, i.Output)
	if err != nil {
		return err
	}
	scheduler, err := i.newScheduler(workDirectory(directory), paths, sources)
	if err != nil {
		return err
	}
	attribution = cmp.Or(attribution, findAttribution(paths))
	err = dataset.RunImport(ctx, i.DB, func(tx *database.Tx) error {
		areas, err := terrain.ImportWithScheduler(ctx, tx, i.Objects, scheduler, sources, attribution, i.Output)
		if err != nil {
			return err
		}
		task := progress.Start(i.Output, "Updating summits", progress.UnknownTotal)
		if err := catalog.Refresh(ctx, tx, terrain.NewSampler(tx.DB, i.Objects), areas...); err != nil {
			return err
		}
		task.Finish()
		return nil
	})
	if err != nil {
		return err
	}
	return i.Objects.DeleteObjectsWithPrefix(ctx, checkpointPrefix)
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
