package sourcefile

import (
	"errors"
	"os"
	"path/filepath"
)

// ResolvePath refuses a missing or empty file, with an error that omits path. The result is
// absolute, so that a program cannot take it for an option or a URL.
func ResolvePath(path string) (string, error) {
	info, err := os.Stat(path)
	if err != nil {
		return "", errors.Unwrap(err)
	}
	if info.Mode().IsRegular() && info.Size() == 0 {
		return "", errors.New("file is empty")
	}
	return filepath.Abs(path)
}
