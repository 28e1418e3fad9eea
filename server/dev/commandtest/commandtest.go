// Package commandtest runs and measures the toposcope executable for benchmarks.
package commandtest

import (
	"cmp"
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
)

// Usage is the cost of a program and its child processes, without that of PostgreSQL.
type Usage struct {
	Duration, CPUTime time.Duration
	// PeakMemoryMB is that of the largest process.
	PeakMemoryMB float64
}

// CompileServer returns the path of the toposcope executable.
func CompileServer(t testing.TB) string {
	executable := filepath.Join(t.TempDir(), "toposcope")
	RunProgram(t, nil, "go", "build", "-o", executable, "toposcope/server/cmd/toposcope")
	return executable
}

// CreateEnvironment returns the variables with which an import uses databaseURL and an empty S3 store.
func CreateEnvironment(t testing.TB, databaseURL string) []string {
	s3Server := httptest.NewServer(gofakes3.New(s3mem.New()).Server())
	t.Cleanup(s3Server.Close)
	return []string{
		"DATABASE_URL=" + databaseURL,
		"REDIS_URL=" + cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379"), "REDIS_NAMESPACE=toposcope-benchmark",
		"S3_ENDPOINT=" + s3Server.URL, "S3_ACCESS_KEY_ID=benchmark", "S3_SECRET_ACCESS_KEY=benchmark",
	}
}

// RunProgram runs program with variables added to the environment, and requires exit status 0.
func RunProgram(t testing.TB, variables []string, program string, arguments ...string) Usage {
	command := exec.CommandContext(t.Context(), program, arguments...)
	command.Env = append(os.Environ(), variables...)
	startedAt := time.Now()
	output, err := command.CombinedOutput()
	require.NoError(t, err, string(output))
	state := command.ProcessState
	return Usage{time.Since(startedAt), state.UserTime() + state.SystemTime(), getPeakMemoryMB(state)}
}

// getPeakMemoryMB converts from bytes on macOS and from kibibytes elsewhere.
func getPeakMemoryMB(state *os.ProcessState) float64 {
	maxResidentSize := float64(state.SysUsage().(*syscall.Rusage).Maxrss)
	if runtime.GOOS == "darwin" {
		return maxResidentSize / 1e6
	}
	return maxResidentSize * 1024 / 1e6
}
