package routingtile

import (
	"context"
	"errors"
	"math"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"

	"toposcope/server/internal/terrain"
)

const (
	// Longer segments are subdivided, so that costs see the terrain between sparse nodes.
	maxSegmentLengthM   = 60
	slopeSampleSpacingM = 30
)

// vertex is a point of an edge. elevationM and slopeDeg are NaN where terrain is missing.
type vertex struct {
	point                orb.Point
	elevationM, slopeDeg float64
}

func sampleVertices(ctx context.Context, sampler *terrain.Sampler, edge edge) ([]vertex, error) {
	if edge.way.flags&(bridgeFlag|tunnelFlag) != 0 {
		return interpolateVertices(ctx, sampler, edge)
	}
	points := subdivideLine(edge.way.line[edge.startIndex : edge.endIndex+1])
	vertices := make([]vertex, len(points))
	for index, point := range points {
		var err error
		if vertices[index], err = sampleVertex(ctx, sampler, point); err != nil {
			return nil, err
		}
	}
	return vertices, nil
}

// interpolateVertices gives a bridge or tunnel a constant gradient between the ends of its way.
func interpolateVertices(ctx context.Context, sampler *terrain.Sampler, edge edge) ([]vertex, error) {
	line := edge.way.line
	first, firstErr := sampleVertex(ctx, sampler, line[0])
	last, lastErr := sampleVertex(ctx, sampler, line[len(line)-1])
	if err := errors.Join(firstErr, lastErr); err != nil {
		return nil, err
	}
	gradient := (last.elevationM - first.elevationM) / max(1, orbgeo.Length(line))
	distanceM := orbgeo.Length(line[:edge.startIndex+1])
	previous := line[edge.startIndex]
	var vertices []vertex
	for _, point := range line[edge.startIndex : edge.endIndex+1] {
		distanceM += orbgeo.Distance(previous, point)
		vertices = append(vertices, vertex{point: point, elevationM: first.elevationM + gradient*distanceM})
		previous = point
	}
	return vertices, nil
}

func subdivideLine(line orb.LineString) []orb.Point {
	points := []orb.Point{line[0]}
	for index, end := range line[1:] {
		start := line[index]
		partCount := math.Ceil(orbgeo.Distance(start, end) / maxSegmentLengthM)
		for part := 1.0; part < partCount; part++ {
			fraction := part / partCount
			points = append(points, orb.Point{
				start.Lon() + fraction*(end.Lon()-start.Lon()),
				start.Lat() + fraction*(end.Lat()-start.Lat()),
			})
		}
		points = append(points, end)
	}
	return points
}

// sampleVertex computes the slope by Horn's method, as the app does for the steepness overlay.
func sampleVertex(ctx context.Context, sampler *terrain.Sampler, point orb.Point) (vertex, error) {
	latitudeDeg := min(85, math.Abs(point.Lat()))
	terrainZoom := terrain.GetDeepestZoom(latitudeDeg)
	step := slopeSampleSpacingM / terrain.GetPixelSizeM(latitudeDeg, terrainZoom)
	margin := int(math.Ceil(step)) + terrain.CubicMarginCells
	window, err := sampler.ReadWindow(ctx, terrainZoom, terrain.GetPixelRect(point.Bound(), terrainZoom).Inset(-margin))
	if err != nil {
		return vertex{}, err
	}
	x, y := terrain.ProjectToPixel(point, terrainZoom)
	getElevationM := func(column, row float64) float64 {
		return float64(window.InterpolateElevation(x+column*step, y+row*step))
	}
	southEastRiseM := getElevationM(1, 1) - getElevationM(-1, -1)
	northEastRiseM := getElevationM(1, -1) - getElevationM(-1, 1)
	eastRiseM := southEastRiseM + northEastRiseM + 2*(getElevationM(1, 0)-getElevationM(-1, 0))
	southRiseM := southEastRiseM - northEastRiseM + 2*(getElevationM(0, 1)-getElevationM(0, -1))
	slopeRad := math.Atan(math.Hypot(eastRiseM, southRiseM) / (8 * slopeSampleSpacingM))
	return vertex{point: point, elevationM: getElevationM(0, 0), slopeDeg: slopeRad * 180 / math.Pi}, nil
}
