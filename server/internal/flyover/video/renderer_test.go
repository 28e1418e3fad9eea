package video

import (
	"bytes"
	"context"
	"errors"
	"image"
	"math"
	"os"
	"sync"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/flyover/canvas"
	"toposcope/server/internal/flyover/flyovertest"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/internal/peaks"
	"toposcope/server/internal/terrain"
)

type emptyMap struct{}

func (emptyMap) ReadMapTile(context.Context, maptile.Tile) ([]byte, error) {
	return []byte{}, nil
}

func (emptyMap) ListPeaks(context.Context, geo.BBox, int) ([]peaks.Peak, error) {
	return []peaks.Peak{}, nil
}

// plain is level ground, of the elevation that its Terrain has everywhere.
type plain struct{ osmtest.Terrain }

func (p plain) ReadWindow(_ context.Context, _ maptile.Zoom, rect image.Rectangle) (*terrain.Raster, error) {
	return terrain.ComputeRaster(rect, func(int, int) float32 { return float32(p.Terrain(orb.Point{})) }), nil
}

func loadOnPlain(elevationM float64) (*Renderer, error) {
	sources := Sources{Terrain: plain{osmtest.NewFlatTerrain(elevationM)}, MapTiles: emptyMap{}, Peaks: emptyMap{}}
	return LoadRenderer(context.Background(), sources, flyovertest.BuildRequest("a"))
}

var loadSharedRenderer = sync.OnceValues(func() (*Renderer, error) { return loadOnPlain(510) })

func getRenderer(t *testing.T) *Renderer {
	renderer, err := loadSharedRenderer()
	require.NoError(t, err)
	return renderer
}

// renderPixel returns a pixel of the frame in which the marker is halfway, on the camera's axis.
func renderPixel(t *testing.T, x, y int) canvas.YUV {
	frame := newFrame()
	getRenderer(t).renderFrame(frame, newFrameBuffers(), 0.5)
	return canvas.YUV(frame.YCbCrAt(x, y))
}

func TestLineIsColoredOnlyBehindTheMarker(t *testing.T) {
	assert.Equal(t, canvas.ConvertToYUV(0x2563eb), renderPixel(t, 360, 750))
	assert.Equal(t, canvas.ConvertToYUV(0xffffff).Y, renderPixel(t, 360, 620).Y)
}

func TestGroundHasTheTintOfItsElevation(t *testing.T) {
	expected, actual := canvas.ConvertToYUV(0xd0ddb7), renderPixel(t, 100, 900)

	assert.InDeltaSlice(t, []uint8{expected.Y, expected.Cb, expected.Cr}, []uint8{actual.Y, actual.Cb, actual.Cr}, 2)
}

func TestHeadingDrawsATitleWithMetacharactersAsText(t *testing.T) {
	const title = "a'; $(x) %{n} <b>"
	theme := getRenderer(t).theme

	assert.Equal(t, theme.title.RenderLine(title), newHeading(theme, title, "").texts[0].TextLine)
}

func TestImperialThemeFormatsFeetAndMiles(t *testing.T) {
	theme := &theme{isImperial: true}

	assert.Equal(t, quantity{"9,718", "ft"}, theme.formatElevation(2962))
	assert.Equal(t, quantity{"6.2", "mi"}, theme.formatDistance(10_000))
}

func TestLoadRendererRejectsALineWithoutTerrain(t *testing.T) {
	_, err := loadOnPlain(math.NaN())

	assert.ErrorIs(t, err, ErrNoTerrain)
}

func TestEncodeVideoPutsTheIndexBeforeTheFrames(t *testing.T) {
	content, err := getRenderer(t).EncodeVideo(t.Context(), 1, func(float64) error { return nil })

	require.NoError(t, err)
	header, _, _ := bytes.Cut(content, []byte("mdat"))
	assert.Contains(t, string(header), "moov")
}

func TestEncodeVideoHasNoFileWhileItRenders(t *testing.T) {
	directory := t.TempDir()
	t.Setenv("TMPDIR", directory)
	errStopped := errors.New("stopped")

	_, err := getRenderer(t).EncodeVideo(t.Context(), 1, func(float64) error {
		entries, err := os.ReadDir(directory)
		assert.Empty(t, entries)
		return errors.Join(err, errStopped)
	})

	assert.ErrorIs(t, err, errStopped)
}

func TestFrameShowsNothingOfThePreviousOne(t *testing.T) {
	renderer, expected, actual, buffers := getRenderer(t), newFrame(), newFrame(), newFrameBuffers()
	renderer.renderFrame(expected, newFrameBuffers(), 1)
	renderer.renderFrame(actual, buffers, 0)

	renderer.renderFrame(actual, buffers, 1)

	assert.True(t, assert.ObjectsAreEqual(expected, actual))
}
