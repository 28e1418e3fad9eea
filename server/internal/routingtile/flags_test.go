package routingtile

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestComputeFlagsResolvesAccess(t *testing.T) {
	t.Parallel()
	const footAndSki = footAccess | skiAccess
	cases := map[string]struct {
		row      wayRow
		expected wayFlags
	}{
		"untagged path":                  {wayRow{TrailClass: "path"}, anyAccess},
		"access=private":                 {wayRow{TrailClass: "path", Access: "private"}, 0},
		"access=private with foot=yes":   {wayRow{TrailClass: "path", Access: "private", Foot: "yes"}, footAndSki},
		"access=agricultural;forestry":   {wayRow{RoadClass: "track", Access: "agricultural;forestry"}, 0},
		"foot=no":                        {wayRow{RoadClass: "minor", Foot: "no"}, bikeForwardAccess | bikeBackwardAccess},
		"motorway":                       {wayRow{RoadClass: "major", Highway: "motorway"}, 0},
		"one-way street":                 {wayRow{RoadClass: "minor", Oneway: "yes"}, footAndSki | bikeForwardAccess},
		"reversed one-way street":        {wayRow{RoadClass: "minor", Oneway: "-1"}, footAndSki | bikeBackwardAccess},
		"one-way street with contraflow": {wayRow{RoadClass: "minor", Oneway: "yes", OnewayBicycle: "no"}, anyAccess},
		"roundabout":                     {wayRow{RoadClass: "minor", Junction: "roundabout"}, footAndSki | bikeForwardAccess},
		"footway":                        {wayRow{TrailClass: "path", Highway: "footway"}, footAndSki},
		"footway with bicycle=yes":       {wayRow{TrailClass: "path", Highway: "footway", Bicycle: "yes"}, anyAccess},
		"T2 path":                        {wayRow{TrailClass: "path", SacGrade: 2}, footAndSki},
		"T2 path with mtb:scale=1":       {wayRow{TrailClass: "path", SacGrade: 2, MtbScale: "1"}, anyAccess},
		"via ferrata":                    {wayRow{TrailClass: "via_ferrata"}, footAccess},
		"ski tour off any highway":       {wayRow{IsSkiTour: true}, skiAccess},
		"run with foot=no":               {wayRow{IsPiste: true, Foot: "no"}, skiAccess},
		"ski tour with ski=no":           {wayRow{IsSkiTour: true, Ski: "no"}, 0},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, computeFlags(testCase.row)&anyAccess)
		})
	}
}
