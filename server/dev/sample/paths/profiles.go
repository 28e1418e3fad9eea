package paths

// Profile holds the cost parameters and the shape of one kind of way.
type Profile struct {
	// maxGradient is the steepest rise over run. Steeper ground costs the length of its switchbacks.
	maxGradient float64
	// doubleCostSlope is the terrain slope at which a metre costs twice as much as on level ground.
	doubleCostSlope float64
	// reuseFactor scales the cost of following an existing way.
	reuseFactor float64
	// ascentCost is the additional cost of one metre of ascent.
	ascentCost float64
	// altitudeCost is the additional cost of a metre at 1,000 m. It grows with the cube of the elevation.
	altitudeCost float64
	// switchbackLengthM is the mean distance between hairpin bends. Zero disables switchbacks.
	switchbackLengthM float64
}

// The profiles of the island's ways.
var (
	Road       = Profile{maxGradient: 0.11, doubleCostSlope: 0.5, reuseFactor: 0.3, altitudeCost: 1.5, switchbackLengthM: 380}
	Track      = Profile{maxGradient: 0.14, doubleCostSlope: 0.55, reuseFactor: 0.4, switchbackLengthM: 320}
	Street     = Profile{maxGradient: 0.15, doubleCostSlope: 0.5, reuseFactor: 1.2}
	Footpath   = Profile{maxGradient: 0.22, doubleCostSlope: 0.8, reuseFactor: 2, switchbackLengthM: 110}
	Trail      = Profile{maxGradient: 0.26, doubleCostSlope: 0.8, reuseFactor: 0.65, altitudeCost: 0.04, switchbackLengthM: 130}
	ViaFerrata = Profile{maxGradient: 2, doubleCostSlope: 3, reuseFactor: 5}
	SkiTour    = Profile{maxGradient: 0.45, doubleCostSlope: 0.55, reuseFactor: 1.3}
	Piste      = Profile{maxGradient: 0.5, doubleCostSlope: 0.8, reuseFactor: 0.85, ascentCost: 40}
)
