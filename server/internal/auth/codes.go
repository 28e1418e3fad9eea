package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"net/http"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"toposcope/server/internal/apierror"
)

// CodeLifetime is how long a sign-in code works.
const CodeLifetime = 10 * time.Minute

const (
	maxAttemptCount   = 5
	possibleCodeCount = 1_000_000
)

var (
	errCodeWrong   = apierror.New(http.StatusUnauthorized, "code_wrong", "the code is wrong")
	errCodeExpired = apierror.New(http.StatusUnauthorized, "code_expired", "the code has expired or was used: request a new one")
	errCodeLocked  = apierror.New(http.StatusTooManyRequests, "code_locked", "the code had %d wrong attempts: request a new one", maxAttemptCount)
)

type signInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

type codeStore struct {
	db     *gorm.DB
	secret []byte
}

// issueCode replaces the code of email with a random one.
func (s codeStore) issueCode(ctx context.Context, email string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(possibleCodeCount))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	row := signInCode{Email: email, CodeHash: s.hashCode(email, code), ExpiresAt: time.Now().Add(CodeLifetime)}
	if err := gorm.G[signInCode](s.db, clause.OnConflict{UpdateAll: true}).Create(ctx, &row); err != nil {
		return "", fmt.Errorf("store sign-in code: %w", err)
	}
	return code, nil
}

// redeemCode deletes the stored code if it matches. One statement checks and counts the attempt
// before any comparison, so concurrent requests cannot exceed the limit.
func (s codeStore) redeemCode(ctx context.Context, email, code string) error {
	rowCount, err := s.selectUnexpired(email).Where("attempt_count < ?", maxAttemptCount).
		Update(ctx, "attempt_count", gorm.Expr("attempt_count + 1"))
	if err != nil {
		return fmt.Errorf("count sign-in attempt: %w", err)
	}
	if rowCount == 0 {
		return s.explainRefusal(ctx, email)
	}
	rowCount, err = s.selectUnexpired(email).Where("code_hash = ?", s.hashCode(email, code)).Delete(ctx)
	if err != nil {
		return fmt.Errorf("redeem sign-in code: %w", err)
	}
	if rowCount == 0 {
		return errCodeWrong
	}
	return nil
}

func (s codeStore) explainRefusal(ctx context.Context, email string) error {
	rowCount, err := s.selectUnexpired(email).Count(ctx, "*")
	if err != nil {
		return fmt.Errorf("find sign-in code: %w", err)
	}
	if rowCount == 0 {
		return errCodeExpired
	}
	return errCodeLocked
}

func (s codeStore) selectUnexpired(email string) gorm.ChainInterface[signInCode] {
	return gorm.G[signInCode](s.db).Where("email = ? AND expires_at > ?", email, time.Now())
}

// hashCode is keyed, because an unkeyed hash of six digits is reversed by trying them all.
func (s codeStore) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte("sign-in code " + code + " " + email))
	return mac.Sum(nil)
}
