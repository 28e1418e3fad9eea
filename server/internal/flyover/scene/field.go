package scene

import "image"

// field is a raster that is sampled in plane coordinates.
type field struct {
	// grid has the centre of the first cell at (0, 0).
	grid          pixelGrid
	width, height int
	values        []float32
}

func newField(grid pixelGrid, rect image.Rectangle, values []float32) *field {
	grid.originX -= float64(rect.Min.X) + 0.5
	grid.originY -= float64(rect.Min.Y) + 0.5
	return &field{grid: grid, width: rect.Dx(), height: rect.Dy(), values: values}
}

// transect is a straight line in the plane, through (x, y) along a unit vector.
type transect struct{ x, y, directionX, directionY float64 }

// addSamples adds the bilinearly interpolated value at each of offsetsM along line, multiplied by
// weight, to sums. The edge cells continue outward.
func (f *field) addSamples(sums []float32, line transect, offsetsM []float32, weight float32) {
	scale := f.grid.pixelsPerM
	originX, originY := float32(line.x*scale+f.grid.originX), float32(line.y*scale+f.grid.originY)
	stepX, stepY := float32(line.directionX*scale), float32(line.directionY*scale)
	values, width, height := f.values, f.width, f.height
	for index, offsetM := range offsetsM[:len(sums)] {
		column, fractionX := splitCoordinate(originX+offsetM*stepX, width)
		row, fractionY := splitCoordinate(originY+offsetM*stepY, height)
		sums[index] += weight * interpolateCells(values, row*width+column, width, fractionX, fractionY)
	}
}

func splitCoordinate(coordinate float32, cellCount int) (index int, fraction float32) {
	if coordinate <= 0 {
		return 0, 0
	}
	if index = int(coordinate); index >= cellCount-1 {
		return cellCount - 2, 1
	}
	return index, coordinate - float32(index)
}

// interpolateCells interpolates between cells[index] and its neighbours to the right and below.
func interpolateCells(cells []float32, index, stride int, fractionX, fractionY float32) float32 {
	upper := cells[index] + (cells[index+1]-cells[index])*fractionX
	index += stride
	lower := cells[index] + (cells[index+1]-cells[index])*fractionX
	return upper + (lower-upper)*fractionY
}

// blurValues replaces each value with the mean of the cells within radius along both axes.
func (f *field) blurValues(radius int) {
	f.values = blurRowsAndTranspose(blurRowsAndTranspose(f.values, f.width, radius), f.height, radius)
}

func blurRowsAndTranspose(values []float32, width, radius int) []float32 {
	height := len(values) / width
	transposed := make([]float32, len(values))
	for y := range height {
		for x := range width {
			var sum float32
			for neighbor := x - radius; neighbor <= x+radius; neighbor++ {
				sum += values[y*width+max(0, min(width-1, neighbor))]
			}
			transposed[x*height+y] = sum / float32(2*radius+1)
		}
	}
	return transposed
}
