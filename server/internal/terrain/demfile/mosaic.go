package demfile

import (
	"context"
	"image"
	"os"
	"slices"
	"strings"

	"github.com/paulmach/orb"

	"toposcope/server/internal/gdal"
	"toposcope/server/internal/terrain"
)

const (
	noDataValue = "-32768"
	// Finer cells are averaged to at most this size, because interpolation alone would alias.
	reducedCellSizeM = 20
)

// mosaic is a terrain.Source of files on one grid, so interpolation reads across their borders.
type mosaic struct {
	mosaicReader
	files     []rasterFile
	directory workDirectory
}

// mosaicReader is the part of a mosaic that a worker receives as JSON.
type mosaicReader struct {
	Path          string
	Extent        image.Rectangle
	MetresPerUnit float64
	// LonLatBounds is nil unless the cells are evenly spaced in WGS 84 longitude and latitude.
	LonLatBounds *orb.Bound
}

// groupByGrid keeps the order of files.
func groupByGrid(files []rasterFile) [][]rasterFile {
	var groups [][]rasterFile
	for _, file := range files {
		index := slices.IndexFunc(groups, func(group []rasterFile) bool {
			return group[0].gridKey == file.gridKey && group[0].metresPerUnit == file.metresPerUnit
		})
		if index < 0 {
			groups = append(groups, []rasterFile{file})
			continue
		}
		groups[index] = append(groups[index], file)
	}
	return groups
}

func buildMosaic(ctx context.Context, directory workDirectory, files []rasterFile) (*mosaic, error) {
	var paths []string
	for _, file := range files {
		paths = append(paths, file.virtualPath)
	}
	listPath, path := directory.newPath(".txt"), directory.newPath(".vrt")
	if err := os.WriteFile(listPath, []byte(strings.Join(paths, "\n")), 0o600); err != nil {
		return nil, err
	}
	_, err := gdal.Run(ctx, "gdalbuildvrt", "-q", "-strict", "-vrtnodata", noDataValue, "-input_file_list", listPath, path)
	if err != nil {
		return nil, err
	}
	info, err := gdal.ReadInfo[rasterInfo](ctx, path)
	if err != nil {
		return nil, err
	}
	reader := mosaicReader{
		Path: path, Extent: image.Rect(0, 0, info.Size[0], info.Size[1]),
		MetresPerUnit: files[0].metresPerUnit, LonLatBounds: info.getLonLatBounds(),
	}
	result := &mosaic{mosaicReader: reader, files: files, directory: directory}
	return result, result.reduceResolution(ctx)
}

func (m *mosaic) reduceResolution(ctx context.Context) error {
	factor := int(reducedCellSizeM / m.GetCellSizeM())
	if factor < 2 {
		return nil
	}
	fullPath := m.Path
	m.Path = m.directory.newPath(".vrt")
	m.Extent.Max = m.Extent.Max.Add(image.Pt(factor-1, factor-1)).Div(factor)
	arguments := append(gdal.FormatOption("-outsize", m.Extent.Dx(), m.Extent.Dy()), "-q", "-r", "average", fullPath, m.Path)
	_, err := gdal.Run(ctx, "gdal_translate", arguments...)
	return err
}

func (m *mosaic) GetCellSizeM() float64 {
	return m.files[0].cellSizeM
}

func (m *mosaic) ListFootprints() []terrain.Footprint {
	var footprints []terrain.Footprint
	for _, file := range m.files {
		footprints = append(footprints, file.footprint)
	}
	return footprints
}
