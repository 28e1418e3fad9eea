package main

import (
	"fmt"
	"math"
	"math/rand/v2"
	"net/url"
	"slices"
	"strings"

	"toposcope/server/internal/geo"
	"toposcope/server/internal/search"
)

const (
	sampleCount   = 200
	minBoxSizeDeg = 0.05
)

// searchKinds lists the ways in which a user types a name.
var searchKinds = []struct {
	name      string
	buildText func(random *rand.Rand, name []rune) string
}{
	{"two-letters", func(_ *rand.Rand, name []rune) string { return string(name[:2]) }},
	{"prefix", func(random *rand.Rand, name []rune) string { return string(name[:3+random.IntN(len(name)-2)]) }},
	{"later-word", func(_ *rand.Rand, name []rune) string { return string(name)[strings.LastIndex(string(name), " ")+1:] }},
	{"typo", func(random *rand.Rand, name []rune) string {
		name[random.IntN(len(name))] = 'a' + random.Int32N(26)
		return string(name)
	}},
}

// workload holds requests around a sample of the summits, in random order.
type workload struct {
	summits       []summit
	boxes         []geo.BBox
	queriesByKind map[string][]search.Query
}

func buildWorkload(summitCount int, seed uint64) workload {
	random := rand.New(rand.NewPCG(seed, 1))
	result := workload{summits: sampleSummits(random, summitCount), queriesByKind: map[string][]search.Query{}}
	for index, target := range result.summits {
		sizeDeg := minBoxSizeDeg * math.Pow(360/minBoxSizeDeg, random.Float64())
		result.boxes = append(result.boxes, geo.NewBBox(target.point.Bound().Pad(sizeDeg/2)))
		for _, kind := range searchKinds {
			query := search.Query{Text: kind.buildText(random, []rune(target.name))}
			if index%2 == 0 {
				query.Origin = &target.point
			}
			result.queriesByKind[kind.name] = append(result.queriesByKind[kind.name], query)
		}
	}
	return result
}

func sampleSummits(random *rand.Rand, summitCount int) []summit {
	var samples []summit
	stride := summitCount / sampleCount
	index := random.IntN(stride)
	for candidate := range generateSummits(summitCount, defaultSeed) {
		if index++; index%stride == 0 {
			samples = append(samples, candidate)
		}
	}
	random.Shuffle(len(samples), func(a, b int) { samples[a], samples[b] = samples[b], samples[a] })
	return samples
}

// listQueries returns the first countPerKind queries of each kind.
func (w workload) listQueries(countPerKind int) []search.Query {
	var queries []search.Query
	for _, kind := range searchKinds {
		queries = slices.Concat(queries, w.queriesByKind[kind.name][:countPerKind])
	}
	return queries
}

func formatSearchPath(query search.Query) string {
	path := "/search?q=" + url.QueryEscape(query.Text)
	if query.Origin == nil {
		return path
	}
	return fmt.Sprintf("%s&lat=%f&lon=%f", path, query.Origin.Lat(), query.Origin.Lon())
}

func formatPeaksPath(box geo.BBox) string {
	return fmt.Sprintf("/peaks?bbox=%f,%f,%f,%f", box.West, box.South, box.East, box.North)
}
