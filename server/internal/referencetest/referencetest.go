// Package referencetest locates the real data files that tests with the build tag "reference" read.
package referencetest

import (
	"os"
	"path/filepath"
	"runtime"
	"testing"

	"github.com/stretchr/testify/require"
)

// FindFiles returns the files under REFERENCE_DATA_DIRECTORY that match pattern, and fails the test
// when there is none. A relative directory starts at the repository root.
func FindFiles(t testing.TB, pattern string) []string {
	t.Helper()
	directory := os.Getenv("REFERENCE_DATA_DIRECTORY")
	require.NotEmpty(t, directory, "REFERENCE_DATA_DIRECTORY is not set")
	if !filepath.IsAbs(directory) {
		_, sourcePath, _, _ := runtime.Caller(0)
		directory = filepath.Join(filepath.Dir(sourcePath), "../../..", directory)
	}
	paths, err := filepath.Glob(filepath.Join(directory, pattern))
	require.NoError(t, err)
	require.NotEmpty(t, paths, "no file in %s matches %s", directory, pattern)
	return paths
}
