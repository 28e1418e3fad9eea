package terrain

import (
	"context"
	"fmt"
	"image"

	"github.com/paulmach/orb/maptile"

	"toposcope/server/internal/objectstore"
)

// TileTask holds the inputs of one tile of a source layer. It names stored tiles by content hash, so
// a process outside the import's transaction can build it. An empty hash is a tile without data.
type TileTask struct {
	Tile maptile.Tile
	// SourceIndexes lists the sources of the import that a leaf takes, over the tile of StoredHash.
	SourceIndexes []int
	StoredHash    string
	// ChildHashes holds the tiles that a task without sources averages, in the order of Tile.Children.
	ChildHashes [4]string
}

// Scheduler decides which process builds the tiles of an import.
type Scheduler interface {
	// OfferTasks announces the tasks that RunTask receives next, in that order.
	OfferTasks(ctx context.Context, tasks []TileTask) error
	// RunTask returns the result of BuildTile. It is called concurrently.
	RunTask(ctx context.Context, task TileTask) (contentHash string, err error)
}

// localScheduler builds every tile in this process.
type localScheduler struct {
	objects *objectstore.Store
	sources []Source
}

func (localScheduler) OfferTasks(context.Context, []TileTask) error {
	return nil
}

func (s localScheduler) RunTask(ctx context.Context, task TileTask) (string, error) {
	return BuildTile(ctx, s.objects, s.sources, task)
}

// BuildTile stores the tile of task as an object and returns its content hash.
func BuildTile[Reader TileReader](ctx context.Context, objects *objectstore.Store, sources []Reader, task TileTask) (contentHash string, err error) {
	var raster *Raster
	if len(task.SourceIndexes) > 0 {
		raster, err = overlaySources(ctx, objects, sources, task)
	} else {
		raster, err = averageChildren(ctx, objects, task)
	}
	if err != nil {
		return "", fmt.Errorf("build terrain tile %s: %w", formatTile(task.Tile), err)
	}
	if !raster.hasData(raster.Rect) {
		return "", nil
	}
	return writeRaster(ctx, objects, raster)
}

func overlaySources[Reader TileReader](ctx context.Context, objects *objectstore.Store, sources []Reader, task TileTask) (*Raster, error) {
	raster := NewRaster(GetTileRect(task.Tile))
	if err := overlayStoredTile(ctx, objects, raster, task.Tile, task.StoredHash); err != nil {
		return nil, err
	}
	for _, sourceIndex := range task.SourceIndexes {
		resampled, err := sources[sourceIndex].ReadTile(ctx, task.Tile)
		if err != nil {
			return nil, err
		}
		raster.overlayRaster(resampled)
	}
	return raster, nil
}

func averageChildren(ctx context.Context, objects *objectstore.Store, task TileTask) (*Raster, error) {
	rect := GetTileRect(task.Tile)
	children := NewRaster(image.Rectangle{Min: rect.Min.Mul(2), Max: rect.Max.Mul(2)})
	for index, child := range task.Tile.Children() {
		if err := overlayStoredTile(ctx, objects, children, child, task.ChildHashes[index]); err != nil {
			return nil, err
		}
	}
	return ComputeRaster(rect, func(x, y int) float32 {
		upper := children.ElevationsM[children.GetIndex(2*x, 2*y):]
		lower := children.ElevationsM[children.GetIndex(2*x, 2*y+1):]
		return averageElevations(upper[0], upper[1], lower[0], lower[1])
	}), nil
}

func overlayStoredTile(ctx context.Context, objects *objectstore.Store, target *Raster, tile maptile.Tile, contentHash string) error {
	stored, err := readRaster(ctx, objects, tile, contentHash)
	if stored != nil {
		target.overlayRaster(stored)
	}
	return err
}

// averageElevations ignores missing values, and returns Missing when all are.
func averageElevations(elevationsM ...float32) float32 {
	var sumM, count float32
	for _, elevationM := range elevationsM {
		if !IsMissing(elevationM) {
			sumM += elevationM
			count++
		}
	}
	if count == 0 {
		return Missing
	}
	return sumM / count
}
