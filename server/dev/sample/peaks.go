package sample

import (
	"cmp"
	"maps"
	"slices"

	"github.com/paulmach/orb/planar"

	"toposcope/server/dev/sample/names"
	"toposcope/server/dev/sample/summits"
	"toposcope/server/internal/osm"
)

const (
	summitCount              = 480
	minProminenceM           = 28
	maxSubsidiaryProminenceM = 90
	maxSubsidiaryDistanceM   = 900
	// alternateNameInterval gives every nth summit a second name.
	alternateNameInterval = 12
)

// landmarkNames names the most important summits, in order. They include the cases that labels and
// search must handle: umlauts, ß, accents, punctuation, great length and several names.
var landmarkNames = []osm.Tags{
	{"name": "Großer Valdurn", "alt_name": "Piz Valdurn;Grand Valdourne"},
	{"name": "Monte Sorapiana"},
	{"name": "Hohe Zaluna", "name:it": "Cima Zaluna"},
	{"name": "Weißkarspitze"},
	{"name": "Piz Ravaisch"},
	{"name": "Tête d’Éclaire", "alt_name": "Lichtkopf"},
	{"name": "Königszahn"},
	{"name": "Östliche Schwarzbrunnkarspitze"},
	{"name": "Drei Wächter"},
	{"name": "Madrunella"},
	{"name": "Aiguille Méridionale des Trois Évêques"},
	{"name": "Ödenfluh"},
}

func (b *builder) addSummits() {
	candidates := summits.Find(b.land, minProminenceM)
	slices.SortStableFunc(candidates, func(first, second summits.Summit) int {
		return cmp.Compare(computeImportance(second), computeImportance(first))
	})
	b.summits = takeFirst(candidates, summitCount)

	var summitNames []string
	for _, summit := range b.summits {
		tags := b.nameSummit(summit, summitNames)
		summitNames = append(summitNames, tags["name"])
		tags["natural"] = "peak"
		tags["ele"] = formatInteger(summit.ElevationM)
		tags["prominence"] = formatInteger(summit.ProminenceM)
		b.addNode(summit.Point, tags)
		b.network.PinVertex(summit.Point)
	}
}

func computeImportance(summit summits.Summit) float64 {
	return summit.ProminenceM * summit.ElevationM * summit.ElevationM
}

// nameSummit returns the name tags of summit. earlierNames belongs to the summits before it.
func (b *builder) nameSummit(summit summits.Summit, earlierNames []string) osm.Tags {
	rank := len(earlierNames)
	if rank < len(landmarkNames) {
		return maps.Clone(landmarkNames[rank])
	}
	for index, mainName := range earlierNames {
		if !isSubsidiary(summit, b.summits[index]) {
			continue
		}
		if name, isAvailable := b.names.GenerateSubsidiaryName(mainName); isAvailable {
			return osm.Tags{"name": name}
		}
	}
	kind := selectNameKind(summit)
	tags := osm.Tags{"name": b.names.GenerateName(kind, summit.Point)}
	if rank%alternateNameInterval == 0 {
		tags["alt_name"] = b.names.GenerateName(kind, summit.Point)
	}
	return tags
}

func isSubsidiary(summit, main summits.Summit) bool {
	return summit.ProminenceM < maxSubsidiaryProminenceM && summit.ElevationM < main.ElevationM &&
		planar.Distance(summit.Point, main.Point) < maxSubsidiaryDistanceM
}

func selectNameKind(summit summits.Summit) names.Kind {
	switch {
	case summit.ElevationM >= 2_500:
		return names.HighSummit
	case summit.ElevationM >= 1_500:
		return names.Summit
	default:
		return names.Hill
	}
}
