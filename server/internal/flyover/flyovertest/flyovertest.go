// Package flyovertest builds export requests for tests.
package flyovertest

import "toposcope/server/internal/openapi"

// BuildRequest returns a request whose camera follows a line 1.1 km northward from 47° N, 11° E.
func BuildRequest(id string) openapi.FlyoverRequest {
	return openapi.FlyoverRequest{
		ID:         id,
		Title:      "Morning hike",
		LineStyle:  openapi.FlyoverRequestLineStyleRoute,
		UnitSystem: openapi.FlyoverRequestUnitSystemMetric,
		Path: openapi.FlyoverPath{
			DurationS: 15,
			Line: []openapi.FlyoverPoint{
				{Lat: 47, Lon: 11, ElevationM: 510},
				{Lat: 47.01, Lon: 11, ElevationM: 510, DistanceM: 1112},
			},
			Keyframes: []openapi.FlyoverKeyframe{
				{Lat: 47, Lon: 11, ElevationM: 510, RangeM: 3000, PitchDeg: 60},
				{Lat: 47.01, Lon: 11, ElevationM: 510, RangeM: 3000, PitchDeg: 60, Progress: 1},
			},
		},
	}
}
