package apptest

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"time"

	"github.com/stretchr/testify/require"

	"toposcope/server/internal/account"
	"toposcope/server/internal/auth"
	"toposcope/server/internal/entitlement"
	"toposcope/server/internal/openapi"
)

// JWTSecret signs the tokens of a test server.
const JWTSecret = "secret-of-the-servers-that-tests-start"

// User is a signed-in user of a test server.
type User struct {
	account.User
	AccessToken  string
	RefreshToken string
	server       *Server
}

// CreateUser signs in a new user who owns the given plans. A subscription expires in 30 days.
func (s *Server) CreateUser(displayName string, planIDs ...openapi.PlanID) User {
	s.t.Helper()
	ctx := s.t.Context()
	user, _, err := account.FindOrCreateUser(ctx, s.DB, strings.ToLower(rand.Text())+"@example.org")
	require.NoError(s.t, err)
	user, err = account.RenameUser(ctx, s.DB, user, displayName)
	require.NoError(s.t, err)
	for _, planID := range planIDs {
		require.NoError(s.t, entitlement.SavePurchase(ctx, s.DB, BuildPurchase(user.ID, planID)))
	}
	sessions, err := auth.NewSessions(s.DB, JWTSecret)
	require.NoError(s.t, err)
	result, err := sessions.StartSession(ctx, user)
	require.NoError(s.t, err)
	return User{User: user, AccessToken: result.AccessToken, RefreshToken: result.RefreshToken, server: s}
}

// BuildPurchase returns an active purchase that the store has just confirmed.
func BuildPurchase(userID string, planID openapi.PlanID) entitlement.Purchase {
	state := entitlement.PurchaseState{StoreKey: rand.Text(), PlanID: planID}
	if planID != openapi.PlanIDLifetime {
		state.ExpiresAt = new(time.Now().AddDate(0, 0, 30))
	}
	return entitlement.Purchase{UserID: userID, Store: openapi.ReceiptStoreApple, PurchaseState: state, CheckedAt: time.Now()}
}

// NewRequest returns a request with body as JSON. A nil body is omitted.
func (s *Server) NewRequest(method, path string, body any) *http.Request {
	s.t.Helper()
	if body == nil {
		return httptest.NewRequestWithContext(s.t.Context(), method, path, nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(s.t, err)
	request := httptest.NewRequestWithContext(s.t.Context(), method, path, bytes.NewReader(encoded))
	request.Header.Set("Content-Type", "application/json")
	return request
}

// Send answers a signed-out request with body as JSON.
func (s *Server) Send(method, path string, body any) *httptest.ResponseRecorder {
	return s.Do(s.NewRequest(method, path, body))
}

// Send answers a request with the user's access token and body as JSON.
func (u User) Send(method, path string, body any) *httptest.ResponseRecorder {
	request := u.server.NewRequest(method, path, body)
	request.Header.Set("Authorization", "Bearer "+u.AccessToken)
	return u.server.Do(request)
}
