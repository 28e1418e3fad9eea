package huts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/huts"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/internal/sourcefile/sourcefiletest"
)

const header = "id,status,overnight_season_start,overnight_season_end,updated_at,dining_hours\n"

func buildHut(id int64, lon float64, tags osm.Tags) osm.Feature {
	tags["tourism"], tags["name"] = "alpine_hut", "Hut"
	return osmtest.NewNode(id, 47.3, lon, tags)
}

// newServer stores the hut osm-node-1 and otherFeatures.
func newServer(t *testing.T, tags osm.Tags, otherFeatures ...osm.Feature) *apptest.Server {
	t.Helper()
	t.Parallel()
	server := apptest.NewServer(t)
	osmtest.Import(t, server.DB, append(otherFeatures, buildHut(1, 11.4, tags))...)
	return server
}

func importRows(t *testing.T, server *apptest.Server, rows string) error {
	t.Helper()
	path := sourcefiletest.WriteFile(t, "huts.csv", header+rows)
	_, err := huts.ImportCSV(t.Context(), server.DB, []string{path})
	return err
}

func getHut(t *testing.T, server *apptest.Server) openapi.Hut {
	t.Helper()
	return apptest.DecodeJSON[openapi.Hut](t, server.Get("/huts/osm-node-1"), http.StatusOK)
}

func TestStatusIsUnknownWithoutSchedule(t *testing.T) {
	assert.Equal(t, openapi.HutStatusUnknown, getHut(t, newServer(t, osm.Tags{})).Status)
}

func TestTimeZoneFollowsPosition(t *testing.T) {
	assert.Equal(t, "Europe/Vienna", getHut(t, newServer(t, osm.Tags{})).TimeZone)
}

func TestOpeningHoursGiveOvernightSeason(t *testing.T) {
	server := newServer(t, osm.Tags{"opening_hours": "Dec 20-Apr 15"})

	assert.Equal(t, []openapi.Season{{Start: "12-20", End: "04-15"}}, getHut(t, server).OvernightSeasons)
}

func TestWebsiteWithOtherSchemeIsOmitted(t *testing.T) {
	assert.Nil(t, getHut(t, newServer(t, osm.Tags{"website": "mailto:hut@example.org"})).Website)
}

func TestUnknownHutIsNotFound(t *testing.T) {
	assert.Equal(t, http.StatusNotFound, newServer(t, osm.Tags{}).Get("/huts/osm-node-2").Code)
}

func TestNearbyCableCarsExcludeDistantLiftsAndDragLifts(t *testing.T) {
	server := newServer(t, osm.Tags{},
		osmtest.NewWay(1, osm.Tags{"aerialway": "gondola", "name": "Near"}, orb.Point{11.4, 47.28}, orb.Point{11.4, 47.29}),
		osmtest.NewWay(2, osm.Tags{"aerialway": "gondola", "name": "Far"}, orb.Point{11.4, 47.1}, orb.Point{11.4, 47.2}),
		osmtest.NewWay(3, osm.Tags{"aerialway": "t-bar", "name": "Drag"}, orb.Point{11.4, 47.3}, orb.Point{11.4, 47.31}),
	)

	nearby := *getHut(t, server).NearbyCableCars

	require.Len(t, nearby, 1)
	assert.Equal(t, "Near", nearby[0].CableCar.Name)
	assert.InDelta(t, 1112, nearby[0].DistanceM, 1)
}

func TestListCrossesAntimeridian(t *testing.T) {
	server := newServer(t, osm.Tags{}, buildHut(2, 179.5, osm.Tags{}), buildHut(3, -179.5, osm.Tags{}))

	list := apptest.DecodeJSON[[]openapi.Hut](t, server.Get("/huts?bbox=179,47,-179,48"), http.StatusOK)

	require.Len(t, list, 2)
	assert.Equal(t, []string{"osm-node-2", "osm-node-3"}, []string{list[0].ID, list[1].ID})
}

func TestOperatorClosureOverridesSeasons(t *testing.T) {
	server := newServer(t, osm.Tags{"opening_hours": "24/7"})

	require.NoError(t, importRows(t, server, "osm-node-1,Closed,1 Jan,31 Dec"))

	assert.Equal(t, openapi.HutStatusClosed, getHut(t, server).Status)
}

func TestUpdatedAtIsReportTimeInLocalZone(t *testing.T) {
	server := newServer(t, osm.Tags{})

	require.NoError(t, importRows(t, server, "osm-node-1,closed,,,2025-01-09 07:10"))

	assert.Equal(t, "2025-01-09T06:10:00Z", getHut(t, server).UpdatedAt.UTC().Format(time.RFC3339))
}

func TestOpenStatusWithoutSeasonExpiresAfterTwoWeeks(t *testing.T) {
	server := newServer(t, osm.Tags{})

	require.NoError(t, importRows(t, server, "osm-node-1,open,,,2025-07-01"))

	hut := getHut(t, server)
	assert.Equal(t, openapi.Season{Start: "2025-07-01", End: "2025-07-15"}, hut.OpenCalendars[0].Season)
	assert.Equal(t, openapi.HutStatusUnknown, hut.Status)
}

func TestRowsOfOneHutAddSeasons(t *testing.T) {
	server := newServer(t, osm.Tags{})

	require.NoError(t, importRows(t, server, "osm-node-1,open,20 Dec,15 Apr\nosm-node-1,,1 Jun,30 Sep"))

	expected := []openapi.Season{{Start: "12-20", End: "04-15"}, {Start: "06-01", End: "09-30"}}
	assert.Equal(t, expected, getHut(t, server).OvernightSeasons)
}

func TestImportReplacesPreviousReport(t *testing.T) {
	server := newServer(t, osm.Tags{})
	require.NoError(t, importRows(t, server, "osm-node-1,closed"))

	require.NoError(t, importRows(t, server, "osm-node-1,,1 Jan,31 Dec"))

	assert.Equal(t, openapi.HutStatusOpen, getHut(t, server).Status)
}

func TestInvalidRowIsNamedAndNothingIsImported(t *testing.T) {
	server := newServer(t, osm.Tags{})
	errorsByRow := map[string]string{
		"osm-node-9,open":                   `row 3: unknown hut id "osm-node-9"`,
		"osm-node-1,,01/06/2027,30/09/2027": `row 3: season start: ambiguous date "01/06/2027"`,
		"osm-node-1,maybe":                  `row 3: invalid status "maybe"`,
		"osm-node-1,open":                   `row 3: status "open" conflicts with "closed"`,
	}
	for row, expected := range errorsByRow {
		err := importRows(t, server, "osm-node-1,closed\n"+row)

		require.ErrorContains(t, err, expected)
		assert.Equal(t, openapi.HutStatusUnknown, getHut(t, server).Status)
	}
}
