package challenges

import (
	"errors"
	"net/http"
	"reflect"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"toposcope/server/internal/account"
	"toposcope/server/internal/apierror"
	"toposcope/server/internal/httpserver"
	"toposcope/server/internal/openapi"
)

// LiveRoute is the path of the WebSocket, which OpenAPI cannot describe as an operation.
const LiveRoute = "/challenges/:id/live"

const (
	bearerSubprotocol = "bearer"

	writeTimeout = 10 * time.Second
	pongTimeout  = time.Minute
	// Each ping also rereads the session and the leaderboard. That covers sign-outs, renamed and
	// deleted accounts, and changes that were published while Redis was unreachable.
	pingInterval = 25 * time.Second
	// minUpdateInterval bounds the queries that one connection causes.
	minUpdateInterval = time.Second
	// Clients send only control frames, whose payload has at most this size.
	maxReceivedMessageBytes = 125
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	Subprotocols:     []string{bearerSubprotocol},
	// The API has no cookies, so a foreign page cannot connect as the user.
	CheckOrigin: func(*http.Request) bool { return true },
}

// StreamLeaderboard sends the user's leaderboard over a WebSocket, first at once and then on change.
func (h *Handler) StreamLeaderboard(c *gin.Context) {
	client, err := h.admitClient(c)
	if err != nil {
		httpserver.AbortWithError(c, err)
		return
	}
	defer h.broker.removeSubscriber(client)
	conn, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		// Upgrade has sent the error response.
		return
	}
	defer conn.Close()
	h.sendUpdates(c, conn, client)
}

func (h *Handler) admitClient(c *gin.Context) (*subscriber, error) {
	if !websocket.IsWebSocketUpgrade(c.Request) {
		return nil, apierror.NewInvalidRequest("this path accepts only WebSocket connections")
	}
	// The standard WebSocket API sets no other header, and proxies log a token in the URL.
	if offered := websocket.Subprotocols(c.Request); len(offered) == 2 && offered[0] == bearerSubprotocol {
		c.Request.Header.Set("Authorization", "Bearer "+offered[1])
	}
	if err := h.authenticate(c); err != nil {
		return nil, err
	}
	challenge, err := getStartedChallenge(c.Request.Context(), h.db, c.Param("id"), time.Now())
	if err != nil {
		return nil, err
	}
	return h.broker.addSubscriber(c.Request.Context(), challenge.ID, account.GetCurrentUser(c).ID)
}

// sendUpdates returns when the client disconnects, misses a deadline or loses its session.
func (h *Handler) sendUpdates(c *gin.Context, conn *websocket.Conn, client *subscriber) {
	disconnected := watchConnection(conn)
	pings := time.Tick(pingInterval)
	updateSlots := time.Tick(minUpdateInterval)
	var sent openapi.Leaderboard
	for {
		latest, err := h.readLeaderboard(c, client)
		if err != nil {
			closeWithError(c, conn, err)
			return
		}
		if !reflect.DeepEqual(latest, sent) && writeJSON(conn, latest) != nil {
			return
		}
		sent = latest

		select {
		case <-disconnected:
			return
		case <-client.changes:
			<-updateSlots
		case <-pings:
			if conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) != nil {
				return
			}
		}
	}
}

func (h *Handler) readLeaderboard(c *gin.Context, client *subscriber) (openapi.Leaderboard, error) {
	if err := h.authenticate(c); err != nil {
		return openapi.Leaderboard{}, err
	}
	return GetLeaderboard(c.Request.Context(), h.db, client.challengeID, client.userID)
}

// watchConnection returns a channel that closes when the client disconnects or stops answering pings.
func watchConnection(conn *websocket.Conn) <-chan struct{} {
	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	conn.SetPongHandler(extendDeadline)
	conn.SetReadLimit(maxReceivedMessageBytes)
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		err := extendDeadline("")
		for err == nil {
			_, _, err = conn.ReadMessage()
		}
	}()
	return disconnected
}

func writeJSON(conn *websocket.Conn, message any) error {
	return errors.Join(conn.SetWriteDeadline(time.Now().Add(writeTimeout)), conn.WriteJSON(message))
}

// closeWithError sends the code of an API error as the close reason, and logs any other error.
func closeWithError(c *gin.Context, conn *websocket.Conn, err error) {
	message := websocket.FormatCloseMessage(websocket.CloseInternalServerErr, "internal")
	if refusal, ok := errors.AsType[*apierror.Error](err); ok {
		message = websocket.FormatCloseMessage(websocket.ClosePolicyViolation, refusal.Code)
	} else {
		_ = c.Error(err)
	}
	_ = conn.WriteControl(websocket.CloseMessage, message, time.Now().Add(writeTimeout))
}
