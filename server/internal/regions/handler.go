// Package regions packs the API's own responses into archives that a phone stores for offline use.
// docs/offline.md describes the parts and their format.
package regions

import (
	"bytes"
	"context"
	"errors"
	"net/http"
	"slices"

	"gorm.io/gorm"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/entitlement"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/jobs"
	"toposcope/server/internal/memorycache"
	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/openapi"
)

// Handler implements the offline region operations.
type Handler struct {
	// API answers the requests whose responses go into archives. Set it before serving.
	API http.Handler

	db            *gorm.DB
	objects       *objectstore.Store
	cache         *dataset.Cache
	queue         *jobs.Queue
	partEstimates *memorycache.Cache[estimateKey, int64]
}

// NewHandler returns a handler without an API.
func NewHandler(db *gorm.DB, objects *objectstore.Store, cache *dataset.Cache, queue *jobs.Queue) *Handler {
	return &Handler{
		db: db, objects: objects, cache: cache, queue: queue,
		partEstimates: memorycache.New[estimateKey](maxCachedEstimateCount, func(int64) int { return 1 }),
	}
}

// EstimateRegion implements GET /regions/estimate.
func (h *Handler) EstimateRegion(ctx context.Context, request openapi.EstimateRegionRequestObject) (openapi.EstimateRegionResponseObject, error) {
	region, err := parseArea(request.Params.Bbox)
	if err != nil {
		return nil, err
	}
	estimate, err := describeArea(ctx, h.db, region)
	if err != nil {
		return nil, err
	}
	groups, err := listPartGroups(ctx, h.db, region)
	if err != nil {
		return nil, err
	}
	estimate.SizeBytes, err = h.estimateSizeBytes(ctx, groups)
	return openapi.EstimateRegion200JSONResponse(estimate), err
}

// GetRegionPack implements GET /regions/pack.
func (h *Handler) GetRegionPack(ctx context.Context, request openapi.GetRegionPackRequestObject) (openapi.GetRegionPackResponseObject, error) {
	if err := entitlement.RequirePremium(ctx, h.db); err != nil {
		return nil, err
	}
	region, err := parseArea(request.Params.Bbox)
	if err != nil {
		return nil, err
	}
	groups, err := listPartGroups(ctx, h.db, region)
	if err != nil {
		return nil, err
	}
	built, missing, err := h.partitionParts(ctx, slices.Concat(groups...))
	if err != nil {
		return nil, err
	}
	if len(missing) == 0 {
		return openapi.GetRegionPack200JSONResponse{Parts: built}, nil
	}
	progress := openapi.GetRegionPack202JSONResponse{BuiltPartCount: len(built), PartCount: len(built) + len(missing)}
	return progress, h.enqueueParts(ctx, missing)
}

func (h *Handler) partitionParts(ctx context.Context, parts []partAddress) (built []openapi.RegionPart, missing []partAddress, err error) {
	dataVersion, err := h.cache.GetVersion(ctx)
	if err != nil {
		return nil, nil, err
	}
	rowsByKey, err := findBuiltParts(ctx, h.db, parts, dataVersion)
	if err != nil {
		return nil, nil, err
	}
	for _, part := range parts {
		row, isBuilt := rowsByKey[part.formatKey()]
		if !isBuilt {
			missing = append(missing, part)
			continue
		}
		built = append(built, openapi.RegionPart{Key: row.Key, Sha256: row.Sha256, SizeBytes: row.SizeBytes, InstalledBytes: row.InstalledBytes})
	}
	return built, missing, nil
}

// GetRegionPart implements GET /regions/parts/{sha256}.
func (h *Handler) GetRegionPart(ctx context.Context, request openapi.GetRegionPartRequestObject) (openapi.GetRegionPartResponseObject, error) {
	if err := entitlement.RequirePremium(ctx, h.db); err != nil {
		return nil, err
	}
	object, err := h.objects.OpenObject(ctx, buildObjectKey(request.Sha256))
	if errors.Is(err, objectstore.ErrNotFound) {
		// Without its row, a part whose object was lost is built again for the next manifest.
		if err := deletePart(ctx, h.db, request.Sha256); err != nil {
			return nil, err
		}
		return nil, apierror.NewNotFound("no region part has the digest %q", request.Sha256)
	}
	if err != nil {
		return nil, err
	}
	return openapi.GetRegionPart200ApplicationZipResponse{Body: object.Body, ContentLength: object.SizeBytes}, nil
}

// GetRegionConditions implements GET /regions/conditions/10/{x}/{y}. It is public, like the responses
// that it holds, so that a region's forecasts stay current after sign-out or expiry.
func (h *Handler) GetRegionConditions(
	ctx context.Context, request openapi.GetRegionConditionsRequestObject,
) (openapi.GetRegionConditionsResponseObject, error) {
	tile, err := geo.ParseTile(conditionsZoom, request.X, request.Y)
	if err != nil {
		return nil, err
	}
	paths, err := listConditionPaths(ctx, h.db, tile)
	if err != nil {
		return nil, err
	}
	content, err := readArchive(ctx, h.API, paths)
	if err != nil {
		return nil, err
	}
	encoded, err := content.encodeZip()
	return openapi.GetRegionConditions200ApplicationZipResponse{Body: bytes.NewReader(encoded), ContentLength: int64(len(encoded))}, err
}
