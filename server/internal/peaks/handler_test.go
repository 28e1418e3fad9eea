package peaks_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/osm/osmtest"
)

func listPeakNames(t *testing.T, server *apptest.Server, query string) []string {
	t.Helper()
	var names []string
	for _, peak := range apptest.DecodeJSON[[]openapi.Peak](t, server.Get("/peaks?"+query), http.StatusOK) {
		names = append(names, peak.Name)
	}
	return names
}

func TestListPeaks(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	osmtest.Import(t, server.DB,
		osmtest.NewPeak(1, "Subsidiary", 47.002, 11, 3200),
		osmtest.NewPeak(2, "Main", 47, 11, 3277),
		osmtest.NewPeak(3, "West of antimeridian", -16.8, 179.9, 1241),
		osmtest.NewPeak(4, "East of antimeridian", -16.8, -179.9, 900),
		osmtest.NewPeak(5, "Same latitude", -16.8, 0, 900),
	)

	t.Run("orders by importance", func(t *testing.T) {
		assert.Equal(t, []string{"Main", "Subsidiary"}, listPeakNames(t, server, "bbox=10,46,12,48"))
	})
	t.Run("keeps the most important within limit", func(t *testing.T) {
		assert.Equal(t, []string{"Main"}, listPeakNames(t, server, "bbox=-180,-90,180,90&limit=1"))
	})
	t.Run("crosses the antimeridian when west exceeds east", func(t *testing.T) {
		assert.Equal(t, []string{"West of antimeridian", "East of antimeridian"}, listPeakNames(t, server, "bbox=179,-17,-179,-16"))
	})
	t.Run("returns an empty array for a bbox without summits", func(t *testing.T) {
		assert.JSONEq(t, "[]", server.Get("/peaks?bbox=1,1,2,2").Body.String())
	})
	t.Run("returns 400 for an invalid bbox", func(t *testing.T) {
		for _, bbox := range []string{"", "1,2,3", "a,b,c,d", "10,48,12,46", "10,46,12,91", "10,46,181,48", "NaN,46,12,48"} {
			assert.Equal(t, http.StatusBadRequest, server.Get("/peaks?bbox="+bbox).Code, bbox)
		}
	})
}

func TestGetPeak(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	habicht := osmtest.NewPeak(1, "Habicht", 47.04, 11.29, 3277)
	habicht.Tags["prominence"] = "556"
	osmtest.Import(t, server.DB, habicht)

	t.Run("returns the summit", func(t *testing.T) {
		assert.Equal(t, openapi.Peak{
			ID: "osm-node-1", Name: "Habicht", Lat: 47.04, Lon: 11.29,
			ElevationM: new(3277.0), ProminenceM: new(556.0), TimeZone: "Europe/Vienna",
			Photos: []openapi.Photo{}, PhotoUrls: []string{},
		}, apptest.DecodeJSON[openapi.Peak](t, server.Get("/peaks/osm-node-1"), http.StatusOK))
	})
	t.Run("returns 404 for an unknown id", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, server.Get("/peaks/osm-node-2").Code)
	})
}
