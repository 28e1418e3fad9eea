package video

import (
	"cmp"
	"image"
	"slices"

	"toposcope/server/internal/flyover/canvas"
	"toposcope/server/internal/flyover/scene"
)

const (
	maxShownLabelCount = 6
	labelPadding       = 12
	// A shown label outranks every other, so that labels do not replace each other.
	shownLabelBonus = 10
	// A summit at the greatest depth loses this much importance.
	depthPenalty = 0.35
	// These count previews.
	fadeLength     = 3
	minShownLength = 11
)

func getMaxLabelDepthM(rangeM float64) float64 {
	return 7000 + 2*rangeM
}

// sighting is a summit that a preview has in view, at its position in the full frame.
type sighting struct {
	*label
	point canvas.Point
	score float64
	// isUnderMarker keeps a label from appearing, but does not hide one that the marker passes.
	isUnderMarker bool
}

func listSightings(labels []*label, camera *scene.Camera, depths *scene.DepthBuffer, marker scene.Vector) []sighting {
	markerPoint := camera.ProjectPoint(marker)
	var sightings []sighting
	for _, candidate := range labels {
		point := camera.ProjectPoint(candidate.position)
		relativeDepth := point.DepthM / getMaxLabelDepthM(camera.RangeM)
		if point.IsInFront() && relativeDepth < 1 && !depths.IsHidden(point, lineDepthTolerance) {
			markerOffset := image.Pt(int((markerPoint.X-point.X)*previewScale), int((markerPoint.Y-point.Y)*previewScale))
			sightings = append(sightings, sighting{
				label:         candidate,
				point:         canvas.Point{X: point.X * previewScale, Y: point.Y * previewScale},
				score:         candidate.importance - depthPenalty*relativeDepth,
				isUnderMarker: markerOffset.In(centerText(candidate.name, nameBaseline).Inset(-markerCasingSize / 2)),
			})
		}
	}
	return sightings
}

// planLabels sets the opacities of labels from the sightings of each preview, and returns the
// labels that ever show. Frames then depend on nothing but their time, and render in parallel.
func planLabels(labels []*label, previews [][]sighting, area image.Rectangle) []*label {
	for _, candidate := range labels {
		candidate.opacities = make([]float64, len(previews))
	}
	for index, sightings := range previews {
		placeLabels(sightings, index, area)
	}
	return slices.DeleteFunc(slices.Clone(labels), func(candidate *label) bool {
		fadeRuns(candidate.opacities)
		return slices.Max(candidate.opacities) == 0
	})
}

func placeLabels(sightings []sighting, previewIndex int, area image.Rectangle) {
	getPreviousOpacity := func(candidate sighting) float64 { return candidate.opacities[max(0, previewIndex-1)] }
	getRank := func(candidate sighting) float64 {
		return candidate.score + shownLabelBonus*getPreviousOpacity(candidate)
	}
	slices.SortStableFunc(sightings, func(a, b sighting) int { return cmp.Compare(getRank(b), getRank(a)) })
	var occupied []image.Rectangle
	for _, candidate := range sightings {
		if candidate.isUnderMarker && getPreviousOpacity(candidate) == 0 {
			continue
		}
		rect := candidate.rect.Add(image.Pt(int(candidate.point.X), int(candidate.point.Y)))
		if len(occupied) < maxShownLabelCount && rect.In(area) && !slices.ContainsFunc(occupied, rect.Overlaps) {
			occupied = append(occupied, rect.Inset(-labelPadding))
			candidate.opacities[previewIndex] = 1
		}
	}
}

// fadeRuns removes the short runs of ones, and fades the others in and out within their own length.
// A run does not fade at either end of the video.
func fadeRuns(opacities []float64) {
	for start := 0; start < len(opacities); start++ {
		end := start
		for end < len(opacities) && opacities[end] == 1 {
			end++
		}
		for index := start; index < end; index++ {
			if start > 0 {
				opacities[index] = min(1, float64(index-start)/fadeLength)
			}
			if end < len(opacities) {
				opacities[index] = min(opacities[index], float64(end-1-index)/fadeLength)
			}
		}
		if end-start < minShownLength {
			clear(opacities[start:end])
		}
		start = end
	}
}
