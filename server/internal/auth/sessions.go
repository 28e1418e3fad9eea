// Package auth signs users in with mailed codes and authenticates their requests.
package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/golang-jwt/jwt/v5/request"
	"gorm.io/gorm"

	"toposcope/server/internal/account"
	"toposcope/server/internal/openapi"
)

const minSecretLength = 32

// session is one sign-in on one device.
type session struct {
	ID     string `gorm:"default:gen_random_uuid()"`
	UserID string
	// Generation counts the rotations of the refresh token.
	Generation int
	ExpiresAt  time.Time
}

// Sessions issues and checks tokens.
type Sessions struct {
	db     *gorm.DB
	secret []byte
}

// NewSessions refuses a secret that is short enough to guess.
func NewSessions(db *gorm.DB, secret string) (*Sessions, error) {
	if len(secret) < minSecretLength {
		return nil, fmt.Errorf("JWT_SECRET has %d characters: set at least %d random ones", len(secret), minSecretLength)
	}
	return &Sessions{db: db, secret: []byte(secret)}, nil
}

// StartSession signs user in on a new device.
func (s *Sessions) StartSession(ctx context.Context, user account.User) (openapi.SignInResult, error) {
	created := session{UserID: user.ID, ExpiresAt: time.Now().Add(refreshToken.lifetime)}
	if err := gorm.G[session](s.db).Create(ctx, &created); err != nil {
		return openapi.SignInResult{}, fmt.Errorf("create session of user %s: %w", user.ID, err)
	}
	tokens, err := signTokens(s.secret, created)
	return openapi.SignInResult{AccessToken: tokens.AccessToken, RefreshToken: tokens.RefreshToken, User: user.ToResponse()}, err
}

// AuthenticateRequest makes the owner of the bearer token the current user. It reads the session,
// so signing out and deleting the account take effect before the token expires.
func (s *Sessions) AuthenticateRequest(c *gin.Context) error {
	token, err := request.BearerExtractor{}.ExtractToken(c.Request)
	if err != nil {
		return errUnauthorized
	}
	claims, err := accessToken.parse(s.secret, token)
	if err != nil {
		return err
	}
	ctx := c.Request.Context()
	user, err := gorm.G[account.User](s.db).Where("id = (SELECT user_id FROM sessions WHERE id = ?)", claims.SessionID).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return errUnauthorized
	}
	if err != nil {
		return fmt.Errorf("get user of session: %w", err)
	}
	account.SetCurrentUser(c, user)
	c.Header("Cache-Control", "private, no-store")
	return nil
}

// rotateTokens accepts the latest refresh token, and its predecessor in case a response was lost.
// An older one proves that two clients hold the session's tokens, so it ends the session.
func (s *Sessions) rotateTokens(ctx context.Context, token string) (openapi.SessionTokens, error) {
	claims, err := refreshToken.parse(s.secret, token)
	if err != nil {
		return openapi.SessionTokens{}, err
	}
	rotated := session{
		ID:         claims.SessionID,
		UserID:     claims.Subject,
		Generation: claims.Generation + 1,
		ExpiresAt:  time.Now().Add(refreshToken.lifetime),
	}
	rowCount, err := gorm.G[session](s.db).
		Where("id = ? AND generation IN (?, ?)", rotated.ID, claims.Generation, rotated.Generation).
		Updates(ctx, session{Generation: rotated.Generation, ExpiresAt: rotated.ExpiresAt})
	if err != nil {
		return openapi.SessionTokens{}, fmt.Errorf("rotate refresh token: %w", err)
	}
	if rowCount == 1 {
		return signTokens(s.secret, rotated)
	}
	if err := s.endSession(ctx, token); err != nil {
		return openapi.SessionTokens{}, err
	}
	return openapi.SessionTokens{}, errUnauthorized
}

func (s *Sessions) endSession(ctx context.Context, token string) error {
	claims, err := refreshToken.parse(s.secret, token)
	if err != nil {
		return err
	}
	if _, err := gorm.G[session](s.db).Where("id = ?", claims.SessionID).Delete(ctx); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}
