package raster

// FloodFill marks the cells that are connected to startCell through cells that satisfy isPassable.
// The fill does not continue beyond a border cell.
func (g *Grid) FloodFill(startCell int, isPassable func(cell int) bool) []bool {
	isFilled := make([]bool, len(g.Values))
	isFilled[startCell] = true
	neighbors := g.Neighbors()
	for queue := []int{startCell}; len(queue) > 0; queue = queue[1:] {
		if g.IsBorder(queue[0]) {
			continue
		}
		for _, neighbor := range neighbors {
			if next := queue[0] + neighbor.Offset; !isFilled[next] && isPassable(next) {
				isFilled[next] = true
				queue = append(queue, next)
			}
		}
	}
	return isFilled
}
