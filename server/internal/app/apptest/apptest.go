// Package apptest serves the whole API on disposable storage. It imports every feature, so its
// callers are external test packages (package feature_test).
package apptest

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app"
	"toposcope/server/internal/config"
	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/objectstore/objectstoretest"
	"toposcope/server/internal/redisdb/redistest"
)

// Server is the API with its storage. Its caches see an import at once.
type Server struct {
	*app.App
	app.Storage
	t testing.TB
}

// Option changes the settings or dependencies before the server is built.
type Option func(*config.Config, *app.Dependencies)

// NewServer returns a server with empty storage that lasts until the test ends.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	settings := config.Config{WorkerConcurrency: 2, JWTSecret: JWTSecret}
	dependencies := app.Dependencies{
		Storage: app.Storage{DB: databasetest.Open(t), Redis: redistest.Open(t), Objects: objectstoretest.Open(t)},
	}
	for _, applyOption := range options {
		applyOption(&settings, &dependencies)
	}
	application, err := app.New(settings, dependencies)
	require.NoError(t, err)
	return &Server{App: application, Storage: dependencies.Storage, t: t}
}

// Do answers request.
func (s *Server) Do(request *http.Request) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	s.Handler.ServeHTTP(response, request)
	return response
}

// Get answers a GET request for path, which can have a query.
func (s *Server) Get(path string) *httptest.ResponseRecorder {
	return s.Do(httptest.NewRequestWithContext(s.t.Context(), http.MethodGet, path, nil))
}

// DecodeJSON requires that response has expectedStatus and returns its decoded body.
func DecodeJSON[Body any](t testing.TB, response *httptest.ResponseRecorder, expectedStatus int) Body {
	t.Helper()
	require.Equal(t, expectedStatus, response.Code, response.Body.String())
	var body Body
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}
