package sample

import (
	"image"
	"sync"

	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/picture"
)

// RenderPictures returns a picture of the summit at each WGS 84 position. Consecutive pictures
// differ in lighting and viewpoint.
func (i Island) RenderPictures(positions []orb.Point) []image.Image {
	renderer := picture.NewRenderer(i.land.Elevation)
	pictures := make([]image.Image, len(positions))
	var workers sync.WaitGroup
	for index, position := range positions {
		workers.Go(func() {
			pictures[index] = renderer.RenderSummit(fromWGS84(position), picture.Lightings[index%len(picture.Lightings)])
		})
	}
	workers.Wait()
	return pictures
}
