package osm

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"iter"
	"os"
	"os/exec"
	"strings"
)

const outputBufferBytes = 1 << 16

// osmiumMemoryLimits bounds the decoded blocks that osmium holds. It is faster than its consumer, so
// its queues are always full.
var osmiumMemoryLimits = []string{
	"OSMIUM_POOL_THREADS=1",
	"OSMIUM_MAX_INPUT_QUEUE_SIZE=2",
	"OSMIUM_MAX_OSMDATA_QUEUE_SIZE=2",
	"OSMIUM_MAX_OUTPUT_QUEUE_SIZE=2",
	"OSMIUM_MAX_WORK_QUEUE_SIZE=2",
}

// runOsmium yields the lines of osmium's standard output. It yields an error last when osmium
// fails, which can happen after any number of valid lines.
func runOsmium(ctx context.Context, arguments ...string) iter.Seq2[string, error] {
	return func(yield func(string, error) bool) {
		ctx, cancel := context.WithCancel(ctx)
		defer cancel()

		var stderr strings.Builder
		command := exec.CommandContext(ctx, "osmium", arguments...)
		command.Env = append(os.Environ(), osmiumMemoryLimits...)
		command.Stderr = &stderr
		stdout, err := startCommand(command)
		if err != nil {
			yield("", err)
			return
		}
		for line := range readLines(stdout) {
			if !yield(line, nil) {
				cancel()
				_ = command.Wait() // The consumer stopped early, so the exit status is "killed".
				return
			}
		}
		if err := command.Wait(); err != nil {
			yield("", fmt.Errorf("osmium %s: %s (%w)", arguments[0], strings.TrimSpace(stderr.String()), err))
		}
	}
}

func startCommand(command *exec.Cmd) (io.Reader, error) {
	stdout, err := command.StdoutPipe()
	if err != nil {
		return nil, fmt.Errorf("open osmium's output: %w", err)
	}
	err = command.Start()
	if errors.Is(err, exec.ErrNotFound) {
		return nil, errors.New("osmium is not on PATH: install osmium-tool")
	}
	if err != nil {
		return nil, fmt.Errorf("start osmium: %w", err)
	}
	return stdout, nil
}

// readLines yields the complete, non-empty lines, of any length, without the newline.
func readLines(pipe io.Reader) iter.Seq[string] {
	return func(yield func(string) bool) {
		reader := bufio.NewReaderSize(pipe, outputBufferBytes)
		for {
			line, err := reader.ReadString('\n')
			if err != nil {
				return
			}
			if line != "\n" && !yield(strings.TrimSuffix(line, "\n")) {
				return
			}
		}
	}
}
