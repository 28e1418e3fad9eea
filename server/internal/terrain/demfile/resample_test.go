package demfile

import (
	"bytes"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/terrain"
)

func TestReadTileReturnsMetres(t *testing.T) {
	t.Parallel()
	// Easting 500,000 m and northing 5,200,000 m of UTM zone 32.
	utmCentre := orb.Point{9, 46.953529}
	for name, testCase := range map[string]struct {
		options   string
		getCell   cellFunc
		point     orb.Point
		expectedM float64
	}{
		"from longitude and latitude": {westGeoreference, getPlaneCell, westCentre, 1585},
		"from a projected file":       {"-a_srs EPSG:32632 -a_ullr 499000 5201000 501000 5199000", getPlaneCell, utmCentre, 1585},
		"from a south-up file":        {"-a_srs EPSG:4326 -a_ullr 11.28 47.30 11.32 47.34", getPlaneCell, orb.Point{11.30, 47.33}, 1685},
		"from feet":                   {"-a_srs EPSG:4326+8228 -a_ullr 11.28 47.34 11.32 47.30", newConstantCells(10_000), westCentre, 3048},
		"with scale and offset":       {westGeoreference + " -a_scale 0.1 -a_offset 100", newConstantCells(25_000), westCentre, 2600},
		"beyond the antimeridian":     {"-a_srs EPSG:4326 -a_ullr 179.99 47.34 180.03 47.30", getPlaneCell, orb.Point{-179.99, 47.32}, 1585},
		"as the average of fine cells": {
			"-a_srs EPSG:32632 -a_ullr 499902 5200098 500098 5199902",
			func(column, _ int) int { return []int{1400, 1000, 1000, 1000}[column%4] }, utmCentre, 1100,
		},
		"in a void": {
			westGeoreference + " -a_nodata 0 -a_scale 2",
			func(column, row int) int {
				if column/10 == 2 && row/10 == 2 {
					return 0
				}
				return getPlaneCell(column, row)
			}, orb.Point{11.305, 47.315}, 3470,
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assert.InDelta(t, testCase.expectedM, sampleFiles(t, testCase.point, writeGeoTIFF(t, testCase.options, testCase.getCell)), 0.1)
		})
	}
}

func TestReadTileReadsZippedHGT(t *testing.T) {
	t.Parallel()
	bigEndian1000 := []byte{0x03, 0xe8}
	path := writeFile(t, "N47E011.SRTMGL3.hgt.zip", buildArchive(t, "N47E011.hgt", bytes.Repeat(bigEndian1000, 1201*1201)))

	assert.InDelta(t, 1000, sampleFiles(t, westCentre, path), 0.1)
}

func TestReadTileContinuesTheSlopeToTheEdgeOfAFile(t *testing.T) {
	t.Parallel()
	// The centre of this pixel lies at 11.319866° E, beyond the centre of the last column.
	pixel := terrain.GetPixelRect(orb.Point{11.3199, 47.32}.Bound(), testZoom).Min

	tile := readTileAt(t, westCentre, writeGeoTIFF(t, westGeoreference, func(column, _ int) int { return 100 * column }))

	assert.InDelta(t, 3936.6, tile.GetElevation(pixel.X, pixel.Y), 0.1)
}

func TestReadTileInterpolatesAcrossTheBorderOfTwoFiles(t *testing.T) {
	t.Parallel()
	west := writeGeoTIFF(t, westGeoreference, newConstantCells(1000))
	east := writeGeoTIFF(t, eastGeoreference, newConstantCells(1100))

	assert.InDelta(t, 1050, sampleFiles(t, orb.Point{11.32, 47.32}, west, east), 1)
}

func TestReadTileLeavesTheSpaceBetweenFilesMissing(t *testing.T) {
	t.Parallel()
	west := writeGeoTIFF(t, westGeoreference+" -ot UInt16", newConstantCells(1000))
	east := writeGeoTIFF(t, "-a_srs EPSG:4326 -a_ullr 11.34 47.34 11.38 47.30", newConstantCells(1000))

	assert.True(t, terrain.IsMissing(sampleFiles(t, orb.Point{11.33, 47.32}, west, east)))
}

func TestReadTileInterpolatesAcrossTheBorderOfTwoChunks(t *testing.T) {
	t.Parallel()
	path := writeGeoTIFF(t, westGeoreference+" -ot Float32 -r bilinear -outsize 4096 40", getPlaneCell)

	assert.InDelta(t, 1585, sampleFiles(t, westCentre, path), 1)
}
