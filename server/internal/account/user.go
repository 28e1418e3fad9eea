// Package account stores users and serves the signed-in user's account.
package account

import (
	"context"
	"fmt"
	"math/rand/v2"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/gin-gonic/gin"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/openapi"
)

const (
	minDisplayNameLength = 3
	maxDisplayNameLength = 24
	currentUserKey       = "account.currentUser"
)

// User is a row of users.
type User struct {
	ID          string
	Email       string
	DisplayName string
}

// ToResponse returns the user as the API sends it.
func (u User) ToResponse() openapi.User {
	return openapi.User{ID: u.ID, Email: u.Email, DisplayName: u.DisplayName}
}

// SetCurrentUser records the user who sent the request.
func SetCurrentUser(c *gin.Context, user User) {
	c.Set(currentUserKey, user)
}

// GetCurrentUser returns the user who sent the request. It panics in an operation without the
// bearerAuth requirement.
func GetCurrentUser(ctx context.Context) User {
	return ctx.Value(currentUserKey).(User)
}

// GetObjectPrefix returns the key prefix of the stored files that are deleted with the account.
func GetObjectPrefix(userID string) string {
	return "users/" + userID + "/"
}

// FindOrCreateUser returns the user with the normalized email. A new one has a generated display name.
func FindOrCreateUser(ctx context.Context, db *gorm.DB, email string) (user User, isNew bool, err error) {
	insertion := db.WithContext(ctx).Exec(
		"INSERT INTO users (email, display_name) VALUES (?, ?) ON CONFLICT (email) DO NOTHING",
		email, fmt.Sprintf("Hiker %04d", rand.IntN(10_000)))
	if insertion.Error != nil {
		return User{}, false, fmt.Errorf("create user: %w", insertion.Error)
	}
	user, err = gorm.G[User](db).Where("email = ?", email).Take(ctx)
	if err != nil {
		return User{}, false, fmt.Errorf("get user by email: %w", err)
	}
	return user, insertion.RowsAffected == 1, nil
}

// RenameUser validates and stores displayName, and returns the updated user.
func RenameUser(ctx context.Context, db *gorm.DB, user User, displayName string) (User, error) {
	displayName, err := normalizeDisplayName(displayName)
	if err != nil {
		return User{}, err
	}
	if _, err := gorm.G[User](db).Where("id = ?", user.ID).Update(ctx, "display_name", displayName); err != nil {
		return User{}, fmt.Errorf("rename user %s: %w", user.ID, err)
	}
	user.DisplayName = displayName
	return user, nil
}

func normalizeDisplayName(text string) (string, error) {
	name := norm.NFC.String(strings.Join(strings.Fields(text), " "))
	if length := utf8.RuneCountInString(name); length < minDisplayNameLength || length > maxDisplayNameLength {
		return "", apierror.NewInvalidRequest("displayName has %d characters, expected %d to %d",
			length, minDisplayNameLength, maxDisplayNameLength)
	}
	if strings.ContainsFunc(name, isUnprintable) {
		return "", apierror.NewInvalidRequest("displayName contains a control or formatting character")
	}
	return name, nil
}

// isUnprintable exempts the joiners, which Persian, Indic scripts and emoji need.
func isUnprintable(character rune) bool {
	return unicode.In(character, unicode.Cc, unicode.Cf) && !unicode.Is(unicode.Join_Control, character)
}
