package osm

import (
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParsePolygonReadsExportedLine(t *testing.T) {
	const one, two = "000000000000F03F", "0000000000000040"
	geometry := "0106000020E6100000010000000103000020E61000000100000004000000" + one + one + two + one + two + two + one + one

	feature, err := parsePolygon(geometry + "\tway\t7\t2020-01-01T00:00:00Z\t" + `{"name":"Süd \\"A\\\\B\\""}`)

	require.NoError(t, err)
	assert.Equal(t, Feature{
		Type: Way, ID: 7, Tags: Tags{"name": `Süd "A\B"`}, EditedAt: time.Date(2020, 1, 1, 0, 0, 0, 0, time.UTC),
		Geometry: orb.MultiPolygon{{{{1, 1}, {2, 1}, {2, 2}, {1, 1}}}},
	}, feature)
}
