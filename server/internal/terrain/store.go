package terrain

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"sync"

	"github.com/paulmach/orb/maptile"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"toposcope/server/internal/objectstore"
)

// terrainTile is a row of the tile index.
type terrainTile struct {
	Z           maptile.Zoom `gorm:"primaryKey"`
	X           uint32       `gorm:"primaryKey"`
	Y           uint32       `gorm:"primaryKey"`
	Layer       layer        `gorm:"primaryKey"`
	ContentHash string
}

// store keeps tiles as immutable objects named by the hash of their pixels, so only a committed
// index row changes what is served.
type store struct {
	db      *gorm.DB
	objects *objectstore.Store
	// dbMutex serializes statements, because db can be a transaction.
	dbMutex sync.Mutex
}

func newStore(db *gorm.DB, objects *objectstore.Store) *store {
	return &store{db: db, objects: objects}
}

func getObjectKey(contentHash string) string {
	return "terrain/" + contentHash + ".webp"
}

func formatTile(tile maptile.Tile) string {
	return fmt.Sprintf("%d/%d/%d", tile.Z, tile.X, tile.Y)
}

// getContentHashes returns the hash of tile in each layer that stores it.
func (s *store) getContentHashes(ctx context.Context, tile maptile.Tile) (map[layer]string, error) {
	s.dbMutex.Lock()
	defer s.dbMutex.Unlock()
	rows, err := gorm.G[terrainTile](s.db).Where("z = ? AND x = ? AND y = ?", tile.Z, tile.X, tile.Y).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("find terrain tile %s: %w", formatTile(tile), err)
	}
	hashes := make(map[layer]string, len(rows))
	for _, row := range rows {
		hashes[row.Layer] = row.ContentHash
	}
	return hashes, nil
}

// readEncodedTile returns nil when the tile is not stored.
func (s *store) readEncodedTile(ctx context.Context, layer layer, tile maptile.Tile) ([]byte, error) {
	hashes, err := s.getContentHashes(ctx, tile)
	if err != nil || hashes[layer] == "" {
		return nil, err
	}
	return s.objects.ReadObject(ctx, getObjectKey(hashes[layer]))
}

// readTile returns nil when the tile is not stored.
func (s *store) readTile(ctx context.Context, layer layer, tile maptile.Tile) (*Raster, error) {
	hashes, err := s.getContentHashes(ctx, tile)
	if err != nil {
		return nil, err
	}
	return readRaster(ctx, s.objects, tile, hashes[layer])
}

func (s *store) indexTile(ctx context.Context, layer layer, tile maptile.Tile, contentHash string) error {
	s.dbMutex.Lock()
	defer s.dbMutex.Unlock()
	row := terrainTile{Z: tile.Z, X: tile.X, Y: tile.Y, Layer: layer, ContentHash: contentHash}
	if err := gorm.G[terrainTile](s.db, clause.OnConflict{UpdateAll: true}).Create(ctx, &row); err != nil {
		return fmt.Errorf("index terrain tile %s: %w", formatTile(tile), err)
	}
	return nil
}

// readRaster returns nil when contentHash is empty.
func readRaster(ctx context.Context, objects *objectstore.Store, tile maptile.Tile, contentHash string) (*Raster, error) {
	if contentHash == "" {
		return nil, nil
	}
	encoded, err := objects.ReadObject(ctx, getObjectKey(contentHash))
	if err != nil {
		return nil, err
	}
	raster, err := decodeTile(encoded, GetTileRect(tile))
	if err != nil {
		return nil, fmt.Errorf("decode terrain tile %s: %w", formatTile(tile), err)
	}
	return raster, nil
}

// writeRaster returns the content hash of raster. It skips encoding, the slowest step of an import,
// when another tile has the same pixels.
func writeRaster(ctx context.Context, objects *objectstore.Store, raster *Raster) (string, error) {
	picture := convertToTerrarium(raster)
	contentHash := fmt.Sprintf("%x", sha256.Sum256(picture.Pix))
	key := getObjectKey(contentHash)
	if isStored, err := objects.HasObject(ctx, key); err != nil || isStored {
		return contentHash, err
	}
	encoded, err := encodeWebP(picture)
	if err != nil {
		return "", fmt.Errorf("encode %s: %w", key, err)
	}
	return contentHash, objects.PutObject(ctx, key, "image/webp", bytes.NewReader(encoded))
}
