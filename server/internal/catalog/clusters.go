package catalog

import (
	"fmt"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"toposcope/server/internal/database"
)

const (
	// maxClusterZoom equals the limit in the SQL function render_peak_tile.
	maxClusterZoom = 8
	// cellZoomOffset gives 8 × 8 cells per tile.
	cellZoomOffset = 3
)

const deleteClustersSQL = `
	DELETE FROM peak_clusters
	WHERE zoom = @zoom AND cell_x BETWEEN @minX AND @maxX AND cell_y BETWEEN @minY AND @maxY`

const clusterPeaksSQL = `
	INSERT INTO peak_clusters (zoom, cell_x, cell_y, peak_id, importance, peak_count)
	SELECT @zoom, cell_x, cell_y, (array_agg(id ORDER BY importance DESC, id))[1], max(importance), count(*)
	FROM peaks, LATERAL (
		SELECT floor(mercator[0] / @cellSize)::integer AS cell_x, floor(mercator[1] / @cellSize)::integer AS cell_y
	) AS cell
	WHERE geom && ` + boundsSQL + `
		AND cell_x BETWEEN @minX AND @maxX AND cell_y BETWEEN @minY AND @maxY
	GROUP BY cell_x, cell_y`

const mergeChildClustersSQL = `
	INSERT INTO peak_clusters (zoom, cell_x, cell_y, peak_id, importance, peak_count)
	SELECT @zoom, cell_x / 2, cell_y / 2,
		(array_agg(peak_id ORDER BY importance DESC, peak_id))[1], max(importance), sum(peak_count)
	FROM peak_clusters
	WHERE zoom = @zoom + 1
		AND cell_x BETWEEN 2 * @minX AND 2 * @maxX + 1 AND cell_y BETWEEN 2 * @minY AND 2 * @maxY + 1
	GROUP BY cell_x / 2, cell_y / 2`

// refreshClusters rebuilds the cells that intersect bounds: the deepest zoom from the summits, and
// each other zoom from the one below it.
func refreshClusters(tx *database.Tx, bounds orb.Bound) error {
	insertSQL := clusterPeaksSQL
	for zoom := maxClusterZoom; zoom >= 0; zoom-- {
		arguments := buildCellRangeArguments(bounds, zoom)
		for _, statement := range []string{deleteClustersSQL, insertSQL} {
			if err := tx.Exec(statement, arguments).Error; err != nil {
				return fmt.Errorf("zoom %d: %w", zoom, err)
			}
		}
		insertSQL = mergeChildClustersSQL
	}
	return nil
}

func buildCellRangeArguments(bounds orb.Bound, zoom int) map[string]any {
	cellZoom := maptile.Zoom(zoom + cellZoomOffset)
	northWest, southEast := maptile.At(bounds.LeftTop(), cellZoom), maptile.At(bounds.RightBottom(), cellZoom)
	arguments := buildBoundsArguments(northWest.Bound().Union(southEast.Bound()))
	arguments["zoom"], arguments["cellSize"] = zoom, 1/float64(int(1)<<cellZoom)
	arguments["minX"], arguments["minY"] = int(northWest.X), int(northWest.Y)
	arguments["maxX"], arguments["maxY"] = int(southEast.X), int(southEast.Y)
	return arguments
}
