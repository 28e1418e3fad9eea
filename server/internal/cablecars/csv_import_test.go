package cablecars_test

import (
	"net/http"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/cablecars"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/internal/sourcefile/sourcefiletest"
)

const header = "id,direction,season_start,season_end,days,departures,first_departure,last_departure,interval_minutes,updated_at\n"

// newServer stores the gondola osm-way-1, which runs north from the station "Base".
func newServer(t *testing.T) *apptest.Server {
	t.Helper()
	t.Parallel()
	server := apptest.NewServer(t)
	osmtest.Import(t, server.DB,
		osmtest.NewNode(1, 47.28, 11.4, osm.Tags{"aerialway": "station", "name": "Base"}),
		osmtest.NewWay(1, osm.Tags{"aerialway": "gondola"}, orb.Point{11.4, 47.28}, orb.Point{11.4, 47.3}),
	)
	return server
}

func getCableCar(t *testing.T, server *apptest.Server, liftID string) openapi.CableCar {
	t.Helper()
	return apptest.DecodeJSON[openapi.CableCar](t, server.Get("/cable-cars/"+liftID), http.StatusOK)
}

func importRows(t *testing.T, server *apptest.Server, rows string) error {
	t.Helper()
	path := sourcefiletest.WriteFile(t, "timetables.csv", header+rows)
	_, err := cablecars.ImportCSV(t.Context(), server.DB, []string{path})
	return err
}

func TestLiftWithoutTimetableHasNoDepartures(t *testing.T) {
	cableCar := getCableCar(t, newServer(t), "osm-way-1")

	assert.Nil(t, cableCar.Timetable)
	assert.Equal(t, []string{}, cableCar.Departures)
}

func TestStationTakesNameOfAdjacentNode(t *testing.T) {
	cableCar := getCableCar(t, newServer(t), "osm-way-1")

	assert.Equal(t, new("Base"), cableCar.Bottom.Name)
	assert.Nil(t, cableCar.Top.Name)
}

func TestUnknownLiftIsNotFound(t *testing.T) {
	assert.Equal(t, http.StatusNotFound, newServer(t).Get("/cable-cars/osm-way-2").Code)
}

func TestCSVDeparturesAreServed(t *testing.T) {
	server := newServer(t)

	require.NoError(t, importRows(t, server, "osm-way-1,both,1 Jan,31 Dec,daily,9:00 8:30"))

	assert.Equal(t, []string{"08:30", "09:00"}, getCableCar(t, server, "osm-way-1").Departures)
}

func TestCSVIntervalIsNotExpanded(t *testing.T) {
	server := newServer(t)

	require.NoError(t, importRows(t, server, "osm-way-1,up,1 Jan,31 Dec,,,8:30,16:30,15.0"))

	service := getCableCar(t, server, "osm-way-1").Timetable.Services[0]
	assert.Empty(t, service.Times)
	assert.Equal(t, []openapi.ServiceInterval{{Start: "08:30", End: "16:30", HeadwayMinutes: new(15)}}, service.Intervals)
}

func TestDatedCSVTimetableIsValidFromUpdateToSeasonEnd(t *testing.T) {
	server := newServer(t)

	require.NoError(t, importRows(t, server, "osm-way-1,up,2025-06-01,2025-10-12,,9:00,,,,2025-04-01"))

	validity := getCableCar(t, server, "osm-way-1").Timetable.Validity
	assert.Equal(t, &openapi.Season{Start: "2025-04-01", End: "2025-10-12"}, validity)
}

func TestInvalidCSVRowIsNamedAndNothingIsImported(t *testing.T) {
	server := newServer(t)
	errorsByRow := map[string]string{
		"osm-way-9,up,1 Jun,30 Sep,,9:00":        `row 3: unknown lift id "osm-way-9"`,
		"osm-way-1,up,1/6,30/9,,9:00":            `row 3: season start: ambiguous date "1/6"`,
		"osm-way-1,,1 Jun,30 Sep,,9:00":          `row 3: invalid direction ""`,
		"osm-way-1,up,1 Jun,30 Sep":              "row 3: expected departures",
		"osm-way-1,up,1 Jun,30 Sep,,,16:00,9:00": `row 3: last_departure "9:00" is not after`,
		"osm-way-1,up,1.6.2027,30.9.2027,,9:00":  "row 3: the seasons of one id must all have a year",
	}
	for row, expected := range errorsByRow {
		err := importRows(t, server, "osm-way-1,up,1 Jan,31 Dec,,8:00\n"+row)

		require.ErrorContains(t, err, expected)
		assert.Nil(t, getCableCar(t, server, "osm-way-1").Timetable)
	}
}
