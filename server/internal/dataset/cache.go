package dataset

import (
	"context"
	"sync"
	"time"

	"gorm.io/gorm"

	"toposcope/server/internal/memorycache"
)

const (
	maxCacheBytes      = 256 << 20
	entryOverheadBytes = 200
	loadTimeout        = time.Minute
)

// Cache holds response bodies that depend only on imported data, in memory, by data version.
type Cache struct {
	db            *gorm.DB
	versionMaxAge time.Duration
	bodies        *memorycache.Cache[cacheKey, []byte]

	mutex         sync.Mutex
	version       int64
	versionReadAt time.Time
}

type cacheKey struct {
	version int64
	key     string
}

// NewCache returns an empty cache that sees an import at most versionMaxAge after it commits.
func NewCache(db *gorm.DB, versionMaxAge time.Duration) *Cache {
	return &Cache{
		db:            db,
		versionMaxAge: versionMaxAge,
		bodies:        memorycache.New[cacheKey](maxCacheBytes, func(body []byte) int { return cap(body) + entryOverheadBytes }),
	}
}

// GetVersion returns the data version, with at most one query per versionMaxAge.
func (c *Cache) GetVersion(ctx context.Context) (int64, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if time.Since(c.versionReadAt) < c.versionMaxAge {
		return c.version, nil
	}
	version, err := GetVersion(ctx, c.db)
	if err != nil {
		return 0, err
	}
	c.version, c.versionReadAt = version, time.Now()
	return version, nil
}

// GetBody returns the body cached under key, such as "map/11/1078/719", or calls load. Concurrent
// calls share one load, and errors are not cached. The caller must not modify the result.
func (c *Cache) GetBody(ctx context.Context, key string, load func(context.Context) ([]byte, error)) ([]byte, error) {
	version, err := c.GetVersion(ctx)
	if err != nil {
		return nil, err
	}
	loader := func(ctx context.Context, _ cacheKey) ([]byte, error) {
		// A cancelled request must not fail the others that wait for the same load.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), loadTimeout)
		defer cancel()
		return load(ctx)
	}
	return c.bodies.GetOrLoad(ctx, cacheKey{version, key}, loader)
}
