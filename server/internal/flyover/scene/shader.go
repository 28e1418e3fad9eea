package scene

import (
	"image"
	"math"

	"toposcope/server/internal/flyover/canvas"
)

// rowShader shades one image row at a time, in runs of pixels that share their tile and haze.
type rowShader struct {
	shading               shadingTable
	reader, coarserReader textureReader
	ray                   rowRay
	depthsM               []float32
	positions             []texelVector
	// coarserRow receives the samples of the coarser zoom, where two zooms blend.
	row, coarserRow run
}

// DrawTerrain draws the ground of buffer and the sky on frame, a 4:2:0 image of the buffer's size.
// It leaves out the ground in covered.
func (t *Texture) DrawTerrain(frame *image.YCbCr, camera *Camera, buffer *DepthBuffer, covered image.Rectangle) {
	width := buffer.width
	shader := rowShader{
		shading:       newShadingTable(t.plane, camera, width),
		reader:        newTextureReader(t, 0, width),
		coarserReader: newTextureReader(t, 1, width),
		positions:     make([]texelVector, width),
		coarserRow:    run{make([]uint8, width), make([]uint8, width/2), make([]uint8, width/2)},
	}
	for y := range buffer.height {
		shader.ray, shader.depthsM = newRowRay(t.plane, camera, y), buffer.getRow(y)
		shader.row = run{lumas: frame.Y[frame.YOffset(0, y):][:width]}
		if offset := frame.COffset(0, y); y%2 == 0 {
			shader.row.blues, shader.row.reds = frame.Cb[offset:][:width/2], frame.Cr[offset:][:width/2]
		}
		sky := canvas.ConvertToYUV(getSkyColor(camera, y))
		if y >= covered.Min.Y && y < covered.Max.Y {
			shader.shadeColumns(0, covered.Min.X, sky)
			shader.shadeColumns(covered.Max.X, width, sky)
		} else {
			shader.shadeColumns(0, width, sky)
		}
	}
	smoothSilhouettes(frame, buffer.silhouettes)
}

func (s *rowShader) shadeColumns(column, limit int, sky canvas.YUV) {
	for column < limit {
		if entry := s.shading.getEntry(s.depthsM[column]); entry.isSky() {
			column = s.shadeSky(column, limit, sky)
		} else {
			column = s.shadeGround(column, limit, entry)
		}
	}
}

// shadeSky shades a run from column start on, and returns the first column after it.
func (s *rowShader) shadeSky(start, limit int, sky canvas.YUV) int {
	end := start
	for _, depthM := range s.depthsM[start:limit] {
		if depthM != 0 && !s.shading.getEntry(depthM).isSky() {
			break
		}
		end++
	}
	target := s.row.sliceColumns(start, end)
	fillValues(target.lumas, sky.Y)
	fillValues(target.blues, sky.Cb)
	fillValues(target.reds, sky.Cr)
	return end
}

// shadeGround is shadeSky for the ground.
func (s *rowShader) shadeGround(start, limit int, entry *shadingEntry) int {
	key, end := s.ray.locateRun(s.positions, s.depthsM[:limit], int(entry.zoom), start)
	target, positions := s.row.sliceColumns(start, end), s.positions[start:end]
	s.reader.sampleRun(&target, start, key, positions, &entry.haze)
	if weight := int(entry.coarserWeight); weight > 0 {
		coarser := s.coarserRow.sliceColumns(start, end)
		s.coarserReader.sampleRun(&coarser, start, key, positions, &entry.haze)
		mixValues(target.lumas, coarser.lumas, weight)
		mixValues(target.blues, coarser.blues, weight)
		mixValues(target.reds, coarser.reds, weight)
	}
	return end
}

func fillValues(values []uint8, value uint8) {
	for index := range values {
		values[index] = value
	}
}

func mixValues(values, others []uint8, weight int) {
	for index, other := range others[:len(values)] {
		values[index] = mixValue(values[index], other, weight)
	}
}

func mixValue(from, to uint8, weight int) uint8 {
	return from + uint8(((int(to)-int(from))*weight+canvas.FullWeight/2)>>8)
}

func getSkyColor(camera *Camera, y int) canvas.Color {
	forward, up := camera.getRowDirection(float64(y) + 0.5)
	altitudeDeg := math.Atan2(up, forward) * 180 / math.Pi
	color := canvas.Mix(hazeColor, horizonColor, canvas.Smoothstep(-1.5, 0.5, altitudeDeg))
	return canvas.Mix(color, skyColor, canvas.Smoothstep(-1.5, 10, altitudeDeg))
}

func smoothSilhouettes(frame *image.YCbCr, silhouettes []silhouette) {
	for _, edge := range silhouettes {
		smoothEdge(frame.Y, frame.YStride, edge.column, edge.y)
		if edge.column%2 == 0 {
			smoothEdge(frame.Cb, frame.CStride, edge.column/2, edge.y/2)
			smoothEdge(frame.Cr, frame.CStride, edge.column/2, edge.y/2)
		}
	}
}

// smoothEdge mixes the value that an edge crosses at height y from the values above and below it.
func smoothEdge(values []uint8, stride, column int, y float32) {
	if row := int(y); row >= 1 && row < len(values)/stride-1 {
		index := row*stride + column
		values[index] = mixValue(values[index+stride], values[index-stride], int((y-float32(row))*canvas.FullWeight))
	}
}
