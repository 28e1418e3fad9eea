package auth

import (
	"context"
	"fmt"
	"net/http"
	"net/mail"
	"strings"

	"gorm.io/gorm"

	"toposcope/server/internal/account"
	"toposcope/server/internal/apierror"
	"toposcope/server/internal/jobs"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/redisdb"
)

// ErrRecipientRefused is a Mailer's error for an address that the mail server permanently refuses.
var ErrRecipientRefused = apierror.New(http.StatusUnprocessableEntity, "email_refused", "the mail server refuses this email address")

// Mailer delivers sign-in codes. Its errors are logged, so they must not contain the code.
type Mailer interface {
	SendSignInCode(ctx context.Context, email, code string) error
}

// Handler serves the sign-in operations.
type Handler struct {
	db       *gorm.DB
	sessions *Sessions
	codes    codeStore
	redis    *redisdb.Client
	mailer   Mailer
}

// NewHandler returns a handler that shares the database and the secret of sessions.
func NewHandler(sessions *Sessions, redis *redisdb.Client, mailer Mailer) *Handler {
	codes := codeStore{db: sessions.db, secret: sessions.secret}
	return &Handler{db: sessions.db, sessions: sessions, codes: codes, redis: redis, mailer: mailer}
}

// RequestSignInCode does not read users, so neither its response nor its duration reveals an account.
func (h *Handler) RequestSignInCode(ctx context.Context, request openapi.RequestSignInCodeRequestObject) (openapi.RequestSignInCodeResponseObject, error) {
	email, err := normalizeEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := limitCodeRequests(ctx, h.redis, email); err != nil {
		return nil, err
	}
	code, err := h.codes.issueCode(ctx, email)
	if err != nil {
		return nil, err
	}
	if err := h.mailer.SendSignInCode(ctx, email, code); err != nil {
		return nil, err
	}
	return openapi.RequestSignInCode204Response{}, nil
}

// VerifySignInCode exchanges a code for a session.
func (h *Handler) VerifySignInCode(ctx context.Context, request openapi.VerifySignInCodeRequestObject) (openapi.VerifySignInCodeResponseObject, error) {
	email, err := normalizeEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := h.codes.redeemCode(ctx, email, request.Body.Code); err != nil {
		return nil, err
	}
	user, isNewUser, err := account.FindOrCreateUser(ctx, h.db, email)
	if err != nil {
		return nil, err
	}
	result, err := h.sessions.StartSession(ctx, user)
	if err != nil {
		return nil, err
	}
	result.IsNewUser = isNewUser
	return openapi.VerifySignInCode200JSONResponse(result), nil
}

// RefreshSession rotates the session's tokens.
func (h *Handler) RefreshSession(ctx context.Context, request openapi.RefreshSessionRequestObject) (openapi.RefreshSessionResponseObject, error) {
	tokens, err := h.sessions.rotateTokens(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return openapi.RefreshSession200JSONResponse(tokens), nil
}

// EndSession signs one device out.
func (h *Handler) EndSession(ctx context.Context, request openapi.EndSessionRequestObject) (openapi.EndSessionResponseObject, error) {
	if err := h.sessions.endSession(ctx, request.Body.RefreshToken); err != nil {
		return nil, err
	}
	return openapi.EndSession204Response{}, nil
}

// NewCleanupJob returns the hourly job that deletes expired codes and sessions.
func (h *Handler) NewCleanupJob() jobs.Job {
	return jobs.NewPeriodicJob("auth:cleanup", "20 * * * *", func(ctx context.Context) error {
		if _, err := gorm.G[signInCode](h.db).Where("expires_at < now()").Delete(ctx); err != nil {
			return fmt.Errorf("delete expired sign-in codes: %w", err)
		}
		if _, err := gorm.G[session](h.db).Where("expires_at < now()").Delete(ctx); err != nil {
			return fmt.Errorf("delete expired sessions: %w", err)
		}
		return nil
	})
}

// normalizeEmail accepts a bare address only, without a name, comment or quotes.
func normalizeEmail(text string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(text))
	if parsed, err := mail.ParseAddress(email); err != nil || parsed.Address != email {
		return "", apierror.NewInvalidRequest("email must be an address such as name@example.org")
	}
	return email, nil
}
