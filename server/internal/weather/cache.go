package weather

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"

	"toposcope/server/internal/apierror"
)

const (
	// Below the app's 10 s timeout, so that the last good value still reaches it.
	fetchTimeout = 7 * time.Second
	// A request fetches an entry older than maxEntryAge. The job refreshes it earlier, at
	// refreshAge, while it was requested within activePeriod.
	maxEntryAge     = 3 * time.Hour
	refreshAge      = 2 * time.Hour
	activePeriod    = 48 * time.Hour
	retentionPeriod = 14 * 24 * time.Hour

	maxRefreshCount    = 2000
	refreshConcurrency = 4
)

// readEntrySQL updates requested_at at most hourly, so that most requests wait for no disk write.
const readEntrySQL = `
	WITH requested AS (
		UPDATE weather_cache SET requested_at = now()
		WHERE kind = @kind AND query = @key AND requested_at < now() - interval '1 hour'
	)
	SELECT value, fetched_at FROM weather_cache WHERE kind = @kind AND query = @key`

var errSourceUnavailable = apierror.New(http.StatusServiceUnavailable, "weather_unavailable", "the weather source is unavailable")

// cache stores a source's values in PostgreSQL, where all processes share them.
type cache[Query, Value any] struct {
	db      *gorm.DB
	kind    string
	fetch   func(context.Context, Query) (Value, error)
	flights singleflight.Group
}

// getValue returns a fresh value, else the last good value, else errSourceUnavailable. Concurrent
// calls with the same query share one lookup.
func (c *cache[Query, Value]) getValue(ctx context.Context, query Query) (Value, error) {
	var value Value
	key, err := json.Marshal(query)
	if err != nil {
		return value, fmt.Errorf("encode %s query: %w", c.kind, err)
	}
	encoded, err, _ := c.flights.Do(string(key), func() (any, error) {
		// One caller's disconnection must not fail the others.
		return c.loadEntry(context.WithoutCancel(ctx), string(key))
	})
	if err != nil {
		return value, err
	}
	err = json.Unmarshal([]byte(encoded.(string)), &value)
	return value, err
}

func (c *cache[Query, Value]) loadEntry(ctx context.Context, key string) (string, error) {
	var entry struct {
		Value     string
		FetchedAt time.Time
	}
	err := c.db.WithContext(ctx).Raw(readEntrySQL, map[string]any{"kind": c.kind, "key": key}).Scan(&entry).Error
	if err != nil {
		return "", fmt.Errorf("read cached %s %s: %w", c.kind, key, err)
	}
	if time.Since(entry.FetchedAt) < maxEntryAge {
		return entry.Value, nil
	}

	encoded, err := c.fetchEntry(ctx, key)
	if err == nil {
		return encoded, nil
	}
	slog.WarnContext(ctx, "weather source failed", "error", err)
	if entry.Value == "" {
		return "", errSourceUnavailable
	}
	return entry.Value, nil
}

// fetchEntry stores the source's value for key and returns it as JSON.
func (c *cache[Query, Value]) fetchEntry(ctx context.Context, key string) (string, error) {
	var query Query
	if err := json.Unmarshal([]byte(key), &query); err != nil {
		return "", fmt.Errorf("decode %s query %s: %w", c.kind, key, err)
	}
	fetchContext, cancel := context.WithTimeout(ctx, fetchTimeout)
	defer cancel()
	value, err := c.fetch(fetchContext, query)
	if err != nil {
		return "", fmt.Errorf("fetch %s %s: %w", c.kind, key, err)
	}
	encoded, err := json.Marshal(value)
	if err != nil {
		return "", fmt.Errorf("encode %s %s: %w", c.kind, key, err)
	}
	err = c.db.WithContext(ctx).Exec(`
		INSERT INTO weather_cache (kind, query, value) VALUES (?, ?, ?)
		ON CONFLICT (kind, query) DO UPDATE SET value = excluded.value, fetched_at = now()`,
		c.kind, key, string(encoded),
	).Error
	if err != nil {
		return "", fmt.Errorf("store %s %s: %w", c.kind, key, err)
	}
	return string(encoded), nil
}

// refreshEntries deletes unused entries and fetches the aging ones that are in use. One failure does
// not stop the other fetches.
func (c *cache[Query, Value]) refreshEntries(ctx context.Context) error {
	db, now := c.db.WithContext(ctx), time.Now()
	err := db.Exec("DELETE FROM weather_cache WHERE kind = ? AND requested_at < ?", c.kind, now.Add(-retentionPeriod)).Error
	if err != nil {
		return fmt.Errorf("delete unused %s entries: %w", c.kind, err)
	}
	var keys []string
	err = db.Table("weather_cache").
		Where("kind = ? AND fetched_at < ? AND requested_at > ?", c.kind, now.Add(-refreshAge), now.Add(-activePeriod)).
		Order("requested_at DESC").Limit(maxRefreshCount).Pluck("query", &keys).Error
	if err != nil {
		return fmt.Errorf("list aging %s entries: %w", c.kind, err)
	}

	var group errgroup.Group
	group.SetLimit(refreshConcurrency)
	for _, key := range keys {
		group.Go(func() error {
			_, err := c.fetchEntry(ctx, key)
			return err
		})
	}
	return group.Wait()
}
