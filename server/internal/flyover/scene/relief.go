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
	texelSizeM float64
	stride     int
	// Along either axis, a texel lies fractions[texel] beyond the centre of cell cellIndexes[texel].
	cellIndexes [tileStride]int
	fractions   [tileStride]float32
	elevationsM []float32
	// gradients holds the rise per metre.
	gradients []float32
	// lights holds results of getLightOpacity.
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
		texelSizeM:   texelSizeM,
		stride:       rect.Dx(),
		elevationsM:  raster.ElevationsM,
		gradients:    make([]float32, len(raster.ElevationsM)),
		lights:       make([]float32, len(raster.ElevationsM)),
		spreadColors: make([]uint64, len(raster.ElevationsM)),
	}
	for texel := range tileStride {
		position := reliefMargin - 0.5 + (float64(texel)-0.5)*texelSizeM/cellSizeM
		surface.cellIndexes[texel], surface.fractions[texel] = splitCoordinate(float32(position), surface.stride)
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
	r.lights[index] = float32(getLightOpacity(light + 0.6*convexity))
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

// sampleRow interpolates cells at the texels of row y.
func (r *relief) sampleRow(values *[tileStride]float32, cells []float32, y int) {
	var mixed [tileSize + 2*reliefMargin]float32
	lower := cells[(r.cellIndexes[y]+1)*r.stride:][:r.stride]
	for column, value := range cells[r.cellIndexes[y]*r.stride:][:r.stride] {
		mixed[column] = Interpolate(value, lower[column], r.fractions[y])
	}
	for x, column := range &r.cellIndexes {
		values[x] = Interpolate(mixed[column], mixed[column+1], r.fractions[x])
	}
}

func (r *relief) paintGround(tile *canvas.Canvas) {
	for y := range tileStride {
		row, down := tile.GetRow(y), uint64(int(r.fractions[y]*canvas.FullWeight))
		upper, lower := r.spreadColors[r.cellIndexes[y]*r.stride:], r.spreadColors[(r.cellIndexes[y]+1)*r.stride:]
		for x, column := range &r.cellIndexes {
			right := uint64(int(r.fractions[x] * canvas.FullWeight))
			row[x] = canvas.PackChannels(canvas.MixCorners(upper[column], upper[column+1], lower[column], lower[column+1], right, down))
		}
	}
}

func (r *relief) paintLight(tile *canvas.Canvas) {
	var lights [tileStride]float32
	for y := range tileStride {
		r.sampleRow(&lights, r.lights, y)
		row := tile.GetRow(y)
		for x, light := range &lights {
			if light > 0 {
				row[x] = canvas.Mix(row[x], highlightColor, float64(light))
			} else {
				row[x] = canvas.Mix(row[x], shadowColor, float64(-light))
			}
		}
	}
}

func (r *relief) paintContours(tile *canvas.Canvas) {
	opacity := 0.42 * canvas.Smoothstep(16, 2, r.texelSizeM)
	if opacity == 0 {
		return
	}
	var elevationsM, gradients [tileStride]float32
	for y := range tileStride {
		r.sampleRow(&elevationsM, r.elevationsM, y)
		r.sampleRow(&gradients, r.gradients, y)
		row := tile.GetRow(y)
		for x, elevationM := range &elevationsM {
			if coverage := getContourCoverage(float64(elevationM), float64(gradients[x])*r.texelSizeM); coverage > 0 {
				row[x] = canvas.Mix(row[x], contourColor, opacity*coverage)
			}
		}
	}
}

// getLightOpacity returns the opacity of the highlight, or the negated opacity of the shadow.
func getLightOpacity(light float64) float64 {
	// Level ground is slightly shaded, which leaves room for sunlit slopes to be brighter.
	shade := 0.06 - light
	if shade < 0 {
		return canvas.ClampFraction(-0.9 * shade)
	}
	return -canvas.ClampFraction(shade / (0.9 + 0.95*shade))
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
