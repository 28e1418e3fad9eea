// Package gtfstest builds GTFS feeds for tests.
package gtfstest

import (
	"maps"
	"testing/fstest"
	"time"
)

// Tables maps file names to their text.
type Tables map[string]string

// BuildFeed returns a feed of 2027 with one bus trip and two aerial lift trips: from Summit (47.3° N)
// at 08:00 and from Valley (47.28° N) at 09:00. overrides replaces or adds tables.
func BuildFeed(overrides Tables) fstest.MapFS {
	tables := Tables{
		"agency.txt": "\ufeffagency_timezone,agency_name\nEurope/Vienna,Lift Company",
		"routes.txt": "route_id,route_type\nbus,3\nlift,6",
		"trips.txt":  "route_id,service_id,trip_id\nbus,daily,bus\nlift,daily,south\nlift,daily,north",
		"stops.txt":  "stop_id,stop_name,stop_lat,stop_lon\nvalley,Valley,47.28,11.4005\nsummit,Summit,47.3,11.4005",
		"stop_times.txt": "trip_id,stop_id,stop_sequence,departure_time\n" +
			"bus,valley,1,07:00:00\nbus,summit,2,07:30:00\n" +
			"south,valley,2,08:10:00\nsouth,summit,1,08:00:00\n" +
			"north,valley,1,09:00:00\nnorth,summit,2,09:10:00",
		"calendar.txt": "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date\n" +
			"daily,1,1,1,1,1,1,1,20270101,20271231",
	}
	maps.Copy(tables, overrides)
	files := fstest.MapFS{}
	for name, text := range tables {
		files[name] = &fstest.MapFile{Data: []byte(text), ModTime: time.Date(2026, 12, 1, 0, 0, 0, 0, time.UTC)}
	}
	return files
}
