// Command worldscale writes a GeoNames dump of fictional summits to standard output. The same flags
// give the same dump.
package main

import (
	"flag"
	"fmt"
	"os"
)

const (
	worldSummitCount = 1_200_000
	defaultSeed      = 1
)

func main() {
	summitCount := flag.Int("count", worldSummitCount, "number of summits")
	seed := flag.Uint64("seed", defaultSeed, "seed of the random numbers")
	flag.Parse()
	if err := writeDump(os.Stdout, generateSummits(*summitCount, *seed)); err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}
