// Package video renders a flyover and encodes it with ffmpeg.
package video

import (
	"context"
	"image"
	"maps"
	"runtime"
	"sync"

	"github.com/paulmach/orb"

	"toposcope/server/internal/flyover/canvas"
	"toposcope/server/internal/flyover/scene"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/peaks"
)

const (
	frameWidth  = 720
	frameHeight = 1280
	// Previews are small depth images, from which the texture tiles and the labels are chosen.
	previewScale      = 10
	previewsPerSecond = 10
	// Each renderer goroutine holds 14 MB of buffers.
	maxWorkerCount = 8
)

// TerrainSource is implemented by terrain.Sampler.
type TerrainSource interface {
	scene.ElevationSource
	SampleElevations(ctx context.Context, points []orb.Point) ([]float64, error)
}

// PeakSource is implemented by peaks.Store.
type PeakSource interface {
	ListPeaks(ctx context.Context, box geo.BBox, limit int) ([]peaks.Peak, error)
}

// Sources provides the map data of a video.
type Sources struct {
	Terrain      TerrainSource
	MapTiles     scene.MapTileSource
	Peaks        PeakSource
	Attributions []string
}

// Renderer holds everything that the frames of one video show. It does not change once loaded.
type Renderer struct {
	theme   *theme
	flight  *flight
	heights *scene.Heights
	texture *scene.Texture
	labels  []*label
	heading *heading
	panel   *panel
}

// LoadRenderer reads the data of a request that conforms to the API's schema. The error is
// ErrNoTerrain where there is nothing to show.
func LoadRenderer(ctx context.Context, sources Sources, request openapi.FlyoverRequest) (*Renderer, error) {
	theme, err := newTheme(request)
	if err != nil {
		return nil, err
	}
	flight, err := loadFlight(ctx, sources.Terrain, request.Path)
	if err != nil {
		return nil, err
	}
	renderer := &Renderer{
		theme:   theme,
		flight:  flight,
		heading: newHeading(theme, request.Title, request.Subtitle),
		panel:   newPanel(theme, flight, sources.Attributions),
	}
	return renderer, renderer.loadScene(ctx, sources)
}

func (r *Renderer) loadScene(ctx context.Context, sources Sources) error {
	cameras := make([]*scene.Camera, r.flight.DurationS*previewsPerSecond+1)
	for index := range cameras {
		pose, _ := r.flight.getPose(float64(index) / float64(len(cameras)-1))
		cameras[index] = scene.NewCamera(pose, frameWidth/previewScale, frameHeight/previewScale)
	}
	labels, err := loadLabels(ctx, sources, r.flight, r.theme)
	if err != nil {
		return err
	}
	if r.heights, err = scene.LoadHeights(ctx, sources.Terrain, r.flight.plane, cameras); err != nil {
		return err
	}
	tiles, sightings := r.renderPreviews(cameras, labels)
	r.labels = planLabels(labels, sightings, image.Rect(0, r.heading.bottom, frameWidth, r.panel.top).Inset(labelPadding))
	for _, shown := range r.labels {
		shown.renderMasks()
	}
	r.texture, err = scene.PaintTexture(ctx, scene.Sources{Elevations: sources.Terrain, MapTiles: sources.MapTiles}, r.heights, tiles)
	return err
}

func getWorkerCount() int {
	return min(maxWorkerCount, runtime.GOMAXPROCS(0))
}

// renderPreviews returns the tiles that any camera sees, and the summits that each one sees.
func (r *Renderer) renderPreviews(cameras []*scene.Camera, labels []*label) (scene.TileSet, [][]sighting) {
	tileSets := make([]scene.TileSet, getWorkerCount())
	sightings := make([][]sighting, len(cameras))
	var group sync.WaitGroup
	for worker := range tileSets {
		tileSets[worker] = scene.TileSet{}
		group.Go(func() {
			depths := scene.NewDepthBuffer(frameWidth/previewScale, frameHeight/previewScale)
			for index := worker; index < len(cameras); index += len(tileSets) {
				depths.CastRays(r.heights, cameras[index])
				tileSets[worker].AddVisibleTiles(r.flight.plane, cameras[index], depths, frameWidth)
				_, progress := r.flight.getPose(float64(index) / float64(len(cameras)-1))
				sightings[index] = listSightings(labels, cameras[index], depths, r.flight.getMarker(progress))
			}
		})
	}
	group.Wait()
	for _, tiles := range tileSets[1:] {
		maps.Copy(tileSets[0], tiles)
	}
	return tileSets[0], sightings
}

// frameBuffers is the memory that one goroutine reuses for its frames.
type frameBuffers struct {
	// overlay receives everything that lies over the terrain. It is transparent between frames.
	overlay *canvas.Canvas
	depths  *scene.DepthBuffer
	stroke  *canvas.Stroke
}

func newFrameBuffers() *frameBuffers {
	overlay := canvas.New(frameWidth, frameHeight)
	overlay.Fill(canvas.Transparent)
	return &frameBuffers{
		overlay: overlay,
		depths:  scene.NewDepthBuffer(frameWidth, frameHeight),
		stroke:  canvas.NewStroke(frameWidth, frameHeight),
	}
}

func newFrame() *image.YCbCr {
	return image.NewYCbCr(image.Rect(0, 0, frameWidth, frameHeight), image.YCbCrSubsampleRatio420)
}

// renderFrame draws the frame at time, a fraction of the duration.
func (r *Renderer) renderFrame(frame *image.YCbCr, buffers *frameBuffers, time float64) {
	pose, progress := r.flight.getPose(time)
	camera := scene.NewCamera(pose, frameWidth, frameHeight)
	buffers.depths.CastRays(r.heights, camera)
	r.texture.DrawTerrain(frame, camera, buffers.depths, r.panel.background.Rect.Inset(panelRadius/2))

	line := linePainter{frameBuffers: buffers, flight: r.flight, camera: camera, color: r.theme.lineColor}
	line.drawLine(progress)
	r.heading.drawOn(buffers.overlay)
	for _, shown := range r.labels {
		shown.drawOn(buffers.overlay, camera, time)
	}
	line.drawMarker(progress)
	r.panel.drawOn(buffers.overlay, buffers.stroke, progress)
	buffers.overlay.FlushTo(frame)
}
