package canvas_test

import (
	"image"
	"image/color"
	"testing"

	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/flyover/canvas"
)

const white = 0xffffff

func TestMixKeepsTheChannelsApart(t *testing.T) {
	assert.Equal(t, canvas.Color(0xbf4080), canvas.Mix(0xff0080, 0x00ff80, 0.25))
}

func TestConvertToYUVUsesLimitedRangeBT709(t *testing.T) {
	assert.Equal(t, canvas.YUV{Y: 63, Cb: 102, Cr: 240}, canvas.ConvertToYUV(0xff0000))
}

func TestFlushToMixesByTransparency(t *testing.T) {
	for opacity, expected := range map[float64]color.YCbCr{
		0:   {Y: 63, Cb: 102, Cr: 240},
		0.5: {Y: 150, Cb: 115, Cr: 184},
		1:   {Y: 235, Cb: 128, Cr: 128},
	} {
		frame, layer := image.NewYCbCr(image.Rect(0, 0, 2, 2), image.YCbCrSubsampleRatio420), canvas.New(2, 2)
		layer.Fill(0xff0000)
		layer.FlushTo(frame)
		layer.Fill(canvas.Mix(canvas.Transparent, white, opacity))

		layer.FlushTo(frame)

		assert.Equal(t, expected, frame.YCbCrAt(1, 1))
	}
}

func TestFillMaskAtSharesAPixelBetweenNeighbors(t *testing.T) {
	target := canvas.New(2, 1)
	dot := canvas.ComputeMask(image.Rect(0, 0, 1, 1), func(canvas.Point) float64 { return 1 })

	target.FillMaskAt(dot, canvas.Point{X: 0.25}, white, 1)

	assert.Equal(t, []canvas.Color{0xbebebe, 0x3f3f3f}, target.Pixels)
}

func TestStrokeHasSmoothEdges(t *testing.T) {
	target, stroke := canvas.New(5, 1), canvas.NewStroke(5, 1)
	stroke.Reset(2)
	stroke.AddSegment(canvas.Point{X: 2.5, Y: -30}, canvas.Point{X: 2.5, Y: 30})

	stroke.Paint(target, 2, white, 1)

	assert.Equal(t, []canvas.Color{0, 0x808080, white, 0x808080, 0}, target.Pixels)
}
