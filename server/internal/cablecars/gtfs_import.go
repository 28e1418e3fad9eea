package cablecars

import (
	"archive/zip"
	"context"
	"fmt"
	"io/fs"

	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"toposcope/server/internal/catalog"
	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/gtfs"
)

// ImportGTFS replaces the timetables of the lifts that the ZIP files at paths serve and returns the
// lift count. A route that matches no stored lift becomes a new lift.
func ImportGTFS(ctx context.Context, db *gorm.DB, terrain catalog.ElevationSampler, paths []string) (int, error) {
	liftCount := 0
	err := dataset.RunImport(ctx, db, func(tx *database.Tx) error {
		for _, path := range paths {
			feedLiftCount, err := importFeed(ctx, tx, terrain, path)
			if err != nil {
				return fmt.Errorf("%s: %w", path, err)
			}
			liftCount += feedLiftCount
		}
		return nil
	})
	return liftCount, err
}

func importFeed(ctx context.Context, tx *database.Tx, terrain catalog.ElevationSampler, path string) (int, error) {
	archive, err := zip.OpenReader(path)
	if err != nil {
		return 0, err
	}
	defer archive.Close()
	feed, err := gtfs.ReadFeed(archive)
	if err != nil {
		return 0, err
	}
	// GTFS has no publication time; the archive records when the publisher wrote each table.
	stopTimesInfo, err := fs.Stat(archive, "stop_times.txt")
	if err != nil {
		return 0, err
	}

	ridesByLiftID, err := matchOrCreateLifts(ctx, tx, terrain, feed.Routes)
	if err != nil {
		return 0, err
	}
	for liftID, rides := range ridesByLiftID {
		if err := SaveSchedules(ctx, tx, new(buildGTFSSchedule(liftID, rides, feed.Validity, stopTimesInfo.ModTime()))); err != nil {
			return 0, err
		}
	}
	source := dataset.Source{Kind: "gtfs", Name: path, Attribution: feed.Publisher}
	return len(ridesByLiftID), dataset.RecordSource(ctx, tx, source)
}

func matchOrCreateLifts(ctx context.Context, tx *database.Tx, terrain catalog.ElevationSampler, routes []*gtfs.Route) (map[string][]ride, error) {
	ridesByLiftID := map[string][]ride{}
	var newLiftExtents []orb.Bound
	for _, route := range routes {
		routeRides, err := matchRoute(tx, route)
		if err != nil {
			return nil, err
		}
		if len(routeRides) == 0 {
			extent, err := createLift(tx, route)
			if err != nil {
				return nil, err
			}
			newLiftExtents = append(newLiftExtents, extent)
			if routeRides, err = matchRoute(tx, route); err != nil {
				return nil, err
			}
		}
		for liftID, rides := range routeRides {
			ridesByLiftID[liftID] = append(ridesByLiftID[liftID], rides...)
		}
	}
	return ridesByLiftID, catalog.RefreshLifts(ctx, tx, terrain, newLiftExtents)
}
