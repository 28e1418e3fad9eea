// Package challenges runs the monthly climbing challenges and their leaderboards.
package challenges

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/openapi"
)

const (
	// MonthLayout formats a month, which is also the ID of its challenge.
	MonthLayout = "2006-01"

	maxListedChallengeCount = 24
)

// Challenge is a row of challenges.
type Challenge struct {
	ID       string
	Title    string
	StartsAt time.Time
	// EndsAt is exclusive.
	EndsAt time.Time
}

// challengePeak is a row of challenge_peaks.
type challengePeak struct {
	ChallengeID string
	PeakID      string
	Position    int
	Name        string
	Lat         float64
	Lon         float64
	ElevationM  *float64
}

// GetMonthStart returns the first instant of the UTC month that contains instant.
func GetMonthStart(instant time.Time) time.Time {
	year, month, _ := instant.UTC().Date()
	return time.Date(year, month, 1, 0, 0, 0, 0, time.UTC)
}

func formatMonth(instant time.Time) string {
	return instant.UTC().Format(MonthLayout)
}

// getStartedChallenge returns a 404 error for a challenge that does not exist or starts after now.
func getStartedChallenge(ctx context.Context, db *gorm.DB, challengeID string, now time.Time) (Challenge, error) {
	challenge, err := gorm.G[Challenge](db).Where("id = ? AND starts_at <= ?", challengeID, now).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Challenge{}, apierror.NewNotFound("no challenge has the id %q", challengeID)
	}
	if err != nil {
		return Challenge{}, fmt.Errorf("get challenge %q: %w", challengeID, err)
	}
	return challenge, nil
}

func listStartedChallenges(ctx context.Context, db *gorm.DB, now time.Time) ([]Challenge, error) {
	started, err := gorm.G[Challenge](db).Where("starts_at <= ?", now).Order("id DESC").Limit(maxListedChallengeCount).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list challenges: %w", err)
	}
	return started, nil
}

// buildResponses adds the target peaks to each of rows.
func buildResponses(ctx context.Context, db *gorm.DB, rows ...Challenge) ([]openapi.Challenge, error) {
	responses := make([]openapi.Challenge, len(rows))
	responsesByID := make(map[string]*openapi.Challenge, len(rows))
	challengeIDs := make([]string, len(rows))
	for index, row := range rows {
		responses[index] = openapi.Challenge{
			ID: row.ID, Month: formatMonth(row.StartsAt), Title: row.Title, StartsAt: row.StartsAt.UTC(), EndsAt: row.EndsAt.UTC(),
		}
		responsesByID[row.ID], challengeIDs[index] = &responses[index], row.ID
	}

	targets, err := gorm.G[challengePeak](db).
		Select("challenge_id, resolve_peak_id(peak_id) AS peak_id, name, lat, lon, elevation_m").
		Where("challenge_id IN ?", challengeIDs).Order("position").Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list peaks of challenges %v: %w", challengeIDs, err)
	}
	for _, target := range targets {
		response := responsesByID[target.ChallengeID]
		response.PeakIds = append(response.PeakIds, target.PeakID)
		response.Peaks = append(response.Peaks, openapi.ChallengePeak{
			ID: target.PeakID, Name: target.Name, Lat: target.Lat, Lon: target.Lon, ElevationM: target.ElevationM,
		})
	}
	return responses, nil
}
