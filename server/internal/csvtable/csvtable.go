// Package csvtable reads CSV files as spreadsheet applications save them.
package csvtable

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	// MaxSizeBytes limits the decoded text of a file.
	MaxSizeBytes = 10 << 20

	maxTitleRowCount = 20
	delimiters       = ",;\t|"
)

var (
	nonAlphanumericPattern = regexp.MustCompile(`[^\pL\pN]`)
	paragraphBreakPattern  = regexp.MustCompile(`\n\s*\n`)
	// Excel's "CSV (Macintosh)" ends lines with CR, which encoding/csv does not recognize.
	lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

var errInvalidEncoding = errors.New(`file is not UTF-8 text: save it as "CSV UTF-8"`)

// Schema names the columns to read. Headers match whatever their letter case and punctuation.
// Other columns are ignored.
type Schema struct {
	Required []string
	Optional []string
}

// Row is a non-empty row below the header.
type Row struct {
	// Number is the 1-based line of the file on which the row starts.
	Number int
	// Cells maps the schema's column names to text with normalized white space.
	Cells map[string]string
	// FilePath and FileModifiedAt are set by ScanFiles.
	FilePath       string
	FileModifiedAt time.Time
}

// ReadRows returns the rows below the first row that has every required column.
func ReadRows(source io.Reader, schema Schema) ([]Row, error) {
	decoded := transform.NewReader(source, unicode.BOMOverride(encoding.UTF8Validator))
	text, err := io.ReadAll(io.LimitReader(decoded, MaxSizeBytes+1))
	if errors.Is(err, encoding.ErrInvalidUTF8) {
		return nil, errInvalidEncoding
	}
	if err != nil {
		return nil, fmt.Errorf("read CSV: %w", err)
	}
	if len(text) > MaxSizeBytes {
		return nil, fmt.Errorf("file exceeds the limit of %d MiB", MaxSizeBytes>>20)
	}
	// The decoder does not validate the text after a UTF-8 byte order mark.
	if !utf8.Valid(text) || slices.Contains(text, 0) {
		return nil, errInvalidEncoding
	}
	lines := lineEndingReplacer.Replace(string(text))
	for _, delimiter := range delimiters {
		reader := csv.NewReader(strings.NewReader(lines))
		reader.Comma = delimiter
		reader.FieldsPerRecord = -1
		reader.TrimLeadingSpace = delimiter != '\t'
		if header := findHeader(reader, schema.Required); header != nil {
			return readBody(reader, header, schema)
		}
	}
	return nil, fmt.Errorf("no header row has the columns %s", strings.Join(schema.Required, ", "))
}

func normalizeNames(names []string) []string {
	normalized := make([]string, len(names))
	for index, name := range names {
		normalized[index] = nonAlphanumericPattern.ReplaceAllString(strings.ToLower(name), "")
	}
	return normalized
}

// findHeader advances reader past the header row and returns its normalized names, or nil.
func findHeader(reader *csv.Reader, requiredColumns []string) []string {
	for range maxTitleRowCount + 1 {
		record, err := reader.Read()
		if err != nil {
			continue // A title row need not be valid CSV.
		}
		header := normalizeNames(record)
		isMissing := func(name string) bool { return !slices.Contains(header, name) }
		if !slices.ContainsFunc(normalizeNames(requiredColumns), isMissing) {
			return header
		}
	}
	return nil
}

func readBody(reader *csv.Reader, header []string, schema Schema) ([]Row, error) {
	columnsByIndex, err := mapColumns(header, slices.Concat(schema.Required, schema.Optional))
	if err != nil {
		return nil, err
	}
	var rows []Row
	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, fmt.Errorf("invalid CSV: %w", err)
		}
		number, _ := reader.FieldPos(0)
		if len(record) > len(header) && !isBlank(record[len(header):]) {
			return nil, fmt.Errorf("row %d: %d cells exceed the header's %d; quote cells that contain %q",
				number, len(record), len(header), reader.Comma)
		}
		if !isBlank(record) {
			rows = append(rows, Row{Number: number, Cells: selectCells(record, columnsByIndex)})
		}
	}
	if len(rows) == 0 {
		return nil, errors.New("file has no rows below the header")
	}
	return rows, nil
}

func mapColumns(header, columns []string) (map[int]string, error) {
	columnsByIndex := map[int]string{}
	for columnIndex, name := range normalizeNames(columns) {
		index := slices.Index(header, name)
		if index < 0 {
			continue
		}
		if slices.Contains(header[index+1:], name) {
			return nil, fmt.Errorf("header has the column %s twice", columns[columnIndex])
		}
		columnsByIndex[index] = columns[columnIndex]
	}
	return columnsByIndex, nil
}

func selectCells(record []string, columnsByIndex map[int]string) map[string]string {
	cells := map[string]string{}
	for index, text := range record {
		if column, ok := columnsByIndex[index]; ok {
			cells[column] = normalizeWhiteSpace(text)
		}
	}
	return cells
}

// normalizeWhiteSpace keeps the empty line between two paragraphs.
func normalizeWhiteSpace(text string) string {
	paragraphs := paragraphBreakPattern.Split(strings.TrimSpace(text), -1)
	for index, paragraph := range paragraphs {
		paragraphs[index] = strings.Join(strings.Fields(paragraph), " ")
	}
	return strings.Join(paragraphs, "\n\n")
}

func isBlank(cells []string) bool {
	return strings.TrimSpace(strings.Join(cells, "")) == ""
}
