package httpserver

import (
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"toposcope/server/internal/openapi"
)

// NewInternalRouter returns a router for requests that the server makes to itself. It neither
// validates nor authenticates them, so it must not be attached to a listener.
func NewInternalRouter(handlers openapi.StrictServerInterface) http.Handler {
	router := gin.New()
	router.ContextWithFallback = true
	router.Use(gin.CustomRecoveryWithWriter(nil, abortWithPanic), logInternalFailure, newResponseEncoder())
	openapi.RegisterHandlers(router, newStrictHandler(handlers))
	return router
}

func logInternalFailure(c *gin.Context) {
	c.Next()
	if len(c.Errors) > 0 && c.Request.Context().Err() == nil {
		slog.Error("internal request failed", "route", c.FullPath(), "error", c.Errors.Last().Err)
	}
}
