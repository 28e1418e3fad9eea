package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toposcope/server/internal/database/databasetest"
)

func runChallengeCreate(t *testing.T, args ...string) (string, error) {
	t.Helper()
	return runCommand(t, append([]string{"challenge", "create"}, args...)...)
}

func TestChallengeCreate(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.Create(t))
	require.NoError(t, runWithDatabase(t.Context(), func(db *gorm.DB) error {
		return db.Exec("INSERT INTO peaks (id, name, lat, lon) VALUES ('osm-node-1', 'Serles', 47, 11)").Error
	}))
	output, err := runChallengeCreate(t, "2027-09", "Stubai", "osm-node-1")
	require.NoError(t, err)

	t.Run("prints the challenge", func(t *testing.T) {
		assert.Equal(t, "Created \"Stubai\" for 2027-09:\n  Serles (osm-node-1)\n", output)
	})
	t.Run("names --replace for a month that has a challenge", func(t *testing.T) {
		_, err := runChallengeCreate(t, "2027-09", "Wipptal", "osm-node-1")

		assert.ErrorContains(t, err, "pass --replace")
	})
	t.Run("replaces with --replace", func(t *testing.T) {
		_, err := runChallengeCreate(t, "--replace", "2027-09", "Wipptal", "osm-node-1")

		assert.NoError(t, err)
	})
	t.Run("names an invalid month", func(t *testing.T) {
		_, err := runChallengeCreate(t, "2027-13", "Stubai", "osm-node-1")

		assert.EqualError(t, err, `MONTH is "2027-13", expected YYYY-MM`)
	})
	t.Run("names an unknown peak", func(t *testing.T) {
		_, err := runChallengeCreate(t, "2027-10", "Stubai", "osm-node-2")

		assert.EqualError(t, err, `PEAK_ID "osm-node-2": peak not found`)
	})
}
