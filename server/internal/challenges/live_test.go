package challenges_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app"
	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/config"
	"toposcope/server/internal/openapi"
)

// Shorter than the ping interval, so that only a published change can deliver an update.
const readTimeout = 20 * time.Second

// dialSocket returns the handshake's status, and the connection if that is 101.
func dialSocket(t *testing.T, url string, header http.Header) (*websocket.Conn, int) {
	t.Helper()
	conn, response, err := websocket.DefaultDialer.DialContext(t.Context(), url, header)
	require.NotNil(t, response, err)
	if conn != nil {
		t.Cleanup(func() { conn.Close() })
		require.NoError(t, conn.SetReadDeadline(time.Now().Add(readTimeout)))
	}
	return conn, response.StatusCode
}

func buildTokenHeader(user apptest.User) http.Header {
	return http.Header{"Sec-Websocket-Protocol": {"bearer, " + user.AccessToken}}
}

func readLeaderboard(t *testing.T, conn *websocket.Conn) (leaderboard openapi.Leaderboard) {
	t.Helper()
	require.NoError(t, conn.ReadJSON(&leaderboard))
	return leaderboard
}

func TestLiveLeaderboard(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	challenge := createChallenge(t, server.DB, 0)
	// The sockets connect to a second instance, which shares only the storage with server.
	secondInstance, err := app.New(config.Config{JWTSecret: apptest.JWTSecret}, app.Dependencies{Storage: server.Storage})
	require.NoError(t, err)
	listener := httptest.NewServer(secondInstance.Handler)
	t.Cleanup(listener.Close)
	url := "ws://" + listener.Listener.Addr().String() + "/challenges/" + challenge.ID + "/live"

	connectUser := func(t *testing.T, user apptest.User) *websocket.Conn {
		conn, status := dialSocket(t, url, buildTokenHeader(user))
		require.Equal(t, http.StatusSwitchingProtocols, status)
		readLeaderboard(t, conn)
		return conn
	}

	t.Run("sends a change that another instance stored", func(t *testing.T) {
		conn := connectUser(t, server.CreateUser("Anna"))

		challenge.climbPeaks(t, server.CreateUser("Cleo"), 1)

		assert.Contains(t, formatEntries(readLeaderboard(t, conn).Entries...), "1. Cleo: 1")
	})
	t.Run("closes after the account is deleted", func(t *testing.T) {
		anna := server.CreateUser("Anna")
		conn := connectUser(t, anna)

		anna.Send(http.MethodDelete, "/account", nil)
		challenge.climbPeaks(t, server.CreateUser("Ben"), 1)

		_, _, err := conn.ReadMessage()
		assert.Equal(t, &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "unauthorized"}, err)
	})
	t.Run("closes after a message above the size limit", func(t *testing.T) {
		conn := connectUser(t, server.CreateUser("Anna"))

		require.NoError(t, conn.WriteMessage(websocket.BinaryMessage, make([]byte, 126)))

		_, _, err := conn.ReadMessage()
		assert.True(t, websocket.IsCloseError(err, websocket.CloseMessageTooBig), err)
	})
	t.Run("returns 429 for the sixth connection of an account", func(t *testing.T) {
		anna := server.CreateUser("Anna")
		for range 5 {
			connectUser(t, anna)
		}

		_, status := dialSocket(t, url, buildTokenHeader(anna))

		assert.Equal(t, http.StatusTooManyRequests, status)
	})
	t.Run("accepts the Authorization header", func(t *testing.T) {
		_, status := dialSocket(t, url, http.Header{"Authorization": {"Bearer " + server.CreateUser("Anna").AccessToken}})

		assert.Equal(t, http.StatusSwitchingProtocols, status)
	})
	t.Run("returns 401 without a token", func(t *testing.T) {
		_, status := dialSocket(t, url, nil)

		assert.Equal(t, http.StatusUnauthorized, status)
	})
	t.Run("returns 404 for an unknown challenge", func(t *testing.T) {
		_, status := dialSocket(t, strings.Replace(url, challenge.ID, "1999-01", 1), buildTokenHeader(server.CreateUser("Anna")))

		assert.Equal(t, http.StatusNotFound, status)
	})
	t.Run("returns 400 for a plain request", func(t *testing.T) {
		assert.Equal(t, http.StatusBadRequest, server.Get("/challenges/"+challenge.ID+"/live").Code)
	})
}
