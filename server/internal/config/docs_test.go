package config_test

import (
	"os"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/config"
)

func TestEverySettingIsDocumented(t *testing.T) {
	page, err := os.ReadFile("../../../docs/self-hosting.md")
	require.NoError(t, err)
	settings, err := env.GetFieldParams(&config.Production{})
	require.NoError(t, err)
	require.NotEmpty(t, settings)

	for _, setting := range settings {
		assert.True(t, strings.Contains(string(page), "`"+setting.Key+"`"), "docs/self-hosting.md lacks %s", setting.Key)
	}
}
