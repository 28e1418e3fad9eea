package csvtable

import (
	"fmt"
	"os"
)

// ScanFiles calls readRow for every row of the files at paths. It stops at the first error and
// prefixes it with the path and row number.
func ScanFiles(paths []string, schema Schema, readRow func(Row) error) error {
	for _, path := range paths {
		if err := scanFile(path, schema, readRow); err != nil {
			return fmt.Errorf("%s: %w", path, err)
		}
	}
	return nil
}

func scanFile(path string, schema Schema, readRow func(Row) error) error {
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
		row.FilePath, row.FileModifiedAt = path, info.ModTime()
		if err := readRow(row); err != nil {
			return fmt.Errorf("row %d: %w", row.Number, err)
		}
	}
	return nil
}
