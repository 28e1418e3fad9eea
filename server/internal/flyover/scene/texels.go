package scene

import (
	"encoding/binary"
	"image"

	"toposcope/server/internal/flyover/canvas"
)

// texelVector holds two coordinates with fractionBits each, so that one shift or addition serves both.
type texelVector uint64

const (
	fractionBits = 8
	// The gap beneath y takes the bits that a shift moves out of it.
	yShift = 40

	texelX, texelY texelVector = 1 << fractionBits, 1 << (yShift + fractionBits)

	// These are the positions of a tile's corner in the planes of its texels.
	lumaOrigin   = texelX/2 + texelY/2
	chromaOrigin = tileStride * texelY
	// redOffset is the distance in memory from a Cb texel to its Cr texel.
	redOffset = tileStride / 2
	// cornerSpan is the length in memory of 2 × 2 texels.
	cornerSpan = tileStride + 2
)

func newTexelVector(x, y uint16) texelVector {
	return texelVector(x) | texelVector(y)<<yShift
}

// getCornerIndex returns the index of the texel above and left of the position.
func (v texelVector) getCornerIndex() int {
	return int(v/texelY)*tileStride + int(uint16(v/texelX))
}

// tileTexels holds the luma of a tile, and beneath it both half-size chroma planes side by side.
type tileTexels [tileStride * tileStride * 3 / 2]uint8

var hazeTile = newHazeTile()

func newHazeTile() *tileTexels {
	texels, tile := new(tileTexels), canvas.New(tileStride, tileStride)
	tile.Fill(hazeColor)
	texels.copyCanvas(tile)
	return texels
}

func (t *tileTexels) copyCanvas(tile *canvas.Canvas) {
	chroma := t[tileStride*tileStride:]
	tile.FlushTo(&image.YCbCr{
		Y: t[:], Cb: chroma, Cr: chroma[redOffset:],
		YStride: tileStride, CStride: tileStride,
		SubsampleRatio: image.YCbCrSubsampleRatio420,
		Rect:           image.Rect(0, 0, tileStride, tileStride),
	})
}

// sampleLuma interpolates bilinearly at each position. This is the renderer's innermost loop.
func (t *tileTexels) sampleLuma(lumas []uint8, positions []texelVector, haze *tint) {
	lumas = lumas[:len(positions)]
	for index, position := range positions {
		position += lumaOrigin
		corner := position.getCornerIndex()
		value := interpolateCorners(readCorners(t[corner:corner+cornerSpan:corner+cornerSpan]), position)
		lumas[index] = uint8((value*haze.clarity + haze.luma) >> 24)
	}
}

// sampleChroma is sampleLuma for the chroma of every second position.
func (t *tileTexels) sampleChroma(target *run, positions []texelVector, haze *tint) {
	blues, reds := target.blues, target.reds[:len(target.blues)]
	for index := range blues {
		position := positions[2*index]>>1 + chromaOrigin
		corner := position.getCornerIndex()
		texels := t[corner : corner+redOffset+cornerSpan : corner+redOffset+cornerSpan]
		blues[index] = uint8((interpolateCorners(readCorners(texels), position)*haze.clarity + haze.blue) >> 24)
		reds[index] = uint8((interpolateCorners(readCorners(texels[redOffset:]), position)*haze.clarity + haze.red) >> 24)
	}
}

// readCorners returns the upper two texels in the low half, and the lower two in the high half.
func readCorners(texels []uint8) uint32 {
	return uint32(binary.LittleEndian.Uint16(texels)) | uint32(binary.LittleEndian.Uint16(texels[tileStride:]))<<16
}

// interpolateCorners returns a value with 16 fractional bits. One multiplication serves both rows.
func interpolateCorners(corners uint32, position texelVector) uint32 {
	const rowMask = 0x00ff_00ff
	rows := interpolateFixed(corners&rowMask, corners>>8&rowMask, uint8(position))
	return interpolateFixed(rows&0xffff, rows>>16, uint8(position>>yShift))
}

// interpolateFixed returns its result with fractionBits more bits.
func interpolateFixed(from, to uint32, fraction uint8) uint32 {
	return (to-from)*uint32(fraction) + from<<fractionBits
}

// tint mixes a colour into a result of interpolateCorners: (value·clarity + component) >> 24.
type tint struct{ clarity, luma, blue, red uint32 }

func newTint(color canvas.Color, opacity float64) tint {
	weight, yuv := uint32(canvas.FullWeight*opacity), canvas.ConvertToYUV(color)
	weighComponent := func(value uint8) uint32 { return (uint32(value)*weight + canvas.FullWeight/2) << 16 }
	return tint{canvas.FullWeight - weight, weighComponent(yuv.Y), weighComponent(yuv.Cb), weighComponent(yuv.Cr)}
}
