package gtfs

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"strings"

	"golang.org/x/text/encoding/unicode"
)

const maxTableSizeBytes = 8 << 30

// table describes how to read one file of a feed.
type table struct {
	name       string
	isOptional bool
	columns    []string // required
	readRecord func(record) error
}

// record is valid until the next record is read.
type record struct {
	indexesByColumn map[string]int
	fields          []string
}

// getField returns an empty string for a column that the table lacks.
func (r record) getField(column string) string {
	index, ok := r.indexesByColumn[column]
	if !ok {
		return ""
	}
	return strings.TrimSpace(r.fields[index])
}

// scanTable streams the records, because stop_times.txt of a national feed has gigabytes.
func scanTable(files fs.FS, source table) error {
	info, err := fs.Stat(files, source.name)
	if errors.Is(err, fs.ErrNotExist) && source.isOptional {
		return nil
	}
	if err != nil {
		return err
	}
	if info.Size() > maxTableSizeBytes {
		return fmt.Errorf("file exceeds the limit of %d GiB", maxTableSizeBytes>>30)
	}
	file, err := files.Open(source.name)
	if err != nil {
		return err
	}
	defer file.Close()

	reader := csv.NewReader(unicode.UTF8BOM.NewDecoder().Reader(file))
	reader.ReuseRecord = true
	if err := scanRecords(reader, source); !errors.Is(err, io.EOF) {
		return err
	}
	return nil
}

// scanRecords returns io.EOF after the last record.
func scanRecords(reader *csv.Reader, source table) error {
	header, err := reader.Read()
	if err != nil {
		return err
	}
	indexesByColumn := map[string]int{}
	for index, column := range header {
		indexesByColumn[strings.TrimSpace(column)] = index
	}
	for _, column := range source.columns {
		if _, ok := indexesByColumn[column]; !ok {
			return fmt.Errorf("column %s is missing", column)
		}
	}
	for {
		fields, err := reader.Read()
		if err != nil {
			return err
		}
		if err := source.readRecord(record{indexesByColumn, fields}); err != nil {
			lineNumber, _ := reader.FieldPos(0)
			return fmt.Errorf("row %d: %w", lineNumber, err)
		}
	}
}
