package progress_test

import (
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/progress"
)

func TestStartPrintsSparseLinesWhenOutputIsNoTerminal(t *testing.T) {
	// The clock inside synctest is simulated.
	synctest.Test(t, func(t *testing.T) {
		var output strings.Builder

		task := progress.Start(&output, "Reading", 25)
		for range 25 {
			time.Sleep(time.Second)
			task.Add(1)
		}
		task.Finish()

		assert.Equal(t, "Reading…\nReading: 40%\nReading: 80%\nReading: done\n", output.String())
	})
}
