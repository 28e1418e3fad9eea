package challenges

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/apierror"
)

// parseInstant returns nil for an empty text.
func parseInstant(t *testing.T, text string) *time.Time {
	t.Helper()
	if text == "" {
		return nil
	}
	instant, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return &instant
}

func TestCheckClimbTime(t *testing.T) {
	t.Parallel()
	june := Challenge{ID: "2027-06", StartsAt: *parseInstant(t, "2027-06-01T00:00:00Z"), EndsAt: *parseInstant(t, "2027-07-01T00:00:00Z")}

	for _, testCase := range []struct{ name, climbedAt, now, expectedCode string }{
		{"accepts the first second", "2027-06-01T00:00:00Z", "2027-06-10T00:00:00Z", ""},
		{"refuses the second before it", "2027-05-31T23:59:59Z", "2027-06-10T00:00:00Z", "climb_outside_month"},
		{"refuses the instant of the close", "2027-07-01T00:00:00Z", "2027-07-02T00:00:00Z", "climb_outside_month"},
		{"accepts a local July that is June in UTC", "2027-07-01T11:00:00+12:00", "2027-07-02T00:00:00Z", ""},
		{"refuses a local June that is July in UTC", "2027-06-30T18:00:00-07:00", "2027-07-02T00:00:00Z", "climb_outside_month"},
		{"accepts an arrival 30 days after the close", "2027-06-15T00:00:00Z", "2027-07-31T00:00:00Z", ""},
		{"refuses a later arrival", "2027-06-15T00:00:00Z", "2027-07-31T00:00:01Z", "challenge_closed"},
		{"accepts no climbedAt before the close", "", "2027-06-30T23:59:59Z", ""},
		{"refuses no climbedAt after the close", "", "2027-07-01T00:00:00Z", "challenge_closed"},
		{"refuses a climb two days ahead", "2027-06-12T00:00:00Z", "2027-06-10T00:00:00Z", "climb_in_future"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			err := checkClimbTime(june, parseInstant(t, testCase.climbedAt), *parseInstant(t, testCase.now))

			var code string
			if refusal, ok := errors.AsType[*apierror.Error](err); ok {
				code = refusal.Code
			}
			assert.Equal(t, testCase.expectedCode, code)
		})
	}
}
