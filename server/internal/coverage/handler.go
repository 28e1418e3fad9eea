// Package coverage describes the imported data, so that the app knows what to show first.
package coverage

import (
	"context"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"toposcope/server/internal/dataset"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/peaks"
)

const candidatePeakCount = 200

// canHavePeaksSQL spares a query for each of the thousands of terrain files that are imported before
// their summits. It passes every source that crosses the antimeridian.
const canHavePeaksSQL = `bounds -> 'west' > bounds -> 'east' OR EXISTS (
	SELECT FROM peaks WHERE geom && ST_MakeEnvelope(
		(bounds -> 'west')::float8, (bounds -> 'south')::float8, (bounds -> 'east')::float8, (bounds -> 'north')::float8, 4326))`

// Handler implements the coverage operation.
type Handler struct {
	DB    *gorm.DB
	Peaks *peaks.Store
	Cache *dataset.Cache
}

// GetCoverage returns the first view and the credits of the imported sources.
func (h *Handler) GetCoverage(ctx context.Context, _ openapi.GetCoverageRequestObject) (openapi.GetCoverageResponseObject, error) {
	body, err := h.Cache.GetBody(ctx, "coverage", h.encodeCoverage)
	if err != nil {
		return nil, err
	}
	var response openapi.GetCoverage200JSONResponse
	err = json.Unmarshal(body, &response)
	return response, err
}

func (h *Handler) encodeCoverage(ctx context.Context) ([]byte, error) {
	attributions, err := dataset.ListAttributions(ctx, h.DB)
	if err != nil {
		return nil, err
	}
	summits, err := h.listLatestPeaks(ctx)
	if err != nil {
		return nil, err
	}
	return json.Marshal(openapi.GetCoverage200JSONResponse{Attributions: attributions, FirstView: selectFirstView(summits)})
}

// listLatestPeaks returns the most important summits within the latest source that has any.
func (h *Handler) listLatestPeaks(ctx context.Context) ([]peaks.Peak, error) {
	sources, err := gorm.G[dataset.Source](h.DB).Where(canHavePeaksSQL).Order("imported_at DESC").Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list sources with summits: %w", err)
	}
	for _, source := range sources {
		summits, err := h.Peaks.ListPeaks(ctx, *source.Bounds, candidatePeakCount)
		if err != nil || len(summits) > 0 {
			return summits, err
		}
	}
	return nil, nil
}
