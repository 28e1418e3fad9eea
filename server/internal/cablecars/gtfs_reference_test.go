//go:build reference

package cablecars_test

import (
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/cablecars"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/internal/referencetest"
	"toposcope/server/internal/schedule"
)

func TestReferenceFeedYieldsZugerbergFunicular(t *testing.T) {
	server := apptest.NewServer(t)
	eastwardSlope := osmtest.Terrain(func(point orb.Point) float64 { return (point.Lon() - 8.5) * 28_000 })

	liftCount, err := cablecars.ImportGTFS(t.Context(), server.DB, eastwardSlope, referencetest.FindFiles(t, "samples/gtfs-zug-*.zip"))

	require.NoError(t, err)
	require.Equal(t, 1, liftCount)
	funicular := getCableCar(t, server, listCreatedLiftIDs(t, server)[0])
	assert.Equal(t, []string{"Schönegg", "Zugerberg"}, []string{*funicular.Bottom.Name, *funicular.Top.Name})
	assert.Equal(t, &openapi.Season{Start: "2020-12-13", End: "2021-12-11"}, funicular.Timetable.Validity)
	assert.Empty(t, funicular.Departures, "the feed has expired")

	departures, err := schedule.ListUphillDepartures(*funicular.Timetable, time.Date(2021, 7, 1, 12, 0, 0, 0, time.UTC))
	require.NoError(t, err)
	assert.Len(t, departures, 36, "half of the 72 trips run uphill")
}
