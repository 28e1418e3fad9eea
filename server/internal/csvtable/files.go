package csvtable

import (
	"fmt"
	"os"
	"time"
)

// ScanFiles calls readRow for every row of the files at paths, with the file's modification time.
// It stops at the first error and prefixes it with the path and row number.
func ScanFiles(paths []string, schema Schema, readRow func(row Row, modifiedAt time.Time) error) error {
	for _, path := range paths {
		if err := scanFile(path, schema, readRow); err != nil {
			return fmt.Errorf("%s: %w", path, err)
		}
	}
	return nil
}

func scanFile(path string, schema Schema, readRow func(row Row, modifiedAt time.Time) error) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return err
	}
	rows, err := ReadRows(file, schema)
	if err != nil {
		return err
	}
	for _, row := range rows {
		if err := readRow(row, info.ModTime()); err != nil {
			return fmt.Errorf("row %d: %w", row.Number, err)
		}
	}
	return nil
}
