package scene

import "math"

const (
	// Heights are sampled at every columnsPerRay-th image column, and interpolated between.
	columnsPerRay = 4
	// A pixel that is this much deeper than the one below it lies beyond a silhouette.
	silhouetteDepthRatio = 1.02
)

// DepthBuffer holds the depth of the ground at each pixel. One goroutine reuses it for its frames.
type DepthBuffer struct {
	width, height int
	// depthsM is in row-major order, and 0 in the sky.
	depthsM     []float32
	silhouettes []silhouette
	// topRows holds the highest filled row of each column, and crestsY the exact top of its ground.
	topRows []int
	crestsY []float32
}

// silhouette is the height y at which nearer ground ends in an image column.
type silhouette struct {
	column int
	y      float32
}

// groundSample is where the plane of one image column meets the ground at one distance.
type groundSample struct{ y, depthM float32 }

// NewDepthBuffer returns a buffer whose width is a multiple of 4.
func NewDepthBuffer(width, height int) *DepthBuffer {
	return &DepthBuffer{
		width:   width,
		height:  height,
		depthsM: make([]float32, width*height),
		topRows: make([]int, width),
		crestsY: make([]float32, width),
	}
}

// CastRays fills the buffer by projecting cross-sections of the ground from front to back.
func (b *DepthBuffer) CastRays(heights *Heights, camera *Camera) {
	clear(b.depthsM)
	b.silhouettes = b.silhouettes[:0]
	for column := range b.width {
		b.topRows[column], b.crestsY[column] = b.height, float32(b.height)
	}
	rayCount := b.width/columnsPerRay + 1
	previous, current := make([]groundSample, rayCount), make([]groundSample, rayCount)
	forwardM := findNearestGroundM(heights, camera)
	sampleCrossSection(heights, camera, forwardM, current, previous)
	for forwardM < camera.getVisibilityM() {
		forwardM += getStepM(camera, forwardM)
		sampleCrossSection(heights, camera, forwardM, previous, current)
		b.fillBetween(previous, current)
		previous, current = current, previous
	}
	for column, crestY := range b.crestsY {
		b.silhouettes = append(b.silhouettes, silhouette{column, crestY})
	}
}

// IsHidden reports whether ground lies in front of point by more than tolerance, a share of its
// depth. Outside the image, the nearest pixel decides.
func (b *DepthBuffer) IsHidden(point Projection, tolerance float64) bool {
	column, row := max(0, min(b.width-1, int(point.X))), max(0, min(b.height-1, int(point.Y)))
	depthM := float64(b.depthsM[row*b.width+column])
	return depthM != 0 && depthM < point.DepthM*(1-tolerance)
}

func getStepM(camera *Camera, forwardM float64) float64 {
	return stepPerDistance * math.Hypot(forwardM, camera.getAltitudeM())
}

// findNearestGroundM returns how far ahead the bottom row can first meet the ground. In a steep
// view that is behind the eye.
func findNearestGroundM(heights *Heights, camera *Camera) float64 {
	forward, up := camera.getRowDirection(2 * camera.centerY)
	if forward < 0 {
		return forward / -up * max(0, camera.eye.Z-heights.minElevationM)
	}
	return forward / -up * max(0, camera.eye.Z-heights.maxElevationM)
}

// sampleCrossSection takes each ray's sideways offset, which depends on the depth that it is about
// to find, from the previous cross-section. The error stays below a pixel.
func sampleCrossSection(heights *Heights, camera *Camera, forwardM float64, previous, samples []groundSample) {
	coarse, fine, fineWeight := heights.selectLevels(getStepM(camera, forwardM))
	tangentPerColumn := 1 / camera.focalLength
	for index := range samples {
		rightM := (float64(index*columnsPerRay) + 0.5 - camera.centerX) * tangentPerColumn * float64(previous[index].depthM)
		x, y := camera.getGroundPoint(forwardM, rightM)
		elevationM := coarse.elevationsM.sampleValue(x, y)
		if fineWeight > 0 {
			elevationM = Interpolate(elevationM, fine.elevationsM.sampleValue(x, y), fineWeight)
		}
		upM := elevationM - camera.eye.Z
		depthM := max(nearDepthM, forwardM*camera.sinPitch-upM*camera.cosPitch)
		samples[index] = groundSample{
			y:      float32(camera.centerY - camera.focalLength*(forwardM*camera.cosPitch+upM*camera.sinPitch)/depthM),
			depthM: float32(depthM),
		}
	}
}

// fillBetween fills the pixels that the strip of ground between two cross-sections newly covers.
func (b *DepthBuffer) fillBetween(near, far []groundSample) {
	for ray := range len(far) - 1 {
		if far[ray].y >= near[ray].y && far[ray+1].y >= near[ray+1].y {
			continue
		}
		for offset := range columnsPerRay {
			column, fraction := ray*columnsPerRay+offset, float32(offset)/columnsPerRay
			if top := interpolateSample(far[ray], far[ray+1], fraction); top.y < b.crestsY[column] {
				b.fillColumn(column, interpolateSample(near[ray], near[ray+1], fraction), top)
			}
		}
	}
}

func (b *DepthBuffer) fillColumn(column int, bottom, top groundSample) {
	crestY, row := b.crestsY[column], b.topRows[column]
	b.crestsY[column] = top.y
	centerY := float32(row) - 0.5
	if centerY < top.y {
		return
	}
	depthPerRowM := (top.depthM - bottom.depthM) / (bottom.y - top.y)
	depthM := bottom.depthM + (bottom.y-centerY)*depthPerRowM
	if row < b.height && depthM > silhouetteDepthRatio*b.depthsM[row*b.width+column] {
		b.silhouettes = append(b.silhouettes, silhouette{column, crestY})
	}
	for ; row > 0 && centerY >= top.y; centerY-- {
		row--
		b.depthsM[row*b.width+column] = depthM
		depthM += depthPerRowM
	}
	b.topRows[column] = row
}

func interpolateSample(from, to groundSample, fraction float32) groundSample {
	return groundSample{Interpolate(from.y, to.y, fraction), Interpolate(from.depthM, to.depthM, fraction)}
}
