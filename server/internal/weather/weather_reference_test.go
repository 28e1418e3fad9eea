//go:build reference

package weather_test

import (
	"io"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/referencetest"
	"toposcope/server/internal/weather"
)

func TestReferenceForecastResponseIsDecoded(t *testing.T) {
	body, err := os.ReadFile(referencetest.FindFiles(t, "samples/open-meteo-forecast.json")[0])
	require.NoError(t, err)
	server, source := startServers(t)
	source.setResponder(respondWith(http.StatusOK, string(body)))

	forecast := getForecast(t, server)

	require.Len(t, forecast.Days, 3)
	assert.Equal(t, "Europe/Amsterdam", forecast.TimeZone)
	assert.Equal(t, []float64{29, 8.4, 3300}, []float64{forecast.ElevationM, forecast.Days[0].TMinC, *forecast.Days[0].FreezingLevelM})
}

func TestReferenceSnowRasterKeepsDateAndMeanDepth(t *testing.T) {
	const gdalinfoMeanCm = 39.6
	server := apptest.NewServer(t)
	paths := referencetest.FindFiles(t, "samples/snow-depth-*.nc")

	require.NoError(t, weather.ImportSnow(t.Context(), server.DB, paths, weather.SnowImportOptions{}, io.Discard))

	snow := apptest.DecodeJSON[openapi.SnowDepth](t, server.Get("/snow?tile=10/173/396"), http.StatusOK)
	totalCm, cellCount := 0, 0
	for _, depthCm := range snow.DepthCm {
		if depthCm != nil {
			totalCm += *depthCm
			cellCount++
		}
	}
	assert.Equal(t, "2019-10-01", snow.Date)
	assert.InEpsilon(t, gdalinfoMeanCm, float64(totalCm)/float64(cellCount), 0.02)
}
