package scene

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
	crests      []crest
}

// crest is the top of the ground that an image column has received so far.
type crest struct {
	y float32
	// row is the highest filled row, and depthM the depth there.
	depthM float32
	row    int
}

// silhouette is the height y at which nearer ground ends in an image column.
type silhouette struct {
	column int
	y      float32
}

// NewDepthBuffer returns a buffer whose width is a multiple of 4.
func NewDepthBuffer(width, height int) *DepthBuffer {
	return &DepthBuffer{
		width:   width,
		height:  height,
		depthsM: make([]float32, width*height),
		crests:  make([]crest, width),
	}
}

// CastRays fills the buffer by projecting cross-sections of the ground from front to back.
func (b *DepthBuffer) CastRays(heights *Heights, camera *Camera) {
	b.silhouettes = b.silhouettes[:0]
	for column := range b.crests {
		b.crests[column] = crest{y: float32(b.height), row: b.height}
	}
	sweep := newSweep(heights, camera, b.width/columnsPerRay+1)
	for sweep.forwardM < camera.getVisibilityM() {
		sweep.advanceCrossSection()
		b.fillBetween(sweep.near, sweep.far)
	}
	for column, top := range b.crests {
		b.silhouettes = append(b.silhouettes, silhouette{column, top.y})
		for row := range top.row {
			b.depthsM[row*b.width+column] = 0
		}
	}
}

// getRow returns the depths of the row nearest to y.
func (b *DepthBuffer) getRow(y int) []float32 {
	return b.depthsM[max(0, min(b.height-1, y))*b.width:][:b.width]
}

// IsHidden reports whether ground lies in front of point by more than tolerance, a share of its
// depth. Outside the image, the nearest pixel decides.
func (b *DepthBuffer) IsHidden(point Projection, tolerance float64) bool {
	depthM := float64(b.getRow(int(point.Y))[max(0, min(b.width-1, int(point.X)))])
	return depthM != 0 && depthM < point.DepthM*(1-tolerance)
}

// fillBetween fills the pixels that the strip of ground between two cross-sections newly covers.
func (b *DepthBuffer) fillBetween(near, far []groundSample) {
	for ray := range len(far) - 1 {
		if far[ray].y < near[ray].y || far[ray+1].y < near[ray+1].y {
			b.fillQuad(ray*columnsPerRay, near[ray], near[ray+1], far[ray], far[ray+1])
		}
	}
}

// fillQuad fills the columns between two rays. bottom and top lie in firstColumn.
func (b *DepthBuffer) fillQuad(firstColumn int, bottom, bottomRight, top, topRight groundSample) {
	bottomStep, topStep := bottom.getColumnStep(bottomRight), top.getColumnStep(topRight)
	crests, depthsM, width := b.crests[firstColumn:][:columnsPerRay], b.depthsM, b.width
	for offset := range crests {
		if edge := &crests[offset]; top.y < edge.y {
			if centerY := float32(edge.row) - 0.5; centerY >= top.y && edge.row > 0 {
				depthPerRowM := (top.depthM - bottom.depthM) / (bottom.y - top.y)
				depthM := bottom.depthM + (bottom.y-centerY)*depthPerRowM
				if depthM > silhouetteDepthRatio*edge.depthM {
					b.silhouettes = append(b.silhouettes, silhouette{firstColumn + offset, edge.y})
				}
				topRow := max(0, int(top.y+0.5))
				index := edge.row*width + firstColumn + offset
				for range edge.row - topRow {
					index -= width
					depthsM[index] = depthM
					depthM += depthPerRowM
				}
				edge.row, edge.depthM = topRow, depthM-depthPerRowM
			}
			edge.y = top.y
		}
		bottom, top = bottom.add(bottomStep), top.add(topStep)
	}
}
