package challenges

import (
	"context"
	"database/sql"
	"fmt"

	"gorm.io/gorm"

	"toposcope/server/internal/openapi"
)

const maxEntryCount = 50

// One statement reads the leaders, the user and the ranks, so that all come from one snapshot. Its
// cost does not depend on the number of participants.
const selectLeaderboardSQL = `
	SELECT scores.challenge_id, peak_count AS count, rank, participant_count, user_id = @userID AS is_own,
		(SELECT display_name FROM users WHERE id = user_id)
	FROM (
		(SELECT * FROM challenge_scores WHERE challenge_id = @challengeID
			ORDER BY peak_count DESC, reached_at, user_id LIMIT @limit)
		UNION
		SELECT * FROM challenge_scores WHERE challenge_id = @challengeID AND user_id = @userID
	) AS scores
	JOIN challenge_ranks AS ranks USING (peak_count)
	WHERE ranks.challenge_id = @challengeID
	ORDER BY peak_count DESC, reached_at, user_id`

const selectResultsSQL = `
	SELECT challenge_id, peak_count AS count, rank, true AS is_own, display_name
	FROM challenge_scores
	JOIN challenge_ranks USING (challenge_id, peak_count)
	JOIN users ON users.id = user_id
	WHERE user_id = ?
	ORDER BY challenge_id DESC LIMIT ?`

type leaderboardRow struct {
	openapi.LeaderboardEntry
	ParticipantCount int
}

// GetLeaderboard returns the leaderboard of a challenge as the user sees it.
func GetLeaderboard(ctx context.Context, db *gorm.DB, challengeID, userID string) (openapi.Leaderboard, error) {
	rows, err := gorm.G[leaderboardRow](db).Raw(selectLeaderboardSQL,
		sql.Named("challengeID", challengeID), sql.Named("userID", userID), sql.Named("limit", maxEntryCount)).Find(ctx)
	if err != nil {
		return openapi.Leaderboard{}, fmt.Errorf("get leaderboard of challenge %s: %w", challengeID, err)
	}
	leaderboard := openapi.Leaderboard{Entries: []openapi.LeaderboardEntry{}}
	for index, row := range rows {
		leaderboard.ParticipantCount = row.ParticipantCount
		if row.IsOwn {
			leaderboard.OwnEntry = &row.LeaderboardEntry
		}
		if index < maxEntryCount {
			leaderboard.Entries = append(leaderboard.Entries, row.LeaderboardEntry)
		}
	}
	leaderboard.OwnProgress, err = getProgress(ctx, db, challengeID, userID)
	return leaderboard, err
}

func listResults(ctx context.Context, db *gorm.DB, userID string) ([]openapi.LeaderboardEntry, error) {
	entries, err := gorm.G[openapi.LeaderboardEntry](db).Raw(selectResultsSQL, userID, maxListedChallengeCount).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list challenge results of user %s: %w", userID, err)
	}
	return entries, nil
}
