// Package storeapi holds what the clients of Apple's and Google's APIs share.
package storeapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"golang.org/x/oauth2"

	"toposcope/server/internal/entitlement"
)

// RequestTimeout bounds each request to a store.
const RequestTimeout = 8 * time.Second

const maxResponseBytes = 1 << 20

// Client sends requests with a bearer token.
type Client struct {
	http *http.Client
}

// NewClient returns a client that takes its bearer tokens from tokens.
func NewClient(tokens oauth2.TokenSource) Client {
	return Client{http: &http.Client{Timeout: RequestTimeout, Transport: &oauth2.Transport{Source: tokens}}}
}

// SendRequest decodes the JSON response into result, unless that is nil. Its errors omit
// requestURL, which can contain a purchase token.
func (c Client) SendRequest(ctx context.Context, method string, requestURL *url.URL, result any) error {
	request := &http.Request{Method: method, URL: requestURL, Header: http.Header{}}
	response, err := c.http.Do(request.WithContext(ctx))
	if err != nil {
		return fmt.Errorf("request to %s: %w", requestURL.Host, errors.Unwrap(err))
	}
	defer response.Body.Close()

	switch response.StatusCode {
	case http.StatusOK, http.StatusNoContent:
	case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
		return entitlement.ErrUnknownPurchase
	default:
		return fmt.Errorf("%s answered with status %d", requestURL.Host, response.StatusCode)
	}
	if result == nil {
		return nil
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(result); err != nil {
		return fmt.Errorf("decode response of %s: %w", requestURL.Host, err)
	}
	return nil
}

// RequireSettings returns an error that names every setting whose value is empty.
func RequireSettings(valuesByName map[string]string) error {
	var missingNames []string
	for name, value := range valuesByName {
		if value == "" {
			missingNames = append(missingNames, name)
		}
	}
	if len(missingNames) == 0 {
		return nil
	}
	slices.Sort(missingNames)
	return fmt.Errorf("a store is partly configured: set %s", strings.Join(missingNames, ", "))
}

// ParseBaseURL parses the value of the setting with the given name.
func ParseBaseURL(name, value string) (*url.URL, error) {
	baseURL, err := url.Parse(value)
	if err != nil || baseURL.Host == "" {
		return nil, fmt.Errorf("%s is %q, expected an address such as https://host", name, value)
	}
	// JoinPath keeps an empty path relative, which is not a valid request target.
	if baseURL.Path == "" {
		baseURL.Path = "/"
	}
	return baseURL, nil
}
