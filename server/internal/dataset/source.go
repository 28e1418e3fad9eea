package dataset

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"toposcope/server/internal/database"
	"toposcope/server/internal/geo"
)

// Source is an imported file or generated data set.
type Source struct {
	// Kind is the KIND of `toposcope import`.
	Kind string `gorm:"primaryKey"`
	// Name is the file path as the importer received it, or the name of generated data.
	Name string `gorm:"primaryKey"`
	// Attribution is the credit that the app shows, or empty.
	Attribution string
	// Bounds is nil for a source without geometry.
	Bounds *geo.BBox `gorm:"serializer:json"`
	// ImportedAt is set by RecordSource.
	ImportedAt time.Time
}

// TableName implements GORM's Tabler.
func (Source) TableName() string {
	return "data_sources"
}

// RecordSource stores source, replacing an earlier one of the same kind and name.
func RecordSource(ctx context.Context, tx *database.Tx, source Source) error {
	source.ImportedAt = time.Now()
	if err := gorm.G[Source](tx.DB, clause.OnConflict{UpdateAll: true}).Create(ctx, &source); err != nil {
		return fmt.Errorf("record %s source %q: %w", source.Kind, source.Name, err)
	}
	return nil
}

// ListSources returns every source, the latest first.
func ListSources(ctx context.Context, db *gorm.DB) ([]Source, error) {
	sources, err := gorm.G[Source](db).Order("imported_at DESC").Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list sources: %w", err)
	}
	return sources, nil
}

// ListAttributions returns the distinct credits of all sources, sorted. The result is never nil.
func ListAttributions(ctx context.Context, db *gorm.DB) ([]string, error) {
	attributions := []string{}
	err := db.WithContext(ctx).Model(&Source{}).Where("attribution <> ''").
		Distinct().Order("attribution").Pluck("attribution", &attributions).Error
	if err != nil {
		return nil, fmt.Errorf("list attributions: %w", err)
	}
	return attributions, nil
}
