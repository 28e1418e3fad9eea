package httpserver_test

import (
	"fmt"
	"io"
	"net"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
)

func TestRouterAnswersAnOutageWith503(t *testing.T) {
	for name, err := range map[string]error{
		"refused connection":  &net.OpError{Op: "dial", Err: syscall.ECONNREFUSED},
		"closed connection":   io.ErrUnexpectedEOF,
		"starting PostgreSQL": &pgconn.PgError{Code: "57P03"},
	} {
		t.Run(name, func(t *testing.T) {
			response := getTile(newFixedRouter(t, "", fmt.Errorf("read tile: %w", err)), nil)

			assertFailure(t, response, 503, "unavailable", "a service that the server needs is unavailable: retry in 5 s")
			assert.Equal(t, "5", response.Header().Get("Retry-After"))
		})
	}
}

func TestRouterAnswersAnInvalidStatementWith500(t *testing.T) {
	router := newFixedRouter(t, "", &pgconn.PgError{Code: "42601"})

	assertFailure(t, getTile(router, nil), 500, "internal", "internal server error")
}

func TestRouterForbidsCachingAFailure(t *testing.T) {
	response := getTile(newFixedRouter(t, "", io.ErrUnexpectedEOF), nil)

	assert.Equal(t, "no-store", response.Header().Get("Cache-Control"))
}
