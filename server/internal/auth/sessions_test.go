package auth_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/auth"
	"toposcope/server/internal/openapi"
)

func resignToken(t *testing.T, token string, changes jwt.MapClaims, method jwt.SigningMethod, key any) string {
	t.Helper()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(token, claims)
	require.NoError(t, err)
	maps.Copy(claims, changes)
	signed, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return signed
}

func TestInvalidAccessTokensGet401(t *testing.T) {
	server := newAuthServer(t)
	anna := server.CreateUser("Anna")
	secret := []byte(apptest.JWTSecret)
	require.Equal(t, http.StatusOK, server.getAccountStatus(resignToken(t, anna.AccessToken, nil, jwt.SigningMethodHS256, secret)))

	for name, token := range map[string]string{
		"missing":        "",
		"expired":        resignToken(t, anna.AccessToken, jwt.MapClaims{"exp": 1_700_000_000}, jwt.SigningMethodHS256, secret),
		"without expiry": resignToken(t, anna.AccessToken, jwt.MapClaims{"exp": nil}, jwt.SigningMethodHS256, secret),
		"unsigned":       resignToken(t, anna.AccessToken, nil, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType),
		"another key":    resignToken(t, anna.AccessToken, nil, jwt.SigningMethodHS256, []byte("the-secret-of-some-other-installation")),
		"refresh token":  anna.RefreshToken,
	} {
		assert.Equal(t, http.StatusUnauthorized, server.getAccountStatus(token), name)
	}
}

func TestRefreshRefusesAnAccessToken(t *testing.T) {
	server := newAuthServer(t)

	assert.Equal(t, http.StatusUnauthorized, server.sendRefresh(server.CreateUser("Anna").AccessToken).Code)
}

func TestRefreshSurvivesLostResponses(t *testing.T) {
	server := newAuthServer(t)
	anna := server.CreateUser("Anna")
	server.rotateTokens(anna.RefreshToken)
	server.rotateTokens(anna.RefreshToken)

	received := server.rotateTokens(anna.RefreshToken)
	next := server.rotateTokens(received.RefreshToken)

	assert.Equal(t, http.StatusOK, server.getAccountStatus(next.AccessToken))
}

func TestReuseAfterTheSuccessorEndsTheSession(t *testing.T) {
	server := newAuthServer(t)
	anna := server.CreateUser("Anna")
	latest := server.rotateTokens(server.rotateTokens(anna.RefreshToken).RefreshToken)

	assert.Equal(t, http.StatusUnauthorized, server.sendRefresh(anna.RefreshToken).Code)
	assert.Equal(t, http.StatusUnauthorized, server.sendRefresh(latest.RefreshToken).Code)
}

func TestSignOutEndsOnlyThatDevicesSession(t *testing.T) {
	server := newAuthServer(t)
	phone, tablet := server.signInAnna(), server.signInAnna()

	server.Send(http.MethodPost, "/auth/sign-out", openapi.SessionReference{RefreshToken: phone.RefreshToken})

	assert.Equal(t, http.StatusUnauthorized, server.getAccountStatus(phone.AccessToken))
	assert.Equal(t, http.StatusOK, server.getAccountStatus(tablet.AccessToken))
}

func TestShortSecretIsRefused(t *testing.T) {
	_, err := auth.NewSessions(nil, "secret")

	assert.ErrorContains(t, err, "JWT_SECRET")
}
