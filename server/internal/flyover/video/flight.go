package video

import (
	"context"
	"errors"
	"math"

	"github.com/paulmach/orb"

	"toposcope/server/internal/flyover/scene"
	"toposcope/server/internal/openapi"
)

// ErrNoTerrain reports a line of which no point lies on imported terrain.
var ErrNoTerrain = errors.New("the server has no terrain under the line")

// flight is a request's line and camera path in plane coordinates.
type flight struct {
	openapi.FlyoverPath
	plane scene.Plane
	// positions holds the points of Line, placed on the ground.
	positions []scene.Vector
}

func loadFlight(ctx context.Context, terrain TerrainSource, path openapi.FlyoverPath) (*flight, error) {
	points := make([]orb.Point, len(path.Line))
	for index, point := range path.Line {
		points[index] = orb.Point{point.Lon, point.Lat}
	}
	elevationsM, err := terrain.SampleElevations(ctx, points)
	if err != nil {
		return nil, err
	}
	middle := path.Keyframes[len(path.Keyframes)/2]
	result := &flight{FlyoverPath: path, plane: scene.NewPlane(orb.Point{middle.Lon, middle.Lat})}
	missingCount := 0
	for index, point := range path.Line {
		if math.IsNaN(elevationsM[index]) {
			elevationsM[index] = point.ElevationM
			missingCount++
		}
		result.positions = append(result.positions, result.plane.ProjectPoint(point.Lat, point.Lon, elevationsM[index]))
	}
	if missingCount == len(points) {
		return nil, ErrNoTerrain
	}
	return result, nil
}

// findInterval locates position, a fraction of a list of at least two items, between two of them.
func findInterval(itemCount int, position float64) (startIndex int, fraction float64) {
	exactIndex := position * float64(itemCount-1)
	startIndex = min(int(exactIndex), itemCount-2)
	return startIndex, exactIndex - float64(startIndex)
}

// getPose returns the camera and the marker's progress at time, a fraction of the duration.
func (f *flight) getPose(time float64) (pose scene.Pose, progress float64) {
	index, fraction := findInterval(len(f.Keyframes), time)
	from, to := f.Keyframes[index], f.Keyframes[index+1]
	return scene.Pose{
		Target: scene.InterpolateVector(
			f.plane.ProjectPoint(from.Lat, from.Lon, from.ElevationM), f.plane.ProjectPoint(to.Lat, to.Lon, to.ElevationM), fraction),
		RangeM:     scene.Interpolate(from.RangeM, to.RangeM, fraction),
		BearingDeg: scene.Interpolate(from.BearingDeg, to.BearingDeg, fraction),
		PitchDeg:   scene.Interpolate(from.PitchDeg, to.PitchDeg, fraction),
	}, scene.Interpolate(from.Progress, to.Progress, fraction)
}

func (f *flight) getMarker(progress float64) scene.Vector {
	index, fraction := findInterval(len(f.positions), progress)
	return scene.InterpolateVector(f.positions[index], f.positions[index+1], fraction)
}

type statistics struct{ distanceM, elevationM, ascentM float64 }

func (f *flight) getStatistics(progress float64) statistics {
	index, fraction := findInterval(len(f.Line), progress)
	from, to := f.Line[index], f.Line[index+1]
	return statistics{
		distanceM:  scene.Interpolate(from.DistanceM, to.DistanceM, fraction),
		elevationM: scene.Interpolate(from.ElevationM, to.ElevationM, fraction),
		ascentM:    scene.Interpolate(from.AscentM, to.AscentM, fraction),
	}
}
