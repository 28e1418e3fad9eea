// Package redistest gives each test its own namespace on the Redis server at REDIS_URL.
package redistest

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"toposcope/server/internal/redisdb"
)

const defaultServerURL = "redis://localhost:6379"

// Open returns a client with a random namespace, whose keys are deleted when the test ends.
func Open(t testing.TB) *redisdb.Client {
	t.Helper()
	serverURL := cmp.Or(os.Getenv("REDIS_URL"), defaultServerURL)
	client, err := redisdb.Open(t.Context(), serverURL, "test-"+rand.Text())
	require.NoError(t, err)
	t.Cleanup(func() {
		require.NoError(t, deleteNamespace(context.WithoutCancel(t.Context()), client))
		require.NoError(t, client.Close())
	})
	return client
}

func deleteNamespace(ctx context.Context, client *redisdb.Client) error {
	// asynq and redis_rate put their own prefix before the namespace.
	keys := client.Scan(ctx, 0, "*"+client.Namespace+"*", 1000).Iterator()
	for keys.Next(ctx) {
		if err := client.Del(ctx, keys.Val()).Err(); err != nil {
			return err
		}
	}
	if err := keys.Err(); err != nil {
		return err
	}
	return client.SRem(ctx, "asynq:queues", client.Namespace).Err()
}
