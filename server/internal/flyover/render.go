package flyover

import (
	"context"
	"runtime/debug"
	"slices"

	"gorm.io/gorm"

	"toposcope/server/internal/dataset"
	"toposcope/server/internal/flyover/scene"
	"toposcope/server/internal/flyover/video"
	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/peaks"
	"toposcope/server/internal/terrain"
)

// renderGCPercent replaces GOGC during a rendering, of which a process runs one at a time. The
// default would double a heap that consists of large arrays and is cheap to collect.
const renderGCPercent = 25

// shownSourceKinds lists the imports whose data a video shows.
var shownSourceKinds = []string{"osm", terrain.SourceKind, "geonames"}

// NewRenderFunc returns a function that renders videos from the imported data.
func NewRenderFunc(db *gorm.DB, objects *objectstore.Store, mapTiles scene.MapTileSource) RenderFunc {
	return func(ctx context.Context, request openapi.FlyoverRequest, reportProgress video.ProgressFunc) ([]byte, error) {
		if err := video.CheckFFmpeg(); err != nil {
			return nil, err
		}
		// An idle worker would otherwise keep the memory until its next garbage collection.
		defer debug.FreeOSMemory()
		defer debug.SetGCPercent(debug.SetGCPercent(renderGCPercent))
		attributions, err := listAttributions(ctx, db)
		if err != nil {
			return nil, err
		}
		renderer, err := video.LoadRenderer(ctx, video.Sources{
			Terrain:      terrain.NewSampler(db, objects),
			MapTiles:     mapTiles,
			Peaks:        peaks.NewStore(db),
			Attributions: attributions,
		}, request)
		if err != nil {
			return nil, err
		}
		// Loading leaves more garbage than the renderer keeps, and ffmpeg is about to need the memory.
		debug.FreeOSMemory()
		return renderer.EncodeVideo(ctx, video.FrameRate, reportProgress)
	}
}

func listAttributions(ctx context.Context, db *gorm.DB) ([]string, error) {
	sources, err := dataset.ListSources(ctx, db)
	if err != nil {
		return nil, err
	}
	var attributions []string
	for _, kind := range shownSourceKinds {
		for _, source := range sources {
			if source.Kind == kind && source.Attribution != "" && !slices.Contains(attributions, source.Attribution) {
				attributions = append(attributions, source.Attribution)
			}
		}
	}
	return attributions, nil
}
