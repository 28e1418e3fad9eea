package main

import (
	"cmp"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"runtime"
	"syscall"
	"testing"
	"time"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toposcope/server/internal/app"
	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/config"
	"toposcope/server/internal/database"
	"toposcope/server/internal/database/databasetest"
)

type importResult struct {
	databaseURL  string
	duration     time.Duration
	peakMemoryMB float64
}

func compileServer(b *testing.B) (executable string) {
	executable = filepath.Join(b.TempDir(), "toposcope")
	output, err := exec.CommandContext(b.Context(), "go", "build", "-o", executable, "toposcope/server/cmd/toposcope").CombinedOutput()
	require.NoError(b, err, string(output))
	return executable
}

// importSummits runs `toposcope import geonames` on a new database.
func importSummits(b *testing.B, executable string, summitCount int) importResult {
	dump, err := os.Create(filepath.Join(b.TempDir(), "summits.txt"))
	require.NoError(b, err)
	require.NoError(b, writeDump(dump, generateSummits(summitCount, defaultSeed)))
	require.NoError(b, dump.Close())
	s3Server := httptest.NewServer(gofakes3.New(s3mem.New()).Server())
	defer s3Server.Close()

	databaseURL := databasetest.Create(b)
	command := exec.CommandContext(b.Context(), executable, "import", "geonames", dump.Name())
	command.Env = append(os.Environ(),
		"DATABASE_URL="+databaseURL, "REDIS_URL="+cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379"),
		"S3_ENDPOINT="+s3Server.URL, "S3_ACCESS_KEY_ID=benchmark", "S3_SECRET_ACCESS_KEY=benchmark")
	startedAt := time.Now()
	output, err := command.CombinedOutput()
	require.NoError(b, err, string(output))
	return importResult{databaseURL, time.Since(startedAt), getPeakMemoryMB(command.ProcessState)}
}

// getPeakMemoryMB converts from bytes on macOS and from kibibytes elsewhere.
func getPeakMemoryMB(state *os.ProcessState) float64 {
	maxResidentSize := float64(state.SysUsage().(*syscall.Rusage).Maxrss)
	if runtime.GOOS == "darwin" {
		return maxResidentSize / 1e6
	}
	return maxResidentSize * 1024 / 1e6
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
	application := apptest.NewServer(b, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.DB = db })
	result := world{workload: buildWorkload(summitCount, 1), db: db, server: httptest.NewServer(application.Handler)}
	b.Cleanup(result.server.Close)

	warmUp := buildWorkload(summitCount, 2)
	result.getBody(b, formatPeaksPath(warmUp.boxes[0]))
	for _, query := range warmUp.listQueries(10) {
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
