package main

import "github.com/paulmach/orb"

// mountainRange is a band of summits along the axis from start to end.
type mountainRange struct {
	start, end orb.Point
	// spreadDeg is the standard deviation of a massif's distance from the axis.
	spreadDeg     float64
	maxElevationM float64
	// percentage is the range's share of all summits.
	percentage  int
	countryCode string
	language    language
}

var mountainRanges = []mountainRange{
	{orb.Point{8, 46.6}, orb.Point{15.5, 47.4}, 0.5, 4600, 4, "AT", german}, // Eastern Alps
	{orb.Point{7, 49.5}, orb.Point{16, 50.5}, 1.3, 1600, 4, "DE", german},   // Central Uplands
	{orb.Point{-1, 42.7}, orb.Point{7, 45.5}, 0.7, 4800, 3, "FR", french},   // Pyrenees, Western Alps
	{orb.Point{9, 45}, orb.Point{16, 40}, 0.6, 2900, 3, "IT", italian},      // Apennines
	{orb.Point{6, 59}, orb.Point{23, 70}, 1.4, 2450, 10, "NO", norwegian},   // Scandes
	{orb.Point{-4, 51}, orb.Point{-5, 58}, 1, 1340, 2, "GB", english},       // Great Britain
	{orb.Point{15, 45}, orb.Point{26, 42}, 1.4, 2900, 7, "BG", slavic},      // Balkans
	{orb.Point{58, 58}, orb.Point{178, 64}, 4, 3000, 4, "RU", slavic},       // Urals to Chukotka
	{orb.Point{38, 39}, orb.Point{72, 33}, 2.5, 7400, 9, "IR", persian},     // Zagros, Hindu Kush
	{orb.Point{76, 33}, orb.Point{118, 26}, 2.5, 8840, 8, "CN", chinese},    // Himalaya, South China
	{orb.Point{127, 35}, orb.Point{142, 39}, 1.2, 3770, 4, "JP", japanese},  // Korea, Japan
	{orb.Point{98, 1}, orb.Point{148, -7}, 2.5, 4880, 6, "ID", indonesian},  // Sunda Arc, New Guinea
	{orb.Point{145, -18}, orb.Point{149, -37}, 3, 2200, 3, "AU", english},   // Great Dividing Range
	{orb.Point{167, -46}, orb.Point{180, -37}, 0.7, 3720, 1, "NZ", english}, // Southern Alps
	{orb.Point{39, 13}, orb.Point{25, -32}, 4, 5890, 6, "TZ", english},      // East African Rift
	{orb.Point{-150, 63}, orb.Point{-106, 35}, 3.5, 6190, 9, "US", english}, // Rocky Mountains
	{orb.Point{-85, 34}, orb.Point{-68, 47}, 1.3, 2030, 4, "US", english},   // Appalachians
	{orb.Point{-109, 30}, orb.Point{-84, 11}, 1.6, 5630, 6, "MX", spanish},  // Sierra Madre
	{orb.Point{-76, 8}, orb.Point{-69, -52}, 2, 6960, 6, "PE", spanish},     // Andes
	{orb.Point{160, -71}, orb.Point{200, -84}, 1.2, 4500, 1, "AQ", english}, // Transantarctic Mountains
}
