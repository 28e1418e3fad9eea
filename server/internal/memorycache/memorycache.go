// Package memorycache is a bounded in-process cache. Use it instead of importing otter: the compiler
// instantiates all of otter again in every package that can reach an otter type through a struct
// field, which costs seconds per package.
package memorycache

import (
	"context"

	"github.com/maypok86/otter/v2"
)

// Cache is safe for concurrent use.
type Cache[Key comparable, Value any] struct {
	getOrLoad getOrLoadFunc
}

type (
	loadFunc      = func(ctx context.Context, key any) (any, error)
	getOrLoadFunc = func(ctx context.Context, key any, load loadFunc) (any, error)
)

// New returns a cache that evicts entries when their weights add up to more than maxWeight.
func New[Key comparable, Value any](maxWeight int, getWeight func(Value) int) *Cache[Key, Value] {
	return &Cache[Key, Value]{newUntypedCache(maxWeight, func(value any) int { return getWeight(value.(Value)) })}
}

// GetOrLoad returns the value of key, or calls load and stores its result. Concurrent calls for a
// key share one load, and errors are not stored.
func (c *Cache[Key, Value]) GetOrLoad(ctx context.Context, key Key, load func(context.Context, Key) (Value, error)) (Value, error) {
	value, err := c.getOrLoad(ctx, key, func(ctx context.Context, _ any) (any, error) { return load(ctx, key) })
	if err != nil {
		var zero Value
		return zero, err
	}
	return value.(Value), nil
}

// newUntypedCache holds the only instantiation of otter. Inlining would copy it into the callers.
//
//go:noinline
func newUntypedCache(maxWeight int, getWeight func(any) int) getOrLoadFunc {
	cache := otter.Must(&otter.Options[any, any]{
		MaximumWeight: uint64(maxWeight),
		Weigher:       func(_, value any) uint32 { return uint32(getWeight(value)) },
	})
	return func(ctx context.Context, key any, load loadFunc) (any, error) {
		return cache.Get(ctx, key, otter.LoaderFunc[any, any](load))
	}
}
