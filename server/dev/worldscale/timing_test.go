package main

import (
	"slices"
	"time"
)

func measureP95Ms[Input any](inputs []Input, run func(Input)) float64 {
	durations := make([]time.Duration, len(inputs))
	for index, input := range inputs {
		durations[index] = measureDuration(func() { run(input) })
	}
	return getP95Ms(durations)
}

func measureDuration(run func()) time.Duration {
	startedAt := time.Now()
	run()
	return time.Since(startedAt)
}

func getP95Ms(durations []time.Duration) float64 {
	slices.Sort(durations)
	return 1000 * durations[(len(durations)*95-1)/100].Seconds()
}
