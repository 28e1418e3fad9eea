package auth_test

import (
	"context"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app"
	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/config"
	"toposcope/server/internal/openapi"
)

const annaEmail = "anna@example.org"

// recordingMailer holds the latest code of each recipient.
type recordingMailer map[string]string

func (m recordingMailer) SendSignInCode(_ context.Context, email, code string) error {
	m[email] = code
	return nil
}

type authServer struct {
	*apptest.Server
	t     *testing.T
	codes recordingMailer
}

func newAuthServer(t *testing.T, options ...apptest.Option) authServer {
	t.Helper()
	codes := recordingMailer{}
	options = append(options, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Mailer = codes })
	return authServer{Server: apptest.NewServer(t, options...), t: t, codes: codes}
}

func (s authServer) requestCode(email string) *httptest.ResponseRecorder {
	return s.Send(http.MethodPost, "/auth/request", openapi.CodeRequest{Email: email})
}

func (s authServer) obtainAnnaCode() string {
	s.t.Helper()
	require.Equal(s.t, http.StatusNoContent, s.requestCode(annaEmail).Code)
	return s.codes[annaEmail]
}

func (s authServer) verifyCode(email, code string) *httptest.ResponseRecorder {
	return s.Send(http.MethodPost, "/auth/verify", openapi.CodeAttempt{Email: email, Code: code})
}

func (s authServer) signInAnna() openapi.SignInResult {
	s.t.Helper()
	return apptest.DecodeJSON[openapi.SignInResult](s.t, s.verifyCode(annaEmail, s.obtainAnnaCode()), http.StatusOK)
}

func (s authServer) sendRefresh(refreshToken string) *httptest.ResponseRecorder {
	return s.Send(http.MethodPost, "/auth/refresh", openapi.SessionReference{RefreshToken: refreshToken})
}

func (s authServer) rotateTokens(refreshToken string) openapi.SessionTokens {
	s.t.Helper()
	return apptest.DecodeJSON[openapi.SessionTokens](s.t, s.sendRefresh(refreshToken), http.StatusOK)
}

func (s authServer) getAccountStatus(accessToken string) int {
	request := s.NewRequest(http.MethodGet, "/account", nil)
	request.Header.Set("Authorization", "Bearer "+accessToken)
	return s.Do(request).Code
}

// getErrorCode returns an empty string for a successful response.
func getErrorCode(response *httptest.ResponseRecorder) string {
	var body openapi.ErrorBody
	_ = json.Unmarshal(response.Body.Bytes(), &body)
	return body.Code
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}
