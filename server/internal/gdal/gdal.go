// Package gdal runs GDAL's command-line programs.
package gdal

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"os"
	"os/exec"
	"regexp"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
)

var errorLinePattern = regexp.MustCompile(`(?m)^ERROR \d+: (.+)$`)

// Run runs a GDAL program and returns its standard output. GDAL reports some read errors with
// exit status 0, so an error line on standard error is a failure too.
func Run(ctx context.Context, program string, arguments ...string) ([]byte, error) {
	var diagnostics bytes.Buffer
	command := newCommand(ctx, program, arguments...)
	command.Stderr = &diagnostics
	output, err := command.Output()
	if match := errorLinePattern.FindSubmatch(diagnostics.Bytes()); match != nil {
		return nil, fmt.Errorf("%s: %s", program, match[1])
	}
	return output, describeRunError(program, err)
}

// ReadInfo decodes the output of `gdalinfo -json` for the raster at path.
func ReadInfo[Info any](ctx context.Context, path string, options ...string) (info Info, err error) {
	output, err := Run(ctx, "gdalinfo", append(options, "-json", path)...)
	if err != nil {
		return info, err
	}
	if err := json.Unmarshal(output, &info); err != nil {
		return info, fmt.Errorf("decode gdalinfo output: %w", err)
	}
	return info, nil
}

func newCommand(ctx context.Context, program string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, program, arguments...)
	// By default GDAL writes an index file beside a gzip file.
	command.Env = append(os.Environ(), "CPL_VSIL_GZIP_WRITE_PROPERTIES=NO")
	return command
}

func describeRunError(program string, err error) error {
	if errors.Is(err, exec.ErrNotFound) {
		return fmt.Errorf("GDAL is not installed: %s is not in PATH", program)
	}
	if err != nil {
		return fmt.Errorf("%s: %w", program, err)
	}
	return nil
}

// ConvertCellsToLonLat converts positions in the cell grid of the raster at path.
func ConvertCellsToLonLat(ctx context.Context, path string, positions []orb.Point) ([]orb.Point, error) {
	return transformPoints(ctx, positions, path)
}

// ConvertLonLatToCells is the inverse of ConvertCellsToLonLat.
func ConvertLonLatToCells(ctx context.Context, path string, points []orb.Point) ([]orb.Point, error) {
	return transformPoints(ctx, points, "-i", path)
}

// transformPoints returns NaN for a point outside the domain of the projection.
func transformPoints(ctx context.Context, points []orb.Point, arguments ...string) ([]orb.Point, error) {
	const program = "gdaltransform"
	var input bytes.Buffer
	for _, point := range points {
		fmt.Fprintln(&input, point.X(), point.Y())
	}
	command := newCommand(ctx, program, append([]string{"-t_srs", "EPSG:4326", "-output_xy"}, arguments...)...)
	command.Stdin = &input
	output, err := command.Output()
	if err != nil {
		return nil, describeRunError(program, err)
	}

	var transformed []orb.Point
	for line := range strings.Lines(string(output)) {
		var point orb.Point
		if _, err := fmt.Sscan(line, &point[0], &point[1]); err != nil {
			point = orb.Point{math.NaN(), math.NaN()}
		}
		transformed = append(transformed, point)
	}
	if len(transformed) != len(points) {
		return nil, fmt.Errorf("%s returned %d points, expected %d", program, len(transformed), len(points))
	}
	return transformed, nil
}

// IsTransformed is false for a converted point that lay outside the domain of the projection.
func IsTransformed(point orb.Point) bool {
	return !math.IsNaN(point.X())
}

// FormatOption returns the arguments of an option with integer values.
func FormatOption(option string, values ...int) []string {
	arguments := []string{option}
	for _, value := range values {
		arguments = append(arguments, strconv.Itoa(value))
	}
	return arguments
}
