package canvas

// GetYUVSize returns the byte count of the canvas in yuv420p.
func (c *Canvas) GetYUVSize() int {
	return len(c.Pixels) * 3 / 2
}

// EncodeYUV writes the canvas, whose sides are even, to output as yuv420p in limited-range BT.709.
// The coefficients are scaled by 2¹⁶.
func (c *Canvas) EncodeYUV(output []byte) {
	blueChroma, redChroma := output[len(c.Pixels):], output[len(c.Pixels)*5/4:]
	for index, color := range c.Pixels {
		output[index] = uint8((11966*(color>>16) + 40254*(color>>8&0xff) + 4064*(color&0xff) + 16<<16 + 1<<15) >> 16)
	}
	index := 0
	for y := 0; y < c.Height; y += 2 {
		upper, lower := c.GetRow(y), c.GetRow(y+1)
		for x := 1; x < len(upper); x += 2 {
			sum := SpreadChannels(upper[x-1]) + SpreadChannels(upper[x]) + SpreadChannels(lower[x-1]) + SpreadChannels(lower[x])
			red, green, blue := int(sum>>16&0xffff), int(sum>>32), int(sum&0xffff)
			blueChroma[index] = uint8((-6596*red - 22188*green + 28784*blue + 128<<18 + 1<<17) >> 18)
			redChroma[index] = uint8((28784*red - 26145*green - 2639*blue + 128<<18 + 1<<17) >> 18)
			index++
		}
	}
}
