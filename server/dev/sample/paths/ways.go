package paths

import (
	"maps"

	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/polyline"
)

const (
	maxCornerCutM = 20
	wayToleranceM = 0.7
)

// Way is a line between two junctions. Ways that meet have exactly equal end points.
type Way struct {
	Line orb.LineString
	Tags map[string]string
}

// BuildWays returns the network's final geometry, with switchbacks, grades and bridges over rivers.
func (n *Network) BuildWays(rivers []orb.LineString) []Way {
	var ways []Way
	for _, cells := range n.sections {
		line := orb.LineString{n.positions[cells[0]]}
		for index := 1; index < len(cells); index++ {
			cell := cells[index]
			line = append(line, n.positions[cell])
			if n.isJunction[cell] {
				ways = append(ways, n.shapeWays(line, n.usages[newEdge(cells[index-1], cell)], rivers)...)
				line = orb.LineString{n.positions[cell]}
			}
		}
	}
	return ways
}

func (n *Network) shapeWays(centerLine orb.LineString, wayUsage usage, rivers []orb.LineString) []Way {
	line := addSwitchbacks(centerLine, n.land.Elevation, wayUsage.route.Profile)
	line = polyline.Simplify(polyline.RoundCorners(line, maxCornerCutM), wayToleranceM)
	var ways []Way
	for _, waySpan := range splitAtBridges(line, rivers) {
		tags := n.buildTags(centerLine, wayUsage)
		if waySpan.isBridge {
			tags["bridge"] = "yes"
		}
		ways = append(ways, Way{waySpan.line, tags})
	}
	return ways
}

func (n *Network) buildTags(centerLine orb.LineString, wayUsage usage) map[string]string {
	tags := maps.Clone(wayUsage.route.Tags)
	if wayUsage.overlay != nil {
		maps.Copy(tags, wayUsage.overlay.Tags)
	}
	if maxGrade := wayUsage.route.MaxSACGrade; maxGrade > 0 {
		tags["sac_scale"] = sacScales[min(computeSACGrade(centerLine, n.land), maxGrade)-1]
	}
	return tags
}
