package scene

import (
	"context"
	"image"
	"math"

	"github.com/paulmach/orb/maptile"

	"toposcope/server/internal/flyover/canvas"
)

const (
	forestColor    canvas.Color = 0x7fb277
	rockColor      canvas.Color = 0xe2dcce
	shadowColor    canvas.Color = 0x27384f
	highlightColor canvas.Color = 0xfff6dc
	contourColor   canvas.Color = 0x6b5a3e

	// The unit vector to the sun, which is 42° above the map's azimuth of 265°.
	sunEast, sunSouth, sunUp = -0.740, 0.065, 0.669

	// Large cells flatten the slopes, so their light is computed for steeper ones.
	exaggerationExponent = 0.15

	// A cell is compared with the ground this many cells away to tell ridges from valleys.
	curvatureRadius = 5
	reliefMargin    = curvatureRadius + 1

	contourIntervalM     = 25
	contoursPerIndexLine = 4
)

var elevationTints = []struct {
	elevationM float64
	color      canvas.Color
}{{500, 0xdce9bc}, {1200, 0xc3dca0}, {1900, 0xc6d8a0}, {2250, 0xdcd9b8}, {2600, 0xe6e1d6}, {3100, 0xf8f7f4}}

// relief holds the terrain cells under one texture tile. Its slices are parallel.
type relief struct {
	texelSizeM    float64
	stride        int
	cellsPerTexel float32
	elevationsM   []float32
	// gradients holds the rise per metre.
	gradients []float32
	// lights is negative in shade, 0 on level ground, and positive towards the sun.
	lights []float32
	// spreadColors holds results of canvas.SpreadChannels.
	spreadColors []uint64
}

func loadRelief(ctx context.Context, source ElevationSource, plane Plane, key tileKey) (*relief, error) {
	zoom := min(maptile.Zoom(key.zoom), plane.getDeepestZoom(minCellSizeM))
	texelSizeM, cellSizeM := plane.getPixelSizeM(maptile.Zoom(key.zoom)), plane.getPixelSizeM(zoom)
	cellCount := tileSize >> (key.zoom - int(zoom))
	rect := image.Rect(0, 0, cellCount, cellCount).Add(image.Pt(key.x, key.y).Mul(cellCount)).Inset(-reliefMargin)
	raster, err := source.ReadWindow(ctx, zoom, rect)
	if err != nil {
		return nil, err
	}
	zeroMissingCells(raster)
	surface := &relief{
		texelSizeM:    texelSizeM,
		stride:        rect.Dx(),
		cellsPerTexel: float32(texelSizeM / cellSizeM),
		elevationsM:   raster.ElevationsM,
		gradients:     make([]float32, len(raster.ElevationsM)),
		lights:        make([]float32, len(raster.ElevationsM)),
		spreadColors:  make([]uint64, len(raster.ElevationsM)),
	}
	exaggeration := math.Pow(cellSizeM/minCellSizeM, exaggerationExponent)
	for y := curvatureRadius; y < surface.stride-curvatureRadius; y++ {
		for x := curvatureRadius; x < surface.stride-curvatureRadius; x++ {
			surface.shadeCell(y*surface.stride+x, cellSizeM, exaggeration)
		}
	}
	return surface, nil
}

func (r *relief) shadeCell(index int, cellSizeM, exaggeration float64) {
	cells, stride := r.elevationsM, r.stride
	elevationM := float64(cells[index])
	riseEast := float64(cells[index+1]-cells[index-1]) / (2 * cellSizeM)
	riseSouth := float64(cells[index+stride]-cells[index-stride]) / (2 * cellSizeM)
	squaredGradient := riseEast*riseEast + riseSouth*riseSouth
	surroundingsM := float64(cells[index-curvatureRadius]+cells[index+curvatureRadius]+
		cells[index-curvatureRadius*stride]+cells[index+curvatureRadius*stride]) / 4
	convexity := (elevationM - surroundingsM) / (curvatureRadius * cellSizeM)
	riseEast, riseSouth = riseEast*exaggeration, riseSouth*exaggeration
	normalUp := 1 / math.Sqrt(1+squaredGradient*exaggeration*exaggeration)
	light := (sunUp-riseEast*sunEast-riseSouth*sunSouth)*normalUp - sunUp
	// Slopes that face the sun are almost equally bright, so a light from the south shows their shape.
	if light > 0 {
		light *= 0.2 - 1.6*riseSouth*normalUp
	}

	r.gradients[index] = float32(math.Sqrt(squaredGradient))
	r.lights[index] = float32(light + 0.6*convexity)
	r.spreadColors[index] = canvas.SpreadChannels(getGroundColor(elevationM, float64(r.gradients[index])))
}

