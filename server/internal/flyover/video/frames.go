package video

import (
	"context"
	"fmt"
	"image"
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
	queues := make([]chan *image.YCbCr, getWorkerCount())
	for worker := range queues {
		queues[worker] = make(chan *image.YCbCr)
		group.Go(func() error {
			buffers := newFrameBuffers()
			// The writer is done with one frame by the time it accepts the other.
			frame, spare := newFrame(), newFrame()
			for index := worker; index < frameCount; index += len(queues) {
				r.renderFrame(frame, buffers, float64(index)/float64(frameCount-1))
				select {
				case queues[worker] <- frame:
					frame, spare = spare, frame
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
func collectFrames(ctx context.Context, output io.Writer, queues []chan *image.YCbCr, frameCount int, reportProgress ProgressFunc) error {
	for index := range frameCount {
		select {
		case frame := <-queues[index%len(queues)]:
			for _, plane := range [][]byte{frame.Y, frame.Cb, frame.Cr} {
				if _, err := output.Write(plane); err != nil {
					return fmt.Errorf("write frame %d: %w", index, err)
				}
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
