package challenges_test

import (
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/challenges"
	"toposcope/server/internal/openapi"
)

func decodeCount(t *testing.T, response *httptest.ResponseRecorder) int {
	t.Helper()
	return apptest.DecodeJSON[openapi.ChallengeProgress](t, response, http.StatusOK).Count
}

func decodeRefusal(t *testing.T, response *httptest.ResponseRecorder) string {
	t.Helper()
	return apptest.DecodeJSON[openapi.ErrorBody](t, response, http.StatusUnprocessableEntity).Code
}

func TestSubmitProgress(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	closed, current, future := createChallenge(t, server.DB, -3), createChallenge(t, server.DB, 0), createChallenge(t, server.DB, 1)

	t.Run("counts each peak of one activity", func(t *testing.T) {
		anna, submission := server.CreateUser("Anna"), buildSubmission("peak-1")
		current.submitProgress(anna, submission)
		submission.PeakID = "peak-2"

		assert.Equal(t, 2, decodeCount(t, current.submitProgress(anna, submission)))
	})
	t.Run("counts concurrent copies of a request once", func(t *testing.T) {
		anna, submission := server.CreateUser("Anna"), buildSubmission("peak-1")
		var requests sync.WaitGroup
		for range 8 {
			requests.Go(func() { assert.Equal(t, http.StatusOK, current.submitProgress(anna, submission).Code) })
		}
		requests.Wait()

		assert.Equal(t, 1, current.getLeaderboard(t, anna).OwnEntry.Count)
	})
	t.Run("counts a peak once across activities", func(t *testing.T) {
		anna := server.CreateUser("Anna")
		current.submitProgress(anna, buildSubmission("peak-1"))

		assert.Equal(t, 1, decodeCount(t, current.submitProgress(anna, buildSubmission("peak-1"))))
	})
	t.Run("does not count a climb in a second month", func(t *testing.T) {
		anna, submission := server.CreateUser("Anna"), buildSubmission("peak-1")
		climb := closed.buildClimb(anna.ID, 0)
		_, err := challenges.RecordClimb(t.Context(), server.DB, climb)
		require.NoError(t, err)
		submission.ActivityID = climb.ActivityID

		assert.Equal(t, 0, decodeCount(t, current.submitProgress(anna, submission)))
	})
	t.Run("counts the summit that a target was merged into", func(t *testing.T) {
		require.NoError(t, server.DB.Exec("INSERT INTO peaks (id, name, lat, lon) VALUES ('osm-node-6', 'Summit', 47, 11)").Error)
		require.NoError(t, server.DB.Exec("INSERT INTO peak_aliases VALUES ('peak-6', 'osm-node-6')").Error)

		response := current.submitProgress(server.CreateUser("Anna"), buildSubmission("osm-node-6"))

		assert.Equal(t, "osm-node-6", apptest.DecodeJSON[openapi.ChallengeProgress](t, response, http.StatusOK).Climbs[0].PeakID)
	})
	t.Run("refuses an unverified climb", func(t *testing.T) {
		submission := buildSubmission("peak-1")
		submission.Verified = false

		assert.Equal(t, "climb_unverified", decodeRefusal(t, current.submitProgress(server.CreateUser("Anna"), submission)))
	})
	t.Run("refuses a peak that is no target", func(t *testing.T) {
		response := current.submitProgress(server.CreateUser("Anna"), buildSubmission("peak-7"))

		assert.Equal(t, "peak_not_in_challenge", decodeRefusal(t, response))
	})
	t.Run("refuses a closed challenge", func(t *testing.T) {
		response := closed.submitProgress(server.CreateUser("Anna"), buildSubmission("peak-1"))

		assert.Equal(t, "challenge_closed", decodeRefusal(t, response))
	})
	t.Run("returns 404 for a challenge that has not started", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, future.submitProgress(server.CreateUser("Anna"), buildSubmission("peak-1")).Code)
	})
	t.Run("returns 401 when signed out", func(t *testing.T) {
		response := server.Send(http.MethodPost, "/challenges/"+current.ID+"/progress", buildSubmission("peak-1"))

		assert.Equal(t, http.StatusUnauthorized, response.Code)
	})
}
