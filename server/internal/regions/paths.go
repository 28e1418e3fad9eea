package regions

import (
	"context"
	"fmt"
	"math"
	"net/url"
	"slices"

	"github.com/paulmach/orb/maptile"
	"gorm.io/gorm"
)

const (
	maxMapZoom             = 14
	conditionsZoom         = 10
	forecastCellsPerDegree = 10
)

// listPartPaths returns the API paths whose responses a part holds, spelled as the app requests them.
func listPartPaths(ctx context.Context, db *gorm.DB, part partAddress) ([]string, error) {
	switch part.Kind {
	case terrainPart:
		return []string{"/tiles/terrain/" + formatTile(part.Tile)}, nil
	case catalogPart:
		return []string{"/tiles/catalog/" + formatTile(part.Tile)}, nil
	case overviewPart:
		return listMapPaths(part.Tile, part.Tile.Z), nil
	case photoPart:
		return []string{"/photos/" + part.ImageID}, nil
	case detailPart:
		peakPaths, err := listFeaturePaths(ctx, db, "peaks", "/peaks/", part.Tile)
		routingPath := "/tiles/routing/" + formatTile(part.Tile)
		return slices.Concat(listMapPaths(part.Tile, maxMapZoom), []string{routingPath}, peakPaths), err
	default:
		return nil, fmt.Errorf("part kind %q is unknown", part.Kind)
	}
}

// listMapPaths covers tile and its descendants down to maxZoom.
func listMapPaths(tile maptile.Tile, maxZoom maptile.Zoom) []string {
	paths := []string{"/tiles/map/" + formatTile(tile), "/tiles/peaks/" + formatTile(tile)}
	if tile.Z == maxZoom {
		return paths
	}
	for _, child := range tile.Children() {
		paths = append(paths, listMapPaths(child, maxZoom)...)
	}
	return paths
}

func listFeaturePaths(ctx context.Context, db *gorm.DB, table, pathPrefix string, tile maptile.Tile) ([]string, error) {
	var featureIDs []string
	err := db.WithContext(ctx).Table(table).Where(inAreaSQL, area{tile.Bound()}.buildArguments()).
		Order("id").Pluck("id", &featureIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list %s in tile %s: %w", table, formatTile(tile), err)
	}
	paths := make([]string, len(featureIDs))
	for index, featureID := range featureIDs {
		paths[index] = pathPrefix + featureID
	}
	return paths, nil
}

// listConditionPaths returns the paths whose responses change without an import, and /coverage,
// which changes with an import anywhere.
func listConditionPaths(ctx context.Context, db *gorm.DB, tile maptile.Tile) ([]string, error) {
	hutPaths, err := listFeaturePaths(ctx, db, "huts", "/huts/", tile)
	if err != nil {
		return nil, err
	}
	liftPaths, err := listFeaturePaths(ctx, db, "lifts", "/cable-cars/", tile)
	if err != nil {
		return nil, err
	}
	snowPath := "/snow?tile=" + url.QueryEscape(formatTile(tile))
	return slices.Concat([]string{"/coverage", snowPath}, listForecastPaths(tile), hutPaths, liftPaths), nil
}

func listForecastPaths(tile maptile.Tile) []string {
	bound := tile.Bound()
	var paths []string
	for _, lat := range listForecastCellCenters(bound.Bottom(), bound.Top()) {
		for _, lon := range listForecastCellCenters(bound.Left(), bound.Right()) {
			paths = append(paths, fmt.Sprintf("/forecast?lat=%g&lon=%g", lat, lon))
		}
	}
	return paths
}

func listForecastCellCenters(minDeg, maxDeg float64) []float64 {
	var centersDeg []float64
	for index := math.Floor(minDeg * forecastCellsPerDegree); index < maxDeg*forecastCellsPerDegree; index++ {
		centersDeg = append(centersDeg, (index+0.5)/forecastCellsPerDegree)
	}
	return centersDeg
}
