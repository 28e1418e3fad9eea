// Package sampleprofiles gives the sample island's summits ranges, articles and photos.
package sampleprofiles

import (
	"context"
	"fmt"
	"slices"

	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"toposcope/server/dev/sample"
	"toposcope/server/internal/areas"
	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/peaks"
	"toposcope/server/internal/photos"
)

const (
	// The most notable summits have photos, and the first of them has several.
	picturedSummitCount   = 8
	firstSummitPhotoCount = 3

	license = "CC0 1.0"
)

var photographers = []string{"Ladina Caviezel", "Matteo Sorel", "Ilse Brandauer", "Noé Perrin"}

// Load stores the profiles of the island's summits, which must be stored already.
func Load(ctx context.Context, db *gorm.DB, objects *objectstore.Store, island sample.Island) error {
	return dataset.RunImport(ctx, db, func(tx *database.Tx) error {
		ranges := island.GenerateRanges()
		if err := saveRanges(tx, ranges); err != nil {
			return fmt.Errorf("save ranges: %w", err)
		}
		summits, err := listNotableSummits(tx, ranges)
		if err != nil {
			return err
		}
		if err := saveArticles(ctx, tx, summits); err != nil {
			return err
		}
		return savePhotos(ctx, tx, objects, island, summits)
	})
}

func saveRanges(tx *database.Tx, ranges []areas.Area) error {
	return areas.ReplaceAreas(tx, areas.Range, sample.SourceName, func(addArea func(areas.Area) error) error {
		for _, area := range ranges {
			if err := addArea(area); err != nil {
				return err
			}
		}
		return nil
	})
}

func savePhotos(ctx context.Context, tx *database.Tx, objects *objectstore.Store, island sample.Island, summits []summit) error {
	subjects := slices.Concat(slices.Repeat(summits[:1], firstSummitPhotoCount), summits[1:picturedSummitCount])
	positions := make([]orb.Point, len(subjects))
	for index, subject := range subjects {
		positions[index] = orb.Point{subject.Lon, subject.Lat}
	}
	var storedPhotos []peaks.Photo
	for index, picture := range island.RenderPictures(positions) {
		imageID, err := photos.StoreImage(ctx, objects, picture)
		if err != nil {
			return err
		}
		author := photographers[index%len(photographers)]
		storedPhotos = append(storedPhotos, peaks.Photo{PeakID: subjects[index].ID, ImageID: imageID, Author: author, License: license})
	}
	return photos.ReplacePhotos(ctx, tx, storedPhotos)
}
