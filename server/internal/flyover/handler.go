// Package flyover queues, renders and serves the videos that users export.
package flyover

import (
	"context"
	"errors"
	"net/http"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"toposcope/server/internal/account"
	"toposcope/server/internal/apierror"
	"toposcope/server/internal/entitlement"
	"toposcope/server/internal/jobs"
	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/openapi"
)

// Handler serves the flyover operations.
type Handler struct {
	DB      *gorm.DB
	Objects *objectstore.Store
	// Queue is the serial queue.
	Queue *jobs.Queue
}

// getOwnKey scopes an ID to the signed-in user, so that no request can name another's export.
func getOwnKey(ctx context.Context, id string) Key {
	return Key{UserID: account.GetCurrentUser(ctx).ID, ID: id}
}

// CreateFlyover queues an export. A request that failed after storing it adds the task when repeated.
func (h *Handler) CreateFlyover(ctx context.Context, request openapi.CreateFlyoverRequestObject) (openapi.CreateFlyoverResponseObject, error) {
	if err := entitlement.RequirePremium(ctx, h.DB); err != nil {
		return nil, err
	}
	key := getOwnKey(ctx, request.Body.ID)
	err := h.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return insertExport(ctx, tx, key, request.Body) })
	if err != nil {
		return nil, err
	}
	export, err := getExport(ctx, h.DB, key)
	if err != nil {
		return nil, err
	}
	if export.Status == openapi.FlyoverStatusQueued {
		if err := h.Queue.EnqueueTask(ctx, renderTask, key, asynq.Timeout(renderTimeout), asynq.Unique(exportTimeout)); err != nil {
			return nil, err
		}
	}
	return openapi.CreateFlyover202JSONResponse(export.toResponse()), nil
}

// GetFlyover returns the state of an export.
func (h *Handler) GetFlyover(ctx context.Context, request openapi.GetFlyoverRequestObject) (openapi.GetFlyoverResponseObject, error) {
	export, err := getExport(ctx, h.DB, getOwnKey(ctx, request.ID))
	if err != nil {
		return nil, err
	}
	return openapi.GetFlyover200JSONResponse(export.toResponse()), nil
}

// GetFlyoverVideo streams a finished video, or a range of it.
func (h *Handler) GetFlyoverVideo(ctx context.Context, request openapi.GetFlyoverVideoRequestObject) (openapi.GetFlyoverVideoResponseObject, error) {
	export, err := getExport(ctx, h.DB, getOwnKey(ctx, request.ID))
	if err != nil {
		return nil, err
	}
	if export.Status != openapi.FlyoverStatusReady {
		return nil, apierror.NewNotFound("flyover %q has no video: its status is %s", export.ID, export.Status)
	}
	if request.Params.Range != nil {
		return h.getVideoRange(ctx, export.Key, *request.Params.Range)
	}
	object, err := h.Objects.OpenObject(ctx, export.GetObjectKey())
	if err != nil {
		return nil, err
	}
	headers := openapi.GetFlyoverVideo200ResponseHeaders{AcceptRanges: "bytes"}
	return openapi.GetFlyoverVideo200VideoMp4Response{Body: object.Body, ContentLength: object.SizeBytes, Headers: headers}, nil
}

func (h *Handler) getVideoRange(ctx context.Context, key Key, byteRange string) (openapi.GetFlyoverVideoResponseObject, error) {
	object, contentRange, err := h.Objects.OpenObjectRange(ctx, key.GetObjectKey(), byteRange)
	if errors.Is(err, objectstore.ErrInvalidRange) {
		return nil, apierror.New(http.StatusRequestedRangeNotSatisfiable, "invalid_range", "Range %q is outside the video", byteRange)
	}
	if err != nil {
		return nil, err
	}
	headers := openapi.GetFlyoverVideo206ResponseHeaders{ContentRange: contentRange}
	return openapi.GetFlyoverVideo206VideoMp4Response{Body: object.Body, ContentLength: object.SizeBytes, Headers: headers}, nil
}
