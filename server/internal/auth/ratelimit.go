package auth

import (
	"context"

	"github.com/gin-gonic/gin"
	"github.com/go-redis/redis_rate/v10"

	"toposcope/server/internal/ratelimit"
	"toposcope/server/internal/redisdb"
)

const (
	maxHourlyCodesPerAddress = 5
	maxHourlyCodesPerClient  = 30
)

func limitCodeRequests(ctx context.Context, redis *redisdb.Client, email string) error {
	client := ratelimit.GetClientNetwork(ctx.Value(gin.ContextKey).(*gin.Context))
	if err := ratelimit.CountRequest(ctx, redis, "sign-in client "+client, redis_rate.PerHour(maxHourlyCodesPerClient)); err != nil {
		return err
	}
	return ratelimit.CountRequest(ctx, redis, "sign-in address "+email, redis_rate.PerHour(maxHourlyCodesPerAddress))
}
