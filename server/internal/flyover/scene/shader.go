package scene

import (
	"image"
	"math"

	"toposcope/server/internal/flyover/canvas"
)

const (
	// The pixels of a run share their zoom and haze, and their texture positions are interpolated.
	runLength = 8
	// A run is halved when its middle deviates from a straight line by this share of the depth.
	maxRunCurvature = 0.0008
)

// rowShader shades the pixels of one image row.
type rowShader struct {
	shading               shadingTable
	reader, coarserReader textureReader
	coarserColors         [runLength]canvas.Color
	ray                   *rowRay
	background            canvas.Color
	depthsM               []float32
}

// DrawTerrain draws the ground of buffer and the sky on frame, which has the buffer's size and a
// width that is a multiple of 8. It can leave out the pixels in covered.
func (t *Texture) DrawTerrain(frame *canvas.Canvas, camera *Camera, buffer *DepthBuffer, covered image.Rectangle) {
	shader := rowShader{
		shading:       newShadingTable(t.plane, camera, frame.Width),
		reader:        newTextureReader(t),
		coarserReader: newTextureReader(t),
	}
	for y := range frame.Height {
		row := frame.GetRow(y)
		shader.ray, shader.background = newRowRay(t.plane, camera, y), getSkyColor(camera, y)
		shader.depthsM = buffer.depthsM[y*buffer.width:]
		isRowCovered := y >= covered.Min.Y && y < covered.Max.Y
		for column := 0; column < len(row); column += runLength {
			if !isRowCovered || column < covered.Min.X || column+runLength > covered.Max.X {
				shader.shadeRun(row[column:column+runLength], column)
			}
		}
	}
	smoothSilhouettes(frame, buffer.silhouettes)
}

func (s *rowShader) shadeRun(pixels []canvas.Color, column int) {
	depthsM, half, last := s.depthsM[column:][:len(pixels)], len(pixels)/2, len(pixels)-1
	if last > 0 && !isStraight(depthsM) {
		s.shadeRun(pixels[:half], column)
		s.shadeRun(pixels[half:], column+half)
		return
	}
	entry := s.shading.getEntry(depthsM[half])
	if entry.haze == canvas.FullWeight {
		for index := range pixels {
			pixels[index] = s.background
		}
		return
	}
	start := s.ray.getPosition(column, depthsM[0])
	step := s.ray.getPosition(column+last, depthsM[last]).Sub(start).Div(max(1, last))
	s.reader.sampleRun(pixels, int(entry.zoom), start, step)
	if entry.coarserWeight > 0 {
		coarserColors := s.coarserColors[:len(pixels)]
		s.coarserReader.sampleRun(coarserColors, int(entry.zoom)-1, start, step)
		for index, color := range coarserColors {
			pixels[index] = canvas.MixWeighted(pixels[index], color, uint64(entry.coarserWeight))
		}
	}
	canvas.TintPixels(pixels, entry.hazeColor, uint64(entry.haze))
}

// isStraight reports whether an even number of depths lie on one plane of the ground, or in the sky.
func isStraight(depthsM []float32) bool {
	firstM, lastM, half := depthsM[0], depthsM[len(depthsM)-1], len(depthsM)/2
	deviationM := (firstM + lastM - depthsM[half-1] - depthsM[half]) / 2
	return firstM <= silhouetteDepthRatio*lastM && lastM <= silhouetteDepthRatio*firstM &&
		deviationM <= maxRunCurvature*firstM && -deviationM <= maxRunCurvature*firstM
}

func getSkyColor(camera *Camera, y int) canvas.Color {
	forward, up := camera.getRowDirection(float64(y) + 0.5)
	altitudeDeg := math.Atan2(up, forward) * 180 / math.Pi
	color := canvas.Mix(hazeColor, horizonColor, canvas.Smoothstep(-1.5, 0.5, altitudeDeg))
	return canvas.Mix(color, skyColor, canvas.Smoothstep(-1.5, 10, altitudeDeg))
}

// smoothSilhouettes mixes the pixel that a silhouette crosses from the pixels above and below it.
func smoothSilhouettes(frame *canvas.Canvas, silhouettes []silhouette) {
	for _, edge := range silhouettes {
		row := int(edge.y)
		if row < 1 || row >= frame.Height-1 {
			continue
		}
		index := row*frame.Width + edge.column
		frame.Pixels[index] = canvas.Mix(frame.Pixels[index+frame.Width], frame.Pixels[index-frame.Width], float64(edge.y)-float64(row))
	}
}
