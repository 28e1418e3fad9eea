package weather_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/weather"
	"toposcope/server/internal/weather/openmeteo"
)

const forecastPath = "/forecast?lat=47.25&lon=11.35"

func getForecast(t *testing.T, server *apptest.Server) openapi.Forecast {
	t.Helper()
	return apptest.DecodeJSON[openapi.Forecast](t, server.Get(forecastPath), http.StatusOK)
}

func refreshCaches(t *testing.T, server *apptest.Server, source *upstream) {
	t.Helper()
	client, err := openmeteo.NewClient(source.URL)
	require.NoError(t, err)
	require.NoError(t, weather.NewHandler(server.DB, client).RefreshCaches(t.Context()))
}

func TestForecastMapsDailyAndHourlySeries(t *testing.T) {
	server, _ := startServers(t)

	assert.Equal(t, []openapi.ForecastDay{
		{
			Date: "2027-01-09", TMinC: -8.5, TMaxC: -1,
			PrecipMm: new(3.2), WindKmh: new(41.0), FreezingLevelM: new(1050.0), WeatherCode: new(73),
		},
		{Date: "2027-01-10", TMinC: -6, TMaxC: 2},
	}, getForecast(t, server).Days)
}

func TestUpstreamQueryHasRoundedPositionAndConfiguredParameters(t *testing.T) {
	server, source := startServers(t)

	server.Get("/forecast?lat=47.4211&lon=10.9863&elevation=2962.06")

	assert.Subset(t, source.listQueries()[0], map[string][]string{
		"latitude": {"47.42"}, "longitude": {"10.99"}, "elevation": {"2962"}, "models": {"icon_seamless"},
	})
}

func TestConcurrentRequestsShareOneUpstreamCall(t *testing.T) {
	server, source := startServers(t)

	var requests sync.WaitGroup
	for range 20 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, server.Get(forecastPath).Code) })
	}
	requests.Wait()

	assert.Len(t, source.listQueries(), 1)
}

func TestExpiredForecastIsFetchedAgain(t *testing.T) {
	server, source := startServers(t)
	getForecast(t, server)
	setCacheAge(t, server, "fetched_at", "4 hours")

	getForecast(t, server)

	assert.Len(t, source.listQueries(), 2)
}

func TestLastGoodForecastIsServedWhenUpstreamFails(t *testing.T) {
	server, source := startServers(t)
	expected := getForecast(t, server)
	setCacheAge(t, server, "fetched_at", "2 days")
	failures := map[string]http.HandlerFunc{
		"error status":   respondWith(http.StatusBadRequest, `{"error": true, "reason": "no data"}`),
		"truncated body": respondWith(http.StatusOK, forecastBody[:100]),
		"no series":      respondWith(http.StatusOK, "{}"),
	}
	for name, respond := range failures {
		source.setResponder(respond)

		assert.Equal(t, expected, getForecast(t, server), name)
	}
}

func TestForecastIsUnavailableWhenFirstFetchFails(t *testing.T) {
	server, source := startServers(t)
	source.setResponder(respondWith(http.StatusInternalServerError, ""))

	body := apptest.DecodeJSON[openapi.ErrorBody](t, server.Get(forecastPath), http.StatusServiceUnavailable)

	assert.Equal(t, "weather_unavailable", body.Code)
}

func TestForecastNamesMissingSetting(t *testing.T) {
	response := apptest.NewServer(t).Get(forecastPath)

	assert.Contains(t, apptest.DecodeJSON[openapi.ErrorBody](t, response, http.StatusServiceUnavailable).Message, "FORECAST_URL")
}

func TestInvalidParametersAreRejected(t *testing.T) {
	server, _ := startServers(t)

	for _, path := range []string{"/forecast?lat=91&lon=0", "/forecast?lat=NaN&lon=0", "/snow?tile=9/1/1", "/snow?tile=10/1024/0"} {
		assert.Equal(t, http.StatusBadRequest, server.Get(path).Code, path)
	}
}

func TestRefreshFetchesAgingEntryInUse(t *testing.T) {
	server, source := startServers(t)
	getForecast(t, server)
	setCacheAge(t, server, "fetched_at", "150 minutes")

	refreshCaches(t, server, source)

	assert.Len(t, source.listQueries(), 2)
}

func TestRefreshSkipsEntryNotRequestedForTwoDays(t *testing.T) {
	server, source := startServers(t)
	getForecast(t, server)
	setCacheAge(t, server, "fetched_at", "3 days")
	setCacheAge(t, server, "requested_at", "3 days")

	refreshCaches(t, server, source)

	assert.Len(t, source.listQueries(), 1)
}

func TestRefreshFetchesEntryRequestedAgainAfterTwoDays(t *testing.T) {
	server, source := startServers(t)
	getForecast(t, server)
	setCacheAge(t, server, "fetched_at", "150 minutes")
	setCacheAge(t, server, "requested_at", "3 days")
	getForecast(t, server)

	refreshCaches(t, server, source)

	assert.Len(t, source.listQueries(), 2)
}
