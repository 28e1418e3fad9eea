package canvas

// Color has the form 0xTTRRGGBB. TT is the transparency, by whose complement the other channels are
// premultiplied, so 0xRRGGBB is opaque.
type Color uint32

// Transparent leaves what lies beneath it unchanged.
const Transparent Color = 0xff000000

// FullWeight is the integer weight that stands for 1.
const FullWeight = 256

// SpreadChannels gives each channel 16 bits, so that one multiplication weights all four.
func SpreadChannels(color Color) uint64 {
	return (uint64(color) | uint64(color)<<24) & 0xff_00ff_00ff_00ff
}

// PackChannels divides a sum of spread colours by FullWeight.
func PackChannels(sum uint64) Color {
	channels := (sum + 0x80_0080_0080_0080) >> 8 & 0xff_00ff_00ff_00ff
	return Color(channels | channels>>24)
}

// MixWeighted returns from at weight 0 and to at FullWeight.
func MixWeighted(from, to Color, weight uint64) Color {
	return PackChannels(SpreadChannels(from)*(FullWeight-weight) + SpreadChannels(to)*weight)
}

// Mix returns from at fraction 0 and to at 1. fraction must lie between them.
func Mix(from, to Color, fraction float64) Color {
	return MixWeighted(from, to, uint64(int(fraction*FullWeight)))
}

// MixCorners interpolates spread colours bilinearly, for PackChannels. x and y run from 0 at topLeft
// to FullWeight.
func MixCorners(topLeft, topRight, bottomLeft, bottomRight, x, y uint64) uint64 {
	both := x * y / FullWeight
	return topLeft*(FullWeight+both-x-y) + topRight*(x-both) + bottomLeft*(y-both) + bottomRight*both
}

// TintPixels mixes color into each pixel.
func TintPixels(pixels []Color, color Color, weight uint64) {
	tint := SpreadChannels(color) * weight
	for index, pixel := range pixels {
		pixels[index] = PackChannels(SpreadChannels(pixel)*(FullWeight-weight) + tint)
	}
}

// Smoothstep runs from 0 at zeroAt to 1 at oneAt, with no slope at either.
func Smoothstep(zeroAt, oneAt, value float64) float64 {
	fraction := ClampFraction((value - zeroAt) / (oneAt - zeroAt))
	return fraction * fraction * (3 - 2*fraction)
}

// ClampFraction limits value to the range from 0 to 1. NaN becomes 0.
func ClampFraction(value float64) float64 {
	if value >= 1 {
		return 1
	}
	if value > 0 {
		return value
	}
	return 0
}
