package weather

import (
	"cmp"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/project"

	"toposcope/server/internal/gdal"
	"toposcope/server/internal/sourcefile"
)

const maxRasterTileCount = 4096

// snowRaster is a single-band raster of snow depth.
type snowRaster struct {
	path      string
	date      time.Time
	scaleM    float64
	offsetM   float64
	northWest maptile.Tile
	southEast maptile.Tile
}

func openSnowRaster(ctx context.Context, path string, options SnowImportOptions) (snowRaster, error) {
	path, err := sourcefile.ResolvePath(path)
	if err != nil {
		return snowRaster{}, err
	}
	info, err := readRasterInfo(ctx, path)
	if err != nil {
		return snowRaster{}, err
	}
	unitM, unitErr := info.getMetresPerUnit(options.Unit)
	date, dateErr := info.getDate(options.Date)
	if err := errors.Join(unitErr, dateErr); err != nil {
		return snowRaster{}, err
	}
	if time.Until(date) > 24*time.Hour {
		return snowRaster{}, fmt.Errorf("date %s is in the future", date.Format(time.DateOnly))
	}
	bound := info.Extent.Geometry().Bound()
	if bound.Left() < -180 || bound.Right() > 180 {
		return snowRaster{}, fmt.Errorf("raster longitudes %g to %g exceed ±180", bound.Left(), bound.Right())
	}
	raster := snowRaster{
		path:      path,
		date:      date,
		scaleM:    cmp.Or(info.Bands[0].Scale, 1) * unitM,
		offsetM:   info.Bands[0].Offset * unitM,
		northWest: maptile.At(bound.LeftTop(), snowZoom),
		southEast: maptile.At(bound.RightBottom(), snowZoom),
	}
	if tileCount := raster.getColumnCount() * raster.getRowCount(); tileCount > maxRasterTileCount {
		return snowRaster{}, fmt.Errorf("raster covers %d tiles, more than the limit of %d", tileCount, maxRasterTileCount)
	}
	return raster, nil
}

func readRasterInfo(ctx context.Context, path string) (rasterInfo, error) {
	info, err := gdal.ReadInfo[rasterInfo](ctx, path)
	if err != nil {
		return rasterInfo{}, err
	}
	if len(info.Bands) != 1 {
		return rasterInfo{}, fmt.Errorf("raster has %d bands, expected 1: select one with gdal_translate", len(info.Bands))
	}
	if info.Extent == nil {
		return rasterInfo{}, errors.New("raster has no coordinate reference system")
	}
	return info, nil
}

func (r snowRaster) getColumnCount() int { return int(r.southEast.X - r.northWest.X + 1) }
func (r snowRaster) getRowCount() int    { return int(r.southEast.Y - r.northWest.Y + 1) }

// readTileRow returns the tiles of row y that have data.
func (r snowRaster) readTileRow(ctx context.Context, y uint32) ([]snowTile, error) {
	values, err := r.warpTileRow(ctx, y)
	if err != nil {
		return nil, err
	}
	var tiles []snowTile
	width := r.getColumnCount() * rasterGridSize
	for column := range r.getColumnCount() {
		depthsCm := make([]*int, rasterGridSize*rasterGridSize)
		for index := range depthsCm {
			cellX, cellY := column*rasterGridSize+index%rasterGridSize, index/rasterGridSize
			depthsCm[index] = toDepthCm(float64(values[cellY*width+cellX])*r.scaleM + r.offsetM)
		}
		if hasDepths(depthsCm) {
			tiles = append(tiles, snowTile{X: r.northWest.X + uint32(column), Y: y, Date: r.date, DepthCm: depthsCm})
		}
	}
	return tiles, nil
}

// warpTileRow resamples one row of tiles to Web Mercator. Missing data is NaN.
func (r snowRaster) warpTileRow(ctx context.Context, y uint32) ([]float32, error) {
	directory, err := os.MkdirTemp("", "toposcope-snow-")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(directory)

	outputPath := filepath.Join(directory, "row.bin")
	bound := maptile.New(r.northWest.X, y, snowZoom).Bound().Union(maptile.New(r.southEast.X, y, snowZoom).Bound())
	extent := project.Bound(bound, project.WGS84.ToMercator)
	width := r.getColumnCount() * rasterGridSize
	_, err = gdal.Run(ctx, "gdalwarp", "-q", "-of", "ENVI", "-ot", "Float32", "-dstnodata", "nan",
		"-r", "bilinear", "-t_srs", "EPSG:3857", "-ts", fmt.Sprint(width), fmt.Sprint(rasterGridSize),
		"-te", fmt.Sprint(extent.Left()), fmt.Sprint(extent.Bottom()), fmt.Sprint(extent.Right()), fmt.Sprint(extent.Top()),
		r.path, outputPath)
	if err != nil {
		return nil, err
	}
	encoded, err := os.ReadFile(outputPath)
	if err != nil {
		return nil, err
	}
	values := make([]float32, width*rasterGridSize)
	_, err = binary.Decode(encoded, binary.NativeEndian, values)
	return values, err
}
