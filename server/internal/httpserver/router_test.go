package httpserver_test

import (
	"compress/gzip"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/httpserver"
	"toposcope/server/internal/openapi"
)

const tilePath = "/tiles/map/1/0/0"

var tileBody = strings.Repeat("tile", 1000)

type bodyFunc func(context.Context) (string, error)

// tileHandler implements only the operation at tilePath.
type tileHandler struct {
	openapi.StrictServerInterface
	getBody bodyFunc
}

func (h tileHandler) GetMapTile(ctx context.Context, _ openapi.GetMapTileRequestObject) (openapi.GetMapTileResponseObject, error) {
	body, err := h.getBody(ctx)
	var response openapi.GetMapTile200ApplicationVndMapboxVectorTileResponse
	response.Body = strings.NewReader(body)
	return response, err
}

func newRouter(t *testing.T, getBody bodyFunc, trustedProxies ...string) http.Handler {
	router, err := httpserver.NewRouter(tileHandler{getBody: getBody}, httpserver.Options{TrustedProxies: trustedProxies})
	require.NoError(t, err)
	return router
}

func newFixedRouter(t *testing.T, body string, err error) http.Handler {
	return newRouter(t, func(context.Context) (string, error) { return body, err })
}

func sendRequest(router http.Handler, request *http.Request) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	router.ServeHTTP(response, request)
	return response
}

func getTile(router http.Handler, header http.Header) *httptest.ResponseRecorder {
	request := httptest.NewRequest(http.MethodGet, tilePath, nil)
	request.Header = header
	return sendRequest(router, request)
}

func assertFailure(t *testing.T, response *httptest.ResponseRecorder, expectedStatus int, expectedCode, expectedMessage string) {
	t.Helper()
	assert.Equal(t, expectedStatus, response.Code)
	assert.JSONEq(t, fmt.Sprintf(`{"code": %q, "message": %q}`, expectedCode, expectedMessage), response.Body.String())
}

func TestRouterSendsAWrappedAPIError(t *testing.T) {
	router := newFixedRouter(t, "", fmt.Errorf("load: %w", apierror.NewNotFound("no such tile")))

	assertFailure(t, getTile(router, nil), 404, "not_found", "no such tile")
}

func TestRouterHidesTheTextOfOtherErrors(t *testing.T) {
	router := newFixedRouter(t, "", errors.New("secret"))

	assertFailure(t, getTile(router, nil), 500, "internal", "internal server error")
}

func TestRouterAnswersAPanicWith500(t *testing.T) {
	router := newRouter(t, func(context.Context) (string, error) { panic("secret") })

	assertFailure(t, getTile(router, nil), 500, "internal", "internal server error")
}

func TestRouterAnswersTextThatPostgreSQLRefusesWith400(t *testing.T) {
	router := newFixedRouter(t, "", &pgconn.PgError{Code: "22021"})

	assertFailure(t, getTile(router, nil), 400, "invalid_request", "text must be UTF-8 without NUL characters")
}

func TestRouterNamesAnInvalidParameter(t *testing.T) {
	response := sendRequest(newRouter(t, nil), httptest.NewRequest(http.MethodGet, "/tiles/map/15/0/0", nil))

	assertFailure(t, response, 400, "invalid_request", `parameter "z" in path has an error: number must be at most 14`)
}

func TestRouterAnswersAnUnknownPathWith404(t *testing.T) {
	response := sendRequest(newRouter(t, nil), httptest.NewRequest(http.MethodGet, "/unknown", nil))

	assertFailure(t, response, 404, "not_found", "no operation has this path")
}

func TestRouterRefusesABodyAbove2MiB(t *testing.T) {
	request := httptest.NewRequest(http.MethodGet, tilePath, strings.NewReader(strings.Repeat("x", 2<<20+1)))

	assertFailure(t, sendRequest(newRouter(t, nil), request), 413, "body_too_large", "request body exceeds 2097152 bytes")
}

func TestRouterAnswersAMatchingETagWith304(t *testing.T) {
	router := newFixedRouter(t, tileBody, nil)
	entityTag := getTile(router, nil).Header().Get("ETag")

	response := getTile(router, http.Header{"If-None-Match": {entityTag}})

	assert.Equal(t, http.StatusNotModified, response.Code)
	assert.Empty(t, response.Body.String())
}

func TestRouterSendsAChangedBodyDespiteIfNoneMatch(t *testing.T) {
	entityTag := getTile(newFixedRouter(t, "before", nil), nil).Header().Get("ETag")

	response := getTile(newFixedRouter(t, "after", nil), http.Header{"If-None-Match": {entityTag}})

	assert.Equal(t, "after", response.Body.String())
}

func TestRouterCompressesForAClientThatAcceptsGzip(t *testing.T) {
	response := getTile(newFixedRouter(t, tileBody, nil), http.Header{"Accept-Encoding": {"gzip, br"}})

	require.Equal(t, "gzip", response.Header().Get("Content-Encoding"))
	reader, err := gzip.NewReader(response.Body)
	require.NoError(t, err)
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, tileBody, string(body))
}

func TestRouterSendsThePlainBodyToOtherClients(t *testing.T) {
	assert.Equal(t, tileBody, getTile(newFixedRouter(t, tileBody, nil), nil).Body.String())
}

func getClientIP(ctx context.Context) (string, error) {
	return ctx.(*gin.Context).ClientIP(), nil
}

func TestRouterIgnoresForwardedForByDefault(t *testing.T) {
	response := getTile(newRouter(t, getClientIP), http.Header{"X-Forwarded-For": {"203.0.113.9"}})

	assert.Equal(t, "192.0.2.1", response.Body.String())
}

func TestRouterUsesForwardedForFromATrustedProxy(t *testing.T) {
	response := getTile(newRouter(t, getClientIP, "192.0.2.0/24"), http.Header{"X-Forwarded-For": {"203.0.113.9"}})

	assert.Equal(t, "203.0.113.9", response.Body.String())
}

func TestContextOfEndedRequestStaysCancelledDuringNextRequest(t *testing.T) {
	var contexts []context.Context
	router := newRouter(t, func(ctx context.Context) (string, error) {
		contexts = append(contexts, ctx)
		return tileBody, nil
	})
	ctx, cancel := context.WithCancel(t.Context())
	sendRequest(router, httptest.NewRequestWithContext(ctx, http.MethodGet, tilePath, nil))
	cancel()

	getTile(router, nil)

	assert.ErrorIs(t, contexts[0].Err(), context.Canceled)
}
