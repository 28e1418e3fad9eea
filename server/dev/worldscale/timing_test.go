package main

import (
	"slices"
	"time"
)

func measureP95Ms[Input any](inputs []Input, run func(Input)) float64 {
	durations := make([]time.Duration, len(inputs))
	for index, input := range inputs {
		startedAt := time.Now()
		run(input)
		durations[index] = time.Since(startedAt)
	}
	slices.Sort(durations)
	return 1000 * durations[(len(durations)*95-1)/100].Seconds()
}
