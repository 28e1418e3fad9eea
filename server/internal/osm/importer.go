package osm

import (
	"context"
	"errors"
	"fmt"
	"io"
	"iter"
	"os"
	"path/filepath"
	"strings"

	"gorm.io/gorm"

	"toposcope/server/internal/catalog"
	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/progress"
	"toposcope/server/internal/sourcefile"
)

const (
	sourceKind  = "osm"
	attribution = "© OpenStreetMap contributors"
)

// Importer stores OSM features.
type Importer struct {
	DB      *gorm.DB
	Terrain catalog.Terrain
	// Output receives progress and row counts.
	Output io.Writer
}

// ImportFiles imports PBF files, each in its own transaction, and stops at the first that fails.
func (i Importer) ImportFiles(ctx context.Context, paths []string) error {
	for _, path := range paths {
		if err := i.importFile(ctx, path); err != nil {
			return fmt.Errorf("import %s: %w", path, err)
		}
	}
	return nil
}

func (i Importer) importFile(ctx context.Context, path string) error {
	absolutePath, err := sourcefile.ResolvePath(path)
	if err != nil {
		return err
	}
	temporaryDirectory, err := os.MkdirTemp("", "toposcope-osm-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(temporaryDirectory)

	reader := &fileReader{path: absolutePath, temporaryDirectory: temporaryDirectory}
	source := dataset.Source{Name: absolutePath, Attribution: attribution}
	if err := i.ImportFeatures(ctx, source, reader.readFeatures(ctx)); err != nil {
		return err
	}
	fmt.Fprintf(i.Output, "Skipped as incomplete or invalid: %d areas, %d ways\n",
		max(0, reader.expectedPolygonCount-reader.assembledPolygonCount), reader.incompleteWayCount)
	return nil
}

// ImportFeatures stores features and refreshes the derived values around the changed ones,
// in one transaction. It sets the Kind and Bounds of source.
func (i Importer) ImportFeatures(ctx context.Context, source dataset.Source, features iter.Seq2[Feature, error]) error {
	task := progress.Start(i.Output, "Importing features of "+filepath.Base(source.Name), progress.UnknownTotal)
	var staged *staging
	err := dataset.RunImport(ctx, i.DB, func(tx *database.Tx) (err error) {
		if staged, err = storeFeatures(ctx, tx, features, task); err != nil {
			return err
		}
		extents, err := catalog.QuerySeparateBounds(tx, "SELECT geom FROM catalog_changes")
		if err != nil {
			return err
		}
		if err := catalog.Refresh(ctx, tx, i.Terrain, extents...); err != nil {
			return err
		}
		source.Kind, source.Bounds = sourceKind, new(geo.NewBBox(*staged.bounds))
		return dataset.RecordSource(ctx, tx, source)
	})
	if err != nil {
		return err
	}
	task.Finish()
	fmt.Fprintf(i.Output, "Rows read: %s\n", formatRowCounts(staged.rowCounts))
	return nil
}

func storeFeatures(ctx context.Context, tx *database.Tx, features iter.Seq2[Feature, error], task progress.Task) (*staging, error) {
	staged, err := createStaging(tx)
	if err != nil {
		return nil, err
	}
	for feature, err := range features {
		if err != nil {
			return nil, err
		}
		if err := staged.addFeature(ctx, feature); err != nil {
			return nil, err
		}
		task.Add(1)
	}
	if staged.bounds == nil {
		return nil, errors.New("no summits, huts, places, ways or areas found")
	}
	return staged, staged.mergeRows(ctx)
}

func formatRowCounts(rowCounts map[*table]int) string {
	var counts []string
	for _, table := range tables {
		if rowCount := rowCounts[table]; rowCount > 0 {
			counts = append(counts, fmt.Sprintf("%s %d", table.name, rowCount))
		}
	}
	return strings.Join(counts, ", ")
}
