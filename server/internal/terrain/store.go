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
	encoded, err := s.readEncodedTile(ctx, layer, tile)
	if err != nil || encoded == nil {
		return nil, err
	}
	raster, err := decodeTile(encoded, GetTileRect(tile))
	if err != nil {
		return nil, fmt.Errorf("decode terrain tile %s: %w", formatTile(tile), err)
	}
	return raster, nil
}

func (s *store) writeTile(ctx context.Context, layer layer, tile maptile.Tile, raster *Raster) error {
	contentHash, err := s.writeObject(ctx, raster)
	if err != nil {
		return fmt.Errorf("store terrain tile %s: %w", formatTile(tile), err)
	}
	s.dbMutex.Lock()
	defer s.dbMutex.Unlock()
	row := terrainTile{Z: tile.Z, X: tile.X, Y: tile.Y, Layer: layer, ContentHash: contentHash}
	if err := gorm.G[terrainTile](s.db, clause.OnConflict{UpdateAll: true}).Create(ctx, &row); err != nil {
		return fmt.Errorf("index terrain tile %s: %w", formatTile(tile), err)
	}
	return nil
}

// writeObject returns the content hash of raster. It skips encoding, the slowest step of an import,
// when another layer or an earlier attempt stored the same pixels.
func (s *store) writeObject(ctx context.Context, raster *Raster) (string, error) {
	picture := convertToTerrarium(raster)
	contentHash := fmt.Sprintf("%x", sha256.Sum256(picture.Pix))
	key := getObjectKey(contentHash)
	if isStored, err := s.objects.HasObject(ctx, key); err != nil || isStored {
		return contentHash, err
	}
	encoded, err := encodeWebP(picture)
	if err != nil {
		return "", err
	}
	return contentHash, s.objects.PutObject(ctx, key, "image/webp", bytes.NewReader(encoded))
}
