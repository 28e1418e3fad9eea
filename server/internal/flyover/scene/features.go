package scene

import (
	"image"
	"image/draw"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/mvt"
	"golang.org/x/image/vector"

	"toposcope/server/internal/flyover/canvas"
)

const (
	texelsPerMapUnit = 2.0 * tileSize / mvt.DefaultExtent
	// A line this many texels outside a tile can still reach into it.
	lineMargin = 4
)

// featureStyle applies to the features of a map tile's layer. An empty class selects all of them.
type featureStyle struct {
	layer, class string
	color        canvas.Color
	opacity      float64
}

type lineStyle struct {
	featureStyle
	// width and dashPeriod are in texels. A solid line has no dashPeriod.
	width, dashPeriod float64
	// The line fades out as texels grow to this size.
	maxTexelSizeM float64
}

// The colours follow the map's summer palette, packages/map/src/style/palette.ts.
var (
	landCoverStyles = []featureStyle{
		{"landcover", "forest", forestColor, 0.5},
		{"landcover", "farmland", 0xecedc6, 0.6},
		{"landcover", "residential", 0xe8e0d8, 0.8},
		{"landcover", "scrub", 0xa3c48b, 0.55},
		{"landcover", "grass", 0xcfe3a6, 0.55},
		{"landcover", "wetland", 0xb5d8c8, 0.55},
		{"landcover", "rock", rockColor, 0.7},
		{"landcover", "scree", 0xe6e1d6, 0.7},
		{"landcover", "glacier", 0xeef8ff, 0.95},
	}
	waterStyles = []featureStyle{{"water", "", 0x8cc3e8, 1}}
	lineStyles  = []lineStyle{
		{featureStyle: featureStyle{"waterway", "stream", 0x74b4e2, 0.75}, width: 1.1, maxTexelSizeM: 25},
		{featureStyle: featureStyle{"waterway", "river", 0x8cc3e8, 1}, width: 2.2, maxTexelSizeM: 200},
		{featureStyle: featureStyle{"road", "", 0xffffff, 0.6}, width: 1.1, maxTexelSizeM: 25},
		{featureStyle: featureStyle{"road", "major", 0xfef3c7, 0.9}, width: 2, maxTexelSizeM: 120},
		{featureStyle: featureStyle{"trail", "", 0xc2410c, 0.8}, width: 1.2, dashPeriod: 8, maxTexelSizeM: 16},
		{featureStyle: featureStyle{"lift", "", 0x0f172a, 0.55}, width: 1, maxTexelSizeM: 25},
	}
)

// featurePainter draws the part of a map tile that lies on one texture tile.
type featurePainter struct {
	tile       *canvas.Canvas
	layers     mvt.Layers
	texelSizeM float64
	// origin is the position of the map tile's corner on the texture tile.
	origin canvas.Point
}

func newFeaturePainter(tile *canvas.Canvas, key tileKey, layers mvt.Layers, texelSizeM float64) featurePainter {
	origin := canvas.Point{X: 1 - float64(key.x&1*tileSize), Y: 1 - float64(key.y&1*tileSize)}
	return featurePainter{tile: tile, layers: layers, texelSizeM: texelSizeM, origin: origin}
}

func (p featurePainter) paintAreas(styles []featureStyle) {
	var rasterizer vector.Rasterizer
	mask := image.NewAlpha(image.Rect(0, 0, tileStride, tileStride))
	for _, style := range styles {
		rings := p.listPaths(style)
		if len(rings) == 0 {
			continue
		}
		rasterizer.Reset(tileStride, tileStride)
		for _, ring := range rings {
			rasterizer.MoveTo(float32(ring[0].X), float32(ring[0].Y))
			for _, point := range ring[1:] {
				rasterizer.LineTo(float32(point.X), float32(point.Y))
			}
			rasterizer.ClosePath()
		}
		rasterizer.DrawOp = draw.Src
		rasterizer.Draw(mask, mask.Rect, image.Opaque, image.Point{})
		p.tile.FillMask(mask, image.Point{}, style.color, style.opacity)
	}
}

func (p featurePainter) paintLines(styles []lineStyle) {
	stroke := canvas.NewStroke(tileStride, tileStride)
	for _, style := range styles {
		opacity := style.opacity * canvas.Smoothstep(style.maxTexelSizeM, style.maxTexelSizeM/4, p.texelSizeM)
		if opacity == 0 {
			continue
		}
		stroke.Reset(style.width)
		for _, path := range p.listPaths(style.featureStyle) {
			if style.dashPeriod > 0 {
				stroke.AddDashedLine(path, style.dashPeriod)
			} else {
				stroke.AddLine(path)
			}
		}
		stroke.Paint(p.tile, style.width, style.color, opacity)
	}
}

// listPaths returns the lines and rings of style that touch the texture tile, in texels.
func (p featurePainter) listPaths(style featureStyle) [][]canvas.Point {
	var paths [][]canvas.Point
	for _, layer := range p.layers {
		if layer.Name != style.layer {
			continue
		}
		for _, feature := range layer.Features {
			if style.class == "" || feature.Properties["class"] == style.class {
				paths = p.appendPaths(paths, feature.Geometry)
			}
		}
	}
	return paths
}

func (p featurePainter) appendPaths(paths [][]canvas.Point, geometry orb.Geometry) [][]canvas.Point {
	switch geometry := geometry.(type) {
	case orb.MultiPolygon:
		for _, polygon := range geometry {
			paths = p.appendPaths(paths, polygon)
		}
	case orb.Polygon:
		for _, ring := range geometry {
			paths = p.appendPaths(paths, orb.LineString(ring))
		}
	case orb.MultiLineString:
		for _, line := range geometry {
			paths = p.appendPaths(paths, line)
		}
	case orb.LineString:
		if len(geometry) > 0 && p.isOnTile(geometry.Bound()) {
			path := make([]canvas.Point, len(geometry))
			for index, point := range geometry {
				path[index] = p.convertPoint(point)
			}
			paths = append(paths, path)
		}
	}
	return paths
}

func (p featurePainter) isOnTile(bound orb.Bound) bool {
	topLeft, bottomRight := p.convertPoint(bound.Min), p.convertPoint(bound.Max)
	return min(bottomRight.X, bottomRight.Y) > -lineMargin && max(topLeft.X, topLeft.Y) < tileStride+lineMargin
}

func (p featurePainter) convertPoint(point orb.Point) canvas.Point {
	return canvas.Point{X: p.origin.X + point.X()*texelsPerMapUnit, Y: p.origin.Y + point.Y()*texelsPerMapUnit}
}
