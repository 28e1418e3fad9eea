package cablecars_test

import (
	"archive/zip"
	"errors"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/cablecars"
	"toposcope/server/internal/gtfs/gtfstest"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/osm/osmtest"
)

var (
	northwardSlope = osmtest.Terrain(func(point orb.Point) float64 { return (point.Lat() - 47) * 5000 })
	funicularRoute = gtfstest.Tables{"routes.txt": "route_id,route_type\nlift,7"}
)

func importFeed(t *testing.T, server *apptest.Server, overrides gtfstest.Tables) {
	t.Helper()
	file, err := os.Create(filepath.Join(t.TempDir(), "feed.zip"))
	require.NoError(t, err)
	archive := zip.NewWriter(file)
	require.NoError(t, errors.Join(archive.AddFS(gtfstest.BuildFeed(overrides)), archive.Close(), file.Close()))

	_, err = cablecars.ImportGTFS(t.Context(), server.DB, northwardSlope, []string{file.Name()})
	require.NoError(t, err)
}

func listCreatedLiftIDs(t *testing.T, server *apptest.Server) []string {
	t.Helper()
	var liftIDs []string
	require.NoError(t, server.DB.Table("lifts").Where("id LIKE 'gtfs-%'").Pluck("id", &liftIDs).Error)
	return liftIDs
}

func listUphillTimes(cableCar openapi.CableCar) []string {
	var times []string
	for _, service := range cableCar.Timetable.Services {
		if service.Direction == openapi.DirectionUp {
			times = append(times, service.Times...)
		}
	}
	return times
}

func TestFeedIsAttachedToLiftBetweenItsStops(t *testing.T) {
	server := newServer(t)

	importFeed(t, server, nil)

	assert.Equal(t, []string{"09:00"}, listUphillTimes(getCableCar(t, server, "osm-way-1")))
}

func TestFeedNamesBothStations(t *testing.T) {
	server := newServer(t)

	importFeed(t, server, nil)

	cableCar := getCableCar(t, server, "osm-way-1")
	assert.Equal(t, []string{"Valley", "Summit"}, []string{*cableCar.Bottom.Name, *cableCar.Top.Name})
}

func TestFeedUpdateTimeComesFromArchive(t *testing.T) {
	server := newServer(t)

	importFeed(t, server, nil)

	assert.Equal(t, "2026-12-01", getCableCar(t, server, "osm-way-1").Timetable.UpdatedAt.UTC().Format(time.DateOnly))
}

func TestUnmatchedRouteBecomesLiftOrientedByTerrain(t *testing.T) {
	server := newServer(t)

	importFeed(t, server, funicularRoute)

	assert.Equal(t, []string{"09:00"}, listUphillTimes(getCableCar(t, server, listCreatedLiftIDs(t, server)[0])))
}

func TestRepeatedImportCreatesOneLift(t *testing.T) {
	server := newServer(t)

	importFeed(t, server, funicularRoute)
	importFeed(t, server, funicularRoute)

	assert.Len(t, listCreatedLiftIDs(t, server), 1)
}
