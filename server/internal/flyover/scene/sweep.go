package scene

import "math"

// groundSample is where the plane of one image column meets the ground at one distance.
type groundSample struct{ y, depthM float32 }

func (s groundSample) add(step groundSample) groundSample {
	return groundSample{s.y + step.y, s.depthM + step.depthM}
}

// getColumnStep returns the change per image column towards the sample of the next ray.
func (s groundSample) getColumnStep(next groundSample) groundSample {
	return groundSample{(next.y - s.y) / columnsPerRay, (next.depthM - s.depthM) / columnsPerRay}
}

// sweep moves a cross-section of the ground away from the camera. Its slices have an entry per ray.
type sweep struct {
	heights *Heights
	camera  *Camera
	// far lies forwardM ahead of the eye, and near one step before it.
	forwardM  float64
	near, far []groundSample
	// tangents holds the sideways offset per metre of depth.
	tangents, offsetsM, elevationsM []float32
}

func newSweep(heights *Heights, camera *Camera, rayCount int) *sweep {
	s := &sweep{
		heights:     heights,
		camera:      camera,
		forwardM:    findNearestGroundM(heights, camera),
		near:        make([]groundSample, rayCount),
		far:         make([]groundSample, rayCount),
		tangents:    make([]float32, rayCount),
		offsetsM:    make([]float32, rayCount),
		elevationsM: make([]float32, rayCount),
	}
	for ray := range s.tangents {
		s.tangents[ray] = float32((float64(ray*columnsPerRay) + 0.5 - camera.centerX) / camera.focalLength)
	}
	// The first pass only finds the offsets.
	s.sampleCrossSection()
	s.sampleCrossSection()
	return s
}

// findNearestGroundM returns how far ahead the bottom row can first meet the ground. In a steep
// view that is behind the eye.
func findNearestGroundM(heights *Heights, camera *Camera) float64 {
	forward, up := camera.getRowDirection(camera.height)
	if forward < 0 {
		return forward / -up * max(0, camera.eye.Z-heights.minElevationM)
	}
	return forward / -up * max(0, camera.eye.Z-heights.maxElevationM)
}

func (s *sweep) getStepM() float64 {
	return max(minCellSizeM, stepPerDistance*math.Hypot(s.forwardM, s.camera.getAltitudeM()))
}

func (s *sweep) advanceCrossSection() {
	s.forwardM += s.getStepM()
	s.near, s.far = s.far, s.near
	s.sampleCrossSection()
}

// sampleCrossSection takes each ray's sideways offset, which depends on the depth that it is about
// to find, from the previous cross-section. The error stays below a pixel.
func (s *sweep) sampleCrossSection() {
	camera := s.camera
	x, y := camera.getGroundPoint(s.forwardM, 0)
	line := transect{x, y, camera.cosBearing, camera.sinBearing}
	coarse, fine, fineWeight := s.heights.selectLevels(s.getStepM())
	clear(s.elevationsM)
	if fineWeight < 1 {
		coarse.elevationsM.addSamples(s.elevationsM, line, s.offsetsM, float32(1-fineWeight))
	}
	if fineWeight > 0 {
		fine.elevationsM.addSamples(s.elevationsM, line, s.offsetsM, float32(fineWeight))
	}
	s.projectElevations()
}

// projectElevations is Camera.ProjectPoint, with the terms that a cross-section shares computed once.
func (s *sweep) projectElevations() {
	sinPitch, cosPitch, eyeM := float32(s.camera.sinPitch), float32(s.camera.cosPitch), float32(s.camera.eye.Z)
	centerY, focalLength := float32(s.camera.centerY), float32(s.camera.focalLength)
	levelDepthM, levelRiseM := float32(s.forwardM)*sinPitch, float32(s.forwardM)*cosPitch
	samples, offsetsM, tangents := s.far, s.offsetsM, s.tangents
	for ray, elevationM := range s.elevationsM {
		upM := elevationM - eyeM
		depthM := levelDepthM - upM*cosPitch
		if depthM < nearDepthM {
			depthM = nearDepthM
		}
		samples[ray] = groundSample{y: centerY - focalLength*(levelRiseM+upM*sinPitch)/depthM, depthM: depthM}
		offsetsM[ray] = tangents[ray] * depthM
	}
}
