// Package progress reports the progress of a long task: a bar on a terminal, sparse lines elsewhere.
package progress

import (
	"fmt"
	"io"
	"os"
	"sync"
	"time"

	"github.com/schollz/progressbar/v3"
	"golang.org/x/term"
)

// UnknownTotal is the total of a task whose size is not known in advance.
const UnknownTotal = -1

const (
	barInterval  = 100 * time.Millisecond
	lineInterval = 10 * time.Second
)

// Task is a running task. It is safe for concurrent use, and ignores errors of its output.
type Task interface {
	// Add reports that count more units are complete.
	Add(count int)
	// Finish reports that the task succeeded.
	Finish()
}

// Start reports the start of a task of total units to output.
func Start(output io.Writer, description string, total int) Task {
	if file, ok := output.(*os.File); ok && term.IsTerminal(int(file.Fd())) {
		return barTask{progressbar.NewOptions(total,
			progressbar.OptionSetWriter(output),
			progressbar.OptionSetDescription(description),
			progressbar.OptionShowCount(),
			progressbar.OptionThrottle(barInterval),
			progressbar.OptionSetRenderBlankState(true),
			progressbar.OptionOnCompletion(func() { fmt.Fprintln(output) }),
		)}
	}
	fmt.Fprintf(output, "%s…\n", description)
	return &lineTask{output: output, description: description, total: total, printedAt: time.Now()}
}

type barTask struct {
	bar *progressbar.ProgressBar
}

func (t barTask) Add(count int) { _ = t.bar.Add(count) }
func (t barTask) Finish()       { _ = t.bar.Finish() }

type lineTask struct {
	output      io.Writer
	description string
	total       int

	mutex          sync.Mutex
	completedCount int
	printedAt      time.Time
}

func (t *lineTask) Add(count int) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.completedCount += count
	if time.Since(t.printedAt) < lineInterval {
		return
	}
	t.printedAt = time.Now()
	if t.total <= 0 {
		fmt.Fprintf(t.output, "%s: %d\n", t.description, t.completedCount)
		return
	}
	fmt.Fprintf(t.output, "%s: %d%%\n", t.description, 100*t.completedCount/t.total)
}

func (t *lineTask) Finish() {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	fmt.Fprintf(t.output, "%s: done\n", t.description)
}
