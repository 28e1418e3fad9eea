// Package httpserver serves the OpenAPI operations with the behaviour that all of them share.
package httpserver

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	ginmiddleware "github.com/oapi-codegen/gin-middleware"

	"toposcope/server/api"
	"toposcope/server/internal/apierror"
	"toposcope/server/internal/openapi"
)

// Options configures the router.
type Options struct {
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header counts.
	TrustedProxies []string
	// Middleware runs on every request, before validation.
	Middleware []gin.HandlerFunc
	// Authenticate runs before each operation that has a security requirement. Its error is the response.
	Authenticate func(*gin.Context) error
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns a router that validates requests against openapi.yaml and passes them to handlers.
func NewRouter(handlers openapi.StrictServerInterface, options Options) (*gin.Engine, error) {
	validateRequest, err := newRequestValidator(options.Authenticate)
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.ContextWithFallback = true
	router.HandleMethodNotAllowed = true
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("read TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequest, measureRequest, gin.CustomRecoveryWithWriter(nil, abortWithPanic))
	router.Use(options.Middleware...)
	router.NoRoute(func(c *gin.Context) {
		AbortWithError(c, apierror.NewNotFound("no operation has this path"))
	})
	router.NoMethod(func(c *gin.Context) {
		AbortWithError(c, apierror.New(http.StatusMethodNotAllowed, "method_not_allowed", "this path does not accept the method"))
	})

	operations := router.Group("", limitBody, validateRequest, newResponseEncoder())
	openapi.RegisterHandlersWithOptions(operations, newStrictHandler(handlers), openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithInvalidRequest(c, err) },
	})
	return router, nil
}

func newStrictHandler(handlers openapi.StrictServerInterface) openapi.ServerInterface {
	return openapi.NewStrictHandlerWithOptions(handlers, []openapi.StrictMiddlewareFunc{copyContext}, openapi.StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortWithInvalidRequest,
		HandlerErrorFunc:         AbortWithError,
		ResponseErrorHandlerFunc: AbortWithError,
	})
}

// copyContext gives a handler its own context. Gin reuses the original for a later request, while
// goroutines of database/sql and net/http can still read it.
func copyContext(handle openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return handle(c.Copy(), request) }
}

func newRequestValidator(authenticate func(*gin.Context) error) (gin.HandlerFunc, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	return ginmiddleware.OapiRequestValidatorWithOptions(document, &ginmiddleware.Options{
		Options: openapi3filter.Options{
			AuthenticationFunc: func(ctx context.Context, _ *openapi3filter.AuthenticationInput) error {
				c := ginmiddleware.GetGinContext(ctx)
				err := authenticate(c)
				// ErrorHandler receives only the text, so the response is sent here.
				if err != nil {
					AbortWithError(c, err)
				}
				return err
			},
		},
		ErrorHandler: func(c *gin.Context, message string, _ int) {
			message = strings.TrimPrefix(message, "error in openapi3filter.RequestError: ")
			AbortWithError(c, apierror.NewInvalidRequest("%s", message))
		},
	}), nil
}