// getGroundColor derives forest and bare rock from the terrain, for ground without land cover.
func getGroundColor(elevationM, gradient float64) canvas.Color {
	index := 1
	for index < len(elevationTints)-1 && elevationTints[index].elevationM < elevationM {
		index++
	}
	lower, upper := elevationTints[index-1], elevationTints[index]
	color := canvas.Mix(lower.color, upper.color, canvas.ClampFraction((elevationM-lower.elevationM)/(upper.elevationM-lower.elevationM)))
	forest := canvas.Smoothstep(1850, 1550, elevationM) * canvas.Smoothstep(0.08, 0.3, gradient)
	rockGradient := Interpolate(1.15, 0.45, canvas.Smoothstep(1200, 2300, elevationM))
	rock := canvas.Smoothstep(0, 0.4, gradient-rockGradient)
	return canvas.Mix(canvas.Mix(color, forestColor, 0.7*forest), rockColor, rock)
}

// locateTexel returns the cell above and left of a texel, and the texel's offset from it.
func (r *relief) locateTexel(x, y int) (index int, fractionX, fractionY float32) {
	cellX, cellY := reliefMargin-0.5+(float32(x)-0.5)*r.cellsPerTexel, reliefMargin-0.5+(float32(y)-0.5)*r.cellsPerTexel
	column, row := int(cellX), int(cellY)
	return row*r.stride + column, cellX - float32(column), cellY - float32(row)
}

func (r *relief) paintGround(tile *canvas.Canvas) {
	for y := range tileStride {
		row := tile.GetRow(y)
		for x := range row {
			index, fractionX, fractionY := r.locateTexel(x, y)
			cells := r.spreadColors[index:]
			row[x] = canvas.PackChannels(canvas.MixCorners(cells[0], cells[1], cells[r.stride], cells[r.stride+1],
				uint64(int(fractionX*canvas.FullWeight)), uint64(int(fractionY*canvas.FullWeight))))
		}
	}
}

func (r *relief) paintLightAndContours(tile *canvas.Canvas) {
	contourOpacity := 0.42 * canvas.Smoothstep(16, 2, r.texelSizeM)
	for y := range tileStride {
		row := tile.GetRow(y)
		for x, color := range row {
			index, fractionX, fractionY := r.locateTexel(x, y)
			color = applyLight(color, float64(interpolateCells(r.lights, index, r.stride, fractionX, fractionY)))
			if contourOpacity > 0 {
				elevationM := float64(interpolateCells(r.elevationsM, index, r.stride, fractionX, fractionY))
				risePerTexelM := float64(interpolateCells(r.gradients, index, r.stride, fractionX, fractionY)) * r.texelSizeM
				color = canvas.Mix(color, contourColor, contourOpacity*getContourCoverage(elevationM, risePerTexelM))
			}
			row[x] = color
		}
	}
}

func applyLight(color canvas.Color, light float64) canvas.Color {
	// Level ground is slightly shaded, which leaves room for sunlit slopes to be brighter.
	shade := 0.06 - light
	if shade < 0 {
		return canvas.Mix(color, highlightColor, canvas.ClampFraction(-0.9*shade))
	}
	return canvas.Mix(color, shadowColor, canvas.ClampFraction(shade/(0.9+0.95*shade)))
}

func getContourCoverage(elevationM, risePerTexelM float64) float64 {
	lineIndex := math.Floor(elevationM/contourIntervalM + 0.5)
	offsetM := math.Abs(elevationM - lineIndex*contourIntervalM)
	if offsetM >= risePerTexelM || lineIndex == 0 {
		return 0
	}
	// Lines that are a few texels apart would shimmer.
	coverage, spacing := 1-offsetM/risePerTexelM, contourIntervalM/risePerTexelM
	if int(lineIndex)%contoursPerIndexLine == 0 {
		return coverage * canvas.Smoothstep(3, 10, spacing*contoursPerIndexLine)
	}
	return coverage * canvas.Smoothstep(3, 10, spacing) / 2
}
