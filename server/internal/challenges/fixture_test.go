package challenges_test

import (
	"crypto/rand"
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/challenges"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/peaks"
)

// buildDefinition has the targets peak-1 to peak-6.
func buildDefinition(monthOffset int) challenges.Definition {
	definition := challenges.Definition{Month: challenges.GetMonthStart(time.Now()).AddDate(0, monthOffset, 0), Title: "Karwendel Six"}
	for index := range 6 {
		definition.Peaks = append(definition.Peaks, peaks.Peak{ID: getPeakID(index), Name: fmt.Sprintf("Summit %d", index+1)})
	}
	return definition
}

func getPeakID(index int) string {
	return fmt.Sprintf("peak-%d", index+1)
}

type testChallenge struct {
	challenges.Challenge
}

func createChallenge(t testing.TB, db *gorm.DB, monthOffset int) testChallenge {
	t.Helper()
	challenge, err := challenges.CreateChallenge(t.Context(), db, buildDefinition(monthOffset))
	require.NoError(t, err)
	return testChallenge{challenge}
}

func buildSubmission(peakID string) openapi.ProgressSubmission {
	return openapi.ProgressSubmission{PeakID: peakID, ActivityID: rand.Text(), Verified: true}
}

func (c testChallenge) submitProgress(user apptest.User, submission openapi.ProgressSubmission) *httptest.ResponseRecorder {
	return user.Send(http.MethodPost, "/challenges/"+c.ID+"/progress", submission)
}

func (c testChallenge) climbPeaks(t testing.TB, user apptest.User, peakCount int) {
	t.Helper()
	for index := range peakCount {
		require.Equal(t, http.StatusOK, c.submitProgress(user, buildSubmission(getPeakID(index))).Code)
	}
}

func (c testChallenge) buildClimb(userID string, peakIndex int) challenges.Climb {
	return challenges.Climb{ChallengeID: c.ID, UserID: userID, PeakID: getPeakID(peakIndex), ActivityID: rand.Text(), ClimbedAt: time.Now()}
}

func (c testChallenge) getLeaderboard(t testing.TB, user apptest.User) openapi.Leaderboard {
	t.Helper()
	return apptest.DecodeJSON[openapi.Leaderboard](t, user.Send(http.MethodGet, "/challenges/"+c.ID+"/leaderboard", nil), http.StatusOK)
}

// formatEntries returns lines such as "1. Anna: 3".
func formatEntries(entries ...openapi.LeaderboardEntry) []string {
	lines := make([]string, len(entries))
	for index, entry := range entries {
		lines[index] = fmt.Sprintf("%d. %s: %d", entry.Rank, entry.DisplayName, entry.Count)
	}
	return lines
}

func insertUsers(t testing.TB, db *gorm.DB, userCount int) (userIDs []string) {
	t.Helper()
	require.NoError(t, db.Raw(`
		INSERT INTO users (email, display_name)
		SELECT number || '@example.org', 'Hiker ' || number FROM generate_series(1, ?::integer) AS number
		RETURNING id`, userCount).Scan(&userIDs).Error)
	return userIDs
}

// rankWithWindowFunction returns the first 50 entries and the user's own, ranked by PostgreSQL.
func rankWithWindowFunction(t testing.TB, db *gorm.DB, challengeID, userID string) (entries []openapi.LeaderboardEntry) {
	t.Helper()
	require.NoError(t, db.Raw(`
		SELECT challenge_id, peak_count AS count, rank, user_id = ? AS is_own,
			(SELECT display_name FROM users WHERE id = user_id)
		FROM (
			SELECT *, rank() OVER (ORDER BY peak_count DESC),
				row_number() OVER (ORDER BY peak_count DESC, reached_at, user_id)
			FROM challenge_scores WHERE challenge_id = ?
		) AS ranked
		WHERE row_number <= 50 OR user_id = ? ORDER BY row_number`, userID, challengeID, userID).Scan(&entries).Error)
	return entries
}

func requireWindowFunctionRanks(t testing.TB, db *gorm.DB, challengeID, userID string) {
	t.Helper()
	leaderboard, err := challenges.GetLeaderboard(t.Context(), db, challengeID, userID)
	require.NoError(t, err)
	expected := rankWithWindowFunction(t, db, challengeID, userID)
	require.Equal(t, expected[:min(50, len(expected))], leaderboard.Entries)
	require.Contains(t, expected, *leaderboard.OwnEntry)
}
