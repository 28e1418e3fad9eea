package cablecars

import (
	"context"
	"fmt"

	"github.com/paulmach/orb"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"toposcope/server/internal/database"
	"toposcope/server/internal/openapi"
)

// LiftSchedule is the imported timetable of a lift.
type LiftSchedule struct {
	LiftID    string            `gorm:"primaryKey"`
	Timetable openapi.Timetable `gorm:"serializer:json"`
	Seasons   []openapi.Season  `gorm:"serializer:json"`
	// OriginName and DestinationName are the stations of the timetable's direction "up", or empty.
	OriginName      string
	DestinationName string
	// OriginPosition is set by a source without elevations, whose "up" can be the downhill direction.
	OriginPosition *orb.Point `gorm:"serializer:json"`
}

// SaveSchedules replaces the previous schedules of distinct lifts.
func SaveSchedules(ctx context.Context, tx *database.Tx, schedules ...*LiftSchedule) error {
	err := gorm.G[*LiftSchedule](tx.DB, clause.OnConflict{UpdateAll: true}).CreateInBatches(ctx, &schedules, database.InsertBatchRowCount)
	if err != nil {
		return fmt.Errorf("save %d lift schedules: %w", len(schedules), err)
	}
	return nil
}

type lift struct {
	ID           string
	Name         string
	Class        string
	OpeningHours string
	Bottom       openapi.Station `gorm:"embedded;embeddedPrefix:bottom_"`
	Top          openapi.Station `gorm:"embedded;embeddedPrefix:top_"`
	Schedule     *LiftSchedule   `gorm:"foreignKey:LiftID"`
	// DistanceM is set by ListNearby only.
	DistanceM float64
}

// stationColumnsSQL takes "bottom" or "top". 0.0005° is at most 56 m.
const stationColumnsSQL = `,
	ST_Y(%[1]s_geom) AS %[1]s_lat, ST_X(%[1]s_geom) AS %[1]s_lon, %[1]s_elevation_m,
	(SELECT station.name FROM lift_stations station WHERE ST_DWithin(station.geom, %[1]s_geom, 0.0005)
		ORDER BY station.geom <-> %[1]s_geom LIMIT 1) AS %[1]s_name`

var liftColumnsSQL = "id, name, class, opening_hours" +
	fmt.Sprintf(stationColumnsSQL, "bottom") + fmt.Sprintf(stationColumnsSQL, "top")

// getLift wraps gorm.ErrRecordNotFound for an unknown liftID.
func getLift(ctx context.Context, db *gorm.DB, liftID string) (lift, error) {
	record, err := gorm.G[lift](db).Select(liftColumnsSQL).Preload("Schedule", nil).Where("id = ?", liftID).Take(ctx)
	if err != nil {
		return lift{}, fmt.Errorf("get lift %q: %w", liftID, err)
	}
	return record, nil
}
