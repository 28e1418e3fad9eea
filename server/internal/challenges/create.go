package challenges

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"toposcope/server/internal/peaks"
)

const (
	maxTitleLength = 60
	maxPeakCount   = 20
)

var (
	// ErrMonthTaken reports that the month already has a challenge.
	ErrMonthTaken = errors.New("the month already has a challenge")
	// ErrHasClimbs reports that a challenge cannot be replaced.
	ErrHasClimbs = errors.New("climbs already count toward the month's challenge")
)

// Definition describes a challenge to create.
type Definition struct {
	// Month is any instant of the UTC month.
	Month time.Time
	Title string
	Peaks []peaks.Peak
}

// CreateChallenge stores definition, or returns ErrMonthTaken.
func CreateChallenge(ctx context.Context, db *gorm.DB, definition Definition) (Challenge, error) {
	startsAt := GetMonthStart(definition.Month)
	challenge := Challenge{
		ID: formatMonth(startsAt), Title: strings.TrimSpace(definition.Title), StartsAt: startsAt, EndsAt: startsAt.AddDate(0, 1, 0),
	}
	if length := utf8.RuneCountInString(challenge.Title); length < 1 || length > maxTitleLength {
		return Challenge{}, fmt.Errorf("title has %d characters, expected 1 to %d", length, maxTitleLength)
	}
	targets, err := buildTargets(challenge.ID, definition.Peaks)
	if err != nil {
		return Challenge{}, err
	}
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&challenge)
		if insertion.Error != nil {
			return insertion.Error
		}
		if insertion.RowsAffected == 0 {
			return ErrMonthTaken
		}
		return tx.Create(&targets).Error
	})
	if err != nil {
		return Challenge{}, fmt.Errorf("create challenge %s: %w", challenge.ID, err)
	}
	return challenge, nil
}

// ReplaceChallenge stores definition instead of the month's challenge, or returns ErrHasClimbs.
func ReplaceChallenge(ctx context.Context, db *gorm.DB, definition Definition) (challenge Challenge, err error) {
	challengeID := formatMonth(definition.Month)
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&Challenge{ID: challengeID}).Error; err != nil {
			return err
		}
		challenge, err = CreateChallenge(ctx, tx, definition)
		return err
	})
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return Challenge{}, fmt.Errorf("replace challenge %s: %w", challengeID, ErrHasClimbs)
	}
	return challenge, err
}

func buildTargets(challengeID string, summits []peaks.Peak) ([]challengePeak, error) {
	if len(summits) < 1 || len(summits) > maxPeakCount {
		return nil, fmt.Errorf("challenge has %d peaks, expected 1 to %d", len(summits), maxPeakCount)
	}
	targets := make([]challengePeak, len(summits))
	isListed := map[string]bool{}
	for index, summit := range summits {
		if isListed[summit.ID] {
			return nil, fmt.Errorf("peak %q is listed twice", summit.ID)
		}
		isListed[summit.ID] = true
		targets[index] = challengePeak{
			ChallengeID: challengeID, PeakID: summit.ID, Position: index,
			Name: summit.Name, Lat: summit.Lat, Lon: summit.Lon, ElevationM: summit.ElevationM,
		}
	}
	return targets, nil
}
