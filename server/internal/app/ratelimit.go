package app

import (
	"github.com/gin-gonic/gin"
	"github.com/go-redis/redis_rate/v10"

	"toposcope/server/internal/ratelimit"
	"toposcope/server/internal/redisdb"
)

// The limit allows for a region download, and for the phones that share a carrier's address.
const maxRequestsPerMinute = 600

// newRateLimiter limits the operations that call an external service or render many tiles.
func newRateLimiter(redis *redisdb.Client) gin.HandlerFunc {
	return ratelimit.NewMiddleware(redis, redis_rate.PerMinute(maxRequestsPerMinute),
		"/entitlement/sync", "/forecast", "/regions/conditions/10/:x/:y", "/regions/estimate", "/snow")
}
