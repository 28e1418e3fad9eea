// Package noise provides stateless pseudo-random functions of position.
package noise

import (
	"math"

	"github.com/paulmach/orb"
)

const gradientCount = 16

// Each octave is rotated by this angle (36.87°) so that the lattices do not align.
const (
	octaveRotationCos = 0.8
	octaveRotationSin = 0.6
)

var gradients = buildGradients()

// Field is fractal Perlin noise with values within about ±0.7.
type Field struct {
	Seed        int
	WavelengthM float64
	OctaveCount int
	// Gain is the amplitude of an octave relative to the previous one.
	Gain float64
}

// Sample returns the value of the field at a position in metres.
func (f Field) Sample(xM, yM float64) float64 {
	x, y := xM/f.WavelengthM, yM/f.WavelengthM
	sum, amplitudeSum, amplitude := 0.0, 0.0, 1.0
	for octave := range f.OctaveCount {
		x, y = octaveRotationCos*x-octaveRotationSin*y, octaveRotationSin*x+octaveRotationCos*y
		sum += amplitude * samplePerlin(x+0.37, y+0.71, f.Seed*31+octave)
		amplitudeSum += amplitude * amplitude
		amplitude *= f.Gain
		x, y = 2*x, 2*y
	}
	return sum / math.Sqrt(amplitudeSum)
}

// Warp displaces point along each axis by amplitudeM times an independent sample of the field.
func (f Field) Warp(point orb.Point, amplitudeM float64) orb.Point {
	x, y := point[0], point[1]
	fieldY := f
	fieldY.Seed++
	return orb.Point{x + amplitudeM*f.Sample(x, y), y + amplitudeM*fieldY.Sample(x, y)}
}

// Hash maps three integers to a uniformly distributed value in [0, 1).
func Hash(a, b, seed int) float64 {
	// The finalizer of SplitMix64.
	state := uint64(a)*0x9e3779b97f4a7c15 ^ uint64(b)*0xc2b2ae3d27d4eb4f ^ uint64(seed)*0x165667b19e3779f9
	state = (state ^ state>>30) * 0xbf58476d1ce4e5b9
	state = (state ^ state>>27) * 0x94d049bb133111eb
	return float64((state^state>>31)>>11) / (1 << 53)
}

// Smoothstep rises smoothly from 0 at start to 1 at end. start may exceed end.
func Smoothstep(start, end, value float64) float64 {
	fraction := min(max((value-start)/(end-start), 0), 1)
	return fraction * fraction * (3 - 2*fraction)
}

// Lerp interpolates linearly from start to end.
func Lerp(start, end, fraction float64) float64 {
	return start + (end-start)*fraction
}

func samplePerlin(x, y float64, seed int) float64 {
	column, row := math.Floor(x), math.Floor(y)
	dx, dy := x-column, y-row
	projectGradient := func(columnOffset, rowOffset float64) float64 {
		gradient := gradients[int(Hash(int(column+columnOffset), int(row+rowOffset), seed)*gradientCount)]
		return gradient[0]*(dx-columnOffset) + gradient[1]*(dy-rowOffset)
	}
	weightX := computeFade(dx)
	return Lerp(
		Lerp(projectGradient(0, 0), projectGradient(1, 0), weightX),
		Lerp(projectGradient(0, 1), projectGradient(1, 1), weightX),
		computeFade(dy),
	)
}

func computeFade(t float64) float64 {
	return t * t * t * (t*(t*6-15) + 10)
}

func buildGradients() (unitVectors [gradientCount][2]float64) {
	for index := range unitVectors {
		sin, cos := math.Sincos(2 * math.Pi * float64(index) / gradientCount)
		unitVectors[index] = [2]float64{cos, sin}
	}
	return unitVectors
}
