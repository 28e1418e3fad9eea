// Package apierror defines the errors that handlers return to clients. The router answers any other
// error with status 500 or 503 and does not send its text.
package apierror

import (
	"fmt"
	"math"
	"net/http"
	"time"
)

// Error is sent as {code, message} with the HTTP status.
type Error struct {
	Status  int
	Code    string
	Message string
	// RetryAfterS is the value of the Retry-After header, or 0 for none.
	RetryAfterS int
}

func (e *Error) Error() string {
	return e.Message
}

// New returns an error with a formatted message. code is in snake case.
func New(status int, code, format string, values ...any) error {
	return &Error{Status: status, Code: code, Message: fmt.Sprintf(format, values...)}
}

// NewInvalidRequest returns an error with status 400.
func NewInvalidRequest(format string, values ...any) error {
	return New(http.StatusBadRequest, "invalid_request", format, values...)
}

// NewNotFound returns an error with status 404.
func NewNotFound(format string, values ...any) error {
	return New(http.StatusNotFound, "not_found", format, values...)
}

// NewRateLimited returns an error with status 429.
func NewRateLimited(retryAfter time.Duration) error {
	retryAfterS := int(math.Ceil(retryAfter.Seconds()))
	message := fmt.Sprintf("too many requests: retry in %d s", retryAfterS)
	return &Error{Status: http.StatusTooManyRequests, Code: "rate_limited", Message: message, RetryAfterS: retryAfterS}
}

// NewUnavailable returns an error with status 503.
func NewUnavailable(format string, values ...any) error {
	return New(http.StatusServiceUnavailable, "unavailable", format, values...)
}
