package auth_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/openapi"
)

// verifyConcurrently returns how many requests got each error code.
func verifyConcurrently(server authServer, code string, requestCount int) map[string]int {
	errorCodes := make([]string, requestCount)
	var group sync.WaitGroup
	for index := range errorCodes {
		group.Go(func() { errorCodes[index] = getErrorCode(server.verifyCode(annaEmail, code)) })
	}
	group.Wait()
	counts := map[string]int{}
	for _, errorCode := range errorCodes {
		counts[errorCode]++
	}
	return counts
}

func TestOnlyTheFirstSignInCreatesTheAccount(t *testing.T) {
	server := newAuthServer(t)

	first, second := server.signInAnna(), server.signInAnna()

	assert.True(t, first.IsNewUser)
	assert.False(t, second.IsNewUser)
	assert.Equal(t, first.User, second.User)
}

func TestEmailIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	server := newAuthServer(t)

	server.requestCode(" Anna@Example.org ")
	response := server.verifyCode("ANNA@example.org", server.codes["anna@example.org"])

	assert.Equal(t, "anna@example.org", apptest.DecodeJSON[openapi.SignInResult](t, response, http.StatusOK).User.Email)
}

func TestRequestRefusesAnythingButABareAddress(t *testing.T) {
	server := newAuthServer(t)

	for _, email := range []string{"", "anna", "Anna <anna@example.org>", "a@example.org, b@example.org", "a@example.org\r\nBcc: b@example.org"} {
		assert.Equal(t, http.StatusBadRequest, server.requestCode(email).Code, email)
	}
}

func TestRequestAnswersAlikeForKnownAndUnknownAddresses(t *testing.T) {
	server := newAuthServer(t)
	known := server.CreateUser("Anna")

	assert.Equal(t, server.requestCode("unknown@example.org"), server.requestCode(known.Email))
}

func TestCodeIsNotStoredInPlainText(t *testing.T) {
	server := newAuthServer(t)
	code := server.obtainAnnaCode()

	var codeHash []byte
	require.NoError(t, server.DB.Raw("SELECT code_hash FROM sign_in_codes").Row().Scan(&codeHash))

	assert.NotContains(t, string(codeHash), code)
}

func TestConcurrentCorrectCodesSignInOnce(t *testing.T) {
	server := newAuthServer(t)

	counts := verifyConcurrently(server, server.obtainAnnaCode(), 5)

	assert.Equal(t, 1, counts[""])
}

func TestFiftyConcurrentWrongCodesUseFiveAttempts(t *testing.T) {
	server := newAuthServer(t)

	counts := verifyConcurrently(server, getWrongCode(server.obtainAnnaCode()), 50)

	assert.Equal(t, map[string]int{"code_wrong": 5, "code_locked": 45}, counts)
}

func TestCorrectCodeIsLockedAfterFiveWrongAttempts(t *testing.T) {
	server := newAuthServer(t)

	for _, test := range []struct {
		wrongAttemptCount int
		expectedErrorCode string
	}{{5, "code_locked"}, {4, ""}} {
		code := server.obtainAnnaCode()
		verifyConcurrently(server, getWrongCode(code), test.wrongAttemptCount)

		assert.Equal(t, test.expectedErrorCode, getErrorCode(server.verifyCode(annaEmail, code)))
	}
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := newAuthServer(t)

	for age, expectedErrorCode := range map[string]string{"9 minutes": "", "10 minutes": "code_expired"} {
		code := server.obtainAnnaCode()
		require.NoError(t, server.DB.Exec("UPDATE sign_in_codes SET expires_at = expires_at - ?::interval", age).Error)

		assert.Equal(t, expectedErrorCode, getErrorCode(server.verifyCode(annaEmail, code)), age)
	}
}

func TestCodeDoesNotSignInAnotherAddress(t *testing.T) {
	server := newAuthServer(t)

	response := server.verifyCode("ben@example.org", server.obtainAnnaCode())

	assert.Equal(t, http.StatusUnauthorized, response.Code)
}

func TestLogContainsNoCodeOrToken(t *testing.T) {
	var log bytes.Buffer
	defer slog.SetDefault(slog.Default())
	slog.SetDefault(slog.New(slog.NewTextHandler(&log, &slog.HandlerOptions{Level: slog.LevelDebug})))
	server := newAuthServer(t)

	result := server.signInAnna()
	server.getAccountStatus(result.AccessToken)
	require.NoError(t, server.DB.Exec("DROP TABLE sessions, sign_in_codes").Error)
	server.sendRefresh(result.RefreshToken)
	server.verifyCode(annaEmail, server.codes[annaEmail])

	require.Contains(t, log.String(), "request failed")
	for _, secret := range []string{server.codes[annaEmail], result.AccessToken, result.RefreshToken} {
		assert.NotContains(t, log.String(), secret)
	}
}
