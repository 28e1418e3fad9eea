// Package ratelimit counts requests in Redis, so that a limit holds across server processes.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/go-redis/redis_rate/v10"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/httpserver"
	"toposcope/server/internal/redisdb"
)

const (
	// An IPv6 subscriber controls every address of a network this size.
	ipv6ClientPrefixBits = 64
	// countTimeout bounds the delay that an unreachable Redis adds to a request.
	countTimeout = 2 * time.Second
)

// CountRequest returns an error with status 429 when subject has exceeded limit.
func CountRequest(ctx context.Context, redis *redisdb.Client, subject string, limit redis_rate.Limit) error {
	key := redis.BuildKey("requests", fmt.Sprintf("%x", sha256.Sum256([]byte(subject))))
	result, err := redis_rate.NewLimiter(redis).Allow(ctx, key, limit)
	if err != nil {
		return fmt.Errorf("count request: %w", err)
	}
	if result.Allowed == 0 {
		return apierror.NewRateLimited(result.RetryAfter)
	}
	return nil
}

// NewMiddleware applies limit to each client on each of routes. It admits every request while Redis
// is unreachable, because the operations themselves do not need Redis.
func NewMiddleware(redis *redisdb.Client, limit redis_rate.Limit, routes ...string) gin.HandlerFunc {
	return func(c *gin.Context) {
		if !slices.Contains(routes, c.FullPath()) {
			return
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), countTimeout)
		defer cancel()
		err := CountRequest(ctx, redis, c.FullPath()+" "+GetClientNetwork(c), limit)
		if _, isRefusal := errors.AsType[*apierror.Error](err); isRefusal {
			httpserver.AbortWithError(c, err)
		} else if err != nil {
			slog.WarnContext(ctx, "rate limit not applied", "route", c.FullPath(), "error", err)
		}
	}
}

// GetClientNetwork returns the client's IPv4 address or IPv6 network.
func GetClientNetwork(c *gin.Context) string {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil || address.Unmap().Is4() {
		return c.ClientIP()
	}
	return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
}
