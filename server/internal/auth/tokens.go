package auth

import (
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/openapi"
)

// tokenKind separates access from refresh tokens by their audience.
type tokenKind struct {
	audience string
	lifetime time.Duration
}

var (
	accessToken  = tokenKind{audience: "access", lifetime: 15 * time.Minute}
	refreshToken = tokenKind{audience: "refresh", lifetime: 365 * 24 * time.Hour}

	errUnauthorized = apierror.New(http.StatusUnauthorized, "unauthorized", "the token is missing, invalid or expired")
)

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID  string `json:"sid"`
	Generation int    `json:"gen"`
}

func signTokens(secret []byte, current session) (tokens openapi.SessionTokens, err error) {
	if tokens.AccessToken, err = accessToken.sign(secret, current); err != nil {
		return tokens, err
	}
	tokens.RefreshToken, err = refreshToken.sign(secret, current)
	return tokens, err
}

func (k tokenKind) sign(secret []byte, current session) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   current.UserID,
			Audience:  jwt.ClaimStrings{k.audience},
			ExpiresAt: jwt.NewNumericDate(time.Now().Add(k.lifetime)),
		},
		SessionID:  current.ID,
		Generation: current.Generation,
	}).SignedString(secret)
	if err != nil {
		return "", fmt.Errorf("sign %s token: %w", k.audience, err)
	}
	return token, nil
}

func (k tokenKind) parse(secret []byte, token string) (tokenClaims, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithAudience(k.audience))
	if err != nil {
		return tokenClaims{}, errUnauthorized
	}
	return claims, nil
}
