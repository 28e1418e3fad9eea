package regions

import (
	"context"
	"fmt"
	"slices"

	"github.com/paulmach/orb/maptile"
	"gorm.io/gorm"

	"toposcope/server/internal/catalog"
	"toposcope/server/internal/routingtile"
	"toposcope/server/internal/terrain"
)

const (
	detailZoom = routingtile.Zoom
	// detailMarginM keeps the map whole around a position on the region's edge.
	detailMarginM      = 500
	maxOverviewMarginM = 25_000
	horizonRadiusM     = 100_000
	// The app's panorama reads each terrain zoom out to this many pixels from the viewpoint.
	panoramaBandRadiusPx = 500
	overviewMarginPx     = 256
	// The app reads no terrain below the first zoom whose pixels are this small.
	deepestPixelSizeM = 30
	maxTerrainZoom    = 12
)

type partKind string

const (
	terrainPart  partKind = "terrain"
	overviewPart partKind = "overview"
	catalogPart  partKind = "catalog"
	detailPart   partKind = "detail"
	photoPart    partKind = "photo"
)

// partAddress identifies a part. It does not depend on the region, so regions share parts.
type partAddress struct {
	Kind    partKind
	Tile    maptile.Tile // for every kind except photoPart
	ImageID string       // for photoPart
}

func (p partAddress) formatKey() string {
	if p.Kind == photoPart {
		return fmt.Sprintf("%s/%s", p.Kind, p.ImageID)
	}
	return fmt.Sprintf("%s/%s", p.Kind, formatTile(p.Tile))
}

func formatTile(tile maptile.Tile) string {
	return fmt.Sprintf("%d/%d/%d", tile.Z, tile.X, tile.Y)
}

// listPartGroups returns the parts of region, in one group per kind and zoom.
func listPartGroups(ctx context.Context, db *gorm.DB, region area) ([][]partAddress, error) {
	groups := [][]partAddress{
		listTileParts(detailPart, region.addMargin(detailMarginM), detailZoom),
		listTileParts(catalogPart, region.addMargin(horizonRadiusM), catalog.TileZoom),
	}
	for zoom := range maptile.Zoom(detailZoom) {
		marginM := overviewMarginPx * terrain.GetPixelSizeM(region.getLatitudeNearestEquator(), zoom)
		groups = append(groups, listTileParts(overviewPart, region.addMargin(min(marginM, maxOverviewMarginM)), zoom))
	}
	for zoom := range maptile.Zoom(maxTerrainZoom + 1) {
		groups = append(groups, listTerrainParts(region, zoom))
	}
	photos, err := listPhotoParts(ctx, db, region)
	return append(groups, photos), err
}

func listTileParts(kind partKind, region area, zoom maptile.Zoom) []partAddress {
	var parts []partAddress
	for _, tile := range region.listTiles(zoom) {
		parts = append(parts, partAddress{Kind: kind, Tile: tile})
	}
	return parts
}

// listTerrainParts includes addresses without a stored tile: the app derives a tile from its parent
// only after a 204 response. The margin never shrinks toward zoom 0, so every ancestor is listed.
func listTerrainParts(region area, zoom maptile.Zoom) []partAddress {
	marginM := panoramaBandRadiusPx * terrain.GetPixelSizeM(region.getLatitudeNearestEquator(), zoom)
	parts := listTileParts(terrainPart, region.addMargin(min(marginM, horizonRadiusM)), zoom)
	return slices.DeleteFunc(parts, func(part partAddress) bool {
		latitudeDeg := area{part.Tile.Bound()}.getLatitudeNearestEquator()
		parentPixelSizeM := 2 * terrain.GetPixelSizeM(latitudeDeg, zoom)
		return parentPixelSizeM <= deepestPixelSizeM
	})
}

const firstPhotosSQL = `
	SELECT DISTINCT image_id FROM peaks,
		LATERAL (SELECT image_id FROM peak_photos WHERE peak_id = peaks.id ORDER BY position LIMIT 1) AS photo
	WHERE ` + inAreaSQL + ` ORDER BY image_id`

func listPhotoParts(ctx context.Context, db *gorm.DB, region area) ([]partAddress, error) {
	var imageIDs []string
	if err := db.WithContext(ctx).Raw(firstPhotosSQL, region.buildArguments()).Scan(&imageIDs).Error; err != nil {
		return nil, fmt.Errorf("list photos in %v: %w", region, err)
	}
	parts := make([]partAddress, len(imageIDs))
	for index, imageID := range imageIDs {
		parts[index] = partAddress{Kind: photoPart, ImageID: imageID}
	}
	return parts, nil
}
