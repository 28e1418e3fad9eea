package challenges

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/openapi"
)

const (
	// A climb inside the month counts when it arrives at most this long after the close.
	lateSyncPeriod = 30 * 24 * time.Hour
	// A phone whose time zone is set wrongly can be ahead by up to a day.
	maxClockSkew = 24 * time.Hour
)

func newRefusal(code openapi.ProgressRefusal, format string, values ...any) error {
	return apierror.New(http.StatusUnprocessableEntity, string(code), format, values...)
}

// checkClimbTime returns the refusal of a climb that arrives at now. A nil climbedAt means now.
func checkClimbTime(challenge Challenge, climbedAt *time.Time, now time.Time) error {
	switch {
	case now.After(challenge.EndsAt.Add(lateSyncPeriod)), climbedAt == nil && !now.Before(challenge.EndsAt):
		return newRefusal(openapi.ProgressRefusalChallengeClosed,
			"challenge %s closed at %s", challenge.ID, formatInstant(challenge.EndsAt))
	case climbedAt == nil:
		return nil
	case climbedAt.Before(challenge.StartsAt), !climbedAt.Before(challenge.EndsAt):
		return newRefusal(openapi.ProgressRefusalClimbOutsideMonth,
			"climbedAt %s is outside the UTC month %s", formatInstant(*climbedAt), challenge.ID)
	case climbedAt.After(now.Add(maxClockSkew)):
		return newRefusal(openapi.ProgressRefusalClimbInFuture, "climbedAt %s is in the future", formatInstant(*climbedAt))
	default:
		return nil
	}
}

// findTargetID returns the ID under which the challenge stores the summit peakID, or a refusal.
func findTargetID(ctx context.Context, db *gorm.DB, challengeID, peakID string) (string, error) {
	target, err := gorm.G[challengePeak](db).
		Where("challenge_id = ? AND resolve_peak_id(peak_id) = resolve_peak_id(?)", challengeID, peakID).
		Order("position").Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return "", newRefusal(openapi.ProgressRefusalPeakNotInChallenge, "peak %q is not in challenge %s", peakID, challengeID)
	}
	if err != nil {
		return "", fmt.Errorf("find peak %q in challenge %s: %w", peakID, challengeID, err)
	}
	return target.PeakID, nil
}

func formatInstant(instant time.Time) string {
	return instant.UTC().Format(time.RFC3339)
}
