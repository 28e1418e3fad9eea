package openmeteo

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"toposcope/server/internal/openapi"
	"toposcope/server/internal/weather"
)

type forecastResponse struct {
	Elevation *float64 `json:"elevation"`
	Timezone  string   `json:"timezone"`
	Daily     struct {
		Time           []string   `json:"time"`
		TemperatureMin []*float64 `json:"temperature_2m_min"`
		TemperatureMax []*float64 `json:"temperature_2m_max"`
		Precipitation  []*float64 `json:"precipitation_sum"`
		WindSpeedMax   []*float64 `json:"wind_speed_10m_max"`
		WeatherCode    []*int     `json:"weather_code"`
	} `json:"daily"`
	Hourly struct {
		Time          []string   `json:"time"`
		FreezingLevel []*float64 `json:"freezing_level_height"`
	} `json:"hourly"`
}

// FetchForecast implements weather.Source.
func (c *Client) FetchForecast(ctx context.Context, query weather.ForecastQuery) (openapi.Forecast, error) {
	parameters := url.Values{
		"latitude":      {fmt.Sprint(query.Lat)},
		"longitude":     {fmt.Sprint(query.Lon)},
		"daily":         {"temperature_2m_min,temperature_2m_max,precipitation_sum,wind_speed_10m_max,weather_code"},
		"hourly":        {"freezing_level_height"},
		"timezone":      {"auto"},
		"forecast_days": {fmt.Sprint(weather.ForecastDayCount)},
	}
	if query.ElevationM != nil {
		parameters.Set("elevation", fmt.Sprint(*query.ElevationM))
	}
	var response forecastResponse
	if err := c.fetchJSON(ctx, parameters, &response); err != nil {
		return openapi.Forecast{}, err
	}
	days := response.listDays()
	if len(days) == 0 || response.Elevation == nil || response.Timezone == "" {
		return openapi.Forecast{}, errors.New("forecast response lacks daily temperatures, elevation or timezone")
	}
	return openapi.Forecast{
		Lat:        query.Lat,
		Lon:        query.Lon,
		ElevationM: *response.Elevation,
		TimeZone:   response.Timezone,
		FetchedAt:  time.Now().UTC().Truncate(time.Second),
		Days:       days,
	}, nil
}

// listDays omits the days without temperatures, which lie beyond the model's range.
func (r forecastResponse) listDays() []openapi.ForecastDay {
	var days []openapi.ForecastDay
	for index, date := range r.Daily.Time {
		minC, maxC := getValue(r.Daily.TemperatureMin, index), getValue(r.Daily.TemperatureMax, index)
		if minC == nil || maxC == nil {
			continue
		}
		days = append(days, openapi.ForecastDay{
			Date:           date,
			TMinC:          *minC,
			TMaxC:          *maxC,
			PrecipMm:       getValue(r.Daily.Precipitation, index),
			WindKmh:        getValue(r.Daily.WindSpeedMax, index),
			WeatherCode:    getValue(r.Daily.WeatherCode, index),
			FreezingLevelM: r.getMaxFreezingLevelM(date),
		})
	}
	return days
}

func (r forecastResponse) getMaxFreezingLevelM(date string) *float64 {
	var maxLevelM *float64
	for index, localTime := range r.Hourly.Time {
		levelM := getValue(r.Hourly.FreezingLevel, index)
		if levelM != nil && strings.HasPrefix(localTime, date) && (maxLevelM == nil || *levelM > *maxLevelM) {
			maxLevelM = levelM
		}
	}
	return maxLevelM
}

// getValue returns nil when series is too short, as it is when the server omits a variable.
func getValue[Value any](series []*Value, index int) *Value {
	if index >= len(series) {
		return nil
	}
	return series[index]
}
