package weather

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"

	"github.com/paulmach/orb/maptile"
	"gorm.io/gorm"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/jobs"
	"toposcope/server/internal/openapi"
)

var errSourceNotConfigured = apierror.New(http.StatusServiceUnavailable, "weather_not_configured",
	"this server has no weather source: FORECAST_URL is not set")

// Handler implements the forecast and snow operations.
type Handler struct {
	db        *gorm.DB
	forecasts *cache[ForecastQuery, openapi.Forecast] // nil without a source
	modelSnow *cache[maptile.Tile, openapi.SnowDepth] // nil without a source
}

// NewHandler returns a handler for source. With a nil source it serves imported snow rasters only.
func NewHandler(db *gorm.DB, source Source) *Handler {
	if source == nil {
		return &Handler{db: db}
	}
	fetchSnow := func(ctx context.Context, tile maptile.Tile) (openapi.SnowDepth, error) {
		return fetchModelSnow(ctx, source, tile)
	}
	return &Handler{
		db:        db,
		forecasts: &cache[ForecastQuery, openapi.Forecast]{db: db, kind: "forecast", fetch: source.FetchForecast},
		modelSnow: &cache[maptile.Tile, openapi.SnowDepth]{db: db, kind: "snow", fetch: fetchSnow},
	}
}

// GetForecast implements GET /forecast.
func (h *Handler) GetForecast(
	ctx context.Context, request openapi.GetForecastRequestObject,
) (openapi.GetForecastResponseObject, error) {
	if h.forecasts == nil {
		return nil, errSourceNotConfigured
	}
	query := ForecastQuery{Lat: math.Round(request.Params.Lat*100) / 100, Lon: math.Round(request.Params.Lon*100) / 100}
	if elevationM := request.Params.Elevation; elevationM != nil {
		query.ElevationM = new(math.Round(*elevationM))
	}
	forecast, err := h.forecasts.getValue(ctx, query)
	if err != nil {
		return nil, err
	}
	return openapi.GetForecast200JSONResponse(forecast), nil
}

// GetSnowDepth implements GET /snow.
func (h *Handler) GetSnowDepth(
	ctx context.Context, request openapi.GetSnowDepthRequestObject,
) (openapi.GetSnowDepthResponseObject, error) {
	var z, x, y int
	if _, err := fmt.Sscanf(request.Params.Tile, tileIDFormat, &z, &x, &y); err != nil {
		return nil, apierror.NewInvalidRequest("tile %q is not z/x/y", request.Params.Tile)
	}
	tile, err := geo.ParseTile(z, x, y)
	if err != nil {
		return nil, err
	}
	snow, err := h.selectSnow(ctx, tile)
	if err != nil {
		return nil, err
	}
	return openapi.GetSnowDepth200JSONResponse(snow), nil
}

// NewRefreshJob returns the job that runs RefreshCaches every 30 minutes.
func (h *Handler) NewRefreshJob() jobs.Job {
	return jobs.NewPeriodicJob("weather:refresh", "*/30 * * * *", h.RefreshCaches)
}

// RefreshCaches fetches the values in use before they expire.
func (h *Handler) RefreshCaches(ctx context.Context) error {
	if h.forecasts == nil {
		return nil
	}
	return errors.Join(h.forecasts.refreshEntries(ctx), h.modelSnow.refreshEntries(ctx))
}
