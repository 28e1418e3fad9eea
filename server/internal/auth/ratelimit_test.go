package auth_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"testing"

	"github.com/go-redis/redis_rate/v10"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app"
	"toposcope/server/internal/config"
	"toposcope/server/internal/openapi"
)

func TestAddressLimitHoldsAcrossServers(t *testing.T) {
	first := newAuthServer(t)
	second := newAuthServer(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Storage = first.Storage })
	for range 5 {
		first.obtainAnnaCode()
	}

	response := second.requestCode("Anna@example.org")

	assert.Equal(t, http.StatusTooManyRequests, response.Code)
	assert.NotEmpty(t, response.Header().Get("Retry-After"))
}

func TestDailyAddressLimitOutlastsTheHourlyLimit(t *testing.T) {
	server := newAuthServer(t)
	hourlyKey := server.Redis.BuildKey("requests", fmt.Sprintf("%x", sha256.Sum256([]byte("sign-in address "+annaEmail))))
	for range 10 {
		server.obtainAnnaCode()
		require.NoError(t, redis_rate.NewLimiter(server.Redis).Reset(t.Context(), hourlyKey))
	}

	assert.Equal(t, http.StatusTooManyRequests, server.requestCode(annaEmail).Code)
}

func TestClientLimit(t *testing.T) {
	// httptest sends every request from 192.0.2.1.
	for name, test := range map[string]struct {
		trustedProxies        []string
		forwardedForFormat    string
		expectedAcceptedCount int
	}{
		"ignores X-Forwarded-For from an unknown sender": {nil, "203.0.113.%d", 30},
		"uses X-Forwarded-For from a configured proxy":   {[]string{"192.0.2.1"}, "203.0.113.%d", 35},
		"counts an IPv6 network as one client":           {[]string{"192.0.2.1"}, "2001:db8::%d", 30},
	} {
		t.Run(name, func(t *testing.T) {
			server := newAuthServer(t, func(settings *config.Config, _ *app.Dependencies) { settings.TrustedProxies = test.trustedProxies })

			for index := range 35 {
				body := openapi.CodeRequest{Email: fmt.Sprintf("user%d@example.org", index)}
				request := server.NewRequest(http.MethodPost, "/auth/request", body)
				request.Header.Set("X-Forwarded-For", fmt.Sprintf(test.forwardedForFormat, index))
				server.Do(request)
			}

			assert.Len(t, server.codes, test.expectedAcceptedCount)
		})
	}
}
