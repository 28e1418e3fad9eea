package challenges

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
	"gorm.io/gorm"

	"toposcope/server/internal/peaks"
)

const (
	// The peak groups take turns, so a large catalogue repeats one after a year.
	maxGroupCount        = 12
	minGroupSize         = 3
	maxGroupSize         = 6
	groupRadiusM         = 8_000
	candidateCenterCount = 200

	// A hiking trail of at most grade T4 passes within about 50 m of the summit.
	hasTrailSQL = `EXISTS (
		SELECT FROM ways
		WHERE trail_class = 'path' AND coalesce(sac_grade, 1) <= 4 AND ST_DWithin(ways.geom, peaks.geom, 0.0005))`
)

// PeakGroup holds summits near one another. The first is its centre.
type PeakGroup []peaks.Peak

// ToDefinition returns the challenge of month that has the group as its targets.
func (g PeakGroup) ToDefinition(month time.Time) Definition {
	return Definition{Month: month, Title: fmt.Sprintf("%.*s", maxTitleLength, "Around "+g[0].Name), Peaks: g}
}

// CreateMissingChallenge gives the month of now a challenge from the catalogue, unless it has one.
func CreateMissingChallenge(ctx context.Context, db *gorm.DB, now time.Time) error {
	var challengeIDs []string
	if err := db.WithContext(ctx).Model(&Challenge{}).Pluck("id", &challengeIDs).Error; err != nil {
		return fmt.Errorf("list challenge IDs: %w", err)
	}
	if slices.Contains(challengeIDs, formatMonth(now)) {
		return nil
	}
	groups, err := ListPeakGroups(ctx, db)
	if err != nil {
		return err
	}
	if len(groups) == 0 {
		slog.InfoContext(ctx, "the catalogue has too few peaks for a challenge", "month", formatMonth(now))
		return nil
	}
	_, err = CreateChallenge(ctx, db, groups[len(challengeIDs)%len(groups)].ToDefinition(now))
	if errors.Is(err, ErrMonthTaken) {
		return nil
	}
	return err
}

// ListPeakGroups returns disjoint groups of important summits, most important first. It takes
// summits without a trail only when those with one form no group.
func ListPeakGroups(ctx context.Context, db *gorm.DB) ([]PeakGroup, error) {
	summits := db.WithContext(ctx).Where("elevation_m IS NOT NULL").Order("importance DESC, id").
		Session(&gorm.Session{QueryFields: true})
	groups, err := groupPeaks(summits.Where(hasTrailSQL).Session(&gorm.Session{}))
	if err != nil || len(groups) > 0 {
		return groups, err
	}
	return groupPeaks(summits)
}

// groupPeaks groups the rows of summits, a reusable query that is ordered by importance.
func groupPeaks(summits *gorm.DB) ([]PeakGroup, error) {
	var centers []peaks.Peak
	if err := summits.Limit(candidateCenterCount).Find(&centers).Error; err != nil {
		return nil, fmt.Errorf("list the most important peaks: %w", err)
	}
	var groups []PeakGroup
	var usedIDs []string
	for _, center := range centers {
		if len(groups) == maxGroupCount || slices.Contains(usedIDs, center.ID) {
			continue
		}
		usedIDs = append(usedIDs, center.ID)
		group, err := buildGroup(summits.Where("id NOT IN ?", usedIDs), center)
		if err != nil {
			return nil, err
		}
		if len(group) < minGroupSize {
			continue
		}
		groups = append(groups, group)
		for _, neighbor := range group[1:] {
			usedIDs = append(usedIDs, neighbor.ID)
		}
	}
	return groups, nil
}

func buildGroup(summits *gorm.DB, center peaks.Peak) (PeakGroup, error) {
	bounds := orbgeo.NewBoundAroundPoint(orb.Point{center.Lon, center.Lat}, groupRadiusM)
	var neighbors []peaks.Peak
	err := summits.
		Where("geom && ST_MakeEnvelope(?, ?, ?, ?, 4326)", bounds.Left(), bounds.Bottom(), bounds.Right(), bounds.Top()).
		Where("ST_DistanceSphere(geom, ST_Point(?, ?, 4326)) <= ?", center.Lon, center.Lat, groupRadiusM).
		Limit(maxGroupSize - 1).Find(&neighbors).Error
	if err != nil {
		return nil, fmt.Errorf("list peaks near %s: %w", center.ID, err)
	}
	return append(PeakGroup{center}, neighbors...), nil
}
