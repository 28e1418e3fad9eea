package app

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"toposcope/server/internal/config"
	"toposcope/server/internal/database"
	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/redisdb"
)

// Storage holds the connections to the services that keep all state.
type Storage struct {
	DB      *gorm.DB
	Redis   *redisdb.Client
	Objects *objectstore.Store
}

// OpenStorage connects to PostgreSQL, Redis and S3. Its error names the service and its setting.
func OpenStorage(ctx context.Context, settings config.Storage) (Storage, error) {
	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return Storage{}, err
	}
	redis, err := redisdb.Open(ctx, settings.RedisURL, settings.RedisNamespace)
	if err != nil {
		return Storage{}, errors.Join(err, database.Close(db))
	}
	objects, err := objectstore.Open(ctx, settings.S3)
	if err != nil {
		return Storage{}, errors.Join(err, redis.Close(), database.Close(db))
	}
	return Storage{DB: db, Redis: redis, Objects: objects}, nil
}

// Close closes the connections.
func (s Storage) Close() error {
	return errors.Join(s.Redis.Close(), database.Close(s.DB))
}
