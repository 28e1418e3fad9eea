package scene

import (
	"math"

	"toposcope/server/internal/flyover/canvas"
)

const (
	skyColor     canvas.Color = 0x7db4ee
	horizonColor canvas.Color = 0xe8f1fb
	hazeColor    canvas.Color = 0xdce8f6
	// Haze is blue over a short distance, and pales to hazeColor.
	nearHazeColor canvas.Color = 0xa9c8ee

	minTexelSizeM = 1.5
	// A zoom is shown until its texels shrink to this many pixels. Smaller texels would shimmer.
	minTexelSizePx = 1
	// A zoom fades into the next coarser one over this last share of its depth range.
	zoomBlendShare = 0.25

	// The leading bits of a float32 depth index the shading table in 128 steps per doubling.
	depthIndexShift = 16
	// firstDepthIndex has the leading bits of 1 m.
	firstDepthIndex = 0x3f80
)

type shadingEntry struct {
	zoom uint8
	// coarserWeight is relative to canvas.FullWeight.
	coarserWeight uint16
	haze          tint
}

var skyEntry shadingEntry

func (e *shadingEntry) isSky() bool {
	return e.haze.clarity == 0
}

// shadingTable holds what depends only on a pixel's depth.
type shadingTable []shadingEntry

func newShadingTable(plane Plane, camera *Camera, frameWidth int) shadingTable {
	maxZoom := float64(plane.getDeepestZoom(minTexelSizeM))
	clearDepthM := camera.RangeM / 2
	// The ray caster stops at the visibility on the ground, which is this depth.
	maxDepthM := camera.getVisibilityM()*camera.sinPitch + camera.getAltitudeM()*camera.cosPitch
	table := make(shadingTable, getDepthIndex(float32(maxDepthM)))
	for index := range table {
		depthM := float64(math.Float32frombits(uint32(firstDepthIndex+index) << depthIndexShift))
		exactZoom := max(1, plane.getExactZoom(minTexelSizePx*depthM/(focalLengthPerWidth*float64(frameWidth))))
		zoom := min(maxZoom, math.Floor(exactZoom))
		distance := canvas.ClampFraction((depthM - clearDepthM) / (camera.getVisibilityM() - clearDepthM))
		haze := 1 - math.Exp(-1.7*distance)*canvas.Smoothstep(0.85, 0.5, distance)
		table[index] = shadingEntry{
			zoom:          uint8(zoom),
			coarserWeight: uint16(canvas.FullWeight * canvas.ClampFraction(1-(exactZoom-zoom)/zoomBlendShare)),
			haze:          newTint(canvas.Mix(nearHazeColor, hazeColor, canvas.Smoothstep(0.1, 0.9, haze)), haze),
		}
	}
	return table
}

// getDepthIndex wraps around to a large value for the depth 0 of the sky.
func getDepthIndex(depthM float32) uint {
	return uint(math.Float32bits(depthM)>>depthIndexShift) - firstDepthIndex
}

// getEntry returns full haze for the sky, and for ground beyond the visibility.
func (t shadingTable) getEntry(depthM float32) *shadingEntry {
	if index := getDepthIndex(depthM); index < uint(len(t)) {
		return &t[index]
	}
	return &skyEntry
}
