package video

import (
	"context"
	"fmt"
	"io"

	"golang.org/x/sync/errgroup"
)

// FrameRate is the number of frames a second in an exported video.
const FrameRate = 30

// ProgressFunc receives the share of the frames that are done. An error stops the rendering.
type ProgressFunc func(progress float64) error

// writeFrames renders frames in parallel and writes them to output in order, as yuv420p.
func (r *Renderer) writeFrames(ctx context.Context, output io.Writer, frameRate int, reportProgress ProgressFunc) error {
	frameCount := r.flight.DurationS * frameRate
	group, ctx := errgroup.WithContext(ctx)
	queues := make([]chan []byte, getWorkerCount())
	for worker := range queues {
		queues[worker] = make(chan []byte)
		group.Go(func() error {
			buffers := newFrameBuffers()
			// The writer is done with one array by the time it accepts the other.
			encoded, spare := make([]byte, buffers.frame.GetYUVSize()), make([]byte, buffers.frame.GetYUVSize())
			for index := worker; index < frameCount; index += len(queues) {
				r.renderFrame(buffers, float64(index)/float64(frameCount-1))
				buffers.frame.EncodeYUV(encoded)
				select {
				case queues[worker] <- encoded:
					encoded, spare = spare, encoded
				case <-ctx.Done():
					return ctx.Err()
				}
			}
			return nil
		})
	}
	group.Go(func() error { return collectFrames(ctx, output, queues, frameCount, reportProgress) })
	return group.Wait()
}

// collectFrames takes a frame from each queue in turn.
func collectFrames(ctx context.Context, output io.Writer, queues []chan []byte, frameCount int, reportProgress ProgressFunc) error {
	for index := range frameCount {
		select {
		case encoded := <-queues[index%len(queues)]:
			if _, err := output.Write(encoded); err != nil {
				return fmt.Errorf("write frame %d: %w", index, err)
			}
		case <-ctx.Done():
			return ctx.Err()
		}
		if err := reportProgress(float64(index+1) / float64(frameCount)); err != nil {
			return err
		}
	}
	return nil
}
