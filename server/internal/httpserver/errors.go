package httpserver

import (
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgconn"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/openapi"
)

// PostgreSQL's SQLSTATE for a text parameter with a NUL character or invalid UTF-8.
const characterNotInRepertoire = "22021"

const outageRetryAfterS = "5"

// AbortWithError ends the request with {code, message}. An error that is not an apierror.Error is
// logged and answered without its text: with status 503 for an outage, and otherwise with 500.
func AbortWithError(c *gin.Context, err error) {
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok && databaseError.Code == characterNotInRepertoire {
		err = apierror.NewInvalidRequest("text must be UTF-8 without NUL characters")
	}
	if _, isForClient := errors.AsType[*apierror.Error](err); !isForClient && isOutage(err) {
		_ = c.Error(err)
		c.Header("Retry-After", outageRetryAfterS)
		err = apierror.NewUnavailable("a service that the server needs is unavailable: retry in %s s", outageRetryAfterS)
	}
	response, ok := errors.AsType[*apierror.Error](err)
	if !ok {
		_ = c.Error(err)
		response = &apierror.Error{Status: http.StatusInternalServerError, Code: "internal", Message: "internal server error"}
	}
	c.Abort()
	if c.Writer.Written() {
		return
	}
	if response.RetryAfterS > 0 {
		c.Header("Retry-After", strconv.Itoa(response.RetryAfterS))
	}
	// A response that fails while its body is read has already set its headers.
	c.Header("Cache-Control", "no-store")
	c.Writer.Header().Del("Content-Type")
	c.Writer.Header().Del("Content-Length")
	c.JSON(response.Status, openapi.ErrorBody{Code: response.Code, Message: response.Message})
}

func abortWithInvalidRequest(c *gin.Context, err error) {
	AbortWithError(c, apierror.NewInvalidRequest("%v", err))
}

func abortWithPanic(c *gin.Context, recovered any) {
	AbortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
