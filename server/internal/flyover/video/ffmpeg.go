package video

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
)

// ErrFFmpegMissing reports that the worker cannot encode videos.
var ErrFFmpegMissing = errors.New("ffmpeg is not installed: it is not in the worker's PATH")

// CheckFFmpeg returns ErrFFmpegMissing unless ffmpeg can be run.
func CheckFFmpeg() error {
	if _, err := exec.LookPath("ffmpeg"); err != nil {
		return ErrFFmpegMissing
	}
	return nil
}

// EncodeVideo returns the video as H.264 in MP4. The encoder writes to memory, so a process that is
// killed while it renders leaves no file, and its ffmpeg ends with the broken pipe.
func (r *Renderer) EncodeVideo(ctx context.Context, frameRate int, reportProgress ProgressFunc) ([]byte, error) {
	// A flyover is one continuous shot of even detail. With a constant quantizer and no search for
	// cuts and fades, the encoder needs no lookahead, which would take a quarter of its time.
	// Whole-pixel motion saves another fifth, for 13% more bytes.
	arguments := strings.Fields(fmt.Sprintf(`
		-f rawvideo -pixel_format yuv420p -video_size %dx%d -framerate %d -i pipe:0
		-c:v libx264 -preset superfast -qp 22 -threads %d
		-subq 0 -b_strategy 0 -weightp 0 -sc_threshold 0 -x264-params sync-lookahead=0
		-color_range tv -colorspace bt709 -color_primaries bt709 -color_trc bt709
		-f nut pipe:1`, frameWidth, frameHeight, frameRate, getWorkerCount()))
	stream, err := runFFmpeg(ctx, arguments, func(input io.Writer) error {
		return r.writeFrames(ctx, input, frameRate, reportProgress)
	})
	if err != nil {
		return nil, err
	}
	return convertToMP4(ctx, stream)
}

// convertToMP4 needs a file, because ffmpeg moves the index to the front by rewriting its output.
func convertToMP4(ctx context.Context, stream []byte) ([]byte, error) {
	directory, err := os.MkdirTemp("", "toposcope-flyover-")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(directory)
	path := filepath.Join(directory, "video.mp4")
	arguments := []string{"-f", "nut", "-i", "pipe:0", "-c", "copy", "-movflags", "+faststart", path}
	_, err = runFFmpeg(ctx, arguments, func(input io.Writer) error {
		_, err := input.Write(stream)
		return err
	})
	if err != nil {
		return nil, err
	}
	return os.ReadFile(path)
}

// runFFmpeg returns the standard output.
func runFFmpeg(ctx context.Context, arguments []string, writeInput func(io.Writer) error) ([]byte, error) {
	var output, diagnostics bytes.Buffer
	command := exec.CommandContext(ctx, "ffmpeg", append([]string{"-loglevel", "error"}, arguments...)...)
	command.Stdout, command.Stderr = &output, &diagnostics
	input, err := command.StdinPipe()
	if err != nil {
		return nil, fmt.Errorf("open the input of ffmpeg: %w", err)
	}
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start ffmpeg: %w", err)
	}
	inputErr := errors.Join(writeInput(input), input.Close())
	if err := command.Wait(); err != nil {
		return nil, errors.Join(fmt.Errorf("ffmpeg: %w: %s", err, bytes.TrimSpace(diagnostics.Bytes())), inputErr)
	}
	return output.Bytes(), inputErr
}
