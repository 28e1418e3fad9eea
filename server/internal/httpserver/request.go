package httpserver

import (
	"bytes"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"toposcope/server/internal/apierror"
)

const maxBodyBytes = 2 << 20

// limitBody reads the body before the validator does, which would report any size error as 400.
func limitBody(c *gin.Context) {
	if c.Request.ContentLength == 0 {
		return
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		AbortWithError(c, apierror.New(http.StatusRequestEntityTooLarge, "body_too_large",
			"request body exceeds %d bytes", maxBodyBytes))
		return
	}
	if err != nil {
		AbortWithError(c, apierror.NewInvalidRequest("request body is incomplete"))
		return
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
}

// logRequest logs the route pattern, because paths and queries reveal where a user is.
func logRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	attributes := []any{
		"method", c.Request.Method, "route", c.FullPath(), "status", c.Writer.Status(),
		"durationMs", time.Since(startedAt).Milliseconds(),
	}
	switch {
	case len(c.Errors) == 0:
		slog.Info("request", attributes...)
	case c.Request.Context().Err() != nil:
		slog.Info("request cancelled", attributes...)
	default:
		slog.Error("request failed", append(attributes, "error", c.Errors.Last().Err)...)
	}
}
