// Package photos imports the photos of summits with their credits.
package photos

import (
	"context"
	"fmt"
	"image"
	"io"
	"path/filepath"
	"time"

	"gorm.io/gorm"

	"toposcope/server/internal/csvtable"
	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/peaks"
	"toposcope/server/internal/progress"
)

const maxPhotosPerPeak = 12

var csvSchema = csvtable.Schema{Required: []string{"id", "file", "author", "license"}, Optional: []string{"url"}}

// Writer stores the photos of one import. They replace the earlier photos of the same summits.
type Writer struct {
	tx             *database.Tx
	objects        *objectstore.Store
	countsByPeakID map[string]int
}

// NewWriter returns a writer for the import that runs in tx.
func NewWriter(tx *database.Tx, objects *objectstore.Store) *Writer {
	return &Writer{tx: tx, objects: objects, countsByPeakID: map[string]int{}}
}

// AddPhoto resizes and stores source. It sets the Position and ImageID of photo.
func (w *Writer) AddPhoto(ctx context.Context, photo peaks.Photo, source image.Image) (err error) {
	photo.Position = w.countsByPeakID[photo.PeakID]
	if photo.Position == maxPhotosPerPeak {
		return fmt.Errorf("summit %q exceeds the limit of %d photos", photo.PeakID, maxPhotosPerPeak)
	}
	w.countsByPeakID[photo.PeakID]++
	if photo.ImageID, err = storeImage(ctx, w.objects, source); err != nil {
		return err
	}
	table := gorm.G[peaks.Photo](w.tx.DB)
	if _, err := table.Where("peak_id = ? AND position >= ?", photo.PeakID, photo.Position).Delete(ctx); err != nil {
		return fmt.Errorf("delete earlier photos of peak %q: %w", photo.PeakID, err)
	}
	if err := table.Create(ctx, &photo); err != nil {
		return fmt.Errorf("save photo of peak %q: %w", photo.PeakID, err)
	}
	return nil
}

// ImportCSV imports the images that the CSV files at paths list, in one transaction, and returns their count.
func ImportCSV(ctx context.Context, db *gorm.DB, objects *objectstore.Store, paths []string, output io.Writer) (int, error) {
	task := progress.Start(output, "Importing photos", progress.UnknownTotal)
	photoCount := 0
	err := dataset.RunImport(ctx, db, func(tx *database.Tx) error {
		writer := NewWriter(tx, objects)
		for _, path := range paths {
			err := csvtable.ScanFiles([]string{path}, csvSchema, func(row csvtable.Row, _ time.Time) error {
				photoCount++
				task.Add(1)
				return writer.addRow(ctx, row, filepath.Dir(path))
			})
			if err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return 0, err
	}
	task.Finish()
	return photoCount, nil
}

func (w *Writer) addRow(ctx context.Context, row csvtable.Row, csvDirectory string) (err error) {
	photo := peaks.Photo{Author: row.Cells["author"], License: row.Cells["license"]}
	if photo.PeakID, err = peaks.NewStore(w.tx.DB).ResolveRow(ctx, csvSchema, row); err != nil {
		return err
	}
	if photo.SourceURL, err = peaks.ParseSourceURL(row.Cells["url"]); err != nil {
		return err
	}
	path := row.Cells["file"]
	if !filepath.IsAbs(path) {
		path = filepath.Join(csvDirectory, path)
	}
	source, err := readImage(path)
	if err != nil {
		return fmt.Errorf("file %q: %w", row.Cells["file"], err)
	}
	return w.AddPhoto(ctx, photo, source)
}
