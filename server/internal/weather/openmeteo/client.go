// Package openmeteo implements weather.Source for an Open-Meteo-compatible server.
package openmeteo

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/url"
	"strings"
)

const (
	forecastPath         = "/v1/forecast"
	maxResponseSizeBytes = 8 << 20
)

// Client requests one server.
type Client struct {
	endpoint url.URL
}

// NewClient returns a client for the server at address. The query of address, such as models or
// apikey, is added to every request.
func NewClient(address string) (*Client, error) {
	endpoint, err := url.Parse(address)
	if err != nil || endpoint.Host == "" || (endpoint.Scheme != "http" && endpoint.Scheme != "https") {
		return nil, errors.New("FORECAST_URL must be an http or https URL")
	}
	endpoint.Path = strings.TrimSuffix(strings.TrimSuffix(endpoint.Path, "/"), forecastPath) + forecastPath
	return &Client{endpoint: *endpoint}, nil
}

func (c *Client) fetchJSON(ctx context.Context, parameters url.Values, result any) error {
	endpoint, query := c.endpoint, c.endpoint.Query()
	maps.Copy(query, parameters)
	endpoint.RawQuery = query.Encode()
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, endpoint.String(), nil)
	if err != nil {
		return err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		// The wrapping *url.Error prints the query, which can hold an API key.
		return fmt.Errorf("request %s: %w", endpoint.Host, errors.Unwrap(err))
	}
	defer response.Body.Close()

	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseSizeBytes))
	if err != nil {
		return fmt.Errorf("read response of %s: %w", endpoint.Host, err)
	}
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("%s returned status %d: %.200s", endpoint.Host, response.StatusCode, body)
	}
	if err := json.Unmarshal(body, result); err != nil {
		return fmt.Errorf("decode response of %s: %w", endpoint.Host, err)
	}
	return nil
}
