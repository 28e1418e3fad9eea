package auth

import (
	"context"
	"crypto/sha256"
	"fmt"
	"math"
	"net/http"
	"net/netip"
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/go-redis/redis_rate/v10"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/redisdb"
)

const (
	maxHourlyCodesPerAddress = 5
	maxHourlyCodesPerClient  = 30
	// An IPv6 subscriber controls every address of a network this size.
	ipv6ClientPrefixBits = 64
)

// limitCodeRequests counts in Redis, so the limits hold across server processes.
func limitCodeRequests(ctx context.Context, redis *redisdb.Client, email string) error {
	c := ctx.Value(gin.ContextKey).(*gin.Context)
	if err := countRequest(c, redis, "client "+getClientNetwork(c.ClientIP()), maxHourlyCodesPerClient); err != nil {
		return err
	}
	return countRequest(c, redis, "address "+email, maxHourlyCodesPerAddress)
}

func countRequest(c *gin.Context, redis *redisdb.Client, subject string, maxHourlyCount int) error {
	key := redis.BuildKey("sign-in", fmt.Sprintf("%x", sha256.Sum256([]byte(subject))))
	result, err := redis_rate.NewLimiter(redis).Allow(c, key, redis_rate.PerHour(maxHourlyCount))
	if err != nil {
		return fmt.Errorf("count code request: %w", err)
	}
	if result.Allowed > 0 {
		return nil
	}
	retryAfterS := int(math.Ceil(result.RetryAfter.Seconds()))
	c.Header("Retry-After", strconv.Itoa(retryAfterS))
	return apierror.New(http.StatusTooManyRequests, "rate_limited", "too many codes were requested: retry in %d s", retryAfterS)
}

func getClientNetwork(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
}
