// Package redisdb connects to Redis.
package redisdb

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"

	"github.com/redis/go-redis/v9"
)

// ErrUnavailable marks the failures of a library that keeps only the text of a Redis error.
var ErrUnavailable = errors.New("cannot use Redis")

// Client is a Redis connection pool with the namespace of this installation.
type Client struct {
	*redis.Client
	Namespace string
}

// Open connects to the server at redisURL.
func Open(ctx context.Context, redisURL, namespace string) (*Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, errors.New("set REDIS_URL to a Redis address such as redis://host:6379")
	}
	options.ContextTimeoutEnabled = true
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		err = fmt.Errorf("cannot use Redis at %s (%w): start it or set REDIS_URL", options.Addr, err)
		return nil, errors.Join(err, client.Close())
	}
	return &Client{Client: client, Namespace: namespace}, nil
}

// BuildKey returns a key or channel name inside the namespace.
func (c *Client) BuildKey(parts ...string) string {
	return c.Namespace + ":" + strings.Join(parts, ":")
}

func init() {
	redis.SetLogger(debugLogger{})
}

// debugLogger receives go-redis's line per failed dial. The command's error reports the same cause.
type debugLogger struct{}

func (debugLogger) Printf(ctx context.Context, format string, values ...any) {
	slog.DebugContext(ctx, fmt.Sprintf(format, values...))
}
