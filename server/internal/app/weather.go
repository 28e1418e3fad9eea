package app

import (
	"toposcope/server/internal/config"
	"toposcope/server/internal/weather"
	"toposcope/server/internal/weather/openmeteo"
)

func newWeatherHandler(settings config.Config, dependencies Dependencies) (*weather.Handler, error) {
	if settings.ForecastURL == "" {
		return weather.NewHandler(dependencies.DB, dependencies.DefaultWeatherSource), nil
	}
	client, err := openmeteo.NewClient(settings.ForecastURL)
	if err != nil {
		return nil, err
	}
	return weather.NewHandler(dependencies.DB, client), nil
}
