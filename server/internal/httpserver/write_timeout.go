package httpserver

import (
	"errors"
	"net"
	"net/http"
	"os"
	"time"
)

const (
	// writeTimeout is how long a client can accept no byte. http.Server.WriteTimeout limits the whole
	// response instead, so it would end the download of a video on a slow network.
	writeTimeout = time.Minute
	// The kernel wakes a blocked writer only when much of the send buffer is free. A retry also
	// detects smaller progress.
	writeRetryInterval = 10 * time.Second
)

// writeTimeoutListener applies writeTimeout to the connections that it accepts.
type writeTimeoutListener struct {
	net.Listener
}

func (l writeTimeoutListener) Accept() (net.Conn, error) {
	conn, err := l.Listener.Accept()
	if err != nil {
		return nil, err
	}
	return &writeTimeoutConn{Conn: conn}, nil
}

type writeTimeoutConn struct {
	net.Conn
	// isHijacked is true for a WebSocket, which sets its own deadlines.
	isHijacked bool
}

// recordHijack is the ConnState hook of a server on a writeTimeoutListener.
func recordHijack(conn net.Conn, state http.ConnState) {
	if state == http.StateHijacked {
		conn.(*writeTimeoutConn).isHijacked = true
	}
}

func (c *writeTimeoutConn) Write(data []byte) (writtenBytes int, err error) {
	if c.isHijacked {
		return c.Conn.Write(data)
	}
	for progressAt := time.Now(); time.Since(progressAt) < writeTimeout; {
		if err := c.SetWriteDeadline(time.Now().Add(writeRetryInterval)); err != nil {
			return writtenBytes, err
		}
		var acceptedBytes int
		acceptedBytes, err = c.Conn.Write(data[writtenBytes:])
		writtenBytes += acceptedBytes
		if !errors.Is(err, os.ErrDeadlineExceeded) {
			break
		}
		if acceptedBytes > 0 {
			progressAt = time.Now()
		}
	}
	return writtenBytes, err
}
