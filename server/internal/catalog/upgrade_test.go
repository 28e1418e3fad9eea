package catalog_test

import (
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/database"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/migrations"
)

func TestUpgradeFromSchemaVersion18(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	osmtest.Import(t, server.DB, osmtest.NewNode(1, 47, 10.3, osm.Tags{"tourism": "alpine_hut", "name": "Jamtalhütte"}))
	pool, err := server.DB.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.DownTo(t.Context(), 18)
	require.NoError(t, err)
	var expectedTile []byte
	require.NoError(t, server.DB.Raw("SELECT render_map_tile(12, 2165, 1440)").Row().Scan(&expectedTile))
	require.NotEmpty(t, expectedTile)

	require.NoError(t, database.Migrate(t.Context(), server.DB))

	t.Run("finds a stored entry", func(t *testing.T) {
		assert.Equal(t, []string{"Jamtalhütte"}, searchNames(t, server, "q=jamtal"))
	})
	t.Run("renders the same map tile", func(t *testing.T) {
		assert.Equal(t, expectedTile, server.Get("/tiles/map/12/2165/1440").Body.Bytes())
	})
}
