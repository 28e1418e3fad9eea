package regions_test

import (
	"archive/zip"
	"bytes"
	"context"
	"io/fs"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app"
	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/config"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/internal/weather"
)

const (
	bboxQuery      = "?bbox=11.02,47.0,11.04,47.01"
	detailKey      = "detail/12/2173/1440"
	conditionsPath = "/regions/conditions/10/543/360"
)

// newServer returns a server with a summit, a hut, a trail and a lift inside bboxQuery.
func newServer(t *testing.T, options ...apptest.Option) *apptest.Server {
	t.Helper()
	server := apptest.NewServer(t, options...)
	osmtest.Import(t, server.DB,
		osmtest.NewPeak(1, "Hochkogel", 47.005, 11.03, 3000),
		osmtest.NewNode(2, 47.002, 11.025, osm.Tags{"tourism": "alpine_hut", "name": "Kogelhütte"}),
		osmtest.NewWay(3, osm.Tags{"highway": "path"}, orb.Point{11.025, 47.002}, orb.Point{11.03, 47.005}),
		osmtest.NewWay(4, osm.Tags{"aerialway": "gondola", "name": "Kogelbahn"}, orb.Point{11.021, 47.001}, orb.Point{11.024, 47.002}),
	)
	return server
}

func startWorker(t *testing.T, server *apptest.Server) {
	t.Helper()
	var worker sync.WaitGroup
	worker.Go(func() { assert.NoError(t, server.RunWorker(t.Context())) })
	t.Cleanup(worker.Wait)
}

// waitForManifest returns the parts of bboxQuery by key.
func waitForManifest(t *testing.T, user apptest.User) map[string]openapi.RegionPart {
	t.Helper()
	var response *httptest.ResponseRecorder
	require.Eventually(t, func() bool {
		response = user.Send(http.MethodGet, "/regions/pack"+bboxQuery, nil)
		return response.Code != http.StatusAccepted
	}, time.Minute, 100*time.Millisecond)

	partsByKey := map[string]openapi.RegionPart{}
	for _, part := range apptest.DecodeJSON[openapi.RegionManifest](t, response, http.StatusOK).Parts {
		partsByKey[part.Key] = part
	}
	return partsByKey
}

func downloadPart(user apptest.User, part openapi.RegionPart) *httptest.ResponseRecorder {
	return user.Send(http.MethodGet, "/regions/parts/"+part.Sha256, nil)
}

// readEntries returns the content of an archive by entry name.
func readEntries(t *testing.T, response *httptest.ResponseRecorder) map[string]string {
	t.Helper()
	require.Equal(t, http.StatusOK, response.Code)
	reader, err := zip.NewReader(bytes.NewReader(response.Body.Bytes()), int64(response.Body.Len()))
	require.NoError(t, err)
	entries := map[string]string{}
	for _, file := range reader.File {
		content, err := fs.ReadFile(reader, file.Name)
		require.NoError(t, err)
		entries[file.Name] = string(content)
	}
	return entries
}

func countBuiltParts(t *testing.T, server *apptest.Server) (partCount int64) {
	t.Helper()
	require.NoError(t, server.DB.Table("region_parts").Count(&partCount).Error)
	return partCount
}

type weatherSource struct{ err error }

func (s weatherSource) FetchForecast(context.Context, weather.ForecastQuery) (openapi.Forecast, error) {
	return openapi.Forecast{}, s.err
}

func (s weatherSource) FetchSnowDepthsM(_ context.Context, positions []orb.Point) ([]float64, error) {
	return make([]float64, len(positions)), s.err
}

func useWeatherSource(source weatherSource) apptest.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) { dependencies.DefaultWeatherSource = source }
}
