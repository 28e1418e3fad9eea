package main

import (
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toposcope/server/dev/commandtest"
	"toposcope/server/internal/app"
	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/config"
	"toposcope/server/internal/database"
	"toposcope/server/internal/database/databasetest"
)

// importSummits runs `toposcope import geonames` on a new database.
func importSummits(b *testing.B, executable string, summitCount int) (databaseURL string, usage commandtest.Usage) {
	dump, err := os.Create(filepath.Join(b.TempDir(), "summits.txt"))
	require.NoError(b, err)
	require.NoError(b, writeDump(dump, generateSummits(summitCount, defaultSeed)))
	require.NoError(b, dump.Close())

	databaseURL = databasetest.Create(b)
	variables := commandtest.CreateEnvironment(b, databaseURL)
	return databaseURL, commandtest.RunProgram(b, variables, executable, "import", "geonames", dump.Name())
}

// world is the API on loopback, over a database of generated summits.
type world struct {
	workload
	db     *gorm.DB
	server *httptest.Server
}

// serveWorld warms the server up with other requests than those of the returned workload.
func serveWorld(b *testing.B, databaseURL string, summitCount int) world {
	slog.SetLogLoggerLevel(slog.LevelWarn)
	db, err := database.Open(b.Context(), databaseURL)
	require.NoError(b, err)
	b.Cleanup(func() { require.NoError(b, database.Close(db)) })
	require.NoError(b, database.Migrate(b.Context(), db))
	application := apptest.NewServer(b, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.DB = db })
	result := world{workload: buildWorkload(summitCount, 1), db: db, server: httptest.NewServer(application.Handler)}
	b.Cleanup(result.server.Close)

	// A new connection is slower until it has mapped the shared buffers, which takes hundreds of
	// queries. These are about other summits than the measured ones.
	warmUp := buildWorkload(summitCount, 2)
	result.getBody(b, formatPeaksPath(warmUp.boxes[0]))
	for _, query := range warmUp.listQueries(sampleCount) {
		result.getBody(b, formatSearchPath(query))
	}
	return result
}

func (w world) getBody(b *testing.B, path string) []byte {
	request, err := http.NewRequestWithContext(b.Context(), http.MethodGet, w.server.URL+path, nil)
	require.NoError(b, err)
	response, err := w.server.Client().Do(request)
	require.NoError(b, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(b, err)
	require.Equal(b, http.StatusOK, response.StatusCode, path)
	return body
}
