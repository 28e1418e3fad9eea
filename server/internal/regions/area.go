package regions

import (
	"math"
	"net/http"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/geo"
)

const (
	maxSideM        = 200_000
	maxLatitudeDeg  = 85
	metresPerDegree = 6_371_008.8 * math.Pi / 180
)

// area is a region's rectangle. Its east edge exceeds 180° when it crosses the antimeridian.
type area struct {
	orb.Bound
}

// parseArea validates the bbox parameter. Its error has status 400 or 422.
func parseArea(values []float64) (area, error) {
	box, err := geo.ParseBBox(values)
	if err != nil {
		return area{}, err
	}
	if box.West > box.East {
		box.East += 360
	}
	widthM := (box.East - box.West) * getMetresPerLongitudeDegree((box.South+box.North)/2)
	heightM := (box.North - box.South) * metresPerDegree
	if max(widthM, heightM) > maxSideM {
		return area{}, apierror.New(http.StatusUnprocessableEntity, "region_too_large",
			"bbox is %.0f × %.0f km, and a side can be at most %d km", widthM/1000, heightM/1000, maxSideM/1000)
	}
	if box.South < -maxLatitudeDeg || box.North > maxLatitudeDeg {
		return area{}, apierror.NewInvalidRequest("bbox south %g and north %g must be within ±%d", box.South, box.North, maxLatitudeDeg)
	}
	return area{orb.Bound{Min: orb.Point{box.West, box.South}, Max: orb.Point{box.East, box.North}}}, nil
}

func getMetresPerLongitudeDegree(latitudeDeg float64) float64 {
	return metresPerDegree * math.Cos(latitudeDeg*math.Pi/180)
}

// getLatitudeNearestEquator returns the latitude at which the area's tiles are widest.
func (a area) getLatitudeNearestEquator() float64 {
	return max(a.Bottom(), min(a.Top(), 0))
}

// addMargin returns an area that contains every point within marginM of a.
func (a area) addMargin(marginM float64) area {
	south := max(a.Bottom()-marginM/metresPerDegree, -maxLatitudeDeg)
	north := min(a.Top()+marginM/metresPerDegree, maxLatitudeDeg)
	marginDeg := marginM / getMetresPerLongitudeDegree(max(-south, north))
	return area{orb.Bound{Min: orb.Point{a.Left() - marginDeg, south}, Max: orb.Point{a.Right() + marginDeg, north}}}
}

// listTiles returns the tiles that intersect the area, row by row from the north-west.
func (a area) listTiles(zoom maptile.Zoom) []maptile.Tile {
	gridSize := 1 << zoom
	northWest := maptile.Fraction(a.LeftTop(), zoom)
	southEast := maptile.Fraction(a.RightBottom(), zoom)
	firstColumn := int(math.Floor(northWest.X()))
	columnCount := min(gridSize, int(southEast.X())-firstColumn+1)

	var tiles []maptile.Tile
	for y := uint32(northWest.Y()); y <= uint32(southEast.Y()); y++ {
		for offset := range columnCount {
			tiles = append(tiles, maptile.New(uint32((firstColumn+offset+gridSize)%gridSize), y, zoom))
		}
	}
	return tiles
}

// inAreaSQL selects the rows whose geom touches an area, on either side of the antimeridian.
const inAreaSQL = `(geom && ST_MakeEnvelope(@west, @south, @east, @north, 4326)
	OR geom && ST_MakeEnvelope(@wrappedWest, @south, @wrappedEast, @north, 4326))`

// buildArguments returns the named arguments of inAreaSQL.
func (a area) buildArguments() map[string]any {
	return map[string]any{
		"west": a.Left(), "south": a.Bottom(), "east": a.Right(), "north": a.Top(),
		"wrappedWest": a.Left() - 360, "wrappedEast": a.Right() - 360,
	}
}
