package challenges_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"toposcope/server/internal/account"
	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/challenges"
	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/openapi"
)

func TestGetLeaderboard(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	challenge := createChallenge(t, server.DB, 0)
	ben := server.CreateUser("Ben")
	challenge.climbPeaks(t, server.CreateUser("Dora"), 1)
	challenge.climbPeaks(t, server.CreateUser("Cleo"), 2)
	challenge.climbPeaks(t, ben, 2)
	challenge.climbPeaks(t, server.CreateUser("Anna"), 3)

	t.Run("ranks ties alike and lists the earlier first", func(t *testing.T) {
		assert.Equal(t, []string{"1. Anna: 3", "2. Cleo: 2", "2. Ben: 2", "4. Dora: 1"},
			formatEntries(challenge.getLeaderboard(t, ben).Entries...))
	})
	t.Run("counts the participants", func(t *testing.T) {
		assert.Equal(t, 4, challenge.getLeaderboard(t, ben).ParticipantCount)
	})
	t.Run("has no own entry before the first climb", func(t *testing.T) {
		assert.Nil(t, challenge.getLeaderboard(t, server.CreateUser("Emil")).OwnEntry)
	})
	t.Run("lists the own entry among the results", func(t *testing.T) {
		results := apptest.DecodeJSON[[]openapi.LeaderboardEntry](t, ben.Send(http.MethodGet, "/challenges/results", nil), http.StatusOK)

		assert.Equal(t, []string{"2. Ben: 2"}, formatEntries(results...))
	})
	t.Run("returns 404 for an unknown challenge", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, ben.Send(http.MethodGet, "/challenges/1999-01/leaderboard", nil).Code)
	})
	t.Run("returns 401 when signed out", func(t *testing.T) {
		assert.Equal(t, http.StatusUnauthorized, server.Get("/challenges/"+challenge.ID+"/leaderboard").Code)
	})
}

func TestOwnEntryBelowTheFirst50(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	challenge := createChallenge(t, server.DB, 0)
	insertUsers(t, server.DB, 60)
	require.NoError(t, server.DB.Exec("INSERT INTO challenge_scores SELECT id, ?, 2, now() FROM users", challenge.ID).Error)
	anna := server.CreateUser("Anna")
	challenge.climbPeaks(t, anna, 1)

	leaderboard := challenge.getLeaderboard(t, anna)

	assert.Len(t, leaderboard.Entries, 50)
	assert.Equal(t, []string{"61. Anna: 1"}, formatEntries(*leaderboard.OwnEntry))
}

func TestDeletedAccountLeavesTheLeaderboard(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	challenge := createChallenge(t, server.DB, 0)
	anna, ben := server.CreateUser("Anna"), server.CreateUser("Ben")
	challenge.climbPeaks(t, anna, 2)
	challenge.climbPeaks(t, ben, 1)

	require.Equal(t, http.StatusNoContent, anna.Send(http.MethodDelete, "/account", nil).Code)

	assert.Equal(t, []string{"1. Ben: 1"}, formatEntries(challenge.getLeaderboard(t, ben).Entries...))
}

func TestRanksSurviveConcurrentClimbsAndDeletions(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	months := []testChallenge{createChallenge(t, db, -1), createChallenge(t, db, 0)}
	userIDs := insertUsers(t, db, 40)
	isDeleted := func(userIndex int) bool { return userIndex%4 == 3 }

	var writes errgroup.Group
	writes.SetLimit(8)
	for peakIndex := range 6 {
		for userIndex, userID := range userIDs[:len(userIDs)-5*peakIndex] {
			for _, challenge := range months {
				writes.Go(func() error {
					_, err := challenges.RecordClimb(t.Context(), db, challenge.buildClimb(userID, peakIndex))
					if isDeleted(userIndex) && errors.Is(err, gorm.ErrForeignKeyViolated) {
						return nil
					}
					return err
				})
			}
			if isDeleted(userIndex) && peakIndex == 1 {
				writes.Go(func() error { return db.Delete(&account.User{ID: userID}).Error })
			}
		}
	}
	require.NoError(t, writes.Wait())

	for _, challenge := range months {
		requireWindowFunctionRanks(t, db, challenge.ID, userIDs[0])
	}
}
