package cablecars

import (
	"context"
	"fmt"
	"time"

	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"toposcope/server/internal/openapi"
)

const (
	nearbyRadiusM  = 10_000
	maxNearbyCount = 3
)

var nearbySQL = `
	SELECT ` + liftColumnsSQL + `, round(distance_m) AS distance_m
	FROM geography(ST_Point(@lon, @lat, 4326)) AS center,
		lifts LEFT JOIN lift_schedules ON lift_id = id,
		ST_Distance(center, geography(ST_Collect(bottom_geom, top_geom))) AS distance_m
	WHERE geom && geometry(ST_Buffer(center, @radius)) AND distance_m <= @radius
		AND (lift_id IS NOT NULL OR (name IS NOT NULL AND class IN ('cable_car', 'gondola', 'funicular')))
	ORDER BY lift_id IS NULL, distance_m, id
	LIMIT @limit`

// ListNearby returns the named cable cars, and the other lifts with a timetable, around center.
func ListNearby(ctx context.Context, db *gorm.DB, center orb.Point) ([]openapi.NearbyCableCar, error) {
	var records []lift
	arguments := map[string]any{"lon": center.Lon(), "lat": center.Lat(), "radius": nearbyRadiusM, "limit": maxNearbyCount}
	if err := db.WithContext(ctx).Preload("Schedule").Raw(nearbySQL, arguments).Find(&records).Error; err != nil {
		return nil, fmt.Errorf("list lifts near %v: %w", center, err)
	}
	nearby := make([]openapi.NearbyCableCar, len(records))
	for index, record := range records {
		cableCar, err := buildResponse(record, time.Now())
		if err != nil {
			return nil, err
		}
		nearby[index] = openapi.NearbyCableCar{DistanceM: record.DistanceM, CableCar: cableCar}
	}
	return nearby, nil
}
