//go:build reference

package schedule

import (
	"encoding/json"
	"os"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/referencetest"
)

func TestReferenceOpeningHoursAreOpenOnlyWithUncommentedSeason(t *testing.T) {
	encoded, err := os.ReadFile(referencetest.FindFiles(t, "samples/hut-opening-hours.json")[0])
	require.NoError(t, err)
	var values []string
	require.NoError(t, json.Unmarshal(encoded, &values))
	seasonPattern := regexp.MustCompile(`(?i)^24/7$|` + monthSyntax)

	openCount := 0
	for _, value := range values {
		if len(ParseOpeningHours(value).Open) > 0 {
			openCount++
			assert.True(t, seasonPattern.MatchString(value) && !strings.Contains(value, `"`), value)
		}
	}
	assert.Equal(t, 183, openCount)
}
