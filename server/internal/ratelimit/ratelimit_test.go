package ratelimit_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/ratelimit"
	"toposcope/server/internal/redisdb"
	"toposcope/server/internal/redisdb/redistest"
)

const clientAddress = "192.0.2.1:1000"

// newExhaustedRouter returns a router on which clientAddress has used up its requests for /forecast.
func newExhaustedRouter(t *testing.T, client *redisdb.Client) http.Handler {
	t.Helper()
	router := gin.New()
	router.Use(ratelimit.NewMiddleware(client, redis_rate.PerHour(1), "/forecast", "/snow"))
	for _, route := range []string{"/forecast", "/snow", "/health"} {
		router.GET(route, func(c *gin.Context) { c.Status(http.StatusNoContent) })
	}
	require.Equal(t, http.StatusNoContent, getStatus(router, "/forecast", clientAddress))
	return router
}

func getStatus(router http.Handler, path, remoteAddress string) int {
	request, response := httptest.NewRequest(http.MethodGet, path, nil), httptest.NewRecorder()
	request.RemoteAddr = remoteAddress
	router.ServeHTTP(response, request)
	return response.Code
}

func TestRequestAboveLimitIsRefused(t *testing.T) {
	router := newExhaustedRouter(t, redistest.Open(t))

	assert.Equal(t, http.StatusTooManyRequests, getStatus(router, "/forecast", clientAddress))
}

func TestEachClientHasItsOwnLimit(t *testing.T) {
	router := newExhaustedRouter(t, redistest.Open(t))

	assert.Equal(t, http.StatusNoContent, getStatus(router, "/forecast", "192.0.2.2:1000"))
}

func TestEachRouteHasItsOwnLimit(t *testing.T) {
	router := newExhaustedRouter(t, redistest.Open(t))

	assert.Equal(t, http.StatusNoContent, getStatus(router, "/snow", clientAddress))
}

func TestUnlistedRouteHasNoLimit(t *testing.T) {
	router := newExhaustedRouter(t, redistest.Open(t))
	getStatus(router, "/health", clientAddress)

	assert.Equal(t, http.StatusNoContent, getStatus(router, "/health", clientAddress))
}

func TestRequestIsAdmittedWithoutRedis(t *testing.T) {
	closedClient := redis.NewClient(&redis.Options{})
	require.NoError(t, closedClient.Close())
	router := newExhaustedRouter(t, &redisdb.Client{Client: closedClient})

	assert.Equal(t, http.StatusNoContent, getStatus(router, "/forecast", clientAddress))
}
