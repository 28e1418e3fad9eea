package scene

import (
	"math"

	"github.com/paulmach/orb"

	"toposcope/server/internal/flyover/canvas"
)

const (
	// focalLengthPerWidth equals FOCAL_LENGTH_PER_WIDTH, with which the app frames the shots.
	focalLengthPerWidth = 1.369
	// The target lies below the middle of the image, which brings the skyline out from under the title.
	targetHeightShare  = 0.535
	nearDepthM         = 20
	baseVisibilityM    = 40_000
	visibilityPerRange = 3
)

// Pose describes a camera that looks at Target from the distance RangeM. Pitch 0 is straight down.
type Pose struct {
	Target                       Vector
	RangeM, BearingDeg, PitchDeg float64
}

// Camera is a perspective projection. Depth is measured along its axis.
type Camera struct {
	RangeM                                     float64
	eye                                        Vector
	sinBearing, cosBearing, sinPitch, cosPitch float64
	// These are in pixels.
	height, centerX, centerY, focalLength float64
}

// NewCamera returns the camera of an image of the given size.
func NewCamera(pose Pose, width, height int) *Camera {
	camera := &Camera{
		RangeM:      pose.RangeM,
		height:      float64(height),
		centerX:     float64(width) / 2,
		centerY:     targetHeightShare * float64(height),
		focalLength: focalLengthPerWidth * float64(width),
	}
	camera.sinBearing, camera.cosBearing = math.Sincos(pose.BearingDeg * math.Pi / 180)
	camera.sinPitch, camera.cosPitch = math.Sincos(pose.PitchDeg * math.Pi / 180)
	camera.eye = Vector{
		X: pose.Target.X - pose.RangeM*camera.sinPitch*camera.sinBearing,
		Y: pose.Target.Y + pose.RangeM*camera.sinPitch*camera.cosBearing,
		Z: pose.Target.Z + camera.getAltitudeM(),
	}
	return camera
}

// Projection is a point in the image.
type Projection struct {
	canvas.Point
	DepthM float64
}

// IsInFront is false for a point behind the camera, whose position is meaningless.
func (p Projection) IsInFront() bool {
	return p.DepthM > nearDepthM
}

// ProjectPoint returns where point appears.
func (c *Camera) ProjectPoint(point Vector) Projection {
	eastM, southM, upM := point.X-c.eye.X, point.Y-c.eye.Y, point.Z-c.eye.Z
	forwardM := eastM*c.sinBearing - southM*c.cosBearing
	depthM := forwardM*c.sinPitch - upM*c.cosPitch
	return Projection{DepthM: depthM, Point: canvas.Point{
		X: c.centerX + c.focalLength*(eastM*c.cosBearing+southM*c.sinBearing)/depthM,
		Y: c.centerY - c.focalLength*(forwardM*c.cosPitch+upM*c.sinPitch)/depthM,
	}}
}

// getAltitudeM returns the height of the eye above the target.
func (c *Camera) getAltitudeM() float64 {
	return c.RangeM * c.cosPitch
}

// getVisibilityM returns the depth at which haze hides the ground completely.
func (c *Camera) getVisibilityM() float64 {
	return baseVisibilityM + visibilityPerRange*c.RangeM
}

// getRowDirection returns how far the rays of image row y advance and rise per metre of depth.
func (c *Camera) getRowDirection(y float64) (forward, up float64) {
	tangent := (c.centerY - y) / c.focalLength
	return c.sinPitch + tangent*c.cosPitch, tangent*c.sinPitch - c.cosPitch
}

// getGroundPoint returns the position that lies forwardM ahead of the eye and rightM to its right.
func (c *Camera) getGroundPoint(forwardM, rightM float64) (x, y float64) {
	return c.eye.X + forwardM*c.sinBearing + rightM*c.cosBearing, c.eye.Y - forwardM*c.cosBearing + rightM*c.sinBearing
}

// ListViewCorners returns points in the plane that enclose the visible ground within distanceM.
func (c *Camera) ListViewCorners(distanceM float64) orb.MultiPoint {
	var corners orb.MultiPoint
	for _, side := range []float64{-c.centerX / c.focalLength, c.centerX / c.focalLength} {
		nearX, nearY := c.getGroundPoint(-c.getAltitudeM()/2, side*c.RangeM)
		farX, farY := c.getGroundPoint(distanceM, side*distanceM)
		corners = append(corners, orb.Point{nearX, nearY}, orb.Point{farX, farY})
	}
	return corners
}
