package prominence

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"toposcope/server/internal/database"
	"toposcope/server/internal/geo"
)

// peak holds the columns of table peaks that the sweep reads, and its result.
type peak struct {
	ID         string
	Lat, Lon   float64
	ElevationM float64

	// prominenceM is nil for unknown. It is final once isResolved is true.
	prominenceM *float64
	isResolved  bool
}

func (p peak) getPoint() orb.Point {
	return orb.Point{p.Lon, p.Lat}
}

// listPeaks returns the peaks on imported terrain within bounds, which can extend beyond ±180°.
func listPeaks(ctx context.Context, tx *database.Tx, bounds orb.Bound) ([]*peak, error) {
	var peaks []*peak
	for _, part := range geo.NewBBox(bounds).SplitAtAntimeridian() {
		rows, err := gorm.G[*peak](tx.DB).Select("id, lat, lon, elevation_m").
			Where("geom && ST_MakeEnvelope(?, ?, ?, ?, 4326)", part.Left(), part.Bottom(), part.Right(), part.Top()).
			Where("terrain_elevation_m IS NOT NULL").Order("id").Find(ctx)
		if err != nil {
			return nil, fmt.Errorf("list peaks in %v: %w", part, err)
		}
		peaks = append(peaks, rows...)
	}
	return peaks, nil
}

func saveProminences(ctx context.Context, tx *database.Tx, peaks []*peak) error {
	prominencesM := make(map[string]*float64, len(peaks))
	for _, peak := range peaks {
		prominencesM[peak.ID] = peak.prominenceM
	}
	encoded, err := json.Marshal(prominencesM)
	if err != nil {
		return err
	}
	err = tx.WithContext(ctx).Exec(`
		UPDATE peaks SET computed_prominence_m = computed.value::double precision
		FROM json_each_text(?) AS computed
		WHERE id = computed.key AND computed_prominence_m IS DISTINCT FROM computed.value::double precision`,
		string(encoded)).Error
	if err != nil {
		return fmt.Errorf("save the prominence of %d peaks: %w", len(prominencesM), err)
	}
	return nil
}
