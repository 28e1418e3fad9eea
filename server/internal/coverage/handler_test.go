package coverage_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/osm/osmtest"
)

func TestCoverageHasNoFirstViewBeforeAnyImport(t *testing.T) {
	t.Parallel()

	response := apptest.NewServer(t).Get("/coverage")

	assert.JSONEq(t, `{"firstView": null, "attributions": []}`, response.Body.String())
}

func TestCoverageStartsInLatestImport(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	osmtest.Import(t, server.DB, osmtest.NewPeak(1, "Earlier", 47, 11, 3000))
	osmtest.Import(t, server.DB, osmtest.NewPeak(2, "Later", 61, 8, 2000))

	response := server.Get("/coverage")

	assert.JSONEq(t, `{"firstView": {"lat": 61, "lon": 8, "bearingDeg": 0}, "attributions": ["Test data"]}`, response.Body.String())
}
