package video

import (
	"math"

	"github.com/go-text/typesetting/font"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"toposcope/server/internal/flyover/canvas"
	"toposcope/server/internal/openapi"
)

// The colours follow the app's light theme.
const (
	white              canvas.Color = 0xffffff
	textColor          canvas.Color = 0x0f172a
	secondaryTextColor canvas.Color = 0x334155
	captionColor       canvas.Color = 0x5b6b82
	remainingColor     canvas.Color = 0x94a3b8
	brandColor         canvas.Color = 0x15803d
)

const (
	metersPerFoot = 0.3048
	metersPerMile = 1609.344
	// With a decimal, a larger value would reach the next column of the panel.
	maxFractionalDistance = 999.9
)

var lineColors = map[openapi.FlyoverRequestLineStyle]canvas.Color{
	openapi.FlyoverRequestLineStyleRoute: 0x2563eb,
	openapi.FlyoverRequestLineStyleTrack: 0xe11d48,
}

// theme holds the fonts, colour and units of one video.
type theme struct {
	lineColor  canvas.Color
	isImperial bool

	title, longTitle, subtitle, name, caption, detail, credit canvas.Face
}

func newTheme(request openapi.FlyoverRequest) (*theme, error) {
	fonts, err := canvas.LoadFonts()
	if err != nil {
		return nil, err
	}
	fonts.AddSystemFonts()
	newFace := func(weight font.Weight, sizePx int) canvas.Face {
		return canvas.Face{Fonts: fonts, Weight: weight, SizePx: sizePx}
	}
	return &theme{
		lineColor:  lineColors[request.LineStyle],
		isImperial: request.UnitSystem == openapi.FlyoverRequestUnitSystemImperial,
		title:      newFace(font.WeightBold, 50),
		longTitle:  newFace(font.WeightBold, 40),
		subtitle:   newFace(font.WeightMedium, 26),
		name:       newFace(font.WeightBold, 22),
		caption:    newFace(font.WeightMedium, 21),
		detail:     newFace(font.WeightMedium, 18),
		credit:     newFace(font.WeightMedium, 16),
	}, nil
}

type quantity struct{ value, unit string }

func (t *theme) formatElevation(elevationM float64) quantity {
	value, unit := elevationM, "m"
	if t.isImperial {
		value, unit = elevationM/metersPerFoot, "ft"
	}
	return quantity{message.NewPrinter(language.English).Sprintf("%d", int(math.Round(value))), unit}
}

func (t *theme) formatDistance(distanceM float64) quantity {
	value, unit := distanceM/1000, "km"
	if t.isImperial {
		value, unit = distanceM/metersPerMile, "mi"
	}
	format := "%.1f"
	if value > maxFractionalDistance {
		format = "%.0f"
	}
	return quantity{message.NewPrinter(language.English).Sprintf(format, value), unit}
}
