package terrain

import (
	"context"
	"image"
	"maps"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"gorm.io/gorm"

	"toposcope/server/internal/memorycache"
	"toposcope/server/internal/objectstore"
)

const maxCachedAddressCount = 100_000

// Sampler reads elevations from the served tiles. It is safe for concurrent use. It caches what it
// reads, so create one per import or job, after any terrain that it has to see is written.
type Sampler struct {
	reader   *layerReader
	isStored *memorycache.Cache[maptile.Tile, bool]
}

// NewSampler returns a sampler. When db is a transaction, it sees that transaction's tiles.
func NewSampler(db *gorm.DB, objects *objectstore.Store) *Sampler {
	return &Sampler{
		reader:   newLayerReader(newStore(db, objects), servedLayer),
		isStored: memorycache.New[maptile.Tile](maxCachedAddressCount, func(bool) int { return 1 }),
	}
}

// ReadWindow returns rect of the pixel grid of zoom (see GetPixelRect). rect can cross the
// antimeridian. Pixels below the deepest stored tiles are interpolated from those.
func (s *Sampler) ReadWindow(ctx context.Context, zoom maptile.Zoom, rect image.Rectangle) (*Raster, error) {
	return s.reader.readWindow(ctx, zoom, rect)
}

// SampleElevations returns the elevation in metres at each point, from the deepest tiles. It is NaN
// where terrain is missing.
func (s *Sampler) SampleElevations(ctx context.Context, points []orb.Point) ([]float64, error) {
	indexesByTile := map[maptile.Tile][]int{}
	for index, point := range points {
		tile, err := s.FindDeepestTile(ctx, point)
		if err != nil {
			return nil, err
		}
		indexesByTile[tile] = append(indexesByTile[tile], index)
	}
	elevationsM := make([]float64, len(points))
	for _, tile := range slices.SortedFunc(maps.Keys(indexesByTile), compareQuadkeys) {
		for _, index := range indexesByTile[tile] {
			elevationM, err := s.sampleElevation(ctx, points[index], tile.Z)
			if err != nil {
				return nil, err
			}
			elevationsM[index] = elevationM
		}
	}
	return elevationsM, nil
}

// FindDeepestTile returns the deepest stored tile that contains point, or the zoom 0 tile when none
// is stored. Its pixel at point can be missing.
func (s *Sampler) FindDeepestTile(ctx context.Context, point orb.Point) (maptile.Tile, error) {
	finest := getTileAt(point, maxZoom)
	var deepest maptile.Tile
	for zoom := maptile.Zoom(1); zoom <= maxZoom; zoom++ {
		tile := maptile.New(finest.X>>(maxZoom-zoom), finest.Y>>(maxZoom-zoom), zoom)
		isStored, err := s.isStored.GetOrLoad(ctx, tile, s.hasStoredTile)
		if err != nil || !isStored {
			return deepest, err
		}
		deepest = tile
	}
	return deepest, nil
}

func (s *Sampler) hasStoredTile(ctx context.Context, tile maptile.Tile) (bool, error) {
	hashes, err := s.reader.store.getContentHashes(ctx, tile)
	return hashes[servedLayer] != "", err
}

func (s *Sampler) sampleElevation(ctx context.Context, point orb.Point, zoom maptile.Zoom) (float64, error) {
	if math.Abs(point.Lat()) > maxLatitudeDeg {
		return math.NaN(), nil
	}
	window, err := s.ReadWindow(ctx, zoom, GetPixelRect(point.Bound(), zoom).Inset(-CubicMarginCells))
	if err != nil {
		return 0, err
	}
	return float64(window.InterpolateElevation(ProjectToPixel(point, zoom))), nil
}
