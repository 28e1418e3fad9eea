package picture

import (
	"image/color"
	"math"
)

// rgb is a colour in linear light. A channel can exceed 1.
type rgb struct{ red, green, blue float64 }

func (c rgb) add(other rgb) rgb {
	return rgb{c.red + other.red, c.green + other.green, c.blue + other.blue}
}

func (c rgb) multiply(other rgb) rgb {
	return rgb{c.red * other.red, c.green * other.green, c.blue * other.blue}
}

func (c rgb) scale(factor float64) rgb {
	return rgb{c.red * factor, c.green * factor, c.blue * factor}
}

func (c rgb) mix(other rgb, fraction float64) rgb {
	return c.scale(1 - fraction).add(other.scale(fraction))
}

// toRGBA compresses the highlights as film does, and applies a gamma of 2.
func (c rgb) toRGBA() color.RGBA {
	encode := func(value float64) uint8 { return uint8(255 * math.Sqrt(1-math.Exp(-1.25*max(value, 0)))) }
	return color.RGBA{R: encode(c.red), G: encode(c.green), B: encode(c.blue), A: 255}
}
