package challenges_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/challenges"
	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/openapi"
)

func TestReadWithoutChallenges(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	t.Run("current returns 404", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, server.Get("/challenges/current").Code)
	})
	t.Run("the list is an empty array", func(t *testing.T) {
		assert.JSONEq(t, "[]", server.Get("/challenges").Body.String())
	})
	t.Run("the results are an empty array", func(t *testing.T) {
		assert.JSONEq(t, "[]", server.CreateUser("Anna").Send(http.MethodGet, "/challenges/results", nil).Body.String())
	})
}

func TestReadChallenges(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	past, current := createChallenge(t, server.DB, -1), createChallenge(t, server.DB, 0)
	createChallenge(t, server.DB, 1)

	t.Run("current returns this month's peaks in order", func(t *testing.T) {
		challenge := apptest.DecodeJSON[openapi.Challenge](t, server.Get("/challenges/current"), http.StatusOK)

		assert.Equal(t, current.ID, challenge.Month)
		assert.Equal(t, []string{"peak-1", "peak-2", "peak-3", "peak-4", "peak-5", "peak-6"}, challenge.PeakIds)
	})
	t.Run("the list has started challenges, latest first", func(t *testing.T) {
		listed := apptest.DecodeJSON[[]openapi.Challenge](t, server.Get("/challenges"), http.StatusOK)

		require.Len(t, listed, 2)
		assert.Equal(t, []string{current.ID, past.ID}, []string{listed[0].ID, listed[1].ID})
	})
}

func TestCreateChallenge(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)

	t.Run("spans the month in UTC", func(t *testing.T) {
		definition := buildDefinition(0)
		definition.Month = time.Date(2024, time.March, 1, 5, 0, 0, 0, time.FixedZone("NZDT", 13*60*60))

		challenge, err := challenges.CreateChallenge(t.Context(), db, definition)

		require.NoError(t, err)
		assert.Equal(t, "2024-02-01T00:00:00Z", challenge.StartsAt.Format(time.RFC3339))
		assert.Equal(t, "2024-03-01T00:00:00Z", challenge.EndsAt.Format(time.RFC3339))
	})
	t.Run("refuses a month that has a challenge", func(t *testing.T) {
		createChallenge(t, db, 1)

		_, err := challenges.CreateChallenge(t.Context(), db, buildDefinition(1))

		assert.ErrorIs(t, err, challenges.ErrMonthTaken)
	})
	t.Run("replaces a challenge without climbs", func(t *testing.T) {
		createChallenge(t, db, 2)

		_, err := challenges.ReplaceChallenge(t.Context(), db, buildDefinition(2))

		assert.NoError(t, err)
	})
	t.Run("does not replace a challenge with climbs", func(t *testing.T) {
		_, err := challenges.RecordClimb(t.Context(), db, createChallenge(t, db, 0).buildClimb(insertUsers(t, db, 1)[0], 0))
		require.NoError(t, err)

		_, err = challenges.ReplaceChallenge(t.Context(), db, buildDefinition(0))

		assert.ErrorIs(t, err, challenges.ErrHasClimbs)
	})
	for expectedMessage, invalidate := range map[string]func(*challenges.Definition){
		"title has 0 characters, expected 1 to 60":  func(d *challenges.Definition) { d.Title = " " },
		"title has 61 characters, expected 1 to 60": func(d *challenges.Definition) { d.Title = strings.Repeat("ü", 61) },
		"challenge has 0 peaks, expected 1 to 20":   func(d *challenges.Definition) { d.Peaks = nil },
		`peak "peak-1" is listed twice`:             func(d *challenges.Definition) { d.Peaks[1] = d.Peaks[0] },
	} {
		t.Run("reports that "+expectedMessage, func(t *testing.T) {
			definition := buildDefinition(3)
			invalidate(&definition)

			_, err := challenges.CreateChallenge(t.Context(), db, definition)

			assert.EqualError(t, err, expectedMessage)
		})
	}
}
