package main

import (
	"bufio"
	"fmt"
	"io"
	"iter"
	"math"
	"math/rand/v2"

	"github.com/paulmach/orb"
)

const (
	meanMassifSummitCount = 40
	massifSpreadDeg       = 0.1
	alternateNameShare    = 0.15
)

type summit struct {
	name string
	// alternateName can be empty.
	alternateName string
	point         orb.Point
	elevationM    int
	countryCode   string
}

// massif is a cluster of summits that are highest at its centre.
type massif struct {
	centre     orb.Point
	elevationM float64
}

// generateSummits yields summitCount summits, range by range, as GeoNames lists them by country.
func generateSummits(summitCount int, seed uint64) iter.Seq[summit] {
	return func(yield func(summit) bool) {
		random := rand.New(rand.NewPCG(seed, 0))
		var index, cumulativePercentage int
		for _, mountains := range mountainRanges {
			cumulativePercentage += mountains.percentage
			cluster := mountains.generateMassif(random)
			for ; index < summitCount*cumulativePercentage/100; index++ {
				if random.IntN(meanMassifSummitCount) == 0 {
					cluster = mountains.generateMassif(random)
				}
				if !yield(mountains.generateSummit(random, cluster)) {
					return
				}
			}
		}
	}
}

func (r mountainRange) generateMassif(random *rand.Rand) massif {
	fraction := random.Float64()
	onAxis := orb.Point{r.start[0] + fraction*(r.end[0]-r.start[0]), r.start[1] + fraction*(r.end[1]-r.start[1])}
	centre, elevationFactor := scatterPoint(random, onAxis, r.spreadDeg)
	return massif{centre: centre, elevationM: r.maxElevationM * elevationFactor * (0.3 + 0.7*random.Float64())}
}

func (r mountainRange) generateSummit(random *rand.Rand, cluster massif) summit {
	point, elevationFactor := scatterPoint(random, cluster.centre, massifSpreadDeg)
	result := summit{
		name:        r.language.generateName(random),
		point:       point,
		elevationM:  1 + int(cluster.elevationM*elevationFactor*(0.75+0.25*random.Float64())),
		countryCode: r.countryCode,
	}
	if random.Float64() < alternateNameShare {
		result.alternateName = r.language.generateName(random)
	}
	return result
}

// scatterPoint returns a normally distributed point, and a factor that falls from 1 with its distance.
func scatterPoint(random *rand.Rand, centre orb.Point, spreadDeg float64) (point orb.Point, elevationFactor float64) {
	east, north := random.NormFloat64(), random.NormFloat64()
	lat := max(-89, min(89, centre.Lat()+north*spreadDeg))
	lon := math.Remainder(centre.Lon()+east*spreadDeg/math.Cos(lat*math.Pi/180), 360)
	return orb.Point{lon, lat}, math.Exp(-(east*east + north*north) / 6)
}

// writeDump writes the 19 columns of GeoNames. As there, every record has a terrain elevation, and
// a minority a surveyed one.
func writeDump(output io.Writer, summits iter.Seq[summit]) error {
	writer := bufio.NewWriter(output)
	geonameID := 1_000_000
	for record := range summits {
		geonameID++
		surveyedElevationM := 0
		if geonameID%4 == 0 {
			surveyedElevationM = record.elevationM
		}
		fmt.Fprintf(writer, "%d\t%s\t\t%s\t%.5f\t%.5f\tT\tMT\t%s\t\t\t\t\t\t0\t%d\t%d\t\t2026-01-01\n",
			geonameID, record.name, record.alternateName, record.point.Lat(), record.point.Lon(), record.countryCode,
			surveyedElevationM, record.elevationM)
	}
	return writer.Flush()
}
