package scene

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// newRampTexture returns a texture of one tile, whose luma is the sum of column and row modulo 256.
func newRampTexture(key tileKey) *Texture {
	texels := new(tileTexels)
	for index := range tileStride * tileStride {
		texels[index] = uint8(index%tileStride + index/tileStride)
	}
	return &Texture{tiles: map[tileKey]*tileTexels{key: texels}}
}

func sampleLuma(texture *Texture, key tileKey, position texelVector) uint8 {
	reader, target, haze := newTextureReader(texture, 0, 1), run{lumas: []uint8{0}}, newTint(hazeColor, 0)
	reader.sampleRun(&target, 0, key, []texelVector{position}, &haze)
	return target.lumas[0]
}

func TestSampleRunInterpolatesBetweenTexelCenters(t *testing.T) {
	key := tileKey{zoom: 5, x: 3, y: 2}

	assert.EqualValues(t, 31, sampleLuma(newRampTexture(key), key, 10*texelX+20*texelY))
}

func TestSampleRunReadsAMissingTileFromItsAncestor(t *testing.T) {
	texture := newRampTexture(tileKey{zoom: 3, x: -1, y: 0})

	assert.EqualValues(t, 192+10+20+1, sampleLuma(texture, tileKey{zoom: 5, x: -1, y: 0}, 40*texelX+80*texelY))
}
