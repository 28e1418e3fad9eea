package terrain

import (
	"math"

	"github.com/paulmach/orb/maptile"
)

const (
	// finestPixelSizeM ends the subdivision of tiles, however fine the source is.
	finestPixelSizeM = 30
	// maxZoom is the first zoom whose pixels at the equator are at most finestPixelSizeM.
	maxZoom maptile.Zoom = 12
)

// layer identifies a tile pyramid. Sources of equal cell size share one, identified by that size in
// whole metres, so a source only ever replaces data of its own resolution.
type layer int

// servedLayer is the blend of the source layers.
const servedLayer layer = 0

func getSourceLayer(source Source) layer {
	return layer(max(1, math.Round(source.GetCellSizeM())))
}

// isLeaf reports whether the pixels of tile are small enough for the layer, which then stores none
// of its descendants. It depends on the address alone, so all imports agree on it.
func (l layer) isLeaf(tile maptile.Tile) bool {
	bound := tile.Bound()
	latitudeNearestEquatorDeg := max(bound.Bottom(), min(bound.Top(), 0))
	return GetPixelSizeM(latitudeNearestEquatorDeg, tile.Z) <= max(float64(l), finestPixelSizeM)
}

// canStore reports whether tile is a leaf of the layer or an ancestor of one.
func (l layer) canStore(tile maptile.Tile) bool {
	return tile.Z == 0 || !l.isLeaf(tile.Parent())
}
