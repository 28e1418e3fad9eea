package sampleschedules

import (
	"net/http"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/osm/osmtest"
)

func TestLoadYieldsEveryHutStatusMonthsLater(t *testing.T) {
	server := apptest.NewServer(t)
	features := []osm.Feature{osmtest.NewWay(1, osm.Tags{"aerialway": "cable_car"}, orb.Point{-30, 45.98}, orb.Point{-30, 46})}
	for id := range int64(6) {
		features = append(features, osmtest.NewNode(id+1, 46, -30+float64(id)/100, osm.Tags{"tourism": "alpine_hut", "name": "Hut"}))
	}
	osmtest.Import(t, server.DB, features...)

	require.NoError(t, Load(t.Context(), server.DB, time.Now().AddDate(0, -4, 0)))

	var statuses []openapi.HutStatus
	for _, hut := range apptest.DecodeJSON[[]openapi.Hut](t, server.Get("/huts?bbox=-31,45,-29,47"), http.StatusOK) {
		statuses = append(statuses, hut.Status)
	}
	assert.Subset(t, statuses, []openapi.HutStatus{"open", "closed", "unknown"})
}
