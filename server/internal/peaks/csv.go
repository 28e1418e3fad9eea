package peaks

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"toposcope/server/internal/csvtable"
)

// ResolveRow returns the ID of the summit that the column "id" of row names. It fails when a
// required column of schema is empty.
func (s *Store) ResolveRow(ctx context.Context, schema csvtable.Schema, row csvtable.Row) (string, error) {
	for _, column := range schema.Required {
		if row.Cells[column] == "" {
			return "", fmt.Errorf("column %s is empty", column)
		}
	}
	peak, err := s.GetPeak(ctx, strings.ToLower(row.Cells["id"]))
	if errors.Is(err, ErrNotFound) {
		return "", fmt.Errorf("no summit has the id %q", row.Cells["id"])
	}
	return peak.ID, err
}

// ParseSourceURL validates the address of a credit, which the app opens. Empty text gives nil.
func ParseSourceURL(text string) (*string, error) {
	if text == "" {
		return nil, nil
	}
	address, err := url.Parse(text)
	if err != nil || (address.Scheme != "http" && address.Scheme != "https") || address.Host == "" {
		return nil, fmt.Errorf("url %q is not an http or https address", text)
	}
	return new(address.String()), nil
}
