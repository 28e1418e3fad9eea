// Package sample generates a fictional mountain island for development and end-to-end tests.
//
// The result is deterministic on one CPU architecture. Floating-point differences between
// architectures can move valleys, so every feature derives its position from the terrain.
// Positions are in metres from the island's centre until a feature is added.
package sample

import (
	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/landscape"
	"toposcope/server/dev/sample/names"
	"toposcope/server/dev/sample/paths"
	"toposcope/server/dev/sample/relief"
	"toposcope/server/dev/sample/summits"
	"toposcope/server/internal/osm"
)

const (
	// SourceName is the name under which the island is recorded as a data source.
	SourceName = "sample island"
	// StepCount is the number of times that GenerateIsland calls reportStep.
	StepCount = relief.StepCount + 1
)

// Island is the generated terrain, from which the features derive.
type Island struct {
	land *landscape.Landscape
}

// GenerateIsland generates the terrain, and calls reportStep after each step.
func GenerateIsland(reportStep func()) Island {
	defer reportStep()
	return Island{landscape.New(relief.Generate(reportStep))}
}

// builder holds the features so far, and the positions on which later features depend.
type builder struct {
	featureList

	land    *landscape.Landscape
	names   *names.Generator
	network *paths.Network

	// summits is sorted by descending importance.
	summits     []summits.Summit
	rivers      []orb.LineString
	settlements []orb.Point
	// huts is sorted by distance from the highest summit.
	huts []orb.Point
}

// GenerateFeatures returns everything on the island's map as OSM features.
func (i Island) GenerateFeatures() []osm.Feature {
	b := &builder{featureList: newFeatureList(), land: i.land, names: names.NewGenerator(), network: paths.NewNetwork(i.land)}
	b.addOcean()
	b.addLakes()
	b.addWaterways()
	b.addSummits()
	settlementMask := b.addSettlements()
	b.addLandCover(settlementMask)
	b.addNationalPark()
	b.addForestTracks()
	b.addHuts()
	b.addTrails()
	b.addCableCars()
	b.addSkiArea()
	b.addSkiTours()
	for _, way := range b.network.BuildWays(b.rivers) {
		b.addRoutableWay(way.Line, way.Tags)
	}
	return b.features
}

func (b *builder) sampleElevation(point orb.Point) float64 {
	return b.land.Elevation.SampleBilinear(point)
}

func (b *builder) getHighestPoint() orb.Point {
	return b.summits[0].Point
}

// takeFirst returns the first count items, or all if there are fewer.
func takeFirst[T any](items []T, count int) []T {
	return items[:min(count, len(items))]
}
