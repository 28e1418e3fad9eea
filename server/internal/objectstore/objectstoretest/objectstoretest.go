// Package objectstoretest gives each test its own in-memory S3 endpoint.
package objectstoretest

import (
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/config"
	"toposcope/server/internal/objectstore"
)

// Open returns an empty store that lasts until the test ends.
func Open(t testing.TB) *objectstore.Store {
	t.Helper()
	server := httptest.NewServer(gofakes3.New(s3mem.New()).Server())
	t.Cleanup(server.Close)
	store, err := objectstore.Open(t.Context(), config.S3{
		Endpoint: server.URL, Region: "us-east-1", Bucket: "test", AccessKeyID: "test", SecretAccessKey: "test",
	})
	require.NoError(t, err)
	return store
}
