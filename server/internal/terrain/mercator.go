package terrain

import (
	"cmp"
	"image"
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
)

// TileSize is the number of pixels along each side of a tile.
const TileSize = 1 << tileSizeBits

const (
	tileSizeBits     = 9
	radiansPerDegree = math.Pi / 180
	maxLatitudeDeg   = 85.0511
)

// ProjectToPixel returns the position of point in the pixel grid of zoom, whose origin is the
// north-west corner of the world. Longitudes beyond ±180° continue the grid.
func ProjectToPixel(point orb.Point, zoom maptile.Zoom) (x, y float64) {
	latitudeRad := max(-maxLatitudeDeg, min(maxLatitudeDeg, point.Lat())) * radiansPerDegree
	worldSize := getWorldSize(zoom)
	return (point.Lon()/360 + 0.5) * worldSize, (0.5 - math.Asinh(math.Tan(latitudeRad))/(2*math.Pi)) * worldSize
}

// UnprojectPixel is the inverse of ProjectToPixel.
func UnprojectPixel(x, y float64, zoom maptile.Zoom) orb.Point {
	worldSize := getWorldSize(zoom)
	return orb.Point{(x/worldSize - 0.5) * 360, math.Atan(math.Sinh((0.5-y/worldSize)*2*math.Pi)) / radiansPerDegree}
}

// GetPixelSizeM returns the side of a pixel on the ground.
func GetPixelSizeM(latitudeDeg float64, zoom maptile.Zoom) float64 {
	return 2 * math.Pi * orb.EarthRadius * math.Cos(latitudeDeg*radiansPerDegree) / getWorldSize(zoom)
}

// GetDeepestZoom returns the first zoom whose pixels at latitudeDeg are at most finestPixelSizeM.
// The app computes slope at this zoom.
func GetDeepestZoom(latitudeDeg float64) maptile.Zoom {
	return maptile.Zoom(max(0, math.Ceil(math.Log2(GetPixelSizeM(latitudeDeg, 0)/finestPixelSizeM))))
}

// GetTileRect returns the pixels of tile in the grid of its zoom.
func GetTileRect(tile maptile.Tile) image.Rectangle {
	return image.Rect(0, 0, TileSize, TileSize).Add(image.Pt(int(tile.X), int(tile.Y)).Mul(TileSize))
}

// GetPixelRect returns the pixels of zoom that intersect bound.
func GetPixelRect(bound orb.Bound, zoom maptile.Zoom) image.Rectangle {
	left, top := ProjectToPixel(bound.LeftTop(), zoom)
	right, bottom := ProjectToPixel(bound.RightBottom(), zoom)
	return image.Rect(int(math.Floor(left)), int(top), int(math.Floor(right))+1, int(bottom)+1)
}

func getWorldSize(zoom maptile.Zoom) float64 {
	return float64(int(TileSize) << zoom)
}

// tileOverlap is a tile with its pixels in the grid of a rectangle that can cross the antimeridian.
type tileOverlap struct {
	tile maptile.Tile
	rect image.Rectangle
}

func listTileOverlaps(rect image.Rectangle, zoom maptile.Zoom) []tileOverlap {
	lastIndex := 1<<zoom - 1
	var overlaps []tileOverlap
	for y := max(0, rect.Min.Y>>tileSizeBits); y <= min(lastIndex, (rect.Max.Y-1)>>tileSizeBits); y++ {
		for x := rect.Min.X >> tileSizeBits; x <= (rect.Max.X-1)>>tileSizeBits; x++ {
			overlaps = append(overlaps, tileOverlap{
				tile: maptile.New(uint32(x&lastIndex), uint32(y), zoom),
				rect: image.Rect(x*TileSize, y*TileSize, (x+1)*TileSize, (y+1)*TileSize),
			})
		}
	}
	return overlaps
}

func getTileAt(point orb.Point, zoom maptile.Zoom) maptile.Tile {
	return listTileOverlaps(GetPixelRect(point.Bound(), zoom), zoom)[0].tile
}

// compareQuadkeys orders neighbouring tiles together, so that they share cached data.
func compareQuadkeys(a, b maptile.Tile) int {
	return cmp.Compare(a.Quadkey(), b.Quadkey())
}
