package catalog_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/catalog"
	"toposcope/server/internal/database"
	"toposcope/server/internal/database/databasetest"
)

func TestQuerySeparateBoundsOmitsTheSpaceBetweenDistantGroups(t *testing.T) {
	tx := &database.Tx{DB: databasetest.Open(t)}

	extents, err := catalog.QuerySeparateBounds(tx, "SELECT geom FROM ST_Dump('MULTIPOINT(6 45, 7 46, 55 -21)')")

	require.NoError(t, err)
	assert.ElementsMatch(t, []orb.Bound{{Min: orb.Point{6, 45}, Max: orb.Point{7, 46}}, orb.Point{55, -21}.Bound()}, extents)
}
