package canvas

import "image"

// The components of black in limited-range BT.709.
const (
	blackLuma     = 16
	neutralChroma = 128
)

// YUV is a colour in limited-range BT.709.
type YUV struct{ Y, Cb, Cr uint8 }

// ConvertToYUV ignores the transparency of color. The coefficients are scaled by 2¹⁶.
func ConvertToYUV(color Color) YUV {
	red, green, blue := int(color>>16&0xff), int(color>>8&0xff), int(color&0xff)
	return YUV{
		Y:  getLuma(color),
		Cb: uint8((-6596*red - 22188*green + 28784*blue + neutralChroma<<16 + 1<<15) >> 16),
		Cr: uint8((28784*red - 26145*green - 2639*blue + neutralChroma<<16 + 1<<15) >> 16),
	}
}

func getLuma(color Color) uint8 {
	return uint8((11966*(color>>16&0xff) + 40254*(color>>8&0xff) + 4064*(color&0xff) + blackLuma<<16 + 1<<15) >> 16)
}

// FlushTo draws the canvas, whose sides are even, over a 4:2:0 image of the same size, and leaves
// the canvas transparent.
func (c *Canvas) FlushTo(target *image.YCbCr) {
	for y := 0; y < c.Height; y += 2 {
		upper, lower := c.GetRow(y), c.GetRow(y+1)
		for start, end := findPaintedSpan(upper, lower, 0); start < end; start, end = findPaintedSpan(upper, lower, end) {
			compositeLuma(target.Y[target.YOffset(start, y):], upper[start:end])
			compositeLuma(target.Y[target.YOffset(start, y+1):], lower[start:end])
			offset := target.COffset(start, y)
			compositeChroma(target.Cb[offset:], target.Cr[offset:], upper[start:end], lower[start:end])
			fillColors(upper[start:end], Transparent)
			copy(lower[start:end], upper[start:end])
		}
	}
}

// findPaintedSpan returns the next range of 2 × 2 blocks, from column on, that are not transparent.
func findPaintedSpan(upper, lower []Color, column int) (start, end int) {
	isTransparent := func(x int) bool { return upper[x]&upper[x+1]&lower[x]&lower[x+1] >= Transparent }
	start = column
	for start < len(upper) && isTransparent(start) {
		start += 2
	}
	end = start
	for end < len(upper) && !isTransparent(end) {
		end += 2
	}
	return start, end
}

func compositeLuma(lumas []uint8, colors []Color) {
	lumas = lumas[:len(colors)]
	previous, luma := Transparent, getLuma(Transparent)
	for x, color := range colors {
		if color != previous {
			previous, luma = color, getLuma(color)
		}
		lumas[x] = luma + attenuate(int(lumas[x])-blackLuma, color)
	}
}

func compositeChroma(blues, reds []uint8, upper, lower []Color) {
	previous, converted := Transparent, ConvertToYUV(Transparent)
	for x := 1; x < len(upper); x += 2 {
		sum := SpreadChannels(upper[x-1]) + SpreadChannels(upper[x]) + SpreadChannels(lower[x-1]) + SpreadChannels(lower[x])
		mean := PackChannels(sum * (FullWeight / 4))
		if mean != previous {
			previous, converted = mean, ConvertToYUV(mean)
		}
		blues[x/2] = converted.Cb + attenuate(int(blues[x/2])-neutralChroma, mean)
		reds[x/2] = converted.Cr + attenuate(int(reds[x/2])-neutralChroma, mean)
	}
}

// attenuate returns the share of a component that shows through cover, modulo 256.
func attenuate(component int, cover Color) uint8 {
	return uint8((component*int(cover>>24)*0x101 + 1<<15) >> 16)
}
