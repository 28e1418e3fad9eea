package scene

// run is a span of an image row. Its chroma covers the even columns, and is empty in odd rows.
type run struct{ lumas, blues, reds []uint8 }

func (r *run) sliceColumns(start, end int) run {
	if len(r.blues) == 0 {
		return run{lumas: r.lumas[start:end]}
	}
	first, last := (start+1)>>1, (end+1)>>1
	return run{r.lumas[start:end], r.blues[first:last], r.reds[first:last]}
}

// textureReader remembers its last tile, which the next run often shares.
type textureReader struct {
	texture *Texture
	// minShift is 0 to read the tile of key, and 1 to read its parent.
	minShift int
	key      tileKey
	// texels belongs to that tile or to its nearest ancestor, or else to hazeTile. A position
	// in the tile of key lies at position>>shift + origin there.
	texels    *tileTexels
	shift     uint8
	origin    texelVector
	converted []texelVector
}

func newTextureReader(texture *Texture, minShift, width int) textureReader {
	return textureReader{texture: texture, minShift: minShift, converted: make([]texelVector, width)}
}

func (r *textureReader) selectTile(key tileKey) {
	r.key, r.texels = key, hazeTile
	for shift := r.minShift; shift <= key.zoom; shift++ {
		if texels := r.texture.tiles[key.getAncestor(shift)]; texels != nil {
			r.texels, r.shift = texels, uint8(shift)
			r.origin = newTexelVector(uint16(key.x*tileExtent>>shift), uint16(key.y*tileExtent>>shift))
			return
		}
	}
}

// sampleRun fills target, which begins at column start. positions lie in the tile of key.
func (r *textureReader) sampleRun(target *run, start int, key tileKey, positions []texelVector, haze *tint) {
	if key != r.key || r.texels == nil {
		r.selectTile(key)
	}
	if r.shift > 0 {
		positions = r.convertPositions(positions)
	}
	r.texels.sampleLuma(target.lumas, positions, haze)
	if len(target.blues) > 0 {
		r.texels.sampleChroma(target, positions[start&1:], haze)
	}
}

func (r *textureReader) convertPositions(positions []texelVector) []texelVector {
	converted, shift, origin := r.converted[:len(positions)], r.shift%64, r.origin
	for index, position := range positions {
		converted[index] = position>>shift + origin
	}
	return converted
}
