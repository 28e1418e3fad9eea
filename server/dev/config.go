package main

import (
	"log/slog"
	"os"

	"toposcope/server/internal/config"
)

// devConfig holds the settings that exist, or have a default, only in development.
type devConfig struct {
	DatabaseURL string `env:"DATABASE_URL" envDefault:"postgres://localhost:5432/toposcope_dev"`
	RedisURL    string `env:"REDIS_URL" envDefault:"redis://localhost:6379"`
	// DataDirectory holds the objects of the in-process S3 endpoint.
	DataDirectory string `env:"DEV_DATA_DIRECTORY" envDefault:".data"`
	// RegionDirectory holds elevation and .osm.pbf files to import instead of the sample.
	RegionDirectory string `env:"REGION_DIRECTORY"`
	// LogLevel INFO adds a line per request.
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"WARN"`
}

func parseServerConfig(devSettings devConfig, databaseName, s3Endpoint string) (config.Config, error) {
	return config.Parse[config.Config](append(os.Environ(),
		"DATABASE_URL="+devSettings.DatabaseURL,
		"REDIS_URL="+devSettings.RedisURL,
		// Servers on different databases, such as that of the end-to-end tests, must not share a queue.
		"REDIS_NAMESPACE="+databaseName,
		"S3_ENDPOINT="+s3Endpoint,
		"S3_ACCESS_KEY_ID=development",
		"S3_SECRET_ACCESS_KEY=development",
		"JWT_SECRET=development-secret-of-the-dev-server",
	))
}
