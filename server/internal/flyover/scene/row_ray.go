package scene

const (
	// A rowRay computes in pixels of this zoom.
	rayZoom = 26
	// The pixels of a run share their zoom and haze, so their depths differ by at most this share.
	maxRunDepthShare = 0.015
)

// rowRay converts the depths of one image row to texture positions.
type rowRay struct{ eyeX, eyeY, firstX, firstY, stepX, stepY float64 }

func newRowRay(plane Plane, camera *Camera, y int) rowRay {
	grid := plane.getPixelGrid(rayZoom)
	forward, _ := camera.getRowDirection(float64(y) + 0.5)
	right := (0.5 - camera.centerX) / camera.focalLength
	return rowRay{
		eyeX:   camera.eye.X*grid.pixelsPerM + grid.originX,
		eyeY:   camera.eye.Y*grid.pixelsPerM + grid.originY,
		firstX: (forward*camera.sinBearing + right*camera.cosBearing) * grid.pixelsPerM,
		firstY: (right*camera.sinBearing - forward*camera.cosBearing) * grid.pixelsPerM,
		stepX:  camera.cosBearing / camera.focalLength * grid.pixelsPerM,
		stepY:  camera.sinBearing / camera.focalLength * grid.pixelsPerM,
	}
}

// getDirection returns how far the ray of column moves per metre of depth.
func (r *rowRay) getDirection(column int) (x, y float64) {
	return r.firstX + float64(column)*r.stepX, r.firstY + float64(column)*r.stepY
}

// locatePixel returns the tile of zoom that a pixel shows, and the position within it.
func (r *rowRay) locatePixel(zoom, column int, depthM float32) (tileKey, texelVector) {
	directionX, directionY := r.getDirection(column)
	shift := uint(rayZoom-fractionBits-zoom) % 64
	x, y := int(r.eyeX+float64(depthM)*directionX)>>shift, int(r.eyeY+float64(depthM)*directionY)>>shift
	return tileKey{zoom, x >> (tileSizeBits + fractionBits), y >> (tileSizeBits + fractionBits)}, newTexelVector(uint16(x), uint16(y))
}

// locateRun sets positions from column start on, for as long as the pixels stay on one tile and at
// about one depth. It returns that tile and the first column after the run.
func (r *rowRay) locateRun(positions []texelVector, depthsM []float32, zoom, start int) (key tileKey, end int) {
	key, positions[start] = r.locatePixel(zoom, start, depthsM[start])
	scale := float64(int(1)<<(uint(zoom)%64)) / (1 << (rayZoom - fractionBits))
	startX, startY := r.getDirection(start)
	eyeX, eyeY := float32(r.eyeX*scale-float64(key.x*tileExtent)), float32(r.eyeY*scale-float64(key.y*tileExtent))
	directionX, directionY := float32(startX*scale), float32(startY*scale)
	stepX, stepY := float32(r.stepX*scale), float32(r.stepY*scale)
	minDepthM, maxDepthM := depthsM[start]*(1-maxRunDepthShare), depthsM[start]*(1+maxRunDepthShare)
	positions = positions[:len(depthsM)]
	for end = start + 1; end < len(depthsM); end++ {
		depthM := depthsM[end]
		directionX, directionY = directionX+stepX, directionY+stepY
		x, y := int(eyeX+depthM*directionX), int(eyeY+depthM*directionY)
		if uint(x|y) >= tileExtent || depthM < minDepthM || depthM > maxDepthM {
			break
		}
		positions[end] = newTexelVector(uint16(x), uint16(y))
	}
	return key, end
}
