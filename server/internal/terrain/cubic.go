package terrain

import (
	"image"
	"math"
)

// CubicMarginCells is how far InterpolateElevation reads beyond the cell that contains its position.
const CubicMarginCells = 2

// InterpolateElevation returns the bicubic (Catmull-Rom) elevation at a position in cell units, or
// Missing when the cell that contains it is missing. Next to missing cells the slope is continued,
// so that rasters that adjoin meet without a step.
func (r *Raster) InterpolateElevation(x, y float64) float32 {
	if IsMissing(r.GetElevation(int(math.Floor(x)), int(math.Floor(y)))) {
		return Missing
	}
	column, row := math.Floor(x-0.5), math.Floor(y-0.5)
	fractionX, fractionY := float32(x-0.5-column), float32(y-0.5-row)
	left, top := int(column)-1, int(row)-1
	isInterior := image.Rect(left, top, left+4, top+4).In(r.Rect)

	var rowsM [4]float32
	for offset := range rowsM {
		y := top + offset
		if isInterior {
			cells := r.ElevationsM[r.GetIndex(left, y):]
			rowsM[offset] = interpolateCubic(cells[0], cells[1], cells[2], cells[3], fractionX)
			continue
		}
		rowsM[offset] = interpolateCubic(
			r.GetElevation(left, y), r.GetElevation(left+1, y), r.GetElevation(left+2, y), r.GetElevation(left+3, y), fractionX)
	}
	return interpolateCubic(rowsM[0], rowsM[1], rowsM[2], rowsM[3], fractionY)
}

// doubleResolution returns rect of the grid with half the cell size. It equals InterpolateElevation at
// each cell, and interpolates each row once.
func (r *Raster) doubleResolution(rect image.Rectangle) *Raster {
	// Cell n lies at this fraction from cell (n-1)/2 of r, rounded down, to the next.
	fractionsByParity := [2]float32{0.75, 0.25}
	widened := ComputeRaster(image.Rect(rect.Min.X, r.Rect.Min.Y, rect.Max.X, r.Rect.Max.Y), func(x, y int) float32 {
		getSample := func(offset int) float32 { return r.GetElevation((x-1)>>1+offset, y) }
		return interpolateCubic(getSample(-1), getSample(0), getSample(1), getSample(2), fractionsByParity[x&1])
	})
	return ComputeRaster(rect, func(x, y int) float32 {
		if IsMissing(r.GetElevation(x>>1, y>>1)) {
			return Missing
		}
		getSample := func(offset int) float32 { return widened.GetElevation(x, (y-1)>>1+offset) }
		return interpolateCubic(getSample(-1), getSample(0), getSample(1), getSample(2), fractionsByParity[y&1])
	})
}

// interpolateCubic returns the value at fraction t from p1 to p2 of four evenly spaced samples.
func interpolateCubic(p0, p1, p2, p3, t float32) float32 {
	if IsMissing(p0 + p1 + p2 + p3) {
		p1 = extrapolateIfMissing(p1, p2, p3)
		p2 = extrapolateIfMissing(p2, p1, p0)
		p0 = extrapolateIfMissing(p0, p1, p2)
		p3 = extrapolateIfMissing(p3, p2, p1)
	}
	return p1 + 0.5*t*(p2-p0+t*(2*p0-5*p1+4*p2-p3+t*(3*(p1-p2)+p3-p0)))
}

func extrapolateIfMissing(sample, nearest, secondNearest float32) float32 {
	switch {
	case !IsMissing(sample):
		return sample
	case IsMissing(secondNearest):
		return nearest
	default:
		return 2*nearest - secondNearest
	}
}
