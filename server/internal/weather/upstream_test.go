package weather_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app"
	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/config"
)

const forecastBody = `{
	"elevation": 1200, "timezone": "Europe/Vienna",
	"daily": {
		"time": ["2027-01-09", "2027-01-10", "2027-01-11"],
		"temperature_2m_min": [-8.5, -6, null], "temperature_2m_max": [-1, 2, null],
		"precipitation_sum": [3.2, null, null], "wind_speed_10m_max": [41, null, null], "weather_code": [73, null, null]
	},
	"hourly": {
		"time": ["2027-01-09T00:00", "2027-01-09T12:00", "2027-01-10T00:00"],
		"freezing_level_height": [600, 1050, null]
	}
}`

// upstream is a loopback Open-Meteo server.
type upstream struct {
	*httptest.Server

	mutex   sync.Mutex
	queries []url.Values
	respond http.HandlerFunc
}

func startServers(t *testing.T) (*apptest.Server, *upstream) {
	t.Helper()
	t.Parallel()
	source := &upstream{respond: respondWith(http.StatusOK, forecastBody)}
	source.Server = httptest.NewServer(source)
	t.Cleanup(source.Close)
	return apptest.NewServer(t, func(settings *config.Config, _ *app.Dependencies) {
		settings.ForecastURL = source.URL + "?models=icon_seamless"
	}), source
}

func (u *upstream) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	u.mutex.Lock()
	defer u.mutex.Unlock()
	if request.URL.Path != "/v1/forecast" {
		http.NotFound(writer, request)
		return
	}
	u.queries = append(u.queries, request.URL.Query())
	u.respond(writer, request)
}

func (u *upstream) setResponder(respond http.HandlerFunc) {
	u.mutex.Lock()
	defer u.mutex.Unlock()
	u.respond = respond
}

func (u *upstream) listQueries() []url.Values {
	u.mutex.Lock()
	defer u.mutex.Unlock()
	return u.queries
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

// respondWithSnow reports 1.25 m north of 47.15° and no value elsewhere.
func respondWithSnow(writer http.ResponseWriter, request *http.Request) {
	var results []string
	for latitude := range strings.SplitSeq(request.URL.Query().Get("latitude"), ",") {
		depth := "null"
		if latitude > "47.15" {
			depth = "1.25"
		}
		results = append(results, `{"hourly": {"snow_depth": [`+depth+`]}}`)
	}
	_, _ = io.WriteString(writer, "["+strings.Join(results, ",")+"]")
}

func setCacheAge(t *testing.T, server *apptest.Server, column, age string) {
	t.Helper()
	require.NoError(t, server.DB.Exec("UPDATE weather_cache SET "+column+" = now() - ?::interval", age).Error)
}
