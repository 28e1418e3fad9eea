// Package photos imports the photos of summits with their credits.
package photos

import (
	"context"
	"fmt"
	"io"
	"path/filepath"
	"runtime"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"toposcope/server/internal/csvtable"
	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/peaks"
	"toposcope/server/internal/progress"
)

const (
	maxPhotosPerPeak = 12
	// maxConcurrentImageCount limits memory use. A decoded image takes up to 400 MB.
	maxConcurrentImageCount = 4
)

var csvSchema = csvtable.Schema{Required: []string{"id", "file", "author", "license"}, Optional: []string{"url"}}

// listedPhoto is a valid row of a CSV file.
type listedPhoto struct {
	peaks.Photo
	row csvtable.Row
}

// ReplacePhotos replaces the photos of the summits that photos name, and numbers them in that order.
func ReplacePhotos(ctx context.Context, tx *database.Tx, photos []peaks.Photo) error {
	table := gorm.G[peaks.Photo](tx.DB)
	countsByPeakID := map[string]int{}
	for _, photo := range photos {
		photo.Position = countsByPeakID[photo.PeakID]
		countsByPeakID[photo.PeakID]++
		if _, err := table.Where("peak_id = ? AND position >= ?", photo.PeakID, photo.Position).Delete(ctx); err != nil {
			return fmt.Errorf("delete earlier photos of peak %q: %w", photo.PeakID, err)
		}
		if err := table.Create(ctx, &photo); err != nil {
			return fmt.Errorf("save photo of peak %q: %w", photo.PeakID, err)
		}
	}
	return nil
}

// ImportCSV imports the images that the CSV files at paths list, in one transaction, and returns their count.
func ImportCSV(ctx context.Context, db *gorm.DB, objects *objectstore.Store, paths []string, output io.Writer) (int, error) {
	var listedPhotos []listedPhoto
	countsByPeakID := map[string]int{}
	err := csvtable.ScanFiles(paths, csvSchema, func(row csvtable.Row) error {
		photo, err := parsePhoto(ctx, db, row)
		if err != nil {
			return err
		}
		if countsByPeakID[photo.PeakID]++; countsByPeakID[photo.PeakID] > maxPhotosPerPeak {
			return fmt.Errorf("summit %q exceeds the limit of %d photos", photo.PeakID, maxPhotosPerPeak)
		}
		listedPhotos = append(listedPhotos, listedPhoto{photo, row})
		return nil
	})
	if err != nil {
		return 0, err
	}
	photos, err := storeListedImages(ctx, objects, listedPhotos, output)
	if err != nil {
		return 0, err
	}
	return len(photos), dataset.RunImport(ctx, db, func(tx *database.Tx) error { return ReplacePhotos(ctx, tx, photos) })
}

func parsePhoto(ctx context.Context, db *gorm.DB, row csvtable.Row) (photo peaks.Photo, err error) {
	photo = peaks.Photo{Author: row.Cells["author"], License: row.Cells["license"]}
	if photo.PeakID, err = peaks.NewStore(db).ResolveRow(ctx, csvSchema, row); err != nil {
		return peaks.Photo{}, err
	}
	photo.SourceURL, err = peaks.ParseSourceURL(row.Cells["url"])
	return photo, err
}

// storeListedImages returns the photos with their ImageID.
func storeListedImages(ctx context.Context, objects *objectstore.Store, listedPhotos []listedPhoto, output io.Writer) ([]peaks.Photo, error) {
	task := progress.Start(output, "Importing photos", len(listedPhotos))
	photos := make([]peaks.Photo, len(listedPhotos))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(min(runtime.GOMAXPROCS(0), maxConcurrentImageCount))
	for index, listed := range listedPhotos {
		group.Go(func() (err error) {
			if ctx.Err() != nil {
				return ctx.Err()
			}
			photos[index] = listed.Photo
			if photos[index].ImageID, err = storeListedImage(ctx, objects, listed.row); err != nil {
				return fmt.Errorf("%s: row %d: file %q: %w", listed.row.FilePath, listed.row.Number, listed.row.Cells["file"], err)
			}
			task.Add(1)
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	task.Finish()
	return photos, nil
}

func storeListedImage(ctx context.Context, objects *objectstore.Store, row csvtable.Row) (imageID string, err error) {
	path := row.Cells["file"]
	if !filepath.IsAbs(path) {
		path = filepath.Join(filepath.Dir(row.FilePath), path)
	}
	source, err := readImage(path)
	if err != nil {
		return "", err
	}
	return StoreImage(ctx, objects, source)
}
