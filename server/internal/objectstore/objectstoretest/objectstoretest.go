// Package objectstoretest gives each test its own bucket.
package objectstoretest

import (
	"crypto/rand"
	"net/http/httptest"
	"os"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/config"
	"toposcope/server/internal/objectstore"
)

// Open returns an empty store. It is in memory, unless TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY_ID and
// TEST_S3_SECRET_ACCESS_KEY address a disposable server, on which the bucket remains.
func Open(t testing.TB) *objectstore.Store {
	t.Helper()
	settings := getServerSettings(t)
	settings.Bucket = "test-" + strings.ToLower(rand.Text())
	store, err := objectstore.Open(t.Context(), settings)
	require.NoError(t, err)
	return store
}

func getServerSettings(t testing.TB) config.S3 {
	t.Helper()
	if os.Getenv("TEST_S3_ENDPOINT") != "" {
		settings, err := env.ParseAsWithOptions[config.S3](env.Options{Prefix: "TEST_S3_"})
		require.NoError(t, err)
		return settings
	}
	server := httptest.NewServer(gofakes3.New(s3mem.New()).Server())
	t.Cleanup(server.Close)
	return config.S3{Endpoint: server.URL, Region: "us-east-1", AccessKeyID: "test", SecretAccessKey: "test"}
}
