// Package canvas draws anti-aliased shapes and text, and converts the result for video.
package canvas

import (
	"image"
	"math"
)

// Canvas is an image. Pixel (x, y) covers [x, x+1) × [y, y+1).
type Canvas struct {
	Width, Height int
	// Pixels is in row-major order.
	Pixels []Color
}

// Point is a position in pixels.
type Point struct{ X, Y float64 }

// New returns a black canvas.
func New(width, height int) *Canvas {
	return &Canvas{Width: width, Height: height, Pixels: make([]Color, width*height)}
}

// GetRow returns the pixels of row y.
func (c *Canvas) GetRow(y int) []Color {
	return c.Pixels[y*c.Width:][:c.Width]
}

// Fill sets every pixel to color.
func (c *Canvas) Fill(color Color) {
	fillColors(c.Pixels, color)
}

func fillColors(pixels []Color, color Color) {
	for index := range pixels {
		pixels[index] = color
	}
}

// FillMask paints color through mask, whose origin is placed at offset.
func (c *Canvas) FillMask(mask *image.Alpha, offset image.Point, color Color, opacity float64) {
	rect := mask.Rect.Add(offset).Intersect(image.Rect(0, 0, c.Width, c.Height))
	weight := uint64(opacity * FullWeight)
	for y := rect.Min.Y; y < rect.Max.Y; y++ {
		row := c.GetRow(y)[rect.Min.X:rect.Max.X]
		for x, alpha := range mask.Pix[mask.PixOffset(rect.Min.X-offset.X, y-offset.Y):][:len(row)] {
			if alpha == math.MaxUint8 && weight == FullWeight {
				row[x] = color
			} else if alpha != 0 {
				row[x] = MixWeighted(row[x], color, uint64(alpha)*weight/math.MaxUint8)
			}
		}
	}
}

// FillMaskAt is FillMask at a fractional position, which lets a mask move without jitter.
func (c *Canvas) FillMaskAt(mask *image.Alpha, position Point, color Color, opacity float64) {
	left, top := math.Floor(position.X), math.Floor(position.Y)
	right, down := int((position.X-left)*FullWeight), int((position.Y-top)*FullWeight)
	shifted := image.NewAlpha(image.Rectangle{Min: mask.Rect.Min, Max: mask.Rect.Max.Add(image.Pt(1, 1))})
	both := right * down / FullWeight
	for y := range mask.Rect.Dy() {
		upper, lower := shifted.Pix[y*shifted.Stride:], shifted.Pix[(y+1)*shifted.Stride:]
		for x, alpha := range mask.Pix[y*mask.Stride:][:mask.Rect.Dx()] {
			if alpha == 0 {
				continue
			}
			upper[x] += scaleAlpha(alpha, FullWeight+both-right-down)
			upper[x+1] += scaleAlpha(alpha, right-both)
			lower[x] += scaleAlpha(alpha, down-both)
			lower[x+1] += scaleAlpha(alpha, both)
		}
	}
	c.FillMask(shifted, image.Pt(int(left), int(top)), color, opacity)
}

func scaleAlpha(alpha uint8, weight int) uint8 {
	return uint8(int(alpha) * weight >> 8)
}

// ComputeMask returns the mask whose pixels have the coverage, from 0 to 1, of their centres.
func ComputeMask(rect image.Rectangle, getCoverage func(center Point) float64) *image.Alpha {
	mask := image.NewAlpha(rect)
	for y := rect.Min.Y; y < rect.Max.Y; y++ {
		for x := rect.Min.X; x < rect.Max.X; x++ {
			coverage := ClampFraction(getCoverage(Point{float64(x) + 0.5, float64(y) + 0.5}))
			mask.Pix[mask.PixOffset(x, y)] = uint8(coverage * math.MaxUint8)
		}
	}
	return mask
}
