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

// sampleValue interpolates bilinearly. The edge cells continue outward.
func (f *field) sampleValue(x, y float64) float64 {
	column, fractionX := splitCoordinate(x*f.grid.pixelsPerM+f.grid.originX, f.width)
	row, fractionY := splitCoordinate(y*f.grid.pixelsPerM+f.grid.originY, f.height)
	return float64(interpolateCells(f.values[row*f.width+column:], f.width, fractionX, fractionY))
}

func splitCoordinate(coordinate float64, cellCount int) (index int, fraction float32) {
	if coordinate <= 0 {
		return 0, 0
	}
	if index = int(coordinate); index >= cellCount-1 {
		return cellCount - 2, 1
	}
	return index, float32(coordinate - float64(index))
}

// interpolateCells interpolates between cells[0] and its neighbours to the right and below.
func interpolateCells(cells []float32, stride int, fractionX, fractionY float32) float32 {
	upper := cells[0] + (cells[1]-cells[0])*fractionX
	lower := cells[stride] + (cells[stride+1]-cells[stride])*fractionX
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
