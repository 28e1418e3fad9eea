package geo

import (
	"github.com/paulmach/orb/maptile"

	"toposcope/server/internal/apierror"
)

// ParseTile validates the tile address of a request. Its error has status 400.
func ParseTile(z, x, y int) (maptile.Tile, error) {
	tile := maptile.New(uint32(x), uint32(y), maptile.Zoom(z))
	if !tile.Valid() {
		return maptile.Tile{}, apierror.NewInvalidRequest("tile x %d, y %d is outside the grid of zoom %d", x, y, z)
	}
	return tile, nil
}
