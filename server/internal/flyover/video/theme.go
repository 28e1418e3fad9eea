package video

import (
	"errors"
	"math"

	"eliasnaur.com/font/roboto/robotobold"
	"eliasnaur.com/font/roboto/robotomedium"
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
)

var lineColors = map[openapi.FlyoverRequestLineStyle]canvas.Color{
	openapi.FlyoverRequestLineStyleRoute: 0x2563eb,
	openapi.FlyoverRequestLineStyleTrack: 0xe11d48,
}

// theme holds the fonts, colour and units of one video.
type theme struct {
	lineColor  canvas.Color
	isImperial bool

	title, longTitle, subtitle, name, caption, detail, credit *canvas.Face
}

func newTheme(request openapi.FlyoverRequest) (*theme, error) {
	var faceErrors []error
	loadFace := func(trueType []byte, sizePx float64) *canvas.Face {
		face, err := canvas.NewFace(trueType, sizePx)
		faceErrors = append(faceErrors, err)
		return face
	}
	result := &theme{
		lineColor:  lineColors[request.LineStyle],
		isImperial: request.UnitSystem == openapi.FlyoverRequestUnitSystemImperial,
		title:      loadFace(robotobold.TTF, 50),
		longTitle:  loadFace(robotobold.TTF, 40),
		subtitle:   loadFace(robotomedium.TTF, 26),
		name:       loadFace(robotobold.TTF, 22),
		caption:    loadFace(robotomedium.TTF, 21),
		detail:     loadFace(robotomedium.TTF, 18),
		credit:     loadFace(robotomedium.TTF, 16),
	}
	return result, errors.Join(faceErrors...)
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
	return quantity{message.NewPrinter(language.English).Sprintf("%.1f", value), unit}
}
