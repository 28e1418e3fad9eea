// Package fakeweather stands in for the weather model. Its values are fictional and depend on the
// date, the position and the stored terrain only.
package fakeweather

import (
	"context"
	"math"
	"time"

	"github.com/paulmach/orb"

	"toposcope/server/internal/catalog"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/timezone"
	"toposcope/server/internal/weather"
)

const (
	lapseRateCPerM      = 0.0065
	meanSnowLineM       = 1800
	snowLineAmplitudeM  = 650
	snowDepthPerHeightM = 0.0014
)

type condition struct {
	weatherCode   int
	precipMm      float64
	windKmh       float64
	anomalyC      float64
	diurnalRangeC float64
}

// conditionCycle is a high-pressure period, then the passage of a cold front. One entry is one day.
var conditionCycle = []condition{
	{weatherCode: 0, windKmh: 9, anomalyC: 2, diurnalRangeC: 11},
	{weatherCode: 1, windKmh: 14, anomalyC: 4, diurnalRangeC: 10},
	{weatherCode: 2, windKmh: 27, anomalyC: 3, diurnalRangeC: 8},
	{weatherCode: 95, precipMm: 14, windKmh: 58, anomalyC: 0, diurnalRangeC: 7},
	{weatherCode: 63, precipMm: 21, windKmh: 44, anomalyC: -4, diurnalRangeC: 4},
	{weatherCode: 3, windKmh: 25, anomalyC: -3, diurnalRangeC: 5},
	{weatherCode: 0, windKmh: 12, anomalyC: -1, diurnalRangeC: 11},
	{weatherCode: 45, windKmh: 6, anomalyC: 0, diurnalRangeC: 5},
	{weatherCode: 2, windKmh: 18, anomalyC: 1, diurnalRangeC: 8},
	{weatherCode: 80, precipMm: 4, windKmh: 33, anomalyC: -2, diurnalRangeC: 6},
	{weatherCode: 1, windKmh: 16, anomalyC: 0, diurnalRangeC: 9},
}

var snowCodesByRainCode = map[int]int{63: 73, 80: 85}

// Source implements weather.Source.
type Source struct {
	Terrain catalog.Terrain
}

// FetchForecast uses sea level where neither the query nor the terrain has an elevation.
func (s Source) FetchForecast(ctx context.Context, query weather.ForecastQuery) (openapi.Forecast, error) {
	location, err := timezone.FindLocation(query.Lat, query.Lon)
	if err != nil {
		return openapi.Forecast{}, err
	}
	elevationM, err := s.getElevationM(ctx, query)
	if err != nil {
		return openapi.Forecast{}, err
	}
	now := time.Now().In(location)
	forecast := openapi.Forecast{Lat: query.Lat, Lon: query.Lon, ElevationM: elevationM, TimeZone: location.String(), FetchedAt: now}
	for dayIndex := range weather.ForecastDayCount {
		forecast.Days = append(forecast.Days, buildDay(now.AddDate(0, 0, dayIndex), query.Lat, elevationM))
	}
	return forecast, nil
}

// FetchSnowDepthsM grows linearly above a seasonal snow line, and is NaN where there is no terrain.
func (s Source) FetchSnowDepthsM(ctx context.Context, positions []orb.Point) ([]float64, error) {
	elevationsM, err := s.Terrain.SampleElevations(ctx, positions)
	if err != nil {
		return nil, err
	}
	depthsM := make([]float64, len(positions))
	for index, position := range positions {
		snowLineM := meanSnowLineM + snowLineAmplitudeM*getSeasonFactor(time.Now(), position.Lat())
		depthsM[index] = max(elevationsM[index]-snowLineM, 0) * snowDepthPerHeightM
	}
	return depthsM, nil
}

func (s Source) getElevationM(ctx context.Context, query weather.ForecastQuery) (float64, error) {
	if query.ElevationM != nil {
		return *query.ElevationM, nil
	}
	elevationsM, err := s.Terrain.SampleElevations(ctx, []orb.Point{{query.Lon, query.Lat}})
	if err != nil || math.IsNaN(elevationsM[0]) {
		return 0, err
	}
	return math.Round(max(elevationsM[0], 0)), nil
}

func buildDay(date time.Time, lat, elevationM float64) openapi.ForecastDay {
	day := conditionCycle[date.YearDay()%len(conditionCycle)]
	seaLevelMaxC := 32 - 0.35*math.Abs(lat) + 8*getSeasonFactor(date, lat) + day.anomalyC
	maxC := math.Round(seaLevelMaxC - lapseRateCPerM*elevationM)
	if snowCode, ok := snowCodesByRainCode[day.weatherCode]; ok && maxC <= 1 {
		day.weatherCode = snowCode
	}
	return openapi.ForecastDay{
		Date:           date.Format(time.DateOnly),
		TMinC:          maxC - day.diurnalRangeC,
		TMaxC:          maxC,
		PrecipMm:       &day.precipMm,
		WindKmh:        &day.windKmh,
		FreezingLevelM: new(math.Round(max(seaLevelMaxC, 0)/lapseRateCPerM/10) * 10),
		WeatherCode:    &day.weatherCode,
	}
}

// getSeasonFactor is 1 in the hemisphere's midsummer and −1 in its midwinter.
func getSeasonFactor(date time.Time, lat float64) float64 {
	const warmestNorthernYearDay = 205
	return math.Copysign(1, lat) * math.Cos(2*math.Pi*float64(date.YearDay()-warmestNorthernYearDay)/365)
}
