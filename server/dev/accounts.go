package main

import (
	"context"
	"fmt"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"toposcope/server/internal/account"
	"toposcope/server/internal/apierror"
	"toposcope/server/internal/auth"
	"toposcope/server/internal/httpserver"
	"toposcope/server/internal/openapi"
)

const (
	testLoginPath = "/dev/test-login"
	// Test logins reach only the accounts of this domain.
	testLoginDomain = "toposcope.test"
)

// printingMailer prints each sign-in code instead of sending it.
type printingMailer struct {
	output io.Writer
}

func (m printingMailer) SendSignInCode(_ context.Context, email, code string) error {
	_, err := fmt.Fprintf(m.output, "Sign-in code for %s: %s\n", email, code)
	return err
}

type testLogin struct {
	Username    string `json:"username" binding:"required,alphanum,lowercase,max=64"`
	DisplayName string `json:"displayName" binding:"required"`
}

// newTestLoginMiddleware answers a POST of a testLogin as /auth/verify answers a correct code.
func newTestLoginMiddleware(db *gorm.DB, sessions *auth.Sessions) gin.HandlerFunc {
	return func(c *gin.Context) {
		if c.Request.Method != http.MethodPost || c.Request.URL.Path != testLoginPath {
			return
		}
		result, err := signInTestUser(c, db, sessions)
		if err != nil {
			httpserver.AbortWithError(c, err)
			return
		}
		c.AbortWithStatusJSON(http.StatusOK, result)
	}
}

func signInTestUser(c *gin.Context, db *gorm.DB, sessions *auth.Sessions) (openapi.SignInResult, error) {
	var login testLogin
	if err := c.ShouldBindJSON(&login); err != nil {
		return openapi.SignInResult{}, apierror.NewInvalidRequest("%v", err)
	}
	user, _, err := account.FindOrCreateUser(c, db, login.Username+"@"+testLoginDomain)
	if err != nil {
		return openapi.SignInResult{}, err
	}
	user, err = account.RenameUser(c, db, user, login.DisplayName)
	if err != nil {
		return openapi.SignInResult{}, err
	}
	return sessions.StartSession(c, user)
}
