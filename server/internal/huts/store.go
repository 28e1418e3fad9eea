package huts

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"toposcope/server/internal/geo"
)

type hut struct {
	ID             string
	Name           string
	Lat            float64
	Lon            float64
	ElevationM     *float64
	OpeningHours   string
	KitchenHours   string
	Phone          string
	Website        string
	SourceEditedAt *time.Time
	// Report is the zero value when the operator has reported nothing.
	Report Report `gorm:"foreignKey:HutID"`
}

// getHut wraps gorm.ErrRecordNotFound for an unknown hutID.
func getHut(ctx context.Context, db *gorm.DB, hutID string) (hut, error) {
	record, err := gorm.G[hut](db).Preload("Report", nil).Where("id = ?", hutID).Take(ctx)
	if err != nil {
		return hut{}, fmt.Errorf("get hut %q: %w", hutID, err)
	}
	return record, nil
}

func listHuts(ctx context.Context, db *gorm.DB, box geo.BBox, limit int) ([]hut, error) {
	query := gorm.G[hut](db).Preload("Report", nil)
	for _, bound := range box.SplitAtAntimeridian() {
		query = query.Or("ST_Intersects(geom, ST_MakeEnvelope(?, ?, ?, ?, 4326))",
			bound.Left(), bound.Bottom(), bound.Right(), bound.Top())
	}
	records, err := query.Order("elevation_m DESC NULLS LAST, id").Limit(limit).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list huts in %v: %w", box, err)
	}
	return records, nil
}
