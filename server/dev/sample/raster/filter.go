package raster

import (
	"math"

	"github.com/paulmach/orb"
)

const kernelRadiusSigmas = 2.5

// Blur returns the grid convolved with a Gaussian whose standard deviation is sigmaM.
func (g *Grid) Blur(sigmaM float64) *Grid {
	kernel := buildGaussianKernel(sigmaM / g.CellSizeM)
	radius := len(kernel) / 2
	result := NewGrid(g.Size, g.WidthM())
	g.forEachRow(func(row int) {
		// The row after the vertical pass, with its border values repeated on both sides.
		padded := make([]float32, g.Size+2*radius)
		for index, weight := range kernel {
			addScaled(padded[radius:][:g.Size], g.getRow(g.clampIndex(row+index-radius)), weight)
		}
		for index := range radius {
			padded[index], padded[radius+g.Size+index] = padded[radius], padded[radius+g.Size-1]
		}
		for index, weight := range kernel {
			addScaled(result.getRow(row), padded[index:], weight)
		}
	})
	return result
}

// ComputeSlope returns the magnitude of the gradient (rise over run), and 0 on the border.
func (g *Grid) ComputeSlope() *Grid {
	return g.Map(func(cell int, _ orb.Point) float64 {
		if g.IsBorder(cell) {
			return 0
		}
		riseX, riseY := g.At(cell+1)-g.At(cell-1), g.At(cell+g.Size)-g.At(cell-g.Size)
		return math.Sqrt(riseX*riseX+riseY*riseY) / (2 * g.CellSizeM)
	})
}

func (g *Grid) getRow(row int) []float32 {
	return g.Values[row*g.Size:][:g.Size]
}

// addScaled adds weight times the start of source to target.
func addScaled(target, source []float32, weight float32) {
	for index, value := range source[:len(target)] {
		target[index] += weight * value
	}
}

func buildGaussianKernel(sigmaCells float64) []float32 {
	radius := int(math.Ceil(kernelRadiusSigmas * sigmaCells))
	kernel := make([]float32, 2*radius+1)
	var sum float32
	for index := range kernel {
		deviation := float64(index-radius) / sigmaCells
		kernel[index] = float32(math.Exp(-deviation * deviation / 2))
		sum += kernel[index]
	}
	for index := range kernel {
		kernel[index] /= sum
	}
	return kernel
}
