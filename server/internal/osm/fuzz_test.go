package osm

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"
)

func FuzzParsedElevationExistsOnEarth(f *testing.F) {
	for _, value := range []string{"2962", "2.962 m", "2'962 m ü. M.", "14,505.3 ft", "-430", "1e400", "NaN", "2000;2100"} {
		f.Add(value)
	}
	f.Fuzz(func(t *testing.T, value string) {
		if elevationM := parseElevation(value); elevationM != nil {
			require.True(t, *elevationM >= -450 && *elevationM <= 8900, "elevation is %g m", *elevationM)
		}
	})
}

func FuzzParsedWayHasOneNodeIDPerVertex(f *testing.F) {
	f.Add("n1 t2027-01-09T08:00:00Z Tnatural=peak,name=Hoher%20%Ifen x10.1 y47.35")
	f.Add("w2 Thighway=path Nn1x11.08y47.49,n2x11.09y47.5")
	f.Add("w3 T%110000%= Nn1x11.08y47.49,n2xy")
	f.Add("r4 Troute=piste Mn1@label,w2@outer,w3@")
	f.Fuzz(func(t *testing.T, text string) {
		feature, err := parseOPL(text)
		if line, isLine := feature.Geometry.(orb.LineString); err == nil && isLine {
			require.Len(t, feature.NodeIDs, len(line))
		}
	})
}
