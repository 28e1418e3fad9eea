package sourcefile

import (
	"bufio"
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// MaxRecordBytes limits a line or a document. The largest Wikipedia article has a few megabytes.
const MaxRecordBytes = 64 << 20

// DecodeText drops a byte-order mark and fails on invalid UTF-8.
func DecodeText(content io.Reader) io.Reader {
	return transform.NewReader(content, unicode.BOMOverride(encoding.UTF8Validator))
}

// ScanLines calls readLine for each line that is not blank, and prefixes an error with the line
// number. line is valid only during the call.
func ScanLines(ctx context.Context, content io.Reader, readLine func(line []byte) error) error {
	scanner := bufio.NewScanner(DecodeText(content))
	scanner.Buffer(nil, MaxRecordBytes)
	lineNumber := 1
	for ; ctx.Err() == nil && scanner.Scan(); lineNumber++ {
		if len(bytes.TrimSpace(scanner.Bytes())) == 0 {
			continue
		}
		if err := readLine(scanner.Bytes()); err != nil {
			// A read error truncates the last line, and is then the cause.
			return fmt.Errorf("line %d: %w", lineNumber, cmp.Or(scanner.Err(), err))
		}
	}
	if errors.Is(scanner.Err(), bufio.ErrTooLong) {
		return fmt.Errorf("line %d exceeds the limit of %d MiB", lineNumber, MaxRecordBytes>>20)
	}
	if err := scanner.Err(); err != nil {
		return fmt.Errorf("line %d: %w", lineNumber, err)
	}
	return ctx.Err()
}
