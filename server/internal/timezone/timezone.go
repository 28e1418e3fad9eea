// Package timezone resolves positions to IANA time zones.
package timezone

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The container image has no zone database.

	"github.com/ringsaturn/tzf"
)

// The finder holds about 60 MB, so only a process that resolves a position loads it.
var loadFinder = sync.OnceValues(tzf.NewDefaultFinder)

// locationsByName avoids time.LoadLocation, which reads and parses a file on every call.
var locationsByName sync.Map

// PreloadBoundaries does the slow part of the first FindLocation, which also reports its error.
func PreloadBoundaries() {
	_, _ = loadFinder()
}

// FindLocation returns the time zone of a position. Open sea has a fixed-offset zone.
func FindLocation(lat, lon float64) (*time.Location, error) {
	finder, err := loadFinder()
	if err != nil {
		return nil, fmt.Errorf("load time zone boundaries: %w", err)
	}
	name := finder.GetTimezoneName(lon, lat)
	if location, isCached := locationsByName.Load(name); isCached {
		return location.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone at %g, %g: %w", lat, lon, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}
