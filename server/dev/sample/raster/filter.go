package raster

import (
	"math"

	"github.com/paulmach/orb"
)

const kernelRadiusSigmas = 2.5

// Blur returns the grid convolved with a Gaussian whose standard deviation is sigmaM.
func (g *Grid) Blur(sigmaM float64) *Grid {
	kernel := buildGaussianKernel(sigmaM / g.CellSizeM)
	return g.convolveColumns(kernel).transpose().convolveColumns(kernel).transpose()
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

func (g *Grid) convolveColumns(kernel []float32) *Grid {
	result := NewGrid(g.Size, g.WidthM())
	g.forEachRow(func(row int) {
		target := result.Values[row*g.Size:][:g.Size]
		for index, weight := range kernel {
			sourceRow := g.clampIndex(row + index - len(kernel)/2)
			for column, value := range g.Values[sourceRow*g.Size:][:g.Size] {
				target[column] += weight * value
			}
		}
	})
	return result
}

func (g *Grid) transpose() *Grid {
	return g.Map(func(cell int, _ orb.Point) float64 {
		return g.At(cell%g.Size*g.Size + cell/g.Size)
	})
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
