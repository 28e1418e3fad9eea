package openmeteo

import (
	"context"
	"fmt"
	"math"
	"net/url"
	"slices"
	"strings"

	"github.com/paulmach/orb"
)

// A batch keeps the request line below the 8 kB that reverse proxies accept by default.
const maxBatchSize = 256

// FetchSnowDepthsM implements weather.Source. Every batch must hold at least two positions,
// because the server answers a single one with an object instead of an array.
func (c *Client) FetchSnowDepthsM(ctx context.Context, positions []orb.Point) ([]float64, error) {
	var depthsM []float64
	for batch := range slices.Chunk(positions, maxBatchSize) {
		batchDepthsM, err := c.fetchSnowBatch(ctx, batch)
		if err != nil {
			return nil, err
		}
		depthsM = append(depthsM, batchDepthsM...)
	}
	return depthsM, nil
}

func (c *Client) fetchSnowBatch(ctx context.Context, positions []orb.Point) ([]float64, error) {
	var latitudes, longitudes []string
	for _, position := range positions {
		latitudes = append(latitudes, fmt.Sprintf("%.4f", position.Lat()))
		longitudes = append(longitudes, fmt.Sprintf("%.4f", position.Lon()))
	}
	var results []struct {
		Hourly struct {
			SnowDepth []*float64 `json:"snow_depth"`
		} `json:"hourly"`
	}
	err := c.fetchJSON(ctx, url.Values{
		"latitude":       {strings.Join(latitudes, ",")},
		"longitude":      {strings.Join(longitudes, ",")},
		"hourly":         {"snow_depth"},
		"forecast_hours": {"1"},
	}, &results)
	if err != nil {
		return nil, err
	}
	if len(results) != len(positions) {
		return nil, fmt.Errorf("snow response has %d results, expected %d", len(results), len(positions))
	}
	depthsM := make([]float64, len(results))
	for index, result := range results {
		depthsM[index] = math.NaN()
		if depthM := getValue(result.Hourly.SnowDepth, 0); depthM != nil {
			depthsM[index] = *depthM
		}
	}
	return depthsM, nil
}
