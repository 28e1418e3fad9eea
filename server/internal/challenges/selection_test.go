package challenges_test

import (
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toposcope/server/internal/challenges"
	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/osm/osmtest"
)

// openCatalog holds a high group at longitude 11, a low one at 12, and an isolated summit.
func openCatalog(t *testing.T, ways ...osm.Feature) *gorm.DB {
	t.Helper()
	db := databasetest.Open(t)
	osmtest.Import(t, db, append([]osm.Feature{
		osmtest.NewPeak(1, "High", 47, 11, 3200),
		osmtest.NewPeak(2, "High north", 47.03, 11, 3000),
		osmtest.NewPeak(3, "High south", 46.99, 11, 2900),
		osmtest.NewPeak(4, "Low", 47, 12, 2200),
		osmtest.NewPeak(5, "Low north", 47.03, 12, 2000),
		osmtest.NewPeak(6, "Low south", 46.99, 12, 1900),
		osmtest.NewPeak(7, "Isolated", 47, 13, 4000),
	}, ways...)...)
	return db
}

// runCreationJob returns the names of the targets that the month of 2027 has afterwards.
func runCreationJob(t *testing.T, db *gorm.DB, month time.Month) (names []string) {
	t.Helper()
	now := time.Date(2027, month, 1, 0, 0, 0, 0, time.UTC)
	require.NoError(t, challenges.CreateMissingChallenge(t.Context(), db, now))
	require.NoError(t, db.Table("challenge_peaks").Where("challenge_id = ?", now.Format(challenges.MonthLayout)).
		Order("position").Pluck("name", &names).Error)
	return names
}

func TestCreateMissingChallenge(t *testing.T) {
	t.Parallel()
	db := openCatalog(t)
	januaryNames := runCreationJob(t, db, time.January)

	t.Run("selects the most important summit that has neighbours", func(t *testing.T) {
		assert.Equal(t, []string{"High", "High north", "High south"}, januaryNames)
	})
	t.Run("keeps the challenge that a month has", func(t *testing.T) {
		assert.Equal(t, []string{"High", "High north", "High south"}, runCreationJob(t, db, time.January))
	})
	t.Run("selects another group for the next month", func(t *testing.T) {
		assert.Equal(t, []string{"Low", "Low north", "Low south"}, runCreationJob(t, db, time.February))
	})
	t.Run("prefers summits with a trail", func(t *testing.T) {
		trail := osmtest.NewWay(1, osm.Tags{"highway": "path"}, orb.Point{12, 46.99}, orb.Point{12, 47.03})

		assert.Equal(t, []string{"Low", "Low north", "Low south"}, runCreationJob(t, openCatalog(t, trail), time.January))
	})
	t.Run("creates nothing from an empty catalogue", func(t *testing.T) {
		assert.Empty(t, runCreationJob(t, databasetest.Open(t), time.January))
	})
}
