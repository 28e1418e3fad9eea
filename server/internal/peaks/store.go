// Package peaks reads the summit catalogue.
package peaks

import (
	"context"
	"errors"
	"fmt"
	"math"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"toposcope/server/internal/geo"
)

// ErrNotFound reports that no summit has the requested ID.
var ErrNotFound = errors.New("peak not found")

// importanceThresholds holds the predicates of the partial spatial indexes, and 0 for the full one.
var importanceThresholds = []float64{0.88, 0.82, 0.76, 0.70, 0.64, 0}

// Peak is a row of the table peaks.
type Peak struct {
	ID                  string
	Name                string
	Lat                 float64
	Lon                 float64
	ElevationM          *float64
	ProminenceM         *float64
	ComputedProminenceM *float64
	Importance          float64
	RangeName           *string
	ProtectedArea       *string
	CountryCode         *string
}

// Store reads summits.
type Store struct {
	db *gorm.DB
}

// NewStore returns a store on db.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db.Session(&gorm.Session{QueryFields: true})}
}

// GetPeak returns the summit with the given ID, or ErrNotFound. The ID of a merged duplicate gives
// the summit that replaced it.
func (s *Store) GetPeak(ctx context.Context, peakID string) (Peak, error) {
	peak, err := gorm.G[Peak](s.db).Where("id = resolve_peak_id(?)", peakID).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Peak{}, ErrNotFound
	}
	if err != nil {
		return Peak{}, fmt.Errorf("get peak %q: %w", peakID, err)
	}
	return peak, nil
}

// ListPeaks returns the limit most important summits in box. It reads the bands between the
// thresholds downward, so a large box never sorts all of its summits.
func (s *Store) ListPeaks(ctx context.Context, box geo.BBox, limit int) ([]Peak, error) {
	var peaks []Peak
	upperBound := math.Inf(1)
	for _, threshold := range importanceThresholds {
		// The planner selects a partial index only for a literal threshold.
		isInBand := fmt.Sprintf("importance >= %g AND importance < ?", threshold)
		band, err := gorm.G[Peak](s.db).Where(isInBand, upperBound).Where("(?)", buildBoxCondition(box)).
			Order("importance DESC, id").Limit(limit - len(peaks)).Find(ctx)
		if err != nil {
			return nil, fmt.Errorf("list peaks in %v: %w", box, err)
		}
		peaks, upperBound = append(peaks, band...), threshold
		if len(peaks) == limit {
			break
		}
	}
	return peaks, nil
}

func buildBoxCondition(box geo.BBox) clause.Expression {
	var conditions []clause.Expression
	for _, bounds := range box.SplitAtAntimeridian() {
		conditions = append(conditions, gorm.Expr("geom && ST_MakeEnvelope(?, ?, ?, ?, 4326)",
			bounds.Left(), bounds.Bottom(), bounds.Right(), bounds.Top()))
	}
	return clause.Or(conditions...)
}
