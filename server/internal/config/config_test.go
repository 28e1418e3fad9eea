package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/config"
)

func TestParseNamesEveryMissingSetting(t *testing.T) {
	_, err := config.Parse[config.Storage]([]string{"REDIS_URL=redis://localhost"})

	for _, name := range []string{"DATABASE_URL", "S3_ENDPOINT", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestParseTakesTheLaterOfTwoValues(t *testing.T) {
	settings, err := config.Parse[config.Database]([]string{"DATABASE_URL=first", "DATABASE_URL=second"})

	require.NoError(t, err)
	assert.Equal(t, "second", settings.DatabaseURL)
}

func TestParseNamesEveryInvalidSetting(t *testing.T) {
	_, err := config.Parse[config.Production]([]string{"PORT=8080", "SMTP_PORT=smtp", "DATA_VERSION_MAX_AGE=5"})

	assert.ErrorContains(t, err, "invalid DATA_VERSION_MAX_AGE, SMTP_PORT:")
}
