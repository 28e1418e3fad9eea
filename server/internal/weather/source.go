// Package weather serves forecasts and snow depth from a weather model and from imported rasters.
package weather

import (
	"context"

	"github.com/paulmach/orb"

	"toposcope/server/internal/openapi"
)

// ForecastDayCount is the length of a forecast, starting with the place's current date.
const ForecastDayCount = 7

// ForecastQuery identifies a forecast.
type ForecastQuery struct {
	Lat float64 `json:"lat"`
	Lon float64 `json:"lon"`
	// ElevationM is nil for the source's own terrain elevation.
	ElevationM *float64 `json:"elevationM"`
}

// Source is a weather model.
type Source interface {
	FetchForecast(ctx context.Context, query ForecastQuery) (openapi.Forecast, error)
	// FetchSnowDepthsM returns the current depth at each position, or NaN where the model has none.
	FetchSnowDepthsM(ctx context.Context, positions []orb.Point) ([]float64, error)
}
