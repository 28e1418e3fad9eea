package hydrology

import "slices"

// TraceStreams returns the cells of each watercourse that drains at least minAreaKm2, from source
// to mouth. At a confluence the larger branch continues, and the smaller ends on one of its cells.
// A stream precedes its tributaries.
func (d Drainage) TraceStreams(minAreaKm2 float64) [][]int {
	var channelCells []int
	mainDonors := map[int]int{}
	for _, cell := range d.Order {
		if d.AreaKm2.At(cell) < minAreaKm2 {
			continue
		}
		channelCells = append(channelCells, cell)
		receiver := d.Receivers[cell]
		if donor, hasDonor := mainDonors[receiver]; !hasDonor || d.AreaKm2.At(cell) > d.AreaKm2.At(donor) {
			mainDonors[receiver] = cell
		}
	}

	var streams [][]int
	for _, cell := range channelCells {
		mouth := d.Receivers[cell]
		if d.Receivers[mouth] != NoReceiver && mainDonors[mouth] == cell {
			continue
		}
		stream := []int{mouth}
		for hasDonor := true; hasDonor; cell, hasDonor = mainDonors[cell] {
			stream = append(stream, cell)
		}
		slices.Reverse(stream)
		streams = append(streams, stream)
	}
	return streams
}
