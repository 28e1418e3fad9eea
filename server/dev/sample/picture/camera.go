package picture

import (
	"math"

	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/raster"
)

const (
	radiansPerDegree = math.Pi / 180

	focalLengthPx   = 1.25 * widthPx
	summitDistanceM = 4_300
	// summitRiseM is the height of the summit above the camera, and summitY its row in the picture.
	summitRiseM = 420
	summitY     = 0.79 * heightPx

	// sectorWidthDeg is the range of bearings among which the camera of a lighting is selected.
	sectorWidthDeg = 100
)

// camera is level. Its horizon is shifted, as with a view camera, so that a column is a vertical plane.
type camera struct {
	position, forward orb.Point
	bearingRad        float64
	elevationM        float64
}

const horizonY = summitY - focalLengthPx*summitRiseM/summitDistanceM

// selectCamera returns the camera with the lowest foreground in the sector of lighting.
func selectCamera(elevation *raster.Grid, summit orb.Point, lighting Lighting) (best camera) {
	minObstruction := math.Inf(1)
	for offsetDeg := 0.0; offsetDeg <= sectorWidthDeg; offsetDeg += 5 {
		bearingRad := (lighting.minBearingDeg + offsetDeg) * radiansPerDegree
		east, north := math.Sincos(bearingRad)
		candidate := camera{
			position:   orb.Point{summit[0] - summitDistanceM*east, summit[1] - summitDistanceM*north},
			forward:    orb.Point{east, north},
			bearingRad: bearingRad,
			elevationM: elevation.SampleBilinear(summit) - summitRiseM,
		}
		if obstruction := candidate.measureObstruction(elevation); obstruction < minObstruction {
			best, minObstruction = candidate, obstruction
		}
	}
	return best
}

// measureObstruction sums, over a few columns, the highest row that the foreground reaches.
func (c *camera) measureObstruction(elevation *raster.Grid) (obstruction float64) {
	for x := 0; x <= widthPx; x += widthPx / 8 {
		topY := math.Inf(-1)
		for distanceM := float64(minDistanceM); distanceM < 0.7*summitDistanceM; distanceM += 100 {
			topY = max(topY, c.projectToY(elevation.SampleBilinear(c.locateSample(x, distanceM)), distanceM))
		}
		obstruction += topY
	}
	return obstruction
}

// locateSample returns the position in column x at distanceM along the camera's axis.
func (c *camera) locateSample(x int, distanceM float64) orb.Point {
	rightM := distanceM * float64(x-widthPx/2) / focalLengthPx
	return orb.Point{
		c.position[0] + distanceM*c.forward[0] + rightM*c.forward[1],
		c.position[1] + distanceM*c.forward[1] - rightM*c.forward[0],
	}
}

func (c *camera) projectToY(elevationM, distanceM float64) float64 {
	return horizonY + focalLengthPx*(elevationM-c.elevationM)/distanceM
}
