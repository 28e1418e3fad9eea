package challenges

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"toposcope/server/internal/openapi"
)

const incrementScoreSQL = `
	INSERT INTO challenge_scores AS scores (user_id, challenge_id, peak_count, reached_at) VALUES (?, ?, 1, ?)
	ON CONFLICT (user_id, challenge_id) DO UPDATE
	SET peak_count = scores.peak_count + 1, reached_at = greatest(scores.reached_at, excluded.reached_at)`

// Climb is a row of challenge_climbs.
type Climb struct {
	ChallengeID string
	UserID      string
	PeakID      string
	ActivityID  string
	ClimbedAt   time.Time
}

// TableName implements GORM's schema.Tabler.
func (Climb) TableName() string {
	return "challenge_climbs"
}

// RecordClimb adds one to the user's score, unless the peak or the climb has already counted.
func RecordClimb(ctx context.Context, db *gorm.DB, climb Climb) (isNew bool, err error) {
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&climb)
		if isNew = insertion.RowsAffected == 1; !isNew {
			return insertion.Error
		}
		return tx.Exec(incrementScoreSQL, climb.UserID, climb.ChallengeID, climb.ClimbedAt).Error
	})
	if err != nil {
		return false, fmt.Errorf("record climb of user %s in challenge %s: %w", climb.UserID, climb.ChallengeID, err)
	}
	return isNew, nil
}

func getProgress(ctx context.Context, db *gorm.DB, challengeID, userID string) (openapi.ChallengeProgress, error) {
	climbs, err := gorm.G[Climb](db).Select("resolve_peak_id(peak_id) AS peak_id, climbed_at").
		Where("challenge_id = ? AND user_id = ?", challengeID, userID).Order("climbed_at, peak_id").Find(ctx)
	if err != nil {
		return openapi.ChallengeProgress{}, fmt.Errorf("list climbs of user %s in challenge %s: %w", userID, challengeID, err)
	}
	progress := openapi.ChallengeProgress{Count: len(climbs), Climbs: make([]openapi.CountedClimb, len(climbs))}
	for index, climb := range climbs {
		progress.Climbs[index] = openapi.CountedClimb{PeakID: climb.PeakID, ClimbedAt: climb.ClimbedAt.UTC()}
	}
	return progress, nil
}
