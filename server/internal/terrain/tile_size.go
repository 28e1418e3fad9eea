package terrain

import (
	"context"

	"github.com/paulmach/orb/maptile"
	"gorm.io/gorm"

	"toposcope/server/internal/objectstore"
)

// GetTileSizeBytes returns the size of a served tile without reading it, or 0 when none is stored.
func GetTileSizeBytes(ctx context.Context, db *gorm.DB, objects *objectstore.Store, tile maptile.Tile) (int64, error) {
	hashes, err := newStore(db, objects).getContentHashes(ctx, tile)
	if err != nil || hashes[servedLayer] == "" {
		return 0, err
	}
	return objects.GetObjectSizeBytes(ctx, getObjectKey(hashes[servedLayer]))
}
