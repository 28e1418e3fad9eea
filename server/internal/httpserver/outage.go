package httpserver

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"net/http"
	"slices"

	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"

	"toposcope/server/internal/redisdb"
)

var (
	// connectionErrors are what the clients return for a connection that ended or stalled in use.
	connectionErrors = []error{
		io.EOF, io.ErrUnexpectedEOF, context.DeadlineExceeded, driver.ErrBadConn, pgconn.ErrConnClosed,
		redis.ErrPoolTimeout, redisdb.ErrUnavailable,
	}
	// too_many_connections, admin_shutdown, crash_shutdown and cannot_connect_now.
	outageSQLStates = []string{"53300", "57P01", "57P02", "57P03"}
)

// isOutage reports whether err comes from a service that is down, starting or overloaded, so that
// the same request can succeed later.
func isOutage(err error) bool {
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(outageSQLStates, databaseError.Code)
	}
	if response, ok := errors.AsType[*awshttp.ResponseError](err); ok && response.HTTPStatusCode() >= http.StatusInternalServerError {
		return true
	}
	if _, isNetworkError := errors.AsType[*net.OpError](err); isNetworkError {
		return true
	}
	return redis.HasErrorPrefix(err, "LOADING") ||
		slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}
