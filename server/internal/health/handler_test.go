package health_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/database"
	"toposcope/server/internal/health"
	"toposcope/server/internal/openapi"
)

func TestGetHealthAnswers204(t *testing.T) {
	assert.Equal(t, http.StatusNoContent, apptest.NewServer(t).Get("/health").Code)
}

func TestGetReadinessAnswers204WhenEveryServiceAnswers(t *testing.T) {
	assert.Equal(t, http.StatusNoContent, apptest.NewServer(t).Get("/ready").Code)
}

func TestGetReadinessNamesTheServiceThatDoesNotAnswer(t *testing.T) {
	server := apptest.NewServer(t)
	require.NoError(t, database.Close(server.DB))

	body := apptest.DecodeJSON[openapi.ErrorBody](t, server.Get("/ready"), http.StatusServiceUnavailable)

	assert.Equal(t, openapi.ErrorBody{Code: "unavailable", Message: "cannot reach PostgreSQL"}, body)
}

func TestAPIDoesNotServeMetrics(t *testing.T) {
	assert.Equal(t, http.StatusNotFound, apptest.NewServer(t).Get("/metrics").Code)
}

func TestMonitoringHandlerCountsRequestsByRoutePattern(t *testing.T) {
	apptest.NewServer(t).Get("/peaks/osm-node-1")
	response := httptest.NewRecorder()

	new(health.Handler).NewMonitoringHandler().ServeHTTP(response, httptest.NewRequest(http.MethodGet, "/metrics", nil))

	assert.Contains(t, response.Body.String(), `toposcope_http_request_duration_seconds_count{route="GET /peaks/:id",status="404"}`)
}
