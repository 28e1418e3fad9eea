package regions

import (
	"context"
	"fmt"
	"sync/atomic"
	"time"

	"github.com/paulmach/orb/maptile"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"toposcope/server/internal/openapi"
	"toposcope/server/internal/peaks"
	"toposcope/server/internal/terrain"
)

const (
	maxSampleCount = 200
	// An overview part is measured by rendering it, which costs far more than the other kinds.
	maxOverviewSampleCount = 9
	maxCachedEstimateCount = 100_000
	partEstimateTimeout    = time.Minute
)

type estimateKey struct {
	dataVersion int64
	part        partAddress
}

const describeAreaSQL = `
	WITH entries AS (SELECT id, kind, name, importance, area FROM catalog_entries WHERE ` + inAreaSQL + `)
	SELECT count(*) FILTER (WHERE kind = 'peak') AS peak_count,
		count(*) FILTER (WHERE kind = 'hut') AS hut_count,
		count(*) FILTER (WHERE kind = 'cableCar') AS cable_car_count,
		(SELECT name FROM entries ORDER BY importance DESC, id LIMIT 1) AS landmark_name,
		(
			SELECT area FROM entries WHERE kind = 'peak' GROUP BY area
			HAVING count(*) >= greatest(20, (SELECT count(*) FROM entries WHERE kind = 'peak') * 2.0 / 3)
		) AS range_name
	FROM entries`

// describeArea returns every field except SizeBytes.
func describeArea(ctx context.Context, db *gorm.DB, region area) (openapi.RegionEstimate, error) {
	var estimate openapi.RegionEstimate
	if err := db.WithContext(ctx).Raw(describeAreaSQL, region.buildArguments()).Scan(&estimate).Error; err != nil {
		return estimate, fmt.Errorf("describe area %v: %w", region, err)
	}
	return estimate, nil
}

// estimateSizeBytes extrapolates each group's size from evenly spaced samples.
func (h *Handler) estimateSizeBytes(ctx context.Context, groups [][]partAddress) (int64, error) {
	dataVersion, err := h.cache.GetVersion(ctx)
	if err != nil {
		return 0, err
	}
	var totalBytes atomic.Int64
	tasks, ctx := errgroup.WithContext(ctx)
	tasks.SetLimit(readConcurrency)
	for _, parts := range groups {
		samples := selectSamples(parts)
		for _, sample := range samples {
			tasks.Go(func() error {
				if err := ctx.Err(); err != nil {
					return err
				}
				sizeBytes, err := h.partEstimates.GetOrLoad(ctx, estimateKey{dataVersion, sample}, h.estimatePartBytes)
				totalBytes.Add(sizeBytes * int64(len(parts)) / int64(len(samples)))
				return err
			})
		}
	}
	err = tasks.Wait()
	return totalBytes.Load(), err
}

func selectSamples(parts []partAddress) []partAddress {
	sampleCount := min(len(parts), maxSampleCount)
	if sampleCount > 0 && parts[0].Kind == overviewPart {
		sampleCount = min(sampleCount, maxOverviewSampleCount)
	}
	samples := make([]partAddress, sampleCount)
	for index := range samples {
		samples[index] = parts[(2*index+1)*len(parts)/(2*sampleCount)]
	}
	return samples
}

func (h *Handler) estimatePartBytes(ctx context.Context, key estimateKey) (int64, error) {
	// A cancelled request must not fail the others that wait for the same estimate.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), partEstimateTimeout)
	defer cancel()

	switch key.part.Kind {
	case terrainPart:
		return terrain.GetTileSizeBytes(ctx, h.db, h.objects, key.part.Tile)
	case photoPart:
		return h.objects.GetObjectSizeBytes(ctx, peaks.BuildPhotoKey(key.part.ImageID))
	case detailPart:
		return estimateDetailBytes(ctx, h.db, key.part.Tile)
	default:
		content, err := h.readPart(ctx, key.part)
		return content.getInstalledBytes(), err
	}
}

// The coefficients are bytes per way, per metre of way, per other vertex and per summit. They are a
// least-squares fit to built parts of OpenStreetMap data.
const detailSizeSQL = `
	SELECT (1100 + coalesce(sum(size_bytes), 0))::bigint
	FROM ST_MakeEnvelope(?, ?, ?, ?, 4326) AS tile, LATERAL (
		SELECT 20 + 0.53 * ST_Length(geography(ST_ClipByBox2D(geom, tile)), false) FROM ways WHERE geom && tile
		UNION ALL
		SELECT 7.7 * ST_NPoints(ST_ClipByBox2D(geom, tile)) FROM (
			SELECT geom FROM land_cover UNION ALL SELECT geom FROM water_bodies UNION ALL SELECT geom FROM waterways
		) AS shapes WHERE geom && tile
		UNION ALL
		SELECT 600 + coalesce(octet_length(extract), 0) FROM peaks LEFT JOIN peak_articles ON peak_id = id WHERE geom && tile
	) AS features (size_bytes)`

func estimateDetailBytes(ctx context.Context, db *gorm.DB, tile maptile.Tile) (int64, error) {
	var sizeBytes int64
	bound := tile.Bound()
	err := db.WithContext(ctx).Raw(detailSizeSQL, bound.Left(), bound.Bottom(), bound.Right(), bound.Top()).Scan(&sizeBytes).Error
	if err != nil {
		return 0, fmt.Errorf("estimate size of tile %s: %w", formatTile(tile), err)
	}
	return sizeBytes, nil
}
