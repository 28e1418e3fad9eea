package auth

import (
	"context"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/go-redis/redis_rate/v10"

	"toposcope/server/internal/ratelimit"
	"toposcope/server/internal/redisdb"
)

const (
	maxHourlyCodesPerAddress = 5
	maxDailyCodesPerAddress  = 10
	maxHourlyCodesPerClient  = 30
)

func limitCodeRequests(ctx context.Context, redis *redisdb.Client, email string) error {
	client := ratelimit.GetClientNetwork(ctx.Value(gin.ContextKey).(*gin.Context))
	if err := ratelimit.CountRequest(ctx, redis, "sign-in client "+client, redis_rate.PerHour(maxHourlyCodesPerClient)); err != nil {
		return err
	}
	if err := ratelimit.CountRequest(ctx, redis, "sign-in address "+email, redis_rate.PerHour(maxHourlyCodesPerAddress)); err != nil {
		return err
	}
	dailyLimit := redis_rate.Limit{Rate: maxDailyCodesPerAddress, Burst: maxDailyCodesPerAddress, Period: 24 * time.Hour}
	return ratelimit.CountRequest(ctx, redis, "daily sign-in address "+email, dailyLimit)
}
