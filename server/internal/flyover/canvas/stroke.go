package canvas

import (
	"math"
	"slices"
)

const (
	unreached = math.MaxFloat32
	// A segment is split at this length, because its cost is the area of its bounding box.
	maxPieceLength = 12
)

// Stroke holds each pixel's distance to a set of line segments, so that a line and its wider casing
// are traced once and overlapping segments do not add up.
type Stroke struct {
	width, height    int
	radius           float64
	squaredDistances []float32
	reachedIndexes   []int
}

// NewStroke returns a stroke for canvases of the given size.
func NewStroke(width, height int) *Stroke {
	return &Stroke{width: width, height: height, squaredDistances: slices.Repeat([]float32{unreached}, width*height)}
}

// Reset removes all segments. maxLineWidth is the largest width that Paint will receive.
func (s *Stroke) Reset(maxLineWidth float64) {
	for _, index := range s.reachedIndexes {
		s.squaredDistances[index] = unreached
	}
	s.reachedIndexes = s.reachedIndexes[:0]
	s.radius = maxLineWidth/2 + 0.5
}

// AddSegment adds a segment with round ends. Equal ends give a disc.
func (s *Stroke) AddSegment(from, to Point) {
	pieceCount := math.Floor(math.Hypot(to.X-from.X, to.Y-from.Y)/maxPieceLength) + 1
	for index := 0.0; index < pieceCount; index++ {
		s.addPiece(interpolatePoint(from, to, index/pieceCount), interpolatePoint(from, to, (index+1)/pieceCount))
	}
}

// AddLine adds the segments between consecutive points.
func (s *Stroke) AddLine(points []Point) {
	for index := 1; index < len(points); index++ {
		s.AddSegment(points[index-1], points[index])
	}
}

// AddDashedLine adds the first half of each period along points.
func (s *Stroke) AddDashedLine(points []Point, period float64) {
	phase := 0.0
	for index := 1; index < len(points); index++ {
		from, to := points[index-1], points[index]
		length := math.Hypot(to.X-from.X, to.Y-from.Y)
		for start := -phase; start < length; start += period {
			if end := start + period/2; end > 0 {
				s.AddSegment(interpolatePoint(from, to, start/length), interpolatePoint(from, to, end/length))
			}
		}
		phase = math.Mod(phase+length, period)
	}
}

// Paint draws the segments on target.
func (s *Stroke) Paint(target *Canvas, lineWidth float64, color Color, opacity float64) {
	for _, index := range s.reachedIndexes {
		// Rounding can leave a squared distance just below 0.
		distance := math.Sqrt(math.Abs(float64(s.squaredDistances[index])))
		if coverage := ClampFraction(lineWidth/2 + 0.5 - distance); coverage > 0 {
			target.Pixels[index] = Mix(target.Pixels[index], color, coverage*opacity)
		}
	}
}

func (s *Stroke) addPiece(from, to Point) {
	left, right := max(0, int(min(from.X, to.X)-s.radius)), min(s.width-1, int(max(from.X, to.X)+s.radius))
	top, bottom := max(0, int(min(from.Y, to.Y)-s.radius)), min(s.height-1, int(max(from.Y, to.Y)+s.radius))
	if left > right {
		return
	}
	deltaX, deltaY := float32(to.X-from.X), float32(to.Y-from.Y)
	squaredLength, squaredRadius := deltaX*deltaX+deltaY*deltaY, float32(s.radius*s.radius)
	for y := top; y <= bottom; y++ {
		row := s.squaredDistances[y*s.width:][left : right+1]
		offsetX, offsetY := float32(float64(left)-0.5-from.X), float32(float64(y)+0.5-from.Y)
		for x, previous := range row {
			offsetX++
			squaredDistance, product := offsetX*offsetX+offsetY*offsetY, offsetX*deltaX+offsetY*deltaY
			// The nearest point is to, lies between the ends, or else is from.
			if product >= squaredLength {
				squaredDistance += squaredLength - 2*product
			} else if product > 0 {
				squaredDistance -= product * product / squaredLength
			}
			if squaredDistance < previous && squaredDistance < squaredRadius {
				if previous == unreached {
					s.reachedIndexes = append(s.reachedIndexes, y*s.width+left+x)
				}
				row[x] = squaredDistance
			}
		}
	}
}

func interpolatePoint(from, to Point, fraction float64) Point {
	fraction = ClampFraction(fraction)
	return Point{from.X + (to.X-from.X)*fraction, from.Y + (to.Y-from.Y)*fraction}
}
