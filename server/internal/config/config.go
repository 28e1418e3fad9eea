// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

// Database holds the settings that `migrate` needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Storage holds the settings that `import` needs.
type Storage struct {
	Database
	RedisURL string `env:"REDIS_URL,notEmpty"`
	// RedisNamespace separates installations that share a Redis server.
	RedisNamespace string `env:"REDIS_NAMESPACE" envDefault:"toposcope"`
	S3             S3     `envPrefix:"S3_"`
}

// S3 addresses a bucket of an S3-compatible store.
type S3 struct {
	Endpoint        string `env:"ENDPOINT,notEmpty"`
	Region          string `env:"REGION" envDefault:"us-east-1"`
	Bucket          string `env:"BUCKET" envDefault:"toposcope"`
	AccessKeyID     string `env:"ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY,notEmpty"`
}

// Config holds the settings that `serve` and `worker` need.
type Config struct {
	Storage
	Host string `env:"HOST" envDefault:"127.0.0.1"`
	Port uint16 `env:"PORT" envDefault:"8080"`
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header counts.
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	// DataVersionMaxAge bounds how long cached tiles are served after an import.
	DataVersionMaxAge time.Duration `env:"DATA_VERSION_MAX_AGE" envDefault:"1s"`
	WorkerConcurrency int           `env:"WORKER_CONCURRENCY" envDefault:"4"`
	// JWTSecret signs tokens and keys the hashes of sign-in codes.
	JWTSecret string `env:"JWT_SECRET,notEmpty"`
	// ForecastURL addresses an Open-Meteo-compatible server.
	ForecastURL string `env:"FORECAST_URL"`
}

// Parse reads settings from variables in the form of os.Environ; of two with the same name the
// later wins. The error names every missing or invalid setting.
func Parse[Settings Database | Storage | Config | Production](variables []string) (Settings, error) {
	environment := env.ToMap(variables)
	settings, err := env.ParseAsWithOptions[Settings](env.Options{Environment: environment})
	if errors.Is(err, env.ParseError{}) {
		return settings, fmt.Errorf("read settings: invalid %s: %w", strings.Join(listInvalidNames[Settings](environment), ", "), err)
	}
	if err != nil {
		return settings, fmt.Errorf("read settings: %w", err)
	}
	return settings, nil
}

// listInvalidNames parses each variable alone, because an env.ParseError names only the struct field.
func listInvalidNames[Settings any](environment map[string]string) []string {
	var names []string
	for name, value := range environment {
		_, err := env.ParseAsWithOptions[Settings](env.Options{Environment: map[string]string{name: value}})
		if errors.Is(err, env.ParseError{}) {
			names = append(names, name)
		}
	}
	slices.Sort(names)
	return names
}
