package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/account"
	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/openapi"
)

func getDisplayName(t *testing.T, user apptest.User) string {
	t.Helper()
	return apptest.DecodeJSON[openapi.User](t, user.Send(http.MethodGet, "/account", nil), http.StatusOK).DisplayName
}

func TestUpdateRenamesOnlyTheCurrentUser(t *testing.T) {
	server := apptest.NewServer(t)
	anna, ben := server.CreateUser("Anna"), server.CreateUser("Ben")

	anna.Send(http.MethodPatch, "/account", map[string]string{"id": ben.ID, "displayName": "  Anna  Berg "})

	assert.Equal(t, "Anna Berg", getDisplayName(t, anna))
	assert.Equal(t, "Ben", getDisplayName(t, ben))
}

func TestDisplayNameLengthExcludesSurroundingSpaces(t *testing.T) {
	anna := apptest.NewServer(t).CreateUser("Anna")

	response := anna.Send(http.MethodPatch, "/account", openapi.AccountUpdate{DisplayName: " Al "})

	assert.Equal(t, http.StatusBadRequest, response.Code)
}

func TestDisplayNameHasThreeToTwentyFourPrintableCharacters(t *testing.T) {
	anna := apptest.NewServer(t).CreateUser("Anna")

	for displayName, expectedStatus := range map[string]int{
		"Al":                    http.StatusBadRequest,
		"Zoë":                   http.StatusOK,
		strings.Repeat("山", 24): http.StatusOK,
		strings.Repeat("a", 25): http.StatusBadRequest,
		"An\x00na":              http.StatusBadRequest,
		"\u202eAnna":            http.StatusBadRequest,
	} {
		response := anna.Send(http.MethodPatch, "/account", openapi.AccountUpdate{DisplayName: displayName})

		assert.Equal(t, expectedStatus, response.Code, displayName)
	}
}

func TestDeleteRemovesOnlyTheUsersRows(t *testing.T) {
	server := apptest.NewServer(t)
	anna := server.CreateUser("Anna", openapi.PlanIDYearly)
	ben := server.CreateUser("Ben", openapi.PlanIDYearly)
	require.NoError(t, server.DB.Exec("INSERT INTO sign_in_codes SELECT email, '', 0, now() FROM users").Error)

	require.Equal(t, http.StatusNoContent, anna.Send(http.MethodDelete, "/account", nil).Code)

	for _, table := range []string{"users", "sessions", "purchases", "sign_in_codes"} {
		var rowCount int64
		require.NoError(t, server.DB.Table(table).Count(&rowCount).Error)
		assert.EqualValues(t, 1, rowCount, table)
	}
	assert.Equal(t, "Ben", getDisplayName(t, ben))
}

func TestDeleteRemovesOnlyTheUsersFiles(t *testing.T) {
	server := apptest.NewServer(t)
	anna, ben := server.CreateUser("Anna"), server.CreateUser("Ben")
	expectedPresence := map[string]bool{
		account.GetObjectPrefix(anna.ID) + "videos/1.mp4": false,
		account.GetObjectPrefix(ben.ID) + "videos/1.mp4":  true,
	}
	for key := range expectedPresence {
		require.NoError(t, server.Objects.PutObject(t.Context(), key, "video/mp4", strings.NewReader("video")))
	}

	anna.Send(http.MethodDelete, "/account", nil)

	for key, isExpected := range expectedPresence {
		exists, err := server.Objects.HasObject(t.Context(), key)
		require.NoError(t, err)
		assert.Equal(t, isExpected, exists, key)
	}
}

func TestEveryUserIDColumnCascadesFromUsers(t *testing.T) {
	var tablesWithoutCascade []string

	require.NoError(t, apptest.NewServer(t).DB.Raw(`
		SELECT tablename FROM pg_tables JOIN information_schema.columns ON table_name = tablename
		WHERE schemaname = 'public' AND column_name = 'user_id'
		EXCEPT
		SELECT conrelid::regclass::text FROM pg_constraint
		WHERE confrelid = 'users'::regclass AND confdeltype = 'c'`).Scan(&tablesWithoutCascade).Error)

	assert.Empty(t, tablesWithoutCascade)
}
