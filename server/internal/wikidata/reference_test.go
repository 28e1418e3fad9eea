//go:build reference

package wikidata

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/internal/referencetest"
)

func TestReferenceEntityGivesEverestItsNamesAndProminence(t *testing.T) {
	db := databasetest.Open(t)
	osmtest.Import(t, db, osmtest.NewNode(1, 27.99, 86.93, osm.Tags{"natural": "peak", "name": "Peak XV", "wikidata": "Q513"}))

	result, err := ImportFiles(t.Context(), db, referencetest.FindFiles(t, "samples/wikidata-*"), io.Discard)

	require.NoError(t, err)
	assert.Equal(t, Result{ItemCount: 1, PeakCount: 1}, result)
	assert.Equal(t, new(8849.0), findPeak(t, db, "Джомолунгма").ProminenceM)
}
