package demfile

import (
	"context"
	"crypto/rand"
	"errors"
	"math"
	"path/filepath"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"

	"toposcope/server/internal/gdal"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/terrain"
)

// outlineSegmentCount subdivides each side of a raster, which is curved in longitude and latitude.
const outlineSegmentCount = 32

// rasterFile is a validated raster.
type rasterFile struct {
	footprint terrain.Footprint
	// virtualPath is a north-up Float32 view with scale and offset applied.
	virtualPath   string
	gridKey       string
	metresPerUnit float64
	cellSizeM     float64
}

// workDirectory holds the temporary files of an import.
type workDirectory string

func (d workDirectory) newPath(extension string) string {
	return filepath.Join(string(d), rand.Text()+extension)
}

func openRasterFile(ctx context.Context, directory workDirectory, name, path string) (rasterFile, error) {
	// -mm reads every cell, so a truncated file fails before any tile is built.
	info, err := gdal.ReadInfo[rasterInfo](ctx, path, "-mm")
	if err != nil {
		return rasterFile{}, err
	}
	if err := info.checkElevationModel(); err != nil {
		return rasterFile{}, err
	}
	file := rasterFile{footprint: terrain.Footprint{Name: name}}
	if file.metresPerUnit, err = info.getMetresPerUnit(); err != nil {
		return rasterFile{}, err
	}
	if file.virtualPath, info, err = createView(ctx, directory, path, info); err != nil {
		return rasterFile{}, err
	}
	file.gridKey = info.getGridKey()
	file.footprint.Bounds, file.cellSizeM, err = measureRaster(ctx, file.virtualPath, info)
	return file, err
}

func createView(ctx context.Context, directory workDirectory, path string, info rasterInfo) (string, rasterInfo, error) {
	unscaledPath := directory.newPath(".vrt")
	_, err := gdal.Run(ctx, "gdal_translate", "-q", "-ot", "Float32", "-unscale", "-colorinterp", "gray", path, unscaledPath)
	if err != nil || info.isNorthUp() {
		return unscaledPath, info, err
	}
	// gdalbuildvrt takes only north-up rasters.
	northUpPath := directory.newPath(".vrt")
	if _, err := gdal.Run(ctx, "gdalwarp", "-q", "-r", "cubic", "-dstnodata", noDataValue, unscaledPath, northUpPath); err != nil {
		return "", rasterInfo{}, err
	}
	info, err = gdal.ReadInfo[rasterInfo](ctx, northUpPath)
	return northUpPath, info, err
}

func measureRaster(ctx context.Context, path string, info rasterInfo) (bounds orb.Bound, cellSizeM float64, err error) {
	width, height := float64(info.Size[0]), float64(info.Size[1])
	positions := []orb.Point{{width / 2, height/2 - 0.5}, {width / 2, height/2 + 0.5}}
	for index := range outlineSegmentCount + 1 {
		x, y := width*float64(index)/outlineSegmentCount, height*float64(index)/outlineSegmentCount
		positions = append(positions, orb.Point{x, 0}, orb.Point{x, height}, orb.Point{0, y}, orb.Point{width, y})
	}
	points, err := gdal.ConvertCellsToLonLat(ctx, path, positions)
	if err != nil {
		return orb.Bound{}, 0, err
	}
	centre := points[0]
	if !gdal.IsTransformed(centre) || math.Abs(centre.Lat()) > 90 {
		return orb.Bound{}, 0, errors.New("its georeference is not a position on Earth")
	}
	bounds = centre.Bound()
	for _, point := range points {
		if gdal.IsTransformed(point) {
			bounds = bounds.Extend(geo.UnwrapPoint(point, centre))
		}
	}
	return bounds, orbgeo.DistanceHaversine(centre, points[1]), nil
}
